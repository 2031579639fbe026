import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startTestServer} from '../../dev/server/startTestServer.js';
import {
  CALL_QUERY,
  CHAT_QUERY,
  openCase,
  sendMessage,
  setDevServerState,
  speakTurn,
  startSession,
  waitForText,
} from './support/coachActions.js';
import {pressButton, pressControl} from './support/pageActions.js';
import {startPreviewBrowser} from './support/previewBrowser.js';

let coachServer;
let previewBrowser;

before(async () => {
  coachServer = await startTestServer();
  previewBrowser = await startPreviewBrowser();
});

after(async () => {
  await previewBrowser?.close();
  await coachServer?.close();
});

async function openHome(context, query) {
  const openedPage = await previewBrowser.openPage({
    query: {...query, coachUrl: coachServer.url},
  });
  context.after(() => openedPage.page.close());
  await openedPage.page.getByRole('button').first().waitFor();
  return openedPage;
}

function waitForScore(page) {
  return page.getByRole('img', {name: 'Score: 82 out of 100'}).waitFor();
}

function fetchUsage(page) {
  return page.evaluate(async () => {
    const {billing, coachClient} = globalThis.devTools.services;
    return coachClient.fetchUsage({proof: await billing.getPurchaseProof()});
  });
}

test('a chat uses one chat and keeps its Result after a reload', async context => {
  const {page, consoleErrors} = await openHome(context, CHAT_QUERY);
  await startSession(page);
  await waitForText(page, 'Turn 1 of 12');

  await sendMessage(page, 'No. We need save money.');
  await pressButton(page, 'End');
  await waitForScore(page);
  await page.reload();
  await openCase(page);

  await page
    .getByRole('img', {name: 'We need to (right) save money'})
    .waitFor();
  assert.equal((await fetchUsage(page)).chatsUsed, 1);
  assert.deepEqual(consoleErrors, []);
});

test('a call with a push-to-talk turn and an automatic turn is scored', async context => {
  const {page, consoleErrors} = await openHome(context, CALL_QUERY);
  await startSession(page);

  await speakTurn(page);
  await pressControl(page, 'switch', 'Auto-turn');
  await page.getByText(/^It depend of the team/).waitFor();
  await pressButton(page, 'Hang up');

  await waitForScore(page);
  await page
    .getByRole('img', {name: 'It depends (right) on (right) the team'})
    .waitFor();
  assert.deepEqual(consoleErrors, []);
});

test('a dropped call resumes with its transcript', async context => {
  const {page, consoleErrors} = await openHome(context, CALL_QUERY);
  await startSession(page);
  await speakTurn(page);

  await setDevServerState(page, coachServer.url, 'simulation', {
    isDropping: true,
  });
  await waitForText(page, 'Your conversation is saved. This retry is free.');
  await setDevServerState(page, coachServer.url, 'simulation', {
    isDropping: false,
  });
  await pressButton(page, 'Retry');
  await waitForText(page, 'Your turn');
  await pressButton(page, 'Hang up');

  await page
    .getByRole('img', {name: 'I want to (right) discuss the plan'})
    .waitFor();
  assert.deepEqual(consoleErrors, []);
});

test('the server ends and scores a call when the minutes run out', async context => {
  const {page, consoleErrors} = await openHome(context, CALL_QUERY);
  await setDevServerState(page, coachServer.url, 'usage', {minutesUsed: 59.9});
  await startSession(page);

  await pressControl(page, 'switch', 'Auto-turn');

  await waitForText(page, 'The call ended because you used all your minutes');
  await waitForScore(page);
  assert.deepEqual(consoleErrors, []);
});
