import {z} from 'zod';
import {
  sessionResultSchema,
  turnsSchema,
  turnTextSchema,
} from './conversationSchemas.js';

const MAX_CASE_ID_LENGTH = 100;
const MAX_RETRY_COUNT = 1000;

const sessionReferenceSchema = z.object({
  sessionId: z.guid(),
  caseId: z.string().min(1).max(MAX_CASE_ID_LENGTH),
});

export const chatRequestSchema = sessionReferenceSchema.extend({
  turns: turnsSchema.default([]),
  text: turnTextSchema.nullish(),
  isFinalRequest: z.boolean().default(false),
  retryCount: z.int().min(0).max(MAX_RETRY_COUNT).default(0),
});

export const chatResponseSchema = sessionResultSchema.partial().extend({
  reply: turnTextSchema.optional(),
  isEvaluationFailed: z.literal(true).optional(),
});

export const callRequestSchema = sessionReferenceSchema;

export const callResponseSchema = z.object({
  socketPath: z.string().startsWith('/'),
  secondsRemaining: z.int().min(1),
});

export const usageResponseSchema = z.object({
  minutesUsed: z.number().min(0),
  minutesAllowance: z.int().min(0),
  chatsUsed: z.int().min(0),
  chatsAllowance: z.int().min(0),
  cycleStart: z.iso.datetime(),
  nextCycleStart: z.iso.datetime(),
  providerName: z.string().min(1),
});

export const reportRequestSchema = sessionReferenceSchema.extend({
  text: turnTextSchema,
});

// `code` is any string, so that an installed app accepts codes added later.
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  nextCycleStart: z.iso.datetime().optional(),
});
