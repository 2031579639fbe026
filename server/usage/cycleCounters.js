import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';

// Lets a session that spans the end of its cycle finish without a new charge.
const CYCLE_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export async function getCycleUsage(database, {key, cycle}) {
  const {rows} = await database.query(
    `SELECT chat_count, call_seconds FROM cycles
     WHERE subscriber_key = $1 AND cycle_start = $2`,
    [key, cycle.start],
  );
  return {
    chatCount: rows[0]?.chat_count ?? 0,
    callSeconds: rows[0]?.call_seconds ?? 0,
  };
}

/** Creates the subscriber's current cycle row if needed, and returns it locked. */
export async function upsertCycle(transaction, {key, cycle}) {
  const {rows} = await transaction.query(
    `INSERT INTO cycles (subscriber_key, cycle_start, cycle_end, call_seconds_limit)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (subscriber_key, cycle_start) DO UPDATE
       SET cycle_end = GREATEST(cycles.cycle_end, $3), call_seconds_limit = $4
     RETURNING *`,
    [key, cycle.start, cycle.end, cycle.allowance.callSeconds],
  );
  return rows[0];
}

export function isFreeRetry(sessionRow, cycleRow) {
  return (
    sessionRow.retry_count === 0 &&
    !cycleRow.refunded_case_ids.includes(sessionRow.case_id)
  );
}

export async function recordFreeRetry(transaction, cycleRow, caseId, seconds) {
  await transaction.query(
    `UPDATE cycles
     SET refunded_case_ids = array_append(refunded_case_ids, $3),
         refunded_seconds = refunded_seconds + $4,
         call_seconds = call_seconds - $4
     WHERE subscriber_key = $1 AND cycle_start = $2`,
    [cycleRow.subscriber_key, cycleRow.cycle_start, caseId, seconds],
  );
}

export function createCycleLimitError(resourceName, cycleEnd) {
  return new CoachError(
    ERROR_CODES.cycleLimitReached,
    `No ${resourceName} remain in this billing cycle.`,
    {nextCycleStart: cycleEnd.toISOString()},
  );
}

/** Deletes ended cycles and, by cascade, their sessions. */
export async function deleteOldCycles(database, currentTime) {
  await database.query('DELETE FROM cycles WHERE cycle_end < $1', [
    new Date(currentTime - CYCLE_RETENTION_MS),
  ]);
}
