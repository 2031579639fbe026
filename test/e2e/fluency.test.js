import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {hearSpeech, pressButton, pressControl} from './support/pageActions.js';
import {startPreviewBrowser} from './support/previewBrowser.js';

const STORY = 'yesterday I arrived early and I goed to a meeting';
const MARKED_STORY =
  'yesterday I arrived (right) early and I goed (wrong) to a meeting';

let previewBrowser;
before(async () => {
  previewBrowser = await startPreviewBrowser();
});
after(() => previewBrowser.close());

async function startOfflineSession() {
  const openedPage = await previewBrowser.openPage({
    query: {scenario: 'newLearner', network: 'offline'},
  });
  const {page} = openedPage;
  await pressControl(page, 'tab', 'Fluency Lab');
  await pressControl(page, 'radio', 'Past simple');
  await pressButton(page, 'Start speaking');
  return openedPage;
}

test('an offline session ends after a minute with its verbs marked', async () => {
  const {page, consoleErrors} = await startOfflineSession();
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await hearSpeech(page, STORY);
  await page.getByText(STORY).waitFor();

  await page.clock.setSystemTime(Date.now() + 60 * 1000);

  await page.getByRole('heading', {name: '1 of 2 verbs right'}).waitFor();
  await page.getByRole('img', {name: MARKED_STORY}).waitFor();
  assert.deepEqual(requestUrls, []);
  assert.deepEqual(consoleErrors, []);
});

test('a session that is stopped early reopens after a reload', async () => {
  const {page, consoleErrors} = await startOfflineSession();
  await hearSpeech(page, STORY);
  await pressButton(page, 'I’m done');
  await pressButton(page, 'Try another prompt');
  await page
    .getByText('What happened on the first day of your first job?')
    .waitFor();

  await page.reload();
  await pressControl(page, 'tab', 'Fluency Lab');
  await pressButton(page, /^Past simple · Today.*1\/2 verbs right$/);

  await page.getByRole('img', {name: MARKED_STORY}).waitFor();
  assert.deepEqual(consoleErrors, []);
});
