import {createWordSet, isTimeNoun} from '../lexicon/wordClasses.js';
import {findPhraseStart} from './tokens.js';

const SINGLE_WORD_KINDS = new Map(
  Object.entries({
    past: 'yesterday',
    future: 'tomorrow tonight',
    habit: 'usually normally generally typically',
    present:
      'now today nowadays currently always often sometimes never still rarely whenever every each',
    sequence: 'then suddenly finally eventually afterwards later',
    earlier: 'previous previously before earlier former old ago recently once',
  }).flatMap(([kind, words]) => words.split(' ').map(word => [word, kind])),
);
const DURATION_WORDS = createWordSet('the my our this that for since');
const YEAR_PATTERN = /^(19|20)\d\d$/;

function readPhrase(token) {
  const {word, previous, next} = token;
  if ((word === 'last' || word === 'next') && isTimeNoun(next.word)) {
    if (previous.word === 'the' && word === 'next') {
      return {kind: 'sequence', start: previous, end: next};
    }
    const isAdverbial =
      !DURATION_WORDS.has(previous.word) &&
      next.word !== 'minute' &&
      !next.word.endsWith('s');
    return isAdverbial
      ? {kind: word === 'last' ? 'past' : 'future', end: next}
      : null;
  }
  if (word === 'ago') {
    return {kind: 'past', start: findPhraseStart(previous)};
  }
  if (
    word === 'since' &&
    (YEAR_PATTERN.test(next.word) ||
      isTimeNoun(next.word) ||
      /^(last|yesterday)$/.test(next.word))
  ) {
    return {kind: 'since', end: next.word === 'last' ? next.next : next};
  }
  if (word === 'every' && isTimeNoun(next.word)) {
    return {kind: 'habit', end: next};
  }
  if (word === 'these' && next.word === 'days') {
    return {kind: 'habit', end: next};
  }
  if (word === 'after' && next.word === 'that') {
    return {kind: 'sequence', end: next};
  }
  if (word === 'since' && next.word === 'then') {
    return {kind: 'present', end: next};
  }
  if (word === 'in' && YEAR_PATTERN.test(next.word)) {
    return {kind: 'earlier', end: next};
  }
  return SINGLE_WORD_KINDS.has(word)
    ? {kind: SINGLE_WORD_KINDS.get(word)}
    : null;
}

/**
 * Returns {kind, start, end, isAdverbial} for each time expression of tokens.
 * It is not adverbial in "than last year" or "yesterday's call".
 */
export function findTimeExpressions(tokens) {
  const expressions = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    const phrase = readPhrase(token);
    if (phrase && phrase.start?.index !== -1 && phrase.end?.index !== -1) {
      const {kind, start = token, end = token} = phrase;
      const {previous} = start;
      const isGoverned =
        previous.tag === 'ADP' ||
        /^(than|to|as|until|since|before|like)$/.test(previous.word);
      expressions.push({
        kind,
        start,
        end,
        isAdverbial: !isGoverned && end.next.word !== "'s",
      });
      index = end.index;
    }
  }
  return expressions;
}
