import fc from 'fast-check';
import {
  containsKeyword,
  findKeywordRanges,
  findKeywords,
  getWordsOutsideKeywords,
} from './keywordMatch.js';

const findKeywordTexts = (text, keyword) =>
  findKeywordRanges(text, keyword).map(({startOffset, endOffset}) =>
    text.slice(startOffset, endOffset),
  );

test.each([
  ['paid', 'pay'],
  ['planning', 'plan'],
  ['deliveries', 'delivery'],
  ['cheaper', 'cheap'],
  ['has to', 'have to'],
  ['colours', 'color'],
  ['organised', 'organize'],
  ['organizing', 'organise'],
  ['dont', "don't"],
  ['didnt', 'did not'],
  ['I’d', 'I would'],
  ["the price's gone up", 'has gone up'],
  ["the client's budget", 'client'],
  ['work flows', 'workflow'],
  ['followups', 'follow-up'],
  ['e-mail', 'email'],
  ['12000', '12,000'],
  ['ＣＡＦÉ', 'cafe'],
])('"%s" contains the keyword "%s"', (text, keyword) => {
  expect(containsKeyword(text, keyword)).toBe(true);
});

test.each([
  ['feed', 'fee'],
  ['planes', 'plan'],
  ['news', 'new'],
  ['new', 'news'],
  ['customer', 'custom'],
  ['caring', 'car'],
  ['evening', 'even'],
  ['thing', 'the'],
  ['four', 'for'],
  ['ago', 'a go'],
  ['so on', 'soon'],
  ['work. Flow', 'workflow'],
  ["Maria's report", 'is'],
  ['budget', ''],
])('"%s" does not contain the keyword "%s"', (text, keyword) => {
  expect(containsKeyword(text, keyword)).toBe(false);
});

test('findKeywords returns the keywords that are present', () => {
  expect(findKeywords('We cut costs.', ['cost', 'price', 'cut'])).toEqual([
    'cost',
    'cut',
  ]);
});

test('getWordsOutsideKeywords omits every word of a phrase', () => {
  expect(getWordsOutsideKeywords('We signed off today', ['sign off'])).toEqual([
    'we',
    'today',
  ]);
});

test('findKeywordRanges covers each occurrence as written', () => {
  expect(
    findKeywordTexts('We’ll  Follow-up 🙂 on the followups.', 'follow up'),
  ).toEqual(['Follow-up', 'followups']);
});

test('findKeywordRanges keeps its offsets after any text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), prefix => {
      expect(findKeywordTexts(`${prefix} Invoices.`, 'invoice')).toEqual([
        'Invoices',
      ]);
    }),
    {seed: 7},
  );
});
