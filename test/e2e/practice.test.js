import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {enterText, pressButton, pressControl} from './support/pageActions.js';
import {startPreviewBrowser} from './support/previewBrowser.js';

let previewBrowser;

before(async () => {
  previewBrowser = await startPreviewBrowser();
});

after(() => previewBrowser.close());

async function answerQuestion(page, title, text) {
  await page.getByRole('heading', {name: title}).waitFor();
  await enterText(page, 'Write the word', text);
  await pressButton(page, 'Check');
  await pressButton(page, 'Continue');
}

test('a free learner finishes a practice round offline, and its schedule survives a reload', async () => {
  const {page, consoleErrors} = await previewBrowser.openPage({
    query: {scenario: 'finishedLesson', tier: 'free', network: 'offline'},
  });
  await pressControl(page, 'tab', 'My Words');
  await pressButton(page, /^5 words to practice/);

  await answerQuestion(page, 'Listen, then write it', 'budget');
  await answerQuestion(page, 'Which word is this?', 'cost');
  await answerQuestion(page, 'Write the missing word', 'spand');
  await answerQuestion(page, 'Listen, then write it', 'Save');
  await answerQuestion(page, 'Which word is this?', 'cheap');
  await answerQuestion(page, 'Write the missing word', 'spend');

  await page.getByText('You remembered 4 of 5 words.', {exact: true}).waitFor();
  await pressButton(page, 'Done');
  await page.reload();
  await pressControl(page, 'tab', 'My Words');
  await page.getByText('Your next words are ready tomorrow.').waitFor();
  assert.deepEqual(consoleErrors, []);
});
