import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';

/** Applies pending migrations. An advisory lock serializes concurrent instances. */
export async function migrateDatabase(databaseUrl) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('./migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: () => {},
  });
}
