import {PRODUCTS} from '../../../protocol/products.js';

export const PRODUCT_IDS = Object.keys(PRODUCTS);

export function getProductId(tier, period) {
  return PRODUCT_IDS.find(
    id => PRODUCTS[id].tier === tier && PRODUCTS[id].period === period,
  );
}

/** The trial belongs to annual Pro + AI, and the stores give none on a plan change. */
export function canStartTrial({tier, period}, currentTier) {
  return tier === 'proAI' && period === 'year' && currentTier === 'free';
}
