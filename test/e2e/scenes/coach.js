import {
  MAX_CHAT_TURN_COUNT,
  MAX_SESSION_EVALUATION_COUNT,
} from '../../../protocol/limits.js';
import {
  CHAT_QUERY,
  openCase,
  sendMessage,
  setDevServerState,
  startSession,
  waitForText,
} from '../support/coachActions.js';
import {enterText, pressButton} from '../support/pageActions.js';

async function startChat(page) {
  await startSession(page);
  await waitForText(page, 'Turn 1 of 12');
}

async function playChat(page) {
  await startChat(page);
  await sendMessage(
    page,
    'No. The hotel is too much expensive for our budget.',
  );
  await sendMessage(page, 'We need save money. The flights cost $900.');
}

async function sendWithFault(page, coachUrl, simulation) {
  await startChat(page);
  await setDevServerState(page, coachUrl, 'simulation', simulation);
  await enterText(page, 'Write your reply', 'No, the cost is very high.');
  await pressButton(page, 'Send');
}

async function openResult(page, heading) {
  await playChat(page);
  await pressButton(page, 'End');
  await waitForText(page, heading);
  await page.getByText(/^New achievement/).waitFor({state: 'detached'});
}

// The scripted model always reports goalReached.
function overrideResult(page, coachUrl, resultFields) {
  return page.route(`${coachUrl}/coach/chat`, async route => {
    const response = await route.fetch();
    const body = await response.json();
    const json = 'score' in body ? {...body, ...resultFields} : body;
    await route.fulfill({response, json});
  });
}

// Evaluations whose responses never reach the app still count toward the limit.
function exhaustEvaluations(page, coachUrl) {
  return page.route(`${coachUrl}/coach/chat`, async route => {
    for (let index = 0; index < MAX_SESSION_EVALUATION_COUNT; index += 1) {
      await route.fetch();
    }
    await route.continue();
  });
}

const createChatScene = (name, prepare, query) => ({
  name: `coach-${name}`,
  query: {...CHAT_QUERY, ...query},
  prepare,
});

export const scenes = [
  createChatScene('brief-chat', openCase),
  createChatScene('brief-upsell', openCase, {tier: 'pro'}),
  createChatScene('brief-offline', openCase, {network: 'offline'}),
  createChatScene('brief-consent', async page => {
    await openCase(page);
    await pressButton(page, 'Start');
  }),
  createChatScene('brief-limit', async (page, {coachUrl}) => {
    await setDevServerState(page, coachUrl, 'usage', {chatsUsed: 40});
    await openCase(page);
    await waitForText(page, 'You used all your chats');
  }),
  createChatScene('brief-failed', async page => {
    await playChat(page);
    await page.reload();
    await openCase(page);
    await waitForText(page, 'Your chat stopped');
  }),
  createChatScene('brief-paused', async page => {
    await playChat(page);
    await pressButton(page, 'Back');
    await openCase(page);
    await waitForText(page, 'End and get my score');
  }),
  createChatScene('chat-connecting', async (page, {coachUrl}) => {
    await setDevServerState(page, coachUrl, 'simulation', {delayMs: 12000});
    await startSession(page);
  }),
  createChatScene('chat', playChat),
  createChatScene('chat-slow', async (page, {coachUrl}) => {
    await sendWithFault(page, coachUrl, {delayMs: 30000});
    await waitForText(page, 'Still connecting…');
  }),
  createChatScene('chat-failed', async (page, {coachUrl}) => {
    await sendWithFault(page, coachUrl, {isRefusing: true});
    await waitForText(page, 'Your coach can’t answer now');
  }),
  createChatScene('chat-offline', async page => {
    await playChat(page);
    await enterText(page, 'Write your reply', 'We can find a cheap hotel.');
    await page.evaluate(() =>
      globalThis.devTools.devStore.setState({isOffline: true}),
    );
  }),
  createChatScene('chat-long-title', startChat, {
    lessonId: 'global-office-a1-1',
  }),
  createChatScene('chat-last-turn', async page => {
    await startChat(page);
    for (let turnIndex = 1; turnIndex < MAX_CHAT_TURN_COUNT; turnIndex += 1) {
      await enterText(page, 'Write your reply', 'We can save money.');
      await pressButton(page, 'Send');
      await waitForText(page, `Turn ${turnIndex + 1} of 12`);
    }
    await enterText(page, 'Write your reply', 'Thank you.');
    await pressButton(page, 'Send');
    await waitForText(page, 'That was your last message.');
  }),
  createChatScene('chat-case', async page => {
    await playChat(page);
    await pressButton(page, 'Show the case');
  }),
  createChatScene('chat-report', async page => {
    await startChat(page);
    await pressButton(page, 'Report this message');
  }),
  createChatScene('chat-report-sent', async page => {
    await startChat(page);
    await pressButton(page, 'Report this message');
    await pressButton(page, 'Send report');
    await waitForText(page, 'Thanks. We got your report.');
  }),
  createChatScene('chat-report-failed', async (page, {coachUrl}) => {
    await page.route(`${coachUrl}/coach/report`, route => route.abort());
    await startChat(page);
    await pressButton(page, 'Report this message');
    await pressButton(page, 'Send report');
    await waitForText(page, 'The report was not sent');
  }),
  createChatScene('chat-unsent', async page => {
    await startChat(page);
    await enterText(page, 'Write your reply', 'We can find a cheap hotel.');
    await pressButton(page, 'End');
  }),
  createChatScene('result-scoring', async (page, {coachUrl}) => {
    await playChat(page);
    await setDevServerState(page, coachUrl, 'simulation', {delayMs: 12000});
    await pressButton(page, 'End');
  }),
  createChatScene('result-scoring-failed', async (page, {coachUrl}) => {
    await playChat(page);
    await setDevServerState(page, coachUrl, 'simulation', {
      isEvaluationFailing: true,
    });
    await pressButton(page, 'End');
    await waitForText(page, 'No score yet');
  }),
  createChatScene('result-scoring-exhausted', async (page, {coachUrl}) => {
    await playChat(page);
    await exhaustEvaluations(page, coachUrl);
    await pressButton(page, 'End');
    await waitForText(page, 'We can’t score this conversation');
  }),
  createChatScene('result', page => openResult(page, 'You reached your goal')),
  createChatScene('result-achievement', async page => {
    await playChat(page);
    await pressButton(page, 'End');
    await page.getByText(/^New achievement/).waitFor();
  }),
  createChatScene('result-goal-missed', async (page, {coachUrl}) => {
    await overrideResult(page, coachUrl, {score: 54, goalReached: false});
    await openResult(page, 'Good practice');
  }),
  createChatScene('result-no-corrections', async page => {
    await startChat(page);
    await sendMessage(
      page,
      'Thanks for asking. We spend more than the budget.',
    );
    await pressButton(page, 'End');
    await waitForText(page, 'No corrections');
    await pressButton(page, /^Your chat with/);
  }),
];
