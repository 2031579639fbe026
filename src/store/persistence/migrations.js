import {SCHEMA_VERSION_KEY} from './storageKeys.js';

/**
 * MIGRATIONS[n] is an async function of the storage that upgrades version n + 1
 * to n + 2. It must be idempotent, because the app can be killed while it runs.
 */
const MIGRATIONS = [];

export class NewerSchemaError extends Error {}

export async function migrateStorage(storage, migrations = MIGRATIONS) {
  const currentVersion = migrations.length + 1;
  const storedVersion = Number(await storage.getItem(SCHEMA_VERSION_KEY));
  if (storedVersion > currentVersion) {
    throw new NewerSchemaError(
      `Stored schemaVersion ${storedVersion} is above the supported ${currentVersion}`,
    );
  }
  if (!storedVersion) {
    await storage.setItem(SCHEMA_VERSION_KEY, '1');
  }
  for (
    let version = storedVersion || 1;
    version < currentVersion;
    version += 1
  ) {
    await migrations[version - 1](storage);
    await storage.setItem(SCHEMA_VERSION_KEY, String(version + 1));
  }
}
