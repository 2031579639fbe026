import {createWordSet, isTimeNoun} from '../lexicon/wordClasses.js';
import {findPhraseStart} from './tokens.js';

/** "earlier" only hints at the past, so it excuses a past verb but never demands one. */
const PHRASES_BY_KIND = {
  past: ['yesterday'],
  future: ['tomorrow', 'tonight'],
  habit: ['usually', 'normally', 'generally', 'typically', 'these days'],
  present: [
    ...createWordSet(`now today nowadays currently always often sometimes never
      still rarely whenever every each`),
    'since then',
  ],
  sequence: [
    ...createWordSet('then suddenly finally eventually afterwards later'),
    'after that',
  ],
  earlier: [
    ...createWordSet(
      'previous previously before earlier former old recently once',
    ),
  ],
};
const KINDS_BY_PHRASE = new Map(
  Object.entries(PHRASES_BY_KIND).flatMap(([kind, phrases]) =>
    phrases.map(phrase => [phrase, kind]),
  ),
);

/** After these, "last week" is a period that may reach the present. */
const PERIOD_CUES = createWordSet('the my our this that for since');

/** Govern a time as a preposition does, but are tagged otherwise. */
const GOVERNING_WORDS = createWordSet('than to as until since before like');
const YEAR_PATTERN = /^(19|20)\d\d$/;

function readLastOrNext({word, previous, next}) {
  if (word === 'next' && previous.word === 'the') {
    return {kind: 'sequence', start: previous, end: next};
  }
  const isPeriod =
    PERIOD_CUES.has(previous.word) ||
    next.word === 'minute' ||
    next.word.endsWith('s');
  return isPeriod
    ? null
    : {kind: word === 'last' ? 'past' : 'future', end: next};
}

function readSince({next}) {
  if (next.word === 'last' && isTimeNoun(next.next.word)) {
    return {kind: 'since', end: next.next};
  }
  const isTime =
    YEAR_PATTERN.test(next.word) ||
    isTimeNoun(next.word) ||
    next.word === 'yesterday';
  return isTime ? {kind: 'since', end: next} : null;
}

function readExpression(token) {
  const {word, previous, next} = token;
  const twoWordKind = KINDS_BY_PHRASE.get(`${word} ${next.word}`);
  if (twoWordKind) {
    return {kind: twoWordKind, end: next};
  }
  if ((word === 'last' || word === 'next') && isTimeNoun(next.word)) {
    return readLastOrNext(token);
  }
  if (word === 'since') {
    return readSince(token);
  }
  if (word === 'ago' && isTimeNoun(previous.word)) {
    return {kind: 'past', start: findPhraseStart(previous)};
  }
  if (word === 'every' && isTimeNoun(next.word)) {
    return {kind: 'habit', end: next};
  }
  if (word === 'in' && YEAR_PATTERN.test(next.word)) {
    return {kind: 'earlier', end: next};
  }
  return KINDS_BY_PHRASE.has(word) ? {kind: KINDS_BY_PHRASE.get(word)} : null;
}

/**
 * Returns {kind, start, end, isAdverbial} for each time expression of tokens.
 * It is not adverbial in "than last year" or "yesterday's call".
 */
export function findTimeExpressions(tokens) {
  const expressions = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const expression = readExpression(tokens[index]);
    if (expression) {
      const {kind, start = tokens[index], end = tokens[index]} = expression;
      const isGoverned =
        start.previous.tag === 'ADP' ||
        GOVERNING_WORDS.has(start.previous.word);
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
