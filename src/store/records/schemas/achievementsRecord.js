import {z} from 'zod';
import {dateTimeSchema} from './commonSchemas.js';

/** Achievement records by id. */
export const achievementsSchema = z.record(
  z.string(),
  z.object({id: z.string(), unlockedAt: dateTimeSchema.nullable()}),
);
