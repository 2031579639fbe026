import {runInThisContext} from 'node:vm';
import {createFakeBilling} from '../../../dev/FakeBilling.js';
import {createFakeStorage} from '../../fakes/FakeStorage.js';
import {loadStore} from '../../loadStore.js';

// Jest gives tests a copy of process.env, which Date does not read.
const {env} = runInThisContext('process');
const ORIGINAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone = ORIGINAL_TIME_ZONE) {
  env.TZ = timeZone;
}

/** Writes key by key, as iOS does, and rejects once device.remainingWriteCount is 0. */
function connectStorage(storage, device) {
  const writeEach = writeItem => async items => {
    for (const item of items) {
      if (device.remainingWriteCount === 0) {
        throw new Error('Simulated write failure: remainingWriteCount is 0');
      }
      device.remainingWriteCount -= 1;
      await writeItem(item);
    }
  };
  return {
    ...storage,
    multiSet: writeEach(([key, value]) => storage.setItem(key, value)),
    multiRemove: writeEach(storage.removeItem),
  };
}

/** Returns a device that runs the real store for an onboarded learner. */
export async function createDevice() {
  const storage = createFakeStorage();
  const device = {
    billing: createFakeBilling(createFakeStorage()),
    remainingWriteCount: Infinity,
    store: null,
    getState: () => device.store.getState(),

    /** Ends the process without flushing its writes, and launches again. */
    async restartApp() {
      // Drops the pending timers; clearAllTimers would also reset the clock.
      jest.useFakeTimers({now: Date.now()});
      device.remainingWriteCount = Infinity;
      device.store = await loadStore(connectStorage(storage, device));
    },
  };
  await device.restartApp();
  device.getState().completeOnboarding({fieldId: 'finance', dailyGoalMin: 5});
  await device.getState().flushWrites();
  return device;
}
