import fc from 'fast-check';
import {getSentenceLegibility, getWordLegibility} from './legibility.js';

const SENTENCE = 'We spend too much.';

test.each([
  ['an exact word', 'budget', 1],
  ['another case, with spaces and a period', ' Budget. ', 1],
  ['one wrong letter', 'budjet', 5 / 6],
  ['two missing letters', 'budg', 4 / 6],
  ['no text', '', 0],
  ['more edits than letters', 'spending plan for the year', 0],
])('word legibility of %s', (description, writtenText, expected) => {
  expect(getWordLegibility('budget', writtenText)).toBeCloseTo(expected);
});

test.each([
  ['no capitals or punctuation', 'we spend too much', 1],
  ['one wrong letter', 'We spent too much', 3.8 / 4],
  ['a missing first word', 'spend too much', 3 / 4],
  ['an extra word', 'We all spend too much', 4 / 5],
  ['a missing word and a wrong letter', 'spent too much', 2.8 / 4],
  ['no words', '?!', 0],
])('sentence legibility with %s', (description, writtenText, expected) => {
  expect(getSentenceLegibility(SENTENCE, writtenText)).toBeCloseTo(expected);
});

test('a copy that passes without its hyphen is fully legible', () => {
  expect(getSentenceLegibility('Send a follow-up.', 'send a followup')).toBe(1);
});

test.each([
  ['word', text => getWordLegibility('budget', text)],
  ['sentence', text => getSentenceLegibility(SENTENCE, text)],
])('%s legibility is between 0 and 1 for any text', (name, getLegibility) => {
  const textArbitrary = fc.oneof(fc.string({unit: 'binary'}), fc.lorem());
  fc.assert(
    fc.property(textArbitrary, text => {
      const legibility = getLegibility(text);
      return legibility >= 0 && legibility <= 1;
    }),
    {seed: 1},
  );
});
