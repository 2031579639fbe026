import {enterText, pressButton} from '../support/pageActions.js';

const launchWithStoredValue = (key, value) => async page => {
  await page.evaluate(
    entry => globalThis.devTools.services.storage.setItem(...entry),
    [key, value],
  );
  await page.reload();
  await page.getByRole('button').first().waitFor();
};

const setAppMounted = (page, isAppMounted) =>
  page.evaluate(state => globalThis.devTools.devStore.setState(state), {
    isAppMounted,
  });

export const scenes = [
  {
    name: 'recovery-failed-hydration',
    query: {scenario: 'newLearner'},
    async prepare(page) {
      await setAppMounted(page, false);
      await page.getByRole('button').first().waitFor({state: 'detached'});
      await page.evaluate(() => {
        globalThis.devTools.services.storage.getAllKeys = () =>
          Promise.reject(new Error('Simulated failure of getAllKeys'));
      });
      await setAppMounted(page, true);
      await page.getByText('We can’t open your progress').waitFor();
    },
  },
  {
    name: 'recovery-newer-format',
    query: {scenario: 'newLearner'},
    prepare: launchWithStoredValue('deskspeak:schemaVersion', '99'),
  },
  {
    name: 'recovery-invalid-record',
    query: {scenario: 'newLearner'},
    prepare: launchWithStoredValue('deskspeak:lessonsById:finance-a1-1', '{'),
  },
  {
    name: 'recovery-failed-write',
    query: {scenario: 'midLesson', stepIndex: 10},
    async prepare(page) {
      await pressButton(page, 'Continue lesson');
      await page.evaluate(() => {
        globalThis.devTools.services.storage.multiSet = () =>
          Promise.reject(new Error('Simulated failure of multiSet'));
      });
      await enterText(page, 'Your answer', 'We need to');
    },
  },
  {
    name: 'recovery-render-error',
    query: {scenario: 'newLearner'},
    async prepare(page) {
      await page.evaluate(() => {
        globalThis.devTools.services.audioPlayer.playbackStore = null;
      });
      await pressButton(page, 'Start lesson');
    },
  },
];
