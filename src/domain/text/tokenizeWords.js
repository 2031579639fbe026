import {normalizeSearchText} from './normalizeText.js';

const WORD_PATTERN = /\d+(?:[.,:]\d+)+|[a-z0-9]+(?:'[a-z]+)*/g;
// A run of characters that can be, or can normalise to, part of a word.
const RAW_WORD_PATTERN =
  /\d+(?:[.,:]\d+)+|[a-z0-9\u00AD\u00C0-\u024F\u0300-\u036F\uFB00-\uFB06\uFF10-\uFF19\uFF21-\uFF3A\uFF41-\uFF5A]+(?:['‘’‛′ʼ`´＇][a-z\uFF41-\uFF5A]+)*/gi;
const NON_ASCII_PATTERN = /[^ -~]/;

/** Returns the lowercase words and numbers of text; a hyphen separates words. */
export function tokenizeWords(text) {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Returns [{token, startOffset, endOffset}], with offsets into text as given. */
export function locateWords(text) {
  return Array.from(text.matchAll(RAW_WORD_PATTERN), match => ({
    token: NON_ASCII_PATTERN.test(match[0])
      ? normalizeSearchText(match[0])
      : match[0].toLowerCase(),
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }));
}
