import {getDayNumber} from './localDate.js';

function countRunEndingAt(metDayNumbers, lastDayNumber) {
  let dayCount = 0;
  while (metDayNumbers.has(lastDayNumber - dayCount)) {
    dayCount += 1;
  }
  return dayCount;
}

/**
 * Counts the consecutive days with a met goal up to today. The run may end
 * yesterday (today is still open) or tomorrow (after westward travel).
 */
export function getStreak(dailyActivities, todayDate) {
  const metDayNumbers = new Set(
    dailyActivities
      .filter(activity => activity.goalMet)
      .map(activity => getDayNumber(activity.date)),
  );
  const todayNumber = getDayNumber(todayDate);
  return Math.max(
    ...[-1, 0, 1].map(offset =>
      countRunEndingAt(metDayNumbers, todayNumber + offset),
    ),
  );
}
