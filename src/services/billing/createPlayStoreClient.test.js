import {Linking, Platform} from 'react-native';
import {getStoreBillingModule} from '../../../modules/store-billing/index.js';
import {createBillingService} from './BillingService.js';

jest.mock('../../../modules/store-billing/index.js');

const OK = {responseCode: 0};
const USER_CANCELED = {responseCode: 1};
const BILLING_UNAVAILABLE = {responseCode: 3};
const ITEM_ALREADY_OWNED = {responseCode: 7};
const PENDING_STATE = 2;

const PAID_PHASE = {
  billingPeriod: 'P1Y',
  formattedPrice: '₹999',
  priceAmountMicros: 999e6,
};
const FREE_PHASE = {
  billingPeriod: 'P3D',
  formattedPrice: 'Free',
  priceAmountMicros: 0,
};
const OFFERS = [
  {
    offerId: 'trial',
    offerToken: 'trial',
    pricingPhases: [FREE_PHASE, PAID_PHASE],
  },
  {offerId: null, offerToken: 'base', pricingPhases: [PAID_PHASE]},
];
const PRO_ID = 'deskspeak.pro.year';
const PRO_AI_ID = 'deskspeak.proai.year';

let listeners;
let nativeModule;
let billing;

function buildPurchase(productId, overrides) {
  return {
    productIds: [productId],
    purchaseToken: `token:${productId}`,
    purchaseState: 1,
    purchaseTime: 1000,
    isAcknowledged: true,
    isAutoRenewing: true,
    ...overrides,
  };
}

function setPurchases(...purchases) {
  nativeModule.queryPurchases.mockResolvedValue({...OK, purchases});
}

function emitUpdate(update) {
  listeners.forEach(listener => listener({purchases: [], ...update}));
}

function endFlowWith(update) {
  nativeModule.launchBillingFlow.mockImplementation(async () => {
    setImmediate(() => emitUpdate(update));
    return OK;
  });
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  listeners = new Set();
  nativeModule = {
    startConnection: jest.fn(async () => OK),
    queryProductDetails: jest.fn(async () => ({
      ...OK,
      products: [PRO_ID, PRO_AI_ID].map(productId => ({
        productId,
        offers: OFFERS,
      })),
    })),
    queryPurchases: jest.fn(async () => ({...OK, purchases: []})),
    launchBillingFlow: jest.fn(),
    acknowledgePurchase: jest.fn(async () => OK),
    addListener(eventName, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
  getStoreBillingModule.mockReturnValue(nativeModule);
  billing = createBillingService();
});

test('offers carry the base price, and the trial only on annual Pro + AI', async () => {
  expect(await billing.getOffers()).toEqual([
    {tier: 'pro', period: 'year', displayPrice: '₹999', trialDayCount: 0},
    {tier: 'proAI', period: 'year', displayPrice: '₹999', trialDayCount: 3},
  ]);
});

test('concurrent calls share one connection', async () => {
  await Promise.all([billing.getOffers(), billing.getEntitlement()]);

  expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
});

test('a failed connection is retried by the next call', async () => {
  nativeModule.startConnection.mockResolvedValueOnce(BILLING_UNAVAILABLE);
  await expect(billing.getEntitlement()).rejects.toThrow('code 3');

  expect(await billing.getEntitlement()).toMatchObject({tier: 'free'});
});

describe('getEntitlement', () => {
  test('gives the plan and the proof, without an expiry', async () => {
    setPurchases(buildPurchase(PRO_ID));

    expect(await billing.getEntitlement()).toEqual({
      tier: 'pro',
      period: 'year',
      expiresAt: null,
      inTrial: false,
      willRenew: true,
      proof: {store: 'google', token: `token:${PRO_ID}`},
    });
  });

  test('grants nothing for a pending purchase', async () => {
    setPurchases(buildPurchase(PRO_ID, {purchaseState: PENDING_STATE}));

    expect(await billing.getEntitlement()).toMatchObject({tier: 'free'});
  });

  test('rejects when the query fails', async () => {
    nativeModule.queryPurchases.mockResolvedValue({
      ...BILLING_UNAVAILABLE,
      purchases: [],
    });

    await expect(billing.getEntitlement()).rejects.toThrow('code 3');
  });

  test('acknowledges only paid, unacknowledged purchases', async () => {
    setPurchases(
      buildPurchase(PRO_ID),
      buildPurchase(PRO_ID, {isAcknowledged: false, purchaseToken: 'paid'}),
      buildPurchase(PRO_AI_ID, {
        isAcknowledged: false,
        purchaseState: PENDING_STATE,
      }),
    );

    await billing.getEntitlement();
    await flushPromises();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });

  test('grants the plan when the acknowledgement fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    setPurchases(buildPurchase(PRO_ID, {isAcknowledged: false}));
    nativeModule.acknowledgePurchase.mockResolvedValue(BILLING_UNAVAILABLE);

    expect(await billing.getEntitlement()).toMatchObject({tier: 'pro'});
    await flushPromises();
  });
});

