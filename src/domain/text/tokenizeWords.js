import {normalizeSearchText} from './normalizeText.js';

const WORD_PATTERN = /\d+(?:[.,:]\d+)+|[a-z0-9]+(?:'[a-z]+)*/g;

/** Returns the lowercase words and numbers of text; a hyphen separates words. */
export function tokenizeWords(text) {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}
