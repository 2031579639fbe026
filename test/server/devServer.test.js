import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startTestServer} from '../../dev/server/startTestServer.js';
import {repairWav} from '../../server/wav.js';
import {buildTurns, CoachClient} from './support/CoachClient.js';
import {assertError} from './support/testInstances.js';

const {url, close} = await startTestServer();
after(close);

function postDevRoute(client, route, json) {
  return client.sendRequest(
    `/dev/subscribers/${client.subscriberId}/${route}`,
    {json},
  );
}

async function createClient(simulation) {
  const client = new CoachClient(url);
  await postDevRoute(client, 'simulation', simulation);
  return client;
}

test('a refusal affects only its subscriber', async () => {
  const client = await createClient({isRefusing: true});

  assertError(await client.sendChat(), 503, 'model_unavailable');
  assert.equal((await new CoachClient(url).sendChat()).status, 200);
});

test('a delay postpones the response', async () => {
  const client = await createClient({delayMs: 60_000});

  await assert.rejects(
    client.sendChat({}, {signal: AbortSignal.timeout(300)}),
    {name: 'TimeoutError'},
  );
});

test('a drop cuts a request and uses no chat', async () => {
  const client = await createClient({isDropping: true});

  await assert.rejects(client.sendChat(), TypeError);
  assert.equal((await client.getUsage()).chatsUsed, 0);
});

test('a drop cuts a live call', async () => {
  const client = new CoachClient(url);
  const call = await client.startCall();

  await postDevRoute(client, 'simulation', {isDropping: true});

  assert.equal(await call.closed, 1006);
});

test('a failing evaluation applies to chats and calls', async () => {
  const client = await createClient({isEvaluationFailing: true});
  const call = await client.withNewSession().startCall({turns: buildTurns(1)});

  call.send('endSession');

  assert.equal((await call.receive('error')).code, 'evaluation_failed');
  assertError(await client.endChat(), 503, 'evaluation_failed');
});

test('a simulation update keeps the other settings', async () => {
  const client = await createClient({delayMs: 5});

  await postDevRoute(client, 'simulation', {isRefusing: true});

  assert.deepEqual((await postDevRoute(client, 'simulation')).body, {
    delayMs: 5,
    isDropping: false,
    isRefusing: true,
    isEvaluationFailing: false,
  });
});

test('used minutes and chats can be set separately', async () => {
  const client = new CoachClient(url);

  await postDevRoute(client, 'usage', {minutesUsed: 59.5});
  await postDevRoute(client, 'usage', {chatsUsed: 40});

  const {minutesUsed, chatsUsed} = await client.getUsage();
  assert.deepEqual([minutesUsed, chatsUsed], [59.5, 40]);
});

test('scripted speech is an audible WAV file', async () => {
  const call = await new CoachClient(url).startCall();

  const {audioBase64} = await call.receive('replySegment');

  const {audio, durationMs} = repairWav(Buffer.from(audioBase64, 'base64'));
  const samples = new Int16Array(Uint8Array.from(audio.subarray(44)).buffer);
  assert.ok(durationMs > 100 && samples.some(sample => sample > 4000));
});

test('any text gets a scripted correction, unless it is polite', async () => {
  const countCorrections = async text =>
    (await new CoachClient(url).endChat({turns: buildTurns(1, text)})).body
      .corrections.length;

  assert.equal(await countCorrections('The trip costs more.'), 1);
  assert.equal(await countCorrections('Please check the budget.'), 0);
});

test('only a local preview origin may read responses, errors included', async () => {
  const getAllowedOrigin = async origin =>
    (await fetch(`${url}/coach/usage`, {headers: {origin}})).headers.get(
      'access-control-allow-origin',
    );

  assert.equal(
    await getAllowedOrigin('http://localhost:8081'),
    'http://localhost:8081',
  );
  assert.equal(await getAllowedOrigin('https://example.com'), null);
});
