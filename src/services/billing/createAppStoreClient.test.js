import {Platform} from 'react-native';
import {getStoreBillingModule} from '../../../modules/store-billing/index.js';
import {createBillingService} from './BillingService.js';

jest.mock('../../../modules/store-billing/index.js');

const EXPIRES_AT = '2100-01-01T00:00:00.000Z';
const TRIAL_OFFER = {
  isEligible: true,
  isFreeTrial: true,
  periodUnit: 'day',
  periodValue: 3,
};

let nativeModule;
let billing;

function buildTransaction(overrides) {
  return {
    transactionId: '1',
    productId: 'deskspeak.pro.month',
    jws: 'signed-transaction',
    isVerified: true,
    isRevoked: false,
    isUpgraded: false,
    isIntroductoryOffer: false,
    purchaseTime: 1000,
    expirationTime: Date.parse(EXPIRES_AT),
    willAutoRenew: true,
    ...overrides,
  };
}

function buildProduct(overrides) {
  return {
    productId: 'deskspeak.proai.year',
    displayPrice: '99,99 €',
    introductoryOffer: TRIAL_OFFER,
    ...overrides,
  };
}

function setEntitlements(...transactions) {
  nativeModule.getCurrentEntitlements.mockResolvedValue(transactions);
}

function setPurchasedTransaction(overrides) {
  nativeModule.purchase.mockResolvedValue({
    status: 'success',
    transaction: buildTransaction(overrides),
  });
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  nativeModule = {
    getProducts: jest.fn(async () => [buildProduct()]),
    getCurrentEntitlements: jest.fn(async () => []),
    getUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(),
    purchase: jest.fn(),
    sync: jest.fn(async () => ({status: 'success'})),
    showManageSubscriptions: jest.fn(),
  };
  getStoreBillingModule.mockReturnValue(nativeModule);
  billing = createBillingService();
});

describe('getOffers', () => {
  test('gives the store price and the trial', async () => {
    expect(await billing.getOffers()).toEqual([
      {
        tier: 'proAI',
        period: 'year',
        displayPrice: '99,99 €',
        trialDayCount: 3,
      },
    ]);
  });

  test.each([
    [
      'an ineligible account',
      {introductoryOffer: {...TRIAL_OFFER, isEligible: false}},
    ],
    ['a paid offer', {introductoryOffer: {...TRIAL_OFFER, isFreeTrial: false}}],
    ['another product', {productId: 'deskspeak.pro.year'}],
  ])('gives no trial for %s', async (_, overrides) => {
    nativeModule.getProducts.mockResolvedValue([buildProduct(overrides)]);

    expect(await billing.getOffers()).toMatchObject([{trialDayCount: 0}]);
  });

  test('gives no trial to a subscriber', async () => {
    setEntitlements(buildTransaction());

    expect(await billing.getOffers()).toMatchObject([{trialDayCount: 0}]);
  });

  test('rejects when the store has no product', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getOffers()).rejects.toThrow('no product');
  });
});

describe('getEntitlement', () => {
  test('gives the plan, its dates and the proof', async () => {
    setEntitlements(buildTransaction({isIntroductoryOffer: true}));

    expect(await billing.getEntitlement()).toEqual({
      tier: 'pro',
      period: 'month',
      expiresAt: EXPIRES_AT,
      inTrial: true,
      willRenew: true,
      proof: {store: 'apple', token: 'signed-transaction'},
    });
  });

  test.each([
    {isVerified: false},
    {isRevoked: true},
    {isUpgraded: true},
    {productId: 'unknown.product'},
  ])('grants nothing for a transaction with %j', async overrides => {
    setEntitlements(buildTransaction(overrides));

    expect(await billing.getEntitlement()).toMatchObject({tier: 'free'});
  });

  test('keeps the plan during a grace period', async () => {
    setEntitlements(buildTransaction({expirationTime: 2000}));

    expect(await billing.getEntitlement()).toMatchObject({tier: 'pro'});
  });

  test('prefers the higher tier to the later purchase', async () => {
    setEntitlements(
      buildTransaction({purchaseTime: 5000}),
      buildTransaction({productId: 'deskspeak.proai.week'}),
    );

    expect(await billing.getEntitlement()).toMatchObject({tier: 'proAI'});
  });

  test('rejects an empty answer while the store is unreachable', async () => {
    nativeModule.getProducts.mockRejectedValue(new Error('networkError'));

    await expect(billing.getEntitlement()).rejects.toThrow('networkError');
  });

  test('finishes only verified transactions', async () => {
    nativeModule.getUnfinishedTransactions.mockResolvedValue([
      buildTransaction({transactionId: '7'}),
      buildTransaction({transactionId: '8', isVerified: false}),
    ]);

    await billing.getEntitlement();

    expect(nativeModule.finishTransaction.mock.calls).toEqual([['7']]);
  });
});

describe('purchase', () => {
  test('grants the plan before currentEntitlements lists it', async () => {
    setPurchasedTransaction();

    expect(await billing.purchase('pro', 'month')).toMatchObject({tier: 'pro'});
    expect(nativeModule.purchase).toHaveBeenCalledWith('deskspeak.pro.month');
  });

  test.each([
    ['userCancelled', 'cancelled'],
    ['pending', 'pending'],
    ['unknown', 'storeFailure'],
  ])('rejects the status %s as %s', async (status, reason) => {
    nativeModule.purchase.mockResolvedValue({status});

    await expect(billing.purchase('pro', 'month')).rejects.toMatchObject({
      reason,
    });
  });

  test.each([{isVerified: false}, {expirationTime: 2000}])(
    'rejects a transaction with %j',
    async overrides => {
      setPurchasedTransaction(overrides);

      await expect(billing.purchase('pro', 'month')).rejects.toMatchObject({
        reason: 'storeFailure',
      });
    },
  );
});

test('restore finds a plan that appears after the sync', async () => {
  nativeModule.sync.mockImplementation(async () => {
    setEntitlements(buildTransaction());
    return {status: 'success'};
  });

  expect(await billing.restore()).toMatchObject({tier: 'pro'});
});

test('a dismissed sign-in cancels the restore', async () => {
  nativeModule.sync.mockResolvedValue({status: 'userCancelled'});

  await expect(billing.restore()).rejects.toMatchObject({reason: 'cancelled'});
});

test('manage shows the subscriptions sheet', async () => {
  await billing.manage();

  expect(nativeModule.showManageSubscriptions).toHaveBeenCalledTimes(1);
});

test('the proof is null without a subscription', async () => {
  expect(await billing.getPurchaseProof()).toBeNull();
});
