import {parseWordList} from '../text/wordLists.js';

const SMALL_CARDINALS = parseWordList(`
  zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen
`);
const SMALL_ORDINALS = parseWordList(`
  zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth
`);
const TENS = parseWordList(
  'twenty thirty forty fifty sixty seventy eighty ninety',
);

export const CARDINAL_VALUES = new Map([
  ...SMALL_CARDINALS.map((word, value) => [word, value]),
  ...TENS.map((word, index) => [word, (index + 2) * 10]),
  ['nought', 0],
  ['naught', 0],
]);

/** In ascending order. An abbreviation counts only after a number. */
export const SCALES = [
  {value: 1e2, word: 'hundred', abbreviations: []},
  {value: 1e3, word: 'thousand', abbreviations: ['k', 'grand']},
  {value: 1e6, word: 'million', abbreviations: ['m', 'mn', 'mil']},
  {value: 1e9, word: 'billion', abbreviations: ['b', 'bn']},
  {value: 1e12, word: 'trillion', abbreviations: ['t', 'tn']},
];

export const SCALE_VALUES = new Map(
  SCALES.map(({word, value}) => [word, value]),
);

export const ORDINAL_VALUES = new Map([
  ...SMALL_ORDINALS.map((word, value) => [word, value]),
  ...TENS.map(word => [word.replace(/y$/, 'ieth'), CARDINAL_VALUES.get(word)]),
  ...SCALES.map(({word, value}) => [`${word}th`, value]),
]);

const isNumberWord = text =>
  CARDINAL_VALUES.has(text) || SCALE_VALUES.has(text);

const SCALE_SPELLINGS = new Set(
  SCALES.flatMap(({word, abbreviations}) => [word, ...abbreviations]),
);

export function isScale(token) {
  return SCALE_SPELLINGS.has(token?.text);
}

export function isNumeral(token) {
  return token !== undefined && token.text[0] >= '0' && token.text[0] <= '9';
}

export function isNumber(token) {
  return isNumeral(token) || isNumberWord(token?.text);
}

const SUFFIXED_NUMBER_WORDS = new Map(
  [...CARDINAL_VALUES.keys(), ...SCALE_VALUES.keys()].flatMap(word => [
    [`${word}s`.replace('tys', 'ties'), [word, 's']],
    [`${word}fold`, [word, 'fold']],
    [`${word}ish`, [word, 'ish']],
  ]),
);

/** Splits a number word as its numeral is split: "nineties" → ninety, s, like "90s". */
export function splitNumberSuffix(text) {
  return SUFFIXED_NUMBER_WORDS.get(text) ?? [text];
}
