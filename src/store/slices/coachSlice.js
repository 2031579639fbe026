import {randomUUID} from 'expo-crypto';
import {getCoachCase} from '../../course/index.js';
import {
  addTurn,
  createSession,
  failSession,
  finishSession,
  pauseSession,
  startSession,
  submitDraft,
} from '../../domain/coachSession.js';

const getCurrentTime = () => new Date().toISOString();

export function createCoachSlice(set, get) {
  const getSession = caseId => get().coachSessionsByCaseId[caseId];

  function saveSession(session) {
    set({
      coachSessionsByCaseId: {
        ...get().coachSessionsByCaseId,
        [session.caseId]: session,
      },
    });
  }

  // A response that arrives after Reset must not recreate the session.
  function updateSession(caseId, getNextSession) {
    if (getSession(caseId)) {
      saveSession(getNextSession(getSession(caseId)));
    }
  }

  const mergeIntoSession = (caseId, changes) =>
    updateSession(caseId, session => ({...session, ...changes}));

  return {
    /** Starts a briefed case, or resumes a paused or failed one. */
    startCoachSession(caseId) {
      saveSession(
        startSession(getSession(caseId) ?? createSession(randomUUID(), caseId)),
      );
    },

    /** Replaces a session that the server no longer scores with a new one. */
    replaceCoachSession: caseId =>
      saveSession(createSession(randomUUID(), caseId)),

    pauseCoachSession: caseId => updateSession(caseId, pauseSession),
    failCoachSession: caseId => updateSession(caseId, failSession),
    setCoachDraft: (caseId, draftText) => mergeIntoSession(caseId, {draftText}),
    setCoachSecondsUsed: (caseId, secondsUsed) =>
      mergeIntoSession(caseId, {secondsUsed}),
    endCoachSession: (caseId, endReason = 'hangUp') =>
      mergeIntoSession(caseId, {endReason}),

    submitCoachDraft: caseId =>
      updateSession(caseId, session => submitDraft(session, getCurrentTime())),

    addCoachTurn: (caseId, role, text) =>
      updateSession(caseId, session =>
        addTurn(session, {role, text, at: getCurrentTime()}),
      ),

    finishCoachSession(caseId, result) {
      updateSession(caseId, session =>
        finishSession(session, result, getCurrentTime()),
      );
      if (getSession(caseId)?.state === 'finished') {
        get().completeLessonBonus(getCoachCase(caseId).lessonId);
      }
    },
  };
}
