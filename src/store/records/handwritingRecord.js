import * as v from 'valibot';
import {dateTimeSchema, ratioSchema} from './commonSchemas.js';

/** One date or month of HandwritingSample records, oldest first. */
export const handwritingPeriodSchema = v.array(
  v.object({
    id: v.string(),
    wordId: v.string(),
    legibility: ratioSchema,
    method: v.picklist(['pencil', 'typed']),
    at: dateTimeSchema,
  }),
);
