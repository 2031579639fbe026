import {
  BILLING_UNAVAILABLE,
  buildPurchase,
  emitUpdate,
  listeners,
  nativeModule,
  OK,
  PENDING_STATE,
  PRO_AI_ID,
  PRO_ID,
  setPurchases,
  setUpPlayStore,
} from '../../../test/setUpPlayStore.js';

const USER_CANCELED = {responseCode: 1};
const ITEM_ALREADY_OWNED = {responseCode: 7};

let billing;

beforeEach(() => {
  billing = setUpPlayStore();
});

function endFlowWith(update) {
  nativeModule.launchBillingFlow.mockImplementation(async () => {
    setImmediate(() => emitUpdate(update));
    return OK;
  });
}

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
