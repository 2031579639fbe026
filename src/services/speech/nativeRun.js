import {ExpoSpeechRecognitionModule as nativeModule} from 'expo-speech-recognition';
import {Platform} from 'react-native';
import {createTranscriptBuilder} from './transcriptBuilder.js';

const START_TIMEOUT_MS = 5000;
// A recogniser can ignore stop(), and a failed start on iOS emits no "end".
const END_TIMEOUT_MS = 3000;
const ABORT_TIMEOUT_MS = 1000;
const MAX_VOLUME = 10;

const STATUS_BY_ERROR_CODE = {
  'no-speech': 'silent',
  'speech-timeout': 'silent',
  'not-allowed': 'denied',
  network: 'offline',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  interrupted: 'interrupted',
  aborted: 'interrupted',
};

/**
 * Runs the native recogniser once, from start() to "end". result resolves to
 * {transcript, isComplete, errorStatus, recordingUri} and never rejects.
 */
export function startNativeRun(
  nativeOptions,
  {onStart, onTranscript, onLevel},
) {
  const builder = createTranscriptBuilder({canRestate: Platform.OS === 'ios'});
  let errorStatus = null;
  let recordingUri = null;
  let hasStarted = false;
  let hasEnded = false;
  // "stop" or "abort", once one is requested.
  let endMethodName = null;
  let timer;
  let resolveResult;
  const result = new Promise(resolve => {
    resolveResult = resolve;
  });

  function setDeadline(onTimeout, timeoutMs) {
    clearTimeout(timer);
    timer = setTimeout(onTimeout, timeoutMs);
  }

  function finishRun() {
    hasEnded = true;
    clearTimeout(timer);
    subscriptions.forEach(subscription => subscription.remove());
    resolveResult({
      transcript: builder.getTranscript(),
      isComplete: builder.isComplete(),
      errorStatus,
      recordingUri,
    });
  }

  function callEndMethod(methodName) {
    endMethodName = methodName;
    if (methodName === 'stop') {
      setDeadline(() => callEndMethod('abort'), END_TIMEOUT_MS);
    } else {
      setDeadline(finishRun, ABORT_TIMEOUT_MS);
    }
    nativeModule[methodName]();
  }

  function requestEnd(methodName) {
    if (hasEnded || [methodName, 'abort'].includes(endMethodName)) {
      return;
    }
    endMethodName = methodName;
    // On iOS an earlier call emits "end", and the microphone opens after it.
    if (hasStarted) {
      callEndMethod(methodName);
    }
  }

  function handleAudioStart() {
    hasStarted = true;
    if (endMethodName) {
      callEndMethod(endMethodName);
    } else if (!errorStatus) {
      clearTimeout(timer);
      onStart();
    }
  }

  function handleResult({isFinal, results}) {
    builder.addResult(results[0]?.transcript ?? '', isFinal);
    onTranscript(builder.getTranscript());
  }

  function handleError({error}) {
    // Android can answer stop() with "client", and abort() always emits "aborted".
    if (endMethodName && ['client', 'aborted'].includes(error)) {
      return;
    }
    errorStatus ??= STATUS_BY_ERROR_CODE[error] ?? 'failed';
    if (!endMethodName) {
      setDeadline(() => callEndMethod('abort'), END_TIMEOUT_MS);
    }
  }

  function handleStartTimeout() {
    errorStatus = 'failed';
    callEndMethod('abort');
  }

  const subscriptions = Object.entries({
    audiostart: handleAudioStart,
    result: handleResult,
    nomatch: () => builder.addResult('', true),
    error: handleError,
    volumechange: ({value}) =>
      onLevel(Math.min(1, Math.max(0, value / MAX_VOLUME))),
    audioend: ({uri}) => {
      recordingUri = uri ?? recordingUri;
    },
    // Android can emit "end" twice, so one before any sign of this run is stale.
    end: () => (hasStarted || errorStatus) && finishRun(),
  }).map(([eventName, listener]) =>
    nativeModule.addListener(eventName, listener),
  );

  setDeadline(handleStartTimeout, START_TIMEOUT_MS);
  try {
    nativeModule.start(nativeOptions);
  } catch (error) {
    console.warn(`ExpoSpeechRecognitionModule.start failed: ${error.message}`);
    errorStatus = 'failed';
    finishRun();
  }
  return {
    result,
    stop: () => requestEnd('stop'),
    abort: () => requestEnd('abort'),
  };
}
