import {Platform} from 'react-native';
import {getStoreBillingModule} from '../../../modules/store-billing/index.js';
import {PRODUCTS} from '../../../protocol/products.js';
import {compareTiers} from '../../domain/access.js';
import {NO_SUBSCRIPTION} from '../../domain/entitlement.js';
import {BillingError} from './BillingError.js';
import {createAppStoreClient} from './createAppStoreClient.js';
import {createPlayStoreClient} from './createPlayStoreClient.js';
import {canStartTrial, getProductId} from './storeProducts.js';

/** Returns the entitlement of the highest tier and, within it, the latest purchase. */
function selectEntitlement(subscriptions) {
  const [subscription] = subscriptions
    .filter(({productId}) => productId in PRODUCTS)
    .sort(
      (first, second) =>
        compareTiers(
          PRODUCTS[second.productId].tier,
          PRODUCTS[first.productId].tier,
        ) || second.purchaseTime - first.purchaseTime,
    );
  if (!subscription) {
    return NO_SUBSCRIPTION;
  }
  const {productId, expiresAt, inTrial, willRenew, proof} = subscription;
  return {...PRODUCTS[productId], expiresAt, inTrial, willRenew, proof};
}

/**
 * The store's own billing. An entitlement is {tier, period, expiresAt, inTrial,
 * willRenew, proof}. A call that the learner cancels, or a purchase that awaits
 * payment, rejects with a BillingError whose reason says so.
 */
export function createBillingService() {
  const nativeModule = getStoreBillingModule();
  const storeClient =
    Platform.OS === 'ios'
      ? createAppStoreClient(nativeModule)
      : createPlayStoreClient(nativeModule);

  async function readEntitlement() {
    return selectEntitlement(await storeClient.getSubscriptions());
  }

  async function getProducts() {
    const products = await storeClient.getProducts();
    if (products.length === 0) {
      throw new BillingError('storeFailure', 'The store returned no product');
    }
    return products;
  }

  // A failure must not withhold paid access, and the next check tries again.
  function acknowledgePurchases() {
    storeClient
      .acknowledgePurchases()
      .catch(error =>
        console.warn(`acknowledgePurchases failed: ${error.message}`),
      );
  }

  async function getEntitlement() {
    const entitlement = await readEntitlement();
    acknowledgePurchases();
    if (entitlement.tier === 'free') {
      // The stores answer from a cache, which misses a renewal while they are
      // unreachable. An empty answer counts only if a product query succeeds.
      await getProducts();
    }
    return entitlement;
  }

  return {
    getEntitlement,

    /** Resolves to [{tier, period, displayPrice, trialDayCount}]. */
    async getOffers() {
      const [products, {tier}] = await Promise.all([
        getProducts(),
        readEntitlement(),
      ]);
      return products.map(({productId, displayPrice, trialDayCount}) => ({
        ...PRODUCTS[productId],
        displayPrice,
        trialDayCount: canStartTrial(PRODUCTS[productId], tier)
          ? trialDayCount
          : 0,
      }));
    },

    /** Resolves to the current plan if the change waits for the next renewal. */
    async purchase(tier, period) {
      const currentEntitlement = await readEntitlement();
      const productId = getProductId(tier, period);
      const newSubscriptions = await storeClient.purchase({
        productId,
        isTrialAllowed: canStartTrial({tier, period}, currentEntitlement.tier),
        isUpgrade: compareTiers(tier, currentEntitlement.tier) > 0,
        currentProof: currentEntitlement.proof,
      });
      acknowledgePurchases();
      const entitlement =
        newSubscriptions.length > 0
          ? selectEntitlement(newSubscriptions)
          : await readEntitlement();
      if (compareTiers(entitlement.tier, tier) < 0) {
        throw new BillingError(
          'storeFailure',
          `The purchase of ${productId} left the tier at ${entitlement.tier}`,
        );
      }
      return entitlement;
    },

    async restore() {
      await storeClient.synchronizePurchases();
      return getEntitlement();
    },

    async manage() {
      const {tier, period} = await readEntitlement();
      await storeClient.openManagement(getProductId(tier, period));
    },

    /** Resolves to {store, token} for the coach server, or to null. */
    getPurchaseProof: async () => (await readEntitlement()).proof,

    /** Calls listener after a renewal, refund or approval; returns its removal. */
    subscribeToUpdates(listener) {
      const subscription = nativeModule.addListener('onStoreUpdate', listener);
      return () => subscription.remove();
    },
  };
}
