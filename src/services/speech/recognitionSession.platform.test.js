import {Platform} from 'react-native';
import {
  failRun,
  startContinuousRecognition,
} from '../../../test/continuousRecognition.js';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeSpeech,
} from '../../../test/fakes/FakeNativeSpeechModule.js';
import {
  advanceTimers,
  getStartOptionValues,
} from '../../../test/startRecognition.js';
import {createSpeechRecognizer} from './speechRecognizer.js';

describe('the choice of recogniser', () => {
  test('is on-device first, then the network when that is unavailable', async () => {
    await startContinuousRecognition();

    await failRun('service-not-allowed');

    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([
      true,
      false,
    ]);
  });

  test('stays on-device after one transient error', async () => {
    await startContinuousRecognition();

    await failRun('busy');
    await advanceTimers(250);

    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([
      true,
      true,
    ]);
  });

  test('is never the network while offline', async () => {
    const session = await startContinuousRecognition({isOnline: false});

    await failRun('service-not-allowed');

    expect((await session.result).status).toBe('offline');
    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([true]);
  });
});

function describeIos() {
  test('prefers on-device although the system locale lacks it', async () => {
    nativeModule.supportsOnDeviceRecognition.mockReturnValue(false);

    await startContinuousRecognition();

    expect(getStartOptionValues('requiresOnDeviceRecognition')).toEqual([true]);
  });

  test('does not double a repeated final result', async () => {
    const session = await startContinuousRecognition();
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
    await startContinuousRecognition();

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
    const firstSession = await startContinuousRecognition({recognizer});
    expect(download).not.toHaveBeenCalled();

    firstSession.stop();
    const secondSession = await startContinuousRecognition({recognizer});
    secondSession.stop();
    await secondSession.result;

    expect(download.mock.calls).toEqual([[{locale: 'en-US'}]]);
  });

  test.each(['network', 'no-speech'])(
    'is offline after %s without a model or a connection',
    async error => {
      removeModel();
      const session = await startContinuousRecognition({isOnline: false});
      await advanceTimers(5000);

      await failRun(error);

      expect((await session.result).status).toBe('offline');
    },
  );

  test('starts although the locale query never answers', async () => {
    nativeModule.getSupportedLocales.mockReturnValue(new Promise(() => {}));
    await startContinuousRecognition();

    await advanceTimers(1500);

    expect(nativeSpeech.isRunning()).toBe(true);
  });
}

describe(
  `on ${Platform.OS}`,
  Platform.OS === 'ios' ? describeIos : describeAndroid,
);
