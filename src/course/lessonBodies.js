import {loadLessonModule} from './catalog.js';
import {getOwnerLessonId} from './ids.js';
import {buildLessonRecords} from './lessonRecords.js';
import {memoize} from './memoize.js';

const UNKNOWN_LESSON_RECORDS = {steps: [], words: [], coachCase: undefined};

const getLessonRecords = memoize(lessonId => {
  const lessonModule = loadLessonModule(lessonId);
  return lessonModule
    ? buildLessonRecords(lessonId, lessonModule)
    : UNKNOWN_LESSON_RECORDS;
});

export function getSteps(lessonId) {
  return getLessonRecords(lessonId).steps;
}

export function getWords(lessonId) {
  return getLessonRecords(lessonId).words;
}

export function getWord(wordId) {
  return getWords(getOwnerLessonId(wordId)).find(word => word.id === wordId);
}

export function getCoachCase(caseId) {
  const {coachCase} = getLessonRecords(getOwnerLessonId(caseId));
  return coachCase?.id === caseId ? coachCase : undefined;
}
