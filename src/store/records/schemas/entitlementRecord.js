import {z} from 'zod';
import {amountSchema, countSchema, dateTimeSchema} from './commonSchemas.js';

/** What the coach server reports. The optional keys are absent until it has. */
export const coachUsageSchema = z.object({
  minutesAllowance: countSchema,
  minutesUsed: amountSchema,
  cycleStart: dateTimeSchema,
  chatsAllowance: countSchema.optional(),
  chatsUsed: countSchema.optional(),
  nextCycleStart: dateTimeSchema.optional(),
  providerName: z.string().optional(),
});

export const entitlementSchema = z.object({
  ...coachUsageSchema.shape,
  tier: z.enum(['free', 'pro', 'proAI']),
  period: z.enum(['week', 'month', 'year']).nullable(),
  // Null on Android, where a purchase carries no expiry.
  expiresAt: dateTimeSchema.nullable(),
  inTrial: z.boolean(),
  willRenew: z.boolean().nullish(),
  checkedAt: dateTimeSchema,
});
