import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';
import {recordFailedEvaluation} from '../usage/requestCounters.js';
import {filterCorrections} from './filterCorrections.js';

export const UNSCORED_RESULT = {
  score: null,
  corrections: [],
  goalReached: false,
};

/** Scores `turns`. The caller has reserved an evaluation for `session`. */
export async function evaluateSession(
  {database, coachModel},
  {session, coachCase, turns, signal},
) {
  try {
    const {score, corrections, goalReached} =
      await coachModel.evaluateConversation(
        {coachCase, turns},
        {sessionId: session.sessionId, signal},
      );
    return {
      score,
      corrections: filterCorrections(corrections, {
        turns,
        mode: coachCase.mode,
      }),
      goalReached,
    };
  } catch (error) {
    await recordFailedEvaluation(database, session);
    throw error.code === ERROR_CODES.modelUnavailable
      ? new CoachError(ERROR_CODES.evaluationFailed, error.message)
      : error;
  }
}
