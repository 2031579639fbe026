import * as v from 'valibot';
import {
  COLLECTION_SCHEMAS,
  SINGLE_RECORD_SCHEMAS,
  createEmptyRecords,
} from '../records/recordTypes.js';
import {getAppKeys, getStorageKey, parseStorageKey} from './storageKeys.js';

function getSchema({name, id}) {
  return id === undefined
    ? SINGLE_RECORD_SCHEMAS[name]
    : COLLECTION_SCHEMAS[name];
}

function parseRecord(schema, json) {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Resolves to the valid records under keys, and the [key, json] of the others. */
async function readKeys(storage, keys) {
  const records = createEmptyRecords();
  const invalidEntries = [];
  for (const [key, json] of await storage.multiGet(keys)) {
    const {name, id} = parseStorageKey(key);
    const record = parseRecord(getSchema({name, id}), json);
    if (record === undefined) {
      invalidEntries.push([key, json ?? '']);
    } else if (id === undefined) {
      records[name] = record;
    } else {
      records[name][id] = record;
    }
  }
  return {records, invalidEntries};
}

async function moveToBackup(storage, entries) {
  await storage.multiSet(
    entries.map(([key, json]) => [
      getStorageKey('backup', `${Date.now()}:${key}`),
      json,
    ]),
  );
  await storage.multiRemove(entries.map(([key]) => key));
}

/** Reads only the records that Home shows. Resolves to null before onboarding ends. */
export async function readHomeRecords(storage) {
  const settings = parseRecord(
    SINGLE_RECORD_SCHEMAS.settings,
    await storage.getItem(getStorageKey('settings')),
  );
  if (!settings?.currentFieldId) {
    return null;
  }
  const keyPrefixes = [
    getStorageKey('entitlement'),
    getStorageKey('activityByMonth'),
    // A lesson id starts with its field's id.
    getStorageKey('lessonsById', settings.currentFieldId),
  ];
  const homeKeys = (await getAppKeys(storage)).filter(key =>
    keyPrefixes.some(prefix => key.startsWith(prefix)),
  );
  const {records} = await readKeys(storage, homeKeys);
  return {...records, settings};
}

/** Reads every record; an invalid value is moved to a backup key and counted. */
export async function readRecords(storage) {
  const recordKeys = (await getAppKeys(storage)).filter(key =>
    getSchema(parseStorageKey(key)),
  );
  const {records, invalidEntries} = await readKeys(storage, recordKeys);
  if (invalidEntries.length > 0) {
    await moveToBackup(storage, invalidEntries);
  }
  return {records, invalidRecordCount: invalidEntries.length};
}
