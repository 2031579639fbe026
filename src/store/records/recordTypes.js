import * as v from 'valibot';
import {achievementsSchema} from './achievementsRecord.js';
import {activityMonthSchema} from './activityRecord.js';
import {coachSessionSchema} from './coachSessionRecord.js';
import {entitlementSchema} from './entitlementRecord.js';
import {fluencyMonthSchema} from './fluencyRecord.js';
import {handwritingPeriodSchema} from './handwritingRecord.js';
import {draftSchema, lessonSchema} from './lessonRecord.js';
import {settingsSchema} from './settingsRecord.js';
import {lessonWordsSchema} from './wordsRecord.js';

// Lazy, so that launch builds only the schemas of the records that Home reads.

/** State properties stored under one key each; null when there is no record. */
export const SINGLE_RECORD_SCHEMAS = {
  settings: v.lazy(() => settingsSchema),
  entitlement: v.lazy(() => entitlementSchema),
  achievements: v.lazy(() => achievementsSchema),
};

/** State properties that map an id to a record, stored under one key per id. */
export const COLLECTION_SCHEMAS = {
  lessonsById: v.lazy(() => lessonSchema),
  draftsByStepId: v.lazy(() => draftSchema),
  wordsByLessonId: v.lazy(() => lessonWordsSchema),
  activityByMonth: v.lazy(() => activityMonthSchema),
  handwritingByPeriod: v.lazy(() => handwritingPeriodSchema),
  fluencyByMonth: v.lazy(() => fluencyMonthSchema),
  coachSessionsByCaseId: v.lazy(() => coachSessionSchema),
};

export function createEmptyRecords() {
  return Object.fromEntries([
    ...Object.keys(SINGLE_RECORD_SCHEMAS).map(name => [name, null]),
    ...Object.keys(COLLECTION_SCHEMAS).map(name => [name, {}]),
  ]);
}
