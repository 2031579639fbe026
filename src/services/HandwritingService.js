export function createHandwritingService() {
  return {};
}
