import {screen} from '@testing-library/react-native';
import {answerLesson} from '../../../dev/seeds/answerLesson.js';
import {renderApp} from '../../../test/renderApp.js';

async function switchToDesign({user, pressButton}) {
  await pressButton('Finance, change field');
  await user.press(screen.getByRole('radio', {name: /^Design/}));
}

async function searchLessons({user, pressButton}, query) {
  await pressButton('Search lessons');
  await user.paste(screen.getByLabelText('Search all lessons'), query);
}

test('another field is locked for a free learner', async () => {
  await switchToDesign(await renderApp());

  expect(screen.getAllByRole('button', {name: /, A1, Locked$/})).toHaveLength(
    5,
  );
});

test('switching the field keeps the free field', async () => {
  const app = await renderApp();

  await switchToDesign(app);

  expect((await app.readStoredState()).settings).toMatchObject({
    currentFieldId: 'design',
    freeFieldId: 'finance',
  });
});

test('the next-lesson card resumes at the saved step', async () => {
  const {pressButton} = await renderApp({
    seed: store => answerLesson(store, 'finance-a1-2', 6),
  });

  await pressButton('Continue lesson');

  expect(screen.getByLabelText('Step 7 of 15')).toBeOnTheScreen();
});

test('Review opens a finished lesson at its first step', async () => {
  const {pressButton} = await renderApp({
    seed: store => answerLesson(store, 'finance-a1-1'),
  });

  await pressButton(/^Talk about a budget, Finished · 100%/);
  await pressButton(/^Review/);

  expect(screen.getByLabelText('Write the word')).toHaveDisplayValue('budget');
});

test('the goal ring shows today’s minutes', async () => {
  await renderApp({
    seed: store =>
      store.getState().addActiveMinutes({date: '2027-03-01', minutes: 6.5}),
  });

  expect(screen.getByLabelText('Today: 6 of 10 minutes')).toBeOnTheScreen();
});

test('search finds a lesson of another field by its word', async () => {
  await searchLessons(await renderApp(), ' Leeway');

  expect(
    screen.getByRole('button', {
      name: /^Push back on a deadline, Project Management · C1.*, Locked$/s,
    }),
  ).toBeOnTheScreen();
});

test('search treats pattern characters as text', async () => {
  await searchLessons(await renderApp(), 'zz.*(');

  expect(screen.getByText('No lessons found')).toBeOnTheScreen();
});
