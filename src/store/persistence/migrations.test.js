import {createFakeStorage} from '../../../test/fakes/FakeStorage.js';
import {migrateStorage} from './migrations.js';
import {SCHEMA_VERSION_KEY} from './storageKeys.js';

test('only the migrations after the stored version run, in order', async () => {
  const storage = createFakeStorage({[SCHEMA_VERSION_KEY]: '2'});
  const targetVersions = [];
  const migrations = [2, 3, 4].map(
    version => async () => targetVersions.push(version),
  );

  await migrateStorage(storage, migrations);

  expect(targetVersions).toEqual([3, 4]);
});

test('a failed migration leaves the version of the last completed one', async () => {
  const storage = createFakeStorage({[SCHEMA_VERSION_KEY]: '1'});
  const migrations = [
    async () => {},
    () => Promise.reject(new Error('Simulated failure')),
  ];

  await expect(migrateStorage(storage, migrations)).rejects.toThrow(
    'Simulated failure',
  );

  expect(storage.values.get(SCHEMA_VERSION_KEY)).toBe('2');
});
