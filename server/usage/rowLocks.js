import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';

// Every transaction locks in this order, which rules out deadlocks:
// the subscriber, then session rows, then the cycle row.

/** Locks the subscriber whose key is the statement's first parameter. */
export const SUBSCRIBER_LOCK_SQL =
  'pg_advisory_xact_lock(hashtextextended($1, 0))';

/** Serializes the subscriber's transactions across all instances. */
export async function lockSubscriber(transaction, subscriberKey) {
  await transaction.query(`SELECT ${SUBSCRIBER_LOCK_SQL}`, [subscriberKey]);
}

/** Returns the locked session row, or undefined for a new session. */
export async function lockSession(transaction, session) {
  const {rows} = await transaction.query(
    `SELECT * FROM sessions
     WHERE subscriber_key = $1 AND session_id = $2 FOR UPDATE`,
    [session.subscriberKey, session.sessionId],
  );
  const [sessionRow] = rows;
  if (sessionRow && sessionRow.case_id !== session.caseId) {
    throw new CoachError(
      ERROR_CODES.invalidRequest,
      `sessionId belongs to caseId ${sessionRow.case_id}.`,
    );
  }
  return sessionRow;
}
