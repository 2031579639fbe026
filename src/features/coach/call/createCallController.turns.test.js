import {
  advanceTime,
  speakTurn,
  startCall,
  startLearnerTurn,
} from '../../../../test/startCallController.js';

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
