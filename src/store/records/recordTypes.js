import {achievementsSchema} from './achievementsRecord.js';
import {activityMonthSchema} from './activityRecord.js';
import {coachSessionSchema} from './coachSessionRecord.js';
import {entitlementSchema} from './entitlementRecord.js';
import {fluencyMonthSchema} from './fluencyRecord.js';
import {handwritingPeriodSchema} from './handwritingRecord.js';
import {draftSchema, lessonSchema} from './lessonRecord.js';
import {settingsSchema} from './settingsRecord.js';
import {lessonWordsSchema} from './wordsRecord.js';

/** State properties stored under one key each; null when there is no record. */
export const SINGLE_RECORD_SCHEMAS = {
  settings: settingsSchema,
  entitlement: entitlementSchema,
  achievements: achievementsSchema,
};

/** State properties that map an id to a record, stored under one key per id. */
export const COLLECTION_SCHEMAS = {
  lessonsById: lessonSchema,
  draftsByStepId: draftSchema,
  wordsByLessonId: lessonWordsSchema,
  activityByMonth: activityMonthSchema,
  handwritingByPeriod: handwritingPeriodSchema,
  fluencyByMonth: fluencyMonthSchema,
  coachSessionsByCaseId: coachSessionSchema,
};

export function createEmptyRecords() {
  return Object.fromEntries([
    ...Object.keys(SINGLE_RECORD_SCHEMAS).map(name => [name, null]),
    ...Object.keys(COLLECTION_SCHEMAS).map(name => [name, {}]),
  ]);
}
