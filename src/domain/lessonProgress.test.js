import fc from 'fast-check';
import {
  addAnswer,
  completeBonus,
  createLessonRecord,
  getLessonAccuracy,
  getResumeStepIndex,
  moveToStep,
  passStep,
  removeAnswer,
} from './lessonProgress.js';

const lesson = {
  id: 'lesson',
  stepIds: ['first', 'second', 'third'],
  bonusStepId: 'bonus',
};
const emptyRecord = createLessonRecord(lesson.id, '2027-03-01T09:00:00Z');

const answerStep = (record, stepId, score = 1) =>
  addAnswer(lesson, record, {stepId, score, attempts: 1});
const answerSteps = stepIds =>
  stepIds.reduce((record, stepId) => answerStep(record, stepId), emptyRecord);

test('answering every step finishes the lesson with a pending bonus', () => {
  expect(answerSteps(lesson.stepIds).progress).toMatchObject({
    state: 'finished',
    bonusState: 'pending',
  });
});

test('a skip advances the furthest step without an answer', () => {
  expect(passStep(lesson, emptyRecord, 0)).toMatchObject({
    progress: {furthestStepIndex: 1},
    answers: {},
  });
});

test('repeat returns a finished lesson to in progress and keeps its bonus state', () => {
  const record = removeAnswer(
    lesson,
    completeBonus(answerSteps(lesson.stepIds)),
    'second',
  );

  expect(record.progress).toMatchObject({
    state: 'inProgress',
    bonusState: 'done',
  });
});

test('a worse second answer keeps the better score', () => {
  const record = answerStep(
    answerStep(emptyRecord, 'first', 0.9),
    'first',
    0.2,
  );

  expect(record.answers.first.score).toBe(0.9);
});

test('accuracy ignores an answer to a step that the lesson no longer has', () => {
  const record = {
    answers: {first: {score: 1}, second: {score: 0.5}, removed: {score: 0}},
  };

  expect(getLessonAccuracy(lesson, record)).toBe(0.75);
});

test('a lesson that ended with a skipped step resumes on that step', () => {
  expect(
    getResumeStepIndex(lesson, moveToStep(answerSteps(['first', 'third']), 2)),
  ).toBe(1);
});

describe('after any sequence of actions', () => {
  const stepIndexes = fc.nat(lesson.stepIds.length - 1);
  const actions = fc.oneof(
    stepIndexes.map(
      index => record => answerStep(record, lesson.stepIds[index]),
    ),
    stepIndexes.map(
      index => record => removeAnswer(lesson, record, lesson.stepIds[index]),
    ),
    stepIndexes.map(index => record => passStep(lesson, record, index)),
    fc
      .integer({min: -2, max: 9})
      .map(index => record => moveToStep(record, index)),
  );
  const records = fc
    .array(actions)
    .map(sequence =>
      sequence.reduce(
        (record, applyAction) => applyAction(record),
        emptyRecord,
      ),
    );
  const assertForAll = checkRecord =>
    fc.assert(fc.property(records, checkRecord), {seed: 3});

  test('the lesson is finished exactly when every step has an answer', () => {
    assertForAll(({progress, answers}) => {
      expect(progress.state === 'finished').toBe(
        lesson.stepIds.every(stepId => stepId in answers),
      );
    });
  });

  test('the current step is never past the furthest step', () => {
    assertForAll(({progress}) => {
      expect(progress.currentStepIndex).toBeLessThanOrEqual(
        progress.furthestStepIndex,
      );
    });
  });
});
