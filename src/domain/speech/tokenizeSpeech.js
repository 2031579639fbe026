import {normalizeSearchText} from '../text/normalizeText.js';
import {splitNumberSuffix} from './numberWords.js';

// A word past either limit is one opaque token, which bounds the parsing time.
const MAX_PARSED_WORD_LENGTH = 80;
const MAX_TOKENS_PER_WORD = 12;

const LETTER = '[a-z\\u00DF-\\u00F6\\u00F8-\\u1FFF\\u3040-\\uD7FF]';
const SYMBOL = '[$€£¥₹¢%&+@#=°×]';
const INTEGER = '(?:\\d{1,3}(?:,\\d{3})+(?!\\d)|\\d+)';

const TOKEN_PATTERN = new RegExp(
  [
    `${INTEGER}(?:st|nd|rd|th)\\b`,
    '(?:[01]?\\d|2[0-4]):[0-5]\\d(?!\\d)',
    '\\d+(?:\\.\\d+){2,}',
    `${INTEGER}(?:\\.\\d+)?`,
    `${LETTER}+(?:'${LETTER}+)*`,
    `${SYMBOL}|/`,
  ].join('|'),
  'g',
);
const SPOKEN_CHARACTER_PATTERN = new RegExp(`\\d|${LETTER}|${SYMBOL}`);
const PLAIN_WORD_PATTERN = /^[a-zA-Z]+$/;
const DOTTED_NUMBER_PATTERN = /^\d+\.\d+\./;

function normalizeWord(word) {
  if (PLAIN_WORD_PATTERN.test(word)) {
    return word.toLowerCase();
  }
  // The space keeps "1½" from becoming "11/2".
  return normalizeSearchText(word.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/⁄/g, '/')
    .replace(/^([("$€£¥-]*)\.(?=\d)/, (_, prefix) => `${prefix}0.`);
}

function splitToken(text, separator) {
  if (DOTTED_NUMBER_PATTERN.test(text)) {
    return text.split('.').map((part, index) => ({
      text: part,
      separator: index === 0 ? separator : '.',
    }));
  }
  return splitNumberSuffix(text).map((part, index) => ({
    text: part,
    separator: index === 0 ? separator : '',
  }));
}

function tokenizeWord(word) {
  const matches =
    word.length > MAX_PARSED_WORD_LENGTH
      ? []
      : [...word.matchAll(TOKEN_PATTERN)];
  if (matches.length === 0 || matches.length > MAX_TOKENS_PER_WORD) {
    return [{text: `<${word.replace(/\W/g, '')}>`, separator: ' '}];
  }
  const tokens = [];
  let offset = 0;
  for (const match of matches) {
    const separator = word.slice(offset, match.index);
    if (
      offset === 0 &&
      / [("]?-$/.test(separator) &&
      /^[\d$€£¥]/.test(match[0])
    ) {
      tokens.push({text: '-', separator: ' '}, ...splitToken(match[0], ''));
    } else {
      tokens.push(...splitToken(match[0], separator));
    }
    offset = match.index + match[0].length;
  }
  return tokens;
}

/**
 * Splits the first maxWordCount spoken words of rawWords into tokens
 * {text, separator}: letters, numerals and symbols, each with the spaces and
 * punctuation before it. Also returns words [{rawIndex, startIndex}], which
 * omits a raw word that is only punctuation.
 */
export function tokenizeSpeech(rawWords, maxWordCount = Infinity) {
  const tokens = [];
  const words = [];
  let punctuation = '';
  for (
    let rawIndex = 0;
    rawIndex < rawWords.length && words.length < maxWordCount;
    rawIndex++
  ) {
    const word = normalizeWord(rawWords[rawIndex]);
    if (SPOKEN_CHARACTER_PATTERN.test(word)) {
      words.push({rawIndex, startIndex: tokens.length});
      tokens.push(...tokenizeWord(`${punctuation} ${word}`));
      punctuation = word.endsWith(',') ? ',' : '';
    } else {
      punctuation = word.slice(0, 1);
    }
  }
  return {tokens, words};
}
