import {fireEvent, screen} from '@testing-library/react-native';
import {answerLesson} from '../../../dev/seeds/answerLesson.js';
import {createTestServices} from '../../../test/createTestServices.js';
import {advanceTime, renderApp} from '../../../test/renderApp.js';
import {getPlanSummary} from './planSummary.js';

const LESSON_ID = 'finance-a1-1';

async function openSettings(options) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', {name: 'Settings'}));
  return app;
}

test('the daily goal is stored', async () => {
  const {user, readStoredState} = await openSettings();

  await user.press(screen.getByRole('radio', {name: '20 minutes a day'}));

  expect((await readStoredState()).settings.dailyGoalMin).toBe(20);
});

test('a phone has no handwriting toggle', async () => {
  await openSettings();

  expect(screen.queryByText('Handwriting')).toBeNull();
});

test('a tablet without handwriting input has no handwriting toggle', async () => {
  const services = createTestServices({isTablet: true});
  services.handwritingRecognizer.simulationStore.setState({inputType: 'none'});

  await openSettings({services});

  expect(screen.queryByText('Handwriting')).toBeNull();
});

test('a tablet stores the handwriting toggle', async () => {
  const services = createTestServices({isTablet: true});
  const {readStoredState} = await openSettings({services});

  fireEvent(screen.getByLabelText('Handwriting'), 'valueChange', false);
  await advanceTime(0);

  expect((await readStoredState()).settings.handwritingOn).toBe(false);
});

test('canceling in the store turns the renewal date into an end date', async () => {
  const {pressButton} = await openSettings({tier: 'pro'});
  expect(screen.getByText('Renews on April 1, 2027')).toBeOnTheScreen();

  await pressButton('Manage subscription');

  expect(await screen.findByText('Ends on April 1, 2027')).toBeOnTheScreen();
});

test('restoring offline asks for a connection', async () => {
  const services = createTestServices({isOnline: false});
  const {pressButton} = await openSettings({services});

  await pressButton('Restore purchases');

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('a failed restore says so and keeps the plan', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const {pressButton, services, readStoredState} = await openSettings({
    tier: 'pro',
  });
  services.billing.simulationStore.setState({isStoreReachable: false});

  await pressButton('Restore purchases');

  expect(screen.getByText('We can’t reach the store')).toBeOnTheScreen();
  expect((await readStoredState()).entitlement.tier).toBe('pro');
});

test('coach consent can be withdrawn', async () => {
  const {pressButton, readStoredState} = await openSettings({
    seed: store => store.getState().setConsentedProvider('Example AI'),
  });

  await pressButton(/^Stop sharing.*Example AI$/);

  expect((await readStoredState()).settings.consentedProviderName).toBeNull();
});

test('Credits say how the lessons and the audio were made', async () => {
  const {pressButton} = await openSettings();

  await pressButton('Credits');

  expect(screen.getByText(/AI model wrote.*synthesized/)).toBeOnTheScreen();
});

describe('reset', () => {
  let app;

  beforeEach(async () => {
    app = await openSettings({
      // Offline, the entitlement cannot come back from the store.
      services: createTestServices({isOnline: false}),
      tier: 'pro',
      seed: store => answerLesson(store, LESSON_ID, 3),
    });
    await app.pressButton('Reset progress');
  });

  test('deletes nothing without confirmation', async () => {
    await app.pressButton('Keep my progress');

    expect((await app.readStoredState()).lessonsById).toHaveProperty(LESSON_ID);
  });

  test('returns to onboarding with the same deviceId and entitlement', async () => {
    const {settings, entitlement} = await app.readStoredState();

    await app.pressButton('Delete my progress');

    expect(await screen.findByText('What do you work in?')).toBeOnTheScreen();
    const state = await app.readStoredState();
    expect(state.lessonsById).toEqual({});
    expect(state.settings.deviceId).toBe(settings.deviceId);
    expect(state.entitlement).toEqual(entitlement);
  });

  test('says so when it cannot start', async () => {
    app.services.storage.shouldFail = methodName => methodName === 'setItem';

    await app.pressButton('Delete my progress');

    expect(screen.getByText(/^Nothing was deleted/)).toBeOnTheScreen();
  });
});

test.each([
  [{inTrial: true}, 'proAI', 'Free until March 4, 2027, then renews'],
  [{inTrial: true, willRenew: false}, 'proAI', 'Ends on March 4, 2027'],
  [{expiresAt: null}, 'proAI', 'Renews automatically'],
  [{expiresAt: null, willRenew: false}, 'proAI', 'Will not renew'],
  [{expiresAt: '2027-02-27T12:00:00'}, 'proAI', 'Waiting for news'],
  [{}, 'free', 'We need to check your Pro + AI plan'],
])(
  'the plan with %j at effective tier %s reads "%s"',
  (overrides, tier, expectedText) => {
    const entitlement = {
      tier: 'proAI',
      period: 'year',
      expiresAt: '2027-03-04T12:00:00',
      willRenew: true,
      ...overrides,
    };

    const {detail} = getPlanSummary({
      entitlement,
      tier,
      currentTime: '2027-03-01T12:00:00',
    });

    expect(detail).toContain(expectedText);
  },
);
