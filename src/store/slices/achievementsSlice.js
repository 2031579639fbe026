import {getLesson} from '../../course/index.js';
import {findEarnedAchievementIds} from '../../domain/progress/achievements.js';

export function createAchievementsSlice(set, get) {
  return {
    /** Unlocks each achievement whose condition now holds, and returns their ids. */
    unlockEarnedAchievements() {
      const earnedIds = findEarnedAchievementIds(get(), getLesson);
      if (earnedIds.length > 0) {
        const unlockedAt = new Date().toISOString();
        set({
          achievements: {
            ...get().achievements,
            ...Object.fromEntries(earnedIds.map(id => [id, {id, unlockedAt}])),
          },
        });
      }
      return earnedIds;
    },
  };
}
