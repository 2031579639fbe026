import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {advanceTime, setAppState} from '../../../test/renderApp.js';
import {CALL_CASE, renderCoachCase} from '../../../test/renderCoachCase.js';

const MESSAGE = 'The hotel costs too much.';
const SCORE_LABEL = 'Score: 82 out of 100';

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const getButton = name => screen.getByRole('button', {name});

async function renderAnsweredCall() {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderCoachCase(CALL_CASE);
  await app.startSession();
  const [call] = app.coachClient.calls;
  await act(async () => call.emitReply(CALL_CASE.initialMessage));
  await act(async () => app.services.audioPlayer.stop());
  const [, handleBackPress] = addListenerSpy.mock.lastCall;
  const pressHardwareBack = () => act(async () => handleBackPress());
  return {...app, call, pressHardwareBack};
}

test.each([
  ['TalkBack', 'accessibilityAction'],
  ['VoiceOver', 'accessibilityTap'],
])('%s starts and ends a turn with two activations', async (_, eventName) => {
  const {call} = await renderAnsweredCall();
  const event = {nativeEvent: {actionName: 'activate'}};

  fireEvent(getButton('Hold to talk'), eventName, event);
  fireEvent(getButton('Let go to send'), eventName, event);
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
  const {call, pressHardwareBack} = await renderAnsweredCall();

  await pressHardwareBack();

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

test('the hang-up question does not return after a failure and Retry', async () => {
  const {call, pressButton, pressHardwareBack} = await renderAnsweredCall();
  await pressHardwareBack();
  await act(async () => call.dropConnection());

  await pressButton('Retry');

  expect(screen.queryByText('End the call?')).toBeNull();
});

test('a call that reaches the turn limit says why it ended', async () => {
  const {call} = await renderAnsweredCall();
  await act(async () => call.emit('userTranscript', {text: MESSAGE}));

  await act(async () => call.endCall('turnLimit'));

  expectText('The call ended because you used all your turns');
});

test('a failed call can be scored after the microphone is denied', async () => {
  const {call, services, openCase, pressButton} = await renderAnsweredCall();
  await act(async () => call.emit('userTranscript', {text: MESSAGE}));
  await act(async () => call.dropConnection());
  await pressButton('Close');
  services.microphone.setPermission('denied');
  await openCase();
  await pressButton('Try again');

  await pressButton('End and get my score');

  expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
});
