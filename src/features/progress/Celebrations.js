import {useEffect, useState} from 'react';
import {getLocalDate} from '../../domain/localDate.js';
import {selectDailyActivity} from '../../store/slices/activitySlice.js';
import {useStoreApi} from '../../store/StoreContext.js';
import CelebrationBanner from './CelebrationBanner.js';

const CELEBRATION_DURATION_MS = 3500;

function getGoalCelebrations(state, previousState) {
  if (state.activityByMonth === previousState.activityByMonth) {
    return [];
  }
  const date = getLocalDate(Date.now());
  const isNewlyMet =
    selectDailyActivity(state, date)?.goalMet &&
    !selectDailyActivity(previousState, date)?.goalMet;
  return isNewlyMet ? [{key: date}] : [];
}

/** Unlocks achievements as the store changes, and celebrates them and today's goal in turn. */
const Celebrations = () => {
  const store = useStoreApi();
  const [queue, setQueue] = useState([]);
  const [celebration] = queue;

  useEffect(() => {
    const {unlockEarnedAchievements} = store.getState();
    // What was earned before this launch is unlocked without a celebration.
    unlockEarnedAchievements();
    return store.subscribe((state, previousState) => {
      const celebrations = [
        ...getGoalCelebrations(state, previousState),
        ...unlockEarnedAchievements().map(id => ({key: id, achievementId: id})),
      ];
      if (celebrations.length > 0) {
        setQueue(currentQueue => [...currentQueue, ...celebrations]);
      }
    });
  }, [store]);

  useEffect(() => {
    if (!celebration) {
      return undefined;
    }
    const timer = setTimeout(
      () => setQueue(currentQueue => currentQueue.slice(1)),
      CELEBRATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [celebration]);

  return celebration ? (
    <CelebrationBanner key={celebration.key} celebration={celebration} />
  ) : null;
};

export default Celebrations;
