import {z} from 'zod';
import {amountSchema, countSchema, dateTimeSchema} from './commonSchemas.js';

export const coachSessionSchema = z.object({
  id: z.string(),
  caseId: z.string(),
  state: z.enum(['briefed', 'active', 'finished', 'failed']),
  turns: z.array(
    z.object({
      role: z.enum(['user', 'ai']),
      text: z.string(),
      at: dateTimeSchema,
    }),
  ),
  draftText: z.string().default(''),
  retryCount: countSchema.default(0),
  // The learner left the chat and can continue it without a retry.
  isPaused: z.boolean().default(false),
  // Set when the conversation ends, which is before the score arrives.
  endReason: z.string().nullable().default(null),
  score: countSchema.max(100).nullable(),
  corrections: z.array(
    z.object({original: z.string(), corrected: z.string(), note: z.string()}),
  ),
  goalReached: z.boolean().default(false),
  secondsUsed: amountSchema,
  finishedAt: dateTimeSchema.nullable(),
});
