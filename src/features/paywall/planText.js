import {
  CYCLE_CALL_MINUTES,
  CYCLE_CHAT_COUNT,
} from '../../../protocol/limits.js';

export const TIER_NAMES = {free: 'Free', pro: 'Pro', proAI: 'Pro + AI'};
export const PERIOD_NAMES = {week: 'Weekly', month: 'Monthly', year: 'Annual'};

export function formatPrice({displayPrice, period}) {
  return `${displayPrice} a ${period}`;
}

export function getBenefits({tier, period}) {
  const allLessons = 'All 180 lessons, A1 to C2';
  // The coach's cycle is the billing period, and at most one month.
  const cycle = period === 'week' ? 'week' : 'month';
  return tier === 'pro'
    ? [allLessons]
    : [
        allLessons,
        `${CYCLE_CALL_MINUTES} call minutes a ${cycle}`,
        `${CYCLE_CHAT_COUNT} coach chats a ${cycle}`,
        'Corrections and a score',
      ];
}
