import {createStore} from 'zustand';

const SPEAKING_LEVEL = 0.7;

/** A speech recogniser that hears whatever a developer or a test passes to hear(). */
export function createFakeSpeechRecognizer() {
  const listeningStore = createStore(() => ({isListening: false}));
  const deletedRecordingUris = [];
  let permission = 'granted';
  let activeSession = null;

  function endSession(status) {
    if (!activeSession) {
      return;
    }
    const {resolve, transcript, recordingUri} = activeSession;
    activeSession = null;
    listeningStore.setState({isListening: false});
    resolve({
      status: status ?? (transcript.trim() === '' ? 'silent' : 'heard'),
      transcript,
      recordingUri,
    });
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    deleteRecording: async uri => deletedRecordingUris.push(uri),

    async startListening({onStart, onTranscript, onLevel}) {
      const result = new Promise(resolve => {
        activeSession = {
          resolve,
          onTranscript,
          onLevel,
          transcript: '',
          recordingUri: null,
        };
      });
      listeningStore.setState({isListening: true});
      onStart?.();
      return {result, stop: () => endSession(), abort: () => endSession()};
    },

    listeningStore,
    deletedRecordingUris,
    /** Ends the session with a status, or by default with what was heard. */
    endSession,

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    hear(transcript, {recordingUri = null} = {}) {
      Object.assign(activeSession, {transcript, recordingUri});
      activeSession.onTranscript?.(transcript);
      activeSession.onLevel?.(SPEAKING_LEVEL);
    },
  };
}
