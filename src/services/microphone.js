export function createMicrophone() {
  return {};
}
