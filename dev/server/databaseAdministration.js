import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {migrateDatabase} from '../../server/database/migrateDatabase.js';

const ADMIN_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5000;
const DUPLICATE_DATABASE_STATE = '42P04';

async function runAdminStatement(statement) {
  const client = new pg.Client({
    connectionString: ADMIN_DATABASE_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database on the server at DATABASE_URL if needed, migrates it and returns its URL. */
export async function prepareDatabase(name) {
  await runAdminStatement(`CREATE DATABASE ${pg.escapeIdentifier(name)}`).catch(
    error => {
      if (error.code !== DUPLICATE_DATABASE_STATE) {
        throw error;
      }
    },
  );
  const url = new URL(ADMIN_DATABASE_URL);
  url.pathname = name;
  await migrateDatabase(url.href);
  return url.href;
}

export async function createTemporaryDatabase() {
  const name = `deskspeak_test_${randomBytes(8).toString('hex')}`;
  return {
    url: await prepareDatabase(name),
    drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
