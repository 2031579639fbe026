import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import {createMicrophone} from './microphone.js';

jest.mock('expo-audio', () => ({
  AudioModule: {AudioStream: jest.fn()},
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const START_DELAY_MS = 50;

// As in the native class, start is asynchronous and stop has no effect before it ends.
function createNativeStream() {
  const listeners = new Set();
  const stream = {
    isStreaming: false,
    start: jest.fn(async () => {
      await new Promise(resolve => setTimeout(resolve, START_DELAY_MS));
      stream.isStreaming = true;
    }),
    stop() {
      stream.isStreaming = false;
    },
    release: jest.fn(),
    addListener(eventName, listener) {
      expect(eventName).toBe('audioStreamBuffer');
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    emitBuffer: (samples, sampleRate) =>
      listeners.forEach(listener =>
        listener({
          data: Int16Array.from(samples).buffer,
          sampleRate,
          channels: 1,
        }),
      ),
  };
  return stream;
}

let stream;
let microphone;
let listeners;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stream = createNativeStream();
  AudioModule.AudioStream.mockImplementation(() => stream);
  microphone = createMicrophone();
  listeners = {onFrame: jest.fn(), onStall: jest.fn()};
});

async function startCapture() {
  microphone.startCapture(listeners);
  await jest.advanceTimersByTimeAsync(START_DELAY_MS);
}

test.each(['granted', 'denied', 'undetermined'])(
  'reports the permission %s',
  async status => {
    getRecordingPermissionsAsync.mockResolvedValue({status});
    requestRecordingPermissionsAsync.mockResolvedValue({status});

    expect(await microphone.getPermission()).toBe(status);
    expect(await microphone.requestPermission()).toBe(status);
  },
);

test('requests 16-bit mono PCM at 16 kHz', async () => {
  await startCapture();

  expect(AudioModule.AudioStream).toHaveBeenCalledWith({
    sampleRate: 16000,
    channels: 1,
    encoding: 'int16',
  });
});

test('resamples a buffer that arrives at another rate', async () => {
  await startCapture();

  stream.emitBuffer([3, 6, 9, -3, -6, -9], 48000);

  expect(listeners.onFrame).toHaveBeenCalledWith(Int16Array.of(6, -6));
});

test('a stop during the native start still ends the capture', async () => {
  microphone.startCapture(listeners);
  microphone.stopCapture();

  await jest.advanceTimersByTimeAsync(START_DELAY_MS);

  expect(stream.isStreaming).toBe(false);
  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('stopping restores the playback mode', async () => {
  await startCapture();

  await microphone.stopCapture();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({allowsRecording: false}),
  );
});

test('no listener is called after a stop', async () => {
  await startCapture();

  await microphone.stopCapture();
  stream.emitBuffer([1], 16000);
  await jest.advanceTimersByTimeAsync(10 * 1000);

  expect(listeners.onFrame).not.toHaveBeenCalled();
  expect(listeners.onStall).not.toHaveBeenCalled();
});

test('a failed start rejects and releases the stream', async () => {
  stream.start.mockRejectedValue(new Error('Microphone is busy'));

  await expect(microphone.startCapture(listeners)).rejects.toThrow(
    'Microphone is busy',
  );

  expect(stream.release).toHaveBeenCalledTimes(1);
});

test('reports a stall 3 s after the latest buffer', async () => {
  await startCapture();
  await jest.advanceTimersByTimeAsync(2000);
  stream.emitBuffer([1], 16000);

  await jest.advanceTimersByTimeAsync(2999);
  expect(listeners.onStall).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(listeners.onStall).toHaveBeenCalledTimes(1);
});
