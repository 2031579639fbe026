import assert from 'node:assert/strict';
import {generateKeyPairSync} from 'node:crypto';
import {test} from 'node:test';
import {jwtVerify} from 'jose';
import {createGoogleStore} from '../../server/purchases/createGoogleStore.js';
import {ManualClock} from './support/ManualClock.js';
import {sendJson, startMockHttpServer} from './support/mockHttpServer.js';

const CLIENT_EMAIL = 'coach@example.com';
const PURCHASE_PATH =
  '/androidpublisher/v3/applications/com.deskspeak.app/purchases/subscriptionsv2/tokens/';
const {publicKey, privateKey} = generateKeyPairSync('rsa', {
  modulusLength: 2048,
});

function buildPurchase(properties) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    startTime: '2026-03-01T10:00:00.123456789Z',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    lineItems: [
      {productId: 'deskspeak.proai.month', expiryTime: '2026-04-01T10:00:00Z'},
    ],
    ...properties,
  };
}

async function grantAccessToken({body, headers}, response) {
  const form = new URLSearchParams(body.toString());
  const {payload} = await jwtVerify(form.get('assertion'), publicKey, {
    issuer: CLIENT_EMAIL,
    audience: `http://${headers.host}/token`,
    maxTokenAge: '1h',
  });
  const isValid =
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
  sendJson(response, isValid ? 200 : 400, {
    access_token: 'access-token',
    expires_in: 3600,
  });
}

/** `purchases` maps each token to its resource, or to an HTTP status. */
async function startMockPlayStore(context, purchases) {
  const requestUrls = [];
  const {url, close} = await startMockHttpServer((request, response) => {
    requestUrls.push(request.url);
    if (request.url === '/token') {
      return grantAccessToken(request, response);
    }
    const isAuthorized =
      request.headers.authorization === 'Bearer access-token';
    const purchase = isAuthorized
      ? (purchases[request.url.replace(PURCHASE_PATH, '')] ?? 400)
      : 401;
    return typeof purchase === 'number'
      ? sendJson(response, purchase, {error: {code: purchase}})
      : sendJson(response, 200, purchase);
  });
  context.after(close);
  const clock = new ManualClock();
  const {getSubscription} = createGoogleStore({
    clientEmail: CLIENT_EMAIL,
    privateKey,
    baseUrl: url,
    tokenUrl: `${url}/token`,
    clock,
  });
  return {getSubscription, requestUrls, clock};
}

for (const state of ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED']) {
  test(`state ${state} is granted before expiryTime`, async context => {
    const {getSubscription} = await startMockPlayStore(context, {
      token: buildPurchase({subscriptionState: `SUBSCRIPTION_STATE_${state}`}),
    });

    assert.deepEqual(await getSubscription('token'), {
      identity: 'token',
      productId: 'deskspeak.proai.month',
      anchorTime: Date.UTC(2026, 2, 1, 10, 0, 0, 123),
      isTestPurchase: false,
    });
  });
}

for (const state of ['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED']) {
  test(`state ${state} is refused`, async context => {
    const {getSubscription} = await startMockPlayStore(context, {
      token: buildPurchase({subscriptionState: `SUBSCRIPTION_STATE_${state}`}),
    });

    await assert.rejects(getSubscription('token'), {code: 'purchase_expired'});
  });
}

test('a canceled subscription is refused after expiryTime', async context => {
  const {getSubscription, clock} = await startMockPlayStore(context, {
    token: buildPurchase({subscriptionState: 'SUBSCRIPTION_STATE_CANCELED'}),
  });

  clock.setTime(Date.parse('2026-04-01T10:00:00Z'));

  await assert.rejects(getSubscription('token'), {code: 'purchase_expired'});
});

test('a deferred downgrade keeps the current product', async context => {
  const lineItems = [
    {productId: 'deskspeak.pro.month'},
    ...buildPurchase().lineItems,
  ];
  const {getSubscription} = await startMockPlayStore(context, {
    token: buildPurchase({lineItems}),
  });

  assert.equal(
    (await getSubscription('token')).productId,
    'deskspeak.proai.month',
  );
});

test('the oldest reachable linked token is the identity and the anchor', async context => {
  const {getSubscription} = await startMockPlayStore(context, {
    fourth: buildPurchase({linkedPurchaseToken: 'third'}),
    third: buildPurchase({linkedPurchaseToken: 'second'}),
    second: buildPurchase({
      linkedPurchaseToken: 'first',
      startTime: '2026-01-15T00:00:00Z',
      subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED',
    }),
    first: 410,
  });

  const {identity, anchorTime} = await getSubscription('fourth');

  assert.deepEqual([identity, anchorTime], ['second', Date.UTC(2026, 0, 15)]);
});

test('an outage along the chain does not give a new identity', async context => {
  const {getSubscription} = await startMockPlayStore(context, {
    second: buildPurchase({linkedPurchaseToken: 'first'}),
    first: 500,
  });

  await assert.rejects(getSubscription('second'), {code: 'store_unavailable'});
});

test('a test purchase is marked', async context => {
  const {getSubscription} = await startMockPlayStore(context, {
    token: buildPurchase({testPurchase: {}}),
  });

  assert.equal((await getSubscription('token')).isTestPurchase, true);
});

test('an unknown token is refused', async context => {
  const {getSubscription} = await startMockPlayStore(context, {});

  await assert.rejects(getSubscription('token'), {code: 'purchase_invalid'});
});

test('a token with URL syntax is refused without a request', async context => {
  const {getSubscription, requestUrls} = await startMockPlayStore(context, {
    token: buildPurchase(),
  });

  for (const token of ['token?a', 'token#a', 'a/../token', '%74oken', '..']) {
    await assert.rejects(getSubscription(token), {code: 'purchase_invalid'});
  }
  assert.deepEqual(requestUrls, []);
});

test('the access token is reused until it expires', async context => {
  const {getSubscription, requestUrls, clock} = await startMockPlayStore(
    context,
    {token: buildPurchase()},
  );

  await getSubscription('token');
  await getSubscription('token');
  clock.advanceTime(3_600_000);
  await getSubscription('token');

  assert.equal(requestUrls.filter(url => url === '/token').length, 2);
});
