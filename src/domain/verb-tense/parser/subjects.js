import {
  CAUSATIVE_VERBS,
  COMMENT_VERBS,
  REPORTING_VERBS,
} from '../lexicon/verbClasses.js';
import {
  CLAUSE_OPENERS,
  createWordSet,
  DETERMINERS,
  INDEFINITE_PRONOUNS,
  isTimeNoun,
  MODALS,
  NOMINATIVE_PRONOUNS,
  RELATIVE_PRONOUNS,
  SUBJECT_PRONOUNS,
} from '../lexicon/wordClasses.js';
import {getNounNumber, hasUnambiguousNumber} from './nounNumber.js';
import {
  BOUNDARY,
  findPhraseStart,
  getLemma,
  hasForm,
  isFillerLike,
  isNoun,
  isVerb,
  skipAdverbs,
} from './tokens.js';

const PRONOUN_NUMBERS = {
  i: 'firstSingular',
  he: 'singular',
  she: 'singular',
  it: 'singular',
  we: 'plural',
  you: 'plural',
  they: 'plural',
};
const OTHER_SUBJECTS = createWordSet(`there here this these those one some many
  others mine ours yours`);
const QUANTIFIERS = createWordSet('one some many most all both each none');
const SUBJECT_COORDINATORS = createWordSet('and or nor');

/** Tagged as prepositions, but they also open a clause. */
const CONJUNCTIVE_PREPOSITIONS = createWordSet(
  'after before since until as like',
);

function isClauseStart({previous}) {
  const lemma = getLemma(previous);
  return (
    previous === BOUNDARY ||
    CLAUSE_OPENERS.has(previous.word) ||
    COMMENT_VERBS.has(lemma) ||
    (REPORTING_VERBS.has(lemma) && !CAUSATIVE_VERBS.has(lemma)) ||
    (previous.tag === 'ADV' && !isVerb(previous.previous)) ||
    isTimeNoun(previous.word) ||
    previous.word === 'that' ||
    previous.word === 'since'
  );
}

/** Whether start follows "X and", where X can be the first half of a subject. */
function isSecondConjunct(start) {
  const conjunct = start.previous.previous;
  if (
    !SUBJECT_COORDINATORS.has(start.previous.word) ||
    !(isNoun(conjunct) || conjunct.tag === 'PRON')
  ) {
    return false;
  }
  const conjunctStart = findPhraseStart(conjunct);
  const governor = conjunctStart.previous;
  if (start.word === 'i') {
    return true;
  }
  if (SUBJECT_PRONOUNS.has(start.word)) {
    // "Ana and she" is rare, so it needs a clear start of a clause.
    return (
      isClauseStart(conjunctStart) &&
      governor.word !== 'and' &&
      governor.tag !== 'ADV'
    );
  }
  const isObject =
    DETERMINERS.has(conjunctStart.word) &&
    !isClauseStart(conjunctStart) &&
    NOMINATIVE_PRONOUNS.has(skipAdverbs(governor, 'previous').word);
  return !isObject;
}

/** Whether "it" or "you" is the object of a preposition or of "let". */
function isObjectPronoun({previous}) {
  const isPreposition = previous.tag === 'ADP' || previous.word === 'to';
  return (
    (isPreposition && !CONJUNCTIVE_PREPOSITIONS.has(previous.word)) ||
    CAUSATIVE_VERBS.has(getLemma(previous)) ||
    MODALS.has(previous.word)
  );
}

/** Whether "it" or "you" may be an object, as in "the way we use it is new". */
function canBeObjectPronoun(head) {
  const {previous} = head;
  const governor = skipAdverbs(previous, 'previous');
  const isInNounPosition =
    isNoun(governor) ||
    governor.tag === 'ADJ' ||
    DETERMINERS.has(governor.word) ||
    (governor.tag === 'ADP' &&
      governor.word !== 'to' &&
      !hasForm(previous, 'gerund'));
  const followsVerb =
    isVerb(previous) || (previous.verb !== null && !isInNounPosition);
  const lemma = getLemma(previous);
  return followsVerb && !COMMENT_VERBS.has(lemma) && lemma !== 'say';
}

function describePronoun(head) {
  const isNominative = NOMINATIVE_PRONOUNS.has(head.word);
  const startsClause = isNominative || !isObjectPronoun(head);
  const isNumberLikely = startsClause && !isSecondConjunct(head);
  return {
    head,
    start: head,
    number: PRONOUN_NUMBERS[head.word],
    isNumberLikely,
    isNumberCertain:
      isNumberLikely && (isNominative || !canBeObjectPronoun(head)),
    isPronoun: true,
    startsClause,
  };
}

/** Without punctuation, a determiner after a noun begins the next sentence. */
function startsRunOnClause(start) {
  const {previous} = start;
  // The tagger reads the first word of "listing your skills" as a noun.
  const canBeVerb = previous.verb !== null && isClauseStart(previous);
  return (
    DETERMINERS.has(start.word) &&
    (isNoun(previous) || previous.tag === 'NUM') &&
    !canBeVerb
  );
}

/** Returns "the man" for "the phone" in "the man on the phone", or null. */
function findModifiedSubject(start) {
  const preposition = start.previous;
  const head = preposition.previous;
  if (
    preposition.tag !== 'ADP' ||
    !(isNoun(head) || QUANTIFIERS.has(head.word))
  ) {
    return null;
  }
  const outerStart = findPhraseStart(head);
  return isClauseStart(outerStart) &&
    !isSecondConjunct(outerStart) &&
    !isTimeNoun(head.word)
    ? {head, start: outerStart}
    : null;
}

function describeNounPhrase(head, start) {
  const startsClause = isClauseStart(start) || startsRunOnClause(start);
  const isNumberLikely =
    (startsClause || start.previous.tag !== 'ADP') &&
    hasUnambiguousNumber(head, start);
  const modified = startsClause ? null : findModifiedSubject(start);
  return {
    head,
    start: modified?.start ?? start,
    number: getNounNumber(modified?.head ?? head),
    isNumberLikely,
    isNumberCertain: isNumberLikely && startsClause && !isSecondConjunct(start),
    isPronoun: false,
    startsClause: startsClause || modified !== null,
  };
}

/**
 * Describes the subject whose last token is head, or returns null if head
 * cannot end one. number is firstSingular, singular or plural; it is a guess
 * unless isNumberCertain, and a good one if isNumberLikely.
 * startsClause is false if the phrase may be an object.
 */
export function describeSubject(head) {
  const {word, previous} = head;
  if (SUBJECT_PRONOUNS.has(word)) {
    return describePronoun(head);
  }
  const isPartitive =
    previous.word === 'of' && (word === 'us' || word === 'them');
  if (
    INDEFINITE_PRONOUNS.has(word) ||
    RELATIVE_PRONOUNS.has(word) ||
    OTHER_SUBJECTS.has(word) ||
    isPartitive
  ) {
    return describeNounPhrase(head, head);
  }
  const isNounLike =
    isNoun(head) ||
    head.tag === 'NUM' ||
    (DETERMINERS.has(previous.word) && head.tag !== 'ADJ');
  return isNounLike ? describeNounPhrase(head, findPhraseStart(head)) : null;
}

export function findSubject(verbToken) {
  const head = skipAdverbs(verbToken, 'previous');
  return describeSubject(isFillerLike(head) ? head.previous : head);
}
