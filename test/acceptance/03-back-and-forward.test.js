import {screen} from '@testing-library/react-native';
import {renderLesson} from '../renderLesson.js';

async function pressRepeatedly(pressButton, name, pressCount) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    await pressButton(name);
  }
}

test('going back from step 6 to step 2 shows the saved answer', async () => {
  const {pressButton} = await renderLesson({answeredStepCount: 5});

  await pressRepeatedly(pressButton, 'Previous step', 4);

  expect(screen.getByLabelText('Step 2 of 15')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write the word')).toHaveDisplayValue('cost');
  expect(screen.getByLabelText('Write a synonym')).toHaveDisplayValue('price');
});

test('going forward stops at the furthest step', async () => {
  const {pressButton} = await renderLesson({
    answeredStepCount: 5,
    currentStepIndex: 1,
  });

  await pressRepeatedly(pressButton, 'Next step', 6);

  expect(screen.getByLabelText('Step 6 of 15')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Next step'})).toBeDisabled();
});
