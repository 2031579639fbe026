import {CALL_SAMPLE_RATE} from '../src/domain/coachPcm.js';

const FRAME_MS = 100;
const FRAME_SAMPLE_COUNT = (CALL_SAMPLE_RATE * FRAME_MS) / 1000;
const TONE_FRAME_COUNT = 20;
const TONE_FREQUENCY = 200;
const AMPLITUDES = [3500, 9000, 5000, 12000];

function createFrame(frameIndex) {
  const amplitude =
    frameIndex < TONE_FRAME_COUNT
      ? AMPLITUDES[frameIndex % AMPLITUDES.length]
      : 0;
  return new Int16Array(FRAME_SAMPLE_COUNT).map(
    (_, index) =>
      amplitude *
      Math.sin((2 * Math.PI * TONE_FREQUENCY * index) / CALL_SAMPLE_RATE),
  );
}

/** Each capture is two seconds of a tone, which the server takes for speech, then silence. */
export function createFakeMicrophone() {
  let permission = 'granted';
  let frameTimer = null;

  async function stopCapture() {
    clearInterval(frameTimer);
    frameTimer = null;
  }

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    stopCapture,

    async startCapture({onFrame}) {
      stopCapture();
      let frameIndex = 0;
      frameTimer = setInterval(() => {
        onFrame(createFrame(frameIndex));
        frameIndex += 1;
      }, FRAME_MS);
    },

    isCapturing: () => frameTimer !== null,

    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
