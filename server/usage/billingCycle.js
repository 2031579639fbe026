import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import {
  CYCLE_CALL_MINUTES,
  CYCLE_CHAT_COUNT,
  MAX_CYCLE_REFUND_MINUTES,
} from '../../protocol/limits.js';

dayjs.extend(utc);

const PAID_ALLOWANCE = {
  chatCount: CYCLE_CHAT_COUNT,
  callSeconds: CYCLE_CALL_MINUTES * 60,
  refundSeconds: MAX_CYCLE_REFUND_MINUTES * 60,
};

const TEST_PURCHASE_ALLOWANCE = {
  chatCount: 10,
  callSeconds: 10 * 60,
  refundSeconds: 5 * 60,
};

function getCycleIndex(anchor, current, unit) {
  if (unit === 'week') {
    return current.diff(anchor, 'week');
  }
  const monthCount =
    (current.year() - anchor.year()) * 12 + current.month() - anchor.month();
  return anchor.add(monthCount, 'month').isAfter(current)
    ? monthCount - 1
    : monthCount;
}

/** Returns the UTC bounds and the allowance of the cycle that holds `currentTime`. */
export function getBillingCycle(purchase, currentTime) {
  const unit = purchase.period === 'week' ? 'week' : 'month';
  const anchor = dayjs.utc(purchase.anchorTime);
  const index = Math.max(
    0,
    getCycleIndex(anchor, dayjs.utc(currentTime), unit),
  );
  // Both bounds are offsets from the anchor, so the 31st returns after a short month.
  return {
    start: anchor.add(index, unit).toDate(),
    end: anchor.add(index + 1, unit).toDate(),
    allowance: purchase.isTestPurchase
      ? TEST_PURCHASE_ALLOWANCE
      : PAID_ALLOWANCE,
  };
}
