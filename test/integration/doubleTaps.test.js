import {fireEvent, screen} from '@testing-library/react-native';
import {answerLesson} from '../../dev/seeds/answerLesson.js';
import {createTestServices} from '../createTestServices.js';
import {advanceTime, launchApp, renderApp} from '../renderApp.js';
import {CHAT_CASE, renderCoachCase} from '../renderCoachCase.js';
import {LESSON_ID, STEP_INDEXES, renderLesson} from '../renderLesson.js';

const DOUBLE_TAP_INTERVAL_MS = 200;
const DELIBERATE_INTERVAL_MS = 600;
const LOCKED_CARD_NAME = /, A2, Locked$/;

let touchTimestamp = 0;

const getButton = name => screen.getAllByRole('button', {name})[0];

/** Presses element intervalMs after the previous tap; user.press has no position. */
async function tapElement(element, intervalMs, pageY = 700) {
  touchTimestamp += intervalMs;
  fireEvent.press(element, {
    nativeEvent: {pageX: 200, pageY, timestamp: touchTimestamp},
  });
  await advanceTime(0);
}

/** The second tap lands on replacementName, or else on the same element. */
async function doubleTap(name, replacementName) {
  const button = getButton(name);
  await tapElement(button, DELIBERATE_INTERVAL_MS);
  await tapElement(
    replacementName ? getButton(replacementName) : button,
    DOUBLE_TAP_INTERVAL_MS,
  );
}

async function tapTwoCards(firstName, secondName) {
  const [firstCard, secondCard] = [firstName, secondName].map(getButton);
  await tapElement(firstCard, DELIBERATE_INTERVAL_MS, 300);
  await tapElement(secondCard, 0, 500);
}

async function renderWrittenWord(text) {
  const lesson = await renderLesson();
  await lesson.enterText('Write the word', text);
  await lesson.enterText('Write a synonym', 'funds');
  return lesson;
}

describe('in a lesson', () => {
  test('Check counts one attempt', async () => {
    const {readStoredState} = await renderWrittenWord('budjet');

    await doubleTap('Check');

    const {draftsByStepId} = await readStoredState();
    expect(Object.values(draftsByStepId)).toMatchObject([{attemptCount: 1}]);
  });

  test('Check does not press Continue', async () => {
    await renderWrittenWord('budget');

    await doubleTap('Check', 'Continue');

    expect(screen.getByText('Correct!')).toBeOnTheScreen();
  });

  test('a deliberate tap in the same position presses Continue', async () => {
    await renderWrittenWord('budget');

    await tapElement(getButton('Check'), DELIBERATE_INTERVAL_MS);
    await tapElement(getButton('Continue'), DELIBERATE_INTERVAL_MS);

    expect(screen.getByLabelText('Step 2 of 15')).toBeOnTheScreen();
  });

  test.each([
    ['Continue', 0],
    ['I can’t speak now', STEP_INDEXES.speak - 1],
  ])(
    'Continue does not press "%s" on the next step',
    async (name, currentStepIndex) => {
      await renderLesson({
        answeredStepCount: STEP_INDEXES.speak,
        currentStepIndex,
      });

      await doubleTap('Continue', name);

      expect(
        screen.getByLabelText(`Step ${currentStepIndex + 2} of 15`),
      ).toBeOnTheScreen();
    },
  );

  test('the last Continue does not close the Summary', async () => {
    const {enterText, pressButton} = await renderLesson({
      answeredStepCount: STEP_INDEXES.writeEmail,
    });
    await enterText(
      /^To:/,
      'Hi Ms. Novak,\nWe spend a lot on paper. Maybe we can save money with email.\nThanks,\nAna',
    );
    await pressButton('Check');

    await doubleTap('Continue', 'Done');

    expect(screen.getByText('Lesson finished!')).toBeOnTheScreen();
  });

  test('quick taps on the same arrow each move one step', async () => {
    await renderLesson({answeredStepCount: 3});

    await doubleTap('Previous step');

    expect(screen.getByLabelText('Step 2 of 15')).toBeOnTheScreen();
  });
});

describe('on Home', () => {
  test('a card opens one lesson', async () => {
    const {pressButton} = await renderApp();

    await doubleTap(/Talk about a budget, /);
    await pressButton('Close lesson');

    expect(getButton('Search lessons')).toBeOnTheScreen();
  });

  test.each([
    ['an available', /^2, .*, A1, Available$/],
    ['a locked', LOCKED_CARD_NAME],
  ])('%s second card does not replace the first', async (description, name) => {
    await renderApp();

    await tapTwoCards(/Talk about a budget, /, name);

    expect(screen.getByText('budget')).toBeOnTheScreen();
  });

  test('a finished card does not choose from its menu', async () => {
    await renderApp({seed: store => answerLesson(store, LESSON_ID)});

    await doubleTap(/Talk about a budget, /, /^Review/);

    expect(getButton(/^Do bonus/)).toBeOnTheScreen();
  });
});

describe('on the Paywall', () => {
  const PURCHASE_NAME = 'Start 3-day free trial';
  let app;
  let purchase;

  beforeEach(async () => {
    app = await renderApp();
    purchase = jest.spyOn(app.services.billing, 'purchase');
  });

  test('the tap that opens it does not purchase', async () => {
    await doubleTap(LOCKED_CARD_NAME, PURCHASE_NAME);

    expect(purchase).not.toHaveBeenCalled();
  });

  test('a slow purchase starts once', async () => {
    await tapElement(getButton(LOCKED_CARD_NAME), DELIBERATE_INTERVAL_MS);
    app.services.billing.simulationStore.setState({delayMs: 1000});

    await doubleTap(PURCHASE_NAME);

    expect(purchase).toHaveBeenCalledTimes(1);
  });
});

describe('in a coach chat', () => {
  test('Start opens one chat', async () => {
    const {coachClient, openCase} = await renderCoachCase(CHAT_CASE);
    await openCase();

    await doubleTap('Start');

    expect(coachClient.getRequests('startChat')).toHaveLength(1);
  });

  test('Send sends one message', async () => {
    const {coachClient, startSession, typeMessage} =
      await renderCoachCase(CHAT_CASE);
    await startSession();
    await typeMessage('We need a bigger budget.');

    await doubleTap('Send');

    expect(coachClient.getRequests('sendChatTurn')).toHaveLength(1);
  });
});

test('Check in word practice does not press Continue', async () => {
  const {user, pressButton} = await renderApp({
    seed: store => answerLesson(store, LESSON_ID, 1),
  });
  await user.press(screen.getByRole('tab', {name: 'My Words'}));
  await pressButton(/to practice/);
  await user.paste(screen.getByLabelText('Write the word'), 'budget');

  await doubleTap('Check', 'Continue');

  expect(screen.getByText('Correct!')).toBeOnTheScreen();
});

test('Continue in onboarding does not skip the daily goal', async () => {
  const {user} = await launchApp(createTestServices());
  await user.press(screen.getByRole('radio', {name: 'Finance'}));

  await doubleTap('Continue', 'Start learning');

  expect(getButton('Start learning')).toBeOnTheScreen();
});

test('"Reset progress" does not confirm itself', async () => {
  const {user, readStoredState} = await renderApp({
    seed: store => answerLesson(store, LESSON_ID, 1),
  });
  await user.press(screen.getByRole('tab', {name: 'Settings'}));

  await doubleTap('Reset progress', 'Delete my progress');

  expect((await readStoredState()).lessonsById).toHaveProperty(LESSON_ID);
});
