export const APPLICATION_ID = 'com.deskspeak.app';

// One product per tier and period, because an Android purchase carries no base plan.
export const PRODUCTS = {
  'deskspeak.pro.week': {tier: 'pro', period: 'week'},
  'deskspeak.pro.month': {tier: 'pro', period: 'month'},
  'deskspeak.pro.year': {tier: 'pro', period: 'year'},
  'deskspeak.proai.week': {tier: 'proAI', period: 'week'},
  'deskspeak.proai.month': {tier: 'proAI', period: 'month'},
  'deskspeak.proai.year': {tier: 'proAI', period: 'year'},
};
