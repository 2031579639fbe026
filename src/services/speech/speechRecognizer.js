import {ExpoSpeechRecognitionModule as nativeModule} from 'expo-speech-recognition';
import {deleteTemporaryFile} from '../../../modules/temporary-file/index.js';
import {getModelState, requestModelDownload} from './onDeviceModel.js';
import {createRecognitionSession} from './recognitionSession.js';

/** Resolves to "granted", "denied" or "undetermined", for microphone and speech together. */
async function getPermission() {
  return (await nativeModule.getPermissionsAsync()).status;
}

async function requestPermission() {
  // A request can pause the Android activity, which looks like backgrounding.
  return (await getPermission()) === 'granted'
    ? 'granted'
    : (await nativeModule.requestPermissionsAsync()).status;
}

export function createSpeechRecognizer() {
  let lastResult = null;
  let hasRequestedDownload = false;

  async function runSession(session, isOnline) {
    // Native events carry no session id, so sessions must not overlap.
    await Promise.allSettled([lastResult]);
    const modelState = await getModelState();
    const result = await session.listen(
      modelState === 'installed' || modelState === 'unknown',
    );
    // The download opens a system dialog, which would interrupt a session.
    if (modelState === 'downloadable' && isOnline() && !hasRequestedDownload) {
      hasRequestedDownload = true;
      requestModelDownload();
    }
    return result;
  }

  return {
    getPermission,
    requestPermission,
    deleteRecording: deleteTemporaryFile,

    /**
     * Listens to one utterance or, with isContinuous, until stop() or abort().
     * options also has keepsRecording, isOnline(), onStart(), onTranscript(text)
     * and onLevel(0 to 1). Resolves to {result, stop, abort}.
     *
     * result resolves to {status, transcript, recordingUri}. status is "heard",
     * "silent", "denied", "offline", "unavailable", "interrupted" or "failed";
     * transcript holds what was said before the end, whatever the status.
     */
    async startListening(options) {
      const session = createRecognitionSession(options);
      lastResult = runSession(session, options.isOnline);
      return {result: lastResult, stop: session.stop, abort: session.abort};
    },
  };
}
