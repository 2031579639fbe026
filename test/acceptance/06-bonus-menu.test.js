import {screen} from '@testing-library/react-native';
import {CALL_CASE, renderCoachCase} from '../renderCoachCase.js';

test('a finished lesson with its call not done opens the Review / Do bonus menu', async () => {
  const {pressLessonCard} = await renderCoachCase(CALL_CASE);

  await pressLessonCard();

  expect(screen.getByRole('button', {name: /^Review/})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Do bonus/})).toBeOnTheScreen();
});

test('Do bonus opens the brief with the role, the goal and the target words', async () => {
  const {openCase} = await renderCoachCase(CALL_CASE);

  await openCase();

  expect(screen.getByText('Your client · Hotel manager')).toBeOnTheScreen();
  expect(screen.getByText(CALL_CASE.goal)).toBeOnTheScreen();
  expect(screen.getByText('discount')).toBeOnTheScreen();
});
