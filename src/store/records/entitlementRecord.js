import * as v from 'valibot';
import {amountSchema, countSchema, dateTimeSchema} from './commonSchemas.js';

/** What the coach server reports. The optional keys are absent until it has. */
export const coachUsageSchema = v.object({
  minutesAllowance: countSchema,
  minutesUsed: amountSchema,
  cycleStart: dateTimeSchema,
  chatsAllowance: v.optional(countSchema),
  chatsUsed: v.optional(countSchema),
  nextCycleStart: v.optional(dateTimeSchema),
  providerName: v.optional(v.string()),
});

export const entitlementSchema = v.object({
  ...coachUsageSchema.entries,
  tier: v.picklist(['free', 'pro', 'proAI']),
  period: v.nullable(v.picklist(['week', 'month', 'year'])),
  // Null on Android, where a purchase carries no expiry.
  expiresAt: v.nullable(dateTimeSchema),
  inTrial: v.boolean(),
  willRenew: v.nullish(v.boolean()),
  checkedAt: dateTimeSchema,
});
