import {getQuestionMode, gradeRecall} from './questions.js';

const WORD = {
  text: 'spend',
  exampleSentence: 'We spent too much.',
  acceptedSynonyms: ['pay', 'use'],
};

test('the modes rotate within a round', () => {
  expect([0, 1, 2, 3].map(index => getQuestionMode(WORD, index, 0))).toEqual([
    'audio',
    'definition',
    'gap',
    'audio',
  ]);
});

test('the next review of a word uses the next mode', () => {
  expect(getQuestionMode(WORD, 0, 1)).toBe('definition');
});

test('a separated phrasal verb is asked by definition instead of a gap', () => {
  const word = {text: 'pay back', exampleSentence: 'We will pay you back.'};

  expect(getQuestionMode(word, 2, 0)).toBe('definition');
});

test.each([
  ['gap', 'spent', 'correct'],
  ['gap', 'spend', 'correct'],
  ['gap', 'spends', 'wrong'],
  ['audio', ' Spend. ', 'correct'],
  ['audio', 'spent', 'wrong'],
  ['definition', 'spand', 'wrong'],
  ['definition', 'Pay', 'synonym'],
])('in %s mode, %j is graded %s', (mode, inputText, expectedGrade) => {
  expect(gradeRecall({word: WORD, mode}, inputText)).toBe(expectedGrade);
});
