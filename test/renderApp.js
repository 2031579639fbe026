import {act, render, screen, userEvent} from '@testing-library/react-native';
import {AppState} from 'react-native';
import App from '../App.js';
import {seedStorage} from '../dev/seeds/seedStorage.js';
import {createTestServices} from './createTestServices.js';
import {loadStore} from './loadStore.js';

// A Monday. The suite runs on fake timers, which start here.
const START_TIME = new Date(2027, 2, 1, 9);

const appStateListeners = new Set();

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME});
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});

export function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Emits "active", "inactive" or "background". */
export function setAppState(appState) {
  return act(async () =>
    [...appStateListeners].forEach(listener => listener(appState)),
  );
}

export async function launchApp(services) {
  render(<App services={services} />);
  await advanceTime(0);
  const user = userEvent.setup();
  return {
    user,
    services,
    pressButton: async name =>
      user.press(await screen.findByRole('button', {name})),
    /** Reads the records from storage, as the next launch would. */
    readStoredState: async () => (await loadStore(services.storage)).getState(),
    async restartApp() {
      screen.unmount();
      await advanceTime(0);
      await launchApp(services);
    },
  };
}

/** Launches the real App for an onboarded learner; see seedStorage for the options. */
export async function renderApp({
  services = createTestServices(),
  ...seedOptions
} = {}) {
  await seedStorage(services, seedOptions);
  return launchApp(services);
}
