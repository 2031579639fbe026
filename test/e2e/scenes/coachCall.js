import {
  CALL_QUERY,
  dispatchBackAction,
  holdToTalk,
  openCase,
  setDevServerState,
  speakTurn,
  startSession,
  waitForText,
} from '../support/coachActions.js';
import {pressButton, pressControl} from '../support/pageActions.js';

async function playCall(page) {
  await startSession(page);
  await speakTurn(page);
}

const createCallScene = (name, prepare, query) => ({
  name: `coach-${name}`,
  query: {...CALL_QUERY, ...query},
  prepare,
});

export const scenes = [
  createCallScene('brief-call', openCase),
  createCallScene('brief-microphone-denied', startSession, {
    permission: 'denied',
  }),
  createCallScene('brief-silent-call', async page => {
    await startSession(page);
    await waitForText(page, 'Your turn');
    await pressButton(page, 'Hang up');
    await waitForText(page, 'No score this time');
  }),
  createCallScene('call-connecting', async (page, {coachUrl}) => {
    await setDevServerState(page, coachUrl, 'simulation', {delayMs: 12000});
    await startSession(page);
  }),
  createCallScene('call', playCall),
  createCallScene('call-auto-turn', async page => {
    await startSession(page);
    await waitForText(page, 'Your turn');
    await pressControl(page, 'switch', 'Auto-turn');
  }),
  createCallScene('call-no-speech', async page => {
    await startSession(page);
    // A capture that delivers no frames.
    await page.evaluate(() => {
      globalThis.devTools.services.microphone.startCapture = async () => {};
    });
    await holdToTalk(page);
    await page.mouse.up();
    await waitForText(page, 'Hold the button while you speak.');
  }),
  createCallScene('call-case', async page => {
    await startSession(page);
    await pressButton(page, 'Show the case');
  }),
  createCallScene('call-hang-up', async page => {
    await playCall(page);
    await dispatchBackAction(page.getByRole('button', {name: 'Hang up'}));
    await waitForText(page, 'End the call?');
  }),
  createCallScene('call-last-minute', async (page, {coachUrl}) => {
    await setDevServerState(page, coachUrl, 'usage', {minutesUsed: 59});
    await playCall(page);
    await holdToTalk(page);
  }),
  createCallScene('call-failed', async (page, {coachUrl}) => {
    await playCall(page);
    await setDevServerState(page, coachUrl, 'simulation', {isDropping: true});
    await waitForText(page, 'We can’t reach your coach');
  }),
];
