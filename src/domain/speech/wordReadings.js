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
import {createKey, createPhraseReadings, createReading} from './readings.js';
import {hasText} from './tokens.js';

const MAX_ACRONYM_LENGTH = 6;

// These do not sound like the two words that they spell: "are a", "so on".
const NON_COMPOUNDS = new Set(
  parseWordList(`
    area soon often notice notable nowhere heat meat mean bean beat door goat goon
    theme some tome therapist
  `),
);

function getSpellings(text) {
  const letters = text.replaceAll("'", '');
  // A possessive sounds like the plural: "company's", "companies".
  const otherSpelling = text.endsWith("'s")
    ? `${toAmericanSpelling(letters.slice(0, -1))}s`
        .replace(/([^aeiou])ys$/, '$1ies')
        .replace(/([sxz]|[cs]h)s$/, '$1es')
    : toAmericanSpelling(letters);
  return otherSpelling === letters ? [letters] : [letters, otherSpelling];
}

function getSpellingReadings(tokens, index) {
  const {text} = tokens[index];
  const isOpaque = isNumeral(tokens[index]) || NON_COMPOUNDS.has(text);
  return getSpellings(text)
    .flatMap(spelling => [
      isOpaque ? createKey('literal', spelling) : spelling,
      ...getHomophoneGroups(spelling).map(group => createKey('sound', group)),
    ])
    .map(key => createReading(index + 1, key));
}

function getExpansions(tokens, index) {
  const {text} = tokens[index];
  const previousToken = tokens[index - 1];
  const nextToken = tokens[index + 1];
  if (text === '/' && isNumeral(previousToken) && isNumeral(nextToken)) {
    return ['slash', 'over', 'out_of'];
  }
  if (text === 'negative' && isNumber(nextToken)) {
    return ['minus'];
  }
  if (text === 'of' && hasText(previousToken, 'could', 'should', 'would')) {
    return ['have'];
  }
  if (
    UNITS.has(text) &&
    (isNumber(previousToken) || hasText(previousToken, '/', '°', 'sq'))
  ) {
    return UNITS.get(text)
      .flatMap(unit => [unit, `${unit}s`])
      .concat(ABBREVIATIONS.get(text) ?? []);
  }
  return (
    (isNumeral(nextToken) && NUMERAL_PREFIXES.get(text)) ||
    ABBREVIATIONS.get(text)
  );
}

function getAbbreviationReadings(tokens, index) {
  const readings = createPhraseReadings(
    index + 1,
    getExpansions(tokens, index),
  );
  if (UNITS.has(tokens[index].text) && hasText(tokens[index + 1], '2')) {
    // "m²" normalises to "m2".
    return readings.concat(
      readings.map(({keys}) => createReading(index + 2, 'square', ...keys)),
    );
  }
  if (tokens[index + 1]?.separator !== '.') {
    return readings;
  }
  // "e.g.", "i.e."
  const letters = tokens[index].text + tokens[index + 1].text;
  return readings.concat(
    createPhraseReadings(index + 2, ABBREVIATIONS.get(letters)),
  );
}

function getNumberHomophoneReadings(tokens, index) {
  const value = NUMBER_HOMOPHONES.get(tokens[index].text);
  return value ? [createReading(index + 1, createKey('number', value))] : [];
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
