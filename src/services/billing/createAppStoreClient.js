import {BillingError} from './BillingError.js';
import {PRODUCT_IDS} from './storeProducts.js';

const DAYS_PER_UNIT = {day: 1, week: 7};

function getTrialDayCount(offer) {
  return offer?.isEligible && offer.isFreeTrial
    ? offer.periodValue * (DAYS_PER_UNIT[offer.periodUnit] ?? 0)
    : 0;
}

function isGrantable({isVerified, isRevoked, isUpgraded}) {
  return isVerified && !isRevoked && !isUpgraded;
}

function parseTransaction(transaction) {
  const {productId, purchaseTime, expirationTime} = transaction;
  return {
    productId,
    purchaseTime,
    expiresAt: expirationTime ? new Date(expirationTime).toISOString() : null,
    // The trial is the only introductory offer.
    inTrial: transaction.isIntroductoryOffer,
    willRenew: transaction.willAutoRenew ?? null,
    proof: {store: 'apple', token: transaction.jws},
  };
}

function assertSuccess({status}) {
  if (status !== 'success') {
    const reasons = {userCancelled: 'cancelled', pending: 'pending'};
    throw new BillingError(
      reasons[status] ?? 'storeFailure',
      `StoreKit returned the status ${status}`,
    );
  }
}

/** StoreKit 2 as the store client of createBillingService. */
export function createAppStoreClient(nativeModule) {
  return {
    async getProducts() {
      const products = await nativeModule.getProducts(PRODUCT_IDS);
      return products.map(({productId, displayPrice, introductoryOffer}) => ({
        productId,
        displayPrice,
        trialDayCount: getTrialDayCount(introductoryOffer),
      }));
    },

    // A subscription in its grace period is listed past its expirationTime.
    async getSubscriptions() {
      const transactions = await nativeModule.getCurrentEntitlements();
      return transactions.filter(isGrantable).map(parseTransaction);
    },

    async purchase({productId}) {
      const result = await nativeModule.purchase(productId);
      assertSuccess(result);
      // StoreKit can answer with an old, unfinished transaction.
      return [result.transaction]
        .filter(isGrantable)
        .filter(({expirationTime}) => expirationTime > Date.now())
        .map(parseTransaction);
    },

    async acknowledgePurchases() {
      const transactions = await nativeModule.getUnfinishedTransactions();
      await Promise.all(
        transactions
          .filter(({isVerified}) => isVerified)
          .map(({transactionId}) =>
            nativeModule.finishTransaction(transactionId),
          ),
      );
    },

    async synchronizePurchases() {
      assertSuccess(await nativeModule.sync());
    },

    openManagement: () => nativeModule.showManageSubscriptions(),
  };
}
