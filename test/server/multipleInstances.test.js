import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CallClient} from './support/CallClient.js';
import {startScript} from './support/childProcesses.js';
import {ManualClock} from './support/ManualClock.js';
import {
  advanceCall,
  assertError,
  createFileDatabase,
  setCycleUsage,
  startInstance,
} from './support/testInstances.js';
import {waitUntil} from './support/waitUntil.js';

const databaseUrl = await createFileDatabase();

async function startInstancePair(context) {
  const firstInstance = await startInstance(context, databaseUrl);
  const secondInstance = await startInstance(context, databaseUrl, {
    clock: firstInstance.clock,
  });
  const getClient = index =>
    firstInstance.client.withUrl(
      [firstInstance, secondInstance][index % 2].url,
    );
  return {...firstInstance, getClient};
}

function runConcurrently(taskCount, runTask) {
  return Promise.all(
    Array.from({length: taskCount}, (_, index) => runTask(index)),
  );
}

function countOutcomes(responses) {
  const counts = {};
  for (const {body} of responses) {
    const outcome = body.code ?? 'ok';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

async function issueSocketPaths(getClient, ticketCount) {
  const responses = await runConcurrently(ticketCount, index =>
    getClient(index).withNewSession().requestCall(),
  );
  return responses.map(({body}) => body.socketPath);
}

/** Connects every path at once, alternating instances, and returns the answered calls. */
async function connectConcurrently(getClient, socketPaths) {
  const calls = await runConcurrently(socketPaths.length, async index => {
    const call = await CallClient.connect(
      getClient(index).url,
      socketPaths[index],
    );
    call.startSession();
    return call.receive('usage').then(
      () => call,
      () => null,
    );
  });
  return calls.filter(Boolean);
}

test('200 concurrent starts admit exactly 40 chats', async context => {
  const {client, getClient} = await startInstancePair(context);

  const responses = await runConcurrently(200, index =>
    getClient(index).withNewSession().sendChat(),
  );

  assert.deepEqual(countOutcomes(responses), {
    ok: 40,
    cycle_limit_reached: 160,
  });
  assert.equal((await client.getUsage()).chatsUsed, 40);
});

test('concurrent resends of one paid retry use one chat', async context => {
  const {client, getClient} = await startInstancePair(context);
  await client.sendChat();
  await client.sendChat({retryCount: 1});

  await runConcurrently(20, index =>
    getClient(index).sendChat({retryCount: 2}),
  );

  assert.equal((await client.getUsage()).chatsUsed, 2);
});

test('60 concurrent turns of one session get 27 replies for one chat', async context => {
  const {client, getClient} = await startInstancePair(context);

  const responses = await runConcurrently(60, index =>
    getClient(index).sendChatTurn(),
  );

  assert.deepEqual(countOutcomes(responses), {
    ok: 27,
    session_limit_reached: 33,
  });
  assert.equal((await client.getUsage()).chatsUsed, 1);
});

test('concurrent empty endings refund a chat once', async context => {
  const instancePair = await startInstancePair(context);
  await setCycleUsage(instancePair, {chatCount: 20});
  await instancePair.client.sendChat();

  await runConcurrently(20, index =>
    instancePair.getClient(index).endChat({turns: []}),
  );

  assert.equal((await instancePair.client.getUsage()).chatsUsed, 20);
});

test('one ticket used on both instances at once starts one call', async context => {
  const {getClient} = await startInstancePair(context);
  const [socketPath] = await issueSocketPaths(getClient, 1);

  const calls = await connectConcurrently(
    getClient,
    Array(10).fill(socketPath),
  );

  assert.equal(calls.length, 1);
});

test('parallel calls cannot overdraw minutes', async context => {
  const instancePair = await startInstancePair(context);
  await setCycleUsage(instancePair, {callSeconds: 3600 - 20});
  const socketPaths = await issueSocketPaths(instancePair.getClient, 20);

  const calls = await connectConcurrently(instancePair.getClient, socketPaths);

  assert.equal(calls.length, 1);
  await advanceCall(instancePair.clock, calls[0], 30);
  assert.equal((await calls[0].receive('result')).secondsUsed, 30);
  assertError(
    await instancePair.getClient(1).requestCall(),
    429,
    'cycle_limit_reached',
  );
});

test('a ticket issued earlier is refused once the minutes are used', async context => {
  const instancePair = await startInstancePair(context);
  await setCycleUsage(instancePair, {callSeconds: 3600 - 5});
  const [socketPath] = await issueSocketPaths(instancePair.getClient, 1);
  const firstCall = await instancePair.client.startCall();
  await advanceCall(instancePair.clock, firstCall, 5);
  await firstCall.hangUp();

  const call = await CallClient.connect(
    instancePair.getClient(1).url,
    socketPath,
  );

  assert.equal((await call.receive('error')).code, 'cycle_limit_reached');
});

test('a renewed lease keeps other instances from starting a call', async context => {
  const {client, clock, getClient} = await startInstancePair(context);
  const call = await client.startCall();
  for (const savedSeconds of [3, 6, 9]) {
    await advanceCall(clock, call, 3);
    await waitUntil(
      async () => (await client.getSecondsUsed()) === savedSeconds,
    );
  }

  const response = await getClient(1).withNewSession().requestCall();

  assertError(response, 409, 'call_in_progress');
});

test('a stalled instance ends its call after another takes the lease', async context => {
  const stalledInstance = await startInstance(context, databaseUrl);
  const otherInstance = await startInstance(context, databaseUrl);
  const stalledCall = await stalledInstance.client.startCall();
  otherInstance.clock.advanceTime(8000);
  await stalledInstance.client
    .withUrl(otherInstance.url)
    .withNewSession()
    .startCall();

  stalledInstance.clock.advanceTime(3000);

  assert.equal(
    (await stalledCall.receive('error')).code,
    'service_unavailable',
  );
});

test('a killed instance loses at most 5 s of metering and its lease expires', async context => {
  const killedInstance = startScript(
    context,
    'test/server/support/runInstance.js',
    {
      DATABASE_URL: databaseUrl,
    },
  );
  const {client, clock} = await startInstance(context, databaseUrl, {
    clock: new ManualClock(Date.now()),
  });
  const call = await client
    .withUrl(await killedInstance.waitForUrl())
    .startCall();
  await waitUntil(() => call.getMessages('usage').at(-1).secondsUsed >= 8);

  killedInstance.child.kill('SIGKILL');
  await call.closed;
  clock.setTime(Date.now());

  const meteredSeconds = call.getMessages('usage').at(-1).secondsUsed;
  const lostSeconds = meteredSeconds - (await client.getSecondsUsed());
  assert.ok(lostSeconds <= 5, `lostSeconds is ${lostSeconds}`);
  clock.advanceTime(8000);
  const resumedCall = await client.startCall();
  assert.equal(resumedCall.getMessages('usage')[0].secondsRemaining, 3600);
});
