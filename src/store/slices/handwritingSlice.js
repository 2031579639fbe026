export function createHandwritingSlice() {
  return {};
}
