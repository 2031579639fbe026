import {generateKeyPairSync} from 'node:crypto';
import {jwtVerify} from 'jose';
import {APPLICATION_ID} from '../../../protocol/products.js';
import {createAppleStore} from '../../../server/purchases/createAppleStore.js';
import {sendJson, startMockHttpServer} from './mockHttpServer.js';

const ISSUER_ID = 'test-issuer';
const KEY_ID = 'TESTKEY123';
const STATUS_PATH_PATTERN = /^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/;

async function isAuthorized({authorization}, publicKey) {
  const {payload, protectedHeader} = await jwtVerify(
    authorization.replace('Bearer ', ''),
    publicKey,
    {
      issuer: ISSUER_ID,
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      maxTokenAge: '1h',
    },
  );
  return payload.bid === APPLICATION_ID && protectedHeader.kid === KEY_ID;
}

/**
 * Starts a mock of Get All Subscription Statuses, and returns the production
 * client for it. `state` holds what it answers and can be changed.
 */
export async function startMockAppStore(signer) {
  const {publicKey, privateKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const state = {httpStatus: 200, status: 1, transaction: {}, requestUrls: []};

  const {url, close} = await startMockHttpServer(async (request, response) => {
    state.requestUrls.push(request.url);
    if (!(await isAuthorized(request.headers, publicKey))) {
      return sendJson(response, 401, {});
    }
    const [, environment, originalTransactionId] = STATUS_PATH_PATTERN.exec(
      request.url,
    );
    const signedTransactionInfo = await signer.signTransaction({
      environment,
      originalTransactionId,
      ...state.transaction,
    });
    return sendJson(response, state.httpStatus, {
      environment,
      bundleId: APPLICATION_ID,
      data: [
        {
          subscriptionGroupIdentifier: '21000001',
          lastTransactions: [
            {
              originalTransactionId,
              status: state.status,
              signedTransactionInfo,
            },
          ],
        },
      ],
    });
  });

  const appleStore = createAppleStore({
    issuerId: ISSUER_ID,
    keyId: KEY_ID,
    privateKey,
    baseUrls: {Production: `${url}/Production`, Sandbox: `${url}/Sandbox`},
    rootFingerprint: signer.rootFingerprint,
  });
  return {appleStore, state, close};
}
