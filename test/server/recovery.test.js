import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startDatabaseProxy} from './support/tcpProxy.js';
import {
  advanceCall,
  assertError,
  createFileDatabase,
  startInstance,
} from './support/testInstances.js';
import {createDeferred} from './support/pendingPromises.js';
import {waitUntil} from './support/waitUntil.js';

const databaseUrl = await createFileDatabase();

async function startProxiedInstance(context) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const instance = await startInstance(context, proxy.url);
  context.after(proxy.stop);
  return {...instance, proxy};
}

function waitUntilHealthy(client) {
  return waitUntil(
    async () => (await client.sendRequest('/health')).status === 200,
  );
}

test('requests get service_unavailable while the database is down', async context => {
  const {client, proxy} = await startProxiedInstance(context);

  proxy.stop();

  assertError(await client.sendChat(), 503, 'service_unavailable');
  assertError(await client.sendRequest('/health'), 503, 'service_unavailable');
});

test('a chat continues after the database restarts', async context => {
  const {client, proxy} = await startProxiedInstance(context);
  await client.sendChat();
  proxy.stop();
  assertError(await client.sendChatTurn(), 503, 'service_unavailable');

  await proxy.restart();

  assert.equal((await client.sendChatTurn()).status, 200);
  assert.equal((await client.getUsage()).chatsUsed, 1);
});

test('the server recovers when its backends are terminated inside a transaction', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const {database} = await startInstance(context, databaseUrl);

  const response = await database.runTransaction(async transaction => {
    await transaction.query('LOCK TABLE sessions');
    const pendingResponse = client.sendChat();
    await waitUntil(async () => {
      const {rowCount} = await database.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      return rowCount > 0;
    });
    return pendingResponse;
  });

  assertError(response, 503, 'service_unavailable');
  assert.equal((await client.sendChat()).status, 200);
  assert.equal((await client.getUsage()).chatsUsed, 1);
});

test('a call survives a short outage and is metered in full', async context => {
  const {client, clock, proxy} = await startProxiedInstance(context);
  const call = await client.startCall();
  proxy.stop();
  await advanceCall(clock, call, 4);
  await call.completeTurn();
  await proxy.restart();
  await waitUntilHealthy(client);

  const {score} = await call.hangUp();

  assert.equal(score, 82);
  assert.equal(await client.getSecondsUsed(), 4);
});

test('a call fails when an outage outlasts its lease', async context => {
  const {client, clock, proxy} = await startProxiedInstance(context);
  const call = await client.startCall();

  proxy.stop();
  clock.advanceTime(9000);

  assert.equal((await call.receive('error')).code, 'service_unavailable');
});

test('shutdown saves a live call and lets it resume on another instance', async context => {
  const {app, client, clock} = await startInstance(context, databaseUrl);
  const otherInstance = await startInstance(context, databaseUrl, {clock});
  const call = await client.startCall();
  await advanceCall(clock, call, 2);

  await app.close();

  const otherClient = client.withUrl(otherInstance.url);
  assert.equal((await call.receive('error')).code, 'service_unavailable');
  assert.equal(await otherClient.getSecondsUsed(), 2);
  assert.equal((await otherClient.requestCall()).status, 200);
});

const SCORING_REQUESTS = [
  ['chat', async client => (await client.endChat()).body],
  [
    'call',
    async client => {
      const call = await client.startCall();
      await call.completeTurn();
      return call.hangUp();
    },
  ],
];

for (const [mode, requestResult] of SCORING_REQUESTS) {
  test(
    `shutdown waits for a ${mode} that is being scored`,
    {timeout: 30_000},
    async context => {
      const {app, client, coachModel} = await startInstance(
        context,
        databaseUrl,
      );
      const evaluation = createDeferred();
      const {mock} = context.mock.method(
        coachModel,
        'evaluateConversation',
        () => evaluation.promise,
      );
      const pendingResult = requestResult(client);
      await waitUntil(() => mock.callCount() === 1);

      const shutdown = app.close();
      await waitUntil(() => !app.server.listening);
      evaluation.resolve({score: 64, corrections: [], goalReached: false});

      assert.equal((await pendingResult).score, 64);
      await shutdown;
    },
  );
}
