import {z} from 'zod';
import {amountSchema, dateSchema} from './commonSchemas.js';

/** One month of DailyActivity records by date. */
export const activityMonthSchema = z.record(
  z.string(),
  z.object({
    date: dateSchema,
    minutes: amountSchema,
    goalMet: z.boolean(),
  }),
);
