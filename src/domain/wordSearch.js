import {memoizeByObject} from './memoizeByObject.js';
import {normalizeSearchText} from './text/normalizeText.js';

/** Also drops a final full stop, and makes "follow-up" equal "follow up". */
function getSearchKey(text) {
  return normalizeSearchText(text)
    .replace(/(\w)\.$/, '$1')
    .replace(/(\w)-/g, '$1 ');
}

// Computed at the first search, so that opening My Words does not wait for them.
const getSearchKeys = memoizeByObject(word => ({
  textKey: getSearchKey(word.text),
  synonymKey: getSearchKey(word.synonym),
}));

function compareEntries(left, right) {
  return left.sortKey < right.sortKey ? -1 : +(left.sortKey > right.sortKey);
}

/** Groups words by field, in the order of fields and alphabetically within each. */
export function buildWordIndex(fields, words) {
  return fields.map(field => ({
    field,
    words: words
      .filter(word => word.fieldId === field.id)
      .map(word => ({word, sortKey: word.text.toLowerCase()}))
      .sort(compareEntries)
      .map(entry => entry.word),
  }));
}

function findMatches(words, queryKey) {
  if (queryKey === '') {
    return words;
  }
  const prefixMatches = [];
  const infixMatches = [];
  const synonymMatches = [];
  for (const word of words) {
    const {textKey, synonymKey} = getSearchKeys(word);
    const offset = textKey.indexOf(queryKey);
    if (offset === 0) {
      prefixMatches.push(word);
    } else if (offset > 0) {
      infixMatches.push(word);
    } else if (synonymKey.includes(queryKey)) {
      synonymMatches.push(word);
    }
  }
  return prefixMatches.concat(infixMatches, synonymMatches);
}

/**
 * Returns [{field, words}] for each field with a word or synonym that contains
 * query, best matches first. An empty query matches every word.
 */
export function searchWords(wordIndex, query) {
  const queryKey = getSearchKey(query);
  return wordIndex
    .map(({field, words}) => ({field, words: findMatches(words, queryKey)}))
    .filter(({words}) => words.length > 0);
}
