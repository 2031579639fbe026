import {createTestServices} from '../../../../test/createTestServices.js';
import {
  advanceTime,
  startCall,
  startLearnerTurn,
} from '../../../../test/startCallController.js';
import {getReopenStatus} from '../../../domain/coachSession.js';

test('words spoken until the hang-up are part of the scored session', async () => {
  const {controller, server, getSession} = await startLearnerTurn();
  controller.pressTalk();
  await advanceTime(3000);

  controller.hangUpCall();
  server.emit('userTranscript', {text: 'Goodbye.'});
  server.endCall('hangUp');

  expect(getSession()).toMatchObject({state: 'finished', secondsUsed: 3});
  expect(getSession().turns.at(-1).text).toBe('Goodbye.');
});

test('hanging up without a learner turn returns the case to briefed', async () => {
  const {controller, server, getSession} = await startLearnerTurn();

  controller.hangUpCall();
  server.endCall('hangUp');

  expect(getSession()).toMatchObject({state: 'briefed', turns: []});
});

test('hanging up while connecting starts no session', async () => {
  const services = createTestServices();
  services.coachClient.setDelay(1000);
  const {controller, coachClient, getSession} = await startCall(services);

  controller.hangUpCall();
  await advanceTime(1000);

  expect(coachClient.calls[0].connection.startSession).not.toHaveBeenCalled();
  expect(getReopenStatus(getSession())).toBe('briefed');
});

test('a socket that closes after the hang-up keeps the seconds used', async () => {
  const {controller, server, getSession} = await startLearnerTurn();
  await advanceTime(3000);
  controller.hangUpCall();

  server.dropConnection();

  expect(getSession().secondsUsed).toBe(3);
});

test('an evaluation error leaves the session unscored and not failed', async () => {
  const {controller, server, getSession} = await startLearnerTurn();
  server.emit('userTranscript', {text: 'Hello.'});
  controller.hangUpCall();

  server.emit('error', {code: 'evaluation_failed'});

  expect(getReopenStatus(getSession())).toBe('unscored');
});
