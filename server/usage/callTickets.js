import {createHash, randomBytes} from 'node:crypto';
import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';
import {
  createCycleLimitError,
  isFreeRetry,
  recordFreeRetry,
  upsertCycle,
} from './cycleCounters.js';
import {lockSession, lockSubscriber} from './rowLocks.js';

const TICKET_LIFETIME_MS = 30_000;

export function hashTicket(ticket) {
  return createHash('sha256').update(ticket).digest();
}

/** Revokes the subscriber's expired leases, and throws if a live one remains. */
export async function assertNoLiveCall(
  transaction,
  subscriberKey,
  currentTime,
) {
  await transaction.query(
    `UPDATE sessions SET lease_id = NULL, lease_expires_at = NULL
     WHERE subscriber_key = $1 AND lease_expires_at <= $2`,
    [subscriberKey, new Date(currentTime)],
  );
  const {rowCount} = await transaction.query(
    'SELECT FROM sessions WHERE subscriber_key = $1 AND lease_id IS NOT NULL',
    [subscriberKey],
  );
  if (rowCount > 0) {
    throw new CoachError(
      ERROR_CODES.callInProgress,
      'The subscriber already has a live call.',
    );
  }
}

/** Records a retry of a failed call and returns the seconds refunded. */
async function recordRetry(transaction, {sessionRow, cycleRow, allowance}) {
  const isSameCycle =
    sessionRow.cycle_start.getTime() === cycleRow.cycle_start.getTime();
  let refundSeconds = 0;
  if (isSameCycle && isFreeRetry(sessionRow, cycleRow)) {
    refundSeconds = Math.min(
      sessionRow.refundable_seconds,
      allowance.refundSeconds - cycleRow.refunded_seconds,
    );
    await recordFreeRetry(
      transaction,
      cycleRow,
      sessionRow.case_id,
      refundSeconds,
    );
  }
  await transaction.query(
    `UPDATE sessions
     SET retry_count = retry_count + 1,
         call_seconds = call_seconds - $3,
         refundable_seconds = 0
     WHERE subscriber_key = $1 AND session_id = $2`,
    [sessionRow.subscriber_key, sessionRow.session_id, refundSeconds],
  );
  return refundSeconds;
}

/** Checks the allowance, after any refund, and returns a single-use ticket. */
export function issueCallTicket(database, {subscriber, session, currentTime}) {
  const {allowance, end: cycleEnd} = subscriber.cycle;

  return database.runTransaction(async transaction => {
    await lockSubscriber(transaction, subscriber.key);
    await assertNoLiveCall(transaction, subscriber.key, currentTime);
    const sessionRow = await lockSession(transaction, session);
    const cycleRow = await upsertCycle(transaction, subscriber);

    const hasFailedCall = sessionRow?.refundable_seconds > 0;
    const refundSeconds = hasFailedCall
      ? await recordRetry(transaction, {sessionRow, cycleRow, allowance})
      : 0;
    const secondsRemaining =
      allowance.callSeconds - cycleRow.call_seconds + refundSeconds;
    if (secondsRemaining <= 0) {
      throw createCycleLimitError('call minutes', cycleEnd);
    }

    const ticket = randomBytes(32).toString('base64url');
    await transaction.query(
      `INSERT INTO sessions
         (subscriber_key, session_id, case_id, cycle_start, ticket_hash, ticket_expires_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (subscriber_key, session_id) DO UPDATE
         SET cycle_start = $4, ticket_hash = $5, ticket_expires_at = $6`,
      [
        subscriber.key,
        session.sessionId,
        session.caseId,
        cycleRow.cycle_start,
        hashTicket(ticket),
        new Date(currentTime + TICKET_LIFETIME_MS),
      ],
    );
    return {ticket, secondsRemaining};
  });
}
