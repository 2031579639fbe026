import {screen} from '@testing-library/react-native';
import {renderApp} from '../renderApp.js';

const MONDAY = '2027-03-01';
const TUESDAY = '2027-03-02';

function meetGoalOnMondayAndTuesday(store) {
  for (const date of [MONDAY, TUESDAY]) {
    store.getState().addActiveMinutes({date, minutes: 10});
  }
}

test('the streak is kept on Wednesday before practice', async () => {
  jest.setSystemTime(new Date(2027, 2, 3, 9));

  await renderApp({seed: meetGoalOnMondayAndTuesday});

  expect(screen.getByRole('button', {name: '2 day streak'})).toBeOnTheScreen();
});

test('the streak is 0 on Thursday after nothing on Wednesday', async () => {
  jest.setSystemTime(new Date(2027, 2, 4, 9));

  await renderApp({seed: meetGoalOnMondayAndTuesday});

  expect(screen.getByRole('button', {name: '0 day streak'})).toBeOnTheScreen();
});
