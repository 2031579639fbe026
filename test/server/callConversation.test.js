import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildSilence, buildSpeech} from './support/audioBuilders.js';
import {buildTurns, CALL_CASE_ID} from './support/CoachClient.js';
import {failModelMethod} from './support/modelFailures.js';
import {createFileDatabase, startInstance} from './support/testInstances.js';
import {createDeferred} from './support/pendingPromises.js';

const databaseUrl = await createFileDatabase();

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

test('audio that arrives during a reply is discarded', async context => {
  const {client, speechModel} = await startInstance(context, databaseUrl);
  const transcription = createDeferred();
  const {mock} = context.mock.method(
    speechModel,
    'transcribeSpeech',
    () => transcription.promise,
  );
  const call = await client.resumeCall();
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

  assert.equal(call.getSegmentTexts()[0], 'I see.');
});

test('a resumed call does not repeat the last AI turn', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const call = await client.startCall({turns: buildTurns(1)});

  assert.deepEqual(call.getSegmentTexts(), []);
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
    failModelMethod(context, speechModel, methodName);

    call.sendTurn();

    await call.closed;
    assert.equal(call.messages.at(-1).code, 'model_unavailable');
    assert.deepEqual(call.getMessages('callEnded'), []);
  });
}

test('a call whose evaluation failed is scored by a final request at no cost', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  const evaluationMock = failModelMethod(
    context,
    coachModel,
    'evaluateConversation',
  );
  const call = await client.startCall();
  await call.completeTurn();
  call.send('endSession');
  assert.equal((await call.receive('error')).code, 'evaluation_failed');
  evaluationMock.restore();

  const {body} = await client.endChat({caseId: CALL_CASE_ID});

  assert.equal(body.score, 82);
  assert.equal((await client.getUsage()).chatsUsed, 0);
});
