import {screen} from '@testing-library/react-native';
import {getSteps} from '../../course/index.js';
import {answerLesson} from '../../../dev/seeds/answerLesson.js';
import {renderApp} from '../../../test/renderApp.js';
import {
  LESSON_ID,
  STEP_INDEXES,
  renderLesson,
} from '../../../test/renderLesson.js';

const SENTENCE = 'our budget for the trip is small';

async function passSpeakStep() {
  const lesson = await renderLesson({answeredStepCount: STEP_INDEXES.speak});
  await lesson.speak('Tap to speak', SENTENCE);
  return lesson;
}

test('a passed speak step shows its saved answer after a worse extra attempt', async () => {
  const {speak, pressButton} = await passSpeakStep();
  await speak('Again', 'hello');

  await pressButton('Previous step');
  await pressButton('Next step');

  expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
});

test('a second right attempt does not mark the word as missed', async () => {
  const {speak, readStoredState} = await passSpeakStep();

  await speak('Again', SENTENCE);

  const {wordsByLessonId} = await readStoredState();
  expect(wordsByLessonId[LESSON_ID][`${LESSON_ID}.budget`].isMissed).toBe(
    false,
  );
});

test('the learner can continue while editing an answer that was saved as incorrect', async () => {
  const {enterText, pressButton} = await renderLesson({
    answeredStepCount: STEP_INDEXES.writeEmail,
  });
  for (const text of ['one', 'two', 'three']) {
    await enterText(/^To:/, text);
    await pressButton('Check');
  }
  await enterText(/^To:/, '');

  await pressButton('Continue');

  expect(screen.getByText('Lesson finished!')).toBeOnTheScreen();
});

test('a quiz shows its answer when a kill left its earlier draft behind', async () => {
  const step = getSteps(LESSON_ID)[STEP_INDEXES.dialogueQuiz];
  const {pressButton} = await renderApp({
    seed: store => {
      answerLesson(store, LESSON_ID, step.order + 1);
      store.getState().goToStep(LESSON_ID, step.order);
      const staleDraft = {response: {choices: [[0]]}, attemptCount: 0};
      store.setState({draftsByStepId: {[step.id]: staleDraft}});
    },
  });

  await pressButton('Continue lesson');

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});
