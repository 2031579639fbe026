import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext.js';
import {createRequestTracker} from './createRequestTracker.js';

/** Returns {isPending, problem, sendRequest}; unmounting cancels the request. */
export function useCoachRequest() {
  const {billing} = useServices();
  const [tracker] = useState(() => createRequestTracker(billing));
  useEffect(() => tracker.cancelRequest, [tracker]);
  return {...useStore(tracker.statusStore), sendRequest: tracker.sendRequest};
}
