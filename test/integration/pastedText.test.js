import {screen} from '@testing-library/react-native';
import {answerLesson} from '../../dev/seeds/answerLesson.js';
import {advanceTime, renderApp} from '../renderApp.js';
import {CHAT_CASE, renderCoachCase} from '../renderCoachCase.js';
import {renderHandwriting} from '../renderHandwriting.js';
import {LESSON_ID, STEP_INDEXES, renderLesson} from '../renderLesson.js';

const OVERSIZED_TEXT = 'budget '.repeat(15000);
const EMOJI_TEXT = '👩🏽‍💻 🇧🇷 1️⃣ 💸💸 (*';
const RIGHT_TO_LEFT_TEXT = '\u202Bميزانية ١٢٣ תקציב\u202C \u200F؟';

const openStep = type => renderLesson({answeredStepCount: STEP_INDEXES[type]});

/** Fills the other field of a word intro, so that Check is enabled. */
async function fillField(lessonPromise, label) {
  const lesson = await lessonPromise;
  await lesson.enterText(label, 'budget');
  return lesson;
}

async function openWords() {
  const app = await renderApp({
    seed: store => answerLesson(store, LESSON_ID, 1),
  });
  await app.user.press(screen.getByRole('tab', {name: 'My Words'}));
  return app;
}

const FIELDS = [
  {
    name: 'the word',
    label: 'Write the word',
    openField: () => fillField(openStep('wordIntro'), 'Write a synonym'),
    submitName: 'Check',
    expectedText: 'The spelling is',
  },
  {
    name: 'the synonym',
    label: 'Write a synonym',
    openField: () => fillField(openStep('wordIntro'), 'Write the word'),
    submitName: 'Check',
    expectedText: 'A good synonym is',
  },
  {
    name: 'the copied sentence',
    label: 'Write the sentence',
    openField: () => openStep('fadingCopy'),
    submitName: 'Check',
    expectedText: 'Not quite',
  },
  {
    name: 'the stylus field',
    label: 'Write the sentence',
    openField: () =>
      renderHandwriting('fadingCopy', {inputType: 'stylusField'}),
    submitName: 'Check',
    expectedText: 'Not quite',
  },
  {
    name: 'the conversation answer',
    label: 'Your answer',
    openField: () => openStep('conversationQuestion'),
    submitName: 'Check',
    expectedText: 'Not quite',
  },
  {
    name: 'the email',
    label: /^To:/,
    openField: () => openStep('writeEmail'),
    submitName: 'Check',
    expectedText: 'Next: Start with a greeting',
  },
  {
    name: 'word practice',
    label: 'Write the word',
    async openField() {
      const app = await openWords();
      await app.pressButton(/to practice/);
      return app;
    },
    submitName: 'Check',
    expectedText: 'The word is',
  },
  {
    name: 'the word search',
    label: 'Search your words',
    openField: openWords,
    expectedText: 'No words found',
  },
  {
    name: 'the lesson search',
    label: 'Search all lessons',
    async openField() {
      const app = await renderApp();
      await app.pressButton('Search lessons');
      return app;
    },
    expectedText: 'No lessons found',
  },
  {
    name: 'the coach chat',
    label: 'Write your reply',
    async openField() {
      const app = await renderCoachCase(CHAT_CASE);
      await app.startSession();
      return app;
    },
    submitName: 'Send',
    expectedText: 'Turn 2 of 12',
  },
];

describe.each(FIELDS)(
  '$name',
  ({label, openField, submitName, expectedText}) => {
    const pasteText = ({user}, text) =>
      user.paste(screen.getByLabelText(label), text);

    test('refuses 100 KB with a message and keeps the earlier text', async () => {
      const app = await openField();
      await pasteText(app, 'bud');

      await pasteText(app, OVERSIZED_TEXT);

      expect(screen.getByText(/^That is too long/)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue('bud');
    });

    test('responds to emoji and right-to-left text, and stores valid records', async () => {
      const app = await openField();

      for (const text of [
        EMOJI_TEXT,
        RIGHT_TO_LEFT_TEXT,
        `${EMOJI_TEXT} ${RIGHT_TO_LEFT_TEXT}`,
      ]) {
        await pasteText(app, text);
        expect(screen.getByLabelText(label).props.value).toBe(text);
      }
      if (submitName) {
        await app.pressButton(submitName);
      }
      await advanceTime(0);

      expect(screen.getByText(expectedText, {exact: false})).toBeOnTheScreen();
      expect((await app.readStoredState()).invalidRecordCount).toBe(0);
    });
  },
);
