import assert from 'node:assert/strict';
import {enterText, pressButton} from './pageActions.js';

export const CHAT_QUERY = {
  scenario: 'finishedLesson',
  lessonId: 'finance-a1-1',
};
export const CALL_QUERY = {
  scenario: 'finishedLesson',
  lessonId: 'finance-a1-2',
};

// The fake microphone's tone counts as speech from 0.2 s.
const UTTERANCE_SECONDS = 2;

export function waitForText(page, text) {
  return page.getByText(text, {exact: true}).waitFor();
}

/** Posts body to the dev server's "simulation" or "usage" route for the page's learner. */
export async function setDevServerState(page, coachUrl, resource, body) {
  const {token} = await page.evaluate(() =>
    globalThis.devTools.services.billing.getPurchaseProof(),
  );
  const subscriberId = token.split(':').at(-1);
  const response = await fetch(
    `${coachUrl}/dev/subscribers/${subscriberId}/${resource}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  assert.ok(response.ok, `Setting ${resource} returned ${response.status}`);
}

/** Opens the bonus step of the scenario's finished lesson from Home. */
export async function openCase(page) {
  await pressButton(page, /, Finished · /);
  await pressButton(page, /^(Do bonus|See bonus result)/);
}

export async function startSession(page) {
  await openCase(page);
  await pressButton(page, 'Start');
  await pressButton(page, 'Agree and start');
}

function getReplies(page) {
  return page.getByRole('group', {name: /^(?!You:)\w+: /});
}

/** Sends text, and resolves when the reply is on the screen. */
export async function sendMessage(page, text) {
  const replyCount = await getReplies(page).count();
  await enterText(page, 'Write your reply', text);
  await pressButton(page, 'Send');
  await getReplies(page).nth(replyCount).waitFor();
}

/** Presses the talk button at the learner's turn, and leaves it pressed. */
export async function holdToTalk(page) {
  await waitForText(page, 'Your turn');
  await page.getByRole('button', {name: 'Hold to talk'}).hover();
  await page.mouse.down();
  await waitForText(page, 'Listening to you…');
}

/** Speaks one push-to-talk turn, and resolves when the character answers. */
export async function speakTurn(page) {
  await holdToTalk(page);
  const replyCount = await getReplies(page).count();
  const duration = page.getByText(/^\d\d:\d\d$/);
  for (let second = 0; second < UTTERANCE_SECONDS; second += 1) {
    await duration.filter({hasNotText: await duration.textContent()}).waitFor();
  }
  await page.mouse.up();
  await getReplies(page).nth(replyCount).waitFor();
}

/**
 * Calls goBack on the screen that contains locator, as Android's back button does.
 * The preview has no such button, so navigation is read from the screen's React props.
 */
export function dispatchBackAction(locator) {
  return locator.evaluate(element => {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    let fiber = element[fiberKey];
    while (!fiber.memoizedProps?.navigation) {
      fiber = fiber.return;
    }
    fiber.memoizedProps.navigation.goBack();
  });
}
