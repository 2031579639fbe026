export function createAchievementsSlice() {
  return {};
}
