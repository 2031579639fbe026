import {
  advanceRound,
  answerQuestion,
  createRound,
  getRoundResults,
} from './practiceRound.js';

function answerQuestions(verdicts) {
  return verdicts.reduce(
    (round, isCorrect) => advanceRound(answerQuestion(round, {isCorrect})),
    createRound([{word: 'budget'}, {word: 'cost'}]),
  );
}

test('a missed word is asked again at the end', () => {
  expect(answerQuestions([false]).questions.map(({word}) => word)).toEqual([
    'budget',
    'cost',
    'budget',
  ]);
});

test('a missed retry is not asked a third time', () => {
  expect(answerQuestions([false, true, false]).questions).toHaveLength(3);
});

test('advancing twice skips no question', () => {
  expect(advanceRound(answerQuestions([true])).questionIndex).toBe(1);
});

test('the results hold the first answer to each word', () => {
  expect(getRoundResults(answerQuestions([false, true, true]))).toEqual([
    {word: 'budget', isCorrect: false},
    {word: 'cost', isCorrect: true},
  ]);
});
