import {
  CLAUSE_OPENERS,
  DETERMINERS,
  MODALS,
  NOMINATIVE_PRONOUNS,
  QUESTION_WORDS,
  SUBJECT_PRONOUNS,
} from '../lexicon/wordClasses.js';
import {createGroup} from './createGroup.js';
import {describeSubject} from './subjects.js';
import {
  BOUNDARY,
  findPhraseEnd,
  getLemma,
  hasForm,
  hasObject,
  isNoun,
  isVerb,
  skipAdverbs,
} from './tokens.js';
import {readVerbChain} from './verbChain.js';

function findInvertedSubject(head) {
  const start = head.next.word === 'not' ? head.next.next : head.next;
  if (SUBJECT_PRONOUNS.has(start.word) || start.word === 'there') {
    return describeSubject(start);
  }
  if (!DETERMINERS.has(start.word) && !isNoun(start) && start.tag !== 'PRON') {
    return null;
  }
  const end = findPhraseEnd(start);
  // The tagger reads the verb of "does the team work" as a noun.
  const endsWithVerb =
    end !== start &&
    hasForm(end, 'base') &&
    isNoun(end.previous) &&
    !isVerb(skipAdverbs(end, 'next'));
  return describeSubject(endsWithVerb ? end.previous : end);
}

function opensClause({previous}) {
  return (
    previous === BOUNDARY ||
    CLAUSE_OPENERS.has(previous.word) ||
    QUESTION_WORDS.has(previous.word)
  );
}

function canInvert(head, subject, leftSubject) {
  if (opensClause(head)) {
    return true;
  }
  const hasOwnSubject =
    head.isClitic || NOMINATIVE_PRONOUNS.has(leftSubject?.head.word);
  return (
    !hasOwnSubject &&
    getLemma(head) !== 'be' &&
    (subject.isPronoun || MODALS.has(head.word))
  );
}

function isUncertainQuestion(verbs, subject, leftSubject) {
  const [head] = verbs;
  const isModal = MODALS.has(head.word);
  if (!subject.isPronoun) {
    // An -s form may be the plural that ends the subject.
    const isClearVerb = isModal
      ? hasForm(verbs[1], 'past')
      : hasObject(verbs[1]) && !hasForm(head, 'base');
    return !(opensClause(head) && isClearVerb);
  }
  const canBeImperative = subject.head.word === 'it' && hasForm(head, 'base');
  const canEndStatement =
    !opensClause(head) &&
    leftSubject !== null &&
    (!isModal || leftSubject.isPronoun);
  return canBeImperative || canEndStatement;
}

/** Reads "did you send" or "is she" at the auxiliary head, or returns null. */
export function readQuestion(head, leftSubject) {
  const subject = findInvertedSubject(head);
  if (!subject || !canInvert(head, subject, leftSubject)) {
    return null;
  }
  const verbs = readVerbChain(head, subject, true);
  const isCopula = getLemma(head) === 'be' && subject.isPronoun;
  if (verbs.length === 1 && !isCopula) {
    return null;
  }
  // "Are you and Ana ready" has a longer subject than the pronoun.
  const isNumberCertain = subject.isPronoun && subject.head.next.word !== 'and';
  return createGroup(
    verbs,
    {...subject, isNumberCertain},
    {
      isInverted: true,
      isUncertain: isUncertainQuestion(verbs, subject, leftSubject),
    },
  );
}
