import {screen} from '@testing-library/react-native';
import {advanceTime} from '../renderApp.js';
import {CHAT_CASE, renderCoachCase} from '../renderCoachCase.js';

async function finishChat() {
  const app = await renderCoachCase(CHAT_CASE);
  await app.startSession();
  await app.sendMessage('I send the plan yesterday.');
  await app.pressButton('End');
  return app;
}

test('"connecting…" appears before the first AI message', async () => {
  const {coachClient, openCase, pressButton} = await renderCoachCase(CHAT_CASE);
  await openCase();
  coachClient.setDelay(1000);

  await pressButton('Start');
  expect(screen.getByText('connecting…')).toBeOnTheScreen();
  expect(screen.queryByText(CHAT_CASE.initialMessage)).toBeNull();

  await advanceTime(1000);
  expect(screen.getByText(CHAT_CASE.initialMessage)).toBeOnTheScreen();
  expect(screen.queryByText('connecting…')).toBeNull();
});

test('End shows the score and the corrections', async () => {
  await finishChat();

  expect(screen.getByLabelText('Score: 82 out of 100')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('I send (wrong) the plan yesterday.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('I sent (right) the plan yesterday.'),
  ).toBeOnTheScreen();
});

test('reopening a finished chat shows its Result', async () => {
  const {coachClient, openCase, pressButton} = await finishChat();
  await pressButton('Done');

  await openCase();

  expect(screen.getByLabelText('Score: 82 out of 100')).toBeOnTheScreen();
  expect(coachClient.getRequests('startChat')).toHaveLength(1);
});
