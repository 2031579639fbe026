import {createHmac, hash} from 'node:crypto';
import {LRUCache} from 'lru-cache';
import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {PRODUCTS} from '../../protocol/products.js';
import {systemClock} from '../clock.js';
import {CoachError} from '../CoachError.js';
import {createInvalidPurchaseError} from './purchaseErrors.js';

const CACHE_TTL_MS = 5 * 60 * 1000;
const MAX_CACHE_ENTRY_COUNT = 10_000;

/** `stores` maps 'apple' and 'google' to their clients; either can be absent. */
export function createPurchaseVerifier({
  stores,
  subscriberKeySecret,
  clock = systemClock,
}) {
  async function fetchPurchase({store, token}) {
    const {identity, productId, anchorTime, isTestPurchase} =
      await stores[store].getSubscription(token);
    if (!Object.hasOwn(PRODUCTS, productId)) {
      throw createInvalidPurchaseError(`unknown productId ${productId}`);
    }
    const subscriberKey = createHmac('sha256', subscriberKeySecret)
      .update(`${store}:${identity}`)
      .digest('base64url');
    return {subscriberKey, ...PRODUCTS[productId], anchorTime, isTestPurchase};
  }

  // Concurrent requests with one proof share a store request. Failures are not cached.
  const cache = new LRUCache({
    max: MAX_CACHE_ENTRY_COUNT,
    ttl: CACHE_TTL_MS,
    ttlResolution: 0,
    perf: {now: () => clock.getTime()},
    ignoreFetchAbort: true,
    fetchMethod: (key, staleValue, {context}) => fetchPurchase(context),
  });

  /** Returns `{subscriberKey, tier, period, anchorTime, isTestPurchase}`. */
  async function verifyPurchase(proof) {
    if (!stores[proof.store]) {
      throw new CoachError(
        ERROR_CODES.storeNotConfigured,
        `The server has no credentials for store ${proof.store}.`,
      );
    }
    const tokenHash = hash('sha256', proof.token, 'base64');
    return cache.fetch(`${proof.store}:${tokenHash}`, {context: proof});
  }

  return {verifyPurchase};
}
