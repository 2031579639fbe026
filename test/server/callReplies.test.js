import assert from 'node:assert/strict';
import {test} from 'node:test';
import {failModelMethod} from './support/modelFailures.js';
import {createFileDatabase, startInstance} from './support/testInstances.js';
import {createDeferred, rejectOnAbort} from './support/pendingPromises.js';
import {waitUntil} from './support/waitUntil.js';

const databaseUrl = await createFileDatabase();

test('a sentence is delivered while the model is still writing the next', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  context.mock.method(coachModel, 'streamReply', async function* (_, {signal}) {
    yield 'First one. Sec';
    await rejectOnAbort(signal);
  });
  const call = await client.resumeCall();

  call.sendTurn();

  assert.equal((await call.receive('replySegment')).text, 'First one.');
});

test('a failed clip fails the call without waiting for the model', async context => {
  const {client, coachModel, speechModel} = await startInstance(
    context,
    databaseUrl,
  );
  failModelMethod(context, speechModel, 'synthesizeSpeech');
  context.mock.method(coachModel, 'streamReply', async function* (_, {signal}) {
    yield 'First one. Sec';
    await rejectOnAbort(signal);
  });
  const call = await client.resumeCall();

  call.sendTurn();

  assert.equal((await call.receive('error')).code, 'model_unavailable');
});

test('synthesis starts once, before the next token confirms the sentence', async context => {
  const {client, coachModel, speechModel} = await startInstance(
    context,
    databaseUrl,
  );
  const {mock} = context.mock.method(speechModel, 'synthesizeSpeech');
  context.mock.method(coachModel, 'streamReply', async function* () {
    yield 'One.';
    await waitUntil(() => mock.callCount() === 1);
    yield ' Two.';
  });
  const call = await client.resumeCall();

  await call.completeTurn();

  assert.deepEqual(call.getSegmentTexts(), ['One.', 'Two.']);
  assert.equal(mock.callCount(), 2);
});

test('a sentence that continues after a full stop arrives whole', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  context.mock.method(coachModel, 'streamReply', () => ['See "café.', 'com".']);
  const call = await client.resumeCall();

  await call.completeTurn();

  assert.deepEqual(call.getSegmentTexts(), ['See "café.com".']);
});

test('segments keep their order when a later clip is ready first', async context => {
  const {client, coachModel, speechModel} = await startInstance(
    context,
    databaseUrl,
  );
  const secondClipRequest = createDeferred();
  context.mock.method(coachModel, 'streamReply', () => ['One. Two.']);
  context.mock.method(speechModel, 'synthesizeSpeech', async ({text}) => {
    await (text === 'One.'
      ? secondClipRequest.promise
      : setImmediate(secondClipRequest.resolve));
    return {mimeType: 'audio/wav', audio: Buffer.alloc(0), durationMs: 0};
  });
  const call = await client.resumeCall();

  await call.completeTurn();

  assert.deepEqual(call.getSegmentTexts(), ['One.', 'Two.']);
});

test('an interrupt aborts generation and keeps only the delivered sentences', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  const replyMock = context.mock.method(
    coachModel,
    'streamReply',
    async function* (_, {signal}) {
      yield 'First one. Sec';
      await rejectOnAbort(signal);
    },
  ).mock;
  const evaluationMock = context.mock.method(
    coachModel,
    'evaluateConversation',
  ).mock;
  const call = await client.resumeCall();
  call.sendTurn();
  await call.receive('replySegment');

  call.send('interruptReply');

  await call.receive('replyComplete');
  assert.ok(replyMock.calls[0].arguments[1].signal.aborted);
  await call.hangUp();
  assert.equal(
    evaluationMock.calls[0].arguments[0].turns.at(-1).text,
    'First one.',
  );
});

test('an interrupt during transcription loses neither that turn nor the next', async context => {
  const {client, speechModel} = await startInstance(context, databaseUrl);
  const transcription = createDeferred();
  context.mock.method(
    speechModel,
    'transcribeSpeech',
    () => transcription.promise,
    {times: 1},
  );
  const call = await client.resumeCall();
  call.sendTurn();
  call.send('interruptReply');
  call.sendTurn();
  await call.flush();

  transcription.resolve('Wait a moment.');

  await call.receive('replySegment');
  const [firstTranscript, secondTranscript] =
    call.getMessages('userTranscript');
  assert.equal(firstTranscript.text, 'Wait a moment.');
  assert.match(secondTranscript.text, /discuss/);
});
