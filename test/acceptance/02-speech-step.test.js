import {screen} from '@testing-library/react-native';
import {renderLesson} from '../renderLesson.js';

const CUT_COSTS_STEP_INDEX = 7;

test('a transcript without capitals or punctuation passes the speak step', async () => {
  const {speak, readLessonRecord} = await renderLesson({
    answeredStepCount: CUT_COSTS_STEP_INDEX,
  });
  expect(screen.getByText('We need to cut costs.')).toBeOnTheScreen();

  await speak('Tap to speak', 'we need to cut costs');

  expect(screen.getByText('Well said · 100%')).toBeOnTheScreen();
  const {answers} = await readLessonRecord();
  expect(answers['finance-a1-1.speak.cost']).toMatchObject({
    correct: true,
    score: 1,
  });
});
