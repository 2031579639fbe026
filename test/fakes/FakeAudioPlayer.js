import {createStore} from 'zustand';

/** Records each clip in playedClips; playback lasts until stop() is called. */
export function createFakeAudioPlayer() {
  const playbackStore = createStore(() => ({clipId: null, rate: 1}));
  const playedClips = [];

  function play(clips, {rate = 1} = {}) {
    playedClips.push(
      ...clips.map(clip => ({...clip, rate, source: clip.getSource()})),
    );
    playbackStore.setState({clipId: clips[0].id, rate});
  }

  return {
    playbackStore,
    playedClips,
    play,
    enqueue: clip => play([clip]),
    stop: () => playbackStore.setState({clipId: null, rate: 1}),
  };
}
