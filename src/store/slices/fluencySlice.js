export function createFluencySlice() {
  return {};
}
