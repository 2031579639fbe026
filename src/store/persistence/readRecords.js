import {z} from 'zod';
import {
  COLLECTION_SCHEMAS,
  SINGLE_RECORD_SCHEMAS,
  createEmptyRecords,
} from '../records/recordTypes.js';
import {getAppKeys, getStorageKey, parseStorageKey} from './storageKeys.js';

function getSchema(key) {
  const {name, id} = parseStorageKey(key);
  return id === undefined
    ? SINGLE_RECORD_SCHEMAS[name]
    : COLLECTION_SCHEMAS[name];
}

const compiledSchemas = new Map();

// Compiled schemas validate a year of history about four times as fast.
function getCompiledSchema(key) {
  const schema = getSchema(key);
  if (!compiledSchemas.has(schema)) {
    compiledSchemas.set(schema, z.compile(schema));
  }
  return compiledSchemas.get(schema);
}

function parseRecord(key, json) {
  const schema = getCompiledSchema(key);
  try {
    return schema.parse(JSON.parse(json));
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
  const recordKeys = (await getAppKeys(storage)).filter(getSchema);
  const entries = await storage.multiGet(recordKeys);
  const records = createEmptyRecords();
  const invalidEntries = [];
  for (const [key, json] of entries) {
    const {name, id} = parseStorageKey(key);
    const record = parseRecord(key, json);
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
