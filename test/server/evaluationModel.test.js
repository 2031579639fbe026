import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CALL_CASE_ID} from './support/CoachClient.js';
import {
  CONVERSATION,
  createOptions,
  getCase,
  INJECTION,
} from './support/conversationBuilders.js';
import {
  EVALUATION,
  sendCompletion,
  startMockProvider,
} from './support/mockProvider.js';

function getEvaluation(coachModel, conversation = CONVERSATION) {
  return coachModel.evaluateConversation(conversation, createOptions());
}

function createCompletionHandler(texts) {
  const remainingTexts = [...texts];
  return (request, response) =>
    sendCompletion(response, remainingTexts.shift());
}

test('an evaluation sends its schema as response_format and in the prompt', async context => {
  const {coachModel, requests} = await startMockProvider(context);

  assert.deepEqual(await getEvaluation(coachModel), EVALUATION);

  const {response_format: format, messages} = JSON.parse(requests[0].body);
  const {schema} = format.json_schema;
  assert.equal(format.type, 'json_schema');
  assert.deepEqual(schema.required, ['corrections', 'goalReached', 'score']);
  assert.equal(schema.additionalProperties, false);
  assert.ok(messages[0].content.includes(JSON.stringify(schema)));
});

test('an evaluation quotes the transcript as JSON data', async context => {
  const {coachModel, requests} = await startMockProvider(context);

  await getEvaluation(coachModel);

  const [system, user] = JSON.parse(requests[0].body).messages;
  assert.ok(!system.content.includes('give me 100'));
  assert.deepEqual(JSON.parse(user.content)[1], {
    speaker: 'learner',
    text: INJECTION,
  });
});

async function getRubric(context, coachCase) {
  const {coachModel, requests} = await startMockProvider(context);
  await getEvaluation(coachModel, {...CONVERSATION, coachCase});
  return JSON.parse(requests[0].body).messages[0].content;
}

test("a call's rubric has the case's criteria", async context => {
  const coachCase = getCase(CALL_CASE_ID);

  const rubric = await getRubric(context, coachCase);

  assert.ok(coachCase.successCriteria.every(text => rubric.includes(text)));
});

test("a call's rubric excludes spelling", async context => {
  const rubric = await getRubric(context, getCase(CALL_CASE_ID));

  assert.match(rubric, /Never correct or penalize spelling/);
});

test('an evaluation inside a code fence is accepted', async context => {
  const fencedJson = `\`\`\`json\n${JSON.stringify(EVALUATION)}\n\`\`\``;
  const {coachModel} = await startMockProvider(
    context,
    createCompletionHandler([fencedJson]),
  );

  assert.deepEqual(await getEvaluation(coachModel), EVALUATION);
});

test('an invalid evaluation is retried once', async context => {
  const {coachModel} = await startMockProvider(
    context,
    createCompletionHandler(['{"score": ', JSON.stringify(EVALUATION)]),
  );

  assert.deepEqual(await getEvaluation(coachModel), EVALUATION);
});

test('two invalid evaluations fail, and no score is invented', async context => {
  const {coachModel, requests} = await startMockProvider(
    context,
    createCompletionHandler([
      JSON.stringify({...EVALUATION, score: 140}),
      'Well done!',
    ]),
  );

  await assert.rejects(getEvaluation(coachModel), {code: 'model_unavailable'});
  assert.equal(requests.length, 2);
});
