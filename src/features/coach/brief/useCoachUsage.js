import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useServices} from '../../../services/ServicesContext.js';
import {useIsOnline} from '../../../services/useIsOnline.js';
import {useAppStore} from '../../../store/StoreContext.js';
import {OFFLINE_PROBLEM} from '../ProblemNotice.js';
import {useCoachRequest} from '../useCoachRequest.js';

/** Fetches the allowance and the provider's name on focus and on reconnection. */
export function useCoachUsage() {
  const {coachClient} = useServices();
  const applyCoachUsage = useAppStore(state => state.applyCoachUsage);
  const isOnline = useIsOnline();
  const {problem, sendRequest} = useCoachRequest();
  const [usage, setUsage] = useState(null);

  const fetchUsage = useCallback(() => {
    if (isOnline) {
      sendRequest(coachClient.fetchUsage, {
        onResponse(response) {
          applyCoachUsage(response);
          setUsage(response);
        },
      });
    }
  }, [applyCoachUsage, coachClient, isOnline, sendRequest]);
  useFocusEffect(fetchUsage);

  return {usage, problem: isOnline ? problem : OFFLINE_PROBLEM, fetchUsage};
}
