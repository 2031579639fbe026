import {
  SCHEMA_VERSION_KEY,
  parseStorageKey,
} from '../../src/store/persistence/storageKeys.js';
import {createFakeStorage} from '../fakes/FakeStorage.js';
import storedValues from '../fixtures/storage-v1.json';
import {loadStore} from '../loadStore.js';

const RECORD_KEYS = Object.keys(storedValues).filter(
  key => key !== SCHEMA_VERSION_KEY,
);

describe('storage written by format version 1', () => {
  let state;

  beforeAll(async () => {
    state = (await loadStore(createFakeStorage(storedValues))).getState();
  });

  test('loads with no invalid record', () => {
    expect(state).toMatchObject({
      hydrationStatus: 'ready',
      invalidRecordCount: 0,
    });
  });

  test.each(RECORD_KEYS)('keeps every property of %s', key => {
    const {name, id} = parseStorageKey(key);

    const record = id === undefined ? state[name] : state[name][id];

    expect(record).toMatchObject(JSON.parse(storedValues[key]));
  });
});
