import {useMemo} from 'react';
import {getStreak} from '../domain/streak.js';
import {getDailyActivities} from './slices/activitySlice.js';
import {useAppStore} from './StoreContext.js';
import {useTodayDate} from './useTodayDate.js';

export function useStreak() {
  const activityByMonth = useAppStore(state => state.activityByMonth);
  const todayDate = useTodayDate();
  return useMemo(
    () => getStreak(getDailyActivities(activityByMonth), todayDate),
    [activityByMonth, todayDate],
  );
}
