import dayjs from 'dayjs';
import {enterText, pressButton, pressControl} from '../support/pageActions.js';

const FIRST_LESSON_WORDS = ['budget', 'cost', 'spend', 'save', 'cheap'];
// A full round of 10 missed words, each with its retry.
const MISSED_ROUND_QUESTION_COUNT = 20;

function openWords(page) {
  return pressControl(page, 'tab', 'My Words');
}

async function searchWords(page, text) {
  await openWords(page);
  await enterText(page, 'Search your words', text);
}

async function checkAnswer(page, text) {
  await enterText(page, 'Write the word', text);
  await pressButton(page, 'Check');
}

async function skipQuestion(page) {
  await pressButton(page, 'I don’t know');
  await pressButton(page, 'Continue');
}

/** Opens Practice and answers the first questionCount questions correctly. */
async function startPractice(page, questionCount) {
  await openWords(page);
  await pressButton(page, /words to practice/);
  for (const text of FIRST_LESSON_WORDS.slice(0, questionCount)) {
    await checkAnswer(page, text);
    await pressButton(page, 'Continue');
  }
}

const createPracticeScene = (name, questionCount, prepare) => ({
  name: `words-practice-${name}`,
  query: {scenario: 'finishedLesson', tier: 'free'},
  async prepare(page) {
    await startPractice(page, questionCount);
    await prepare?.(page);
  },
});

export const scenes = [
  {name: 'words-empty', query: {scenario: 'newLearner'}, prepare: openWords},
  {
    name: 'words-list',
    query: {scenario: 'history'},
    async prepare(page) {
      await openWords(page);
      await pressButton(page, /^balance /);
    },
  },
  {
    name: 'words-longest',
    query: {scenario: 'finishedLesson', lessonId: 'design-c1-5'},
    async prepare(page) {
      await openWords(page);
      await pressButton(page, /^discoverability /);
    },
  },
  {
    name: 'words-search',
    query: {scenario: 'history'},
    prepare: page => searchWords(page, 'pay'),
  },
  {
    name: 'words-no-match',
    query: {scenario: 'history'},
    prepare: page => searchWords(page, 'zzz'),
  },
  createPracticeScene('audio', 0),
  createPracticeScene('definition-hint', 1, page => pressButton(page, 'Hint')),
  createPracticeScene('gap', 2),
  createPracticeScene('right', 0, page => checkAnswer(page, 'budget')),
  createPracticeScene('wrong', 2, page => checkAnswer(page, 'spand')),
  createPracticeScene('synonym', 2, page => checkAnswer(page, 'pay')),
  createPracticeScene('retry', 4, skipQuestion),
  createPracticeScene('summary-missed', 4, async page => {
    await skipQuestion(page);
    await skipQuestion(page);
  }),
  createPracticeScene('summary', 5),
  {
    name: 'words-practice-summary-more',
    query: {scenario: 'history'},
    async prepare(page) {
      // After a break, more words are due than one round holds.
      await page.clock.setSystemTime(dayjs().add(3, 'week').toDate());
      await page.reload();
      await startPractice(page, 0);
      for (let index = 0; index < MISSED_ROUND_QUESTION_COUNT; index += 1) {
        await skipQuestion(page);
      }
      await page.getByText(/^Practice \d+ more words$/).waitFor();
    },
  },
  createPracticeScene('done', 5, page => pressButton(page, 'Done')),
];
