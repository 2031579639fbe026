import assert from 'node:assert/strict';
import {test} from 'node:test';
import {SignJWT} from 'jose';
import {startAppleInstance} from './support/appleInstance.js';
import {createAppleSigner} from './support/appleSigner.js';
import {assertError, createFileDatabase} from './support/testInstances.js';

const databaseUrl = await createFileDatabase();
const trustedSigner = createAppleSigner();

const FORGED_TOKENS = [
  [
    'text that is no JWS',
    async () => 'fake:proAI:month:someone',
    /not a valid ES256 JWS/,
  ],
  [
    'another root',
    async () => createAppleSigner().signTransaction(),
    /pinned root/,
  ],
  [
    'another bundleId',
    () => trustedSigner.signTransaction({bundleId: 'com.example.app'}),
    /bundleId/,
  ],
  [
    'a local test environment',
    () => trustedSigner.signTransaction({environment: 'Xcode'}),
    /environment/,
  ],
  [
    'no signedDate',
    () => trustedSigner.signTransaction({signedDate: undefined}),
    /signedDate/,
  ],
  [
    'two certificates',
    () =>
      trustedSigner.signTransaction({}, {x5c: trustedSigner.x5c.slice(0, 2)}),
    /3 certificates/,
  ],
  [
    'the genuine chain and another key',
    async () =>
      createAppleSigner().signTransaction({}, {x5c: trustedSigner.x5c}),
    /not a valid ES256 JWS/,
  ],
  [
    'the genuine root above another intermediate',
    async () => {
      const {x5c, signTransaction} = createAppleSigner();
      return signTransaction({}, {x5c: [x5c[0], x5c[1], trustedSigner.x5c[2]]});
    },
    /not signed by its issuer/,
  ],
  [
    'a changed payload',
    async () => {
      const [header, , signature] = (
        await trustedSigner.signTransaction()
      ).split('.');
      const [, payload] = (
        await trustedSigner.signTransaction({originalTransactionId: '7'})
      ).split('.');
      return `${header}.${payload}.${signature}`;
    },
    /not a valid ES256 JWS/,
  ],
  [
    'HS256',
    () =>
      new SignJWT({signedDate: Date.UTC(2026, 2, 1)})
        .setProtectedHeader({alg: 'HS256', x5c: trustedSigner.x5c})
        .sign(Buffer.from(trustedSigner.x5c[0], 'base64')),
    /not a valid ES256 JWS/,
  ],
];

for (const [description, createToken, message] of FORGED_TOKENS) {
  test(`a proof with ${description} is refused without a store request`, async context => {
    const {createClient, state} = await startAppleInstance(
      context,
      databaseUrl,
      trustedSigner,
    );

    const response = await createClient(await createToken()).sendChat();

    assertError(response, 401, 'purchase_invalid');
    assert.match(response.body.message, message);
    assert.deepEqual(state.requestUrls, []);
  });
}

const INVALID_CHAINS = [
  ['an intermediate that is no CA', {intermediate: {isCa: false}}, /not a CA/],
  ['an intermediate without its OID', {intermediate: {oid: null}}, /extension/],
  ['a leaf without its OID', {leaf: {oid: null}}, /extension/],
  ['a leaf that signed itself', {leaf: {isSelfSigned: true}}, /not signed by/],
  [
    'a leaf that expired before signedDate',
    {leaf: {notAfter: new Date('2026-02-01')}},
    /signedDate/,
  ],
];

for (const [description, overrides, message] of INVALID_CHAINS) {
  test(`a chain to the pinned root with ${description} is refused`, async context => {
    const {client} = await startAppleInstance(
      context,
      databaseUrl,
      createAppleSigner(overrides),
    );

    const response = await client.sendChat();

    assertError(response, 401, 'purchase_invalid');
    assert.match(response.body.message, message);
  });
}

test('a leaf that expired after signedDate is accepted, under a P-384 intermediate', async context => {
  const signer = createAppleSigner({
    intermediate: {namedCurve: 'P-384'},
    leaf: {notAfter: new Date('2026-03-02')},
  });
  const {client} = await startAppleInstance(context, databaseUrl, signer);

  assert.equal((await client.sendChat()).status, 200);
});
