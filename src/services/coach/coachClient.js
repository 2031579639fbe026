export function createCoachClient() {
  return {};
}
