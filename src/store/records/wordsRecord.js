import * as v from 'valibot';
import {countSchema, dateSchema, dateTimeSchema} from './commonSchemas.js';

/** The FSRS memory state of a word; dates are local. */
const reviewCardSchema = v.object({
  dueDate: dateSchema,
  lastReviewDate: dateSchema,
  stability: v.pipe(v.number(), v.gtValue(0)),
  difficulty: v.pipe(v.number(), v.minValue(1), v.maxValue(10)),
  reviewCount: countSchema,
  lapseCount: countSchema,
});

/** One lesson's UnlockedWord records by word id. */
export const lessonWordsSchema = v.record(
  v.string(),
  v.object({
    wordId: v.string(),
    unlockedAt: dateTimeSchema,
    plays: countSchema,
    // True from a mistake in a lesson until the next review.
    isMissed: v.boolean(),
    // Null until the first review.
    card: v.nullable(reviewCardSchema),
  }),
);
