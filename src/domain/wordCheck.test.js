import fc from 'fast-check';
import {checkSynonym, checkWord} from './wordCheck.js';

test.each([
  ['letter case', 'budget', 'BudGet'],
  ['outer and repeated spaces', 'cash flow', ' cash \u00A0 flow\n'],
  ['a final full stop', 'budget', 'budget. '],
  ['a curly apostrophe', "buyer's market", 'buyer’s market'],
  ['dash style', 'follow-up', 'follow–up'],
  ['full-width characters', 'budget', 'ｂｕｄｇｅｔ。'],
  ['a Turkish capital I', 'invoice', 'İnvoice'],
  ['invisible characters', 'budget', '\u200Ebudget'],
])('checkWord ignores %s', (_, expectedText, inputText) => {
  expect(checkWord(expectedText, inputText)).toBe(true);
});

test.each(['budgets', 'bud get', 'budgét', ''])(
  'checkWord rejects "%s"',
  inputText => {
    expect(checkWord('budget', inputText)).toBe(false);
  },
);

test('checkWord rejects any added letter', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[a-z]{1,12}$/),
      fc.nat(12),
      (word, index) => {
        expect(
          checkWord(word, `${word.slice(0, index)}e${word.slice(index)}`),
        ).toBe(false);
      },
    ),
    {seed: 7},
  );
});

test('checkSynonym accepts any entry of the list', () => {
  expect(checkSynonym(['money', 'legal tender'], 'Legal tender.')).toBe(true);
});

test('checkSynonym rejects part of an entry', () => {
  expect(checkSynonym(['money', 'legal tender'], 'legal')).toBe(false);
});
