import {z} from 'zod';
import {
  sessionResultSchema,
  turnsSchema,
  turnTextSchema,
} from './conversationSchemas.js';
import {MAX_SAMPLE_RATE, MIN_SAMPLE_RATE} from './limits.js';

const turnModeSchema = z.enum(['pushToTalk', 'autoTurn']);
const secondsSchema = z.int().min(0);
const endReasonSchema = z.enum([
  'hangUp',
  'allowanceExhausted',
  'silenceTimeout',
  'turnLimit',
]);

function createMessageSchema(type, shape = {}) {
  return z.object({type: z.literal(type), ...shape});
}

export const clientMessageSchema = z.discriminatedUnion('type', [
  createMessageSchema('startSession', {
    turns: turnsSchema,
    sampleRate: z.int().min(MIN_SAMPLE_RATE).max(MAX_SAMPLE_RATE),
    turnMode: turnModeSchema,
  }),
  createMessageSchema('endTurn'),
  createMessageSchema('interruptReply'),
  createMessageSchema('setTurnMode', {turnMode: turnModeSchema}),
  createMessageSchema('endSession'),
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
  createMessageSchema('userTranscript', {text: turnTextSchema}),
  createMessageSchema('replySegment', {
    text: turnTextSchema,
    mimeType: z.string(),
    audioBase64: z.string(),
  }),
  createMessageSchema('replyComplete'),
  createMessageSchema('usage', {
    secondsUsed: secondsSchema,
    secondsRemaining: secondsSchema,
    isAllowanceLow: z.boolean(),
  }),
  createMessageSchema('callEnded', {
    secondsUsed: secondsSchema,
    endReason: endReasonSchema,
  }),
  createMessageSchema('result', {
    ...sessionResultSchema.shape,
    secondsUsed: secondsSchema,
    endReason: endReasonSchema,
  }),
  createMessageSchema('error', {code: z.string(), message: z.string()}),
]);
