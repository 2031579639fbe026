import {act, screen} from '@testing-library/react-native';
import {StatusBar} from 'expo-status-bar';
import {answerLesson} from '../../dev/seeds/answerLesson.js';
import {seedStorage} from '../../dev/seeds/seedStorage.js';
import {createTestServices} from '../../test/createTestServices.js';
import {advanceTime, launchApp, renderApp} from '../../test/renderApp.js';

/** Launches the app with the read of its records pending until it is resolved or rejected. */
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
  storage.multiGet = keys => readPromise.then(() => multiGet(keys));
  storage.writtenEntries.length = 0;
  return {...(await launchApp(services)), pendingRead};
}

test('no control is shown while the records load', async () => {
  await launchWithPendingRead();

  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('nothing is written while the records load', async () => {
  const {services} = await launchWithPendingRead();

  await advanceTime(60 * 1000);

  expect(services.storage.writtenEntries).toEqual([]);
});

test('Home shows the stored progress once the records have loaded', async () => {
  const {pendingRead} = await launchWithPendingRead();

  await act(async () => pendingRead.resolve());

  expect(
    screen.getByRole('button', {name: /Talk about a budget, Finished/}),
  ).toBeOnTheScreen();
});

test('the lessons of other fields load together with Home', async () => {
  const {user, pendingRead} = await launchWithPendingRead();
  await act(async () => pendingRead.resolve());

  await user.press(screen.getByRole('tab', {name: 'Progress'}));

  expect(screen.getByLabelText('2 lessons')).toBeOnTheScreen();
});

test('a failed read shows the recovery screen', async () => {
  const {pendingRead} = await launchWithPendingRead();

  await act(async () => pendingRead.reject(new Error('Simulated failure')));

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

test('the status bar follows the theme after launch', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('auto');
});
