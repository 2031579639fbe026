import {screen} from '@testing-library/react-native';
import {advanceTime, renderApp} from '../../../test/renderApp.js';
import {selectDailyActivity} from '../../store/slices/activitySlice.js';

test('time in the Fluency Lab counts until the learner leaves its tab', async () => {
  const {user, readStoredState} = await renderApp();
  await user.press(screen.getByRole('tab', {name: 'Fluency Lab'}));
  await advanceTime(30 * 1000);

  await user.press(screen.getByRole('tab', {name: 'Home'}));
  await advanceTime(30 * 1000);

  const activity = selectDailyActivity(await readStoredState(), '2027-03-01');
  expect(activity.minutes).toBeCloseTo(0.5, 1);
});
