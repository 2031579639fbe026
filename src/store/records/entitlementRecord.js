import {z} from 'zod';
import {countSchema, dateTimeSchema} from './commonSchemas.js';

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'pro', 'proAI']),
  period: z.enum(['week', 'month', 'year']).nullable(),
  expiresAt: dateTimeSchema.nullable(),
  inTrial: z.boolean(),
  minutesAllowance: countSchema,
  minutesUsed: z.number().nonnegative(),
  cycleStart: dateTimeSchema,
  checkedAt: dateTimeSchema,
});
