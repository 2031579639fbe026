import {screen} from '@testing-library/react-native';
import {
  checkText,
  queryButton,
  readAnswer,
  renderStep,
} from '../../../test/writtenStepActions.js';

describe('word intro', () => {
  async function checkWord(lesson, text, synonym) {
    await lesson.enterText('Write the word', text);
    await checkText(lesson, 'Write a synonym', synonym);
  }

  test('plays the word when it opens', async () => {
    const {services} = await renderStep('wordIntro');

    expect(services.audioPlayer.playedClips).toMatchObject([
      {text: 'budget', rate: 1},
    ]);
  });

  test('covers the word once the learner writes, until a tap', async () => {
    const {enterText, pressButton} = await renderStep('wordIntro');

    await enterText('Write the word', 'b');
    expect(screen.queryByText('budget')).toBeNull();

    await pressButton('Show the word');
    expect(screen.getByText('budget')).toBeOnTheScreen();
  });

  test('a right answer unlocks the word', async () => {
    const lesson = await renderStep('wordIntro');

    await checkWord(lesson, ' Budget ', 'FUNDS.');

    const {wordsByLessonId} = await lesson.readStoredState();
    expect(Object.keys(wordsByLessonId['finance-a1-1'])).toEqual([
      'finance-a1-1.budget',
    ]);
  });

  test('a wrong answer shows the spelling and does not let the learner continue', async () => {
    const lesson = await renderStep('wordIntro');

    await checkWord(lesson, 'budjet', 'funds');

    expect(screen.getByText('The spelling is “budget”.')).toBeOnTheScreen();
    expect(queryButton('Continue')).toBeNull();
  });

  test('the third wrong attempt is saved as incorrect and lets the learner continue', async () => {
    const lesson = await renderStep('wordIntro');

    for (const text of ['bujet', 'budjet', 'buget']) {
      await checkWord(lesson, text, 'funds');
    }

    expect(queryButton('Continue')).toBeOnTheScreen();
    expect(await readAnswer(lesson, 'wordIntro.budget')).toMatchObject({
      correct: false,
      attempts: 3,
    });
  });

  test('text past the limit is refused and the earlier text stays', async () => {
    const {enterText} = await renderStep('wordIntro');
    await enterText('Write the word', 'bud');

    await enterText('Write the word', 'x'.repeat(100000));

    expect(screen.getByText(/That is too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Write the word')).toHaveDisplayValue('bud');
  });
});

describe('conversation question', () => {
  test('the model answer follows a passing answer', async () => {
    await checkText(
      await renderStep('conversationQuestion'),
      'Your answer',
      'we need to pay less',
    );

    expect(
      screen.getByText('We need to find a cheaper hotel.'),
    ).toBeOnTheScreen();
  });

  test('a repeated prompt is named as the cause', async () => {
    await checkText(
      await renderStep('conversationQuestion'),
      'Your answer',
      'What do we need to do?',
    );

    expect(
      screen.getByText('That is the question. Give your own answer.'),
    ).toBeOnTheScreen();
  });

  test('speech fills the answer field', async () => {
    const {speak} = await renderStep('conversationQuestion');

    await speak('Say your answer', 'we need to cut costs');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue(
      'we need to cut costs',
    );
  });
});

describe('quiz', () => {
  async function checkOption({user, pressButton}, name) {
    await user.press(screen.getByRole('radio', {name}));
    await pressButton('Check');
  }

  test('only the first choice scores', async () => {
    const lesson = await renderStep('contextRead');

    await checkOption(lesson, '$300');
    await checkOption(lesson, '$100');

    expect(await readAnswer(lesson, 'contextRead')).toMatchObject({
      correct: false,
      score: 0,
      attempts: 2,
    });
  });

  test('a tone question shows the listener’s reaction', async () => {
    const lesson = await renderStep('dialogueQuiz');
    for (const name of [
      'Cheap chairs break.',
      'Buy two chairs now and one later.',
    ]) {
      await checkOption(lesson, name);
      await lesson.pressButton('Next question');
    }

    await checkOption(lesson, 'No. That is a bad idea.');

    expect(
      screen.getByText('Too direct. Your boss is not happy.'),
    ).toBeOnTheScreen();
  });

  test('a tap on a line shows its IPA', async () => {
    const {pressButton} = await renderStep('contextRead');

    await pressButton(/^Luis: Hi, Aiko/);

    expect(screen.getByText(/ˈbʌdʒɪt/)).toBeOnTheScreen();
  });
});

describe('email', () => {
  test('the checklist follows the text as it is typed', async () => {
    const {enterText} = await renderStep('writeEmail');

    await enterText(/^To:/, 'Hi Ms. Novak, we use too much paper.');

    const metLabels = screen
      .getAllByRole('checkbox', {checked: true})
      .map(item => item.props['aria-label']);
    expect(metLabels).toEqual([
      'Start with a greeting',
      'Say what the problem is',
    ]);
  });

  test('the last answer leads to the Summary', async () => {
    const lesson = await renderStep('writeEmail');

    await checkText(
      lesson,
      /^To:/,
      'Hi Ms. Novak,\nWe spend a lot on paper. Maybe we can save money with email.\nThanks,\nAna',
    );
    await lesson.pressButton('Continue');

    expect(screen.getByText('Lesson finished!')).toBeOnTheScreen();
    expect(screen.getByLabelText('100% accuracy')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 new words')).toBeOnTheScreen();
  });
});
