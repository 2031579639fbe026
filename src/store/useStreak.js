import {useMemo} from 'react';
import {getStreak} from '../domain/streak.js';
import {getStreakActivities} from './slices/activitySlice.js';
import {useAppStore} from './StoreContext.js';
import {useTodayDate} from './useTodayDate.js';

export function useStreak() {
  const activityByMonth = useAppStore(state => state.activityByMonth);
  const todayDate = useTodayDate();
  return useMemo(
    () => getStreak(getStreakActivities(activityByMonth, todayDate), todayDate),
    [activityByMonth, todayDate],
  );
}
