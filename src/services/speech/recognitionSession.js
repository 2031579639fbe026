import {ExpoSpeechRecognitionModule as nativeModule} from 'expo-speech-recognition';
import {restorePlaybackMode} from '../audioSession.js';

// Some recognisers never emit "end" after stop() or abort().
const END_TIMEOUT_MS = 3000;
const MAX_VOLUME = 10;

const STATUS_BY_ERROR_CODE = {
  'no-speech': 'silent',
  'speech-timeout': 'silent',
  'not-allowed': 'denied',
  network: 'offline',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  interrupted: 'interrupted',
  'audio-capture': 'interrupted',
};

const joinSegments = segments => segments.join(' ').replace(/\s+/g, ' ').trim();

/**
 * Runs the native recogniser from start() to its "end" event. result resolves to
 * {status, transcript, recordingUri}; status is "heard" if there is a transcript.
 */
export function startRecognitionSession(
  nativeOptions,
  {onTranscript, onLevel},
) {
  const finalSegments = [];
  let interimSegment = '';
  let errorStatus = null;
  let recordingUri = null;
  let isStopping = false;
  let hasEnded = false;
  let endTimer;
  let resolveResult;
  const result = new Promise(resolve => {
    resolveResult = resolve;
  });

  // Android can end without a final result, so the last interim one counts.
  const getTranscript = () => joinSegments([...finalSegments, interimSegment]);

  function handleResult({isFinal, results}) {
    interimSegment = results[0]?.transcript || interimSegment;
    if (isFinal) {
      finalSegments.push(interimSegment);
      interimSegment = '';
    }
    onTranscript?.(getTranscript());
  }

  function handleError({error}) {
    // Android answers stop() with a "client" error when nothing was said.
    const fallbackStatus = isStopping ? 'silent' : 'failed';
    errorStatus = STATUS_BY_ERROR_CODE[error] ?? fallbackStatus;
  }

  async function handleEnd() {
    hasEnded = true;
    clearTimeout(endTimer);
    subscriptions.forEach(subscription => subscription.remove());
    await restorePlaybackMode();
    const transcript = getTranscript();
    const isHeard = transcript !== '' && errorStatus !== 'interrupted';
    resolveResult({
      status: isHeard ? 'heard' : (errorStatus ?? 'silent'),
      transcript,
      recordingUri,
    });
  }

  const subscriptions = Object.entries({
    result: handleResult,
    error: handleError,
    end: handleEnd,
    audioend: ({uri}) => {
      recordingUri = uri;
    },
    volumechange: ({value}) =>
      onLevel?.(Math.min(1, Math.max(0, value / MAX_VOLUME))),
  }).map(([eventName, listener]) =>
    nativeModule.addListener(eventName, listener),
  );

  function requestEnd(endNativeSession) {
    if (!hasEnded) {
      isStopping = true;
      clearTimeout(endTimer);
      endTimer = setTimeout(handleEnd, END_TIMEOUT_MS);
      endNativeSession();
    }
  }

  nativeModule.start(nativeOptions);
  return {
    result,
    stop: () => requestEnd(() => nativeModule.stop()),
    abort: () => requestEnd(() => nativeModule.abort()),
  };
}
