import {useEffect, useState} from 'react';
import {useServices} from '../../services/ServicesContext.js';
import {useIsOnline} from '../../services/useIsOnline.js';

const LOADING_STATE = {status: 'loading', offers: []};

/** Loads the store's offers. status is "offline", "loading", "failed" or "ready". */
export function useOffers() {
  const {billing} = useServices();
  const isOnline = useIsOnline();
  const [state, setState] = useState(LOADING_STATE);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    let isCurrent = true;
    billing.getOffers().then(
      offers => isCurrent && setState({status: 'ready', offers}),
      error => {
        console.warn(`billing.getOffers failed: ${error.message}`);
        if (isCurrent) {
          setState({status: 'failed', offers: []});
        }
      },
    );
    return () => {
      isCurrent = false;
      setState(LOADING_STATE);
    };
  }, [billing, isOnline, retryCount]);

  return {
    status: isOnline ? state.status : 'offline',
    offers: state.offers,
    reloadOffers: () => setRetryCount(retryCount + 1),
  };
}
