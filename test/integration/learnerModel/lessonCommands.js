import fc from 'fast-check';
import {answerStep} from '../../../dev/seeds/answerLesson.js';
import {getLesson, getSteps, getWords} from '../../../src/course/index.js';
import {GUIDE_OPACITIES, checkCopy} from '../../../src/domain/copyCheck.js';
import {gradeResponse} from '../../../src/domain/gradeResponse.js';
import {getWordLegibility} from '../../../src/domain/legibility.js';
import {MAX_ATTEMPT_COUNT} from '../../../src/domain/lessonProgress.js';
import {getLocalDate} from '../../../src/domain/localDate.js';
import {scheduleReview} from '../../../src/domain/practice/scheduleReview.js';
import {getQuizQuestions} from '../../../src/domain/quiz.js';
import {selectUnlockedWord} from '../../../src/store/slices/wordsSlice.js';
import {LESSON_IDS, lessonIds, texts} from './arbitraries.js';
import {defineCommand} from './defineCommand.js';

const stepIndexes = fc.nat(getLesson(LESSON_IDS[0]).stepIds.length - 1);

const defineStepCommand = (name, parameterArbitraries, applyCommand) =>
  defineCommand(
    name,
    {lessonId: lessonIds, stepIndex: stepIndexes, ...parameterArbitraries},
    ({facts}, device, {lessonId, stepIndex, ...parameters}) =>
      applyCommand(facts, device, getSteps(lessonId)[stepIndex], parameters),
  );

const defineWordCommand = (name, parameterArbitraries, applyCommand) =>
  defineCommand(
    name,
    {wordIndex: fc.nat(), ...parameterArbitraries},
    ({facts}, device, {wordIndex, ...parameters}) => {
      const words = LESSON_IDS.flatMap(getWords).filter(
        word => facts[`word:${word.id}`],
      );
      if (words.length > 0) {
        const word = words[wordIndex % words.length];
        applyCommand(facts, device.getState(), word, parameters);
      }
    },
  );

function createWrongResponse({type, payload}, text) {
  if (type === 'fadingCopy') {
    const {passed, accuracy} = checkCopy(payload.clip.text, text);
    const copyTry = {text, passed, accuracy, attempts: MAX_ATTEMPT_COUNT};
    return {tries: GUIDE_OPACITIES.map(() => copyTry)};
  }
  if (type === 'contextRead' || type === 'dialogueQuiz') {
    const getChoices = ({answerIndex}) => [answerIndex ? 0 : 1, answerIndex];
    return {choices: getQuizQuestions(payload).map(getChoices)};
  }
  return {text, synonym: text, transcript: text};
}

function recordAnswer(facts, {id, payload}, score) {
  facts[`score:${id}`] = Math.max(score, facts[`score:${id}`] ?? 0);
  delete facts[`draft:${id}`];
  if (payload.word) {
    facts[`word:${payload.word.id}`] ??= {plays: 0, reviewCount: 0};
  }
}

function answerCorrectly(facts, device, step) {
  answerStep(device.store, step);
  recordAnswer(facts, step, 1);
}

function incrementWordFact(facts, word, counterName) {
  const fact = facts[`word:${word.id}`];
  facts[`word:${word.id}`] = {...fact, [counterName]: fact[counterName] + 1};
}

export const lessonCommands = [
  defineStepCommand('answerCorrectly', {}, answerCorrectly),

  defineCommand(
    'finishLesson',
    {lessonId: lessonIds},
    ({facts}, device, {lessonId}) =>
      getSteps(lessonId)
        .filter(step => step.required)
        .forEach(step => answerCorrectly(facts, device, step)),
  ),

  defineStepCommand(
    'failEveryAttempt',
    {text: texts},
    (facts, device, step, {text}) => {
      const attempt = gradeResponse(step, createWrongResponse(step, text));
      for (let index = 0; index < MAX_ATTEMPT_COUNT; index += 1) {
        device.getState().submitAttempt(step, attempt);
      }
      recordAnswer(facts, step, attempt.score);
    },
  ),

  defineStepCommand(
    'saveDraft',
    {text: texts},
    (facts, device, step, {text}) => {
      device.getState().saveDraft(step, {text});
      facts[`draft:${step.id}`] = text;
    },
  ),

  defineStepCommand('repeatStep', {}, (facts, device, step) => {
    device.getState().repeatStep(step);
    delete facts[`score:${step.id}`];
    delete facts[`draft:${step.id}`];
  }),

  defineStepCommand('skipStep', {}, (facts, device, step) => {
    device.getState().skipStep(step);
    device.getState().goToStep(step.lessonId, step.order + 1);
  }),

  defineWordCommand('playWord', {}, (facts, state, word) => {
    state.countWordPlay(word);
    incrementWordFact(facts, word, 'plays');
  }),

  defineWordCommand(
    'reviewWord',
    {isCorrect: fc.boolean(), isAssisted: fc.boolean()},
    (facts, state, word, answer) => {
      const {card} = selectUnlockedWord(state, word);
      state.saveReview(
        word,
        scheduleReview(card, answer, getLocalDate(Date.now())),
      );
      incrementWordFact(facts, word, 'reviewCount');
    },
  ),

  defineWordCommand(
    'writeWord',
    {text: texts, method: fc.constantFrom('pencil', 'typed')},
    (facts, state, word, {text, method}) => {
      const legibility = getWordLegibility(word.text, text);
      state.addHandwritingSample({wordId: word.id, legibility, method});
      facts[`sample:${new Date().toISOString()}`] = word.id;
    },
  ),
];
