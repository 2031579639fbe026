import {
  CALL_GRACE_SECONDS,
  CALL_WARNING_SECONDS,
  CYCLE_CALL_MINUTES,
  CYCLE_CHAT_COUNT,
  MAX_CHAT_TURN_COUNT,
} from '../../protocol/limits.js';
import {getCoachCase} from '../../src/course/index.js';
import {getLearnerTurns} from '../../src/domain/coachSession.js';
import {CoachRequestError} from '../../src/services/coach/CoachRequestError.js';

export const PROVIDER_NAME = 'Test Provider';
export const CHAT_REPLY = 'I see. What can we do?';
export const SCORED_RESULT = {
  score: 82,
  corrections: [
    {
      original: 'I send the plan yesterday.',
      corrected: 'I sent the plan yesterday.',
      note: 'Use the past simple with “yesterday”.',
    },
  ],
  goalReached: true,
};

const UNSCORED_RESULT = {score: null, corrections: [], goalReached: false};
const NEXT_CYCLE_START = new Date(2027, 2, 20, 12).toISOString();
const CALL_OPERATIONS = [
  'startSession',
  'sendAudio',
  'endTurn',
  'interruptReply',
  'setTurnMode',
  'endSession',
];

/** Returns the server's side of a call. connection records what the app sends. */
function createFakeCall({signal, onMessage, onClose}, allowanceSeconds) {
  let secondsUsed = 0;
  let hasLearnerSpoken = false;
  let meterTimer;
  signal.addEventListener('abort', () => clearInterval(meterTimer));

  function emit(type, properties) {
    hasLearnerSpoken ||= type === 'userTranscript';
    if (!signal.aborted) {
      onMessage({type, ...properties});
    }
  }

  function endCall(endReason) {
    clearInterval(meterTimer);
    emit('callEnded', {secondsUsed, endReason});
    const result = hasLearnerSpoken ? SCORED_RESULT : UNSCORED_RESULT;
    emit('result', {...result, secondsUsed, endReason});
  }

  function countSecond() {
    secondsUsed += 1;
    const secondsRemaining = Math.max(0, allowanceSeconds - secondsUsed);
    const isAllowanceLow = secondsRemaining <= CALL_WARNING_SECONDS;
    emit('usage', {secondsUsed, secondsRemaining, isAllowanceLow});
    if (secondsUsed >= allowanceSeconds + CALL_GRACE_SECONDS) {
      endCall('allowanceExhausted');
    }
  }

  const emitSegment = text =>
    emit('replySegment', {
      text,
      mimeType: 'audio/wav',
      audioBase64: 'UklGRg==',
    });

  return {
    connection: Object.fromEntries(
      CALL_OPERATIONS.map(name => [name, jest.fn()]),
    ),
    isClosed: () => signal.aborted,
    emit,
    emitSegment,
    endCall,
    dropConnection: onClose,

    /** Sends a whole reply. The first one starts the meter. */
    emitReply(text) {
      emitSegment(text);
      emit('replyComplete');
      meterTimer ??= setInterval(countSecond, 1000);
    },
  };
}

/** A coach client with fixed answers. requests and calls record its use. */
export function createFakeCoachClient() {
  const requests = [];
  const calls = [];
  const errorCodesByOperation = {};
  const usage = {
    minutesUsed: 0,
    minutesAllowance: CYCLE_CALL_MINUTES,
    chatsUsed: 0,
    chatsAllowance: CYCLE_CHAT_COUNT,
    cycleStart: new Date(2027, 1, 20, 12).toISOString(),
    nextCycleStart: NEXT_CYCLE_START,
    providerName: PROVIDER_NAME,
  };
  let delayMs = 0;

  const responders = {
    fetchUsage: () => ({...usage}),
    startChat: ({caseId}) => ({reply: getCoachCase(caseId).initialMessage}),
    sendChatTurn: ({turns}) => ({
      reply: CHAT_REPLY,
      result:
        getLearnerTurns(turns).length === MAX_CHAT_TURN_COUNT
          ? SCORED_RESULT
          : null,
    }),
    requestResult: ({turns}) =>
      getLearnerTurns(turns).length > 0 ? SCORED_RESULT : UNSCORED_RESULT,
    reportMessage: () => undefined,
    openCall(session, options) {
      const allowanceSeconds =
        (usage.minutesAllowance - usage.minutesUsed) * 60;
      calls.push(createFakeCall(options, allowanceSeconds));
      return calls.at(-1).connection;
    },
  };

  const createOperation =
    name =>
    async (...parameters) => {
      requests.push({name, parameters});
      const code = errorCodesByOperation[name]?.shift();
      if (delayMs > 0) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
      }
      if (code) {
        throw new CoachRequestError({
          code,
          message: `Simulated ${code} from ${name}`,
          nextCycleStart: NEXT_CYCLE_START,
        });
      }
      return responders[name](...parameters);
    };

  return {
    ...Object.fromEntries(
      Object.keys(responders).map(name => [name, createOperation(name)]),
    ),
    calls,

    /** Returns the parameter list of each request to the operation. */
    getRequests: name =>
      requests
        .filter(request => request.name === name)
        .map(request => request.parameters),

    setUsage: changes => Object.assign(usage, changes),

    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },

    /** Rejects the operation's next requests, one for each of codes. */
    failRequests(name, ...codes) {
      errorCodesByOperation[name] = codes;
    },
  };
}
