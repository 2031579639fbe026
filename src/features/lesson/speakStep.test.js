import {screen} from '@testing-library/react-native';
import {advanceTime, setAppState} from '../../../test/renderApp.js';
import {
  STEP_INDEXES,
  getAnsweredStepIndexes,
  renderLesson,
} from '../../../test/renderLesson.js';

const SENTENCE = 'our budget for the trip is small';
const renderSpeakStep = () =>
  renderLesson({answeredStepCount: STEP_INDEXES.speak});

async function renderDeniedStep() {
  const lesson = await renderSpeakStep();
  lesson.services.speechRecognizer.setPermission('denied');
  await lesson.pressButton('Tap to speak');
  await screen.findByText('Deskspeak can’t hear you');
  return lesson;
}

test('a pass that misses the lesson’s word says "Almost" and marks it', async () => {
  const {speak} = await renderSpeakStep();

  await speak('Tap to speak', 'our bucket for the trip is small');

  expect(screen.getByText('Almost · 86%')).toBeOnTheScreen();
  expect(screen.getByLabelText(/budget \(wrong\)/)).toBeOnTheScreen();
});

test('silence is not an attempt', async () => {
  const {speak, readLessonRecord} = await renderSpeakStep();

  await speak('Tap to speak', '');
  await speak('Try again', SENTENCE);

  expect(
    (await readLessonRecord()).answers['finance-a1-1.speak.budget'].attempts,
  ).toBe(1);
});

test('a denied permission links to the system settings', async () => {
  const {services, pressButton} = await renderDeniedStep();

  await pressButton('Open settings');

  expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted in the system settings is noticed on return', async () => {
  const {services} = await renderDeniedStep();

  services.speechRecognizer.setPermission('granted');
  await setAppState('active');

  expect(screen.getByRole('button', {name: 'Tap to speak'})).toBeOnTheScreen();
});

test('"Skip for now" moves on without an answer', async () => {
  const {pressButton, readLessonRecord} = await renderDeniedStep();

  await pressButton('Skip for now');

  const record = await readLessonRecord();
  expect(record.progress).toMatchObject({
    currentStepIndex: 6,
    furthestStepIndex: 6,
  });
  expect(getAnsweredStepIndexes(record)).toEqual([0, 1, 2, 3, 4]);
});

test('"I can’t speak now" also skips the next speak step of this visit', async () => {
  const {pressButton, enterText} = await renderSpeakStep();

  await pressButton('I can’t speak now');
  for (const buttonName of ['Next try', 'Next try', 'Next try', 'Continue']) {
    await enterText('Write the sentence', 'We spend too much on taxis.');
    await pressButton('Check');
    await pressButton(buttonName);
  }

  expect(screen.getByLabelText('Step 9 of 15')).toBeOnTheScreen();
});

test('leaving the step stops recognition', async () => {
  const {services, pressButton} = await renderSpeakStep();
  await pressButton('Tap to speak');
  await screen.findByText('Listening…');

  await pressButton('Previous step');

  expect(services.speechRecognizer.listeningStore.getState().isListening).toBe(
    false,
  );
});

test('leaving the step stops playback', async () => {
  const {services, pressButton} = await renderSpeakStep();
  await pressButton('Play the sentence slowly');

  await pressButton('Previous step');

  expect(services.audioPlayer.playbackStore.getState().clipId).toBeNull();
});

test('the learner can replay their recording', async () => {
  const {services, speak, pressButton} = await renderSpeakStep();
  await speak('Tap to speak', SENTENCE, {recordingUri: 'file:///attempt.wav'});

  await pressButton('Hear yourself');

  expect(services.audioPlayer.playedClips.at(-1).source).toEqual({
    uri: 'file:///attempt.wav',
  });
});

test('the recording is deleted after the step', async () => {
  const {services, speak, pressButton} = await renderSpeakStep();
  await speak('Tap to speak', SENTENCE, {recordingUri: 'file:///attempt.wav'});

  await pressButton('Continue');

  expect(services.speechRecognizer.deletedRecordingUris).toEqual([
    'file:///attempt.wav',
  ]);
});

describe('lesson minutes', () => {
  test('stop after a minute without input', async () => {
    const {readLessonRecord} = await renderSpeakStep();

    await advanceTime(5 * 60 * 1000);

    expect((await readLessonRecord()).minutes).toBeCloseTo(1, 1);
  });

  test('stop in the background', async () => {
    const {readLessonRecord} = await renderSpeakStep();
    await advanceTime(15 * 1000);

    await setAppState('background');
    await advanceTime(60 * 1000);

    expect((await readLessonRecord()).minutes).toBeCloseTo(0.25, 1);
  });
});
