import dayjs from 'dayjs';
import {PERIOD_NAMES, TIER_NAMES} from '../paywall/index.js';

const DATE_FORMAT = 'MMMM D, YYYY';

function getRenewalText({expiresAt, inTrial, willRenew}, currentTime) {
  const isCanceled = willRenew === false;
  if (expiresAt === null) {
    return isCanceled
      ? 'Will not renew. The store shows your last day.'
      : 'Renews automatically. The store shows the date.';
  }
  if (dayjs(expiresAt).isBefore(currentTime)) {
    return 'Waiting for news from the store';
  }
  const date = dayjs(expiresAt).format(DATE_FORMAT);
  if (isCanceled) {
    return `Ends on ${date}`;
  }
  return inTrial ? `Free until ${date}, then renews` : `Renews on ${date}`;
}

/** Returns the {title, periodName, detail} of the plan; tier is the effective tier. */
export function getPlanSummary({
  entitlement,
  tier,
  freeFieldName,
  currentTime,
}) {
  if (tier !== 'free') {
    return {
      title: TIER_NAMES[tier],
      periodName: PERIOD_NAMES[entitlement.period],
      detail: getRenewalText(entitlement, currentTime),
    };
  }
  const isCacheStale = entitlement !== null && entitlement.tier !== 'free';
  return {
    title: TIER_NAMES.free,
    detail: isCacheStale
      ? `We need to check your ${TIER_NAMES[entitlement.tier]} plan. Connect to the internet to unlock it again.`
      : `Level A1 of ${freeFieldName}`,
  };
}
