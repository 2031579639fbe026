import dayjs from 'dayjs';
import {getLocalDate} from './localDate.js';

export const DAILY_GOAL_MINUTES = [5, 10, 20];

const IDLE_TIMEOUT_MS = 60 * 1000;
const MILLISECONDS_PER_MINUTE = 60 * 1000;
// Summing fractions of a minute can fall short of the goal by a rounding error.
const GOAL_TOLERANCE_MINUTES = 1e-9;

/**
 * Returns [{date, minutes}] for the part of startTime..endTime that precedes the
 * idle timeout, split at local midnight. Times are epoch milliseconds.
 */
export function getActiveMinutes({startTime, endTime, lastInputTime}) {
  const activeEndTime = Math.min(endTime, lastInputTime + IDLE_TIMEOUT_MS);
  const intervals = [];
  let intervalStart = startTime;
  while (intervalStart < activeEndTime) {
    const nextMidnight = dayjs(intervalStart).add(1, 'day').startOf('day');
    const intervalEnd = Math.min(activeEndTime, nextMidnight.valueOf());
    intervals.push({
      date: getLocalDate(intervalStart),
      minutes: (intervalEnd - intervalStart) / MILLISECONDS_PER_MINUTE,
    });
    intervalStart = intervalEnd;
  }
  return intervals;
}

/** Adds an interval to a day's activity; a goal that was met stays met. */
export function addMinutes(activity, {date, minutes}, dailyGoalMin) {
  const totalMinutes = (activity?.minutes ?? 0) + minutes;
  const reachesGoal = totalMinutes + GOAL_TOLERANCE_MINUTES >= dailyGoalMin;
  return {
    date,
    minutes: totalMinutes,
    goalMet: activity?.goalMet || reachesGoal,
  };
}
