import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CallClient} from './support/CallClient.js';
import {buildTurns, CoachClient} from './support/CoachClient.js';
import {sendJson} from './support/mockHttpServer.js';
import {
  API_KEY,
  handleProviderRequest,
  sendCompletion,
  startMockProvider,
} from './support/mockProvider.js';
import {createFileDatabase, startInstance} from './support/testInstances.js';

const databaseUrl = await createFileDatabase();
const MARKER = 'Zanzibar';
const LEARNER_TEXT = `${MARKER} pays me too little.`;

const PROVIDER_BEHAVIORS = [
  [
    'succeeds',
    (request, response) =>
      request.url.endsWith('/transcriptions')
        ? sendJson(response, 200, {text: LEARNER_TEXT})
        : handleProviderRequest(request, response),
  ],
  [
    'quotes the learner in an error',
    (request, response) =>
      sendJson(response, 400, {error: {message: LEARNER_TEXT}}),
  ],
  [
    'quotes the learner in invalid JSON',
    (request, response) => response.end(`data: ${LEARNER_TEXT}\n\n`),
  ],
  [
    'quotes the learner in a completion',
    (request, response) => sendCompletion(response, LEARNER_TEXT),
  ],
];

async function dumpDatabase(database) {
  const {rows} = await database.query(
    "SELECT database_to_xml(true, false, '')::text AS dump",
  );
  return rows[0].dump;
}

async function runConversations(client) {
  const turns = buildTurns(1, LEARNER_TEXT);
  await client.sendChatTurn({turns, text: LEARNER_TEXT});
  await client.sendChatTurn({turns, text: LEARNER_TEXT.repeat(100)});
  await client.sendRequest('/coach/chat', {body: LEARNER_TEXT});
  await client.sendRequest(`/unknown?text=${MARKER}`);
  await client.endChat({turns});

  const call = await client.withNewSession().startCall({turns});
  call.sendTurn();
  await Promise.race([
    call.closed,
    call.receive('replyComplete').catch(() => {}),
  ]);
  call.send('endSession');
  await call.closed;

  const malformedCall = await client.withNewSession().connectCall();
  malformedCall.socket.send(LEARNER_TEXT);
  await malformedCall.closed;
}

for (const [description, handleRequest] of PROVIDER_BEHAVIORS) {
  test(`no learner text is stored or logged when the provider ${description}`, async context => {
    const {coachModel, speechModel, requests} = await startMockProvider(
      context,
      handleRequest,
    );
    const {client, database, logLines} = await startInstance(
      context,
      databaseUrl,
      {coachModel, speechModel},
    );

    await runConversations(client);

    const dump = await dumpDatabase(database);
    const log = logLines.join('');
    assert.ok(requests[0].body.includes(MARKER));
    assert.ok(dump.includes(client.sessionId) && log.includes('/coach/chat'));
    assert.ok(!dump.includes(MARKER));
    assert.ok(!log.includes(MARKER) && !log.includes(API_KEY));
  });
}

test('no purchase proof or ticket is stored or logged', async context => {
  const {url, database, logLines} = await startInstance(context, databaseUrl);
  const client = new CoachClient(url);
  await new CoachClient(url, {
    proof: {store: 'apple', token: MARKER},
  }).sendChat();
  const {socketPath} = (await client.requestCall()).body;
  const dump = await dumpDatabase(database);

  await (await CallClient.connect(url, socketPath)).hangUp();

  const records = dump + logLines.join('');
  for (const secret of [MARKER, client.proof.token, socketPath.split('=')[1]]) {
    assert.ok(!records.includes(secret), secret);
  }
});

test('a reported message is logged as data in one line, and not stored', async context => {
  const {client, database, logLines} = await startInstance(
    context,
    databaseUrl,
  );
  const text = `${MARKER} %s\n{"level":60}`;

  await client.sendReport(text);

  const reportLines = logLines.filter(line => line.includes(MARKER));
  assert.deepEqual(
    reportLines.map(line => JSON.parse(line).report.text),
    [text],
  );
  assert.ok(!(await dumpDatabase(database)).includes(MARKER));
});
