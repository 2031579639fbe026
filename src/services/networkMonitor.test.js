import {addNetworkStateListener, getNetworkStateAsync} from 'expo-network';
import {AppState} from 'react-native';
import {createNetworkMonitor} from './networkMonitor.js';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function setUpMonitor(initialState) {
  const initialQuery = Promise.resolve(initialState);
  getNetworkStateAsync.mockReturnValue(initialQuery);
  const monitor = createNetworkMonitor();
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return {monitor, emitState, initialQuery};
}

test.each([
  [{}, true],
  [{isConnected: true, isInternetReachable: undefined}, true],
  [{isConnected: true, isInternetReachable: false}, false],
  [{isConnected: false}, false],
])('the initial state %j gives isOnline %s', async (networkState, isOnline) => {
  const {monitor, initialQuery} = setUpMonitor(networkState);

  await initialQuery;

  expect(monitor.getState()).toEqual({isOnline});
});

test('a reconnection is reported', async () => {
  const {monitor, emitState, initialQuery} = setUpMonitor({isConnected: false});
  await initialQuery;

  emitState({isConnected: true, isInternetReachable: true});

  expect(monitor.getState().isOnline).toBe(true);
});

test('a late initial answer does not replace a newer event', async () => {
  const {monitor, emitState, initialQuery} = setUpMonitor({isConnected: true});

  emitState({isConnected: false});
  await initialQuery;

  expect(monitor.getState().isOnline).toBe(false);
});

test('a return to the foreground replaces a stale offline state', async () => {
  const {monitor, initialQuery} = setUpMonitor({isConnected: false});
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  await initialQuery;
  const foregroundQuery = Promise.resolve({isConnected: true});
  getNetworkStateAsync.mockReturnValue(foregroundQuery);

  emitAppState('active');
  await foregroundQuery;

  expect(monitor.getState().isOnline).toBe(true);
});
