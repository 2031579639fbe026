import {
  advanceRound,
  answerQuestion,
  createRound,
  getRoundResults,
} from './practiceRound.js';

function playRound(verdicts) {
  return verdicts.reduce(
    (round, isCorrect) => advanceRound(answerQuestion(round, {isCorrect})),
    createRound([{word: 'budget'}, {word: 'cost'}]),
  );
}

test('a missed word is asked again at the end', () => {
  expect(playRound([false]).questions.map(({word}) => word)).toEqual([
    'budget',
    'cost',
    'budget',
  ]);
});

test('a missed retry is not asked a third time', () => {
  expect(playRound([false, true, false]).questions).toHaveLength(3);
});

test('advancing twice skips no question', () => {
  expect(advanceRound(playRound([true])).questionIndex).toBe(1);
});

test('the results hold the first answer to each word', () => {
  expect(getRoundResults(playRound([false, true, true]))).toEqual([
    {word: 'budget', isCorrect: false},
    {word: 'cost', isCorrect: true},
  ]);
});
