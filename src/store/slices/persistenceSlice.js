import {randomUUID} from 'expo-crypto';
import {completePendingReset} from '../persistence/completePendingReset.js';
import {createWriteQueue} from '../persistence/createWriteQueue.js';
import {getChangedRecords} from '../persistence/getChangedRecords.js';
import {NewerSchemaError, migrateStorage} from '../persistence/migrations.js';
import {readRecords} from '../persistence/readRecords.js';
import {RESET_MARKER_KEY} from '../persistence/storageKeys.js';
import {createEmptyRecords} from '../records/recordTypes.js';
import {createSettings} from '../records/createSettings.js';

/** Loads the records, then stores each one that an action replaces or deletes. */
export function createPersistenceSlice(set, get, {store, storage}) {
  const writeQueue = createWriteQueue(storage, hasWriteFailed => {
    if (hasWriteFailed !== get().hasWriteFailed) {
      set({hasWriteFailed});
    }
  });

  store.subscribe((state, previousState) => {
    if (
      state.hydrationStatus === 'ready' &&
      previousState.hydrationStatus === 'ready'
    ) {
      writeQueue.enqueue(getChangedRecords(state, previousState));
    }
  });

  async function loadRecords() {
    if (!(await writeQueue.flush())) {
      throw new Error('Cannot load records while a queued write fails');
    }
    await migrateStorage(storage);
    await completePendingReset(storage);
    return readRecords(storage);
  }

  return {
    ...createEmptyRecords(),
    // 'loading',  'ready', 'failed' or 'newerSchema'
    hydrationStatus: 'loading',
    hasWriteFailed: false,
    invalidRecordCount: 0,

    flushWrites: writeQueue.flush,

    async hydrate() {
      set({hydrationStatus: 'loading'});
      try {
        const {records, invalidRecordCount} = await loadRecords();
        const settings = records.settings ?? createSettings(randomUUID());
        set({
          ...records,
          settings,
          invalidRecordCount,
          hydrationStatus: 'ready',
        });
      } catch (error) {
        set({
          hydrationStatus:
            error instanceof NewerSchemaError ? 'newerSchema' : 'failed',
        });
      }
    },

    /** Rejects, with nothing deleted, if the reset marker cannot be stored. */
    async resetProgress() {
      await storage.setItem(RESET_MARKER_KEY, get().settings.deviceId);
      await get().hydrate();
    },
  };
}
