import {z} from 'zod';
import {MAX_TRANSCRIPT_TURN_COUNT, MAX_TURN_LENGTH} from './limits.js';

export const turnTextSchema = z.string().trim().min(1).max(MAX_TURN_LENGTH);

export const turnsSchema = z
  .array(z.object({role: z.enum(['user', 'ai']), text: turnTextSchema}))
  .max(MAX_TRANSCRIPT_TURN_COUNT);

export const correctionSchema = z.object({
  original: z.string(),
  corrected: z.string(),
  note: z.string(),
});

export const scoreSchema = z.int().min(0).max(100);

// `score` is null when the session ended without a learner turn.
export const sessionResultSchema = z.object({
  score: scoreSchema.nullable(),
  corrections: z.array(correctionSchema),
  goalReached: z.boolean(),
});
