import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import {CALL_SAMPLE_RATE, resampleForCall} from '../domain/coachPcm.js';
import {restorePlaybackMode} from './audioSession.js';

// A phone call or a route change stops the iOS audio engine without an event.
const STALL_TIMEOUT_MS = 3000;

/**
 * Captures 16-bit mono PCM at CALL_SAMPLE_RATE. iOS plays no sound during a
 * capture, so playback must wait until stopCapture resolves.
 */
export function createMicrophone() {
  let capture = null;
  let lastOperation = Promise.resolve();

  // The native start is asynchronous, and a stop during it would be ignored.
  function runInOrder(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function closeStream() {
    if (!capture) {
      return;
    }
    const {stream, subscription, stallTimer} = capture;
    capture = null;
    clearTimeout(stallTimer);
    subscription.remove();
    stream.stop();
    stream.release();
    await restorePlaybackMode();
  }

  async function openStream({onFrame, onStall}) {
    await closeStream();
    const restartStallTimer = () => {
      clearTimeout(capture.stallTimer);
      capture.stallTimer = setTimeout(onStall, STALL_TIMEOUT_MS);
    };
    const stream = new AudioModule.AudioStream({
      sampleRate: CALL_SAMPLE_RATE,
      channels: 1,
      encoding: 'int16',
    });
    const subscription = stream.addListener('audioStreamBuffer', buffer => {
      restartStallTimer();
      // Android substitutes another rate when the device lacks the requested one.
      onFrame(resampleForCall(new Int16Array(buffer.data), buffer.sampleRate));
    });
    capture = {stream, subscription};
    try {
      await stream.start();
      restartStallTimer();
    } catch (error) {
      await closeStream();
      throw error;
    }
  }

  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () =>
      (await requestRecordingPermissionsAsync()).status,

    /** onFrame receives an Int16Array about every 100 ms; onStall reports their absence. */
    startCapture: listeners => runInOrder(() => openStream(listeners)),
    stopCapture: () => runInOrder(closeStream),
  };
}
