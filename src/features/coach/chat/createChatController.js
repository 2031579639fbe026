import {isSessionFailure} from '../../../domain/coachProblem.js';
import {
  getRemainingTurnCount,
  hasLearnerTurn,
} from '../../../domain/coachSession.js';
import {createRequestTracker} from '../createRequestTracker.js';
import {refreshUsage} from '../refreshUsage.js';

/** Tells whether the character has spoken last and the chat is still open. */
export function isLearnerTurn({state, turns, endReason}) {
  return (
    state === 'active' && endReason === null && turns.at(-1)?.role === 'ai'
  );
}

/**
 * Drives one visit to a chat. Each request derives from the stored session, so
 * a retry, a later visit and a restart all resend the same one.
 */
export function createChatController({services, store, caseId}) {
  const {coachClient, billing} = services;
  const actions = store.getState();
  const {statusStore, sendRequest, cancelRequest} =
    createRequestTracker(billing);
  const getSession = () => store.getState().coachSessionsByCaseId[caseId];

  function handleProblem(problem) {
    if (isSessionFailure(problem)) {
      actions.failCoachSession(caseId);
    }
  }

  function handleFirstMessage({reply}) {
    actions.addCoachTurn(caseId, 'ai', reply);
    refreshUsage(services, store);
  }

  function handleReply({reply, result}) {
    actions.addCoachTurn(caseId, 'ai', reply);
    if (getRemainingTurnCount(getSession().turns) <= 0) {
      actions.endCoachSession(caseId, 'turnLimit');
    }
    if (result) {
      actions.finishCoachSession(caseId, result);
    }
  }

  function requestPendingReply() {
    const session = getSession();
    if (session.turns.length === 0) {
      sendRequest(options => coachClient.startChat(session, options), {
        onResponse: handleFirstMessage,
        onProblem: handleProblem,
      });
    } else if (session.turns.at(-1).role === 'user') {
      sendRequest(options => coachClient.sendChatTurn(session, options), {
        onResponse: handleReply,
        onProblem: handleProblem,
      });
    }
  }

  function startChat() {
    actions.startCoachSession(caseId);
    requestPendingReply();
  }

  return {
    statusStore,
    startChat,
    cancelRequest,

    /** Only a failed session counts a retry; a slow request is resent unchanged. */
    retryRequest() {
      if (getSession().state === 'failed') {
        startChat();
      } else {
        requestPendingReply();
      }
    },

    sendDraft() {
      if (isLearnerTurn(getSession())) {
        actions.submitCoachDraft(caseId);
        requestPendingReply();
      }
    },

    /** Includes any draft in the transcript, then calls onEnded({hasResult}). */
    endChat(onEnded) {
      cancelRequest();
      if (getSession().turns.length > 0) {
        actions.submitCoachDraft(caseId);
      }
      actions.endCoachSession(caseId);
      const session = getSession();
      if (hasLearnerTurn(session)) {
        onEnded({hasResult: true});
        return;
      }
      // The final request gives the unused chat back. Otherwise the next start reuses it.
      const reportEnd = () => onEnded({hasResult: false});
      sendRequest(options => coachClient.requestResult(session, options), {
        onResponse: reportEnd,
        onProblem: reportEnd,
        onSlow: reportEnd,
      });
    },
  };
}
