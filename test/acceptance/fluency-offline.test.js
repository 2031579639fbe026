import {act, screen} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';
import {loadLanguageData} from '../../src/domain/verb-tense/index.js';
import {createSpeechRecognizer} from '../../src/services/speech/speechRecognizer.js';
import {getFluencySessions} from '../../src/store/slices/fluencySlice.js';
import {createTestServices} from '../createTestServices.js';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeSpeech,
  resetNativeSpeech,
} from '../fakes/FakeNativeSpeechModule.js';
import {advanceTime, renderApp, setAppState} from '../renderApp.js';

jest.mock('expo-speech-recognition', () =>
  require('../fakes/FakeNativeSpeechModule.js'),
);
jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn()}));
jest.mock('../../src/domain/verb-tense/index.js', () => ({
  ...jest.requireActual('../../src/domain/verb-tense/index.js'),
  loadLanguageData: jest.fn(),
}));

const FIRST_PROMPT =
  'Tell us about your last busy day at work. What did you do?';
const SECOND_PROMPT = 'What happened on the first day of your first job?';
const STORY = 'yesterday I arrived early and I goed to a meeting';

beforeEach(() => {
  resetNativeSpeech();
  loadLanguageData.mockClear();
  useKeepAwake.mockClear();
});

async function replayEvents(emitEvents) {
  await act(async () => emitEvents());
  await advanceTime(0);
}

const emitTranscript = text =>
  replayEvents(() => nativeSpeech.emitInterim(text));

/** Opens the Lab on the past simple, offline and with the real speech adapter. */
async function openLab() {
  const app = await renderApp({
    services: createTestServices({
      isOnline: false,
      speechRecognizer: createSpeechRecognizer(),
    }),
  });
  const pressControl = async (role, name) => {
    await app.user.press(await screen.findByRole(role, {name}));
    await advanceTime(0);
  };
  await pressControl('tab', 'Fluency Lab');
  await pressControl('radio', 'Past simple');
  return {
    ...app,
    pressControl,
    pressButton: name => pressControl('button', name),
    readSessions: async () =>
      getFluencySessions((await app.readStoredState()).fluencyByMonth),
  };
}

async function startSession() {
  const app = await openLab();
  await app.pressButton('Start speaking');
  return app;
}

async function finishSession(transcript) {
  const app = await startSession();
  await emitTranscript(transcript);
  await app.pressButton('I’m done');
  return app;
}

test('a full minute offline, across a restart of the recogniser, is marked and stored', async () => {
  const {readSessions} = await startSession();

  await emitTranscript('yesterday I arrived early');
  await advanceTime(30000);
  await replayEvents(() => nativeSpeech.emitFailure('no-speech'));
  await emitTranscript('and I goed to a meeting');
  await advanceTime(29000);
  expect(screen.getByText(STORY)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 second left')).toBeOnTheScreen();
  await advanceTime(1000);

  expect(await screen.findByText('1 of 2 verbs right')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Say “went”, not “goed”\. \S/),
  ).toBeOnTheScreen();
  expect(await readSessions()).toMatchObject([
    {
      tense: 'pastSimple',
      prompt: FIRST_PROMPT,
      transcript: STORY,
      verbsTotal: 2,
      verbsCorrect: 1,
      isInterrupted: false,
    },
  ]);
});

test('the countdown follows the clock when the thread was blocked', async () => {
  await startSession();

  jest.setSystemTime(Date.now() + 5000);
  await advanceTime(200);

  expect(screen.getByLabelText('55 seconds left')).toBeOnTheScreen();
});

test('the language data loads with the first word, not before', async () => {
  await startSession();
  expect(loadLanguageData).not.toHaveBeenCalled();

  await emitTranscript('yesterday');

  expect(loadLanguageData).toHaveBeenCalledTimes(1);
});

test('a past session reopens with its marks after a restart', async () => {
  const {restartApp, pressControl, pressButton} = await finishSession(STORY);
  await restartApp();

  await pressControl('tab', 'Fluency Lab');
  expect(screen.getByLabelText('1/2 verbs right')).toBeOnTheScreen();
  await pressButton('Past simple · Today');

  expect(
    screen.getByLabelText(
      'yesterday I arrived (right) early and I goed (wrong) to a meeting',
    ),
  ).toBeOnTheScreen();
});

test('the next prompt differs from the one just answered', async () => {
  const {pressButton} = await finishSession(STORY);

  await pressButton('Try another prompt');

  expect(screen.getByText(SECOND_PROMPT)).toBeOnTheScreen();
});

test.each([
  ['backgrounding', () => setAppState('background')],
  [
    'a phone call',
    () => replayEvents(() => nativeSpeech.emitFailure('interrupted')),
  ],
])('%s keeps what was said', async (_, interrupt) => {
  const {readSessions} = await startSession();
  await emitTranscript(STORY);

  await interrupt();

  expect(
    await screen.findByText('The recording stopped early'),
  ).toBeOnTheScreen();
  expect(await readSessions()).toMatchObject([{transcript: STORY}]);
  expect(nativeSpeech.isRunning()).toBe(false);
});

test('closing the session lists what was said under past sessions', async () => {
  const {pressButton} = await startSession();
  await emitTranscript(STORY);

  await pressButton('Close');

  expect(
    await screen.findByRole('button', {name: /^Past simple · Today/}),
  ).toBeOnTheScreen();
  expect(nativeSpeech.isRunning()).toBe(false);
});

test('a session with nothing heard is not stored', async () => {
  const {readSessions} = await finishSession('');

  expect(screen.getByText('We didn’t hear anything')).toBeOnTheScreen();
  expect(await readSessions()).toEqual([]);
});

test('a transcript without countable verbs shows the form again', async () => {
  await finishSession('meetings and more meetings');

  expect(screen.getByText('No verbs to check')).toBeOnTheScreen();
  expect(
    screen.getByText('Verb + -ed, or its own past form'),
  ).toBeOnTheScreen();
});

test('without the on-device recogniser it asks for a connection', async () => {
  await startSession();

  await replayEvents(() => nativeSpeech.emitFailure('service-not-allowed'));

  expect(screen.getByText('Speech check needs a connection')).toBeOnTheScreen();
});

async function startDeniedSession() {
  nativeModule.getPermissionsAsync.mockResolvedValue({status: 'denied'});
  nativeModule.requestPermissionsAsync.mockResolvedValue({status: 'denied'});
  const app = await startSession();
  await screen.findByText('Deskspeak can’t hear you');
  return app;
}

test('a denied permission links to the system settings', async () => {
  const {pressButton, services} = await startDeniedSession();

  await pressButton('Open settings');

  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a denied permission is checked again on return', async () => {
  await startDeniedSession();

  nativeModule.getPermissionsAsync.mockResolvedValue({status: 'granted'});
  await setAppState('active');

  expect(screen.queryByText('Deskspeak can’t hear you')).toBeNull();
});

test('the screen is kept awake once the session listens', async () => {
  const {pressButton} = await openLab();
  expect(useKeepAwake).not.toHaveBeenCalled();

  await pressButton('Start speaking');

  expect(useKeepAwake).toHaveBeenCalled();
});
