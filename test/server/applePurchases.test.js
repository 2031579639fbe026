import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startAppleInstance} from './support/appleInstance.js';
import {createAppleSigner} from './support/appleSigner.js';
import {CoachClient} from './support/CoachClient.js';
import {assertError, createFileDatabase} from './support/testInstances.js';

const databaseUrl = await createFileDatabase();
const trustedSigner = createAppleSigner();

test('an active subscription gets cycles anchored at its original purchase', async context => {
  const {client} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );

  const {cycleStart, nextCycleStart, chatsAllowance} = await client.getUsage();

  assert.deepEqual(
    [cycleStart, nextCycleStart, chatsAllowance],
    ['2026-02-20T09:00:00.000Z', '2026-03-20T09:00:00.000Z', 40],
  );
});

test('a subscription in its grace period is accepted', async context => {
  const {client, state} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  state.status = 4;

  assert.equal((await client.sendChat()).status, 200);
});

for (const [statusName, status] of [
  ['expired', 2],
  ['billing retry', 3],
  ['revoked', 5],
]) {
  test(`a genuine proof is refused when its status is ${statusName}`, async context => {
    const {client, state} = await startAppleInstance(
      context,
      databaseUrl,
      trustedSigner,
    );
    state.status = status;

    assertError(await client.sendChat(), 403, 'purchase_expired');
  });
}

test('a saved Pro + AI proof is refused after a change to Pro', async context => {
  const {client, state} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  state.transaction = {productId: 'deskspeak.pro.month'};

  assertError(await client.sendChat(), 403, 'tier_insufficient');
  assertError(await client.requestCall(), 403, 'tier_insufficient');
});

test('an unknown product is refused', async context => {
  const {client, state} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  state.transaction = {productId: 'constructor'};

  assertError(await client.sendChat(), 401, 'purchase_invalid');
});

test('a renewed proof shares the counters of its subscription', async context => {
  const {createClient} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  const signRenewal = transactionId =>
    trustedSigner.signTransaction({
      originalTransactionId: '3000000003',
      transactionId,
    });
  await createClient(await signRenewal('1')).sendChat();

  const {chatsUsed} = await createClient(await signRenewal('2')).getUsage();

  assert.equal(chatsUsed, 1);
});

test('the original transaction id is not stored', async context => {
  const {createClient, database} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  const originalTransactionId = '4000000004';
  const token = await trustedSigner.signTransaction({originalTransactionId});

  const {status} = await createClient(token).sendChat();

  const {rows} = await database.query('SELECT subscriber_key FROM cycles');
  assert.equal(status, 200);
  assert.ok(!JSON.stringify(rows).includes(originalTransactionId));
});

test('a sandbox purchase uses the sandbox API and a small allowance of its own', async context => {
  const {client, createClient, state} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  await client.sendChat();
  const token = await trustedSigner.signTransaction({environment: 'Sandbox'});

  const {chatsUsed, chatsAllowance, minutesAllowance} =
    await createClient(token).getUsage();

  assert.deepEqual([chatsUsed, chatsAllowance, minutesAllowance], [0, 10, 10]);
  assert.match(state.requestUrls.at(-1), /^\/Sandbox\//);
});

test('concurrent requests share one store request', async context => {
  const {client, state} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );

  await Promise.all([client.getUsage(), client.getUsage(), client.getUsage()]);

  assert.equal(state.requestUrls.length, 1);
});

test('a refund takes effect when the five-minute cache expires', async context => {
  const {client, clock, state} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  await client.sendChat();
  state.status = 5;
  clock.advanceTime(299_000);
  assert.equal((await client.sendChat()).status, 200);

  clock.advanceTime(2000);

  assertError(await client.sendChat(), 403, 'purchase_expired');
});

test('a cached proof moves to the next cycle on time', async context => {
  const {client, clock} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  const cycleEnd = '2026-03-20T09:00:00.000Z';
  clock.setTime(Date.parse(cycleEnd) - 1);
  await client.getUsage();

  clock.setTime(Date.parse(cycleEnd));

  assert.equal((await client.getUsage()).cycleStart, cycleEnd);
});

test('a store outage is a 503 and is not cached', async context => {
  const {client, state} = await startAppleInstance(
    context,
    databaseUrl,
    trustedSigner,
  );
  state.httpStatus = 429;
  assertError(await client.sendChat(), 503, 'store_unavailable');

  state.httpStatus = 200;

  assert.equal((await client.sendChat()).status, 200);
});

test('a store that is not configured is refused', async context => {
  const {url} = await startAppleInstance(context, databaseUrl, trustedSigner);
  const client = new CoachClient(url, {proof: {store: 'google', token: 'a'}});

  assertError(await client.sendChat(), 403, 'store_not_configured');
});
