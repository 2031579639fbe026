import {act, screen, waitFor} from '@testing-library/react-native';
import {answerLesson} from '../dev/seeds/answerLesson.js';
import {getLesson} from '../src/course/index.js';
import {renderApp} from './renderApp.js';

export const LESSON_ID = 'finance-a1-1';

/** The index of the first step of each type in "Talk about a budget". */
export const STEP_INDEXES = {
  wordIntro: 0,
  speak: 5,
  fadingCopy: 6,
  conversationQuestion: 10,
  contextRead: 12,
  dialogueQuiz: 13,
  writeEmail: 14,
};

/** Opens "Talk about a budget" from Home, with its first steps answered. */
export async function renderLesson({
  answeredStepCount = 0,
  currentStepIndex = answeredStepCount,
  ...appOptions
} = {}) {
  const app = await renderApp({
    ...appOptions,
    seed: store => {
      answerLesson(store, LESSON_ID, answeredStepCount);
      store.getState().goToStep(LESSON_ID, currentStepIndex);
    },
  });
  const {speechRecognizer} = app.services;
  await app.pressButton(/Talk about a budget, /);

  return {
    ...app,
    readLessonRecord: async () =>
      (await app.readStoredState()).lessonsById[LESSON_ID],

    async enterText(label, text) {
      await app.user.paste(screen.getByLabelText(label), text);
    },

    /** Presses buttonName, says transcript and lets the recogniser end. */
    async speak(buttonName, transcript, hearOptions) {
      await app.pressButton(buttonName);
      await waitFor(() =>
        expect(speechRecognizer.listeningStore.getState().isListening).toBe(
          true,
        ),
      );
      await act(async () => {
        speechRecognizer.hear(transcript, hearOptions);
        speechRecognizer.endSession();
      });
    },
  };
}

export function getAnsweredStepIndexes(record) {
  const {stepIds} = getLesson(LESSON_ID);
  return [...stepIds.keys()].filter(index => stepIds[index] in record.answers);
}
