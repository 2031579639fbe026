import {spellOutNumbers} from './numberWords.js';

const TITLES = {Mr: 'mister', Mrs: 'missus', Ms: 'Ms', Dr: 'doctor'};
const WORD_PATTERN = /(\p{L}+(?:'\p{L}+)*)([^\p{L}]*)/gu;

function expandAbbreviations(text) {
  return text
    .replace(/\b(Mr|Mrs|Ms|Dr)\./g, (match, title) => TITLES[title])
    .replace(/\b([ap])\.m(?:\.(?!$| (?!I\b|Monday|Tuesday|Wednesday|Thursday|Friday|\p{L}+ time\b)\p{Lu}))?/gu, (match, letter) => `${letter.toUpperCase()}M`)
    .replace(/\bU\.S\.(?!$)/g, 'US')
    .replace(/ ?& ?/g, ' and ');
}

function removeDiacritics(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

function parseSentence(sentenceText) {
  const tokens = [...sentenceText.matchAll(WORD_PATTERN)].map(({1: text, 2: separator, index}) => ({
    text,
    word: text.toLowerCase(),
    offset: index,
    isHyphenated: separator === '-',
    endsClause: /[,;:]| - /.test(separator),
  }));
  tokens.at(-1).endsClause = true;
  return {text: sentenceText, tokens, isQuestion: /\?["']?$/.test(sentenceText)};
}

/**
 * Splits text into sentences of speakable tokens. `isHyphenated` and
 * `endsClause` describe the separator after a token.
 */
export function parseSentences(text) {
  return expandAbbreviations(spellOutNumbers(removeDiacritics(text)))
    .split(/(?<=[.?!]["']?)\s+(?=["']?[\p{Lu}])|(?<=[.?!])\s+/u)
    .filter(sentenceText => /\p{L}/u.test(sentenceText))
    .map(parseSentence);
}
