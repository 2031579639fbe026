function createClip(clipIndex, {mimeType, audioBase64}) {
  return {
    id: `coachReply.${clipIndex}`,
    getSource: () => ({uri: `data:${mimeType};base64,${audioBase64}`}),
  };
}

/** Half-duplex audio for a call: a clip plays only after the capture has stopped. */
export function createCallAudio(
  {microphone, audioPlayer},
  {onFrame, onCaptureFailure, onPlaybackEnd},
) {
  let captureStop = Promise.resolve();
  let pendingClips = [];
  let clipCount = 0;
  let unsubscribeFromPlayback = null;

  function checkPlaybackEnd() {
    const isIdle = audioPlayer.playbackStore.getState().clipId === null;
    if (isIdle && pendingClips.length === 0) {
      onPlaybackEnd();
    }
  }

  function enqueuePendingClips() {
    if (pendingClips.length > 0) {
      pendingClips.splice(0).forEach(audioPlayer.enqueue);
      // A clip that cannot be played never changes the playback state.
      checkPlaybackEnd();
    }
  }

  return {
    startCapture() {
      microphone
        .startCapture({onFrame, onStall: onCaptureFailure})
        .catch(onCaptureFailure);
    },

    stopCapture() {
      captureStop = microphone.stopCapture();
    },

    playSegment(segment) {
      unsubscribeFromPlayback ??=
        audioPlayer.playbackStore.subscribe(checkPlaybackEnd);
      clipCount += 1;
      pendingClips.push(createClip(clipCount, segment));
      captureStop.then(enqueuePendingClips, onCaptureFailure);
    },

    stopPlayback() {
      unsubscribeFromPlayback?.();
      unsubscribeFromPlayback = null;
      pendingClips = [];
      audioPlayer.stop();
    },
  };
}
