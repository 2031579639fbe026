import pg from 'pg';
import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';

const DATABASE_TIMEOUT_MS = 5000;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57)/;

function throwDatabaseError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError &&
    !UNAVAILABLE_STATE_PATTERN.test(error.code);
  if (isStatementError) {
    throw error;
  }
  throw new CoachError(
    ERROR_CODES.serviceUnavailable,
    `The database is unavailable (${error.code ?? error.message}).`,
  );
}

function bindQuery(client) {
  return (statement, values) =>
    client.query(statement, values).catch(throwDatabaseError);
}

// An unhandled 'error' event would end the process. The pool discards the
// connection, and a query that was using it rejects with the same error.
function ignoreConnectionError() {}

export function createDatabase(databaseUrl) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
    // Releases the locks of an instance that froze inside a transaction.
    idle_in_transaction_session_timeout: DATABASE_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));

  async function runTransaction(callback) {
    const client = await pool.connect().catch(throwDatabaseError);
    const query = bindQuery(client);
    let rollbackError;
    try {
      await query('BEGIN');
      const result = await callback({query});
      await query('COMMIT');
      return result;
    } catch (error) {
      await query('ROLLBACK').catch(queryError => {
        rollbackError = queryError;
      });
      throw error;
    } finally {
      client.release(rollbackError);
    }
  }

  return {query: bindQuery(pool), runTransaction, close: () => pool.end()};
}
