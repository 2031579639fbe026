import {
  validateAchievements,
  validateActivityMonth,
  validateCoachSession,
  validateDraft,
  validateEntitlement,
  validateFluencyMonth,
  validateHandwritingPeriod,
  validateLesson,
  validateLessonWords,
  validateSettings,
} from './validators.generated.js';

/** State properties stored under one key each; null when there is no record. */
export const SINGLE_RECORD_VALIDATORS = {
  settings: validateSettings,
  entitlement: validateEntitlement,
  achievements: validateAchievements,
};

/** State properties that map an id to a record, stored under one key per id. */
export const COLLECTION_VALIDATORS = {
  lessonsById: validateLesson,
  draftsByStepId: validateDraft,
  wordsByLessonId: validateLessonWords,
  activityByMonth: validateActivityMonth,
  handwritingByPeriod: validateHandwritingPeriod,
  fluencyByMonth: validateFluencyMonth,
  coachSessionsByCaseId: validateCoachSession,
};

export function createEmptyRecords() {
  return Object.fromEntries([
    ...Object.keys(SINGLE_RECORD_VALIDATORS).map(name => [name, null]),
    ...Object.keys(COLLECTION_VALIDATORS).map(name => [name, {}]),
  ]);
}
