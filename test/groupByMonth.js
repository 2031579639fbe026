import {getMonthKey} from '../src/domain/localDate.js';

/** Returns DailyActivity records in the shape of the store's activityByMonth. */
export function groupByMonth(activities) {
  const activityByMonth = {};
  for (const activity of activities) {
    const month = getMonthKey(activity.date);
    activityByMonth[month] = {
      ...activityByMonth[month],
      [activity.date]: activity,
    };
  }
  return activityByMonth;
}
