import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../../services/ServicesContext.js';
import {useEntitlementCheck} from './useEntitlementCheck.js';

// Retries a failed check, and keeps the cache fresh in an app that stays open.
const RECHECK_INTERVAL_MS = 15 * 60 * 1000;

/** Checks the entitlement at launch, on reconnect, on foreground and on store updates. */
const EntitlementSync = () => {
  const {billing} = useServices();
  const runCheck = useEntitlementCheck();

  useEffect(() => {
    const timer = setInterval(runCheck, RECHECK_INTERVAL_MS);
    const unsubscribeFromStore = billing.subscribeToUpdates(runCheck);
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => appState === 'active' && runCheck(),
    );
    return () => {
      clearInterval(timer);
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [billing, runCheck]);

  return null;
};

export default EntitlementSync;
