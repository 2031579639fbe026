import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';

/** Applies pending migrations. Instances that start together take turns. */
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
