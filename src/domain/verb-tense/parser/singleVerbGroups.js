import {getDefaultTag} from '../lexicon/languageModel.js';
import {
  createWordSet,
  DETERMINERS,
  INDEFINITE_PRONOUNS,
  NOMINATIVE_PRONOUNS,
  RELATIVE_PRONOUNS,
  ROLE_NOUNS,
} from '../lexicon/wordClasses.js';
import {createGroup, findConjunct} from './createGroup.js';
import {
  BOUNDARY,
  canBeFinite,
  getLemma,
  hasForm,
  hasObject,
  hasOnlyForm,
  isFillerLike,
  isNoun,
  isVerb,
} from './tokens.js';
import {
  isUnambiguousVerb,
  isUsuallyVerb,
  precedesPredicate,
} from './verbEvidence.js';

/** Can be a subject, but more often begin a noun phrase or an adverbial. */
const WEAK_SUBJECTS = createWordSet(
  'here there one some many both all each this these those',
);

function readAfterNominative(head, subject) {
  // "With Ana and I working late" has no finite verb.
  const canBeNonFinite =
    !canBeFinite(head) &&
    (!subject.isNumberCertain || isVerb(subject.head.previous));
  return createGroup([head], subject, {
    firstToken: head.previous.word === 'not' ? head.previous : head,
    isUncertain: canBeNonFinite,
  });
}

/** "It" and "you" are also objects: "let it run", "send you reports". */
function readAfterItOrYou(head, subject) {
  const isNonFinite =
    !canBeFinite(head) || (hasForm(head, 'base') && !subject.startsClause);
  const isVerbLike = isUsuallyVerb(head) || hasObject(head);
  if (isNonFinite || !(subject.isNumberCertain || isVerbLike)) {
    return null;
  }
  // "IT support is slow" is transcribed in lowercase.
  const canBeNoun = !isVerbLike && head.next.tag === 'AUX';
  return createGroup([head], subject, {
    isUncertain: !subject.isNumberCertain || canBeNoun,
  });
}

/** Whether head modifies the noun before it: "a report written by Ana". */
function isReducedPassive(head, subject) {
  const isSubjectAnObject =
    !subject.startsClause &&
    isNoun(subject.head) &&
    isVerb(subject.start.previous);
  return (
    hasForm(head, 'participle') &&
    !hasObject(head) &&
    (head.next.word === 'by' || isSubjectAnObject)
  );
}

/** Whether the subject has no other verb, as in "the repair finish early". */
function isOnlyPredicate(head, subject) {
  if (!subject.startsClause || head.next.word === 'of') {
    return false;
  }
  if (INDEFINITE_PRONOUNS.has(subject.head.word)) {
    return (
      getDefaultTag(head.word) !== 'ADJ' &&
      head.word !== 'like' &&
      head.word !== 'live'
    );
  }
  const followsRole =
    ROLE_NOUNS.has(subject.head.word) && subject.start.word === 'my';
  return (
    (isUsuallyVerb(head) || followsRole) &&
    head.next !== BOUNDARY &&
    !precedesPredicate(head)
  );
}

function readAfterNoun(head, subject) {
  if (
    !canBeFinite(head) ||
    head.previous.word === 'not' ||
    isReducedPassive(head, subject)
  ) {
    return null;
  }
  const isBase = hasForm(head, 'base');
  const isRelative = RELATIVE_PRONOUNS.has(subject.head.word);
  const isCertain = isUnambiguousVerb(head) || isOnlyPredicate(head, subject);
  if (isBase && !subject.startsClause && !isRelative) {
    // The plural may end a longer subject: "people in sales travel a lot".
    const canBeFinitePlural =
      subject.number === 'plural' &&
      isCertain &&
      !isVerb(subject.start.previous);
    return canBeFinitePlural
      ? createGroup([head], subject, {isUncertain: true})
      : null;
  }
  // A plural rarely begins a compound noun, so "clients call" has a verb.
  const followsPlural =
    isBase &&
    subject.number === 'plural' &&
    subject.head.word !== 'sales' &&
    head.word !== 'like' &&
    !precedesPredicate(head);
  if (!isCertain && !followsPlural && head.tag !== 'VERB') {
    return null;
  }
  return createGroup([head], subject, {
    isUncertain: !isCertain || WEAK_SUBJECTS.has(subject.head.word),
  });
}

/** Whether head can continue an infinitive: "decided to stop and wait". */
function followsNonFiniteVerb(head, conjunct, tokens) {
  return tokens
    .slice(conjunct.lastToken.index + 1, head.index)
    .some(
      token =>
        token.tag === 'VERB' ||
        token.pause === 'sentence' ||
        (token.previous.word === 'to' && hasForm(token, 'base')),
    );
}

function readAfterConjunct(head, conjunct, tokens) {
  const isBase = hasForm(head, 'base');
  const isVerbLike =
    isUnambiguousVerb(head) || (hasForm(head, 'past') && head.tag === 'VERB');
  const sharesAuxiliary =
    conjunct.verbs.length > 1 && (isBase || hasForm(head, 'participle'));
  if (
    !canBeFinite(head) ||
    !isVerbLike ||
    sharesAuxiliary ||
    (isBase && followsNonFiniteVerb(head, conjunct, tokens))
  ) {
    return null;
  }
  const subject = conjunct.subject && {
    ...conjunct.subject,
    isNumberCertain: false,
  };
  const isUncertain =
    head.pause === 'comma' ||
    conjunct.isUncertain ||
    conjunct.isInverted ||
    getLemma(conjunct.verbs[0]) === 'be';
  return createGroup([head], subject, {conjunct, isUncertain});
}

/** A form such as "went" is finite even where no subject is found. */
function readWithoutSubject(head) {
  const {previous} = head;
  const isFinitePast =
    hasForm(head, 'past') &&
    !hasForm(head, 'base') &&
    (hasOnlyForm(head, 'past') || hasObject(head)) &&
    isUsuallyVerb(head);
  const isGoverned = previous.word === 'to' || DETERMINERS.has(previous.word);
  return isFinitePast && !isGoverned
    ? createGroup([head], null, {isUncertain: true})
    : null;
}

/** Reads a finite verb without an auxiliary, or returns null. */
export function readSingleVerbGroup(head, subject, previousGroup, tokens) {
  const isName =
    head.isCapitalized && head.pause !== 'sentence' && !subject?.isPronoun;
  if (isName || isFillerLike(head)) {
    return null;
  }
  if (head.verb.isOverregularized && head.previous.word !== 'to') {
    return createGroup([head], subject);
  }
  if (subject?.isPronoun) {
    return NOMINATIVE_PRONOUNS.has(subject.head.word)
      ? readAfterNominative(head, subject)
      : readAfterItOrYou(head, subject);
  }
  const conjunct = findConjunct(head, previousGroup);
  if (conjunct) {
    return readAfterConjunct(head, conjunct, tokens);
  }
  return subject ? readAfterNoun(head, subject) : readWithoutSubject(head);
}
