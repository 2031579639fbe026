import {AppState} from 'react-native';
import {advanceTime, renderApp, setAppState} from '../../test/renderApp.js';
import {selectDailyActivity} from '../store/slices/activitySlice.js';

const TODAY = '2027-03-01';

async function openLessonInBackground() {
  AppState.currentState = 'active';
  const {pressButton, readStoredState} = await renderApp();
  AppState.currentState = 'background';
  await pressButton(/Talk about a budget, /);
  return {
    readMinutes: async () =>
      selectDailyActivity(await readStoredState(), TODAY)?.minutes ?? 0,
  };
}

test('a screen that gains focus in the background counts no minutes', async () => {
  const {readMinutes} = await openLessonInBackground();

  await advanceTime(30 * 1000);

  expect(await readMinutes()).toBe(0);
});

test('a screen that gains focus in the background counts from when the app becomes active', async () => {
  const {readMinutes} = await openLessonInBackground();
  await advanceTime(20 * 1000);

  await setAppState('active');
  await advanceTime(30 * 1000);

  expect(await readMinutes()).toBeCloseTo(0.5, 1);
});
