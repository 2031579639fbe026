import {setAudioModeAsync} from 'expo-audio';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeSpeech,
} from '../../../test/fakes/FakeNativeSpeechModule.js';
import {
  advanceTimers,
  startRecognition,
} from '../../../test/startRecognition.js';
import {createSpeechRecognizer} from './speechRecognizer.js';

jest.mock('expo-speech-recognition', () =>
  require('../../../test/fakes/FakeNativeSpeechModule.js'),
);
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn()}));

describe('one utterance', () => {
  test('ends with the final result and its recording', async () => {
    const session = await startRecognition({keepsRecording: true});

    nativeSpeech.emitInterim('we need');
    nativeSpeech.emitFinal('We need to cut costs');
    nativeSpeech.emitEnd();

    expect(await session.result).toEqual({
      status: 'heard',
      transcript: 'We need to cut costs',
      recordingUri: nativeSpeech.recordingUri,
    });
  });

  test('ends after a pause when a segmented session stays open', async () => {
    const session = await startRecognition({keepsRecording: true});

    nativeSpeech.emitFinal('we need');
    await advanceTimers(2000);
    nativeSpeech.emitFinal('to cut costs');
    await advanceTimers(3000);

    expect(await session.result).toEqual({
      status: 'heard',
      transcript: 'we need to cut costs',
      recordingUri: nativeSpeech.recordingUri,
    });
  });

  test('is silent after ten seconds without a word', async () => {
    const session = await startRecognition();

    await advanceTimers(10000);

    expect((await session.result).status).toBe('silent');
  });

  test.each(['no-speech', 'speech-timeout'])(
    'is silent after %s',
    async error => {
      const session = await startRecognition();
      await advanceTimers(3000);

      nativeSpeech.emitFailure(error);

      expect((await session.result).status).toBe('silent');
    },
  );

  test('keeps the last interim result when stop() brings no final one', async () => {
    const session = await startRecognition();
    nativeSpeech.emitInterim('we need to cut costs');

    session.stop();

    expect(await session.result).toMatchObject({
      status: 'heard',
      transcript: 'we need to cut costs',
    });
  });

  test('is not heard when an error cuts the sentence short', async () => {
    const session = await startRecognition();
    nativeSpeech.emitInterim('we need');

    nativeSpeech.emitFailure('network');

    expect((await session.result).status).toBe('interrupted');
  });

  test('is heard when an error follows the final result', async () => {
    const session = await startRecognition();
    nativeSpeech.emitFinal('we need to cut costs');

    nativeSpeech.emitFailure('client');

    expect((await session.result).status).toBe('heard');
  });
});

describe('the microphone', () => {
  test('is released by abort() when the recogniser ignores stop()', async () => {
    nativeModule.stop.mockImplementation(() => {});
    const session = await startRecognition();
    nativeSpeech.emitInterim('hello');

    session.stop();
    await advanceTimers(3000);

    expect(nativeSpeech.isRunning()).toBe(false);
    expect((await session.result).status).toBe('heard');
  });

  test('is stopped only once it has opened', async () => {
    nativeModule.start.mockImplementation(() => {});
    const session = await startRecognition();

    session.stop();
    expect(nativeModule.stop).not.toHaveBeenCalled();
    nativeSpeech.emitStart();

    expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  });

  test('never opens for a session that is aborted at once', async () => {
    const session = await createSpeechRecognizer().startListening({
      isOnline: () => true,
    });

    session.abort();
    await session.result;

    expect(nativeModule.start).not.toHaveBeenCalled();
  });

  test('reports its level between 0 and 1', async () => {
    const onLevel = jest.fn();
    await startRecognition({onLevel});

    [-2, 5, 12].forEach(value => nativeSpeech.emit('volumechange', {value}));

    expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });
});

describe('a session', () => {
  test('ends when a failed start emits an error and no end', async () => {
    nativeModule.start.mockImplementation(() => {});
    nativeModule.abort.mockImplementation(() => {});
    const session = await startRecognition();

    nativeSpeech.emit('error', {error: 'not-allowed'});
    await advanceTimers(4000);

    expect((await session.result).status).toBe('denied');
  });

  test('fails when the recogniser never starts', async () => {
    nativeModule.start.mockImplementation(() => {});
    const session = await startRecognition();

    await advanceTimers(60000);

    expect((await session.result).status).toBe('failed');
  });

  test('restores playback when it ends', async () => {
    setAudioModeAsync.mockClear();
    const session = await startRecognition();

    session.abort();
    await session.result;

    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  test('removes its listeners when it ends', async () => {
    const session = await startRecognition();

    session.abort();
    await session.result;

    expect(nativeSpeech.getListenerCount()).toBe(0);
  });

  test('waits for the end of the previous one', async () => {
    const recognizer = createSpeechRecognizer();
    const firstSession = await startRecognition({recognizer});
    await startRecognition({recognizer});
    expect(nativeModule.start).toHaveBeenCalledTimes(1);

    firstSession.abort();
    await advanceTimers();

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });
});

describe('requestPermission', () => {
  test('opens no system request when the permission is granted', async () => {
    expect(await createSpeechRecognizer().requestPermission()).toBe('granted');
    expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('resolves to the answer of the learner', async () => {
    nativeModule.getPermissionsAsync.mockResolvedValue({
      status: 'undetermined',
    });
    nativeModule.requestPermissionsAsync.mockResolvedValue({status: 'denied'});

    expect(await createSpeechRecognizer().requestPermission()).toBe('denied');
  });
});
