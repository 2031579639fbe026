import {z} from 'zod';
import {countSchema, dateTimeSchema} from './commonSchemas.js';

/** One lesson's UnlockedWord records by word id. */
export const lessonWordsSchema = z.record(
  z.string(),
  z.object({
    wordId: z.string(),
    unlockedAt: dateTimeSchema,
    plays: countSchema,
    isMissed: z.boolean(),
  }),
);
