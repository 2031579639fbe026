import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useServices} from '../services/ServicesContext.js';
import {useReportInput} from './LearningTimer.js';
import {useStopOnLeave} from './useStopOnLeave.js';

/** Calls onGranted when the learner returns from the system settings with the permission. */
function usePermissionRecheck(isDenied, onGranted) {
  const {speechRecognizer} = useServices();
  useEffect(() => {
    if (isDenied) {
      const subscription = AppState.addEventListener(
        'change',
        async appState => {
          if (
            appState === 'active' &&
            (await speechRecognizer.getPermission()) === 'granted'
          ) {
            onGranted();
          }
        },
      );
      return () => subscription.remove();
    }
  }, [isDenied, onGranted, speechRecognizer]);
}

/**
 * Listens to one utterance, or with isContinuous until stopListening, and calls
 * onHeard(transcript, {isInterrupted}). An utterance that is cut short is
 * dropped; continuous speech is delivered, also after the component unmounts.
 * failureStatus is the recognition status of a try that delivered nothing, or
 * null. startTime is when the microphone opened, or null.
 */
export function useSpeechInput({
  isContinuous = false,
  keepsRecording = false,
  onHeard,
}) {
  const {speechRecognizer, audioPlayer, networkMonitor} = useServices();
  const reportInput = useReportInput();
  const level = useSharedValue(0);
  const [phase, setPhase] = useState('idle');
  const [startTime, setStartTime] = useState(null);
  const [liveTranscript, setLiveTranscript] = useState('');
  const [failureStatus, setFailureStatus] = useState(null);
  const [recordingUri, setRecordingUri] = useState(null);
  // {session, isCanceled} of the try in progress.
  const requestRef = useRef(null);
  const ownerRef = useRef(null);
  useEffect(() => {
    ownerRef.current = {onHeard, isMounted: true};
    return () => {
      ownerRef.current.isMounted = false;
    };
  });

  useStopOnLeave(
    useCallback(() => {
      if (requestRef.current) {
        requestRef.current.isCanceled = true;
        requestRef.current.session?.abort();
      }
    }, []),
  );

  usePermissionRecheck(
    failureStatus === 'denied',
    useCallback(() => setFailureStatus(null), []),
  );

  useEffect(() => {
    if (recordingUri) {
      return () => {
        speechRecognizer.deleteRecording(recordingUri);
      };
    }
  }, [recordingUri, speechRecognizer]);

  async function recognizeSpeech(request) {
    if ((await speechRecognizer.requestPermission()) !== 'granted') {
      request.isCanceled = false;
      return {status: 'denied', transcript: ''};
    }
    // Android's permission dialog backgrounds the app, which is no cancellation.
    request.isCanceled = !ownerRef.current.isMounted;
    setPhase('listening');
    request.session = await speechRecognizer.startListening({
      isContinuous,
      keepsRecording,
      isOnline: () => networkMonitor.getState().isOnline,
      onStart: () => setStartTime(Date.now()),
      onLevel: value => level.set(value),
      onTranscript: transcript => {
        reportInput();
        setLiveTranscript(transcript);
      },
    });
    if (request.isCanceled) {
      request.session.abort();
    }
    return request.session.result;
  }

  function handleResult(result, isCanceled) {
    const isInterrupted = isCanceled || result.status !== 'heard';
    if (isContinuous ? result.transcript.trim() !== '' : !isInterrupted) {
      setRecordingUri(result.recordingUri);
      ownerRef.current.onHeard(result.transcript, {isInterrupted});
      return;
    }
    if (result.recordingUri) {
      speechRecognizer.deleteRecording(result.recordingUri);
    }
    setFailureStatus(isCanceled ? null : result.status);
  }

  async function startListening() {
    if (requestRef.current) {
      return;
    }
    const request = {session: null, isCanceled: false};
    requestRef.current = request;
    audioPlayer.stop();
    setFailureStatus(null);
    setLiveTranscript('');
    setRecordingUri(null);
    try {
      handleResult(await recognizeSpeech(request), request.isCanceled);
    } catch (error) {
      console.warn(`Speech input failed: ${error.message}`);
      setFailureStatus('failed');
    }
    requestRef.current = null;
    level.set(0);
    setStartTime(null);
    setPhase('idle');
  }

  const stopListening = useCallback(() => {
    if (requestRef.current?.session) {
      setPhase('stopping');
      requestRef.current.session.stop();
    }
  }, []);

  return {
    isListening: phase !== 'idle',
    isStopping: phase === 'stopping',
    startTime,
    liveTranscript,
    failureStatus,
    recordingUri,
    level,
    startListening,
    stopListening,
  };
}
