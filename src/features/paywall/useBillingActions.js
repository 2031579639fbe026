import {useRef, useState} from 'react';
import {useServices} from '../../services/ServicesContext.js';
import {useStoreApi} from '../../store/StoreContext.js';
import {BILLING_NOTICES, getActivePlanNotice} from './billingNotices.js';

function getErrorNotice(error, actionName) {
  if (error.reason === 'cancelled') {
    return null;
  }
  if (error.reason === 'pending') {
    return BILLING_NOTICES.pending;
  }
  console.warn(`billing.${actionName} failed: ${error.message}`);
  return actionName === 'purchase'
    ? BILLING_NOTICES.purchaseFailure
    : BILLING_NOTICES.storeFailure;
}

/**
 * Runs one store request at a time. activeAction is "purchase", "restore",
 * "manage" or null, and notice holds the Notice props of the last outcome.
 * scheduledPlan is the {tier, period} that a purchase deferred to the renewal, or null.
 */
export function useBillingActions() {
  const {billing, networkMonitor} = useServices();
  const {applyStoreResult} = useStoreApi().getState();
  const [activeAction, setActiveAction] = useState(null);
  const [notice, setNotice] = useState(null);
  const [scheduledPlan, setScheduledPlan] = useState(null);
  // The second press of a double tap can arrive before the next render.
  const isRunningRef = useRef(false);

  async function runAction(actionName, requestNotice) {
    if (isRunningRef.current) {
      return;
    }
    if (!networkMonitor.getState().isOnline) {
      setNotice(BILLING_NOTICES.offline);
      return;
    }
    isRunningRef.current = true;
    setActiveAction(actionName);
    setNotice(null);
    setNotice(
      await requestNotice().catch(error => getErrorNotice(error, actionName)),
    );
    setActiveAction(null);
    isRunningRef.current = false;
  }

  return {
    activeAction,
    notice,
    scheduledPlan,

    purchasePlan: ({tier, period}) =>
      runAction('purchase', async () => {
        const entitlement = await billing.purchase(tier, period);
        applyStoreResult(entitlement);
        const isActive =
          entitlement.tier === tier && entitlement.period === period;
        setScheduledPlan(isActive ? null : {tier, period});
        return isActive
          ? getActivePlanNotice(tier)
          : BILLING_NOTICES.changeScheduled;
      }),

    restorePurchases: () =>
      runAction('restore', async () => {
        const entitlement = await billing.restore();
        applyStoreResult(entitlement);
        return entitlement.tier === 'free'
          ? BILLING_NOTICES.nothingToRestore
          : getActivePlanNotice(entitlement.tier);
      }),

    manageSubscription: () =>
      runAction('manage', async () => {
        await billing.manage();
        return null;
      }),
  };
}
