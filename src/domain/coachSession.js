import {MAX_CHAT_TURN_COUNT, MAX_TURN_LENGTH} from '../../protocol/limits.js';
import {findKeywords} from './keywordMatch.js';

export function createSession(id, caseId) {
  return {
    id,
    caseId,
    state: 'briefed',
    turns: [],
    draftText: '',
    retryCount: 0,
    isPaused: false,
    endReason: null,
    score: null,
    corrections: [],
    goalReached: false,
    secondsUsed: 0,
    finishedAt: null,
  };
}

export function getLearnerTurns(turns) {
  return turns.filter(turn => turn.role === 'user');
}

export function hasLearnerTurn({turns}) {
  return getLearnerTurns(turns).length > 0;
}

export function getRemainingTurnCount(turns) {
  return MAX_CHAT_TURN_COUNT - getLearnerTurns(turns).length;
}

export function getUsedWords(turns, words) {
  const usedWords = getLearnerTurns(turns).flatMap(turn =>
    findKeywords(turn.text, words),
  );
  return words.filter(word => usedWords.includes(word));
}

/**
 * Returns how a stored session reopens: 'briefed', 'paused', 'failed', 'unscored'
 * or 'finished'. One that is active and not paused belongs to a killed process.
 */
export function getReopenStatus(session) {
  if (!session) {
    return 'briefed';
  }
  if (session.state === 'finished' || session.state === 'briefed') {
    return session.state;
  }
  if (session.endReason !== null) {
    return hasLearnerTurn(session) ? 'unscored' : 'briefed';
  }
  return session.isPaused ? 'paused' : 'failed';
}

// The id stays, so the server does not charge the next start a second time.
function resetSession({id, caseId, draftText, retryCount}) {
  return {...createSession(id, caseId), draftText, retryCount};
}

export function startSession(session) {
  const status = getReopenStatus(session);
  // A start without a first message is a resent request and not a retry.
  const isRetry = status === 'failed' && session.turns.length > 0;
  return {
    ...(status === 'briefed' ? resetSession(session) : session),
    state: 'active',
    isPaused: false,
    retryCount: session.retryCount + (isRetry ? 1 : 0),
  };
}

export function pauseSession(session) {
  if (session.state !== 'active') {
    return session;
  }
  return session.turns.length === 0
    ? resetSession(session)
    : {...session, isPaused: true};
}

export function failSession(session) {
  return session.state === 'active' ? {...session, state: 'failed'} : session;
}

/** Appends turn; consecutive AI texts are the sentences of one turn. */
export function addTurn(session, turn) {
  const lastTurn = session.turns.at(-1);
  if (turn.role === 'ai' && lastTurn?.role === 'ai') {
    const text = `${lastTurn.text} ${turn.text}`.slice(0, MAX_TURN_LENGTH);
    return {
      ...session,
      turns: [...session.turns.slice(0, -1), {...lastTurn, text}],
    };
  }
  return {...session, turns: [...session.turns, turn]};
}

/** Moves the draft into the transcript in one update, so that a kill loses neither. */
export function submitDraft(session, currentTime) {
  const text = session.draftText.trim();
  if (text === '' || session.state === 'briefed') {
    return session;
  }
  return addTurn(
    {...session, draftText: ''},
    {role: 'user', text, at: currentTime},
  );
}

/** A null score means that the learner took no turn, and the case stays unused. */
export function finishSession(session, result, currentTime) {
  const {score, corrections, goalReached} = result;
  if (score === null) {
    return resetSession(session);
  }
  return {
    ...session,
    state: 'finished',
    score,
    corrections,
    goalReached,
    finishedAt: currentTime,
  };
}
