import {createSpeechRecognizer} from '../src/services/speech/speechRecognizer.js';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  resetNativeSpeech,
} from './fakes/FakeNativeSpeechModule.js';

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeSpeech();
});

export function advanceTimers(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

/** Starts a session of the real adapter and lets the native run begin. */
export async function startRecognition({
  recognizer = createSpeechRecognizer(),
  isOnline = true,
  ...options
} = {}) {
  const session = await recognizer.startListening({
    isOnline: () => isOnline,
    ...options,
  });
  await advanceTimers();
  return session;
}

/** Returns the value of one option in each native start() call. */
export function getStartOptionValues(optionName) {
  return nativeModule.start.mock.calls.map(([options]) => options[optionName]);
}
