import fc from 'fast-check';
import {buildWordIndex, searchWords} from './wordSearch.js';

const FIELDS = [{id: 'design'}, {id: 'finance'}];
const WORDS = [
  ['finance', 'over budget', 'too costly'],
  ['finance', 'budget', 'spending plan'],
  ['finance', 'allowance', 'budget limit'],
  ['finance', 'follow-up', 'next contact'],
  ['finance', 'P&L', 'income statement'],
  ['design', 'résumé', 'CV'],
].map(([fieldId, text, synonym]) => ({fieldId, text, synonym}));
const WORD_INDEX = buildWordIndex(FIELDS, WORDS);

const findTexts = query =>
  searchWords(WORD_INDEX, query).flatMap(({words}) =>
    words.map(word => word.text),
  );

test('an empty query lists every word by field, then alphabetically', () => {
  expect(findTexts('')).toEqual([
    'résumé',
    'allowance',
    'budget',
    'follow-up',
    'over budget',
    'P&L',
  ]);
});

test('prefix matches precede infix matches, which precede synonym matches', () => {
  expect(findTexts('budg')).toEqual(['budget', 'over budget', 'allowance']);
});

test('a field without a match is left out', () => {
  expect(searchWords(WORD_INDEX, 'cv').map(({field}) => field.id)).toEqual([
    'design',
  ]);
});

test.each([
  ['  SPENDING   plan ', 'budget'],
  ['resume', 'résumé'],
  ['ｒésumé', 'résumé'],
  ['follow up', 'follow-up'],
  ['follow–', 'follow-up'],
  ['allowance. ', 'allowance'],
  ['p&l', 'P&L'],
])('query %j finds %j', (query, expectedText) => {
  expect(findTexts(query)).toEqual([expectedText]);
});

test.each(['.', '.*', '(', '[a-z]', '\\', '予算'])(
  'query %j is literal text',
  query => {
    expect(findTexts(query)).toEqual([]);
  },
);

test('every substring of a word finds that word', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...WORDS),
      fc.nat(3),
      fc.nat(12),
      ({text}, startIndex, endIndex) => {
        const query = text.slice(0, endIndex).slice(startIndex);
        expect(findTexts(query)).toContain(text);
      },
    ),
    {seed: 6, numRuns: 500},
  );
});
