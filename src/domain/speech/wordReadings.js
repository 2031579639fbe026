import {toAmericanSpelling} from '../text/americanSpelling.js';
import {getLongForms} from '../text/contractions.js';
import {parseWordList} from '../text/wordLists.js';
import {ABBREVIATIONS, NUMERAL_PREFIXES, UNITS} from './abbreviations.js';
import {
  LETTERS_BY_NAME,
  NUMBER_HOMOPHONES,
  getHomophoneGroups,
} from './homophones.js';
import {isNumber, isNumeral} from './numberWords.js';
import {hasText} from './parseNumbers.js';
import {createKey, createPhraseReadings, createReading} from './readings.js';

const MAX_ACRONYM_LENGTH = 6;

// These do not sound like the two words that they spell: "are a", "so on".
const NON_COMPOUNDS = new Set(
  parseWordList(`
    area soon often notice notable nowhere heat meat mean bean beat door goat goon
    theme some tome therapist
  `),
);

function getSpellings(text) {
  const letters = text.replace(/'/g, '');
  if (!text.endsWith("'s")) {
    return [letters, toAmericanSpelling(letters)];
  }
  // A possessive sounds like the plural: "company's", "companies".
  const owner = toAmericanSpelling(letters.slice(0, -1));
  return [
    letters,
    `${owner}s`
      .replace(/([^aeiou])ys$/, '$1ies')
      .replace(/([sxz]|[cs]h)s$/, '$1es'),
  ];
}

function getSpellingReadings(tokens, index) {
  const {text} = tokens[index];
  const isOpaque = isNumeral(tokens[index]) || NON_COMPOUNDS.has(text);
  return [...new Set(getSpellings(text))]
    .flatMap(spelling => [
      isOpaque ? createKey('literal', spelling) : spelling,
      ...getHomophoneGroups(spelling).map(group => createKey('sound', group)),
    ])
    .map(key => createReading(index + 1, key));
}

function getAbbreviationReadings(tokens, index) {
  const {text} = tokens[index];
  const nextToken = tokens[index + 1];
  const isAfterAmount =
    isNumber(tokens[index - 1]) || hasText(tokens[index - 1], '/', '°', 'sq');
  const units = (isAfterAmount && UNITS.get(text)) || [];
  return [
    ...createPhraseReadings(index + 1, [
      ...(ABBREVIATIONS.get(text) ?? []),
      ...((isNumeral(nextToken) && NUMERAL_PREFIXES.get(text)) || []),
      ...units.flatMap(unit => [unit, `${unit}s`]),
      ...(text === 'negative' && isNumber(nextToken) ? ['minus'] : []),
      ...(text === 'of' &&
      hasText(tokens[index - 1], 'could', 'should', 'would')
        ? ['have']
        : []),
    ]),
    // "e.g.", "i.e."
    ...(nextToken?.separator === '.'
      ? createPhraseReadings(
          index + 2,
          ABBREVIATIONS.get(text + nextToken.text),
        )
      : []),
  ];
}

/** Reads "to" as 2, except beside a number: "two to five" is not 225. */
function getNumberHomophoneReadings(tokens, index) {
  const value = NUMBER_HOMOPHONES.get(tokens[index].text);
  return value && !isNumber(tokens[index - 1]) && !isNumber(tokens[index + 1])
    ? [createReading(index + 1, createKey('number', value))]
    : [];
}

function getLetter(token) {
  return token?.text.length === 1 && !isNumeral(token)
    ? token.text
    : LETTERS_BY_NAME.get(token?.text)?.[0];
}

/** Reads the names of two or more letters as an acronym: "see ee oh". */
function getAcronymReadings(tokens, index) {
  const readings = [];
  let acronym = getLetter(tokens[index]);
  while (
    acronym &&
    acronym.length < MAX_ACRONYM_LENGTH &&
    getLetter(tokens[index + acronym.length])
  ) {
    acronym += getLetter(tokens[index + acronym.length]);
    readings.push(createReading(index + acronym.length, acronym));
  }
  return readings;
}

/** Returns the readings of tokens[index] as a word, a symbol or an abbreviation. */
export function getWordReadings(tokens, index) {
  return [
    ...getSpellingReadings(tokens, index),
    ...getLongForms(tokens[index].text, tokens[index + 1]?.text).map(words =>
      createReading(index + 1, ...words),
    ),
    ...getAbbreviationReadings(tokens, index),
    ...getNumberHomophoneReadings(tokens, index),
    ...getAcronymReadings(tokens, index),
  ];
}
