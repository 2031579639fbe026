import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestServices} from '../../../test/createTestServices.js';
import {advanceTime, renderApp} from '../../../test/renderApp.js';

const TRIAL_LABEL = 'Start 3-day free trial';

let services;

function setSimulation(simulation) {
  services.billing.simulationStore.setState(simulation);
}

function getButton(name) {
  return screen.getByRole('button', {name});
}

async function pressRadio(name) {
  fireEvent.press(screen.getByRole('radio', {name}));
  await advanceTime(0);
}

async function pressLockedLesson(user) {
  await user.press(screen.getAllByLabelText(/, Locked$/)[0]);
  await advanceTime(0);
}

async function openFromLockedLesson() {
  const app = await renderApp({services});
  await pressLockedLesson(app.user);
  return app;
}

async function openFromSettings(tier) {
  const app = await renderApp({services, tier});
  await app.user.press(screen.getByRole('tab', {name: 'Settings'}));
  await app.pressButton(/^(Add the AI coach|Change plan)$/);
  await advanceTime(0);
  return app;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  services = createTestServices();
});

test('a purchase leads to the lesson that was tapped', async () => {
  const {pressButton} = await openFromLockedLesson();

  await pressButton(TRIAL_LABEL);
  await pressButton('Continue');

  expect(await screen.findByLabelText('Repeat this step')).toBeOnTheScreen();
});

test('the weekly plan has weekly allowances and no trial', async () => {
  await openFromLockedLesson();

  await pressRadio('Weekly');

  expect(screen.getByText('60 call minutes a week')).toBeOnTheScreen();
  expect(getButton('Get Pro + AI')).toBeEnabled();
});

test('a used trial is not offered again', async () => {
  const {user} = await renderApp({services});
  await act(async () => {
    await services.billing.purchase('proAI', 'year');
    await services.billing.expireSubscription();
  });

  await pressLockedLesson(user);

  expect(await screen.findByText('Get Pro + AI')).toBeOnTheScreen();
});

test('a double tap starts one purchase', async () => {
  await openFromLockedLesson();
  const purchase = jest.spyOn(services.billing, 'purchase');
  const button = getButton(TRIAL_LABEL);

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a canceled purchase shows no message', async () => {
  setSimulation({purchaseOutcome: 'cancel'});
  const {pressButton} = await openFromLockedLesson();

  await pressButton(TRIAL_LABEL);

  expect(screen.queryByText(/couldn’t|can’t/)).toBeNull();
  expect(getButton(TRIAL_LABEL)).toBeEnabled();
});

test('a failed purchase says so and grants nothing', async () => {
  setSimulation({purchaseOutcome: 'failure'});
  const {pressButton, readStoredState} = await openFromLockedLesson();

  await pressButton(TRIAL_LABEL);

  expect(
    screen.getByText('We couldn’t finish your purchase'),
  ).toBeOnTheScreen();
  expect((await readStoredState()).entitlement.tier).toBe('free');
});

test('a pending purchase unlocks the plan only when it is approved', async () => {
  setSimulation({purchaseOutcome: 'pending'});
  const {pressButton} = await openFromLockedLesson();
  await pressButton(TRIAL_LABEL);
  expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

  await act(() => services.billing.approvePendingPurchase());

  expect(screen.getByText('Welcome to Pro + AI')).toBeOnTheScreen();
});

test('Restore says when there is no plan', async () => {
  const {pressButton} = await openFromLockedLesson();

  await pressButton('Restore');

  expect(screen.getByText('No plan to restore')).toBeOnTheScreen();
});

test('nothing can be bought before the prices load', async () => {
  const {user} = await renderApp({services});
  setSimulation({delayMs: 5000});

  await pressLockedLesson(user);

  expect(getButton('Getting prices…')).toBeDisabled();
});

test('Try again loads the plans after a store error', async () => {
  const {user, pressButton} = await renderApp({services});
  setSimulation({isStoreReachable: false});
  await pressLockedLesson(user);
  await screen.findByText('The plans didn’t load');
  setSimulation({isStoreReachable: true});

  await pressButton('Try again');

  expect(await screen.findByText(TRIAL_LABEL)).toBeOnTheScreen();
});

test('the plans load by themselves on reconnect', async () => {
  services.networkMonitor.setState({isOnline: false});
  await openFromLockedLesson();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await act(async () => services.networkMonitor.setState({isOnline: true}));

  expect(getButton(TRIAL_LABEL)).toBeEnabled();
});

test('a plan that the store withholds is not offered', async () => {
  jest
    .spyOn(services.billing, 'getOffers')
    .mockResolvedValue([
      {tier: 'pro', period: 'month', displayPrice: '$7.99', trialDayCount: 0},
    ]);

  await openFromLockedLesson();

  expect(screen.queryByText('Pro + AI')).toBeNull();
  expect(getButton('Get Pro')).toBeEnabled();
});

test('a Pro learner upgrades to Pro + AI', async () => {
  const {pressButton} = await openFromSettings('pro');

  await pressButton('Upgrade to Pro + AI');

  expect(screen.getByText('Welcome to Pro + AI')).toBeOnTheScreen();
});

test('the current plan is managed, not bought again', async () => {
  await openFromSettings('proAI');

  expect(screen.getByText('This is your current plan.')).toBeOnTheScreen();
  expect(getButton('Manage subscription')).toBeEnabled();
});

test('a downgrade keeps Pro + AI until the renewal', async () => {
  const {pressButton, readStoredState} = await openFromSettings('proAI');
  await pressRadio(/^Pro,/);

  await pressButton('Change plan');

  expect(screen.getByText('Your plan will change')).toBeOnTheScreen();
  expect((await readStoredState()).entitlement.tier).toBe('proAI');
});

test('Done closes the Paywall after a scheduled plan change', async () => {
  const {pressButton} = await openFromSettings('proAI');
  await pressRadio(/^Pro,/);
  await pressButton('Change plan');

  await pressButton('Done');

  expect(screen.queryByText('Your plan will change')).toBeNull();
});

test('a plan that expired since the last check can be bought again', async () => {
  // Without store updates, only opening the Paywall reveals the expiry.
  jest.spyOn(services.billing, 'subscribeToUpdates').mockReturnValue(() => {});
  const {user, pressButton} = await renderApp({services, tier: 'proAI'});
  await services.billing.expireSubscription();
  await user.press(screen.getByRole('tab', {name: 'Settings'}));
  await pressButton('Change plan');

  await pressButton('Get Pro + AI');

  expect(screen.getByText('Welcome to Pro + AI')).toBeOnTheScreen();
});

test('Terms opens from the Paywall', async () => {
  const {pressButton} = await openFromLockedLesson();

  await pressButton('Terms');

  expect(screen.getByText('Payment and renewal')).toBeOnTheScreen();
});
