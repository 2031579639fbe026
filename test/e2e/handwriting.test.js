import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {pressButton, pressControl} from './support/pageActions.js';
import {getCanvas, writeByHand} from './support/penActions.js';
import {startPreviewBrowser} from './support/previewBrowser.js';

const WORD = 'Write the word';

let previewBrowser;
before(async () => {
  previewBrowser = await startPreviewBrowser();
});
after(() => previewBrowser.close());

async function openWordIntro() {
  const openedPage = await previewBrowser.openPage({
    query: {scenario: 'newLearner'},
    device: 'tablet',
  });
  await pressButton(openedPage.page, 'Start lesson');
  return openedPage;
}

function countStrokes(page) {
  return getCanvas(page, WORD).locator('path[d^="M"]').count();
}

test('a word written with a pen appears on the handwriting chart', async () => {
  const {page, consoleErrors} = await openWordIntro();

  await writeByHand(page, WORD, 'budjet');
  await page.getByText('budjet', {exact: true}).waitFor();
  await writeByHand(page, 'Write a synonym', 'funds');
  await pressButton(page, 'Check');
  await page.getByText('The spelling is “budget”.').waitFor();
  await pressButton(page, 'Close lesson');
  await pressControl(page, 'tab', 'Progress');

  await page
    .getByRole('img', {name: /^Handwriting\. Week of \w+ \d+: 83%\.$/})
    .waitFor();
  assert.deepEqual(consoleErrors, []);
});

test('once a pen has written, another pointer leaves no stroke', async () => {
  const {page, consoleErrors} = await openWordIntro();
  await writeByHand(page, WORD, 'bud');
  await page.getByText('bud', {exact: true}).waitFor();

  await writeByHand(page, WORD, 'palm', 'mouse');
  await writeByHand(page, WORD, 'budjet');
  await page.getByText('budjet', {exact: true}).waitFor();

  assert.equal(await countStrokes(page), 2);
  assert.deepEqual(consoleErrors, []);
});

test('a stroke is visible before the pointer lifts', async () => {
  const {page, consoleErrors} = await openWordIntro();
  const canvas = getCanvas(page, WORD);

  await canvas.hover({position: {x: 40, y: 40}});
  await page.mouse.down();
  await canvas.hover({position: {x: 140, y: 60}});

  await canvas.locator('path[d^="M"]').waitFor();
  assert.deepEqual(consoleErrors, []);
});
