import {useAppStore} from './StoreContext.js';

/** Tells whether every record is loaded. Until then the store has Home's only, and saves nothing. */
export function useIsHydrated() {
  return useAppStore(state => state.hydrationStatus === 'ready');
}
