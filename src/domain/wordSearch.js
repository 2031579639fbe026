import {memoizeByObject} from './memoizeByObject.js';
import {normalizeSearchText} from './text/normalizeText.js';

/** Also drops a final full stop, and makes "follow-up" equal "follow up". */
function getSearchKey(text) {
  return normalizeSearchText(text)
    .replace(/(\w)\.$/, '$1')
    .replace(/(\w)-/g, '$1 ');
}

const getIndexEntry = memoizeByObject(word => ({
  word,
  textKey: getSearchKey(word.text),
  synonymKey: getSearchKey(word.synonym),
}));

function compareEntries(left, right) {
  return left.textKey < right.textKey ? -1 : +(left.textKey > right.textKey);
}

/** Groups words by field, in the order of fields and alphabetically within each. */
export function buildWordIndex(fields, words) {
  return fields.map(field => ({
    field,
    entries: words
      .filter(word => word.fieldId === field.id)
      .map(getIndexEntry)
      .sort(compareEntries),
  }));
}

function findMatches(entries, queryKey) {
  const prefixMatches = [];
  const infixMatches = [];
  const synonymMatches = [];
  for (const {word, textKey, synonymKey} of entries) {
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
    .map(({field, entries}) => ({field, words: findMatches(entries, queryKey)}))
    .filter(({words}) => words.length > 0);
}
