import * as v from 'valibot';
import {dateTimeSchema} from './commonSchemas.js';

/** Achievement records by id. */
export const achievementsSchema = v.record(
  v.string(),
  v.object({id: v.string(), unlockedAt: v.nullable(dateTimeSchema)}),
);
