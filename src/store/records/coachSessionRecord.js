import {z} from 'zod';
import {dateTimeSchema} from './commonSchemas.js';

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
  score: z.int().min(0).max(100).nullable(),
  corrections: z.array(
    z.object({original: z.string(), corrected: z.string(), note: z.string()}),
  ),
  secondsUsed: z.number().nonnegative(),
  finishedAt: dateTimeSchema.nullable(),
});
