import assert from 'node:assert/strict';
import {once} from 'node:events';
import {test} from 'node:test';
import {joinChunks} from '../../server/conversation/turns.js';
import {
  CONVERSATION,
  createOptions,
  INJECTION,
} from './support/conversationBuilders.js';
import {sendJson} from './support/mockHttpServer.js';
import {
  API_KEY,
  endEventStream,
  formatChunk,
  formatEvent,
  sendCompletion,
  startEventStream,
  startMockProvider,
} from './support/mockProvider.js';
import {createDeferred} from './support/pendingPromises.js';

function getReply(coachModel, conversation = CONVERSATION) {
  return joinChunks(coachModel.streamReply(conversation, createOptions()));
}

function writePartialReply(response) {
  startEventStream(response);
  response.write(formatChunk({content: 'I see'}));
}

test('a reply request names the model, streams and carries the key', async context => {
  const {coachModel, requests} = await startMockProvider(context);

  assert.equal(await getReply(coachModel), 'I see. What do you suggest?');

  const [{url, headers, body}] = requests;
  const {model, stream} = JSON.parse(body);
  assert.deepEqual(
    [url, headers.authorization, model, stream],
    ['/v1/chat/completions', `Bearer ${API_KEY}`, 'language-model', true],
  );
});

test('comments, usage chunks and split characters do not change the reply', async context => {
  const firstPartReceived = createDeferred();
  const {coachModel} = await startMockProvider(
    context,
    async (request, response) => {
      const event = Buffer.from(formatChunk({content: ' café'}));
      const splitIndex = event.indexOf('é') + 1;
      startEventStream(response);
      response.write(': keep-alive\r\n\r\n');
      response.write(
        Buffer.concat([
          Buffer.from(formatChunk({content: '\nA'})),
          event.subarray(0, splitIndex),
        ]),
      );
      await firstPartReceived.promise;
      response.write(event.subarray(splitIndex));
      response.write(formatChunk({content: null}, 'stop'));
      response.end(formatEvent({choices: [], usage: {total_tokens: 9}}));
    },
  );
  const chunks = [];

  for await (const chunk of coachModel.streamReply(
    CONVERSATION,
    createOptions(),
  )) {
    chunks.push(chunk);
    firstPartReceived.resolve();
  }

  assert.deepEqual(chunks, ['A', ' café']);
});

const FAILURES = [
  [
    'status 429',
    response => sendJson(response, 429, {error: {}}),
    /status 429/,
  ],
  [
    'status 500',
    response => sendJson(response, 500, {error: {}}),
    /status 500/,
  ],
  [
    'invalid JSON',
    response => response.end('data: {"choices":\n\n'),
    /not a completion chunk/,
  ],
  [
    'an error event',
    response => response.end(formatEvent({error: {}})),
    /not a completion chunk/,
  ],
  [
    'a body that is not SSE',
    response => response.end('<html>'),
    /without a finish_reason/,
  ],
  ['no text', response => sendCompletion(response, ' '), /no text/],
  [
    'a stream that ends early',
    response => {
      writePartialReply(response);
      response.end('data: [DONE]\n\n');
    },
    /without a finish_reason/,
  ],
  [
    'a cut connection',
    response => {
      writePartialReply(response);
      response.write('', () => response.destroy());
    },
    /failed/,
  ],
  [
    'a content filter',
    response => {
      writePartialReply(response);
      endEventStream(response, 'content_filter');
    },
    /content_filter/,
  ],
];

for (const [description, sendResponse, message] of FAILURES) {
  test(`a reply fails on ${description}`, async context => {
    const {coachModel} = await startMockProvider(context, (request, response) =>
      sendResponse(response),
    );

    await assert.rejects(getReply(coachModel), {
      code: 'model_unavailable',
      statusCode: 503,
      message,
    });
  });
}

for (const [description, sendResponse] of [
  ['before its headers', () => {}],
  ['in mid-stream', writePartialReply],
]) {
  test(`a reply that stalls ${description} times out`, async context => {
    const {coachModel} = await startMockProvider(
      context,
      (request, response) => sendResponse(response),
      100,
    );

    await assert.rejects(getReply(coachModel), {
      code: 'model_unavailable',
      message: /timed out after 100 ms/,
    });
  });
}

test("an abort closes the provider's connection", async context => {
  let connectionClosed;
  const {coachModel} = await startMockProvider(context, (request, response) => {
    connectionClosed = once(response, 'close');
    writePartialReply(response);
  });
  const controller = new AbortController();
  const chunks = coachModel.streamReply(
    CONVERSATION,
    createOptions(controller.signal),
  );
  await chunks.next();

  controller.abort();

  await assert.rejects(chunks.next(), {name: 'AbortError'});
  await connectionClosed;
});

test("the role-play prompt comes from the server's case", async context => {
  const {coachModel, requests} = await startMockProvider(context);

  await getReply(coachModel);

  const [system] = JSON.parse(requests[0].body).messages;
  const {initialMessage, hiddenFacts, targetWords} = CONVERSATION.coachCase;
  for (const expectedText of [
    initialMessage,
    'CEFR A1',
    ...hiddenFacts,
    ...targetWords,
  ]) {
    assert.ok(system.content.includes(expectedText), expectedText);
  }
});

test('learner text is sent only as a user message', async context => {
  const {coachModel, requests} = await startMockProvider(context);

  await getReply(coachModel);

  const [system, ...messages] = JSON.parse(requests[0].body).messages;
  assert.ok(!system.content.includes(INJECTION));
  assert.deepEqual(messages, [{role: 'user', content: INJECTION}]);
});

test('consecutive learner turns become one user message', async context => {
  const {coachModel, requests} = await startMockProvider(context);
  const turns = [...CONVERSATION.turns, {role: 'user', text: 'Hello?'}];

  await getReply(coachModel, {...CONVERSATION, turns});

  assert.deepEqual(JSON.parse(requests[0].body).messages.slice(1), [
    {role: 'user', content: `${INJECTION}\nHello?`},
  ]);
});
