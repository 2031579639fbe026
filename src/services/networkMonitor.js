import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import {AppState} from 'react-native';
import {createStore} from 'zustand';

/** Returns a zustand store of {isOnline}. An unknown state counts as online. */
export function createNetworkMonitor() {
  const monitor = createStore(() => ({isOnline: true}));
  const applyNetworkState = ({isConnected, isInternetReachable}) =>
    monitor.setState({
      isOnline: isConnected !== false && isInternetReachable !== false,
    });

  let eventCount = 0;

  function queryNetworkState() {
    const initialEventCount = eventCount;
    getNetworkStateAsync().then(
      networkState =>
        eventCount === initialEventCount && applyNetworkState(networkState),
      error => console.warn(`getNetworkStateAsync failed: ${error.message}`),
    );
  }

  addNetworkStateListener(networkState => {
    eventCount += 1;
    applyNetworkState(networkState);
  });
  // Android reports no network to an app that it blocks in the background, and
  // expo-network emits no event when the block ends.
  AppState.addEventListener(
    'change',
    appState => appState === 'active' && queryNetworkState(),
  );
  queryNetworkState();
  return monitor;
}
