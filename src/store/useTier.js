import {useCallback, useSyncExternalStore} from 'react';
import {getEffectiveTier} from '../domain/entitlement.js';
import {useStoreApi} from './StoreContext.js';
import {subscribeToClock} from './subscribeToClock.js';

/** Returns the effective tier, which also changes when the cache becomes stale. */
export function useTier() {
  const store = useStoreApi();
  const subscribe = useCallback(
    onChange => {
      const unsubscribeFromStore = store.subscribe(onChange);
      const unsubscribeFromClock = subscribeToClock(onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromClock();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () =>
    getEffectiveTier(store.getState().entitlement, new Date().toISOString()),
  );
}
