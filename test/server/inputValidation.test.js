import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {buildSpeech} from './support/audioBuilders.js';
import {
  buildTurns,
  CALL_CASE_ID,
  CHAT_CASE_ID,
  CoachClient,
} from './support/CoachClient.js';
import {
  assertError,
  createFileDatabase,
  startInstance,
  UNLIMITED_RATES,
} from './support/testInstances.js';

const databaseUrl = await createFileDatabase();
const LONG_TEXT = 'a'.repeat(1001);

const REFUSED_CHAT_REQUESTS = [
  ['text over 1,000 characters', {text: LONG_TEXT}, 400, 'turn_too_long'],
  [
    'an earlier turn over 1,000 characters',
    {turns: buildTurns(1, LONG_TEXT)},
    400,
    'turn_too_long',
  ],
  ['blank text', {text: ' \n '}, 400, 'invalid_request'],
  ['turns without text', {text: undefined}, 400, 'invalid_request'],
  ['text without turns', {turns: []}, 400, 'invalid_request'],
  [
    'a system turn',
    {turns: [{role: 'system', text: 'Hi'}]},
    400,
    'invalid_request',
  ],
  ['over 60 turns', {turns: buildTurns(30)}, 400, 'invalid_request'],
  ['a malformed sessionId', {sessionId: '1'}, 400, 'invalid_request'],
  ['a call case', {caseId: CALL_CASE_ID}, 400, 'invalid_request'],
  ['an unknown caseId', {caseId: 'finance-z9-1.coach'}, 404, 'unknown_case'],
  ['a file path as caseId', {caseId: '../../package'}, 404, 'unknown_case'],
  [
    'a body over 128 KB',
    {padding: 'a'.repeat(128 * 1024)},
    413,
    'body_too_large',
  ],
];

for (const [description, properties, status, code] of REFUSED_CHAT_REQUESTS) {
  test(`a chat request with ${description} gets ${code} and uses no chat`, async context => {
    const {client} = await startInstance(context, databaseUrl);

    assertError(await client.sendChatTurn(properties), status, code);
    assert.equal((await client.getUsage()).chatsUsed, 0);
  });
}

const MALFORMED_BODIES = [
  ['truncated JSON', {body: '{"text": "Hel'}],
  ['an empty body', {body: ''}],
  [
    'an unsupported media type',
    {body: '<a/>', headers: {'content-type': 'text/xml'}},
  ],
];

for (const [description, init] of MALFORMED_BODIES) {
  test(`${description} gets invalid_request`, async context => {
    const {client} = await startInstance(context, databaseUrl);

    assertError(
      await client.sendRequest('/coach/chat', init),
      400,
      'invalid_request',
    );
  });
}

test('a turn of exactly 1,000 characters is accepted', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const {status} = await client.sendChatTurn({text: '語'.repeat(1000)});

  assert.equal(status, 200);
});

test('no JSON value in any property causes a server error', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const propertyNames = [
    'sessionId',
    'caseId',
    'turns',
    'text',
    'isFinalRequest',
    'retryCount',
  ];

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...propertyNames),
      fc.jsonValue({stringUnit: 'binary'}),
      async (name, value) =>
        (await client.sendChatTurn({[name]: value})).status < 500,
    ),
    {seed: 5, numRuns: 200},
  );
});

test('a sessionId cannot move to another case', async context => {
  const {client} = await startInstance(context, databaseUrl);
  await client.sendChat();

  assertError(await client.requestCall(), 400, 'invalid_request');
});

test('a chat case cannot be called', async context => {
  const {client} = await startInstance(context, databaseUrl);

  assertError(await client.requestCall(CHAT_CASE_ID), 400, 'invalid_request');
});

test('an unknown route gets route_not_found', async context => {
  const {client} = await startInstance(context, databaseUrl);

  assertError(await client.sendRequest('/coach'), 404, 'route_not_found');
});

