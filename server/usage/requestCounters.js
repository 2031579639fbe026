import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {
  MAX_SESSION_EVALUATION_COUNT,
  MAX_SESSION_REPLY_COUNT,
  MAX_SESSION_REQUEST_COUNT,
} from '../../protocol/limits.js';
import {CoachError} from '../CoachError.js';

/** Returns false if the session is uncharged, on a new retry or at its limit. */
export async function reserveReply(database, session) {
  const {rowCount} = await database.query(
    {
      name: 'reserve-reply',
      text: `UPDATE sessions SET reply_count = reply_count + 1
             WHERE subscriber_key = $1 AND session_id = $2 AND case_id = $3
               AND is_charged AND retry_count >= $4
               AND reply_count + failed_evaluation_count < $5`,
    },
    [
      session.subscriberKey,
      session.sessionId,
      session.caseId,
      session.retryCount,
      MAX_SESSION_REPLY_COUNT,
    ],
  );
  return rowCount === 1;
}

/** Marks a reserved reply as failed. It still counts as a model request. */
export async function recordFailedReply(database, session) {
  await database.query(
    `UPDATE sessions SET failed_reply_count = failed_reply_count + 1
     WHERE subscriber_key = $1 AND session_id = $2`,
    [session.subscriberKey, session.sessionId],
  );
}

/** Returns false if the session is uncharged or at its limit. */
export async function reserveEvaluation(database, session) {
  const {rowCount} = await database.query(
    {
      name: 'reserve-evaluation',
      text: `UPDATE sessions SET evaluation_count = evaluation_count + 1
             WHERE subscriber_key = $1 AND session_id = $2 AND case_id = $3
               AND is_charged AND evaluation_count < $4
               AND reply_count + evaluation_count + failed_evaluation_count < $5`,
    },
    [
      session.subscriberKey,
      session.sessionId,
      session.caseId,
      MAX_SESSION_EVALUATION_COUNT,
      MAX_SESSION_REQUEST_COUNT,
    ],
  );
  return rowCount === 1;
}

/** Frees the reserved evaluation. It still counts as a model request. */
export async function recordFailedEvaluation(database, session) {
  await database.query(
    `UPDATE sessions
     SET evaluation_count = evaluation_count - 1,
         failed_evaluation_count = failed_evaluation_count + 1
     WHERE subscriber_key = $1 AND session_id = $2`,
    [session.subscriberKey, session.sessionId],
  );
}

export function createSessionLimitError() {
  return new CoachError(
    ERROR_CODES.sessionLimitReached,
    `A session is limited to ${MAX_SESSION_REPLY_COUNT} replies, ` +
      `${MAX_SESSION_EVALUATION_COUNT} evaluations and ` +
      `${MAX_SESSION_REQUEST_COUNT} model requests in total.`,
  );
}
