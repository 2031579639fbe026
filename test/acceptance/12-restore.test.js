import {screen} from '@testing-library/react-native';
import {getFields, getLessons} from '../../src/course/index.js';
import {canOpenLesson} from '../../src/domain/access.js';
import {getEffectiveTier} from '../../src/domain/entitlement.js';
import {createTestServices} from '../createTestServices.js';
import {advanceTime, renderApp, launchApp} from '../renderApp.js';

const LOCKED_CARD_NAME = /, Locked$/;

async function buyProAndReinstall() {
  const {user, pressButton, services} = await renderApp();
  await user.press(screen.getAllByLabelText(LOCKED_CARD_NAME)[0]);
  await user.press(await screen.findByRole('radio', {name: /^Pro, \$/}));
  await pressButton('Get Pro');
  await screen.findByText('Welcome to Pro');
  screen.unmount();
  await services.billing.requireRestore();

  const app = await launchApp(createTestServices({billing: services.billing}));
  await app.user.press(screen.getByRole('radio', {name: 'Finance'}));
  await app.pressButton('Continue');
  await app.pressButton('Start learning');
  return app;
}

test('Restore after a reinstall unlocks all lessons', async () => {
  const {user, pressButton, readStoredState} = await buyProAndReinstall();
  expect(screen.getAllByLabelText(LOCKED_CARD_NAME)).not.toHaveLength(0);

  await user.press(screen.getByRole('tab', {name: 'Settings'}));
  await pressButton('Restore purchases');
  await screen.findByText('Your Pro plan is active');
  await user.press(screen.getByRole('tab', {name: 'Home'}));
  await advanceTime(0);

  expect(screen.getAllByLabelText(/, A2, Available$/)).toHaveLength(5);
  const {entitlement} = await readStoredState();
  const tier = getEffectiveTier(entitlement, new Date().toISOString());
  const openLessons = getFields()
    .flatMap(field => getLessons(field.id))
    .filter(lesson => canOpenLesson(lesson, tier, 'finance'));
  expect(openLessons).toHaveLength(180);
});
