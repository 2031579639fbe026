import {createAppStore} from '../src/store/createAppStore.js';
import {createFakeStorage} from './fakes/FakeStorage.js';

/** Returns a store hydrated from storage, as after a launch. */
export async function loadStore(storage = createFakeStorage()) {
  const store = createAppStore(storage);
  await store.getState().hydrate();
  return store;
}
