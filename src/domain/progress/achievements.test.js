import {getFields, getLesson, getLessons} from '../../course/index.js';
import {createEmptyRecords} from '../../store/records/recordTypes.js';
import {
  ACHIEVEMENTS,
  findEarnedAchievementIds,
  getAchievementValue,
} from './achievements.js';

const TENSES = [
  'presentSimple',
  'pastSimple',
  'presentPerfect',
  'futureWill',
  'conditional',
];

const buildState = records => ({...createEmptyRecords(), ...records});
const findIds = records =>
  findEarnedAchievementIds(buildState(records), getLesson);
const getValue = (achievementId, records) =>
  getAchievementValue(
    buildState(records),
    ACHIEVEMENTS.find(({id}) => id === achievementId),
    getLesson,
  );
const mapById = (ids, getRecord) =>
  Object.fromEntries(ids.map(id => [id, getRecord(id)]));

function buildLessons(lessonIds, {score = 1, state = 'finished'} = {}) {
  return mapById(lessonIds, lessonId => ({
    progress: {state},
    answers: mapById(getLesson(lessonId)?.stepIds ?? [], () => ({score})),
  }));
}

test('a new learner has earned nothing', () => {
  expect(findIds({})).toEqual([]);
});

test('every achievement can be earned without a stylus', () => {
  const lessonIds = getFields().flatMap(field =>
    getLessons(field.id)
      .slice(0, 5)
      .map(lesson => lesson.id),
  );
  const dates = Array.from(
    {length: 30},
    (_, index) => `2027-03-${String(index + 1).padStart(2, '0')}`,
  );

  const earnedIds = findIds({
    lessonsById: buildLessons(lessonIds),
    wordsByLessonId: mapById(lessonIds, lessonId =>
      mapById(getLesson(lessonId).wordIds, () => ({
        card: {reviewCount: 3, stability: 21},
      })),
    ),
    activityByMonth: {
      '2027-03': mapById(dates, () => ({minutes: 20, goalMet: true})),
    },
    fluencyByMonth: {'2027-03': TENSES.map(tense => ({tense}))},
    handwritingByPeriod: {
      '2027-03': Array(25).fill({legibility: 1, method: 'typed'}),
    },
    coachSessionsByCaseId: {'finance-a1-1.coach': {state: 'finished'}},
  });

  expect(earnedIds).toEqual(ACHIEVEMENTS.map(({id}) => id));
});

test('a lesson in progress earns nothing', () => {
  expect(
    findIds({
      lessonsById: buildLessons(['finance-a1-1'], {state: 'inProgress'}),
    }),
  ).toEqual([]);
});

test('a finished lesson below 95% accuracy earns only the first lesson', () => {
  expect(
    findIds({lessonsById: buildLessons(['finance-a1-1'], {score: 0.94})}),
  ).toEqual(['firstLesson']);
});

test('a lesson that is missing from the course earns nothing', () => {
  expect(findIds({lessonsById: buildLessons(['law-a1-1'])})).toEqual([]);
});

test('words that are missing from the course are not counted', () => {
  const wordsByLessonId = {
    'finance-a1-1': mapById(
      ['finance-a1-1.budget', 'finance-a1-1.removed'],
      () => ({card: null}),
    ),
    'law-a1-1': {'law-a1-1.court': {card: null}},
  };

  expect(getValue('words25', {wordsByLessonId})).toBe(1);
});

test('a level counts the lessons of one field only', () => {
  const lessonsById = buildLessons([
    'finance-a1-1',
    'finance-a1-2',
    'finance-a2-1',
    'design-a1-3',
  ]);

  expect(getValue('firstLevel', {lessonsById})).toBe(2);
});

test('an unlocked achievement stays complete when its condition no longer holds', () => {
  const achievements = {words25: {unlockedAt: '2027-03-01T09:00:00Z'}};

  expect(getValue('words25', {achievements})).toBe(25);
});
