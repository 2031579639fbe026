import {summarizeActivity} from './activitySummary.js';
import {summarizeLessons, summarizeWords} from './courseSummaries.js';
import {createSummarizer, sumProperty} from './createSummarizer.js';

const summarizeFluency = createSummarizer(
  sessions => [...new Set(sessions.map(session => session.tense))],
  months => ({tenseCount: new Set(months.flat()).size}),
);

const summarizeWriting = createSummarizer(
  samples => ({
    exactCount: samples.filter(sample => sample.legibility === 1).length,
  }),
  months => ({exactSampleCount: sumProperty(months, 'exactCount')}),
);

const summarizeCoach = createSummarizer(
  session => session.state === 'finished',
  flags => ({sessionCount: flags.filter(Boolean).length}),
);

const SUMMARIZERS = {
  lessonsById: summarizeLessons,
  wordsByLessonId: summarizeWords,
  activityByMonth: summarizeActivity,
  fluencyByMonth: summarizeFluency,
  handwritingByPeriod: summarizeWriting,
  coachSessionsByCaseId: summarizeCoach,
};

// Stored records refer to these ids, so they must never change.
export const ACHIEVEMENTS = [
  ['firstLesson', 'lessonsById', 'lessonCount', 1],
  ['firstGoal', 'activityByMonth', 'longestStreak', 1],
  ['firstFluency', 'fluencyByMonth', 'tenseCount', 1],
  ['reviews10', 'wordsByLessonId', 'reviewCount', 10],
  ['streak3', 'activityByMonth', 'longestStreak', 3],
  ['accuracy95', 'lessonsById', 'bestAccuracyPercent', 95],
  ['words25', 'wordsByLessonId', 'wordCount', 25],
  ['firstLevel', 'lessonsById', 'bestLevelLessonCount', 5],
  ['streak7', 'activityByMonth', 'longestStreak', 7],
  ['writing25', 'handwritingByPeriod', 'exactSampleCount', 25],
  ['allTenses', 'fluencyByMonth', 'tenseCount', 5],
  ['firstCoach', 'coachSessionsByCaseId', 'sessionCount', 1],
  ['strongWords20', 'wordsByLessonId', 'strongWordCount', 20],
  ['fields3', 'lessonsById', 'fieldCount', 3],
  ['words100', 'wordsByLessonId', 'wordCount', 100],
  ['hours10', 'activityByMonth', 'hourCount', 10],
  ['streak30', 'activityByMonth', 'longestStreak', 30],
  ['lessons30', 'lessonsById', 'lessonCount', 30],
].map(([id, collection, metric, target]) => ({id, collection, metric, target}));

function getUnlockTime(state, {id}) {
  return state.achievements?.[id]?.unlockedAt ?? null;
}

/** Returns the progress toward achievement.target; an unlocked one stays complete. */
export function getAchievementValue(state, achievement, getLesson) {
  const {collection, metric, target} = achievement;
  if (getUnlockTime(state, achievement) !== null) {
    return target;
  }
  const summary = SUMMARIZERS[collection](state[collection], getLesson);
  return Math.min(target, summary[metric]);
}

/** Returns the ids of the locked achievements whose condition holds in state. */
export function findEarnedAchievementIds(state, getLesson) {
  return ACHIEVEMENTS.filter(
    achievement =>
      getUnlockTime(state, achievement) === null &&
      getAchievementValue(state, achievement, getLesson) === achievement.target,
  ).map(achievement => achievement.id);
}
