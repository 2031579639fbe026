import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {getLocalDate} from '../domain/localDate.js';

const DATE_CHECK_INTERVAL_MS = 30 * 1000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, DATE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the local date, and follows midnight and time-zone changes. */
export function useTodayDate() {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(Date.now()));
}
