import {getLocalDate, getMonthKey} from '../../domain/localDate.js';
import {addMinutes} from '../../domain/minutes.js';

export function selectDailyActivity(state, date) {
  return state.activityByMonth[getMonthKey(date)]?.[date];
}

export function getDailyActivities(activityByMonth) {
  return Object.values(activityByMonth).flatMap(Object.values);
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
