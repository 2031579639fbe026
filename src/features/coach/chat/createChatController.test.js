import {createTestServices} from '../../../../test/createTestServices.js';
import {CHAT_REPLY} from '../../../../test/fakes/FakeCoachClient.js';
import {loadStore} from '../../../../test/loadStore.js';
import {createChatController} from './createChatController.js';

const CASE_ID = 'finance-a1-1.coach';
const MESSAGE = 'We need to save money.';

const advanceTime = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

beforeEach(() => jest.useFakeTimers());

async function startChat(services = createTestServices()) {
  const store = await loadStore(services.storage);
  const controller = createChatController({services, store, caseId: CASE_ID});
  controller.startChat();
  await advanceTime(0);
  const getSession = () => store.getState().coachSessionsByCaseId[CASE_ID];
  return {
    services,
    store,
    controller,
    getSession,
    coachClient: services.coachClient,
    getTexts: () =>
      getSession()
        .turns.map(turn => turn.text)
        .slice(1),
    async sendMessage(text = MESSAGE) {
      store.getState().setCoachDraft(CASE_ID, text);
      controller.sendDraft();
      await advanceTime(0);
    },
    async retryRequest() {
      controller.retryRequest();
      await advanceTime(0);
    },
  };
}

test('a blank draft sends no request', async () => {
  const {coachClient, sendMessage} = await startChat();

  await sendMessage(' \n ');

  expect(coachClient.getRequests('sendChatTurn')).toEqual([]);
});

test('a message typed while a reply is pending stays a draft', async () => {
  const {coachClient, getSession, sendMessage} = await startChat();
  coachClient.setDelay(1000);
  await sendMessage();

  await sendMessage('Second message');

  expect(coachClient.getRequests('sendChatTurn')).toHaveLength(1);
  expect(getSession().draftText).toBe('Second message');
});

test.each(['unreachable', 'model_unavailable'])(
  'the error %s fails the session and keeps the message',
  async code => {
    const {coachClient, getSession, getTexts, sendMessage} = await startChat();
    coachClient.failRequests('sendChatTurn', code);

    await sendMessage();

    expect(getSession().state).toBe('failed');
    expect(getTexts()).toEqual([MESSAGE]);
  },
);

test('the retry of a failed turn resends it with retryCount 1', async () => {
  const {coachClient, getTexts, sendMessage, retryRequest} = await startChat();
  coachClient.failRequests('sendChatTurn', 'unreachable');
  await sendMessage();

  await retryRequest();

  expect(coachClient.getRequests('sendChatTurn')[1][0].retryCount).toBe(1);
  expect(getTexts()).toEqual([MESSAGE, CHAT_REPLY]);
});

test('resending a throttled turn counts no retry', async () => {
  const {coachClient, getSession, sendMessage, retryRequest} =
    await startChat();
  coachClient.failRequests('sendChatTurn', 'rate_limited');
  await sendMessage();

  await retryRequest();

  expect(getSession()).toMatchObject({state: 'active', retryCount: 0});
});

test('the late reply to a resent request is ignored', async () => {
  const {coachClient, getTexts, sendMessage, retryRequest} = await startChat();
  coachClient.setDelay(20 * 1000);
  await sendMessage();
  await advanceTime(15 * 1000);

  await retryRequest();
  await advanceTime(30 * 1000);

  expect(getTexts()).toEqual([MESSAGE, CHAT_REPLY]);
});

test('a message without a reply is resent after a restart', async () => {
  const {services, coachClient, controller, sendMessage} = await startChat();
  coachClient.setDelay(1000);
  await sendMessage();
  controller.cancelRequest();
  coachClient.setDelay(0);

  const {getTexts} = await startChat(services);

  expect(getTexts()).toEqual([MESSAGE, CHAT_REPLY]);
});

test('the twelfth turn finishes the session and the bonus', async () => {
  const {store, getSession, sendMessage} = await startChat();

  for (let turnIndex = 0; turnIndex < 12; turnIndex += 1) {
    await sendMessage();
  }

  expect(getSession()).toMatchObject({state: 'finished', score: 82});
  expect(store.getState().lessonsById['finance-a1-1'].progress.bonusState).toBe(
    'done',
  );
});

test('ending without a learner turn asks the server to refund the chat', async () => {
  const {coachClient, controller} = await startChat();
  const onEnded = jest.fn();

  controller.endChat(onEnded);
  await advanceTime(0);

  expect(coachClient.getRequests('requestResult')).toHaveLength(1);
  expect(onEnded).toHaveBeenCalledWith({hasResult: false});
});
