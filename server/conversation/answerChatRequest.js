import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {MAX_CHAT_TURN_COUNT} from '../../protocol/limits.js';
import {CoachError} from '../CoachError.js';
import {reportError} from '../errorHandling.js';
import {chargeChat, refundUnusedChat} from '../usage/chatCounters.js';
import {
  createSessionLimitError,
  recordFailedReply,
  reserveEvaluation,
  reserveReply,
} from '../usage/requestCounters.js';
import {evaluateSession, UNSCORED_RESULT} from './evaluateSession.js';
import {
  getLearnerTurns,
  joinChunks,
  limitReplyLength,
  truncateTurn,
} from './turns.js';

// A session in progress takes one statement; any other is charged first.
async function reserveRequest(reserve, database, {subscriber, session}) {
  if (await reserve(database, session)) {
    return;
  }
  await chargeChat(database, subscriber, session);
  if (!(await reserve(database, session))) {
    throw createSessionLimitError();
  }
}

async function startChat({database}, {subscriber, session, coachCase}) {
  await chargeChat(database, subscriber, session);
  return {reply: coachCase.initialMessage};
}

async function finishSession(dependencies, chat) {
  const {database} = dependencies;
  if (getLearnerTurns(chat.turns).length === 0) {
    if (chat.coachCase.mode === 'chat') {
      await refundUnusedChat(database, chat.session);
    }
    return UNSCORED_RESULT;
  }
  // Asking for the score is never charged as a retry.
  const session = {...chat.session, retryCount: 0};
  await reserveRequest(reserveEvaluation, database, {...chat, session});
  return evaluateSession(dependencies, chat);
}

async function generateReply({database, coachModel}, chat) {
  const {session, coachCase, turns, signal} = chat;
  await reserveRequest(reserveReply, database, chat);
  try {
    const chunks = coachModel.streamReply(
      {coachCase, turns},
      {sessionId: session.sessionId, signal},
    );
    return truncateTurn(await joinChunks(limitReplyLength(chunks)));
  } catch (error) {
    if (error.code === ERROR_CODES.modelUnavailable) {
      await recordFailedReply(database, session);
    }
    throw error;
  }
}

async function answerTurn(dependencies, chat) {
  const turns = [...chat.turns, {role: 'user', text: chat.text}];
  const turnCount = getLearnerTurns(turns).length;
  if (turnCount > MAX_CHAT_TURN_COUNT) {
    throw new CoachError(
      ERROR_CODES.turnLimitReached,
      `A chat is limited to ${MAX_CHAT_TURN_COUNT} learner turns.`,
    );
  }

  const reply = await generateReply(dependencies, {...chat, turns});
  if (turnCount < MAX_CHAT_TURN_COUNT && !chat.isFinalRequest) {
    return {reply};
  }

  try {
    const result = await finishSession(dependencies, {
      ...chat,
      turns: [...turns, {role: 'ai', text: reply}],
    });
    return {reply, ...result};
  } catch (error) {
    reportError(error, chat.log);
    return {reply, isEvaluationFailed: true};
  }
}

export function answerChatRequest(dependencies, chat) {
  const {coachCase, turns, text, isFinalRequest} = chat;
  if (isFinalRequest && !text) {
    return finishSession(dependencies, chat);
  }
  if (coachCase.mode !== 'chat') {
    throw new CoachError(
      ERROR_CODES.invalidRequest,
      'caseId names a call case, which takes only a final request without text.',
    );
  }
  if (turns.length === 0 && !text) {
    return startChat(dependencies, chat);
  }
  if (turns.length === 0 || !text) {
    throw new CoachError(
      ERROR_CODES.invalidRequest,
      'A chat turn requires both turns and text.',
    );
  }
  return answerTurn(dependencies, chat);
}
