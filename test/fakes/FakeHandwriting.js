export function createFakeHandwriting() {
  return {};
}
