import {createTestServices} from '../../../../test/createTestServices.js';
import {loadStore} from '../../../../test/loadStore.js';
import {getReopenStatus} from '../../../domain/coachSession.js';
import {createCallController} from './createCallController.js';

const CASE_ID = 'finance-a1-2.coach';

const advanceTime = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

beforeEach(() => jest.useFakeTimers());

async function startCall(services = createTestServices()) {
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
async function startLearnerTurn() {
  const context = await startCall();
  context.server.emitReply('Good morning!');
  await advanceTime(0);
  context.audioPlayer.stop();
  return context;
}

async function speakTurn(controller) {
  controller.pressTalk();
  await advanceTime(500);
  controller.releaseTalk();
  await advanceTime(200);
}

describe('turns', () => {
  test('a segment plays as a data URI before the reply is complete', async () => {
    const {server, audioPlayer} = await startCall();

    server.emitSegment('Good morning!');
    await advanceTime(0);

    expect(audioPlayer.playedClips.map(clip => clip.source)).toEqual([
      {uri: 'data:audio/wav;base64,UklGRg=='},
    ]);
  });

  test('a gap between two segments does not end the character’s turn', async () => {
    const {server, audioPlayer, getCall} = await startCall();
    server.emitSegment('Good morning!');
    await advanceTime(0);

    audioPlayer.stop();

    expect(getCall().phase).toBe('speaking');
  });

  test('a clip that cannot be played does not block the learner', async () => {
    const {server, audioPlayer, getCall} = await startCall();
    audioPlayer.enqueue = () => {};

    server.emitReply('Good morning!');
    await advanceTime(0);

    expect(getCall().phase).toBe('ready');
  });

  test('push-to-talk sends audio until one frame after the release', async () => {
    const {controller, server, microphone} = await startLearnerTurn();

    await speakTurn(controller);
    await advanceTime(1000);

    expect(server.connection.sendAudio).toHaveBeenCalledTimes(6);
    expect(server.connection.endTurn).toHaveBeenCalledTimes(1);
    expect(microphone.isCapturing()).toBe(false);
  });

  test('a reply plays only after the capture has stopped', async () => {
    const {controller, server, microphone, audioPlayer} =
      await startLearnerTurn();
    microphone.stopCapture = () =>
      new Promise(resolve => setTimeout(resolve, 1000));
    await speakTurn(controller);

    server.emitReply('I need ninety.');
    await advanceTime(0);
    expect(audioPlayer.playedClips).toHaveLength(1);

    await advanceTime(1000);
    expect(audioPlayer.playedClips).toHaveLength(2);
  });

  test('a turn without speech shows a hint and allows another', async () => {
    const {controller, server, getCall} = await startLearnerTurn();
    await speakTurn(controller);

    server.emit('error', {code: 'no_speech'});

    expect(getCall()).toMatchObject({phase: 'ready', hint: 'noSpeech'});
  });

  test('auto-turn captures only between the end of playback and the transcript', async () => {
    const {controller, server, microphone, audioPlayer} = await startCall();
    controller.setTurnMode('autoTurn');
    server.emitReply('Good morning!');
    await advanceTime(0);
    expect(microphone.isCapturing()).toBe(false);

    audioPlayer.stop();
    expect(microphone.isCapturing()).toBe(true);

    server.emit('userTranscript', {text: 'Hello.'});
    expect(microphone.isCapturing()).toBe(false);
  });

  test('an interrupt stops playback, aborts the reply and drops its late segments', async () => {
    const {controller, server, audioPlayer, getCall} = await startCall();
    server.emitSegment('Good morning!');
    await advanceTime(0);

    controller.pressTalk();
    server.emitReply('I need cups.');
    await advanceTime(0);

    expect(server.connection.interruptReply).toHaveBeenCalledTimes(1);
    expect(audioPlayer.playbackStore.getState().clipId).toBeNull();
    expect(getCall().phase).toBe('recording');
  });
});

describe('failures', () => {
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
});

describe('ending', () => {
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
});
