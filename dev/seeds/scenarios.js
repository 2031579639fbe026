import {getLesson, getLessons} from '../../src/course/index.js';
import {getAppKeys} from '../../src/store/persistence/storageKeys.js';
import {answerLesson} from './answerLesson.js';
import {seedHistory} from './seedHistory.js';
import {seedStorage} from './seedStorage.js';

const FINISHED_LESSON_COUNT = 7;

function seedThreeMonths(store) {
  const lessonIds = getLessons('finance').map(lesson => lesson.id);
  const finishedLessonIds = [
    ...lessonIds.slice(0, FINISHED_LESSON_COUNT),
    'global-office-a1-1',
  ];
  seedHistory(store, {dayCount: 90, finishedLessonIds});
  answerLesson(store, lessonIds[FINISHED_LESSON_COUNT], 6);
}

export const SCENARIOS = {
  freshInstall: {label: 'Fresh install'},
  newLearner: {label: 'New learner', seed: () => {}},
  midLesson: {
    label: 'Mid-lesson',
    seed: (store, {lessonId, stepIndex = 6}) =>
      answerLesson(store, lessonId, Number(stepIndex)),
  },
  finishedLesson: {
    label: 'Bonus waiting',
    defaultTier: 'proAI',
    seed: (store, {lessonId}) => answerLesson(store, lessonId),
  },
  history: {
    label: 'Three months of history',
    defaultTier: 'pro',
    seed: seedThreeMonths,
  },
};

/** Replaces the stored records with those of a scenario. */
export async function applyScenario(
  services,
  {scenario, tier, lessonId = 'finance-a1-1', stepIndex},
) {
  const {seed, defaultTier} = SCENARIOS[scenario];
  await services.storage.multiRemove(await getAppKeys(services.storage));
  if (!seed) {
    await services.billing.setSubscription(null);
    return;
  }
  await seedStorage(services, {
    tier: tier ?? defaultTier,
    fieldId: getLesson(lessonId).fieldId,
    seed: store => seed(store, {lessonId, stepIndex}),
  });
}
