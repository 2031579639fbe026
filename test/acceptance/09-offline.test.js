import {screen} from '@testing-library/react-native';
import {getWords} from '../../src/course/index.js';
import {createTestServices} from '../createTestServices.js';
import {CHAT_CASE, renderCoachCase} from '../renderCoachCase.js';
import {LESSON_ID, renderLesson} from '../renderLesson.js';

test('a lesson plays its bundled audio offline', async () => {
  const services = createTestServices({isOnline: false});

  await renderLesson({services});

  const [clip] = services.audioPlayer.playedClips;
  expect(clip.id).toBe(getWords(LESSON_ID)[0].clip.id);
  expect(clip.source).toBeTruthy();
});

test('the coach shows the connection notice offline and cannot start', async () => {
  const {openCase} = await renderCoachCase(CHAT_CASE, {
    services: createTestServices({isOnline: false}),
  });

  await openCase();

  expect(
    screen.getByText('Connect to the internet to talk to your coach'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start'})).toBeDisabled();
});
