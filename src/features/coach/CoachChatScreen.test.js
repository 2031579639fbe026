import {act, screen} from '@testing-library/react-native';
import {CHAT_REPLY} from '../../../test/fakes/FakeCoachClient.js';
import {advanceTime} from '../../../test/renderApp.js';
import {CHAT_CASE, renderCoachCase} from '../../../test/renderCoachCase.js';

const MESSAGE = 'The hotel costs too much.';
const SCORE_LABEL = 'Score: 82 out of 100';

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const getButton = name => screen.getByRole('button', {name});

async function renderStartedChat() {
  const app = await renderCoachCase(CHAT_CASE);
  await app.startSession();
  return app;
}

test('a target word is ticked when the learner uses an inflection of it', async () => {
  const {sendMessage} = await renderStartedChat();

  await sendMessage(MESSAGE);

  expect(screen.getByLabelText('cost, used')).toBeOnTheScreen();
  expect(screen.queryByLabelText('budget, used')).toBeNull();
});

test('leaving keeps the chat, which continues without a retry', async () => {
  const app = await renderStartedChat();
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
  const app = await renderStartedChat();
  await app.typeMessage(MESSAGE);

  await app.restartApp();
  await app.openCase();
  expectText('Your conversation is saved. This retry is free.');

  await app.pressButton('Try again');
  expect(screen.getByLabelText('Write your reply')).toHaveDisplayValue(MESSAGE);
});

test('a reply that takes 15 s shows "Still connecting…" with Retry', async () => {
  const {coachClient, sendMessage, pressButton} = await renderStartedChat();
  coachClient.setDelay(60 * 1000);
  await sendMessage(MESSAGE);
  await advanceTime(15 * 1000);
  expectText('Still connecting…');

  coachClient.setDelay(0);
  await pressButton('Retry');

  expectText(CHAT_REPLY);
});

test('after the twelfth turn the last reply stays until the learner opens the Result', async () => {
  const {sendMessage, pressButton} = await renderStartedChat();
  for (let turnIndex = 0; turnIndex < 12; turnIndex += 1) {
    await sendMessage(MESSAGE);
  }
  expect(screen.queryByLabelText('Write your reply')).toBeNull();

  await pressButton('See my result');

  expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
});

test('End asks about an unsent message and then includes it', async () => {
  const {coachClient, typeMessage, pressButton} = await renderStartedChat();
  await typeMessage(MESSAGE);

  await pressButton('End');
  await pressButton('Send it and end');

  const [[session]] = coachClient.getRequests('requestResult');
  expect(session.turns.at(-1).text).toBe(MESSAGE);
});

test('End without a learner turn returns to the brief', async () => {
  const {pressButton} = await renderStartedChat();

  await pressButton('End');

  expect(getButton('Start')).toBeEnabled();
});

test('a turn refused for its plan is resent on return from the Paywall', async () => {
  const {coachClient, sendMessage, pressButton} = await renderStartedChat();
  coachClient.failRequests('sendChatTurn', 'purchase_expired');
  await sendMessage(MESSAGE);

  await pressButton('See plans');
  await pressButton('Close');

  expectText(CHAT_REPLY);
});

test('a reported message is sent to the server', async () => {
  const {coachClient, pressButton} = await renderStartedChat();

  await pressButton('Report this message');
  await pressButton('Send report');

  const [[, text]] = coachClient.getRequests('reportMessage');
  expect(text).toBe(CHAT_CASE.initialMessage);
  expectText('Thanks. We got your report.');
});

test('End while connecting changes the status', async () => {
  const {coachClient, openCase, pressButton} = await renderCoachCase(CHAT_CASE);
  await openCase();
  coachClient.setDelay(60 * 1000);
  await pressButton('Start');

  await pressButton('End');

  expectText('Ending…');
});

test('End without a learner turn waits at most 15 s for the server', async () => {
  const {coachClient, pressButton} = await renderStartedChat();
  coachClient.setDelay(60 * 1000);
  await pressButton('End');

  await advanceTime(15 * 1000);

  expectText('Useful phrases');
});

describe('Result', () => {
  test('a failed evaluation can be requested again', async () => {
    const {coachClient, sendMessage, pressButton} = await renderStartedChat();
    await sendMessage(MESSAGE);
    coachClient.failRequests('requestResult', 'evaluation_failed');
    await pressButton('End');

    await pressButton('Get my score');

    expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  });

  test('a finished case opens offline after the plan has lapsed', async () => {
    const app = await renderStartedChat();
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
