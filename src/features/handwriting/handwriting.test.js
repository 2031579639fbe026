import {screen} from '@testing-library/react-native';
import {drawStroke} from '../../../test/canvasPointer.js';
import {advanceTime} from '../../../test/renderApp.js';
import {
  renderHandwriting,
  waitForRecognition,
} from '../../../test/renderHandwriting.js';
import {RECOGNITION_TIMEOUT_MS} from './useInkRecognition.js';

const WORD = 'Write the word';
const SYNONYM = 'Write a synonym';
const SENTENCE = 'Write the sentence';
const FAILURE_NOTICE = 'We can’t read handwriting right now';

const queryCanvas = () => screen.queryByLabelText(`${WORD}, writing area`);
const getCheckButton = () => screen.getByRole('button', {name: 'Check'});

describe('input type', () => {
  test.each([
    ['a phone', {isTablet: false}],
    ['a tablet without handwriting', {inputType: 'none'}],
  ])('%s only types', async (description, deviceOptions) => {
    await renderHandwriting('wordIntro', deviceOptions);

    expect(queryCanvas()).toBeNull();
    expect(screen.queryByText('Write by hand')).toBeNull();
  });

  test('a tablet types when handwriting is off in Settings', async () => {
    const lesson = await renderHandwriting('wordIntro');
    const state = await lesson.readStoredState();
    state.setHandwritingOn(false);
    await state.flushWrites();

    await lesson.restartApp();
    await lesson.pressButton(/Talk about a budget, /);

    expect(screen.getByLabelText(WORD)).toHaveDisplayValue('');
  });

  test('one tap switches to typing and keeps the recognised text', async () => {
    const {writeText, pressButton} = await renderHandwriting('wordIntro');
    await writeText(WORD, 'budjet');

    await pressButton('Type instead');

    expect(screen.getByLabelText(WORD)).toHaveDisplayValue('budjet');
  });

  test('the back swipe is off only while a canvas shows', async () => {
    const {pressButton} = await renderHandwriting('wordIntro');
    const countLockedScreens = () =>
      screen.UNSAFE_root.findAll(
        node =>
          node.type === 'RNSScreen' && node.props.gestureEnabled === false,
      ).length;
    expect(countLockedScreens()).toBe(1);

    await pressButton('Type instead');

    expect(countLockedScreens()).toBe(0);
  });
});

describe('recognition', () => {
  test('the learner sees the recognised text', async () => {
    const {writeText} = await renderHandwriting('wordIntro');

    await writeText(WORD, 'budjet');

    expect(screen.getByText('budjet')).toBeOnTheScreen();
  });

  test('strokes in quick succession make one request', async () => {
    const {requests} = await renderHandwriting('wordIntro');

    await drawStroke(WORD);
    await drawStroke(WORD);
    await waitForRecognition();

    expect(requests.map(strokes => strokes.length)).toEqual([2]);
  });

  test('a late result does not replace a newer one', async () => {
    const {writeText, setSimulation} = await renderHandwriting('wordIntro');
    setSimulation({delayMs: 3000});
    await writeText(WORD, 'bud');
    setSimulation({delayMs: 0});
    await writeText(WORD, 'budjet');

    await advanceTime(3000);

    expect(screen.getByText('budjet')).toBeOnTheScreen();
  });

  test('a late result does not replace typed text', async () => {
    const lesson = await renderHandwriting('wordIntro');
    lesson.setSimulation({delayMs: 3000});
    await lesson.writeText(WORD, 'bud');
    await lesson.pressButton('Type instead');
    await lesson.enterText(WORD, 'budget');

    await advanceTime(3000);

    expect(screen.getByLabelText(WORD)).toHaveDisplayValue('budget');
  });

  test('Check waits for the last strokes of both fields', async () => {
    const lesson = await renderHandwriting('wordIntro');
    await drawStroke(WORD);
    await drawStroke(SYNONYM);
    lesson.setSimulation({text: 'budget', delayMs: 100});

    await lesson.pressButton('Check');
    await advanceTime(0);
    lesson.setSimulation({text: 'funds'});
    await advanceTime(200);

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });

  test('illegible strokes are not an attempt', async () => {
    const lesson = await renderHandwriting('fadingCopy');
    lesson.setSimulation({text: ''});
    await drawStroke(SENTENCE);

    await lesson.pressButton('Check');
    await waitForRecognition();

    expect(screen.getByText(/^We can’t read that yet/)).toBeOnTheScreen();
    expect(await lesson.readSamples()).toEqual([]);
  });

  test.each([
    ['a failure', {isFailing: true}],
    ['a timeout', {delayMs: 2 * RECOGNITION_TIMEOUT_MS}],
  ])('%s falls back to typing with a notice', async (name, simulation) => {
    const {writeText, setSimulation} = await renderHandwriting('wordIntro');
    await writeText(WORD, 'bud');
    setSimulation(simulation);

    await drawStroke(WORD);
    await advanceTime(RECOGNITION_TIMEOUT_MS);

    expect(screen.getByText(FAILURE_NOTICE)).toBeOnTheScreen();
    expect(screen.getByLabelText(WORD)).toHaveDisplayValue('bud');
  });
});

