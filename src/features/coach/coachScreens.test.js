import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  CHAT_REPLY,
  PROVIDER_NAME,
} from '../../../test/fakes/FakeCoachClient.js';
import {advanceTime, setAppState} from '../../../test/renderApp.js';
import {
  CALL_CASE,
  CHAT_CASE,
  renderCoachCase,
} from '../../../test/renderCoachCase.js';

const MESSAGE = 'The hotel costs too much.';
const SCORE_LABEL = 'Score: 82 out of 100';

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const getButton = name => screen.getByRole('button', {name});

async function renderStartedSession(coachCase) {
  const app = await renderCoachCase(coachCase);
  await app.startSession();
  return app;
}

async function renderAnsweredCall() {
  const app = await renderStartedSession(CALL_CASE);
  const [call] = app.coachClient.calls;
  await act(async () => call.emitReply(CALL_CASE.initialMessage));
  await act(async () => app.services.audioPlayer.stop());
  return {...app, call};
}

describe('Case brief', () => {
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

  test('Retry enables Start once the server is reachable', async () => {
    const {coachClient, openCase, pressButton} =
      await renderCoachCase(CHAT_CASE);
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
});

describe('chat', () => {
  test('a target word is ticked when the learner uses an inflection of it', async () => {
    const {sendMessage} = await renderStartedSession(CHAT_CASE);

    await sendMessage(MESSAGE);

    expect(screen.getByLabelText('cost, used')).toBeOnTheScreen();
    expect(screen.queryByLabelText('budget, used')).toBeNull();
  });

  test('leaving keeps the chat, which continues without a retry', async () => {
    const app = await renderStartedSession(CHAT_CASE);
    await app.sendMessage(MESSAGE);

    await app.pressButton('Back');
    await app.restartApp();
    await app.openCase();
    await app.pressButton('Continue');

    expectText(MESSAGE);
    const {coachSessionsByCaseId} = await app.readStoredState();
    expect(coachSessionsByCaseId[CHAT_CASE.id].retryCount).toBe(0);
  });

  test('a killed app reopens the chat as failed, with its unsent message', async () => {
    const app = await renderStartedSession(CHAT_CASE);
    await app.typeMessage(MESSAGE);

    await app.restartApp();
    await app.openCase();
    expectText('Your conversation is saved. This retry is free.');

    await app.pressButton('Try again');
    expect(screen.getByLabelText('Write your reply')).toHaveDisplayValue(
      MESSAGE,
    );
  });

  test('a reply that takes 15 s shows "Still connecting…" with Retry', async () => {
    const {coachClient, sendMessage, pressButton} =
      await renderStartedSession(CHAT_CASE);
    coachClient.setDelay(60 * 1000);
    await sendMessage(MESSAGE);
    await advanceTime(15 * 1000);
    expectText('Still connecting…');

    coachClient.setDelay(0);
    await pressButton('Retry');

    expectText(CHAT_REPLY);
  });

  test('after the twelfth turn the last reply stays until the learner opens the Result', async () => {
    const {sendMessage, pressButton} = await renderStartedSession(CHAT_CASE);
    for (let turnIndex = 0; turnIndex < 12; turnIndex += 1) {
      await sendMessage(MESSAGE);
    }
    expect(screen.queryByLabelText('Write your reply')).toBeNull();

    await pressButton('See my result');

    expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  });

  test('End asks about an unsent message and then includes it', async () => {
    const {coachClient, typeMessage, pressButton} =
      await renderStartedSession(CHAT_CASE);
    await typeMessage(MESSAGE);

    await pressButton('End');
    await pressButton('Send it and end');

    const [[session]] = coachClient.getRequests('requestResult');
    expect(session.turns.at(-1).text).toBe(MESSAGE);
  });

  test('End without a learner turn returns to the brief', async () => {
    const {pressButton} = await renderStartedSession(CHAT_CASE);

    await pressButton('End');

    expect(getButton('Start')).toBeEnabled();
  });

  test('a turn refused for its plan is resent on return from the Paywall', async () => {
    const {coachClient, sendMessage, pressButton} =
      await renderStartedSession(CHAT_CASE);
    coachClient.failRequests('sendChatTurn', 'purchase_expired');
    await sendMessage(MESSAGE);

    await pressButton('See plans');
    await pressButton('Close');

    expectText(CHAT_REPLY);
  });

  test('a reported message is sent to the server', async () => {
    const {coachClient, pressButton} = await renderStartedSession(CHAT_CASE);

    await pressButton('Report this message');
    await pressButton('Send report');

    const [[, text]] = coachClient.getRequests('reportMessage');
    expect(text).toBe(CHAT_CASE.initialMessage);
    expectText('Thanks. We got your report.');
  });
});

describe('call', () => {
  test('a screen reader starts and ends a turn with two activations', async () => {
    const {call} = await renderAnsweredCall();
    const event = {nativeEvent: {actionName: 'activate'}};

    fireEvent(getButton('Hold to talk'), 'accessibilityAction', event);
    fireEvent(getButton('Let go to send'), 'accessibilityAction', event);
    await advanceTime(200);

    expect(call.connection.endTurn).toHaveBeenCalledTimes(1);
  });

  test('backgrounding closes the call and offers the free retry', async () => {
    const {call} = await renderAnsweredCall();

    await setAppState('background');

    expect(call.isClosed()).toBe(true);
    expectText('Your conversation is saved. This retry is free.');
  });

  test('a network loss closes the call and disables Retry', async () => {
    const {call, services} = await renderAnsweredCall();

    await act(async () => services.networkMonitor.setState({isOnline: false}));

    expect(call.isClosed()).toBe(true);
    expect(getButton('Retry')).toBeDisabled();
  });

  test('Android’s back button asks before it ends the call', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const {call} = await renderAnsweredCall();
    const [, handleBackPress] = addListenerSpy.mock.lastCall;

    await act(async () => handleBackPress());

    expectText('End the call?');
    expect(call.isClosed()).toBe(false);
  });

  test('a call without a learner turn returns to the brief and says why', async () => {
    const {call} = await renderAnsweredCall();
    await advanceTime(1000);

    await act(async () => call.endCall('silenceTimeout'));

    expectText('We didn’t hear you in that call. You can start again.');
  });

  test('a socket that closes during scoring is scored over HTTP', async () => {
    const {call, pressButton} = await renderAnsweredCall();
    await act(async () => call.emit('userTranscript', {text: MESSAGE}));
    await pressButton('Hang up');

    await act(async () => call.dropConnection());

    expect(await screen.findByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  });
});

describe('Result', () => {
  test('a failed evaluation can be requested again', async () => {
    const {coachClient, sendMessage, pressButton} =
      await renderStartedSession(CHAT_CASE);
    await sendMessage(MESSAGE);
    coachClient.failRequests('requestResult', 'evaluation_failed');
    await pressButton('End');

    await pressButton('Get my score');

    expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  });

  test('a finished case opens offline after the plan has lapsed', async () => {
    const app = await renderStartedSession(CHAT_CASE);
    await app.sendMessage(MESSAGE);
    await app.pressButton('End');
    await act(() => app.services.billing.setSubscription(null));
    await act(async () =>
      app.services.networkMonitor.setState({isOnline: false}),
    );
    await app.restartApp();

    await app.openCase();

    expect((await app.readStoredState()).entitlement.tier).toBe('free');
    expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  });
});
