export function createCoachSlice() {
  return {};
}
