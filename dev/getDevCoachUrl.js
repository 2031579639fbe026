export function getDevCoachUrl() {
  return null;
}
