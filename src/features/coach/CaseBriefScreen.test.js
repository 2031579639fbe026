import {screen} from '@testing-library/react-native';
import {PROVIDER_NAME} from '../../../test/fakes/FakeCoachClient.js';
import {
  CALL_CASE,
  CHAT_CASE,
  renderCoachCase,
} from '../../../test/renderCoachCase.js';

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const getButton = name => screen.getByRole('button', {name});

test('a Pro learner gets the upsell and no request is sent', async () => {
  const {coachClient, openCase} = await renderCoachCase(CHAT_CASE, {
    tier: 'pro',
  });

  await openCase();

  expect(getButton('Get Pro + AI')).toBeOnTheScreen();
  expect(coachClient.getRequests('fetchUsage')).toEqual([]);
});

test.each([null, 'Previous Provider'])(
  'with consent for %s, the chat starts only after consent for the current provider',
  async consentedProviderName => {
    const {coachClient, startSession, pressButton} = await renderCoachCase(
      CHAT_CASE,
      {consentedProviderName},
    );

    await startSession();
    expectText(new RegExp(PROVIDER_NAME));
    expect(coachClient.getRequests('startChat')).toEqual([]);

    await pressButton('Agree and start');
    expectText(CHAT_CASE.initialMessage);
  },
);

test('a used allowance shows the renewal date and disables Start', async () => {
  const {coachClient, openCase} = await renderCoachCase(CHAT_CASE);
  coachClient.setUsage({chatsUsed: 40});

  await openCase();

  expectText('You get new chats on March 20.');
  expect(getButton('Start')).toBeDisabled();
});

test('the last chat of a cycle can be started again after leaving it while it connects', async () => {
  const {coachClient, openCase, pressButton} = await renderCoachCase(CHAT_CASE);
  await openCase();
  coachClient.setDelay(5000);
  await pressButton('Start');
  await pressButton('Back');
  coachClient.setDelay(0);
  coachClient.setUsage({chatsUsed: 40});

  await openCase();

  expect(getButton('Start')).toBeEnabled();
});

test('Retry enables Start once the server is reachable', async () => {
  const {coachClient, openCase, pressButton} = await renderCoachCase(CHAT_CASE);
  coachClient.failRequests('fetchUsage', 'unreachable');
  await openCase();
  expect(getButton('Start')).toBeDisabled();

  await pressButton('Retry');

  expect(getButton('Start')).toBeEnabled();
});

test('a denied microphone links to the settings and opens no call', async () => {
  const {coachClient, services, startSession, pressButton} =
    await renderCoachCase(CALL_CASE);
  services.microphone.setPermission('denied');

  await startSession();
  await pressButton('Open settings');

  expect(services.device.openSystemSettings).toHaveBeenCalled();
  expect(coachClient.calls).toEqual([]);
});
