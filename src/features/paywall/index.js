export const useEntitlementSync = () => null;
export const PaywallScreen = () => null;
