import {getLocalDate, getMonthKey} from '../../domain/localDate.js';
import {addMinutes} from '../../domain/minutes.js';

export function selectDailyActivity(state, date) {
  return state.activityByMonth[getMonthKey(date)]?.[date];
}

/**
 * Returns the activities that the current streak can include. It cannot reach
 * beyond an earlier month whose first day has no met goal.
 */
export function getStreakActivities(activityByMonth, todayDate) {
  const currentMonth = getMonthKey(todayDate);
  const months = Object.keys(activityByMonth).sort();
  const firstMonthIndex = months.findLastIndex(
    month =>
      month < currentMonth && !activityByMonth[month][`${month}-01`]?.goalMet,
  );
  return months
    .slice(Math.max(0, firstMonthIndex))
    .flatMap(month => Object.values(activityByMonth[month]));
}

export function createActivitySlice(set, get) {
  function addActiveMinutes({date, minutes}) {
    const {activityByMonth, settings} = get();
    const month = getMonthKey(date);
    const activity = addMinutes(
      selectDailyActivity(get(), date),
      {date, minutes},
      settings.dailyGoalMin,
    );
    set({
      activityByMonth: {
        ...activityByMonth,
        [month]: {...activityByMonth[month], [date]: activity},
      },
    });
  }

  return {
    addActiveMinutes,

    /** A lowered goal can already be met by today's minutes. */
    reevaluateTodayGoal() {
      const date = getLocalDate(Date.now());
      if (selectDailyActivity(get(), date)) {
        addActiveMinutes({date, minutes: 0});
      }
    },
  };
}
