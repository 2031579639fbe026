import {screen} from '@testing-library/react-native';
import {answerLesson} from '../../dev/seeds/answerLesson.js';
import {getSteps} from '../../src/course/index.js';
import {renderApp} from '../renderApp.js';
import {LESSON_ID, STEP_INDEXES} from '../renderLesson.js';

test('a speak step skipped after a microphone denial leaves the lesson in progress', async () => {
  const {services, pressButton} = await renderApp({
    seed: store => {
      answerLesson(store, LESSON_ID);
      store.getState().repeatStep(getSteps(LESSON_ID)[STEP_INDEXES.speak]);
    },
  });
  services.speechRecognizer.setPermission('denied');

  await pressButton('Continue lesson');
  await pressButton('Tap to speak');
  await pressButton('Skip for now');
  await pressButton('Finish later');

  expect(
    screen.getByRole('button', {
      name: 'Talk about a budget, In progress · 14 of 15 steps, A1',
    }),
  ).toBeOnTheScreen();
});
