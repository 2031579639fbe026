import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import {createStore} from 'zustand';

/** Returns a zustand store of {isOnline}. An unknown state counts as online. */
export function createNetworkMonitor() {
  const monitor = createStore(() => ({isOnline: true}));
  const applyNetworkState = ({isConnected, isInternetReachable}) =>
    monitor.setState({
      isOnline: isConnected !== false && isInternetReachable !== false,
    });

  let hasReceivedEvent = false;
  addNetworkStateListener(networkState => {
    hasReceivedEvent = true;
    applyNetworkState(networkState);
  });
  getNetworkStateAsync().then(
    networkState => !hasReceivedEvent && applyNetworkState(networkState),
    error => console.warn(`getNetworkStateAsync failed: ${error.message}`),
  );
  return monitor;
}
