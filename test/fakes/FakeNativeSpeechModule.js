import {Platform} from 'react-native';

const RECORDING_URI = 'file:///cache/speak-attempt.wav';

const listenersByEventName = new Map();
let runOptions = null;

function emit(eventName, payload) {
  [...(listenersByEventName.get(eventName) ?? [])].forEach(listener =>
    listener(payload),
  );
}

const getRecordingUri = () =>
  runOptions?.recordingOptions.persist ? RECORDING_URI : null;

function emitStart() {
  const eventNames = ['audiostart', 'start'];
  for (const name of Platform.OS === 'ios'
    ? eventNames.reverse()
    : eventNames) {
    emit(name, {uri: getRecordingUri()});
  }
}

function emitEnd() {
  const uri = getRecordingUri();
  runOptions = null;
  emit('audioend', {uri});
  emit('end');
}

function emitFailure(error) {
  emit('error', {error});
  emitEnd();
}

const emitResult = (transcript, isFinal) =>
  emit('result', {isFinal, results: transcript ? [{transcript}] : []});

/** Stands in for ExpoSpeechRecognitionModule; call resetNativeSpeech before each test. */
export const ExpoSpeechRecognitionModule = {};

/** Replays the event orders of expo-speech-recognition's Swift and Kotlin sources. */
export const nativeSpeech = {
  recordingUri: RECORDING_URI,
  emit,
  emitStart,
  emitEnd,
  emitFailure,
  emitInterim: transcript => emitResult(transcript, false),
  emitFinal: transcript => emitResult(transcript, true),
  isRunning: () => runOptions !== null,
  getListenerCount: () =>
    [...listenersByEventName.values()].flatMap(listeners => [...listeners])
      .length,
};

/** Restores a device with the permission and the on-device model. */
export function resetNativeSpeech() {
  listenersByEventName.clear();
  runOptions = null;
  jest
    .spyOn(Platform, 'Version', 'get')
    .mockReturnValue(Platform.OS === 'ios' ? '18.0' : 34);
  // Native events never arrive during the call that causes them.
  const defer = callback => Promise.resolve().then(callback);
  Object.assign(ExpoSpeechRecognitionModule, {
    addListener(eventName, listener) {
      const listeners = listenersByEventName.get(eventName) ?? new Set();
      listenersByEventName.set(eventName, listeners.add(listener));
      return {remove: () => listeners.delete(listener)};
    },
    start: jest.fn(options => {
      runOptions = options;
      defer(emitStart);
    }),
    // Android answers with an error in place of a final result.
    stop: jest.fn(() =>
      defer(() => (Platform.OS === 'ios' ? emitEnd() : emitFailure('client'))),
    ),
    abort: jest.fn(() => defer(() => emitFailure('aborted'))),
    getPermissionsAsync: jest.fn(async () => ({status: 'granted'})),
    requestPermissionsAsync: jest.fn(async () => ({status: 'granted'})),
    supportsOnDeviceRecognition: jest.fn(() => true),
    supportsRecording: jest.fn(() => true),
    getSupportedLocales: jest.fn(async () => ({
      locales: ['en-US'],
      installedLocales: ['en-US'],
    })),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({
      status: 'opened_dialog',
    })),
  });
}
