import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CallClient} from './support/CallClient.js';
import {
  advanceCall,
  assertError,
  createFileDatabase,
  dropCall,
  setCycleUsage,
  startInstance,
} from './support/testInstances.js';
import {createDeferred} from './support/pendingPromises.js';
import {waitUntil} from './support/waitUntil.js';

const databaseUrl = await createFileDatabase();

/** Speaks every 30 s, so that the silence timeout does not end the call. */
async function keepCallActive({clock}, call, seconds) {
  for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 30) {
    call.sendAudio();
    await call.flush();
    await advanceCall(clock, call, Math.min(30, seconds - elapsedSeconds));
  }
}

async function failCallAfter(instance, seconds, client = instance.client) {
  const call = await client.startCall();
  await keepCallActive(instance, call, seconds);
  await dropCall(instance, call);
}

test('the meter starts when the character answers', async context => {
  const {client, clock, speechModel} = await startInstance(
    context,
    databaseUrl,
  );
  const synthesis = createDeferred();
  context.mock.method(speechModel, 'synthesizeSpeech', () => synthesis.promise);
  const call = await client.connectCall();
  call.startSession();
  await call.flush();
  clock.advanceTime(5000);
  synthesis.resolve({
    mimeType: 'audio/wav',
    audio: Buffer.alloc(0),
    durationMs: 0,
  });
  await call.receive('usage');

  await advanceCall(clock, call, 7);

  assert.equal((await call.hangUp()).secondsUsed, 7);
  assert.equal(await client.getSecondsUsed(), 7);
});

test('the meter is saved during the call', async context => {
  const {client, clock} = await startInstance(context, databaseUrl);
  const call = await client.startCall();

  await advanceCall(clock, call, 3);

  assert.equal(await waitUntil(() => client.getSecondsUsed()), 3);
});

test('the warning begins at one minute left', async context => {
  const instance = await startInstance(context, databaseUrl);
  await setCycleUsage(instance, {callSeconds: 3600 - 61});
  const call = await instance.client.startCall();

  await advanceCall(instance.clock, call, 1);

  assert.deepEqual(call.getMessages('usage'), [
    {
      type: 'usage',
      secondsUsed: 0,
      secondsRemaining: 61,
      isAllowanceLow: false,
    },
    {type: 'usage', secondsUsed: 1, secondsRemaining: 60, isAllowanceLow: true},
  ]);
});

test('a call with one minute left is cut at 70 s and scored', async context => {
  const instance = await startInstance(context, databaseUrl);
  await setCycleUsage(instance, {callSeconds: 3540});
  const call = await instance.client.startCall();

  await keepCallActive(instance, call, 70);

  const {endReason, secondsUsed, score} = await call.receive('result');
  assert.deepEqual(
    [endReason, secondsUsed, score],
    ['allowanceExhausted', 70, 82],
  );
  assert.equal((await instance.client.getUsage()).minutesUsed, 60);
});

test('a call with no minutes left is refused', async context => {
  const instance = await startInstance(context, databaseUrl);
  await setCycleUsage(instance, {callSeconds: 3600});

  assertError(await instance.client.requestCall(), 429, 'cycle_limit_reached');
});

test("a call ends 60 s after the character's clips have played", async context => {
  const {client, clock, speechModel} = await startInstance(
    context,
    databaseUrl,
  );
  context.mock.method(speechModel, 'synthesizeSpeech', async () => ({
    mimeType: 'audio/wav',
    audio: Buffer.alloc(0),
    durationMs: 2000,
  }));
  const call = await client.startCall();
  const expectedSeconds = 60 + 2 * call.getMessages('replySegment').length;

  await advanceCall(clock, call, expectedSeconds);

  const {endReason, secondsUsed} = await call.receive('result');
  assert.deepEqual(
    [endReason, secondsUsed],
    ['silenceTimeout', expectedSeconds],
  );
});

test('a socket that sends no startSession is closed at no cost', async context => {
  const {client, clock} = await startInstance(context, databaseUrl);
  const call = await client.connectCall();
  await call.flush();

  clock.advanceTime(10_000);

  assert.equal((await call.receive('error')).code, 'invalid_request');
  assert.equal(await client.getSecondsUsed(), 0);
});

test('a client that stops answering pings is disconnected', async context => {
  const {client, clock} = await startInstance(context, databaseUrl);
  const call = await client.startCall({socketOptions: {autoPong: false}});

  clock.advanceTime(12_000);

  assert.equal(await call.closed, 1006);
});

test('a ticket works once', async context => {
  const {client, url} = await startInstance(context, databaseUrl);
  const {socketPath} = (await client.requestCall()).body;
  await (await CallClient.connect(url, socketPath)).hangUp();

  const call = await CallClient.connect(url, socketPath);

  assert.equal((await call.receive('error')).code, 'ticket_invalid');
});

test('a ticket expires after 30 s', async context => {
  const {client, clock, url} = await startInstance(context, databaseUrl);
  const {socketPath} = (await client.requestCall()).body;
  clock.advanceTime(30_000);

  const call = await CallClient.connect(url, socketPath);

  assert.equal((await call.receive('error')).code, 'ticket_invalid');
});

test("the first retry refunds the failed call's seconds", async context => {
  const instance = await startInstance(context, databaseUrl);
  await failCallAfter(instance, 20);
  assert.equal(await instance.client.getSecondsUsed(), 20);

  const call = await instance.client.startCall();

  assert.equal(call.getMessages('usage')[0].secondsUsed, 0);
  assert.equal(await instance.client.getSecondsUsed(), 0);
});

test('the free retry works when the failed call used the last minutes', async context => {
  const instance = await startInstance(context, databaseUrl);
  await setCycleUsage(instance, {callSeconds: 3595});
  await failCallAfter(instance, 8);

  const {body} = await instance.client.requestCall();

  assert.equal(body.secondsRemaining, 5);
});

test('the second retry refunds nothing', async context => {
  const instance = await startInstance(context, databaseUrl);
  await failCallAfter(instance, 20);
  await failCallAfter(instance, 9);

  const call = await instance.client.startCall();

  assert.equal(call.getMessages('usage')[0].secondsUsed, 9);
  assert.equal(await instance.client.getSecondsUsed(), 9);
});

test('a case is refunded once a cycle', async context => {
  const instance = await startInstance(context, databaseUrl);
  await failCallAfter(instance, 20);
  await instance.client.requestCall();
  const secondSession = instance.client.withNewSession();
  await failCallAfter(instance, 9, secondSession);

  await secondSession.requestCall();

  assert.equal(await instance.client.getSecondsUsed(), 9);
});

test('refunds total at most 15 minutes a cycle', async context => {
  const instance = await startInstance(context, databaseUrl);
  await failCallAfter(instance, 1000);

  await instance.client.requestCall();

  assert.equal(await instance.client.getSecondsUsed(), 100);
});

test('a call that ended normally is not refunded', async context => {
  const {client, clock} = await startInstance(context, databaseUrl);
  const call = await client.startCall();
  await advanceCall(clock, call, 8);
  await call.hangUp();

  await client.requestCall();

  assert.equal(await client.getSecondsUsed(), 8);
});

test("a retry in the next cycle does not add the last cycle's seconds to it", async context => {
  const instance = await startInstance(context, databaseUrl);
  await failCallAfter(instance, 20);
  instance.clock.setTime(Date.UTC(2026, 3, 2));

  const {body} = await instance.client.requestCall();

  assert.equal(body.secondsRemaining, 3600);
});
