import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createModelError} from '../../server/models/modelRequests.js';
import {buildSilence, buildSpeech} from './support/audioBuilders.js';
import {buildTurns, CALL_CASE_ID} from './support/CoachClient.js';
import {createFileDatabase, startInstance} from './support/testInstances.js';
import {createDeferred, rejectOnAbort} from './support/waitUntil.js';

const databaseUrl = await createFileDatabase();

function getSegmentTexts(call) {
  return call.getMessages('replySegment').map(segment => segment.text);
}

async function failRequest() {
  throw createModelError('/mock', 'returned status 500');
}

/** Starts a resumed call, which has no opening segments. */
function resumeCall(client, properties) {
  return client.startCall({turns: buildTurns(0), ...properties});
}

test('a call sends the opening line, transcript, reply and result in order', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const call = await client.startCall();

  await call.completeTurn();
  const result = await call.hangUp();

  assert.match(
    call.messages.map(message => message.type).join(' '),
    /^replySegment usage (replySegment )*replyComplete userTranscript (replySegment )+replyComplete callEnded result$/,
  );
  assert.deepEqual([result.score, result.endReason], [82, 'hangUp']);
  assert.equal(await call.closed, 1000);
});

test('a sentence is delivered while the model is still writing the next', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  context.mock.method(coachModel, 'streamReply', async function* (_, {signal}) {
    yield 'First one. Sec';
    await rejectOnAbort(signal);
  });
  const call = await resumeCall(client);

  call.sendTurn();

  assert.equal((await call.receive('replySegment')).text, 'First one.');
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
  const call = await resumeCall(client);

  await call.completeTurn();

  assert.deepEqual(getSegmentTexts(call), ['One.', 'Two.']);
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
  const call = await resumeCall(client);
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
  const call = await resumeCall(client);
  call.sendTurn();
  call.send('interruptReply');
  call.sendTurn();
  await call.flush();

  transcription.resolve('Wait a moment.');

  await call.receive('replySegment');
  const [first, second] = call.getMessages('userTranscript');
  assert.equal(first.text, 'Wait a moment.');
  assert.match(second.text, /discuss/);
});

test('audio that arrives during a reply is discarded', async context => {
  const {client, speechModel} = await startInstance(context, databaseUrl);
  const transcription = createDeferred();
  const {mock} = context.mock.method(
    speechModel,
    'transcribeSpeech',
    () => transcription.promise,
  );
  const call = await resumeCall(client);
  call.sendTurn();
  call.sendTurn();
  await call.flush();
  transcription.resolve('Hello.');

  await call.hangUp();

  assert.equal(mock.callCount(), 1);
});

test('silence is never transcribed', async context => {
  const {client, speechModel} = await startInstance(context, databaseUrl);
  const {mock} = context.mock.method(speechModel, 'transcribeSpeech');
  const call = await client.startCall();

  call.sendAudio(buildSilence(2));
  call.send('endTurn');

  assert.equal((await call.receive('error')).code, 'no_speech');
  assert.equal(mock.callCount(), 0);
});

test('the call continues after an empty transcript', async context => {
  const {client, speechModel} = await startInstance(context, databaseUrl);
  context.mock.method(speechModel, 'transcribeSpeech', async () => ' ', {
    times: 1,
  });
  const call = await client.startCall();
  call.sendTurn();
  assert.equal((await call.receive('error')).code, 'no_speech');

  await call.completeTurn();

  assert.equal(call.getMessages('userTranscript').length, 1);
});

const PAUSES = [
  ['autoTurn', 1.1, 0],
  ['autoTurn', 1.2, 1],
  ['pushToTalk', 5, 0],
];

for (const [turnMode, pauseSeconds, expectedTurnCount] of PAUSES) {
  test(`${turnMode} ends ${expectedTurnCount} turns at a pause of ${pauseSeconds} s`, async context => {
    const {client, speechModel} = await startInstance(context, databaseUrl);
    const {mock} = context.mock.method(speechModel, 'transcribeSpeech');
    const call = await client.startCall({turnMode});

    call.sendAudio(Buffer.concat([buildSpeech(1), buildSilence(pauseSeconds)]));
    await call.flush();

    assert.equal(mock.callCount(), expectedTurnCount);
  });
}

test('setTurnMode switches a live call to autoTurn', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const call = await client.startCall({turnMode: 'pushToTalk'});

  call.send('setTurnMode', {turnMode: 'autoTurn'});
  call.sendAudio(Buffer.concat([buildSpeech(1), buildSilence(1.3)]));

  assert.match((await call.receive('userTranscript')).text, /discuss/);
});

test('a resumed call answers an unanswered learner turn', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const call = await client.startCall({turns: buildTurns(1).slice(0, -1)});

  assert.equal(getSegmentTexts(call)[0], 'I see.');
});

test('a resumed call does not repeat the last AI turn', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const call = await client.startCall({turns: buildTurns(1)});

  assert.deepEqual(getSegmentTexts(call), []);
});

test('words spoken just before hanging up are scored', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const call = await client.startCall();

  call.sendAudio();
  const {corrections} = await call.hangUp();

  assert.equal(corrections[0].original, 'I want discuss about the plan');
});

test('hanging up without a learner turn gives no score', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const call = await client.startCall();

  assert.equal((await call.hangUp()).score, null);
});

test('a call ends and is scored after its 27th reply', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const call = await client.startCall();

  for (let index = 0; index < 27; index += 1) {
    await call.completeTurn();
  }

  const {endReason, score} = await call.receive('result');
  assert.deepEqual([endReason, score], ['turnLimit', 82]);
});

for (const methodName of ['transcribeSpeech', 'synthesizeSpeech']) {
  test(`a failure of ${methodName} closes the call without a result`, async context => {
    const {client, speechModel} = await startInstance(context, databaseUrl);
    const call = await client.startCall();
    context.mock.method(speechModel, methodName, failRequest);

    call.sendTurn();

    await call.closed;
    assert.equal(call.messages.at(-1).code, 'model_unavailable');
    assert.deepEqual(call.getMessages('callEnded'), []);
  });
}

test('a call whose evaluation failed is scored by a final request at no cost', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  context.mock.method(coachModel, 'evaluateConversation', failRequest, {
    times: 1,
  });
  const call = await client.startCall();
  await call.completeTurn();
  call.send('endSession');
  assert.equal((await call.receive('error')).code, 'evaluation_failed');

  const {body} = await client.endChat({caseId: CALL_CASE_ID});

  assert.equal(body.score, 82);
  assert.equal((await client.getUsage()).chatsUsed, 0);
});
