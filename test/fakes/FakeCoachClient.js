export function createFakeCoachClient() {
  return {};
}
