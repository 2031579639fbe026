import {checkAnswer} from './answerCheck.js';
import {checkEmail} from './emailCheck.js';
import {getMean} from './getMean.js';
import {getQuizQuestions} from './quiz.js';
import {checkSpeech} from './speechCheck.js';
import {checkSynonym, checkWord} from './wordCheck.js';

const gradeParts = partResults => ({
  correct: partResults.every(Boolean),
  score: getMean(partResults.map(Number)),
});

// A quiz and a fading copy are graded once, after their last part.
function gradeQuiz(payload, {choices}) {
  const firstChoiceResults = getQuizQuestions(payload).map(
    (question, index) => choices[index][0] === question.answerIndex,
  );
  const retryCount = choices.flat().length - choices.length;
  return {...gradeParts(firstChoiceResults), isFinal: true, retryCount};
}

function gradeFadingCopy(payload, {tries}) {
  return {
    correct: tries.every(copyTry => copyTry.passed),
    score: getMean(tries.map(copyTry => copyTry.accuracy)),
    isFinal: true,
    retryCount: tries.reduce((sum, copyTry) => sum + copyTry.attempts - 1, 0),
  };
}

const GRADERS_BY_STEP_TYPE = {
  wordIntro: ({word}, {text, synonym}) =>
    gradeParts([
      checkWord(word.text, text),
      checkSynonym(word.acceptedSynonyms, synonym),
    ]),
  speak: ({clip}, {transcript}) => {
    const {passed, accuracy} = checkSpeech(clip.text, transcript);
    return {correct: passed, score: accuracy};
  },
  fadingCopy: gradeFadingCopy,
  conversationQuestion: (question, {text}) =>
    gradeParts([checkAnswer(question, text).passed]),
  contextRead: gradeQuiz,
  dialogueQuiz: gradeQuiz,
  writeEmail: (emailTask, {text}) => {
    const {score} = checkEmail(emailTask, text);
    return {correct: score === 1, score};
  },
};

/** Returns the attempt {response, correct, score, isFinal?, retryCount?}. */
export function gradeResponse(step, response) {
  return {response, ...GRADERS_BY_STEP_TYPE[step.type](step.payload, response)};
}
