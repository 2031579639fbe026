import {
  COLLECTION_VALIDATORS,
  SINGLE_RECORD_VALIDATORS,
} from '../records/recordTypes.js';
import {getStorageKey} from './storageKeys.js';

function getChangedEntries(name, collection, previousCollection) {
  return Object.keys({...previousCollection, ...collection})
    .filter(id => collection[id] !== previousCollection[id])
    .map(id => [getStorageKey(name, id), collection[id] ?? null]);
}

/** Returns [key, record] for each record that changed; record is null if deleted. */
export function getChangedRecords(state, previousState) {
  const hasChanged = name => state[name] !== previousState[name];
  return [
    ...Object.keys(SINGLE_RECORD_VALIDATORS)
      .filter(hasChanged)
      .map(name => [getStorageKey(name), state[name]]),
    ...Object.keys(COLLECTION_VALIDATORS)
      .filter(hasChanged)
      .flatMap(name =>
        getChangedEntries(name, state[name], previousState[name]),
      ),
  ];
}
