import {Platform} from 'react-native';
import {getStoreBillingModule} from '../modules/store-billing/index.js';
import {createBillingService} from '../src/services/billing/BillingService.js';

jest.mock('../modules/store-billing/index.js');

export const OK = {responseCode: 0};
export const BILLING_UNAVAILABLE = {responseCode: 3};
export const PENDING_STATE = 2;
export const PRO_ID = 'deskspeak.pro.year';
export const PRO_AI_ID = 'deskspeak.proai.year';

const PAID_PHASE = {
  billingPeriod: 'P1Y',
  formattedPrice: '₹999',
  priceAmountMicros: 999e6,
};
const FREE_PHASE = {
  billingPeriod: 'P3D',
  formattedPrice: 'Free',
  priceAmountMicros: 0,
};
const OFFERS = [
  {
    offerId: 'trial',
    offerToken: 'trial',
    pricingPhases: [FREE_PHASE, PAID_PHASE],
  },
  {offerId: null, offerToken: 'base', pricingPhases: [PAID_PHASE]},
];

export const listeners = new Set();
export const nativeModule = {};

export function buildPurchase(productId, overrides) {
  return {
    productIds: [productId],
    purchaseToken: `token:${productId}`,
    purchaseState: 1,
    purchaseTime: 1000,
    isAcknowledged: true,
    isAutoRenewing: true,
    ...overrides,
  };
}

export function setPurchases(...purchases) {
  nativeModule.queryPurchases.mockResolvedValue({...OK, purchases});
}

export function emitUpdate(update) {
  listeners.forEach(listener => listener({purchases: [], ...update}));
}

/** Resets nativeModule and returns an Android billing service that uses it. */
export function setUpPlayStore() {
  jest.replaceProperty(Platform, 'OS', 'android');
  listeners.clear();
  Object.assign(nativeModule, {
    startConnection: jest.fn(async () => OK),
    queryProductDetails: jest.fn(async () => ({
      ...OK,
      products: [PRO_ID, PRO_AI_ID].map(productId => ({
        productId,
        offers: OFFERS,
      })),
    })),
    queryPurchases: jest.fn(async () => ({...OK, purchases: []})),
    launchBillingFlow: jest.fn(),
    acknowledgePurchase: jest.fn(async () => OK),
    addListener(eventName, listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  });
  getStoreBillingModule.mockReturnValue(nativeModule);
  return createBillingService();
}