describe('purchase', () => {
  test('starts a first annual Pro + AI plan with the trial offer', async () => {
    endFlowWith({...OK, purchases: [buildPurchase(PRO_AI_ID)]});

    expect(await billing.purchase('proAI', 'year')).toMatchObject({
      tier: 'proAI',
    });
    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(
      PRO_AI_ID,
      'trial',
      null,
      'CHARGE_FULL_PRICE',
    );
  });

  test('an upgrade replaces the old purchase at full price', async () => {
    setPurchases(buildPurchase(PRO_ID));
    endFlowWith({...OK, purchases: [buildPurchase(PRO_AI_ID)]});

    await billing.purchase('proAI', 'year');

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(
      PRO_AI_ID,
      'base',
      `token:${PRO_ID}`,
      'CHARGE_FULL_PRICE',
    );
  });

  test('a downgrade is deferred and keeps the current plan', async () => {
    setPurchases(buildPurchase(PRO_AI_ID));
    endFlowWith(OK);

    expect(await billing.purchase('pro', 'year')).toMatchObject({
      tier: 'proAI',
    });
    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(
      PRO_ID,
      'base',
      `token:${PRO_AI_ID}`,
      'DEFERRED',
    );
  });

  test.each([
    ['cancelled', USER_CANCELED],
    ['storeFailure', BILLING_UNAVAILABLE],
    [
      'pending',
      {
        ...OK,
        purchases: [buildPurchase(PRO_ID, {purchaseState: PENDING_STATE})],
      },
    ],
  ])('rejects as %s', async (reason, update) => {
    endFlowWith(update);

    await expect(billing.purchase('pro', 'year')).rejects.toMatchObject({
      reason,
    });
  });

  test('rejects and stops listening when the flow cannot launch', async () => {
    nativeModule.launchBillingFlow.mockResolvedValue(BILLING_UNAVAILABLE);

    await expect(billing.purchase('pro', 'year')).rejects.toThrow('code 3');
    expect(listeners.size).toBe(0);
  });

  test('grants a product that the account already owns', async () => {
    nativeModule.launchBillingFlow.mockImplementation(async () => {
      setPurchases(buildPurchase(PRO_ID));
      return ITEM_ALREADY_OWNED;
    });

    expect(await billing.purchase('pro', 'year')).toMatchObject({tier: 'pro'});
  });
});

test('manage opens the Play page of the current subscription', async () => {
  setPurchases(buildPurchase(PRO_ID));

  await billing.manage();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions?sku=deskspeak.pro.year&package=com.deskspeak.app',
  );
});

test('a subscriber receives store updates until it unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToUpdates(listener);

  emitUpdate(OK);
  unsubscribe();
  emitUpdate(OK);

  expect(listener).toHaveBeenCalledTimes(1);
});
