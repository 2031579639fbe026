import {getEffectiveTier} from '../domain/entitlement.js';
import {useAppStore} from './StoreContext.js';

export function useTier() {
  return useAppStore(state =>
    getEffectiveTier(state.entitlement, new Date().toISOString()),
  );
}
