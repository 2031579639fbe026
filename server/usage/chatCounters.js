import {
  createCycleLimitError,
  isFreeRetry,
  recordFreeRetry,
  upsertCycle,
} from './cycleCounters.js';
import {lockSession, lockSubscriber, SUBSCRIBER_LOCK_SQL} from './rowLocks.js';

const CHAT_LIMIT_CONSTRAINT = 'chat_count_within_limit';

// Takes its locks in the order that rowLocks.js sets.
const CHARGE_STATEMENT = {
  name: 'charge-chat',
  text: `WITH charged_session AS (
           INSERT INTO sessions
             (subscriber_key, session_id, case_id, retry_count, cycle_start, is_charged)
           SELECT $1, $2, $3, $4, $6, true FROM ${SUBSCRIBER_LOCK_SQL}
           ON CONFLICT (subscriber_key, session_id) DO UPDATE
             SET retry_count = $4, cycle_start = $6, is_charged = true
             WHERE sessions.case_id = $3 AND ($5 OR NOT sessions.is_charged)
           RETURNING subscriber_key, cycle_start
         )
         INSERT INTO cycles
           (subscriber_key, cycle_start, cycle_end, call_seconds_limit, chat_limit, chat_count)
         SELECT subscriber_key, cycle_start, $7, $8, $9, 1 FROM charged_session
         ON CONFLICT (subscriber_key, cycle_start) DO UPDATE
           SET chat_count = cycles.chat_count + 1, chat_limit = $9,
               cycle_end = GREATEST(cycles.cycle_end, $7)`,
};

/** Uses one chat. Returns false for a charged session, unless `isPaidRetry`. */
async function chargeSession(database, {cycle, session, isPaidRetry}) {
  try {
    const {rowCount} = await database.query(CHARGE_STATEMENT, [
      session.subscriberKey,
      session.sessionId,
      session.caseId,
      session.retryCount,
      isPaidRetry,
      cycle.start,
      cycle.end,
      cycle.allowance.callSeconds,
      cycle.allowance.chatCount,
    ]);
    return rowCount === 1;
  } catch (error) {
    throw error.constraint === CHAT_LIMIT_CONSTRAINT
      ? createCycleLimitError('chats', cycle.end)
      : error;
  }
}

async function chargeRetry(transaction, subscriber, session) {
  await lockSubscriber(transaction, subscriber.key);
  const sessionRow = await lockSession(transaction, session);
  if (!sessionRow || session.retryCount <= sessionRow.retry_count) {
    return;
  }

  const cycleRow = await upsertCycle(transaction, subscriber);
  if (isFreeRetry(sessionRow, cycleRow)) {
    await recordFreeRetry(transaction, cycleRow, session.caseId, 0);
    await transaction.query(
      `UPDATE sessions SET retry_count = $3
       WHERE subscriber_key = $1 AND session_id = $2`,
      [session.subscriberKey, session.sessionId, session.retryCount],
    );
  } else {
    const {cycle} = subscriber;
    await chargeSession(transaction, {cycle, session, isPaidRetry: true});
  }
}

/**
 * Uses one chat for a new session or for a retry after the free one.
 * Idempotent for a given `session.sessionId` and `session.retryCount`.
 */
export async function chargeChat(database, subscriber, session) {
  const {cycle} = subscriber;
  const isNewSession = await chargeSession(database, {
    cycle,
    session,
    isPaidRetry: false,
  });
  if (!isNewSession) {
    await database.runTransaction(transaction =>
      chargeRetry(transaction, subscriber, session),
    );
  }
}

/** Refunds the chat if the session has had no reply and no evaluation. */
export async function refundUnusedChat(database, session) {
  await database.query(
    `WITH deleted_session AS (
       DELETE FROM sessions
       WHERE subscriber_key = $1 AND session_id = $2 AND case_id = $3
         AND reply_count = failed_reply_count
         AND evaluation_count + failed_evaluation_count = 0
       RETURNING subscriber_key, cycle_start
     )
     UPDATE cycles SET chat_count = chat_count - 1
     WHERE (subscriber_key, cycle_start) IN (SELECT * FROM deleted_session)
       AND chat_count > 0`,
    [session.subscriberKey, session.sessionId, session.caseId],
  );
}
