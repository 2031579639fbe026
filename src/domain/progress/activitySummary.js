import {getDayNumber} from '../localDate.js';
import {createSummarizer, sumProperty} from './createSummarizer.js';

const MINUTES_PER_HOUR = 60;

/** Joins the adjacent ranges in a sorted list of {firstDay, lastDay}. */
function mergeDayRanges(ranges) {
  const mergedRanges = [];
  let currentRange;
  for (const {firstDay, lastDay} of ranges) {
    if (currentRange?.lastDay === firstDay - 1) {
      currentRange.lastDay = lastDay;
    } else {
      currentRange = {firstDay, lastDay};
      mergedRanges.push(currentRange);
    }
  }
  return mergedRanges;
}

function summarizeMonth(activitiesByDate) {
  const goalDays = Object.keys(activitiesByDate)
    .filter(date => activitiesByDate[date].goalMet)
    .sort()
    .map(date => {
      const dayNumber = getDayNumber(date);
      return {firstDay: dayNumber, lastDay: dayNumber};
    });
  return {
    streaks: mergeDayRanges(goalDays),
    minutes: sumProperty(Object.values(activitiesByDate), 'minutes'),
  };
}

function combineMonths(months) {
  const streaks = mergeDayRanges(months.flatMap(month => month.streaks));
  return {
    longestStreak: Math.max(
      0,
      ...streaks.map(({firstDay, lastDay}) => lastDay - firstDay + 1),
    ),
    hourCount: Math.floor(sumProperty(months, 'minutes') / MINUTES_PER_HOUR),
  };
}

/** Returns {longestStreak, hourCount} of activityByMonth. */
export const summarizeActivity = createSummarizer(
  summarizeMonth,
  combineMonths,
);
