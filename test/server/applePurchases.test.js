import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SignJWT} from 'jose';
import {createPurchaseVerifier} from '../../server/purchases/createPurchaseVerifier.js';
import {createAppleSigner} from './support/appleSigner.js';
import {CoachClient} from './support/CoachClient.js';
import {ManualClock} from './support/ManualClock.js';
import {startMockAppStore} from './support/mockAppStore.js';
import {
  assertError,
  createFileDatabase,
  startInstance,
} from './support/testInstances.js';

const databaseUrl = await createFileDatabase();
const defaultSigner = createAppleSigner();

/** Starts an instance with the production verifier, which trusts `signer`. */
async function startAppleInstance(context, signer = defaultSigner) {
  const {appleStore, state, close} = await startMockAppStore(signer);
  context.after(close);
  const clock = new ManualClock();
  const instance = await startInstance(context, databaseUrl, {
    clock,
    purchaseVerifier: createPurchaseVerifier({
      stores: {apple: appleStore},
      subscriberKeySecret: 'test-secret',
      clock,
    }),
  });
  const createClient = token =>
    new CoachClient(instance.url, {proof: {store: 'apple', token}});
  return {
    ...instance,
    state,
    createClient,
    client: createClient(await signer.signTransaction()),
  };
}

test('an active subscription gets cycles anchored at its original purchase', async context => {
  const {client} = await startAppleInstance(context);

  const {cycleStart, nextCycleStart, chatsAllowance} = await client.getUsage();

  assert.deepEqual(
    [cycleStart, nextCycleStart, chatsAllowance],
    ['2026-02-20T09:00:00.000Z', '2026-03-20T09:00:00.000Z', 40],
  );
});

test('a subscription in its grace period is accepted', async context => {
  const {client, state} = await startAppleInstance(context);
  state.status = 4;

  assert.equal((await client.sendChat()).status, 200);
});

for (const [statusName, status] of [
  ['expired', 2],
  ['billing retry', 3],
  ['revoked', 5],
]) {
  test(`a genuine proof is refused when its status is ${statusName}`, async context => {
    const {client, state} = await startAppleInstance(context);
    state.status = status;

    assertError(await client.sendChat(), 403, 'purchase_expired');
  });
}

test('a saved Pro + AI proof is refused after a change to Pro', async context => {
  const {client, state} = await startAppleInstance(context);
  state.transaction = {productId: 'deskspeak.pro.month'};

  assertError(await client.sendChat(), 403, 'tier_insufficient');
  assertError(await client.requestCall(), 403, 'tier_insufficient');
});

test('an unknown product is refused', async context => {
  const {client, state} = await startAppleInstance(context);
  state.transaction = {productId: 'constructor'};

  assertError(await client.sendChat(), 401, 'purchase_invalid');
});

const FORGED_TOKENS = [
  [
    'text that is no JWS',
    async () => 'fake:proAI:month:someone',
    /not a valid ES256 JWS/,
  ],
  [
    'another root',
    async () => createAppleSigner().signTransaction(),
    /pinned root/,
  ],
  [
    'another bundleId',
    () => defaultSigner.signTransaction({bundleId: 'com.example.app'}),
    /bundleId/,
  ],
  [
    'a local test environment',
    () => defaultSigner.signTransaction({environment: 'Xcode'}),
    /environment/,
  ],
  [
    'no signedDate',
    () => defaultSigner.signTransaction({signedDate: undefined}),
    /signedDate/,
  ],
  [
    'two certificates',
    () =>
      defaultSigner.signTransaction({}, {x5c: defaultSigner.x5c.slice(0, 2)}),
    /3 certificates/,
  ],
  [
    'the genuine chain and another key',
    async () =>
      createAppleSigner().signTransaction({}, {x5c: defaultSigner.x5c}),
    /not a valid ES256 JWS/,
  ],
  [
    'the genuine root above another intermediate',
    async () => {
      const {x5c, signTransaction} = createAppleSigner();
      return signTransaction({}, {x5c: [x5c[0], x5c[1], defaultSigner.x5c[2]]});
    },
    /not signed by its issuer/,
  ],
  [
    'a changed payload',
    async () => {
      const [header, , signature] = (
        await defaultSigner.signTransaction()
      ).split('.');
      const [, payload] = (
        await defaultSigner.signTransaction({originalTransactionId: '7'})
      ).split('.');
      return `${header}.${payload}.${signature}`;
    },
    /not a valid ES256 JWS/,
  ],
  [
    'HS256',
    () =>
      new SignJWT({signedDate: Date.UTC(2026, 2, 1)})
        .setProtectedHeader({alg: 'HS256', x5c: defaultSigner.x5c})
        .sign(Buffer.from(defaultSigner.x5c[0], 'base64')),
    /not a valid ES256 JWS/,
  ],
];

