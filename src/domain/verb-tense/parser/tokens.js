import {
  DETERMINERS,
  isTimeNoun,
  MEDIAL_ADVERBS,
  OBJECT_PRONOUNS,
  MODALS,
  SUBJECT_PRONOUNS,
} from '../lexicon/wordClasses.js';

// Every scan is bounded, which keeps the analysis linear on any input.
const MAX_ADVERB_COUNT = 4;
const MAX_PHRASE_LENGTH = 6;
const FINITE_FORMS = ['base', 'present', 'thirdPerson', 'past'];
const TWO_WORD_ADVERBS = new Set([
  'kind of',
  'sort of',
  'pretty much',
  'no longer',
  'of course',
]);

/** The neighbour of a token that stands next to punctuation. */
export const BOUNDARY = {word: '', tag: 'PUNCT', verb: null, index: -1};
BOUNDARY.previous = BOUNDARY;
BOUNDARY.next = BOUNDARY;

/** Sets index, previous and next on each of tokens. */
export function linkTokens(tokens) {
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    token.index = index;
    token.previous = token.pause ? BOUNDARY : tokens[index - 1];
    token.next = next && !next.pause ? next : BOUNDARY;
  });
}

export function hasForm(token, form) {
  return token.verb !== null && token.verb.forms.has(form);
}

export function hasOnlyForm(token, form) {
  return hasForm(token, form) && token.verb.forms.size === 1;
}

export function canBeFinite(token) {
  return FINITE_FORMS.some(form => hasForm(token, form));
}

export function getLemma(token) {
  return token.verb?.lemma ?? token.word;
}

export function isNoun(token) {
  return token.tag === 'NOUN' || token.tag === 'PROPN';
}

export function isVerb(token) {
  return token.tag === 'VERB' || token.tag === 'AUX' || MODALS.has(token.word);
}

/** Whether token is the filler of "he like went home". */
export function isFillerLike({word, previous, next}) {
  const followsHeOrShe = previous.word === 'he' || previous.word === 'she';
  return (
    word === 'like' &&
    (hasOnlyForm(next, 'past') ||
      (followsHeOrShe && isVerb(next) && hasForm(next, 'thirdPerson')))
  );
}

function isMedialAdverb(token) {
  return (
    MEDIAL_ADVERBS.has(token.word) ||
    (token.word.endsWith('ly') && token.verb === null && !isNoun(token)) ||
    TWO_WORD_ADVERBS.has(`${token.word} ${token.next.word}`) ||
    TWO_WORD_ADVERBS.has(`${token.previous.word} ${token.word}`)
  );
}

/** Returns the nearest non-adverb in direction, 'previous' or 'next'. */
export function skipAdverbs(token, direction) {
  let current = token[direction];
  for (
    let count = 0;
    count < MAX_ADVERB_COUNT && isMedialAdverb(current);
    count += 1
  ) {
    current = current[direction];
  }
  return current;
}

function isNounModifier(token) {
  return (
    isNoun(token) ||
    token.tag === 'ADJ' ||
    token.tag === 'NUM' ||
    token.word === "'s"
  );
}

/** Returns the first token of the noun phrase that ends with head. */
export function findPhraseStart(head) {
  let start = head;
  for (
    let count = 0;
    count < MAX_PHRASE_LENGTH && isNounModifier(start.previous);
    count += 1
  ) {
    // A time noun ends a phrase of its own: "last week sales dropped".
    if (isTimeNoun(start.previous.word)) {
      return start;
    }
    start = start.previous;
  }
  return DETERMINERS.has(start.previous.word) ? start.previous : start;
}

/** Returns the last token of the noun phrase that begins with start. */
export function findPhraseEnd(start) {
  let end = start;
  for (
    let count = 0;
    count < MAX_PHRASE_LENGTH && isNounModifier(end.next);
    count += 1
  ) {
    end = end.next;
  }
  return end;
}

/** Whether a direct object follows token, which shows that token is a verb. */
export function hasObject({next}) {
  if (OBJECT_PRONOUNS.has(next.word)) {
    return true;
  }
  if (next.word === 'it' || next.word === 'you') {
    return !isVerb(skipAdverbs(next, 'next'));
  }
  if (!DETERMINERS.has(next.word) || SUBJECT_PRONOUNS.has(next.next.word)) {
    return false;
  }
  const end = findPhraseEnd(next);
  const isSubjectOfNextClause =
    isVerb(end.next) && !hasForm(end.next, 'gerund');
  return !isTimeNoun(end.word) && end.word !== 'lot' && !isSubjectOfNextClause;
}