describe('rewriting', () => {
  test('Undo recognises the strokes before the last one', async () => {
    const lesson = await renderHandwriting('wordIntro');
    await drawStroke(WORD);
    await lesson.writeText(WORD, 'budgett');

    await lesson.pressButton(`Undo: ${WORD}`);
    await waitForRecognition();

    expect(lesson.requests.map(strokes => strokes.length)).toEqual([2, 1]);
  });

  test('Clear removes the recognised text', async () => {
    const {writeText, pressButton} = await renderHandwriting('fadingCopy');
    await writeText(SENTENCE, 'we spent');

    await pressButton(`Clear: ${SENTENCE}`);
    await advanceTime(0);

    expect(screen.queryByText('we spent')).toBeNull();
    expect(getCheckButton()).toBeDisabled();
  });

  test('a stroke after a wrong attempt brings Check back', async () => {
    const {writeText, pressButton} = await renderHandwriting('fadingCopy');
    await writeText(SENTENCE, 'we spend');
    await pressButton('Check');

    await drawStroke(SENTENCE);

    expect(getCheckButton()).toBeEnabled();
  });

  test('the next copy try starts with an empty canvas', async () => {
    const lesson = await renderHandwriting('fadingCopy');
    await lesson.writeText(SENTENCE, 'we spend too much on taxis');
    await lesson.pressButton('Check');
    await lesson.pressButton('Next try');

    await lesson.writeText(SENTENCE, 'we');

    expect(lesson.requests.at(-1)).toHaveLength(1);
  });
});

describe('samples', () => {
  test('a handwritten word stores its legibility, even with a typed synonym', async () => {
    const lesson = await renderHandwriting('wordIntro');
    await lesson.writeText(WORD, 'bud');
    await lesson.pressButton('Type instead');
    await lesson.enterText(SYNONYM, 'funds');

    await lesson.pressButton('Check');

    expect(await lesson.readSamples()).toMatchObject([
      {wordId: 'finance-a1-1.budget', legibility: 0.5, method: 'pencil'},
    ]);
  });

  test('handwriting that is corrected on the keyboard counts as typed', async () => {
    const lesson = await renderHandwriting('fadingCopy');
    await lesson.writeText(SENTENCE, 'we');
    await lesson.pressButton('Type instead');
    await lesson.enterText(SENTENCE, 'we spend too');

    await lesson.pressButton('Check');

    expect(await lesson.readSamples()).toMatchObject([{method: 'typed'}]);
  });

  test.each([
    ['a phone', {isTablet: false}, 'typed'],
    ['the stylus field', {inputType: 'stylusField'}, 'pencil'],
  ])(
    'a copy try on %s stores a sample',
    async (name, deviceOptions, method) => {
      const lesson = await renderHandwriting('fadingCopy', deviceOptions);
      await lesson.enterText(SENTENCE, 'we spend too');

      await lesson.pressButton('Check');

      expect(await lesson.readSamples()).toMatchObject([
        {wordId: 'finance-a1-1.spend', legibility: 0.5, method},
      ]);
    },
  );
});
