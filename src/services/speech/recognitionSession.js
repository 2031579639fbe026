import {ExpoSpeechRecognitionModule as nativeModule} from 'expo-speech-recognition';
import {restorePlaybackMode} from '../audioSession.js';
import {startNativeRun} from './nativeRun.js';
import {LOCALE, isLegacyAndroid} from './onDeviceModel.js';
import {createRestartPolicy} from './restartPolicy.js';

// One name, so that a recording left by a killed app is overwritten by the next.
const RECORDING_FILE_NAME = 'speak-attempt.wav';
// A persisted recording makes Android's session segmented, so that a final
// result does not end it. These timeouts end an utterance on every platform.
const FIRST_WORD_TIMEOUT_MS = 10 * 1000;
const NEXT_WORD_TIMEOUT_MS = 3000;

const joinTexts = (...texts) => texts.filter(Boolean).join(' ');

/** Chains native runs into one session; see startListening for the options. */
export function createRecognitionSession({
  isContinuous = false,
  keepsRecording = false,
  isOnline,
  onStart,
  onTranscript,
  onLevel,
}) {
  const getNextStep = createRestartPolicy({isContinuous, isOnline});
  let transcript = '';
  let recordingUri = null;
  let hasStarted = false;
  let isEndRequested = false;
  // The native run or the retry delay in progress, as {stop, abort}.
  let activeTask = null;
  let silenceTimer;

  function requestEnd(methodName) {
    isEndRequested = true;
    activeTask?.[methodName]();
  }

  function restartSilenceTimer(timeoutMs) {
    clearTimeout(silenceTimer);
    if (!isContinuous) {
      silenceTimer = setTimeout(() => requestEnd('stop'), timeoutMs);
    }
  }

  function handleRunStart() {
    restartSilenceTimer(FIRST_WORD_TIMEOUT_MS);
    if (!hasStarted) {
      hasStarted = true;
      onStart?.();
    }
  }

  async function runRecognizer(isOnDevice) {
    const earlierTranscript = transcript;
    const startTime = Date.now();
    const nativeOptions = {
      lang: LOCALE,
      interimResults: true,
      continuous: isContinuous && !isLegacyAndroid(),
      requiresOnDeviceRecognition: isOnDevice,
      volumeChangeEventOptions: {enabled: true},
      recordingOptions: {
        persist: keepsRecording && nativeModule.supportsRecording(),
        outputFileName: RECORDING_FILE_NAME,
      },
    };
    activeTask = startNativeRun(nativeOptions, {
      onStart: handleRunStart,
      onLevel: level => onLevel?.(level),
      onTranscript(runTranscript) {
        const nextTranscript = joinTexts(earlierTranscript, runTranscript);
        if (nextTranscript !== transcript) {
          transcript = nextTranscript;
          restartSilenceTimer(NEXT_WORD_TIMEOUT_MS);
          onTranscript?.(transcript);
        }
      },
    });
    const run = await activeTask.result;
    clearTimeout(silenceTimer);
    recordingUri = run.recordingUri ?? recordingUri;
    return {...run, isOnDevice, durationMs: Date.now() - startTime};
  }

  function waitBeforeRetry(delayMs) {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, delayMs);
      const cancelDelay = () => {
        clearTimeout(timer);
        resolve();
      };
      activeTask = {stop: cancelDelay, abort: cancelDelay};
    });
  }

  /** Resolves to the status of the session. */
  async function runUntilEnd(prefersOnDevice) {
    let step = {isOnDevice: prefersOnDevice};
    let run;
    while (!isEndRequested) {
      run = await runRecognizer(step.isOnDevice);
      if (isEndRequested) {
        break;
      }
      step = getNextStep(run, {hasHeardSpeech: transcript !== ''});
      if (step.status) {
        return step.status;
      }
      if (step.delayMs > 0) {
        await waitBeforeRetry(step.delayMs);
      }
    }
    return transcript === '' ? (run?.errorStatus ?? 'silent') : 'heard';
  }

  return {
    async listen(prefersOnDevice) {
      const status = await runUntilEnd(prefersOnDevice);
      await restorePlaybackMode();
      return {status, transcript, recordingUri};
    },
    stop: () => requestEnd('stop'),
    abort: () => requestEnd('abort'),
  };
}
