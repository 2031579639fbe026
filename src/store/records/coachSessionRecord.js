import * as v from 'valibot';
import {amountSchema, countSchema, dateTimeSchema} from './commonSchemas.js';

export const coachSessionSchema = v.object({
  id: v.string(),
  caseId: v.string(),
  state: v.picklist(['briefed', 'active', 'finished', 'failed']),
  turns: v.array(
    v.object({
      role: v.picklist(['user', 'ai']),
      text: v.string(),
      at: dateTimeSchema,
    }),
  ),
  draftText: v.optional(v.string(), ''),
  retryCount: v.optional(countSchema, 0),
  // The learner left the chat and can continue it without a retry.
  isPaused: v.optional(v.boolean(), false),
  // Set when the conversation ends, which is before the score arrives.
  endReason: v.optional(v.nullable(v.string()), null),
  score: v.nullable(v.pipe(countSchema, v.maxValue(100))),
  corrections: v.array(
    v.object({original: v.string(), corrected: v.string(), note: v.string()}),
  ),
  goalReached: v.optional(v.boolean(), false),
  secondsUsed: amountSchema,
  finishedAt: v.nullable(dateTimeSchema),
});