for (const [description, createToken, message] of FORGED_TOKENS) {
  test(`a proof with ${description} is refused without a store request`, async context => {
    const {createClient, state} = await startAppleInstance(context);

    const response = await createClient(await createToken()).sendChat();

    assertError(response, 401, 'purchase_invalid');
    assert.match(response.body.message, message);
    assert.deepEqual(state.requestUrls, []);
  });
}

const FLAWED_CHAINS = [
  ['an intermediate that is no CA', {intermediate: {isCa: false}}, /not a CA/],
  ['an intermediate without its OID', {intermediate: {oid: null}}, /extension/],
  ['a leaf without its OID', {leaf: {oid: null}}, /extension/],
  ['a leaf that signed itself', {leaf: {isSelfSigned: true}}, /not signed by/],
  [
    'a leaf that expired before signedDate',
    {leaf: {notAfter: new Date('2026-02-01')}},
    /signedDate/,
  ],
];

for (const [description, overrides, message] of FLAWED_CHAINS) {
  test(`a chain to the pinned root with ${description} is refused`, async context => {
    const {client} = await startAppleInstance(
      context,
      createAppleSigner(overrides),
    );

    const response = await client.sendChat();

    assertError(response, 401, 'purchase_invalid');
    assert.match(response.body.message, message);
  });
}

test('a leaf that expired after signedDate is accepted, under a P-384 intermediate', async context => {
  const signer = createAppleSigner({
    intermediate: {namedCurve: 'P-384'},
    leaf: {notAfter: new Date('2026-03-02')},
  });
  const {client} = await startAppleInstance(context, signer);

  assert.equal((await client.sendChat()).status, 200);
});

test('a renewed proof shares the counters of its subscription', async context => {
  const {createClient, database} = await startAppleInstance(context);
  const signRenewal = transactionId =>
    defaultSigner.signTransaction({
      originalTransactionId: '3000000003',
      transactionId,
    });
  await createClient(await signRenewal('1')).sendChat();

  const {chatsUsed} = await createClient(await signRenewal('2')).getUsage();

  assert.equal(chatsUsed, 1);
  const {rows} = await database.query('SELECT subscriber_key FROM cycles');
  assert.ok(!JSON.stringify(rows).includes('3000000003'));
});

test('a sandbox purchase uses the sandbox API and a small allowance of its own', async context => {
  const {client, createClient, state} = await startAppleInstance(context);
  await client.sendChat();
  const token = await defaultSigner.signTransaction({environment: 'Sandbox'});

  const {chatsUsed, chatsAllowance, minutesAllowance} =
    await createClient(token).getUsage();

  assert.deepEqual([chatsUsed, chatsAllowance, minutesAllowance], [0, 10, 10]);
  assert.match(state.requestUrls.at(-1), /^\/Sandbox\//);
});

test('concurrent requests share one store request', async context => {
  const {client, state} = await startAppleInstance(context);

  await Promise.all([client.getUsage(), client.getUsage(), client.getUsage()]);

  assert.equal(state.requestUrls.length, 1);
});

test('a refund takes effect when the five-minute cache expires', async context => {
  const {client, clock, state} = await startAppleInstance(context);
  await client.sendChat();
  state.status = 5;
  clock.advanceTime(299_000);
  assert.equal((await client.sendChat()).status, 200);

  clock.advanceTime(2000);

  assertError(await client.sendChat(), 403, 'purchase_expired');
});

test('a store outage is a 503 and is not cached', async context => {
  const {client, state} = await startAppleInstance(context);
  state.httpStatus = 429;
  assertError(await client.sendChat(), 503, 'store_unavailable');

  state.httpStatus = 200;

  assert.equal((await client.sendChat()).status, 200);
});

test('a store that is not configured is refused', async context => {
  const {url} = await startAppleInstance(context);
  const client = new CoachClient(url, {proof: {store: 'google', token: 'a'}});

  assertError(await client.sendChat(), 403, 'store_not_configured');
});
