import {mergeStoreResult} from '../../domain/entitlement.js';
import {validateCoachUsageUpdate} from '../records/validators.generated.js';

function isValidUsageEntry([key, value]) {
  return value !== undefined && validateCoachUsageUpdate({[key]: value});
}

export function createEntitlementSlice(set, get) {
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  function applyInOrder(storeResult, sequenceNumber) {
    if (sequenceNumber > appliedSequenceNumber) {
      appliedSequenceNumber = sequenceNumber;
      const checkedAt = new Date().toISOString();
      set({
        entitlement: mergeStoreResult(
          get().entitlement,
          storeResult,
          checkedAt,
        ),
      });
    }
  }

  return {
    /**
     * Caches billing's entitlement unless a newer one arrived meanwhile.
     * Rejects, with the cache unchanged, if the store fails.
     */
    async checkEntitlement(billing) {
      const sequenceNumber = ++lastSequenceNumber;
      applyInOrder(await billing.getEntitlement(), sequenceNumber);
    },

    /** Caches the result of a purchase or restore, superseding checks in flight. */
    applyStoreResult(storeResult) {
      applyInOrder(storeResult, ++lastSequenceNumber);
    },

    /** Merges the valid coachUsageSchema keys of usage; checkedAt is unchanged. */
    applyCoachUsage(usage) {
      const {entitlement} = get();
      if (entitlement) {
        const validEntries = Object.entries(usage).filter(isValidUsageEntry);
        set({
          entitlement: {...entitlement, ...Object.fromEntries(validEntries)},
        });
      }
    },
  };
}
