import dayjs from 'dayjs';
import {createStore} from 'zustand';
import {PRODUCTS} from '../protocol/products.js';
import {compareTiers} from '../src/domain/access.js';
import {NO_SUBSCRIPTION} from '../src/domain/entitlement.js';
import {BillingError} from '../src/services/billing/BillingError.js';
import {canStartTrial} from '../src/services/billing/storeProducts.js';

// Outside the app's key prefix, because a store account outlives the app's data.
const ACCOUNT_KEY = 'fakeBilling:account';
const TRIAL_DAY_COUNT = 3;
const PRICES = {
  pro: {week: 2.99, month: 7.99, year: 49.99},
  proAI: {week: 5.99, month: 15.99, year: 99.99},
};
const NEW_ACCOUNT = {
  subscription: null,
  pendingPlan: null,
  isTrialUsed: false,
  isRestoreRequired: false,
};

function getTrialDayCount(plan, {subscription, isTrialUsed}) {
  const currentTier = subscription?.tier ?? 'free';
  return canStartTrial(plan, currentTier) && !isTrialUsed ? TRIAL_DAY_COUNT : 0;
}

function createSubscription({tier, period, inTrial = false}) {
  const expiry = inTrial
    ? dayjs().add(TRIAL_DAY_COUNT, 'day')
    : dayjs().add(1, period);
  return {
    tier,
    period,
    inTrial,
    expiresAt: expiry.toISOString(),
    willRenew: true,
    subscriberId: Math.random().toString(36).slice(2),
  };
}

function getAccountEntitlement({subscription, isRestoreRequired}) {
  if (!subscription || isRestoreRequired) {
    return NO_SUBSCRIPTION;
  }
  const {subscriberId, ...entitlement} = subscription;
  const token = `fake:${entitlement.tier}:${entitlement.period}:${subscriberId}`;
  return {...entitlement, proof: {store: 'apple', token}};
}

/** A BillingService with a simulated store account, which it keeps in storage. */
export function createFakeBilling(storage) {
  const listeners = new Set();
  const simulationStore = createStore(() => ({
    // 'success', 'cancel', 'failure' or 'pending'
    purchaseOutcome: 'success',
    isStoreReachable: true,
    delayMs: 0,
  }));

  async function readAccount() {
    return JSON.parse(await storage.getItem(ACCOUNT_KEY)) ?? NEW_ACCOUNT;
  }

  async function updateAccount(changes) {
    const account = {...(await readAccount()), ...changes};
    await storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
    return account;
  }

  async function publishUpdate(changes) {
    await updateAccount(changes);
    listeners.forEach(listener => listener());
  }

  async function requestAccount() {
    const {delayMs, isStoreReachable} = simulationStore.getState();
    if (delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
    if (!isStoreReachable) {
      throw new BillingError('storeFailure', 'Simulated unreachable store');
    }
    return readAccount();
  }

  function getPurchaseChanges(plan, account) {
    const inTrial = getTrialDayCount(plan, account) > 0;
    const subscription = createSubscription({...plan, inTrial});
    // As in the real stores, a plan change keeps the subscriber's identity.
    subscription.subscriberId =
      account.subscription?.subscriberId ?? subscription.subscriberId;
    return {
      ...NEW_ACCOUNT,
      subscription,
      isTrialUsed: account.isTrialUsed || inTrial,
    };
  }

  return {
    async getOffers() {
      const account = await requestAccount();
      return Object.values(PRODUCTS).map(plan => ({
        ...plan,
        displayPrice: `$${PRICES[plan.tier][plan.period]}`,
        trialDayCount: getTrialDayCount(plan, account),
      }));
    },

    async purchase(tier, period) {
      const account = await requestAccount();
      switch (simulationStore.getState().purchaseOutcome) {
        case 'cancel':
          throw new BillingError('cancelled', 'Simulated cancellation');
        case 'failure':
          throw new BillingError('storeFailure', 'Simulated failed payment');
        case 'pending':
          await updateAccount({pendingPlan: {tier, period}});
          throw new BillingError('pending', 'Simulated pending payment');
      }
      // Only a higher tier starts at once; another change waits for the renewal.
      if (compareTiers(tier, getAccountEntitlement(account).tier) <= 0) {
        return getAccountEntitlement(account);
      }
      return getAccountEntitlement(
        await updateAccount(getPurchaseChanges({tier, period}, account)),
      );
    },

    async restore() {
      await requestAccount();
      return getAccountEntitlement(
        await updateAccount({isRestoreRequired: false}),
      );
    },

    getEntitlement: async () => getAccountEntitlement(await requestAccount()),

    getPurchaseProof: async () =>
      getAccountEntitlement(await readAccount()).proof,

    /** Stands in for the store's page by turning renewal off, or on again. */
    async manage() {
      const {subscription} = await requestAccount();
      await publishUpdate({
        subscription: subscription && {
          ...subscription,
          willRenew: !subscription.willRenew,
        },
      });
    },

    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    // The members below control the simulation.
    simulationStore,

    /** Starts a new account with plan ({tier, period, inTrial}), or with null. */
    setSubscription: plan =>
      publishUpdate({
        ...NEW_ACCOUNT,
        subscription: plan && createSubscription(plan),
        isTrialUsed: Boolean(plan?.inTrial),
      }),

    expireSubscription: () => publishUpdate({subscription: null}),

    async approvePendingPurchase() {
      const account = await readAccount();
      if (account.pendingPlan) {
        await publishUpdate(getPurchaseChanges(account.pendingPlan, account));
      }
    },

    /** Hides the subscription until restore, as a device without its purchases does. */
    requireRestore: () => updateAccount({isRestoreRequired: true}),
  };
}
