import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CALL_CASE_ID, CoachClient} from './support/CoachClient.js';
import {failModelMethod} from './support/modelFailures.js';
import {
  assertError,
  createFileDatabase,
  setCycleUsage,
  startInstance,
} from './support/testInstances.js';
import {waitUntil} from './support/waitUntil.js';

const databaseUrl = await createFileDatabase();

async function repeatRequest(requestCount, sendRequest) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) {
    statuses.push((await sendRequest()).status);
  }
  return statuses;
}

test('omitting the turns of a used chat does not refund it', async context => {
  const {client} = await startInstance(context, databaseUrl);
  await client.sendChatTurn();

  await client.endChat({turns: []});

  assert.equal((await client.getUsage()).chatsUsed, 1);
});

test('a session gets 27 replies and 3 evaluations, whatever turns it claims', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const replyStatuses = await repeatRequest(28, () => client.sendChatTurn());
  const finalStatuses = await repeatRequest(4, () => client.endChat());

  assert.deepEqual(replyStatuses, [...Array(27).fill(200), 409]);
  assert.deepEqual(finalStatuses, [200, 200, 200, 409]);
});

test('failed evaluations can be requested again at no cost', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  await client.sendChatTurn();
  const evaluationMock = failModelMethod(
    context,
    coachModel,
    'evaluateConversation',
  );
  await repeatRequest(3, () => client.endChat());
  assertError(await client.endChat(), 503, 'evaluation_failed');
  evaluationMock.restore();

  const {body} = await client.endChat({retryCount: 4});

  assert.equal(body.score, 82);
  assert.equal((await client.getUsage()).chatsUsed, 1);
});

test('failed evaluations count toward the 30 model requests', async context => {
  const {client, coachModel} = await startInstance(context, databaseUrl);
  const evaluationMock = failModelMethod(
    context,
    coachModel,
    'evaluateConversation',
  );

  await repeatRequest(31, () => client.endChat());

  assert.equal(evaluationMock.callCount(), 30);
});

test('the first retry is free, even with no chats left', async context => {
  const instance = await startInstance(context, databaseUrl);
  await setCycleUsage(instance, {chatCount: 39});
  await instance.client.sendChat();

  const {status} = await instance.client.sendChatTurn({retryCount: 1});

  assert.equal(status, 200);
  assert.equal((await instance.client.getUsage()).chatsUsed, 40);
});

test('the second retry uses one chat, however often it is resent', async context => {
  const {client} = await startInstance(context, databaseUrl);
  await client.sendChat();
  await client.sendChatTurn({retryCount: 1});

  await repeatRequest(2, () => client.sendChatTurn({retryCount: 2}));

  assert.equal((await client.getUsage()).chatsUsed, 2);
});

test('a refused start leaves no session that a turn could continue', async context => {
  const instance = await startInstance(context, databaseUrl);
  await setCycleUsage(instance, {chatCount: 40});
  await instance.client.sendChat();

  const response = await instance.client.sendChatTurn();

  assertError(response, 429, 'cycle_limit_reached');
});

test('the 41st chat is refused with the renewal date', async context => {
  const instance = await startInstance(context, databaseUrl);
  await setCycleUsage(instance, {chatCount: 40});

  const response = await instance.client.sendChat();

  assertError(response, 429, 'cycle_limit_reached');
  assert.equal(response.body.nextCycleStart, '2026-04-01T00:00:00.000Z');
});

test('a weekly plan gets new chats the next week', async context => {
  const {url, clock} = await startInstance(context, databaseUrl);
  const client = new CoachClient(url, {
    proof: {store: 'apple', token: 'fake:proAI:week:weekly-subscriber'},
  });
  await client.sendChat();
  const {nextCycleStart} = await client.getUsage();

  clock.setTime(Date.parse(nextCycleStart));

  assert.deepEqual(await client.getUsage(), {
    minutesUsed: 0,
    minutesAllowance: 60,
    chatsUsed: 0,
    chatsAllowance: 40,
    cycleStart: '2026-03-12T00:00:00.000Z',
    nextCycleStart: '2026-03-19T00:00:00.000Z',
    providerName: 'Scripted Coach',
  });
});

test('a chat continues into the next cycle without a new charge', async context => {
  const {client, clock} = await startInstance(context, databaseUrl);
  await client.sendChat();
  clock.setTime(Date.UTC(2026, 3, 2));

  const {status} = await client.sendChatTurn();

  assert.equal(status, 200);
  assert.equal((await client.getUsage()).chatsUsed, 0);
});

test('old cycles are deleted with their sessions', async context => {
  const {client, clock, database} = await startInstance(context, databaseUrl);
  const countRows = async () =>
    (
      await database.query(
        `SELECT FROM cycles WHERE subscriber_key = $1
         UNION ALL SELECT FROM sessions WHERE subscriber_key = $1`,
        [client.subscriberId],
      )
    ).rowCount;
  await client.sendChat();
  assert.equal(await countRows(), 2);

  clock.setTime(Date.UTC(2026, 3, 9));
  clock.advanceTime(0);

  await waitUntil(async () => (await countRows()) === 0);
});

test('scoring a call that was never connected uses a chat', async context => {
  const {client} = await startInstance(context, databaseUrl);
  await client.requestCall();

  await client.endChat({caseId: CALL_CASE_ID});

  assert.equal((await client.getUsage()).chatsUsed, 1);
});
