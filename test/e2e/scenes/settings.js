import {pressButton, pressControl} from '../support/pageActions.js';

const FREE_LEARNER = {scenario: 'newLearner'};
const SETTINGS_KEY = 'deskspeak:settings';

function openSettings(page) {
  return pressControl(page, 'tab', 'Settings');
}

async function pressSettingsRow(page, name) {
  await openSettings(page);
  await pressButton(page, name);
}

async function storeCoachConsent(page) {
  await page.evaluate(async key => {
    const {storage} = globalThis.devTools.services;
    const settings = JSON.parse(await storage.getItem(key));
    await storage.setItem(
      key,
      JSON.stringify({...settings, consentedProviderName: 'Example AI'}),
    );
  }, SETTINGS_KEY);
  await page.reload();
}

export const scenes = [
  {name: 'settings-free', query: FREE_LEARNER, prepare: openSettings},
  {
    name: 'settings-restored',
    query: {...FREE_LEARNER, tier: 'proAI'},
    prepare: page => pressSettingsRow(page, 'Restore purchases'),
  },
  {
    name: 'settings-data',
    query: {...FREE_LEARNER, tier: 'proAI'},
    async prepare(page) {
      await storeCoachConsent(page);
      await openSettings(page);
      await page.getByText(/^Deskspeak \d/).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-consent-withdrawn',
    query: {...FREE_LEARNER, tier: 'proAI'},
    async prepare(page) {
      await storeCoachConsent(page);
      await pressSettingsRow(page, /^Stop sharing with the AI coach/);
      await page.getByText('Sharing is off').waitFor();
    },
  },
  {
    name: 'settings-reset-failed',
    query: FREE_LEARNER,
    async prepare(page) {
      await pressSettingsRow(page, 'Reset progress');
      await page.evaluate(() => {
        globalThis.devTools.services.storage.setItem = () =>
          Promise.reject(new Error('Simulated failure of setItem'));
      });
      await pressButton(page, 'Delete my progress');
      await page.getByText('We couldn’t reset your progress').waitFor();
    },
  },
  ...Object.entries({
    'settings-reset': 'Reset progress',
    'settings-terms': 'Terms',
    'settings-privacy': 'Privacy',
    'settings-credits': 'Credits',
  }).map(([name, rowName]) => ({
    name,
    query: FREE_LEARNER,
    prepare: page => pressSettingsRow(page, rowName),
  })),
];
