import {Platform} from 'react-native';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeSpeech,
} from '../../../test/fakes/FakeNativeSpeechModule.js';
import {
  advanceTimers,
  getStartOptionValues,
  startRecognition,
} from '../../../test/startRecognition.js';
import {createSpeechRecognizer} from './speechRecognizer.js';

jest.mock('expo-speech-recognition', () =>
  require('../../../test/fakes/FakeNativeSpeechModule.js'),
);
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn()}));

const startContinuous = options =>
  startRecognition({isContinuous: true, ...options});

async function failRun(error) {
  nativeSpeech.emitFailure(error);
  await advanceTimers();
}

/** Fails every run that starts within the next ten seconds. */
async function failEveryRun(error) {
  for (let elapsedMs = 0; elapsedMs < 10000; elapsedMs += 50) {
    if (nativeSpeech.isRunning()) {
      nativeSpeech.emitFailure(error);
    }
    await advanceTimers(50);
  }
}

describe('continuous recognition', () => {
  test('joins segments across a long pause', async () => {
    const session = await startContinuous();
    nativeSpeech.emitFinal('I arrived early');
    await advanceTimers(50000);
    nativeSpeech.emitInterim(' then we');
    nativeSpeech.emitInterim(' then we talked');

    session.stop();

    expect(await session.result).toMatchObject({
      status: 'heard',
      transcript: 'I arrived early then we talked',
    });
  });

  test.each([
    ['an early end', () => nativeSpeech.emitEnd()],
    ...[
      'no-speech',
      'speech-timeout',
      'client',
      'busy',
      'network',
      'audio-capture',
    ].map(error => [error, () => nativeSpeech.emitFailure(error)]),
  ])(
    'restarts at once after %s and keeps the interim words',
    async (_, endRun) => {
      const session = await startContinuous();
      nativeSpeech.emitInterim('we met');
      endRun();
      await advanceTimers();
      nativeSpeech.emitFinal('we met again');

      session.stop();

      expect((await session.result).transcript).toBe('we met we met again');
    },
  );

  test('keeps listening through a minute of silence and reports one start', async () => {
    const onStart = jest.fn();
    await startContinuous({onStart});

    for (let runIndex = 0; runIndex < 12; runIndex += 1) {
      await advanceTimers(5000);
      await failRun('no-speech');
    }

    expect(nativeSpeech.isRunning()).toBe(true);
    expect(onStart).toHaveBeenCalledTimes(1);
  });

  test('ignores a second end of the previous run', async () => {
    await startContinuous();
    nativeModule.start.mockImplementation(() => {});
    nativeSpeech.emitFinal('we met');
    nativeSpeech.emitEnd();
    await advanceTimers();

    nativeSpeech.emit('end');
    await advanceTimers(1000);

    expect(nativeModule.start).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['interrupted', 'interrupted'],
    ['aborted', 'interrupted'],
    ['not-allowed', 'denied'],
  ])('ends on %s with what was said', async (error, status) => {
    const session = await startContinuous();
    nativeSpeech.emitInterim('we met');

    await failRun(error);

    expect(await session.result).toMatchObject({status, transcript: 'we met'});
  });

  test.each([
    ['busy', 'failed', 6],
    ['client', 'failed', 6],
    ['audio-capture', 'failed', 6],
    ['too-many-requests', 'failed', 6],
    ['no-speech', 'failed', 6],
    ['speech-timeout', 'failed', 6],
    ['network', 'offline', 4],
    ['service-not-allowed', 'unavailable', 2],
    ['language-not-supported', 'unavailable', 2],
  ])(
    'ends a persistent %s as %s after %i runs',
    async (error, status, runCount) => {
      const session = await startContinuous();

      await failEveryRun(error);

      expect((await session.result).status).toBe(status);
      expect(nativeModule.start).toHaveBeenCalledTimes(runCount);
    },
  );

  test('does not restart after stop() during a retry delay', async () => {
    const session = await startContinuous();
    await failRun('busy');

    session.stop();
    await session.result;
    await advanceTimers(5000);

    expect(nativeModule.start).toHaveBeenCalledTimes(1);
  });
});

describe('the choice of recogniser', () => {
  test('is on-device first, then the network when that is unavailable', async () => {
    await startContinuous();

    await failRun('service-not-allowed');

    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([
      true,
      false,
    ]);
  });

  test('stays on-device after one transient error', async () => {
    await startContinuous();

    await failRun('busy');
    await advanceTimers(250);

    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([
      true,
      true,
    ]);
  });

  test('is never the network while offline', async () => {
    const session = await startContinuous({isOnline: false});

    await failRun('service-not-allowed');

    expect((await session.result).status).toBe('offline');
    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([true]);
  });
});

function describeIos() {
  test('prefers on-device although the system locale lacks it', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    await startContinuous();

    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([true]);
  });

  test('does not double a repeated final result', async () => {
    const session = await startContinuous();
    nativeSpeech.emitFinal('We met on Monday');
    nativeSpeech.emitFinal(' We met on Monday');

    session.stop();

    expect((await session.result).transcript).toBe('We met on Monday');
  });
}

function describeAndroid() {
  const removeModel = () =>
    nativeModule.getSupportedLocales.mockResolvedValue({
      locales: ['en-US'],
      installedLocales: [],
    });

  test('Android 12 chains single utterances on the default service', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    await startContinuous();

    nativeSpeech.emitFinal('we met');
    nativeSpeech.emitEnd();
    await advanceTimers();

    expect(getStartOptionValues('continuous')).toEqual([false, false]);
    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([
      false,
      false,
    ]);
  });

  test('downloads a missing model once, after the session', async () => {
    removeModel();
    const recognizer = createSpeechRecognizer();
    const download = nativeModule.androidTriggerOfflineModelDownload;
    const firstSession = await startContinuous({recognizer});
    expect(download).not.toHaveBeenCalled();

    firstSession.stop();
    const secondSession = await startContinuous({recognizer});
    secondSession.stop();
    await secondSession.result;

    expect(download.mock.calls).toEqual([[{locale: 'en-US'}]]);
  });

  test.each(['network', 'no-speech'])(
    'is offline after %s without a model or a connection',
    async error => {
      removeModel();
      const session = await startContinuous({isOnline: false});
      await advanceTimers(5000);

      await failRun(error);

      expect((await session.result).status).toBe('offline');
    },
  );

  test('starts although the locale query never answers', async () => {
    nativeModule.getSupportedLocales.mockReturnValue(new Promise(() => {}));
    await startContinuous();

    await advanceTimers(1500);

    expect(nativeSpeech.isRunning()).toBe(true);
  });
}

describe(
  `on ${Platform.OS}`,
  Platform.OS === 'ios' ? describeIos : describeAndroid,
);
