import {createAudioPlayer as createNativePlayer} from 'expo-audio';
import {createStore} from 'zustand';
import {restorePlaybackMode} from './audioSession.js';

const IDLE_PLAYBACK = {clipId: null, rate: 1};

/**
 * Plays clips ({id, getSource}) one at a time on one native player, because
 * Android stops playing after about 40 unreleased ones. playbackStore holds the
 * {clipId, rate} that is playing; clipId is null when idle.
 */
export function createAudioPlayer() {
  // Without keepAudioSessionActive, a finished clip ends an active iOS capture.
  const nativePlayer = createNativePlayer(null, {keepAudioSessionActive: true});
  const playbackStore = createStore(() => IDLE_PLAYBACK);
  let queuedClips = [];

  function stop() {
    queuedClips = [];
    if (playbackStore.getState().clipId !== null) {
      nativePlayer.pause();
      playbackStore.setState(IDLE_PLAYBACK);
    }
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
    }
  });
  restorePlaybackMode();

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
      if (playbackStore.getState().clipId === null) {
        playNextClip(1);
      }
    },
  };
}
