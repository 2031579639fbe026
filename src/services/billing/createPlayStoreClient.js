import {Linking} from 'react-native';
import {APPLICATION_ID} from '../../../protocol/products.js';
import {BillingError} from './BillingError.js';
import {PRODUCT_IDS} from './storeProducts.js';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';
// BillingClient.BillingResponseCode and Purchase.PurchaseState
const RESPONSE_CODES = {ok: 0, userCanceled: 1, itemAlreadyOwned: 7};
const PURCHASE_STATES = {purchased: 1, pending: 2};
const DAYS_PER_UNIT = {D: 1, W: 7};

function assertSuccess({responseCode, debugMessage}) {
  if (responseCode !== RESPONSE_CODES.ok) {
    throw new BillingError(
      responseCode === RESPONSE_CODES.userCanceled
        ? 'cancelled'
        : 'storeFailure',
      `Play Billing returned the code ${responseCode}: ${debugMessage}`,
    );
  }
}

function isPurchased({purchaseState}) {
  return purchaseState === PURCHASE_STATES.purchased;
}

function isPending({purchaseState}) {
  return purchaseState === PURCHASE_STATES.pending;
}

/** Returns 0 unless offer is a free phase followed by the regular price. */
function getTrialDayCount({pricingPhases}) {
  const [{priceAmountMicros, billingPeriod}] = pricingPhases;
  const match = /^P(\d+)([DW])$/.exec(billingPeriod);
  return match && priceAmountMicros === 0 && pricingPhases.length === 2
    ? Number(match[1]) * DAYS_PER_UNIT[match[2]]
    : 0;
}

// Play lists only the offers that the account is eligible for.
function parseProduct({productId, offers}) {
  const basePlan = offers.find(({offerId}) => !offerId);
  const trialOffer = offers.find(offer => getTrialDayCount(offer) > 0);
  return (
    basePlan && {
      productId,
      displayPrice: basePlan.pricingPhases[0].formattedPrice,
      trialDayCount: trialOffer ? getTrialDayCount(trialOffer) : 0,
      baseOfferToken: basePlan.offerToken,
      trialOfferToken: trialOffer?.offerToken,
    }
  );
}

// A Play purchase carries no expiry and no trial flag.
function parsePurchase(purchase) {
  return {
    productId: purchase.productIds[0],
    purchaseTime: purchase.purchaseTime,
    expiresAt: null,
    inTrial: false,
    willRenew: purchase.isAutoRenewing,
    proof: {store: 'google', token: purchase.purchaseToken},
  };
}

/** Play Billing as the store client of createBillingService. */
export function createPlayStoreClient(nativeModule) {
  let connection = null;

  // After the first connection, the library reconnects by itself.
  async function ensureConnection() {
    connection ??= nativeModule.startConnection().then(assertSuccess);
    try {
      await connection;
    } catch (error) {
      connection = null;
      throw error;
    }
  }

  async function queryPaidPurchases() {
    await ensureConnection();
    const result = await nativeModule.queryPurchases();
    assertSuccess(result);
    return result.purchases.filter(isPurchased);
  }

  async function getProducts() {
    await ensureConnection();
    const result = await nativeModule.queryProductDetails(PRODUCT_IDS);
    assertSuccess(result);
    return result.products.map(parseProduct).filter(Boolean);
  }

  /** Resolves to the flow's result: its update event, or the failure to launch. */
  async function runBillingFlow(...flowArguments) {
    let listenerSubscription;
    const update = new Promise(resolve => {
      listenerSubscription = nativeModule.addListener('onStoreUpdate', resolve);
    });
    try {
      const launch = await nativeModule.launchBillingFlow(...flowArguments);
      return launch.responseCode === RESPONSE_CODES.ok ? await update : launch;
    } finally {
      listenerSubscription.remove();
    }
  }

  return {
    getProducts,

    getSubscriptions: async () =>
      (await queryPaidPurchases()).map(parsePurchase),

    async purchase({productId, isTrialAllowed, isUpgrade, currentProof}) {
      const products = await getProducts();
      const product = products.find(item => item.productId === productId);
      if (!product) {
        throw new BillingError(
          'storeFailure',
          `Play does not offer the product ${productId}`,
        );
      }
      const result = await runBillingFlow(
        productId,
        (isTrialAllowed && product.trialOfferToken) || product.baseOfferToken,
        // Without the old token, Play would bill both subscriptions.
        currentProof?.token ?? null,
        isUpgrade ? 'CHARGE_FULL_PRICE' : 'DEFERRED',
      );
      if (result.responseCode === RESPONSE_CODES.itemAlreadyOwned) {
        return [];
      }
      assertSuccess(result);
      if (result.purchases.some(isPending)) {
        throw new BillingError(
          'pending',
          `Payment for ${productId} is pending`,
        );
      }
      // A deferred change grants nothing new until the next renewal.
      return isUpgrade
        ? result.purchases.filter(isPurchased).map(parsePurchase)
        : [];
    },

    // Play refunds a purchase that is not acknowledged within three days.
    async acknowledgePurchases() {
      for (const purchase of await queryPaidPurchases()) {
        if (!purchase.isAcknowledged) {
          assertSuccess(
            await nativeModule.acknowledgePurchase(purchase.purchaseToken),
          );
        }
      }
    },

    // queryPurchases already covers every device of the account.
    synchronizePurchases: ensureConnection,

    openManagement: productId =>
      Linking.openURL(
        productId
          ? `${SUBSCRIPTIONS_URL}?sku=${productId}&package=${APPLICATION_ID}`
          : SUBSCRIPTIONS_URL,
      ),
  };
}
