import {setAudioModeAsync} from 'expo-audio';

/** After a capture iOS stays in measurement mode, where playback is quiet. */
export async function restorePlaybackMode() {
  try {
    await setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    });
  } catch (error) {
    // iOS refuses a mode change during a phone call.
    console.warn(`setAudioModeAsync failed: ${error.message}`);
  }
}
