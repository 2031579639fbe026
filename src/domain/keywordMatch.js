import {getLongForms} from './text/contractions.js';
import {getInflections} from './text/inflections.js';
import {tokenizeWords} from './text/tokenizeWords.js';

/** Returns one array of possible readings per word: "we'd" → [we], [would, had]. */
function getWordReadings(text) {
  return tokenizeWords(text).flatMap(token => {
    const longForms = getLongForms(token);
    if (longForms.length === 0) {
      return [[token.replace(/'s$/, '')]];
    }
    return [[longForms[0][0]], longForms.map(longForm => longForm[1])];
  });
}

function findKeywordIndexes(words, keyword) {
  const keywordForms = getWordReadings(keyword).map(([reading]) =>
    getInflections(reading),
  );
  const isMatchAt = startIndex =>
    keywordForms.every((forms, offset) =>
      words[startIndex + offset]?.some(reading => forms.has(reading)),
    );
  return [...words.keys()]
    .filter(isMatchAt)
    .flatMap(startIndex =>
      keywordForms.map((_, offset) => startIndex + offset),
    );
}

/** Returns the keywords that text contains in any inflection. */
export function findKeywords(text, keywords) {
  const words = getWordReadings(text);
  return keywords.filter(
    keyword => findKeywordIndexes(words, keyword).length > 0,
  );
}

export function containsKeyword(text, keyword) {
  return findKeywords(text, [keyword]).length > 0;
}

/** Returns the words of text that are no part of any keyword. */
export function getWordsOutsideKeywords(text, keywords) {
  const words = getWordReadings(text);
  const keywordIndexes = new Set(
    keywords.flatMap(keyword => findKeywordIndexes(words, keyword)),
  );
  return words
    .filter((_, index) => !keywordIndexes.has(index))
    .map(([reading]) => reading);
}
