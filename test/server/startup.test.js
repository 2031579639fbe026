import assert from 'node:assert/strict';
import {generateKeyPairSync} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {readModelConfig, readServerConfig} from '../../server/config.js';
import {migrateDatabase} from '../../server/database/migrateDatabase.js';
import {startScript} from './support/childProcesses.js';
import {CoachClient} from './support/CoachClient.js';
import {assertError, createFileDatabase} from './support/testInstances.js';

const databaseUrl = await createFileDatabase();

function createPem(keyType, options) {
  return generateKeyPairSync(keyType, options).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
}

function buildEndpointVariables(prefix) {
  return {
    [`${prefix}_BASE_URL`]: 'http://127.0.0.1/v1/',
    [`${prefix}_API_KEY`]: 'key',
    [`${prefix}_NAME`]: 'model',
  };
}

const ENVIRONMENT = {
  DATABASE_URL: databaseUrl,
  SUBSCRIBER_KEY_SECRET: 's'.repeat(32),
  PORT: '0',
  AI_PROVIDER_NAME: 'Example Provider',
  ...buildEndpointVariables('LANGUAGE_MODEL'),
  ...buildEndpointVariables('TRANSCRIPTION_MODEL'),
  ...buildEndpointVariables('SPEECH_MODEL'),
  SPEECH_VOICE_FEMALE: 'voice-f',
  SPEECH_VOICE_MALE: 'voice-m',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key-id',
  APPLE_PRIVATE_KEY: createPem('ec', {namedCurve: 'P-256'}),
};

function readConfig(overrides) {
  return readServerConfig({...ENVIRONMENT, ...overrides});
}

function getUnusableDatabaseUrl() {
  const url = new URL(databaseUrl);
  url.pathname += '_missing';
  return url.href;
}

test('each missing variable is named', () => {
  for (const name of Object.keys(ENVIRONMENT).filter(key => key !== 'PORT')) {
    assert.throws(() => readConfig({[name]: ' '}), {
      message: `Invalid configuration:\n- ${name} is not set`,
    });
  }
});

test('.env.example lists every variable', () => {
  const example = readFileSync(
    new URL('../../.env.example', import.meta.url),
    'utf8',
  );

  assert.deepEqual(
    Object.keys(ENVIRONMENT).filter(name => !example.includes(`\n${name}=`)),
    [],
  );
});

const INVALID_VARIABLES = [
  ['SUBSCRIBER_KEY_SECRET', 'tooShort'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '10.0.0.0/8,proxy.internal'],
  ['LANGUAGE_MODEL_BASE_URL', 'http://models.example.com/v1'],
  ['SPEECH_MODEL_BASE_URL', 'http://10.0.0.1.example.com/v1'],
  ['TRANSCRIPTION_MODEL_BASE_URL', 'models.example.com'],
  ['LANGUAGE_MODEL_API_KEY', 'two\nlines'],
  ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
  ['GOOGLE_SERVICE_ACCOUNT_JSON', '{"private_key": 1}'],
];

for (const [name, value] of INVALID_VARIABLES) {
  test(`an invalid ${name} is named without its value`, () => {
    assert.throws(
      () => readConfig({[name]: value}),
      ({message}) =>
        message.includes(`${name} must`) && !message.includes(value),
    );
  });
}

test('TRUSTED_PROXIES takes addresses and CIDR ranges', () => {
  const addressList = '127.0.0.1, 10.0.0.0/8,::1';

  const {trustedProxies} = readConfig({TRUSTED_PROXIES: addressList});

  assert.equal(trustedProxies, addressList);
});

test('Google alone is enough', () => {
  const config = readConfig({
    APPLE_ISSUER_ID: '',
    APPLE_KEY_ID: '',
    APPLE_PRIVATE_KEY: '',
    GOOGLE_SERVICE_ACCOUNT_JSON: JSON.stringify({
      client_email: 'coach@example.com',
      private_key: createPem('rsa', {modulusLength: 2048}),
    }),
  });

  assert.equal(config.appleStore, undefined);
  assert.equal(config.googleStore.clientEmail, 'coach@example.com');
});

test('a PEM on one line is accepted', () => {
  const pem = ENVIRONMENT.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');

  assert.equal(
    readConfig({APPLE_PRIVATE_KEY: pem}).appleStore.privateKey.type,
    'private',
  );
});

test('model variables are optional only as a whole', () => {
  assert.equal(readModelConfig({}), null);
  assert.throws(
    () => readModelConfig({LANGUAGE_MODEL_NAME: 'model'}),
    /LANGUAGE_MODEL_BASE_URL is not set/,
  );
});

test('instances can migrate at the same time', async () => {
  await assert.doesNotReject(
    Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl))),
  );
});

test('the production server has no default database', async context => {
  const {exited} = startScript(context, 'server/index.js', {
    ...ENVIRONMENT,
    DATABASE_URL: '',
  });

  assert.deepEqual(await exited, {
    exitCode: 1,
    output: 'Invalid configuration:\n- DATABASE_URL is not set\n',
  });
});

async function startProductionServer(context) {
  const {child, exited, waitForUrl} = startScript(
    context,
    'server/index.js',
    ENVIRONMENT,
  );
  return {child, exited, client: new CoachClient(await waitForUrl())};
}

test('the production server refuses a fake proof', async context => {
  const {client} = await startProductionServer(context);

  assertError(await client.sendChat(), 401, 'purchase_invalid');
});

test('a healthy production server exits with code 0 on SIGTERM', async context => {
  const {child, client, exited} = await startProductionServer(context);
  assert.equal((await client.sendRequest('/health')).status, 200);

  child.kill('SIGTERM');

  assert.equal((await exited).exitCode, 0);
});

test('the dev server without a database prints one message and exits 0', async context => {
  const {exited} = startScript(context, 'dev/server.js', {
    DATABASE_URL: getUnusableDatabaseUrl(),
  });

  const {exitCode, output} = await exited;

  assert.equal(exitCode, 0);
  assert.match(output, /^[^\n]*DATABASE_URL[^\n]*\n$/);
});
