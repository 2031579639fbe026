import {act, renderHook} from '@testing-library/react-native';
import {seedStorage} from '../../../dev/seeds/seedStorage.js';
import {createTestServices} from '../../../test/createTestServices.js';
import {loadStore} from '../../../test/loadStore.js';
import {advanceTime, setAppState} from '../../../test/renderApp.js';
import {ServicesContext} from '../../services/ServicesContext.js';
import {StoreContext} from '../../store/StoreContext.js';
import {useTier} from '../../store/useTier.js';
import EntitlementSync from './EntitlementSync.js';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

let services;

function shiftClock(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
}

function setOnline(isOnline) {
  return act(async () => services.networkMonitor.setState({isOnline}));
}

function setStoreReachable(isStoreReachable) {
  services.billing.simulationStore.setState({isStoreReachable});
}

/** Mounts the sync; the result's current is the effective tier. */
async function renderTier() {
  const store = await loadStore(services.storage);
  const wrapper = ({children}) => (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <EntitlementSync />
        {children}
      </StoreContext>
    </ServicesContext>
  );
  const {result} = renderHook(useTier, {wrapper});
  await advanceTime(0);
  return result;
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  services = createTestServices();
  await seedStorage(services, {tier: 'pro'});
});

test('the launch check removes an expired plan', async () => {
  await services.billing.expireSubscription();

  expect((await renderTier()).current).toBe('free');
});

test('the launch check renews a stale cache', async () => {
  shiftClock(30 * DAY_MS);

  expect((await renderTier()).current).toBe('pro');
});

test('a store update applies at once', async () => {
  const tier = await renderTier();

  await act(() =>
    services.billing.setSubscription({tier: 'proAI', period: 'week'}),
  );

  expect(tier.current).toBe('proAI');
});

test('a failing store leaves the cached plan', async () => {
  await services.billing.expireSubscription();
  setStoreReachable(false);

  expect((await renderTier()).current).toBe('pro');
});

test('a failing store does not extend the 7 days', async () => {
  setStoreReachable(false);
  shiftClock(7 * DAY_MS + 1);

  expect((await renderTier()).current).toBe('free');
});

describe('after a failed check of a stale cache', () => {
  let tier;

  beforeEach(async () => {
    setStoreReachable(false);
    shiftClock(8 * DAY_MS);
    tier = await renderTier();
    setStoreReachable(true);
  });

  test('returning to the foreground unlocks the plan', async () => {
    await setAppState('active');

    expect(tier.current).toBe('pro');
  });

  test('the periodic check unlocks the plan', async () => {
    await advanceTime(15 * MINUTE_MS);

    expect(tier.current).toBe('pro');
  });
});

describe('offline', () => {
  beforeEach(() => setOnline(false));

  test('the tier falls to free while the app stays open past 7 days', async () => {
    shiftClock(7 * DAY_MS - MINUTE_MS);
    const tier = await renderTier();
    expect(tier.current).toBe('pro');

    await advanceTime(2 * MINUTE_MS);

    expect(tier.current).toBe('free');
  });

  test('a clock set back by two days locks the plan', async () => {
    const tier = await renderTier();

    shiftClock(-2 * DAY_MS);
    await setAppState('active');

    expect(tier.current).toBe('free');
  });

  test('reconnecting renews a stale cache', async () => {
    shiftClock(8 * DAY_MS);
    const tier = await renderTier();

    await setOnline(true);

    expect(tier.current).toBe('pro');
  });
});
