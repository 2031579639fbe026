import {randomUUID} from 'node:crypto';
import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {MAX_SESSION_REPLY_COUNT} from '../../protocol/limits.js';
import {CoachError} from '../CoachError.js';
import {assertNoLiveCall, hashTicket} from './callTickets.js';
import {createCycleLimitError} from './cycleCounters.js';
import {lockSubscriber} from './rowLocks.js';

async function getTicketSession(transaction, ticket, currentTime) {
  const {rows} = await transaction.query(
    `SELECT sessions.*, cycles.cycle_end,
            cycles.call_seconds_limit - cycles.call_seconds AS seconds_remaining
     FROM sessions JOIN cycles USING (subscriber_key, cycle_start)
     WHERE ticket_hash = $1 AND ticket_expires_at > $2`,
    [hashTicket(ticket), new Date(currentTime)],
  );
  if (rows.length === 0) {
    throw new CoachError(
      ERROR_CODES.ticketInvalid,
      'The ticket is unknown, expired or already used.',
    );
  }
  return rows[0];
}

/** Consumes `ticket` by taking the subscriber's only call lease. */
export function acquireCallLease(database, {ticket, currentTime, expiryTime}) {
  return database.runTransaction(async transaction => {
    const {subscriber_key: subscriberKey} = await getTicketSession(
      transaction,
      ticket,
      currentTime,
    );
    await lockSubscriber(transaction, subscriberKey);
    await assertNoLiveCall(transaction, subscriberKey, currentTime);
    // Read again: the ticket and the allowance could change before the lock.
    const row = await getTicketSession(transaction, ticket, currentTime);
    if (row.seconds_remaining <= 0) {
      throw createCycleLimitError('call minutes', row.cycle_end);
    }

    const leaseId = randomUUID();
    await transaction.query(
      `UPDATE sessions
       SET lease_id = $3, lease_expires_at = $4,
           ticket_hash = NULL, ticket_expires_at = NULL
       WHERE subscriber_key = $1 AND session_id = $2`,
      [subscriberKey, row.session_id, leaseId, new Date(expiryTime)],
    );
    return {
      leaseId,
      expiryTime,
      session: {subscriberKey, sessionId: row.session_id, caseId: row.case_id},
      initialSecondsUsed: row.call_seconds,
      initialSecondsRemaining: row.seconds_remaining,
      initialReplyCount: row.reply_count,
      maxReplyCount: MAX_SESSION_REPLY_COUNT - row.failed_evaluation_count,
    };
  });
}

/**
 * Saves the call's totals and renews its lease, or releases the lease when
 * `expiryTime` is null. Totals are absolute, so a repeated save charges nothing
 * twice. Returns false if the lease was revoked.
 */
export async function saveCallLease(
  database,
  lease,
  {elapsedSeconds, replyCount, isRefundable, expiryTime},
) {
  const isReleased = expiryTime === null;
  const {rowCount} = await database.query(
    {
      name: 'save-call-lease',
      text: `WITH previous AS (
       SELECT subscriber_key, session_id, cycle_start, call_seconds FROM sessions
       WHERE subscriber_key = $1 AND session_id = $2 AND lease_id = $3 FOR UPDATE
     ), updated AS (
       UPDATE sessions
       SET call_seconds = GREATEST(previous.call_seconds, $4),
           is_charged = is_charged OR $4 > 0,
           refundable_seconds = $5, reply_count = $6,
           lease_id = $7, lease_expires_at = $8
       FROM previous
       WHERE (sessions.subscriber_key, sessions.session_id)
           = (previous.subscriber_key, previous.session_id)
       RETURNING previous.cycle_start,
                 sessions.call_seconds - previous.call_seconds AS added_seconds
     )
     UPDATE cycles SET call_seconds = call_seconds + added_seconds FROM updated
     WHERE subscriber_key = $1 AND cycles.cycle_start = updated.cycle_start`,
    },
    [
      lease.session.subscriberKey,
      lease.session.sessionId,
      lease.leaseId,
      lease.initialSecondsUsed + elapsedSeconds,
      isRefundable ? elapsedSeconds : 0,
      replyCount,
      isReleased ? null : lease.leaseId,
      isReleased ? null : new Date(expiryTime),
    ],
  );
  return rowCount === 1;
}
