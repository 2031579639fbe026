import {nativeSpeech} from './fakes/FakeNativeSpeechModule.js';
import {advanceTimers, startRecognition} from './startRecognition.js';

jest.mock('expo-speech-recognition', () =>
  require('./fakes/FakeNativeSpeechModule.js'),
);
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn()}));

export function startContinuousRecognition(options) {
  return startRecognition({isContinuous: true, ...options});
}

export async function failRun(error) {
  nativeSpeech.emitFailure(error);
  await advanceTimers();
}
