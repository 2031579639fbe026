import {useSyncExternalStore} from 'react';
import {getLocalDate} from '../domain/localDate.js';
import {subscribeToClock} from './subscribeToClock.js';

/** Returns the local date, and follows midnight and time-zone changes. */
export function useTodayDate() {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(Date.now()));
}
