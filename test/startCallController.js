import {createCallController} from '../src/features/coach/call/createCallController.js';
import {createTestServices} from './createTestServices.js';
import {loadStore} from './loadStore.js';

const CASE_ID = 'finance-a1-2.coach';

beforeEach(() => jest.useFakeTimers());

export function advanceTime(milliseconds) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

export async function startCall(services = createTestServices()) {
  const store = await loadStore(services.storage);
  const controller = createCallController({
    services,
    store,
    caseId: CASE_ID,
    onAudioFrame: () => {},
  });
  await Promise.race([controller.startCall(), advanceTime(0)]);
  return {
    ...services,
    controller,
    server: services.coachClient.calls[0],
    getCall: controller.callStore.getState,
    getSession: () => store.getState().coachSessionsByCaseId[CASE_ID],
  };
}

/** Starts a call and plays the character's first message to its end. */
export async function startLearnerTurn() {
  const context = await startCall();
  context.server.emitReply('Good morning!');
  await advanceTime(0);
  context.audioPlayer.stop();
  return context;
}

export async function speakTurn(controller) {
  controller.pressTalk();
  await advanceTime(500);
  controller.releaseTalk();
  await advanceTime(200);
}
