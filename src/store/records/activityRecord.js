import * as v from 'valibot';
import {amountSchema, dateSchema} from './commonSchemas.js';

/** One month of DailyActivity records by date. */
export const activityMonthSchema = v.record(
  v.string(),
  v.object({
    date: dateSchema,
    minutes: amountSchema,
    goalMet: v.boolean(),
  }),
);
