import {z} from 'zod';
import {dateTimeSchema, ratioSchema} from './commonSchemas.js';

/** One month of HandwritingSample records, oldest first. */
export const handwritingMonthSchema = z.array(
  z.object({
    id: z.string(),
    wordId: z.string(),
    legibility: ratioSchema,
    method: z.enum(['pencil', 'typed']),
    at: dateTimeSchema,
  }),
);
