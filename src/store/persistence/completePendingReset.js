import {createSettings} from '../records/createSettings.js';
import {
  RESET_MARKER_KEY,
  SCHEMA_VERSION_KEY,
  getAppKeys,
  getStorageKey,
} from './storageKeys.js';

const SETTINGS_KEY = getStorageKey('settings');
const KEPT_KEYS = [
  SETTINGS_KEY,
  SCHEMA_VERSION_KEY,
  RESET_MARKER_KEY,
  getStorageKey('entitlement'),
];

/**
 * Deletes the learner's records if the reset marker, which holds the deviceId, is
 * set. The marker goes last, so the next launch completes an interrupted reset.
 */
export async function completePendingReset(storage) {
  const deviceId = await storage.getItem(RESET_MARKER_KEY);
  if (deviceId === null) {
    return;
  }
  await storage.setItem(SETTINGS_KEY, JSON.stringify(createSettings(deviceId)));
  const deletedKeys = (await getAppKeys(storage)).filter(
    key => !KEPT_KEYS.includes(key),
  );
  await Promise.all(deletedKeys.map(key => storage.removeItem(key)));
  await storage.removeItem(RESET_MARKER_KEY);
}
