import {LESSONS_PER_LEVEL, LEVELS} from '../../../src/course/fields.js';
import {enterText, pressButton, pressControl} from '../support/pageActions.js';

const FINANCE_LESSON_IDS = LEVELS.flatMap(level =>
  Array.from(
    {length: LESSONS_PER_LEVEL},
    (_, index) => `finance-${level.toLowerCase()}-${index + 1}`,
  ),
);

/** Stores a copy of the first lesson's finished record for every lesson of the field. */
async function finishField(page) {
  await page.evaluate(async ([sourceId, ...lessonIds]) => {
    const {storage} = globalThis.devTools.services;
    const getKey = lessonId => `deskspeak:lessonsById:${lessonId}`;
    const json = await storage.getItem(getKey(sourceId));
    await storage.multiSet(
      lessonIds.map(id => [getKey(id), json.replaceAll(sourceId, id)]),
    );
  }, FINANCE_LESSON_IDS);
  await page.reload();
  await page.getByText('You finished this field').waitFor();
}

async function searchLessons(page, text) {
  await pressButton(page, 'Search lessons');
  await enterText(page, 'Search all lessons', text);
}

export const scenes = [
  {
    name: 'onboarding-field',
    query: {scenario: 'freshInstall'},
    prepare: page => pressControl(page, 'radio', 'Finance'),
  },
  {
    name: 'onboarding-goal',
    query: {scenario: 'freshInstall'},
    async prepare(page) {
      await pressControl(page, 'radio', 'Finance');
      await pressButton(page, 'Continue');
    },
  },
  {name: 'home-new-learner', query: {scenario: 'newLearner'}},
  {name: 'home-history', query: {scenario: 'history'}},
  {
    name: 'home-field-finished',
    query: {scenario: 'finishedLesson'},
    prepare: finishField,
  },
  {
    name: 'home-locked-level',
    query: {scenario: 'midLesson', lessonId: 'project-management-a1-1'},
    prepare: page => pressControl(page, 'radio', 'Level C2'),
  },
  {
    name: 'home-field-sheet',
    query: {scenario: 'history'},
    prepare: page => pressButton(page, /change field/),
  },
  {
    name: 'home-field-sheet-long-name',
    query: {scenario: 'history'},
    async prepare(page) {
      await pressButton(page, /change field/);
      await page
        .getByRole('radio', {name: /Entrepreneurship/})
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'home-bonus-menu',
    query: {scenario: 'finishedLesson'},
    prepare: page => pressButton(page, /Talk about a budget, /),
  },
  {
    name: 'search-ideas',
    query: {scenario: 'newLearner'},
    prepare: page => searchLessons(page, ''),
  },
  {
    name: 'search-results',
    query: {scenario: 'newLearner'},
    prepare: page => searchLessons(page, 'client call'),
  },
  {
    name: 'search-no-match',
    query: {scenario: 'newLearner'},
    prepare: page => searchLessons(page, 'zzz'),
  },
];
