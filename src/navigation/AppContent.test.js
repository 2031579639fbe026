import {act, screen} from '@testing-library/react-native';
import {answerLesson} from '../../dev/seeds/answerLesson.js';
import {seedStorage} from '../../dev/seeds/seedStorage.js';
import {createTestServices} from '../../test/createTestServices.js';
import {advanceTime, launchApp} from '../../test/renderApp.js';

const OTHER_FIELD_KEY = 'deskspeak:lessonsById:design-a1-1';

/** Launches the app with the read of all records pending until it is resolved or rejected. */
async function launchWithPendingRead() {
  const services = createTestServices();
  await seedStorage(services, {
    tier: 'pro',
    seed: store => {
      answerLesson(store, 'finance-a1-1');
      answerLesson(store, 'design-a1-1');
    },
  });
  const {storage} = services;
  const {multiGet} = storage;
  const pendingRead = {};
  const readPromise = new Promise((resolve, reject) =>
    Object.assign(pendingRead, {resolve, reject}),
  );
  storage.multiGet = async keys => {
    if (keys.includes(OTHER_FIELD_KEY)) {
      await readPromise;
    }
    return multiGet(keys);
  };
  storage.writtenEntries.length = 0;
  return {...(await launchApp(services)), pendingRead};
}

test('Home shows the progress of its field before the other records load', async () => {
  await launchWithPendingRead();

  expect(
    screen.getByRole('button', {name: /Talk about a budget, Finished/}),
  ).toBeOnTheScreen();
});

test('nothing is written while records are still loading', async () => {
  const {services} = await launchWithPendingRead();

  await advanceTime(60 * 1000);

  expect(services.storage.writtenEntries).toEqual([]);
});

test('a lesson takes no answer while records are still loading', async () => {
  const {pressButton} = await launchWithPendingRead();

  await pressButton('Start lesson');

  expect(screen.queryByLabelText('Write the word')).toBeNull();
});

test('a lesson tapped while records load opens once they have', async () => {
  const {pressButton, pendingRead} = await launchWithPendingRead();
  await pressButton('Start lesson');

  await act(async () => pendingRead.resolve());

  expect(screen.getByLabelText('Write the word')).toBeOnTheScreen();
});

test('another tab shows no figures while records are still loading', async () => {
  const {user} = await launchWithPendingRead();

  await user.press(screen.getByRole('tab', {name: 'Progress'}));

  expect(screen.queryByLabelText(/^\d+ lessons?$/)).toBeNull();
});

test('a tab tapped while records load counts all of them once they have', async () => {
  const {user, pendingRead} = await launchWithPendingRead();
  await user.press(screen.getByRole('tab', {name: 'Progress'}));

  await act(async () => pendingRead.resolve());

  expect(screen.getByLabelText('2 lessons')).toBeOnTheScreen();
});

test('the field cannot be changed while records are still loading', async () => {
  const {pressButton} = await launchWithPendingRead();

  await pressButton('Finance, change field');

  expect(screen.queryByText('Choose a field')).toBeNull();
});

test('a failed read of the other records replaces Home with the recovery screen', async () => {
  const {pendingRead} = await launchWithPendingRead();

  await act(async () => pendingRead.reject(new Error('Simulated failure')));

  expect(screen.queryByRole('button', {name: 'Start lesson'})).toBeNull();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
