export function getCoachUrl() {
  return null;
}
