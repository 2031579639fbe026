import {createStore} from 'zustand';
import {ERROR_CODES} from '../../../../protocol/errorCodes.js';
import {
  createCall,
  isAwaitingServer,
  isCallLive,
  reduceCall,
} from '../../../domain/coachCall.js';
import {CALL_SAMPLE_RATE} from '../../../domain/coachPcm.js';
import {getProblem, isSessionFailure} from '../../../domain/coachProblem.js';
import {SLOW_PROBLEM, SLOW_RESPONSE_MS} from '../createRequestTracker.js';
import {refreshUsage} from '../refreshUsage.js';
import {createCallAudio} from './createCallAudio.js';
import {openCallWithRetry} from './openCallWithRetry.js';

// The microphone delivers its last 100 ms buffer after the button is released.
const RELEASE_DELAY_MS = 150;
const TURN_ERROR_CODES = [ERROR_CODES.noSpeech, ERROR_CODES.utteranceTooLong];
const UNREACHABLE_PROBLEM = {kind: 'unreachable'};
const INTERRUPTED_PROBLEM = {kind: 'interrupted'};

/** Connects the call's state machine, in callStore, to the socket, the audio and the session. */
export function createCallController({services, store, caseId, onAudioFrame}) {
  const actions = store.getState();
  const callStore = createStore(() => createCall());
  const getCall = callStore.getState;
  const getSession = () => store.getState().coachSessionsByCaseId[caseId];
  let abortController = null;
  let connection = null;
  let slowTimer;
  let releaseTimer;

  const audio = createCallAudio(services, {
    onFrame(samples) {
      if (getCall().phase === 'recording') {
        connection.sendAudio(samples);
        onAudioFrame(samples);
      }
    },
    onCaptureFailure: () => isCallLive(getCall()) && disconnectCall(),
    onPlaybackEnd: () => dispatchEvent({type: 'playbackEnded'}),
  });

  function restartSlowTimer() {
    clearTimeout(slowTimer);
    if (getCall().problem === SLOW_PROBLEM) {
      callStore.setState({problem: null});
    }
    if (abortController) {
      slowTimer = setTimeout(
        () => callStore.setState({problem: SLOW_PROBLEM}),
        SLOW_RESPONSE_MS,
      );
    }
  }

  function dispatchEvent(event) {
    const previousPhase = getCall().phase;
    callStore.setState(reduceCall(getCall(), event));
    const {phase} = getCall();
    if (phase === previousPhase) {
      return;
    }
    clearTimeout(releaseTimer);
    restartSlowTimer();
    if (previousPhase === 'recording') {
      audio.stopCapture();
    } else if (previousPhase === 'speaking') {
      audio.stopPlayback();
    }
    if (phase === 'recording') {
      audio.startCapture();
    }
  }

  function saveSecondsUsed() {
    const {usage} = getCall();
    if (usage) {
      actions.setCoachSecondsUsed(caseId, usage.secondsUsed);
    }
  }

  /** Closes the socket. A live call fails with problem; one that has ended does not. */
  function disconnectCall(problem = INTERRUPTED_PROBLEM) {
    if (!abortController) {
      return;
    }
    abortController.abort();
    abortController = null;
    connection = null;
    if (isCallLive(getCall())) {
      saveSecondsUsed();
      if (isSessionFailure(problem)) {
        actions.failCoachSession(caseId);
      } else {
        actions.pauseCoachSession(caseId);
      }
    }
    dispatchEvent({type: 'disconnected', problem});
    refreshUsage(services, store);
  }

  function saveMessage(message) {
    if (message.type === 'userTranscript') {
      actions.addCoachTurn(caseId, 'user', message.text);
    } else if (message.type === 'replySegment') {
      actions.addCoachTurn(caseId, 'ai', message.text);
    } else if (message.type === 'callEnded') {
      actions.setCoachSecondsUsed(caseId, message.secondsUsed);
      actions.endCoachSession(caseId, message.endReason);
    } else if (message.type === 'result') {
      actions.finishCoachSession(caseId, message);
    }
  }

  function handleMessage(message) {
    const {type, code} = message;
    if (type === 'error' && !TURN_ERROR_CODES.includes(code)) {
      disconnectCall(getProblem(message));
      return;
    }
    saveMessage(message);
    dispatchEvent(type === 'error' ? {type: 'turnError', code} : message);
    // usage arrives every second, so it proves the connection but answers no turn.
    if (type !== 'usage' || !isAwaitingServer(getCall())) {
      restartSlowTimer();
    }
    if (type === 'replySegment' && getCall().phase === 'speaking') {
      audio.playSegment(message);
    } else if (type === 'result') {
      disconnectCall();
    }
  }

  async function startCall() {
    if (abortController) {
      return;
    }
    abortController = new AbortController();
    const {signal} = abortController;
    actions.startCoachSession(caseId);
    callStore.setState(createCall(getCall().turnMode));
    restartSlowTimer();
    try {
      const openedConnection = await openCallWithRetry(services, getSession(), {
        signal,
        onMessage: handleMessage,
        onClose: () => disconnectCall(UNREACHABLE_PROBLEM),
      });
      if (!signal.aborted) {
        connection = openedConnection;
        connection.startSession({
          turns: getSession().turns,
          sampleRate: CALL_SAMPLE_RATE,
          turnMode: getCall().turnMode,
        });
      }
    } catch (error) {
      if (!signal.aborted) {
        disconnectCall(getProblem(error));
      }
    }
  }

  function endTurn() {
    connection.endTurn();
    dispatchEvent({type: 'recordingEnded'});
  }

  return {
    callStore,
    startCall,
    disconnectCall,

    /** Reconnects a slow or failed call. While scoring, it leaves that to the Result. */
    retryCall() {
      disconnectCall(UNREACHABLE_PROBLEM);
      if (getCall().phase === 'failed') {
        startCall();
      }
    },

    /** Starts the learner's turn, also over the character; in auto-turn it ends a started one. */
    pressTalk() {
      const {phase, turnMode, isReplyOpen} = getCall();
      clearTimeout(releaseTimer);
      if (phase === 'speaking' && isReplyOpen) {
        connection.interruptReply();
      }
      if (phase === 'speaking' || phase === 'ready') {
        dispatchEvent({type: 'recordingStarted'});
      } else if (phase === 'recording' && turnMode === 'autoTurn') {
        endTurn();
      }
    },

    releaseTalk() {
      const {phase, turnMode} = getCall();
      if (phase === 'recording' && turnMode === 'pushToTalk') {
        clearTimeout(releaseTimer);
        releaseTimer = setTimeout(endTurn, RELEASE_DELAY_MS);
      }
    },

    setTurnMode(turnMode) {
      connection?.setTurnMode(turnMode);
      dispatchEvent({type: 'turnModeChanged', turnMode});
    },

    hangUpCall() {
      if (!isCallLive(getCall())) {
        return;
      }
      // The socket can close before callEnded reports the final count.
      saveSecondsUsed();
      actions.endCoachSession(caseId);
      dispatchEvent({type: 'callEnded'});
      if (connection) {
        connection.endSession();
      } else {
        disconnectCall();
      }
    },
  };
}
