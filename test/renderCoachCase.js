import {screen} from '@testing-library/react-native';
import {answerLesson} from '../dev/seeds/answerLesson.js';
import {getCoachCase, getLesson} from '../src/course/index.js';
import {PROVIDER_NAME} from './fakes/FakeCoachClient.js';
import {advanceTime, renderApp} from './renderApp.js';

export const CHAT_CASE = getCoachCase('finance-a1-1.coach');
export const CALL_CASE = getCoachCase('finance-a1-2.coach');

/** Launches the app on Home, with the lesson of coachCase finished. */
export async function renderCoachCase(
  coachCase,
  {tier = 'proAI', consentedProviderName = PROVIDER_NAME, services} = {},
) {
  const app = await renderApp({
    tier,
    services,
    seed: store => {
      answerLesson(store, coachCase.lessonId);
      store.getState().setConsentedProvider(consentedProviderName);
    },
  });

  async function pressButton(name) {
    await app.pressButton(name);
    await advanceTime(0);
  }

  const pressLessonCard = () =>
    pressButton(new RegExp(`^${getLesson(coachCase.lessonId).title}, `));

  async function openCase() {
    await pressLessonCard();
    await pressButton(/^(Do bonus|See bonus result)/);
  }

  const typeMessage = text =>
    app.user.paste(screen.getByLabelText('Write your reply'), text);

  return {
    ...app,
    coachClient: app.services.coachClient,
    pressButton,
    pressLessonCard,
    openCase,
    typeMessage,

    async startSession() {
      await openCase();
      await pressButton('Start');
    },

    async sendMessage(text) {
      await typeMessage(text);
      await pressButton('Send');
    },
  };
}
