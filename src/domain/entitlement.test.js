import fc from 'fast-check';
import {
  NO_SUBSCRIPTION,
  getEffectiveTier,
  mergeStoreResult,
} from './entitlement.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const CHECKED_AT = '2027-03-10T09:00:00.000Z';
const PRO_AI_RESULT = {
  tier: 'proAI',
  period: 'month',
  expiresAt: '2027-03-11T09:00:00.000Z',
  inTrial: false,
  willRenew: true,
  proof: {store: 'apple', token: 'secret'},
};
const entitlement = mergeStoreResult(null, PRO_AI_RESULT, CHECKED_AT);

function getTierAfter(elapsedMs) {
  const currentTime = new Date(Date.parse(CHECKED_AT) + elapsedMs);
  return getEffectiveTier(entitlement, currentTime.toISOString());
}

describe('getEffectiveTier', () => {
  test('is free without a cache', () => {
    expect(getEffectiveTier(null, CHECKED_AT)).toBe('free');
  });

  test('trusts the cache at exactly 7 days', () => {
    expect(getTierAfter(7 * DAY_MS)).toBe('proAI');
  });

  test('is free 1 ms after 7 days', () => {
    expect(getTierAfter(7 * DAY_MS + 1)).toBe('free');
  });

  test('trusts the cache past expiresAt', () => {
    expect(getTierAfter(3 * DAY_MS)).toBe('proAI');
  });

  test('tolerates a clock set back by one day', () => {
    expect(getTierAfter(-DAY_MS)).toBe('proAI');
  });

  test('is free with a clock set back by more than one day', () => {
    expect(getTierAfter(-DAY_MS - 1)).toBe('free');
  });

  test('is free when checkedAt is not a date', () => {
    expect(
      getEffectiveTier({...entitlement, checkedAt: 'never'}, CHECKED_AT),
    ).toBe('free');
  });

  test('grants the tier only from one day before checkedAt to 7 days after', () => {
    const elapsedTimes = fc.integer({min: -30 * DAY_MS, max: 30 * DAY_MS});
    fc.assert(
      fc.property(elapsedTimes, elapsedMs => {
        const isTrusted = elapsedMs >= -DAY_MS && elapsedMs <= 7 * DAY_MS;
        expect(getTierAfter(elapsedMs)).toBe(isTrusted ? 'proAI' : 'free');
      }),
      {seed: 4},
    );
  });
});

describe('mergeStoreResult', () => {
  test('omits the proof', () => {
    expect(entitlement).not.toHaveProperty('proof');
  });

  test('gives an upgrade to Pro + AI the default allowance', () => {
    const freeEntitlement = mergeStoreResult(null, NO_SUBSCRIPTION, CHECKED_AT);

    expect(
      mergeStoreResult(freeEntitlement, PRO_AI_RESULT, CHECKED_AT),
    ).toMatchObject({minutesAllowance: 60, minutesUsed: 0});
  });

  test('keeps the coach usage', () => {
    const usage = {minutesAllowance: 10, minutesUsed: 4.5, chatsUsed: 3};

    expect(
      mergeStoreResult({...entitlement, ...usage}, PRO_AI_RESULT, CHECKED_AT),
    ).toMatchObject(usage);
  });
});
