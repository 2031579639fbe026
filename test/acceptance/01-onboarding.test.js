import {screen} from '@testing-library/react-native';
import {getLessons} from '../../src/course/index.js';
import {createTestServices} from '../createTestServices.js';
import {launchApp} from '../renderApp.js';

function getFinanceCardNames(level, stateLabel) {
  return getLessons('finance')
    .filter(lesson => lesson.level === level)
    .map(({title}) => new RegExp(`${title}, .*, ${level}, ${stateLabel}$`));
}

async function onboardInFinance() {
  const app = await launchApp(createTestServices());
  await app.user.press(screen.getByRole('radio', {name: 'Finance'}));
  await app.pressButton('Continue');
  await app.pressButton('Start learning');
  return app;
}

test('after picking Finance, its A1 lessons are available and its A2 lessons locked', async () => {
  await onboardInFinance();

  for (const name of [
    ...getFinanceCardNames('A1', 'Available'),
    ...getFinanceCardNames('A2', 'Locked'),
  ]) {
    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  }
});

test('tapping an A2 lesson opens the Paywall', async () => {
  const {pressButton} = await onboardInFinance();

  await pressButton(getFinanceCardNames('A2', 'Locked')[0]);

  expect(
    await screen.findByRole('button', {name: 'Start 3-day free trial'}),
  ).toBeOnTheScreen();
});
