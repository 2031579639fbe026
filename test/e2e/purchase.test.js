import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import lesson from '../../content/lessons/finance/a2-1.json' with {type: 'json'};
import {pressButton, pressControl} from './support/pageActions.js';
import {startPreviewBrowser} from './support/previewBrowser.js';

let previewBrowser;

before(async () => {
  previewBrowser = await startPreviewBrowser();
});

after(() => previewBrowser.close());

async function buyProFromLockedLesson() {
  const openedPage = await previewBrowser.openPage({
    query: {scenario: 'newLearner'},
  });
  const {page} = openedPage;
  await pressButton(page, new RegExp(`^${lesson.title}, .*, A2, Locked$`));
  await pressControl(page, 'radio', 'Monthly');
  await pressControl(page, 'radio', /^Pro, \$7\.99 a month/);
  await pressButton(page, 'Get Pro');
  await pressButton(page, 'Continue');
  await page.getByRole('button', {name: 'Repeat this step'}).waitFor();
  return openedPage;
}

test('a purchase from a locked lesson opens that lesson', async () => {
  const {page, consoleErrors} = await buyProFromLockedLesson();

  await page
    .getByText(lesson.words[0].text, {exact: true})
    .filter({visible: true})
    .first()
    .waitFor();

  assert.deepEqual(consoleErrors, []);
});

test('the lesson stays unlocked after an offline restart', async () => {
  const {page, consoleErrors} = await buyProFromLockedLesson();

  await page.goto(`${page.url()}&network=offline`);
  await pressButton(page, new RegExp(`${lesson.title}, .*, A2`));

  await page.getByRole('button', {name: 'Repeat this step'}).waitFor();
  assert.deepEqual(consoleErrors, []);
});
