import assert from 'node:assert/strict';
import {after} from 'node:test';
import {createTemporaryDatabase} from '../../../dev/server/databaseAdministration.js';
import {FakePurchaseVerifier} from '../../../dev/server/FakePurchaseVerifier.js';
import {ScriptedCoachModel} from '../../../dev/server/ScriptedCoachModel.js';
import {ScriptedSpeechModel} from '../../../dev/server/ScriptedSpeechModel.js';
import {buildServer} from '../../../server/buildServer.js';
import {createDatabase} from '../../../server/database/createDatabase.js';
import {CoachClient} from './CoachClient.js';
import {ManualClock} from './ManualClock.js';
import {waitUntil} from './waitUntil.js';

export const UNLIMITED_RATES = {
  perAddress: 1e9,
  perSubscriber: 1e9,
  reportsPerSubscriber: 1e9,
};

/** Creates a database that is dropped after the file's tests, and returns its URL. */
export async function createFileDatabase() {
  const {url, drop} = await createTemporaryDatabase();
  after(drop);
  return url;
}

/** Starts an instance with scripted models and a manual clock, for one test. */
export async function startInstance(context, databaseUrl, overrides = {}) {
  const database = createDatabase(databaseUrl);
  const logLines = [];
  const options = {
    database,
    coachModel: new ScriptedCoachModel(),
    speechModel: new ScriptedSpeechModel(),
    purchaseVerifier: new FakePurchaseVerifier(),
    clock: new ManualClock(),
    rateLimits: UNLIMITED_RATES,
    logOptions: {level: 'trace', stream: {write: line => logLines.push(line)}},
    ...overrides,
  };
  const app = buildServer(options);
  const url = await app.listen({host: '127.0.0.1', port: 0});
  context.after(async () => {
    app.server.closeAllConnections();
    await app.close();
    await database.close();
  });
  return {...options, app, url, logLines, client: new CoachClient(url)};
}

export async function setCycleUsage(
  {database, client},
  {chatCount = 0, callSeconds = 0},
) {
  await client.withNewSession().sendChat();
  await database.query(
    'UPDATE cycles SET chat_count = $2, call_seconds = $3 WHERE subscriber_key = $1',
    [client.subscriberId, chatCount, callSeconds],
  );
}

/** Advances a second at a time, so that the client answers pings in between. */
export async function advanceCall(clock, call, seconds) {
  for (let second = 0; second < seconds; second += 1) {
    clock.advanceTime(1000);
    await call.receive('usage');
    await call.flush();
  }
}

/** Cuts the socket and waits for the server to release the call's lease. */
export async function dropCall({database, client}, call) {
  call.socket.terminate();
  await waitUntil(async () => {
    const {rowCount} = await database.query(
      'SELECT FROM sessions WHERE subscriber_key = $1 AND lease_id IS NOT NULL',
      [client.subscriberId],
    );
    return rowCount === 0;
  });
}

export function assertError({status, body}, expectedStatus, expectedCode) {
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
}
