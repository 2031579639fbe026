import {
  createAudioPlayer as createNativePlayer,
  setAudioModeAsync,
} from 'expo-audio';
import {Platform} from 'react-native';
import {createAudioPlayer} from './audioPlayer.js';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

jest.useFakeTimers();

const buildClip = id => ({id, getSource: () => `${id}.mp3`});

function setUpPlayer() {
  const nativePlayer = {
    addListener: jest.fn(),
    pause: jest.fn(),
    play: jest.fn(),
    replace: jest.fn(),
    setPlaybackRate: jest.fn(),
  };
  createNativePlayer.mockClear().mockReturnValue(nativePlayer);
  const audioPlayer = createAudioPlayer();
  const [[, emitStatus]] = nativePlayer.addListener.mock.calls;
  return {
    audioPlayer,
    nativePlayer,
    emitStatus,
    getClipId: () => audioPlayer.playbackStore.getState().clipId,
  };
}

test('fifty clips share one native player that keeps the audio session active', () => {
  const {audioPlayer} = setUpPlayer();

  for (let index = 0; index < 50; index += 1) {
    audioPlayer.play([buildClip(`clip-${index}`)]);
  }

  expect(createNativePlayer.mock.calls).toEqual([
    [null, {keepAudioSessionActive: true}],
  ]);
});

test('the launch overrides the silent switch on iOS and sets no mode on Android', () => {
  const expectedCalls = Platform.select({
    ios: [[expect.objectContaining({playsInSilentMode: true})]],
    android: [],
  });
  setAudioModeAsync.mockClear();

  setUpPlayer();

  expect(setAudioModeAsync.mock.calls).toEqual(expectedCalls);
});

test('slow playback corrects the pitch', () => {
  const {audioPlayer, nativePlayer} = setUpPlayer();

  audioPlayer.play([buildClip('word')], {rate: 0.75});

  expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
  expect(nativePlayer.shouldCorrectPitch).toBe(true);
});

test('a replay loads the finished clip from its start', () => {
  const {audioPlayer, nativePlayer, emitStatus} = setUpPlayer();
  audioPlayer.play([buildClip('word')]);
  emitStatus({didJustFinish: true});

  audioPlayer.play([buildClip('word')]);

  expect(nativePlayer.replace.mock.calls).toEqual([['word.mp3'], ['word.mp3']]);
});

test.each([
  ['finishes', {didJustFinish: true}],
  ['fails to load', {error: 'Source error'}],
])('the next clip plays when one %s', (description, status) => {
  const {audioPlayer, emitStatus, getClipId} = setUpPlayer();
  audioPlayer.play([buildClip('first'), buildClip('second')]);

  emitStatus(status);

  expect(getClipId()).toBe('second');
});

test('play drops the clips that were still queued', () => {
  const {audioPlayer, emitStatus, getClipId} = setUpPlayer();
  audioPlayer.play([buildClip('first'), buildClip('second')]);

  audioPlayer.play([buildClip('other')]);
  emitStatus({didJustFinish: true});

  expect(getClipId()).toBeNull();
});

test('an enqueued clip waits for the one that is playing', () => {
  const {audioPlayer, getClipId} = setUpPlayer();

  audioPlayer.enqueue(buildClip('first'));
  audioPlayer.enqueue(buildClip('second'));

  expect(getClipId()).toBe('first');
});

test('a finish event after stop starts nothing', () => {
  const {audioPlayer, nativePlayer, emitStatus} = setUpPlayer();
  audioPlayer.play([buildClip('first'), buildClip('second')]);

  audioPlayer.stop();
  emitStatus({didJustFinish: true});

  expect(nativePlayer.play).toHaveBeenCalledTimes(1);
});

test('a native failure to play leaves the player idle', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const {audioPlayer, nativePlayer, getClipId} = setUpPlayer();
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });

  audioPlayer.play([buildClip('word')]);

  expect(getClipId()).toBeNull();
});

test('a clip that the system pauses leaves the player idle', () => {
  const {audioPlayer, emitStatus, getClipId} = setUpPlayer();
  audioPlayer.play([buildClip('first'), buildClip('second')]);
  emitStatus({playing: true});

  jest.advanceTimersByTime(1500);

  expect(getClipId()).toBeNull();
});

test('a clip that keeps reporting its playback is not stopped', () => {
  const {audioPlayer, emitStatus, getClipId} = setUpPlayer();
  audioPlayer.play([buildClip('passage')]);

  for (let index = 0; index < 20; index += 1) {
    jest.advanceTimersByTime(500);
    emitStatus({playing: true});
  }

  expect(getClipId()).toBe('passage');
});

test.each(['isBuffering', 'playing'])(
  'a clip without status events is not stopped while %s is true',
  propertyName => {
    const {audioPlayer, nativePlayer, getClipId} = setUpPlayer();
    audioPlayer.play([buildClip('word')]);
    nativePlayer[propertyName] = true;

    jest.advanceTimersByTime(10000);

    expect(getClipId()).toBe('word');
  },
);

test('a stopped clip that the system resumes is paused again', () => {
  const {audioPlayer, nativePlayer, emitStatus} = setUpPlayer();
  audioPlayer.play([buildClip('word')]);
  audioPlayer.stop();
  nativePlayer.pause.mockClear();

  emitStatus({playing: true});

  expect(nativePlayer.pause).toHaveBeenCalledTimes(1);
});
