import {createStore} from 'zustand';
import {useDevStore} from './devStore.js';

/** Returns a network monitor that also reports offline when the dev panel says so. */
export function addNetworkOverride(networkMonitor) {
  const getState = () => ({
    isOnline:
      networkMonitor.getState().isOnline && !useDevStore.getState().isOffline,
  });
  const overriddenMonitor = createStore(getState);
  for (const source of [networkMonitor, useDevStore]) {
    source.subscribe(() => overriddenMonitor.setState(getState()));
  }
  return overriddenMonitor;
}

/** Returns service with its permission denied when the dev panel says so. */
export function addPermissionOverride(service) {
  const createOverride = methodName => async () =>
    useDevStore.getState().isPermissionDenied
      ? 'denied'
      : service[methodName]();
  return {
    ...service,
    getPermission: createOverride('getPermission'),
    requestPermission: createOverride('requestPermission'),
  };
}
