import {useAppStore} from '../../store/StoreContext.js';

/** Returns the stored session of a case, or undefined before its first start. */
export function useCoachSession(caseId) {
  return useAppStore(state => state.coachSessionsByCaseId[caseId]);
}
