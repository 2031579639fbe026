import dayjs from 'dayjs';
import {CYCLE_CALL_MINUTES} from '../../protocol/limits.js';

export const CACHE_TRUST_DAYS = 7;
const MAX_CLOCK_SKEW_HOURS = 24;

/** The store's answer when it finds no subscription. */
export const NO_SUBSCRIPTION = {
  tier: 'free',
  period: null,
  expiresAt: null,
  inTrial: false,
  willRenew: null,
  proof: null,
};

// Hours, because a calendar day is not 24 hours long across daylight saving.
function isCacheStale(checkedAt, currentTime) {
  const ageHours = dayjs(currentTime).diff(checkedAt, 'hour', true);
  return !(
    ageHours <= CACHE_TRUST_DAYS * 24 && ageHours >= -MAX_CLOCK_SKEW_HOURS
  );
}

/** expiresAt is not consulted, because a renewal cannot be seen offline. */
export function getEffectiveTier(entitlement, currentTime) {
  if (!entitlement || isCacheStale(entitlement.checkedAt, currentTime)) {
    return 'free';
  }
  return entitlement.tier;
}

/**
 * Returns the Entitlement record after a successful store check. It keeps the
 * coach usage of cachedEntitlement, which may be null, and omits the proof.
 */
export function mergeStoreResult(cachedEntitlement, storeResult, checkedAt) {
  const {tier, period, expiresAt, inTrial, willRenew} = storeResult;
  const defaultAllowance = tier === 'proAI' ? CYCLE_CALL_MINUTES : 0;
  return {
    minutesUsed: 0,
    cycleStart: checkedAt,
    ...cachedEntitlement,
    minutesAllowance: cachedEntitlement?.minutesAllowance || defaultAllowance,
    tier,
    period,
    expiresAt,
    inTrial,
    willRenew,
    checkedAt,
  };
}
