import {pressButton, pressControl} from '../support/pageActions.js';

const FREE_LEARNER = {scenario: 'newLearner'};
const SCENE_DELAY_MS = 60 * 1000;

function setSimulation(page, simulation) {
  return page.evaluate(
    state =>
      globalThis.devTools.services.billing.simulationStore.setState(state),
    simulation,
  );
}

async function openPaywall(page, simulation = {}) {
  await setSimulation(page, simulation);
  await pressControl(page, 'tab', 'Settings');
  await pressButton(page, /^(See plans|Add the AI coach|Change plan)$/);
}

async function startTrial(page, simulation) {
  await openPaywall(page);
  await page.getByText('3 days free').waitFor();
  await setSimulation(page, simulation);
  await pressButton(page, 'Start 3-day free trial');
}

export const scenes = [
  {
    name: 'paywall-trial',
    query: FREE_LEARNER,
    prepare: page => openPaywall(page),
  },
  {
    name: 'paywall-weekly-pro',
    query: FREE_LEARNER,
    async prepare(page) {
      await openPaywall(page);
      await pressControl(page, 'radio', 'Weekly');
      await pressControl(page, 'radio', /^Pro,/);
    },
  },
  {
    name: 'paywall-upgrade',
    query: {...FREE_LEARNER, tier: 'pro'},
    prepare: page => openPaywall(page),
  },
  {
    name: 'paywall-current-plan',
    query: {...FREE_LEARNER, tier: 'proAI'},
    prepare: page => openPaywall(page),
  },
  {
    name: 'paywall-change-scheduled',
    query: {...FREE_LEARNER, tier: 'proAI'},
    async prepare(page) {
      await openPaywall(page);
      await pressControl(page, 'radio', /^Pro,/);
      await pressButton(page, 'Change plan');
      await page.getByText('Your plan will change').waitFor();
    },
  },
  {
    name: 'paywall-loading',
    query: FREE_LEARNER,
    prepare: page => openPaywall(page, {delayMs: SCENE_DELAY_MS}),
  },
  {
    name: 'paywall-offline',
    query: {...FREE_LEARNER, network: 'offline'},
    prepare: page => openPaywall(page),
  },
  {
    name: 'paywall-store-error',
    query: FREE_LEARNER,
    prepare: page => openPaywall(page, {isStoreReachable: false}),
  },
  {
    name: 'paywall-purchasing',
    query: FREE_LEARNER,
    prepare: page => startTrial(page, {delayMs: SCENE_DELAY_MS}),
  },
  {
    name: 'paywall-pending',
    query: FREE_LEARNER,
    prepare: page => startTrial(page, {purchaseOutcome: 'pending'}),
  },
  {
    name: 'paywall-purchase-failed',
    query: FREE_LEARNER,
    prepare: page => startTrial(page, {purchaseOutcome: 'failure'}),
  },
  {
    name: 'paywall-success',
    query: FREE_LEARNER,
    prepare: page => startTrial(page, {purchaseOutcome: 'success'}),
  },
  {
    name: 'paywall-nothing-to-restore',
    query: FREE_LEARNER,
    async prepare(page) {
      await openPaywall(page);
      await pressButton(page, 'Restore');
    },
  },
];
