import {screen} from '@testing-library/react-native';
import {createTestServices} from '../../../test/createTestServices.js';
import {advanceTime, launchApp, renderApp} from '../../../test/renderApp.js';
import {renderLesson} from '../../../test/renderLesson.js';

const WRITE_ALERT = 'Your progress is not saved yet';

test('a render error shows the recovery screen and loses nothing', async () => {
  const {services, enterText, pressButton} = await renderLesson({
    answeredStepCount: 2,
  });
  await enterText('Write the word', 'spe');
  const {audioPlayer} = services;
  const {playbackStore} = audioPlayer;
  console.error.mockImplementation(() => {});

  audioPlayer.playbackStore = null;
  await pressButton('Previous step');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  audioPlayer.playbackStore = playbackStore;
  await pressButton('Try again');
  await pressButton('Continue lesson');

  expect(screen.getByLabelText('Write the word')).toHaveDisplayValue('spe');
});

test('a failed write is shown until a retry succeeds', async () => {
  const {services, enterText} = await renderLesson();

  services.storage.shouldFail = () => true;
  await enterText('Write the word', 'bud');
  expect(await screen.findByText(WRITE_ALERT)).toBeOnTheScreen();

  services.storage.shouldFail = () => false;
  await advanceTime(3000);
  expect(screen.queryByText(WRITE_ALERT)).toBeNull();
});

test('a corrupt record is reported at launch', async () => {
  const {services, restartApp} = await renderApp();
  services.storage.values.set('deskspeak:lessonsById:finance-a1-1', '{');

  await restartApp();

  expect(
    screen.getByText('We couldn’t read some of your progress'),
  ).toBeOnTheScreen();
});

test('unreadable storage can be tried again', async () => {
  const services = createTestServices();
  services.storage.shouldFail = () => true;
  const {pressButton} = await launchApp(services);

  services.storage.shouldFail = () => false;
  await pressButton('Try again');

  expect(await screen.findByText('What do you work in?')).toBeOnTheScreen();
});
