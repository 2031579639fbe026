const KEY_PREFIX = 'deskspeak:';

/** Returns "deskspeak:<name>", or "deskspeak:<name>:<id>" for a collection. */
export function getStorageKey(name, id) {
  return id === undefined ? KEY_PREFIX + name : `${KEY_PREFIX}${name}:${id}`;
}

export function parseStorageKey(key) {
  const [name, id] = key.slice(KEY_PREFIX.length).split(':');
  return {name, id};
}

export async function getAppKeys(storage) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(KEY_PREFIX));
}

export const SCHEMA_VERSION_KEY = getStorageKey('schemaVersion');
export const RESET_MARKER_KEY = getStorageKey('isResetPending');
