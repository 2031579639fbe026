import {enterText, pressButton, pressControl} from '../support/pageActions.js';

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
