import {SignJWT} from 'jose';
import {z} from 'zod';
import {APPLICATION_ID} from '../../protocol/products.js';
import {
  createExpiredPurchaseError,
  createInvalidPurchaseError,
} from './purchaseErrors.js';
import {requestStore} from './storeRequests.js';
import {verifyAppleJws} from './verifyAppleJws.js';

const APPLE_ROOT_CA_G3_FINGERPRINT =
  '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';
const APPLE_BASE_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  originalPurchaseDate: z.number(),
  productId: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
        }),
      ),
    }),
  ),
});

export function createAppleStore({
  issuerId,
  keyId,
  privateKey,
  baseUrls = APPLE_BASE_URLS,
  rootFingerprint = APPLE_ROOT_CA_G3_FINGERPRINT,
}) {
  async function verifyTransaction(jws) {
    const {success, data, error} = transactionSchema.safeParse(
      await verifyAppleJws(jws, rootFingerprint),
    );
    if (!success) {
      throw createInvalidPurchaseError(
        `unexpected ${error.issues[0].path.join('.')}`,
      );
    }
    return data;
  }

  function createApiToken() {
    return new SignJWT({bid: APPLICATION_ID})
      .setProtectedHeader({alg: 'ES256', kid: keyId, typ: 'JWT'})
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
  }

  async function fetchStatus({environment, originalTransactionId}) {
    const response = await requestStore(
      `${baseUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`,
      {
        apiName: 'App Store Server API',
        schema: statusResponseSchema,
        notFoundStatuses: [404],
        headers: {authorization: `Bearer ${await createApiToken()}`},
      },
    );
    return response?.data
      .flatMap(group => group.lastTransactions)
      .find(item => item.originalTransactionId === originalTransactionId);
  }

  // The JWS proves ownership only: a saved one outlives a refund or a plan change.
  async function getSubscription(jws) {
    const ownedTransaction = await verifyTransaction(jws);
    const item = await fetchStatus(ownedTransaction);
    if (!item) {
      throw createInvalidPurchaseError(
        'the App Store has no such subscription',
      );
    }
    if (![ACTIVE_STATUS, GRACE_PERIOD_STATUS].includes(item.status)) {
      throw createExpiredPurchaseError();
    }
    const {environment, originalTransactionId} = ownedTransaction;
    const {productId, originalPurchaseDate} = await verifyTransaction(
      item.signedTransactionInfo,
    );
    return {
      identity: `${environment}:${originalTransactionId}`,
      productId,
      anchorTime: originalPurchaseDate,
      isTestPurchase: environment === 'Sandbox',
    };
  }

  return {getSubscription};
}
