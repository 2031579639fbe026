import {ERROR_CODES} from '../../protocol/errorCodes.js';

/**
 * A live call moves between 'speaking' (the character), 'ready' (push-to-talk is
 * released), 'recording' and 'thinking'. It stops in 'ended', by way of 'scoring',
 * or in 'failed'.
 */
const LIVE_PHASES = [
  'connecting',
  'speaking',
  'ready',
  'recording',
  'thinking',
];
const WAITING_PHASES = ['connecting', 'thinking', 'scoring'];

export function createCall(turnMode = 'pushToTalk') {
  return {
    phase: 'connecting',
    turnMode,
    // The server has not yet sent the reply's replyComplete.
    isReplyOpen: false,
    // Segments that arrive before that replyComplete are not played.
    isReplyInterrupted: false,
    isPlaying: false,
    // 'noSpeech', 'utteranceTooLong' or null
    hint: null,
    problem: null,
    usage: null,
  };
}

export function isCallLive({phase}) {
  return LIVE_PHASES.includes(phase);
}

export function isAwaitingServer({phase}) {
  return WAITING_PHASES.includes(phase);
}

function startLearnerTurn(call) {
  return {...call, phase: call.turnMode === 'autoTurn' ? 'recording' : 'ready'};
}

function applyReplyComplete(call) {
  const nextCall = {...call, isReplyOpen: false, isReplyInterrupted: false};
  return call.isReplyInterrupted || call.isPlaying
    ? nextCall
    : startLearnerTurn(nextCall);
}

function applyPlaybackEnd(call) {
  const nextCall = {...call, isPlaying: false};
  return call.phase === 'speaking' && !call.isReplyOpen
    ? startLearnerTurn(nextCall)
    : nextCall;
}

function applyTurnError(call, {code}) {
  if (code === ERROR_CODES.utteranceTooLong) {
    return {...call, phase: 'thinking', hint: 'utteranceTooLong'};
  }
  return call.phase === 'thinking'
    ? startLearnerTurn({...call, hint: 'noSpeech'})
    : call;
}

function applyTurnMode(call, {turnMode}) {
  const nextCall = {...call, turnMode, hint: null};
  return ['ready', 'recording'].includes(call.phase)
    ? startLearnerTurn(nextCall)
    : nextCall;
}

const LIVE_TRANSITIONS = {
  userTranscript: call => ({
    ...call,
    phase: 'thinking',
    // The hint of an automatic turn ends with that turn.
    hint: call.phase === 'recording' ? null : call.hint,
  }),
  replySegment: call =>
    call.isReplyInterrupted
      ? call
      : {...call, phase: 'speaking', isReplyOpen: true, isPlaying: true},
  replyComplete: applyReplyComplete,
  turnError: applyTurnError,
  usage: (call, {type, ...usage}) => ({...call, usage}),
  playbackEnded: applyPlaybackEnd,
  recordingStarted: call => ({
    ...call,
    phase: 'recording',
    isReplyInterrupted: call.isReplyOpen,
    isPlaying: false,
    hint: null,
  }),
  recordingEnded: call => ({...call, phase: 'thinking', hint: null}),
  turnModeChanged: applyTurnMode,
  callEnded: call => ({...call, phase: 'scoring', hint: null}),
  disconnected: (call, {problem}) => ({
    ...call,
    phase: 'failed',
    hint: null,
    problem,
  }),
};

/** Returns the call after event, which is a server message or a local event. */
export function reduceCall(call, event) {
  if (isCallLive(call)) {
    return LIVE_TRANSITIONS[event.type]?.(call, event) ?? call;
  }
  return call.phase === 'scoring' && event.type === 'disconnected'
    ? {...call, phase: 'ended'}
    : call;
}
