import {createAppStore} from '../../src/store/createAppStore.js';

/** Stores an onboarded learner on tier, then whatever seed(store) adds. */
export async function seedStorage(
  {storage, billing},
  {tier = 'free', fieldId = 'finance', seed},
) {
  const store = createAppStore(storage);
  await store.getState().hydrate();
  store.getState().completeOnboarding({fieldId, dailyGoalMin: 10});
  await billing.setSubscription(
    tier === 'free' ? null : {tier, period: 'month'},
  );
  if (tier !== 'free') {
    await store.getState().checkEntitlement(billing);
  }
  await seed?.(store);
  await store.getState().flushWrites();
}
