import dayjs from 'dayjs';

const CACHE_TRUST_HOURS = 7 * 24;
const MAX_CLOCK_SKEW_HOURS = 24;

function isCacheStale(checkedAt, currentTime) {
  const ageHours = dayjs(currentTime).diff(checkedAt, 'hour', true);
  return !(ageHours <= CACHE_TRUST_HOURS && ageHours >= -MAX_CLOCK_SKEW_HOURS);
}

/** expiresAt is not consulted, because a renewal cannot be seen offline. */
export function getEffectiveTier(entitlement, currentTime) {
  if (!entitlement || isCacheStale(entitlement.checkedAt, currentTime)) {
    return 'free';
  }
  return entitlement.tier;
}
