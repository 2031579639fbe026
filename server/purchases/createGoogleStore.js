import {SignJWT} from 'jose';
import {z} from 'zod';
import {APPLICATION_ID} from '../../protocol/products.js';
import {systemClock} from '../clock.js';
import {
  createExpiredPurchaseError,
  createInvalidPurchaseError,
} from './purchaseErrors.js';
import {requestStore} from './storeRequests.js';

const GOOGLE_BASE_URL = 'https://androidpublisher.googleapis.com';
const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ACCESS_TOKEN_MARGIN_MS = 60_000;
const MAX_LINKED_TOKEN_COUNT = 20;
// The token becomes a URL path segment, so it cannot be "." or "..".
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
const GRANTED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const accessTokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

// A pending purchase has no startTime, and a deferred line item no expiryTime.
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  startTime: z.string().nullish(),
  linkedPurchaseToken: z.string().nullish(),
  testPurchase: z.object({}).nullish(),
  lineItems: z
    .array(z.object({productId: z.string(), expiryTime: z.string().nullish()}))
    .default([]),
});

export function createGoogleStore({
  clientEmail,
  privateKey,
  baseUrl = GOOGLE_BASE_URL,
  tokenUrl = GOOGLE_TOKEN_URL,
  clock = systemClock,
}) {
  let accessToken = {value: null, expiryTime: 0};

  async function fetchAccessToken() {
    const assertion = await new SignJWT({scope: PUBLISHER_SCOPE})
      .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await requestStore(tokenUrl, {
      apiName: 'Google OAuth token endpoint',
      schema: accessTokenSchema,
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    return {
      value: response.access_token,
      expiryTime:
        clock.getTime() + response.expires_in * 1000 - ACCESS_TOKEN_MARGIN_MS,
    };
  }

  /** Returns null for a token that is unknown or expired over 60 days ago. */
  async function fetchPurchase(token) {
    if (clock.getTime() >= accessToken.expiryTime) {
      accessToken = await fetchAccessToken();
    }
    return requestStore(
      `${baseUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens/${token}`,
      {
        apiName: 'Google Play Developer API',
        schema: purchaseSchema,
        notFoundStatuses: [400, 404, 410],
        headers: {authorization: `Bearer ${accessToken.value}`},
      },
    );
  }

  // A plan change issues a new token, which must not get new counters.
  async function findOldestPurchase(token, purchase) {
    let oldest = {token, purchase};
    for (let count = 0; count < MAX_LINKED_TOKEN_COUNT; count += 1) {
      const linkedToken = oldest.purchase.linkedPurchaseToken;
      const linkedPurchase = linkedToken && (await fetchPurchase(linkedToken));
      if (!linkedPurchase?.startTime) {
        break;
      }
      oldest = {token: linkedToken, purchase: linkedPurchase};
    }
    return oldest;
  }

  async function getSubscription(token) {
    const purchase =
      PURCHASE_TOKEN_PATTERN.test(token) && (await fetchPurchase(token));
    if (!purchase) {
      throw createInvalidPurchaseError('Google Play has no such subscription');
    }
    const currentItem = purchase.lineItems.find(
      item => Date.parse(item.expiryTime) > clock.getTime(),
    );
    if (!GRANTED_STATES.includes(purchase.subscriptionState) || !currentItem) {
      throw createExpiredPurchaseError();
    }
    const oldest = await findOldestPurchase(token, purchase);
    return {
      identity: oldest.token,
      productId: currentItem.productId,
      anchorTime: Date.parse(oldest.purchase.startTime),
      isTestPurchase: Boolean(purchase.testPurchase),
    };
  }

  return {getSubscription};
}
