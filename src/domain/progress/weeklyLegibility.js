import {getMean} from '../getMean.js';
import {getLocalDate} from '../localDate.js';
import {createSummarizer} from './createSummarizer.js';
import {getWeekdayIndex} from './goalCalendar.js';

const getChartMethod = createSummarizer(
  samples => samples.some(sample => sample.method === 'pencil'),
  flags => (flags.includes(true) ? 'pencil' : 'typed'),
);

function getWeekStartTime(dateTime) {
  const date = new Date(dateTime);
  date.setDate(date.getDate() - getWeekdayIndex(date));
  return date.setHours(0, 0, 0, 0);
}

/**
 * Returns {method, weeks: [{startDate, legibility}]} for the latest weekCount
 * weeks that have samples, oldest first. Weeks start on the local Monday. Typed
 * samples count only for a learner who has no pencil sample.
 */
export function getWeeklyLegibility(handwritingByPeriod, weekCount) {
  const method = getChartMethod(handwritingByPeriod);
  const valuesByWeek = new Map();
  const unreadPeriods = Object.keys(handwritingByPeriod).sort();
  // A week can span several periods, so it is complete only once an older one appears.
  while (unreadPeriods.length > 0 && valuesByWeek.size <= weekCount) {
    for (const sample of handwritingByPeriod[unreadPeriods.pop()]) {
      if (sample.method === method) {
        const startTime = getWeekStartTime(sample.at);
        if (!valuesByWeek.has(startTime)) {
          valuesByWeek.set(startTime, []);
        }
        valuesByWeek.get(startTime).push(sample.legibility);
      }
    }
  }
  const weeks = [...valuesByWeek.keys()]
    .sort((left, right) => left - right)
    .slice(-weekCount)
    .map(startTime => ({
      startDate: getLocalDate(startTime),
      legibility: getMean(valuesByWeek.get(startTime)),
    }));
  return {method, weeks};
}
