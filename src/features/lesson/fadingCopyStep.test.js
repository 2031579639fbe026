import {screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {
  checkText,
  queryButton,
  readAnswer,
  renderStep,
} from '../../../test/writtenStepActions.js';

const SENTENCE = 'we spend too much on taxis';
const getGuideOpacity = () =>
  StyleSheet.flatten(
    screen.getByTestId('copy-guide', {includeHiddenElements: true}).props.style,
  ).opacity;

/** Passes all four tries and returns the guide's opacity in each. */
async function passEveryTry(lesson) {
  const opacities = [];
  for (const buttonName of ['Next try', 'Next try', 'Next try', 'Continue']) {
    opacities.push(getGuideOpacity());
    await checkText(lesson, 'Write the sentence', SENTENCE);
    await lesson.pressButton(buttonName);
  }
  return opacities;
}

test('the guide fades over four tries', async () => {
  const lesson = await renderStep('fadingCopy');

  expect(await passEveryTry(lesson)).toEqual([1, 0.6, 0.3, 0]);
});

test('the last try saves the answer', async () => {
  const lesson = await renderStep('fadingCopy');

  await passEveryTry(lesson);

  expect(await readAnswer(lesson, 'fadingCopy.spend')).toMatchObject({
    correct: true,
    score: 1,
  });
});

test('the current try and its draft survive a restart', async () => {
  const lesson = await renderStep('fadingCopy');
  await checkText(lesson, 'Write the sentence', SENTENCE);
  await lesson.pressButton('Next try');
  await lesson.enterText('Write the sentence', 'We spe');

  await lesson.restartApp();
  await lesson.pressButton('Continue lesson');

  expect(screen.getByText('Copying · Try 2 of 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write the sentence')).toHaveDisplayValue(
    'We spe',
  );
});

test('three wrong attempts conclude a try', async () => {
  const lesson = await renderStep('fadingCopy');

  for (const text of ['we', 'we spend', 'we spend to much']) {
    expect(queryButton('Next try')).toBeNull();
    await checkText(lesson, 'Write the sentence', text);
  }

  expect(queryButton('Next try')).toBeOnTheScreen();
});
