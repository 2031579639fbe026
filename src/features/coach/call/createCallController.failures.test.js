import {createTestServices} from '../../../../test/createTestServices.js';
import {
  advanceTime,
  speakTurn,
  startCall,
  startLearnerTurn,
} from '../../../../test/startCallController.js';

test('a retry after a dropped socket resumes the session with its turns', async () => {
  const {controller, server, coachClient, getSession} =
    await startLearnerTurn();
  const {id, turns} = getSession();
  server.dropConnection();
  expect(getSession().state).toBe('failed');

  controller.retryCall();
  await advanceTime(0);

  expect(coachClient.getRequests('openCall')[1][0].id).toBe(id);
  expect(coachClient.calls[1].connection.startSession).toHaveBeenCalledWith({
    turns,
    sampleRate: 16000,
    turnMode: 'pushToTalk',
  });
});

test('connecting waits for the server to release a dropped call', async () => {
  const services = createTestServices();
  services.coachClient.failRequests(
    'openCall',
    'call_in_progress',
    'call_in_progress',
  );
  const {coachClient} = await startCall(services);

  await advanceTime(4000);

  expect(coachClient.calls[0].connection.startSession).toHaveBeenCalled();
});

test('a used allowance reports the limit and leaves the case briefed', async () => {
  const services = createTestServices();
  services.coachClient.failRequests('openCall', 'cycle_limit_reached');
  const {getCall, getSession} = await startCall(services);

  await advanceTime(0);

  expect(getCall().problem.kind).toBe('cycleLimit');
  expect(getSession().state).toBe('briefed');
});

test('15 s without a reply is slow, although usage messages arrive', async () => {
  const {controller, getCall} = await startLearnerTurn();
  await speakTurn(controller);

  await advanceTime(15 * 1000);

  expect(getCall().problem).toEqual({kind: 'slow'});
});

test('a learner who waits before speaking is not told that the call is slow', async () => {
  const {getCall} = await startLearnerTurn();

  await advanceTime(30 * 1000);

  expect(getCall().problem).toBeNull();
});

test('a microphone that cannot start fails the call', async () => {
  const {controller, server, microphone, getCall} = await startLearnerTurn();
  microphone.startCapture = () =>
    Promise.reject(new Error('Microphone is busy'));

  controller.pressTalk();
  await advanceTime(0);

  expect(getCall().problem).toEqual({kind: 'interrupted'});
  expect(server.isClosed()).toBe(true);
});
