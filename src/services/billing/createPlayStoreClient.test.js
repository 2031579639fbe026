import {Linking} from 'react-native';
import {
  BILLING_UNAVAILABLE,
  buildPurchase,
  emitUpdate,
  nativeModule,
  OK,
  PENDING_STATE,
  PRO_AI_ID,
  PRO_ID,
  setPurchases,
  setUpPlayStore,
} from '../../../test/setUpPlayStore.js';

let billing;

beforeEach(() => {
  billing = setUpPlayStore();
});

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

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
