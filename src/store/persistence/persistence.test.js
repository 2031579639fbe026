import {answerLesson, answerStep} from '../../../dev/seeds/answerLesson.js';
import {createFakeStorage} from '../../../test/fakes/FakeStorage.js';
import {loadStore} from '../../../test/loadStore.js';
import {getSteps} from '../../course/index.js';
import {createAppStore} from '../createAppStore.js';

const LESSON_ID = 'finance-a1-1';
const LESSON_KEY = `deskspeak:lessonsById:${LESSON_ID}`;
const RETRY_DELAY_MS = 3000;

const getAnswerCount = store =>
  Object.keys(store.getState().lessonsById[LESSON_ID]?.answers ?? {}).length;

async function createLearner({answeredStepCount = 0} = {}) {
  const storage = createFakeStorage();
  const store = await loadStore(storage);
  store.getState().completeOnboarding({fieldId: 'finance', dailyGoalMin: 5});
  answerLesson(store, LESSON_ID, answeredStepCount);
  await store.getState().flushWrites();
  return {storage, store};
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a restart after every step keeps every answer', async () => {
  const {storage} = await createLearner();

  for (const step of getSteps(LESSON_ID).filter(({required}) => required)) {
    const store = await loadStore(storage);
    expect(getAnswerCount(store)).toBe(step.order);
    answerStep(store, step);
    await store.getState().flushWrites();
  }

  const {lessonsById} = (await loadStore(storage)).getState();
  expect(lessonsById[LESSON_ID].progress.state).toBe('finished');
});

test('nothing is written before hydration ends', async () => {
  const storage = createFakeStorage();
  const store = createAppStore(storage);

  store.getState().goToStep(LESSON_ID, 0);
  await store.getState().flushWrites();

  expect(storage.writtenEntries).toEqual([]);
});

test('saving an answer writes only the keys of its own lesson', async () => {
  const {storage, store} = await createLearner();
  answerLesson(store, 'finance-a1-2');
  await store.getState().flushWrites();
  storage.writtenEntries.length = 0;

  answerStep(store, getSteps(LESSON_ID)[0]);
  await store.getState().flushWrites();

  expect(storage.writtenEntries.map(([key]) => key)).toEqual([
    LESSON_KEY,
    `deskspeak:wordsByLessonId:${LESSON_ID}`,
  ]);
});

test('a change made during a slow write is stored after it', async () => {
  const {storage, store} = await createLearner();
  const {multiSet} = storage;
  storage.multiSet = async entries => {
    storage.multiSet = multiSet;
    answerLesson(store, LESSON_ID, 2);
    await new Promise(resolve => setTimeout(resolve, 100));
    await multiSet(entries);
  };

  answerLesson(store, LESSON_ID, 1);
  await jest.advanceTimersByTimeAsync(100);

  expect(getAnswerCount(await loadStore(storage))).toBe(2);
});

describe('a failed write', () => {
  async function failWrite() {
    const learner = await createLearner();
    learner.storage.shouldFail = () => true;
    answerLesson(learner.store, LESSON_ID, 1);
    await learner.store.getState().flushWrites();
    return learner;
  }

  test('is reported', async () => {
    const {store} = await failWrite();

    expect(store.getState().hasWriteFailed).toBe(true);
  });

  test('is retried until it succeeds', async () => {
    const {storage, store} = await failWrite();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS * 2);

    storage.shouldFail = () => false;
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getAnswerCount(await loadStore(storage))).toBe(1);
    expect(store.getState().hasWriteFailed).toBe(false);
  });
});

describe.each([
  ['truncated JSON', '{"progress":'],
  ['a value of the wrong shape', '{"progress":7}'],
])('%s', (description, invalidValue) => {
  async function corruptLesson() {
    const {storage} = await createLearner({answeredStepCount: 2});
    storage.values.set(LESSON_KEY, invalidValue);
    return storage;
  }

  test('is moved to a backup key', async () => {
    const storage = await corruptLesson();

    await loadStore(storage);

    const keys = [...storage.values]
      .filter(([, value]) => value === invalidValue)
      .map(([key]) => key);
    expect(keys).toEqual([expect.stringMatching(/^deskspeak:backup:/)]);
  });

  test('is reported and takes no other record with it', async () => {
    const state = (await loadStore(await corruptLesson())).getState();

    expect(state.invalidRecordCount).toBe(1);
    expect(state.settings.freeFieldId).toBe('finance');
    expect(Object.keys(state.wordsByLessonId[LESSON_ID])).toHaveLength(2);
  });

  test('is not reported again by the next launch', async () => {
    const storage = await corruptLesson();
    await loadStore(storage);

    const store = await loadStore(storage);

    expect(store.getState().invalidRecordCount).toBe(0);
  });

  test('stays under its key if its backup cannot be written', async () => {
    const storage = await corruptLesson();
    storage.shouldFail = methodName => methodName === 'multiSet';

    const store = await loadStore(storage);

    expect(store.getState().hydrationStatus).toBe('failed');
    expect(storage.values.get(LESSON_KEY)).toBe(invalidValue);
  });
});

test('a failed read writes nothing', async () => {
  const {storage} = await createLearner({answeredStepCount: 2});
  const storedValues = new Map(storage.values);
  storage.shouldFail = methodName => methodName === 'multiGet';

  await loadStore(storage);

  expect(storage.values).toEqual(storedValues);
});

test('records of a newer schema version are left unopened', async () => {
  const store = await loadStore(
    createFakeStorage({'deskspeak:schemaVersion': '99'}),
  );

  expect(store.getState().hydrationStatus).toBe('newerSchema');
});

describe('reset', () => {
  const expectResetState = (
    {settings, lessonsById, wordsByLessonId},
    deviceId,
  ) => {
    expect(settings).toMatchObject({deviceId, freeFieldId: null});
    expect({lessonsById, wordsByLessonId}).toEqual({
      lessonsById: {},
      wordsByLessonId: {},
    });
  };

  test('deletes the records and keeps the deviceId', async () => {
    const {storage, store} = await createLearner({answeredStepCount: 3});
    const {deviceId} = store.getState().settings;

    await store.getState().resetProgress();

    expectResetState((await loadStore(storage)).getState(), deviceId);
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'is completed by the next launch when storage fails after %i calls',
    async callLimit => {
      const {storage, store} = await createLearner({answeredStepCount: 3});
      const {deviceId} = store.getState().settings;
      let callCount = 0;
      storage.shouldFail = () => ++callCount > callLimit;

      await store.getState().resetProgress();
      storage.shouldFail = () => false;

      expectResetState((await loadStore(storage)).getState(), deviceId);
    },
  );
});
