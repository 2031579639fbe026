import {createAudioPlayer as createNativePlayer} from 'expo-audio';
import {Platform} from 'react-native';
import {createStore} from 'zustand';
import {restorePlaybackMode} from './audioSession.js';

const IDLE_PLAYBACK = {clipId: null, rate: 1};
// A playing clip reports its status every 500 ms. A pause by the system (a call,
// lost audio focus, unplugged headphones) has no event of its own.
const STALL_TIMEOUT_MS = 1500;

/**
 * Plays clips ({id, getSource}) one at a time on one native player, because
 * Android stops playing after about 40 unreleased ones. playbackStore holds the
 * {clipId, rate} that is playing; clipId is null when idle.
 */
export function createAudioPlayer() {
  // Without keepAudioSessionActive, a finished clip ends an active iOS capture.
  const nativePlayer = createNativePlayer(null, {keepAudioSessionActive: true});
  const playbackStore = createStore(() => IDLE_PLAYBACK);
  const isIdle = () => playbackStore.getState().clipId === null;
  let queuedClips = [];
  let stallTimer;

  function stop() {
    queuedClips = [];
    clearTimeout(stallTimer);
    if (!isIdle()) {
      nativePlayer.pause();
      playbackStore.setState(IDLE_PLAYBACK);
    }
  }

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () =>
        nativePlayer.playing || nativePlayer.isBuffering
          ? restartStallTimer()
          : stop(),
      STALL_TIMEOUT_MS,
    );
  }

  function playNextClip(rate) {
    const clip = queuedClips.shift();
    if (!clip) {
      stop();
      return;
    }
    try {
      nativePlayer.pause();
      // Replacing the source also rewinds, so a replay needs no seek.
      nativePlayer.replace(clip.getSource());
      nativePlayer.shouldCorrectPitch = true;
      nativePlayer.setPlaybackRate(rate, 'high');
      nativePlayer.play();
      restartStallTimer();
      playbackStore.setState({clipId: clip.id, rate});
    } catch (error) {
      // iOS cannot activate the audio session during a phone call.
      console.warn(`Playback of clip ${clip.id} failed: ${error.message}`);
      stop();
    }
  }

  nativePlayer.addListener('playbackStatusUpdate', status => {
    if (status.didJustFinish || status.error) {
      playNextClip(playbackStore.getState().rate);
    } else if (status.playing && isIdle()) {
      // After an interruption or backgrounding, expo-audio resumes even a stopped clip.
      nativePlayer.pause();
    } else if (status.playing) {
      restartStallTimer();
    }
  });
  // Android's defaults already fit, and setting a mode there turns on the
  // speakerphone, also in another app's call.
  if (Platform.OS === 'ios') {
    restorePlaybackMode();
  }

  return {
    playbackStore,
    stop,

    /** Replaces whatever is playing with clips, in order. */
    play(clips, {rate = 1} = {}) {
      queuedClips = [...clips];
      playNextClip(rate);
    },

    /** Plays clip after the queued ones. */
    enqueue(clip) {
      queuedClips.push(clip);
      if (isIdle()) {
        playNextClip(1);
      }
    },
  };
}
