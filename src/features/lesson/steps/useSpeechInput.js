import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useReportInput} from '../../../components/LearningTimer.js';
import {useStopOnLeave} from '../../../components/useStopOnLeave.js';
import {useServices} from '../../../services/ServicesContext.js';

/**
 * Listens to one utterance at a time and passes its transcript to onHeard.
 * failureStatus is the recognition status of a try that heard nothing, or null.
 */
export function useSpeechInput({keepsRecording = false, onHeard}) {
  const {speechRecognizer, audioPlayer} = useServices();
  const reportInput = useReportInput();
  const level = useSharedValue(0);
  const [isListening, setIsListening] = useState(false);
  const [liveTranscript, setLiveTranscript] = useState('');
  const [failureStatus, setFailureStatus] = useState(null);
  const [recordingUri, setRecordingUri] = useState(null);
  // {session, isCanceled} of the try in progress.
  const requestRef = useRef(null);
  // The latest onHeard while the step is mounted, and null afterwards.
  const onHeardRef = useRef(null);
  useEffect(() => {
    onHeardRef.current = onHeard;
    return () => {
      onHeardRef.current = null;
    };
  });

  const cancelListening = useCallback(() => {
    if (requestRef.current) {
      requestRef.current.isCanceled = true;
      requestRef.current.session?.abort();
    }
  }, []);
  useStopOnLeave(cancelListening);

  useEffect(() => {
    if (recordingUri) {
      return () => {
        speechRecognizer.deleteRecording(recordingUri);
      };
    }
  }, [recordingUri, speechRecognizer]);

  // The learner may have granted the permission in the system settings.
  useEffect(() => {
    if (failureStatus === 'denied') {
      const subscription = AppState.addEventListener(
        'change',
        async appState => {
          if (
            appState === 'active' &&
            (await speechRecognizer.getPermission()) === 'granted'
          ) {
            setFailureStatus(null);
          }
        },
      );
      return () => subscription.remove();
    }
  }, [failureStatus, speechRecognizer]);

  async function recognizeSpeech(request) {
    request.session = await speechRecognizer.startListening({
      keepsRecording,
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

  function handleResult(
    {status, transcript, recordingUri: resultUri},
    isCanceled,
  ) {
    if (status === 'heard' && !isCanceled) {
      setRecordingUri(resultUri);
      onHeardRef.current(transcript);
      return;
    }
    if (resultUri) {
      speechRecognizer.deleteRecording(resultUri);
    }
    setFailureStatus(isCanceled ? null : status);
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
      if ((await speechRecognizer.requestPermission()) === 'granted') {
        // Android's permission dialog backgrounds the app, which is no cancellation.
        request.isCanceled = onHeardRef.current === null;
        setIsListening(true);
        handleResult(await recognizeSpeech(request), request.isCanceled);
      } else {
        setFailureStatus('denied');
      }
    } catch {
      setFailureStatus('failed');
    }
    requestRef.current = null;
    setIsListening(false);
  }

  const stopListening = () => requestRef.current?.session?.stop();

  return {
    isListening,
    liveTranscript,
    failureStatus,
    recordingUri,
    level,
    startListening,
    stopListening,
  };
}
