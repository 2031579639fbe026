import {
  createCycleLimitError,
  isFreeRetry,
  recordFreeRetry,
  upsertCycle,
} from './cycleCounters.js';
import {lockSession, lockSubscriber} from './rowLocks.js';

async function incrementChatCount(transaction, {key, cycle}) {
  const {rowCount} = await transaction.query(
    `UPDATE cycles SET chat_count = chat_count + 1
     WHERE subscriber_key = $1 AND cycle_start = $2 AND chat_count < $3`,
    [key, cycle.start, cycle.allowance.chatCount],
  );
  if (rowCount === 0) {
    throw createCycleLimitError('chats', cycle.end);
  }
}

/**
 * Uses one chat for a new session or for a retry after the free one.
 * Idempotent for a given `session.sessionId` and `session.retryCount`.
 */
export function chargeChat(database, subscriber, session) {
  return database.runTransaction(async transaction => {
    await lockSubscriber(transaction, subscriber.key);
    const sessionRow = await lockSession(transaction, session);
    const isCharged = sessionRow?.is_charged ?? false;
    if (isCharged && session.retryCount <= sessionRow.retry_count) {
      return;
    }

    const cycleRow = await upsertCycle(transaction, subscriber);
    let chargedCycleStart = cycleRow.cycle_start;
    if (isCharged && isFreeRetry(sessionRow, cycleRow)) {
      await recordFreeRetry(transaction, cycleRow, session.caseId, 0);
      chargedCycleStart = sessionRow.cycle_start;
    } else {
      await incrementChatCount(transaction, subscriber);
    }

    await transaction.query(
      `INSERT INTO sessions
         (subscriber_key, session_id, case_id, cycle_start, retry_count, is_charged)
       VALUES ($1, $2, $3, $4, $5, true)
       ON CONFLICT (subscriber_key, session_id) DO UPDATE
         SET cycle_start = $4, retry_count = $5, is_charged = true`,
      [
        subscriber.key,
        session.sessionId,
        session.caseId,
        chargedCycleStart,
        session.retryCount,
      ],
    );
  });
}

/** Gives the chat back, provided that the session made no model request. */
export async function refundUnusedChat(database, session) {
  await database.query(
    `WITH deleted_session AS (
       DELETE FROM sessions
       WHERE subscriber_key = $1 AND session_id = $2 AND case_id = $3
         AND reply_count + evaluation_count + failed_evaluation_count = 0
       RETURNING subscriber_key, cycle_start
     )
     UPDATE cycles SET chat_count = chat_count - 1
     WHERE (subscriber_key, cycle_start) IN (SELECT * FROM deleted_session)
       AND chat_count > 0`,
    [session.subscriberKey, session.sessionId, session.caseId],
  );
}
