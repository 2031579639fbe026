import {achievementsSchema} from './achievementsRecord.js';
import {activityMonthSchema} from './activityRecord.js';
import {coachSessionSchema} from './coachSessionRecord.js';
import {coachUsageSchema, entitlementSchema} from './entitlementRecord.js';
import {fluencyMonthSchema} from './fluencyRecord.js';
import {handwritingPeriodSchema} from './handwritingRecord.js';
import {draftSchema, lessonSchema} from './lessonRecord.js';
import {settingsSchema} from './settingsRecord.js';
import {lessonWordsSchema} from './wordsRecord.js';

/**
 * The source of ../validators.generated.js, which the app imports in place of
 * these schemas. Run `npm run validators:build` after changing one.
 */
export const SCHEMAS_BY_VALIDATOR_NAME = {
  validateAchievements: achievementsSchema,
  validateActivityMonth: activityMonthSchema,
  validateCoachSession: coachSessionSchema,
  validateCoachUsageUpdate: coachUsageSchema.partial().strict(),
  validateDraft: draftSchema,
  validateEntitlement: entitlementSchema,
  validateFluencyMonth: fluencyMonthSchema,
  validateHandwritingPeriod: handwritingPeriodSchema,
  validateLesson: lessonSchema,
  validateLessonWords: lessonWordsSchema,
  validateSettings: settingsSchema,
};
