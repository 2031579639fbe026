import {
  failRun,
  startContinuousRecognition,
} from '../../../test/continuousRecognition.js';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeSpeech,
} from '../../../test/fakes/FakeNativeSpeechModule.js';
import {advanceTimers} from '../../../test/startRecognition.js';

/** Fails every run that starts within the next ten seconds. */
async function failEveryRun(error) {
  for (let elapsedMs = 0; elapsedMs < 10000; elapsedMs += 50) {
    if (nativeSpeech.isRunning()) {
      nativeSpeech.emitFailure(error);
    }
    await advanceTimers(50);
  }
}

test('joins segments across a long pause', async () => {
  const session = await startContinuousRecognition();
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
    const session = await startContinuousRecognition();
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
  await startContinuousRecognition({onStart});

  for (let runIndex = 0; runIndex < 12; runIndex += 1) {
    await advanceTimers(5000);
    await failRun('no-speech');
  }

  expect(nativeSpeech.isRunning()).toBe(true);
  expect(onStart).toHaveBeenCalledTimes(1);
});

test('ignores a second end of the previous run', async () => {
  await startContinuousRecognition();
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
  const session = await startContinuousRecognition();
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
    const session = await startContinuousRecognition();

    await failEveryRun(error);

    expect((await session.result).status).toBe(status);
    expect(nativeModule.start).toHaveBeenCalledTimes(runCount);
  },
);

test('does not restart after stop() during a retry delay', async () => {
  const session = await startContinuousRecognition();
  await failRun('busy');

  session.stop();
  await session.result;
  await advanceTimers(5000);

  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});
