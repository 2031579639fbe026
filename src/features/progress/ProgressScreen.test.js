import {fireEvent, screen} from '@testing-library/react-native';
import {notificationAsync} from 'expo-haptics';
import {answerLesson} from '../../../dev/seeds/answerLesson.js';
import {createTestServices} from '../../../test/createTestServices.js';
import {advanceTime, renderApp} from '../../../test/renderApp.js';
import {ACHIEVEMENTS} from '../../domain/progress/achievements.js';
import {ACHIEVEMENT_DETAILS} from './achievementDetails.js';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: jest.fn(),
}));

const TODAY = '2027-03-01';
const CELEBRATION_PATTERN = /^(New achievement|Daily goal met)/;

function addMinutes(store, dates, minutes) {
  dates.forEach(date => store.getState().addActiveMinutes({date, minutes}));
}

function addTwoWeeksOfSamples(store) {
  const buildSample = (dayOfMonth, legibility) => ({
    id: `sample-${dayOfMonth}`,
    wordId: 'finance-a1-1.budget',
    legibility,
    method: 'pencil',
    at: new Date(2027, 1, dayOfMonth, 12).toISOString(),
  });
  store.setState({
    handwritingByPeriod: {
      '2027-02': [buildSample(16, 0.5), buildSample(23, 0.9)],
    },
  });
}

async function openProgress(seed, services) {
  const app = await renderApp({seed, services});
  await app.user.press(screen.getByRole('tab', {name: 'Progress'}));
  return app;
}

/** Passes the last seconds of today's goal in a lesson. */
async function meetGoalInLesson() {
  const app = await renderApp({seed: store => addMinutes(store, [TODAY], 9.9)});
  await app.pressButton(/Talk about a budget, /);
  await advanceTime(10 * 1000);
  return app;
}

beforeEach(() => notificationAsync.mockClear());

describe('Progress', () => {
  test('every achievement has details', () => {
    expect(Object.keys(ACHIEVEMENT_DETAILS)).toEqual(
      ACHIEVEMENTS.map(({id}) => id),
    );
  });

  test('the first day says how to start the streak and the chart', async () => {
    await openProgress();

    expect(
      screen.getByText('Study for 10 minutes today to start your streak.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('img', {name: /^Spelling accuracy\. Write a word/}),
    ).toBeOnTheScreen();
  });

  test.each([
    ['canvas', 'Handwriting'],
    ['none', 'Spelling accuracy'],
  ])(
    'on a tablet with the input type %s, the empty chart is titled %s',
    async (inputType, expectedTitle) => {
      const services = createTestServices({isTablet: true});
      services.handwritingRecognizer.simulationStore.setState({inputType});

      await openProgress(undefined, services);

      expect(
        screen.getByRole('img', {name: new RegExp(`^${expectedTitle}`)}),
      ).toBeOnTheScreen();
    },
  );

  test('the longest streak outlasts the current one', async () => {
    await openProgress(store =>
      addMinutes(store, ['2027-02-01', '2027-02-02', '2027-02-28'], 10),
    );

    expect(screen.getByRole('img', {name: '1 day streak'})).toBeOnTheScreen();
    expect(screen.getByText('Longest streak: 2 days')).toBeOnTheScreen();
  });

  test('the calendar goes back to the first month with activity', async () => {
    const {pressButton} = await openProgress(store =>
      addMinutes(store, ['2027-02-03'], 12),
    );

    await pressButton('Previous month');

    expect(
      screen.getByRole('img', {name: 'February 3, goal met, 12 minutes'}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Previous month'})).toBeDisabled();
  });

  test('a tapped achievement shows its condition and progress', async () => {
    const {pressButton} = await openProgress(store =>
      answerLesson(store, 'finance-a1-1'),
    );

    await pressButton(/^25 words, locked/);

    expect(
      screen.getByText('Learn 25 words in your lessons.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('5 of 25 words')).toBeOnTheScreen();
  });

  test('the chart label states the value of each week', async () => {
    await openProgress(addTwoWeeksOfSamples);

    expect(
      screen.getByRole('img', {
        name: 'Handwriting. Week of February 15: 50%. Week of February 22: 90%.',
      }),
    ).toBeOnTheScreen();
  });

  test('the chart draws a labelled bar for each week', async () => {
    const queryOptions = {includeHiddenElements: true};
    await openProgress(addTwoWeeksOfSamples);

    fireEvent(screen.getByText('Feb 15', queryOptions), 'layout', {
      nativeEvent: {layout: {width: 310}},
    });

    expect(screen.getAllByText(/^(50|90)%$/, queryOptions)).toHaveLength(2);
  });
});

describe('Celebrations', () => {
  test('what was earned before launch is unlocked silently', async () => {
    const {readStoredState} = await renderApp({
      seed: store => addMinutes(store, [TODAY], 10),
    });

    expect(Object.keys((await readStoredState()).achievements)).toEqual([
      'firstGoal',
    ]);
    expect(screen.queryByText(CELEBRATION_PATTERN)).toBeNull();
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test('meeting the goal is celebrated with a haptic', async () => {
    await meetGoalInLesson();

    expect(screen.getByText('Daily goal met!')).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  test('a new achievement is celebrated after the goal', async () => {
    await meetGoalInLesson();

    await advanceTime(3500);

    expect(screen.getByText('New achievement: First goal')).toBeOnTheScreen();
  });

  test('further minutes are not celebrated again', async () => {
    await meetGoalInLesson();
    await advanceTime(3500);
    await advanceTime(3500);

    await advanceTime(4000);

    expect(screen.queryByText(CELEBRATION_PATTERN)).toBeNull();
  });
});
