import {screen} from '@testing-library/react-native';
import {renderApp} from '../../test/renderApp.js';

const HIDDEN_TOO = {includeHiddenElements: true};

async function answerFirstStep() {
  const app = await renderApp();
  await app.pressButton('Start lesson');
  await app.user.paste(screen.getByLabelText('Write the word'), 'budget');
  await app.user.paste(screen.getByLabelText('Write a synonym'), 'funds');
  await app.pressButton('Check');
  return app;
}

test('Home is not updated while a lesson covers it', async () => {
  await answerFirstStep();

  expect(screen.queryByText(/1 of 15 steps/, HIDDEN_TOO)).toBeNull();
});

test('Home shows the saved answer when it regains focus', async () => {
  const {pressButton} = await answerFirstStep();

  await pressButton('Close lesson');

  expect(screen.getByText(/1 of 15 steps/)).toBeOnTheScreen();
});
