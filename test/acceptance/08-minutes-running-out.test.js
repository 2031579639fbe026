import {act, screen} from '@testing-library/react-native';
import {advanceTime} from '../renderApp.js';
import {CALL_CASE, renderCoachCase} from '../renderCoachCase.js';

test('with one minute left, the call ends within 70 seconds and shows the Result', async () => {
  const {coachClient, services, startSession} =
    await renderCoachCase(CALL_CASE);
  coachClient.setUsage({minutesUsed: 59});
  await startSession();
  const [call] = coachClient.calls;
  await act(async () => {
    call.emit('userTranscript', {text: 'How many cups do you need?'});
    call.emitReply('I need ninety.');
  });
  await act(async () => services.audioPlayer.stop());

  await advanceTime(30 * 1000);
  expect(screen.getByText('00:30 left')).toBeOnTheScreen();

  await advanceTime(40 * 1000);
  expect(screen.getByLabelText('Score: 82 out of 100')).toBeOnTheScreen();
  expect(
    screen.getByText('The call ended because you used all your minutes'),
  ).toBeOnTheScreen();
  expect(call.isClosed()).toBe(true);
});
