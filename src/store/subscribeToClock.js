import {AppState} from 'react-native';

const CLOCK_INTERVAL_MS = 30 * 1000;

/** Calls onChange periodically and on each app state change, until unsubscribed. */
export function subscribeToClock(onChange) {
  const timer = setInterval(onChange, CLOCK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
