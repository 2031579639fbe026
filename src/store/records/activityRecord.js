import {z} from 'zod';

/** One month of DailyActivity records by date. */
export const activityMonthSchema = z.record(
  z.string(),
  z.object({
    date: z.iso.date(),
    minutes: z.number().nonnegative(),
    goalMet: z.boolean(),
  }),
);
