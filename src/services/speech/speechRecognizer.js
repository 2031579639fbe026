import {ExpoSpeechRecognitionModule as nativeModule} from 'expo-speech-recognition';
import {Platform} from 'react-native';
import {deleteTemporaryFile} from '../../../modules/temporary-file/index.js';
import {startRecognitionSession} from './recognitionSession.js';

const LOCALE = 'en-US';
// One name, so that a recording left by a killed app is overwritten by the next.
const RECORDING_FILE_NAME = 'speak-attempt.wav';

async function hasOnDeviceModel() {
  if (!nativeModule.supportsOnDeviceRecognition()) {
    return false;
  }
  if (Platform.OS === 'ios') {
    return true;
  }
  // The query rejects when the on-device service is missing or busy.
  return nativeModule.getSupportedLocales({}).then(
    ({installedLocales}) => installedLocales.includes(LOCALE),
    () => false,
  );
}

export function createSpeechRecognizer() {
  let lastResult = Promise.resolve();

  return {
    /** Resolves to "granted", "denied" or "undetermined", for microphone and speech together. */
    async getPermission() {
      return (await nativeModule.getPermissionsAsync()).status;
    },

    async requestPermission() {
      return (await nativeModule.requestPermissionsAsync()).status;
    },

    /** Resolves to {result, stop, abort} for one utterance; see startRecognitionSession. */
    async startListening({keepsRecording = false, onTranscript, onLevel}) {
      // Native events carry no session id, so sessions must not overlap.
      await lastResult;
      const nativeOptions = {
        lang: LOCALE,
        interimResults: true,
        requiresOnDeviceRecognition: await hasOnDeviceModel(),
        volumeChangeEventOptions: {enabled: true},
        recordingOptions: {
          persist: keepsRecording && nativeModule.supportsRecording(),
          outputFileName: RECORDING_FILE_NAME,
        },
      };
      const session = startRecognitionSession(nativeOptions, {
        onTranscript,
        onLevel,
      });
      lastResult = session.result;
      return session;
    },

    deleteRecording: deleteTemporaryFile,
  };
}
