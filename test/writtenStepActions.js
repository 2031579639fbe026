import {screen} from '@testing-library/react-native';
import {LESSON_ID, STEP_INDEXES, renderLesson} from './renderLesson.js';

export function renderStep(type) {
  return renderLesson({answeredStepCount: STEP_INDEXES[type]});
}

export function queryButton(name) {
  return screen.queryByRole('button', {name});
}

export async function checkText({enterText, pressButton}, label, text) {
  await enterText(label, text);
  await pressButton('Check');
}

export async function readAnswer({readLessonRecord}, stepName) {
  return (await readLessonRecord()).answers[`${LESSON_ID}.${stepName}`];
}
