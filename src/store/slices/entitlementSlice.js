export function createEntitlementSlice() {
  return {};
}
