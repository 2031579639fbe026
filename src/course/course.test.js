import {
  getCoachCase,
  getFields,
  getLesson,
  getLessons,
  getSteps,
  getWord,
  getWords,
  getWordSummaries,
  LEVELS,
} from './index.js';

const LESSON_ID = 'finance-a1-1';

const getAllLessons = () => getFields().flatMap(field => getLessons(field.id));
const getPayloads = type =>
  getSteps(LESSON_ID)
    .filter(step => step.type === type)
    .map(step => step.payload);

function listClips(value) {
  if (value?.getSource) {
    return [value];
  }
  return value && typeof value === 'object'
    ? Object.values(value).flatMap(listClips)
    : [];
}

test.each(getFields().map(field => field.id))(
  '%s has five lessons at each level, in order',
  fieldId => {
    expect(
      getLessons(fieldId).map(({level, index}) => `${level}-${index}`),
    ).toEqual(
      LEVELS.flatMap(level =>
        [1, 2, 3, 4, 5].map(index => `${level}-${index}`),
      ),
    );
  },
);

test('step ids are built from the authored ids, in teaching order', () => {
  expect(
    getSteps(LESSON_ID).map(step => step.id.replace(`${LESSON_ID}.`, '')),
  ).toEqual([
    'wordIntro.budget',
    'wordIntro.cost',
    'wordIntro.spend',
    'wordIntro.save',
    'wordIntro.cheap',
    'speak.budget',
    'fadingCopy.spend',
    'speak.cost',
    'fadingCopy.cheap',
    'speak.save',
    'conversationQuestion.expensive-hotel',
    'conversationQuestion.team-spending',
    'contextRead',
    'dialogueQuiz',
    'writeEmail',
    'bonusCoach',
  ]);
});

test("every lesson's catalog entry names its required steps", () => {
  for (const lesson of getAllLessons()) {
    const requiredSteps = getSteps(lesson.id).filter(step => step.required);
    expect(requiredSteps.map(step => step.id)).toEqual(lesson.stepIds);
  }
});

test('every clip has IPA and an audio source', () => {
  const clips = getAllLessons().flatMap(lesson =>
    listClips(getSteps(lesson.id)),
  );

  expect(clips.filter(clip => !clip.ipa || !clip.getSource())).toEqual([]);
});

test('only the first conversation question carries the grammar note', () => {
  expect(
    getPayloads('conversationQuestion').map(payload => payload.grammarNote),
  ).toEqual([expect.objectContaining({title: 'need to + verb'}), null]);
});

test('the email clips omit the greeting, sign-off and name', () => {
  const [{modelAnswer, modelAnswerClips}] = getPayloads('writeEmail');

  expect(modelAnswerClips.map(clip => clip.text)).toEqual(
    modelAnswer.slice(1, -2),
  );
});

test('a word has its IPA and audio file', () => {
  expect(getWord('finance-a1-1.budget')).toMatchObject({
    lessonId: LESSON_ID,
    text: 'budget',
    ipa: 'ˈbʌdʒɪt',
    audioFile: 'assets/audio/finance-a1-1/word-budget.mp3',
  });
});

test('the word summaries agree with the lessons', () => {
  expect(getWordSummaries()).toEqual(
    getAllLessons().flatMap(({id: lessonId, fieldId}) =>
      getWords(lessonId).map(({id, text, ipa, synonym}) => ({
        id,
        lessonId,
        fieldId,
        text,
        ipa,
        synonym,
      })),
    ),
  );
});

test("the bonus step names a coach case for the lesson's words", () => {
  const [{caseId}] = getPayloads('bonusCoach');
  const {bonusStepId, wordIds, coachMode} = getLesson(LESSON_ID);

  expect(getCoachCase(caseId)).toMatchObject({
    id: 'finance-a1-1.coach',
    stepId: bonusStepId,
    targetWordIds: wordIds,
    mode: coachMode,
  });
});

test('a coach case does not expose what the learner must find out', () => {
  expect(getCoachCase('finance-a1-1.coach')).not.toHaveProperty('hiddenFacts');
});

test.each([
  'finance-a1-9',
  'finance-a1-1.unknown',
  'constructor-a1-1',
  '',
  undefined,
])('the unknown id %p has no record', id => {
  expect([getLesson(id), getWord(id), getCoachCase(id)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('an unknown lesson has no steps', () => {
  expect(getSteps('finance-a1-9')).toEqual([]);
});

test('records keep their identity between calls', () => {
  expect(getSteps(LESSON_ID)).toBe(getSteps(LESSON_ID));
});
