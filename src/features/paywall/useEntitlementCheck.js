import {useCallback, useEffect} from 'react';
import {useServices} from '../../services/ServicesContext.js';
import {useIsOnline} from '../../services/useIsOnline.js';
import {useAppStore} from '../../store/StoreContext.js';

/** Checks the entitlement on mount and on reconnect, and returns the check. */
export function useEntitlementCheck() {
  const {billing} = useServices();
  const isOnline = useIsOnline();
  const checkEntitlement = useAppStore(state => state.checkEntitlement);

  const runCheck = useCallback(() => {
    // Offline, the stores answer from their own caches, which proves nothing new.
    if (isOnline) {
      checkEntitlement(billing).catch(error =>
        console.warn(`checkEntitlement failed: ${error.message}`),
      );
    }
  }, [billing, checkEntitlement, isOnline]);

  useEffect(runCheck, [runCheck]);
  return runCheck;
}
