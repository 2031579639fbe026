import {z} from 'zod';
import {dateTimeSchema, ratioSchema} from './commonSchemas.js';

/** One date or month of HandwritingSample records, oldest first. */
export const handwritingPeriodSchema = z.array(
  z.object({
    id: z.string(),
    wordId: z.string(),
    legibility: ratioSchema,
    method: z.enum(['pencil', 'typed']),
    at: dateTimeSchema,
  }),
);
