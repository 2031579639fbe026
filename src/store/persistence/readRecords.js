import {
  COLLECTION_VALIDATORS,
  SINGLE_RECORD_VALIDATORS,
  createEmptyRecords,
} from '../records/recordTypes.js';
import {getAppKeys, getStorageKey, parseStorageKey} from './storageKeys.js';

/** Returns undefined for a key that holds no record, such as a backup. */
function getValidator(name, id) {
  return id === undefined
    ? SINGLE_RECORD_VALIDATORS[name]
    : COLLECTION_VALIDATORS[name];
}

function parseRecord(json, validateRecord) {
  try {
    const record = JSON.parse(json);
    return validateRecord(record) ? record : undefined;
  } catch {
    return undefined;
  }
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

/** Reads every record; an invalid value is moved to a backup key and counted. */
export async function readRecords(storage) {
  const entries = await storage.multiGet(await getAppKeys(storage));
  const records = createEmptyRecords();
  const invalidEntries = [];
  for (const [key, json] of entries) {
    const {name, id} = parseStorageKey(key);
    const validateRecord = getValidator(name, id);
    if (!validateRecord) {
      continue;
    }
    const record = parseRecord(json, validateRecord);
    if (record === undefined) {
      invalidEntries.push([key, json ?? '']);
    } else if (id === undefined) {
      records[name] = record;
    } else {
      records[name][id] = record;
    }
  }
  if (invalidEntries.length > 0) {
    await moveToBackup(storage, invalidEntries);
  }
  return {records, invalidRecordCount: invalidEntries.length};
}
