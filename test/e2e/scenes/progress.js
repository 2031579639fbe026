import {pressButton, pressControl} from '../support/pageActions.js';

function openProgress(page) {
  return pressControl(page, 'tab', 'Progress');
}

async function showChart(page) {
  await openProgress(page);
  await page
    .getByRole('img', {name: /^(Handwriting|Spelling accuracy)/})
    .scrollIntoViewIfNeeded();
}

async function openAchievement(page, name) {
  await openProgress(page);
  await pressButton(page, name);
}

export const scenes = [
  {
    name: 'progress-first-day',
    query: {scenario: 'newLearner'},
    prepare: openProgress,
  },
  {
    name: 'progress-first-day-chart',
    query: {scenario: 'newLearner'},
    prepare: showChart,
  },
  {
    name: 'progress-history',
    query: {scenario: 'history'},
    prepare: openProgress,
  },
  {
    name: 'progress-previous-month',
    query: {scenario: 'history'},
    async prepare(page) {
      await openProgress(page);
      await pressButton(page, 'Previous month');
    },
  },
  {name: 'progress-chart', query: {scenario: 'history'}, prepare: showChart},
  {
    name: 'progress-achievement-locked',
    query: {scenario: 'history'},
    prepare: page => openAchievement(page, /^100 words/),
  },
  {
    name: 'progress-achievement-unlocked',
    query: {scenario: 'history'},
    prepare: page => openAchievement(page, /^7-day streak/),
  },
  {
    name: 'progress-celebration',
    query: {scenario: 'history'},
    async prepare(page) {
      // Today's six minutes meet a goal of five.
      await pressControl(page, 'tab', 'Settings');
      await pressControl(page, 'radio', /^5 min/);
      await page.getByText('Daily goal met!').waitFor();
    },
  },
];
