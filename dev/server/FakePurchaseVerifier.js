import {createInvalidPurchaseError} from '../../server/purchases/purchaseErrors.js';

const TOKEN_PATTERN = /^fake:(pro|proAI):(week|month|year):(.+)$/;
const ANCHOR_TIME = Date.UTC(2026, 0, 1);

export function createFakePurchase({tier, period, subscriberId}) {
  return {
    subscriberKey: subscriberId,
    tier,
    period,
    anchorTime: ANCHOR_TIME,
    isTestPurchase: false,
  };
}

/** Accepts `fake:<tier>:<period>:<subscriberId>`, the token of FakeBilling. */
export class FakePurchaseVerifier {
  async verifyPurchase({token}) {
    const match = TOKEN_PATTERN.exec(token);
    if (!match) {
      throw createInvalidPurchaseError(
        'expected fake:<pro|proAI>:<week|month|year>:<subscriberId>',
      );
    }
    const [, tier, period, subscriberId] = match;
    return createFakePurchase({tier, period, subscriberId});
  }
}
