import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {getBillingCycle} from '../../server/usage/billingCycle.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function getBounds(period, anchor, current) {
  const {start, end} = getBillingCycle(
    {period, anchorTime: Date.parse(anchor)},
    Date.parse(current),
  );
  return [start, end].map(date => date.toISOString().slice(0, 13));
}

test('an anchor on the 31st returns after a short month', () => {
  assert.deepEqual(
    getBounds('month', '2026-01-31T08:00Z', '2026-03-05T00:00Z'),
    ['2026-02-28T08', '2026-03-31T08'],
  );
});

test('an annual plan has monthly cycles', () => {
  assert.deepEqual(
    getBounds('year', '2025-11-10T08:00Z', '2026-01-10T07:59Z'),
    ['2025-12-10T08', '2026-01-10T08'],
  );
});

test('a clock slightly behind the purchase is in the first cycle', () => {
  assert.deepEqual(
    getBounds('month', '2026-03-01T08:00Z', '2026-03-01T07:59Z'),
    ['2026-03-01T08', '2026-04-01T08'],
  );
});

test('cycles contain the current time and follow each other without a gap', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('week', 'month', 'year'),
      fc.integer({min: Date.UTC(2024, 0), max: Date.UTC(2030, 0)}),
      fc.integer({min: 0, max: 2000 * DAY_MS}),
      (period, anchorTime, offsetMs) => {
        const purchase = {period, anchorTime};
        const currentTime = anchorTime + offsetMs;
        const {start, end} = getBillingCycle(purchase, currentTime);

        assert.ok(start <= currentTime && currentTime < end);
        assert.ok(end - start <= (period === 'week' ? 7 : 31) * DAY_MS);
        assert.deepEqual(getBillingCycle(purchase, end - 1).start, start);
        assert.deepEqual(getBillingCycle(purchase, end.getTime()).start, end);
      },
    ),
    {seed: 5, numRuns: 2000},
  );
});
