import {createStore} from 'zustand';
import {createFakeBilling} from '../dev/FakeBilling.js';
import {createFakeMicrophone} from '../dev/FakeMicrophone.js';
import {createFakeSpeechRecognizer} from '../dev/FakeSpeechRecognizer.js';
import {createFakeAudioPlayer} from './fakes/FakeAudioPlayer.js';
import {createFakeCoachClient} from './fakes/FakeCoachClient.js';
import {createFakeHandwriting} from './fakes/FakeHandwriting.js';
import {createFakeStorage} from './fakes/FakeStorage.js';

export function createTestServices({
  isOnline = true,
  isTablet = false,
  ...overrides
} = {}) {
  return {
    storage: createFakeStorage(),
    audioPlayer: createFakeAudioPlayer(),
    microphone: createFakeMicrophone(),
    speechRecognizer: createFakeSpeechRecognizer(),
    handwritingRecognizer: createFakeHandwriting(),
    // The store account outlives the app's own storage.
    billing: createFakeBilling(createFakeStorage()),
    coachClient: createFakeCoachClient(),
    networkMonitor: createStore(() => ({isOnline})),
    device: {isTablet, openSystemSettings: jest.fn()},
    ...overrides,
  };
}