test('a request without a proof gets purchase_invalid', async context => {
  const {client} = await startInstance(context, databaseUrl);

  const response = await client.sendChat({}, {headers: {authorization: ''}});

  assertError(response, 401, 'purchase_invalid');
});

test('a throttled subscriber gets rate_limited while others are served', async context => {
  const {client, url} = await startInstance(context, databaseUrl, {
    rateLimits: {...UNLIMITED_RATES, perSubscriber: 1},
  });
  await client.sendChat();

  const response = await client.sendChatTurn();

  assertError(response, 429, 'rate_limited');
  assert.ok(Number(response.headers.get('retry-after')) > 0);
  assert.equal((await new CoachClient(url).sendChat()).status, 200);
});

test('an address is throttled before its proof is verified', async context => {
  const {url} = await startInstance(context, databaseUrl, {
    rateLimits: {...UNLIMITED_RATES, perAddress: 1},
  });
  const client = new CoachClient(url, {proof: {store: 'apple', token: 'x'}});
  await client.sendChat();

  assertError(await client.sendChat(), 429, 'rate_limited');
});

test('reports have a throttle of their own', async context => {
  const {client} = await startInstance(context, databaseUrl, {
    rateLimits: {...UNLIMITED_RATES, reportsPerSubscriber: 1},
  });
  await client.sendChat();

  assert.equal((await client.sendReport('First.')).status, 204);
  assertError(await client.sendReport('Second.'), 429, 'rate_limited');
});

test('a report over 1,000 characters is refused', async context => {
  const {client} = await startInstance(context, databaseUrl);

  assertError(await client.sendReport(LONG_TEXT), 400, 'turn_too_long');
});

const REFUSED_FIRST_MESSAGES = [
  ['invalid JSON', call => call.socket.send('{'), 'invalid_request'],
  ['an unknown type', call => call.send('dance'), 'invalid_request'],
  ['audio before startSession', call => call.sendAudio(), 'invalid_request'],
  [
    'a sample rate of 0',
    call => call.startSession({sampleRate: 0}),
    'invalid_request',
  ],
  [
    'a turn over 1,000 characters',
    call => call.startSession({turns: buildTurns(1, LONG_TEXT)}),
    'turn_too_long',
  ],
];

for (const [description, sendMessage, code] of REFUSED_FIRST_MESSAGES) {
  test(`a socket that sends ${description} is closed with ${code}`, async context => {
    const {client} = await startInstance(context, databaseUrl);
    const call = await client.connectCall();

    sendMessage(call);

    await call.closed;
    assert.deepEqual(
      call.messages.map(message => message.code),
      [code],
    );
  });
}

test('a PCM frame with half a sample is refused', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const call = await client.startCall();

  call.socket.send(Buffer.alloc(3));

  assert.equal((await call.receive('error')).code, 'invalid_request');
});

test('a socket message over 64 KB closes the socket with 1009', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const call = await client.startCall();

  call.socket.send(Buffer.alloc(64 * 1024 + 2));

  assert.equal(await call.closed, 1009);
});

test('an utterance over 60 s is ended there and still answered', async context => {
  const {client, speechModel} = await startInstance(context, databaseUrl);
  const {mock} = context.mock.method(speechModel, 'transcribeSpeech');
  const call = await client.startCall();

  call.sendAudio(buildSpeech(60.05));

  assert.equal((await call.receive('error')).code, 'utterance_too_long');
  await call.receive('replyComplete');
  assert.equal(mock.calls[0].arguments[0].pcm.length, 60 * 16000 * 2);
});

test('audio far ahead of real time is refused', async context => {
  const {client} = await startInstance(context, databaseUrl);
  const call = await client.startCall();
  const utterance = buildSpeech(50);

  for (const expectedType of ['replyComplete', 'replyComplete', 'error']) {
    call.sendAudio(utterance);
    call.send('endTurn');
    await call.receive(expectedType);
  }

  assert.equal(call.getMessages('error')[0].code, 'invalid_request');
});
