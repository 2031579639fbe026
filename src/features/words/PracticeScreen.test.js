import {screen} from '@testing-library/react-native';
import {createTestServices} from '../../../test/createTestServices.js';
import {loadStore} from '../../../test/loadStore.js';
import {advanceTime, renderApp} from '../../../test/renderApp.js';
import {getWord} from '../../course/index.js';

const LESSON_ID = 'finance-a1-1';
const TODAY = '2027-03-01';

/** Opens Practice, offline on the free tier, with wordNames unlocked. */
async function openPractice({wordNames = ['budget'], missedName} = {}) {
  const app = await renderApp({
    services: createTestServices({isOnline: false}),
    seed: store =>
      wordNames.forEach(name =>
        store.getState().unlockWord(getWord(`${LESSON_ID}.${name}`), {
          isMissed: name === missedName,
        }),
      ),
  });
  await app.user.press(screen.getByRole('tab', {name: 'My Words'}));
  await app.pressButton(/to practice/);
  return {
    ...app,
    async checkAnswer(text) {
      await app.user.paste(screen.getByLabelText('Write the word'), text);
      await app.pressButton('Check');
    },
    readRecord: async name =>
      (await app.readStoredState()).wordsByLessonId[LESSON_ID][
        `${LESSON_ID}.${name}`
      ],
  };
}

test('a word missed in a lesson is asked first', async () => {
  const {services} = await openPractice({
    wordNames: ['budget', 'cheap'],
    missedName: 'cheap',
  });

  expect(services.audioPlayer.playedClips).toMatchObject([{text: 'cheap'}]);
});

test('a correct answer schedules the word and clears its missed flag', async () => {
  const {checkAnswer, readRecord} = await openPractice({missedName: 'budget'});

  await checkAnswer('Budget');

  expect(await readRecord('budget')).toMatchObject({
    isMissed: false,
    card: {dueDate: '2027-03-04'},
  });
});

test('a hint shortens the interval', async () => {
  const {checkAnswer, pressButton, readRecord} = await openPractice();

  await pressButton('Hint');
  await checkAnswer('budget');

  expect((await readRecord('budget')).card.dueDate).toBe('2027-03-03');
});

test('a synonym shows a hint and is not rated', async () => {
  const {checkAnswer, readRecord} = await openPractice();

  await checkAnswer('spending plan');

  expect(
    screen.getByText(/^Right idea.* starts with “b” and has 6 letters/),
  ).toBeOnTheScreen();
  expect((await readRecord('budget')).card).toBeNull();
});

test('a correct retry leaves a forgotten word due tomorrow', async () => {
  const {checkAnswer, pressButton, readRecord} = await openPractice();
  await pressButton('I don’t know');
  await pressButton('Continue');

  await checkAnswer('budget');

  expect((await readRecord('budget')).card).toMatchObject({
    dueDate: '2027-03-02',
    reviewCount: 1,
  });
});

test('a learner who cannot listen gets the definition', async () => {
  const {pressButton} = await openPractice();

  await pressButton('I can’t listen now');

  expect(
    screen.getByText(getWord(`${LESSON_ID}.budget`).definition),
  ).toBeOnTheScreen();
});

test('a finished round leaves nothing to practice today', async () => {
  const {checkAnswer, pressButton} = await openPractice();
  await checkAnswer('budget');
  await pressButton('Continue');

  await pressButton('Done');

  expect(
    screen.getByText('Your next words are ready in 3 days.'),
  ).toBeOnTheScreen();
});

test('practice time counts toward the daily goal', async () => {
  const {readStoredState} = await openPractice();

  await advanceTime(30 * 1000);

  const {activityByMonth} = await readStoredState();
  expect(activityByMonth['2027-03'][TODAY].minutes).toBeCloseTo(0.5, 1);
});

test('a reset clears the schedule', async () => {
  const {checkAnswer, services, readStoredState} = await openPractice();
  await checkAnswer('budget');
  screen.unmount();
  await advanceTime(0);

  await (await loadStore(services.storage)).getState().resetProgress();

  expect((await readStoredState()).wordsByLessonId).toEqual({});
});
