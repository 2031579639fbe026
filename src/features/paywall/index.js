export {default as PaywallScreen} from './PaywallScreen.js';
export {PERIOD_NAMES, TIER_NAMES} from './planText.js';
export {useBillingActions} from './useBillingActions.js';
export {default as EntitlementSync} from './EntitlementSync.js';
