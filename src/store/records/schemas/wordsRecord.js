import {z} from 'zod';
import {countSchema, dateSchema, dateTimeSchema} from './commonSchemas.js';

/** The FSRS memory state of a word; dates are local. */
const reviewCardSchema = z.object({
  dueDate: dateSchema,
  lastReviewDate: dateSchema,
  stability: z.number().positive(),
  difficulty: z.number().min(1).max(10),
  reviewCount: countSchema,
  lapseCount: countSchema,
});

/** One lesson's UnlockedWord records by word id. */
export const lessonWordsSchema = z.record(
  z.string(),
  z.object({
    wordId: z.string(),
    unlockedAt: dateTimeSchema,
    plays: countSchema,
    // True from a mistake in a lesson until the next review.
    isMissed: z.boolean(),
    // Null until the first review.
    card: reviewCardSchema.nullable(),
  }),
);
