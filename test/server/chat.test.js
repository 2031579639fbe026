import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildTurns} from './support/CoachClient.js';
import {createProviderError, failModelMethod} from './support/modelFailures.js';
import {
  assertError,
  createFileDatabase,
  startInstance,
} from './support/testInstances.js';
import {rejectOnAbort} from './support/pendingPromises.js';
import {waitUntil} from './support/waitUntil.js';

const databaseUrl = await createFileDatabase();

test("starting returns the case's first message and uses one chat", async context => {
  const {client} = await startInstance(context, databaseUrl);

  const {body} = await client.sendChat();

  assert.match(body.reply, /team trip/);
  assert.equal((await client.getUsage()).chatsUsed, 1);
});

test('resent requests use no second chat', async context => {
  const {client} = await startInstance(context, databaseUrl);

  await Promise.all([client.sendChat(), client.sendChat()]);
  await Promise.all([client.sendChatTurn(), client.sendChatTurn()]);

  assert.equal((await client.getUsage()).chatsUsed, 1);
});

test('a turn of a session that was never started uses a chat', async context => {
  const {client} = await startInstance(context, databaseUrl);

  await client.sendChatTurn();

  assert.equal((await client.getUsage()).chatsUsed, 1);
});

test('turn 11 returns only a reply', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const {body} = await client.sendChatTurn({turns: buildTurns(10)});

  assert.deepEqual(Object.keys(body), ['reply']);
});

test('turn 12 returns the reply and the result', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const {body} = await client.sendChatTurn({turns: buildTurns(11)});

  assert.deepEqual(Object.keys(body), [
    'reply',
    'score',
    'corrections',
    'goalReached',
  ]);
});

test('turn 13 is refused', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const response = await client.sendChatTurn({turns: buildTurns(12)});

  assertError(response, 409, 'turn_limit_reached');
});

test('turn 12 keeps its reply when the evaluation fails', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  failModelMethod(context, coachModel, 'evaluateConversation');

  const {body} = await client.sendChatTurn({turns: buildTurns(11)});

  assert.deepEqual(Object.keys(body), ['reply', 'isEvaluationFailed']);
});

test('a final request returns only corrections of what the learner wrote', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const {body} = await client.endChat({
    turns: buildTurns(1, 'Thanks. I am agree.'),
  });

  assert.equal(body.score, 82);
  assert.deepEqual(
    body.corrections.map(({corrected}) => corrected),
    ['I agree'],
  );
});

test('ending without a learner turn gives no score and uses no chat', async context => {
  const {client} = await startInstance(context, databaseUrl);
  await client.sendChat();

  const {body} = await client.endChat({turns: buildTurns(0)});

  assert.equal(body.score, null);
  assert.equal((await client.getUsage()).chatsUsed, 0);
});

test('ending after a reply that the provider failed uses no chat', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  context.mock.method(coachModel, 'streamReply', () => {
    throw createProviderError();
  });
  assertError(await client.sendChatTurn(), 503, 'model_unavailable');

  await client.endChat({turns: buildTurns(0)});

  assert.equal((await client.getUsage()).chatsUsed, 0);
});

test('an endless reply is cut to one turn', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  context.mock.method(coachModel, 'streamReply', async function* () {
    while (true) {
      yield 'abcdefg';
    }
  });

  const {body} = await client.sendChatTurn();

  assert.equal(body.reply.length, 1000);
});

test('the model request is aborted when the client disconnects', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  let modelSignal;
  context.mock.method(coachModel, 'streamReply', async function* (_, {signal}) {
    modelSignal = signal;
    yield await rejectOnAbort(signal);
  });
  const controller = new AbortController();
  const pendingResponse = client.sendChatTurn({}, {signal: controller.signal});
  await waitUntil(() => modelSignal);

  controller.abort();

  await assert.rejects(pendingResponse, {name: 'AbortError'});
  await waitUntil(() => modelSignal.aborted);
});
