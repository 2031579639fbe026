import {getMean} from './getMean.js';

export const MAX_ATTEMPT_COUNT = 3;

export function createLessonRecord(lessonId, currentTime) {
  return {
    progress: {
      lessonId,
      state: 'notStarted',
      furthestStepIndex: 0,
      currentStepIndex: 0,
      bonusState: 'none',
      updatedAt: currentTime,
    },
    answers: {},
    minutes: 0,
  };
}

/** Returns the answers to steps that the bundled lesson has; others are ignored. */
export function getLessonAnswers(lesson, record) {
  return lesson.stepIds.map(stepId => record?.answers[stepId]).filter(Boolean);
}

export function getUnansweredStepIndexes(lesson, record) {
  return [...lesson.stepIds.keys()].filter(
    stepIndex => !record?.answers[lesson.stepIds[stepIndex]],
  );
}

export function getLessonAccuracy(lesson, record) {
  return getMean(getLessonAnswers(lesson, record).map(answer => answer.score));
}

export function isAttemptConclusive({correct, isFinal = false}, attemptCount) {
  return correct || isFinal || attemptCount >= MAX_ATTEMPT_COUNT;
}

const updateProgress = (record, changes) => ({
  ...record,
  progress: {...record.progress, ...changes},
});

function updateState(lesson, record) {
  const isFinished = getUnansweredStepIndexes(lesson, record).length === 0;
  const {bonusState} = record.progress;
  const opensBonus = isFinished && lesson.bonusStepId && bonusState === 'none';
  return updateProgress(record, {
    state: isFinished ? 'finished' : 'inProgress',
    bonusState: opensBonus ? 'pending' : bonusState,
  });
}

/** Makes the step after stepIndex reachable, which is all that a skip does. */
export function passStep(lesson, record, stepIndex) {
  const nextStepIndex = Math.min(stepIndex + 1, lesson.stepIds.length - 1);
  const furthestStepIndex = Math.max(
    record.progress.furthestStepIndex,
    nextStepIndex,
  );
  return updateState(lesson, updateProgress(record, {furthestStepIndex}));
}

/** Saves answer; when the step is already answered, the better score stays. */
export function addAnswer(lesson, record, answer) {
  const savedAnswer = record.answers[answer.stepId];
  const bestAnswer = savedAnswer?.score > answer.score ? savedAnswer : answer;
  const answers = {
    ...record.answers,
    [answer.stepId]: {...bestAnswer, attempts: answer.attempts},
  };
  return passStep(
    lesson,
    {...record, answers},
    lesson.stepIds.indexOf(answer.stepId),
  );
}

export function removeAnswer(lesson, record, stepId) {
  const {[stepId]: removedAnswer, ...answers} = record.answers;
  return removedAnswer ? updateState(lesson, {...record, answers}) : record;
}

export function moveToStep(record, stepIndex) {
  const {furthestStepIndex} = record.progress;
  return updateProgress(record, {
    currentStepIndex: Math.max(0, Math.min(stepIndex, furthestStepIndex)),
  });
}

export function completeBonus(record) {
  return updateProgress(record, {bonusState: 'done'});
}

/** Tells whether the learner reached the end and left earlier steps unanswered. */
export function hasOnlySkippedStepsLeft(lesson, record) {
  return (
    record?.progress.state === 'inProgress' &&
    lesson.stepIds.at(-1) in record.answers
  );
}

/** Returns the step that a lesson opens on; a finished lesson is reviewed from the start. */
export function getResumeStepIndex(lesson, record) {
  if (!record || record.progress.state === 'finished') {
    return 0;
  }
  if (hasOnlySkippedStepsLeft(lesson, record)) {
    return getUnansweredStepIndexes(lesson, record)[0] ?? 0;
  }
  return Math.min(record.progress.currentStepIndex, lesson.stepIds.length - 1);
}

/** Returns the first step after stepIndex that isIncluded accepts, or undefined at the end. */
export function findNextStepIndex(lesson, stepIndex, isIncluded) {
  return [...lesson.stepIds.keys()].find(
    index => index > stepIndex && isIncluded(index),
  );
}
