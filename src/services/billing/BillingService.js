export function createBillingService() {
  return {};
}
