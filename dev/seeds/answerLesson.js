import {getSteps} from '../../src/course/index.js';
import {GUIDE_OPACITIES, checkCopy} from '../../src/domain/copyCheck.js';
import {gradeResponse} from '../../src/domain/gradeResponse.js';
import {getQuizQuestions} from '../../src/domain/quiz.js';

const getQuizResponse = payload => ({
  choices: getQuizQuestions(payload).map(question => [question.answerIndex]),
});

function getCopyResponse({clip: {text}}) {
  const {passed, accuracy} = checkCopy(text, text);
  return {
    tries: GUIDE_OPACITIES.map(() => ({text, passed, accuracy, attempts: 1})),
  };
}

const MODEL_RESPONSE_GETTERS = {
  wordIntro: ({word}) => ({text: word.text, synonym: word.synonym}),
  speak: ({clip}) => ({transcript: clip.text.toLowerCase()}),
  fadingCopy: getCopyResponse,
  conversationQuestion: ({modelAnswer}) => ({text: modelAnswer}),
  contextRead: getQuizResponse,
  dialogueQuiz: getQuizResponse,
  writeEmail: ({modelAnswer}) => ({text: modelAnswer.join('\n')}),
};

/** Submits the model answer of step, graded by the app's own checks. */
export function answerStep(store, step) {
  const response = MODEL_RESPONSE_GETTERS[step.type](step.payload);
  store.getState().submitAttempt(step, gradeResponse(step, response));
}

/** Answers the first stepCount required steps (all by default) and moves to the next. */
export function answerLesson(store, lessonId, stepCount = Infinity) {
  getSteps(lessonId)
    .filter(step => step.required && step.order < stepCount)
    .forEach(step => answerStep(store, step));
  store.getState().goToStep(lessonId, stepCount);
}
