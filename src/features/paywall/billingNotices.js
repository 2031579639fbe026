import {TIER_NAMES} from './planText.js';

/** The props of a Notice, for each outcome of a store request. */
export const BILLING_NOTICES = {
  offline: {
    icon: 'wifi-off',
    title: 'You’re offline',
    message: 'Connect to the internet and try again.',
  },
  storeFailure: {
    tone: 'error',
    icon: 'triangle-alert',
    title: 'We can’t reach the store',
    message: 'Your plan has not changed. Please try again.',
  },
  purchaseFailure: {
    tone: 'error',
    icon: 'triangle-alert',
    title: 'We couldn’t finish your purchase',
    message: 'Please try again. If you already paid, tap Restore.',
  },
  pending: {
    icon: 'clock',
    title: 'Your payment is waiting for approval',
    message: 'Your plan starts when the store confirms it.',
  },
  changeScheduled: {
    tone: 'success',
    icon: 'circle-check',
    title: 'Your plan will change',
    message: 'You keep your current plan until the next renewal.',
  },
  nothingToRestore: {
    title: 'No plan to restore',
    message: 'Check that you use the same store account as when you paid.',
  },
};

export function getActivePlanNotice(tier) {
  return {
    tone: 'success',
    icon: 'circle-check',
    title: `Your ${TIER_NAMES[tier]} plan is active`,
  };
}
