import {canBeNoun, getDefaultTag} from '../lexicon/languageModel.js';
import {
  COORDINATORS,
  createWordSet,
  DETERMINERS,
  MODALS,
  NOMINATIVE_PRONOUNS,
  PARTICLES,
  QUESTION_WORDS,
  SUBJECT_PRONOUNS,
} from '../lexicon/wordClasses.js';
import {describeSubject, findSubject} from './subjects.js';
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
import {isAuxiliary, readVerbChain} from './verbChain.js';

const MAX_COORDINATION_DISTANCE = 12;
const FINITE_FORMS = ['base', 'present', 'thirdPerson', 'past'];
const NON_SUBJECT_WORDS = createWordSet(
  'here there one some many both all each',
);

function createGroup(verbs, subject, properties) {
  const [head] = verbs;
  const isNegative = head.next.word === 'not';
  return {
    verbs,
    subject,
    lastToken:
      verbs.length === 1 && isNegative && isAuxiliary(head)
        ? head.next
        : verbs.at(-1),
    isInverted: false,
    isUncertain: false,
    conjunct: null,
    ...properties,
  };
}

function findInvertedSubjectHead(head) {
  const start = head.next.word === 'not' ? head.next.next : head.next;
  if (SUBJECT_PRONOUNS.has(start.word) || start.word === 'there') {
    return start;
  }
  if (!DETERMINERS.has(start.word) && !isNoun(start) && start.tag !== 'PRON') {
    return null;
  }
  const end = findPhraseEnd(start);
  // The tagger reads the verb of "does the team work" as a noun.
  const endsWithVerb =
    !isVerb(skipAdverbs(end, 'next')) &&
    hasForm(end, 'base') &&
    isNoun(end.previous) &&
    end !== start;
  return endsWithVerb ? end.previous : end;
}

function readQuestion(head, leftSubject) {
  const subjectHead = findInvertedSubjectHead(head);
  const subject = subjectHead && describeSubject(subjectHead);
  const hasLeftSubject =
    leftSubject !== null && !QUESTION_WORDS.has(leftSubject.head.word);
  if (
    !subject ||
    (head.isClitic && hasLeftSubject) ||
    NOMINATIVE_PRONOUNS.has(leftSubject?.head.word)
  ) {
    return null;
  }
  const isModal = MODALS.has(head.word);
  if (
    hasLeftSubject &&
    (getLemma(head) === 'be' || !(subject.isPronoun || isModal))
  ) {
    return null;
  }
  const verbs = readVerbChain(head, subject, true);
  const isCopula = getLemma(head) === 'be' && subject.isPronoun;
  if (verbs.length === 1 && !isCopula) {
    return null;
  }
  // "Have it ready" and "do it" are imperatives; "Will" and "May" are names.
  const canBeObject =
    !isModal &&
    (subjectHead.word === 'it' || !subject.isPronoun) &&
    hasForm(head, 'base');
  const isUncertain =
    canBeObject ||
    (hasLeftSubject && (!isModal || leftSubject.isPronoun)) ||
    (!subject.isPronoun &&
      (hasLeftSubject || !hasForm(verbs.at(-1), 'past') || !isModal));
  return createGroup(
    verbs,
    {...subject, isNumberCertain: subject.isPronoun},
    {isInverted: true, isUncertain},
  );
}

function findConjunct(head, previousGroup) {
  const link = skipAdverbs(head, 'previous');
  const isLinked =
    COORDINATORS.has(link.word) ||
    head.pause === 'comma' ||
    (link !== BOUNDARY && head.previous.word === 'then');
  return isLinked &&
    previousGroup &&
    head.index - previousGroup.lastToken.index <= MAX_COORDINATION_DISTANCE
    ? previousGroup
    : null;
}

function isFiniteAuxiliary(head, subject) {
  if (MODALS.has(head.word)) {
    const isName = head.isCapitalized && head.pause !== 'sentence';
    return (
      (!isName && !DETERMINERS.has(head.previous.word)) ||
      head.previous.word === 'this'
    );
  }
  if (hasForm(head, 'base')) {
    return (
      head.word !== 'be' &&
      subject !== null &&
      (subject.startsClause || !subject.isPronoun)
    );
  }
  return (
    FINITE_FORMS.some(form => hasForm(head, form)) &&
    head.previous.word !== 'to'
  );
}

function readAuxiliaryGroup(head, leftSubject, previousGroup) {
  const isFinite = hasForm(head, 'base')
    ? head.word !== 'be' && head.previous.word !== 'to'
    : isFiniteAuxiliary(head, leftSubject);
  const question = isFinite && readQuestion(head, leftSubject);
  if (question) {
    return question;
  }
  if (!isFiniteAuxiliary(head, leftSubject)) {
    return null;
  }
  const verbs = readVerbChain(head, leftSubject, false);
  const isModal = MODALS.has(head.word);
  if (isModal && verbs.length === 1 && !leftSubject?.isPronoun) {
    return null;
  }
  const conjunct = leftSubject ? null : findConjunct(head, previousGroup);
  const canBeName =
    /^(will|may)$/.test(head.word) &&
    !head.isClitic &&
    head.next.word !== 'not' &&
    !leftSubject?.startsClause;
  const canBeNonFinite =
    hasForm(head, 'base') && verbs.length === 1 && !leftSubject.startsClause;
  return createGroup(verbs, leftSubject, {
    conjunct,
    isUncertain: canBeName || canBeNonFinite,
  });
}

function isUnambiguousVerb(head) {
  const isVerbByDefault = getDefaultTag(head.word) === 'VERB';
  return (
    head.verb.isOverregularized ||
    hasObject(head) ||
    (isVerbByDefault &&
      (!canBeNoun(head.word) ||
        head.next.word === 'to' ||
        PARTICLES.has(head.next.word)))
  );
}

function readAfterPronoun(head, subject) {
  const isFillerLike =
    head.word === 'like' && isVerb(head.next) && !hasForm(head.next, 'gerund');
  if (isFillerLike || (!subject.startsClause && hasForm(head, 'base'))) {
    return null;
  }
  const isFinite = FINITE_FORMS.some(form => hasForm(head, form));
  if (NOMINATIVE_PRONOUNS.has(subject.head.word)) {
    // "Where are you going" and "she and I working together" are well formed.
    const isUncertain =
      head.word === 'back' ||
      (!isFinite &&
        (!subject.isNumberCertain || isVerb(subject.head.previous)));
    return createGroup([head], subject, {isUncertain});
  }
  const isVerbLike = getDefaultTag(head.word) === 'VERB' || hasObject(head);
  if (
    !isFinite ||
    !(subject.isNumberCertain || isVerbLike) ||
    head.word === 'back'
  ) {
    return null;
  }
  return createGroup([head], subject, {
    isUncertain: !subject.isNumberCertain && !head.verb.isOverregularized,
  });
}

function readAfterNoun(head, subject) {
  if (!FINITE_FORMS.some(form => hasForm(head, form)) || head.word === 'back') {
    return null;
  }
  const isUnambiguous = head.word !== 'like' && isUnambiguousVerb(head);
  if (
    hasForm(head, 'base') &&
    !subject.startsClause &&
    !/^(who|that|which)$/.test(subject.head.word)
  ) {
    return null;
  }
  if (!isUnambiguous && head.tag !== 'VERB') {
    return null;
  }
  const isReducedPassive =
    hasForm(head, 'participle') &&
    !hasObject(head) &&
    (head.next.word === 'by' ||
      (!subject.startsClause &&
        isNoun(subject.head) &&
        isVerb(subject.start.previous)));
  if (isReducedPassive && !head.verb.isOverregularized) {
    return null;
  }
  const isUncertain =
    !head.verb.isOverregularized &&
    (!isUnambiguous || NON_SUBJECT_WORDS.has(subject.head.word));
  return createGroup([head], subject, {isUncertain});
}

function readCoordinatedVerb(head, conjunct, tokens) {
  const isPast = hasForm(head, 'past');
  const sharesAuxiliary =
    conjunct.verbs.length > 1 &&
    (hasForm(head, 'base') || hasForm(head, 'participle'));
  const hasNonFiniteConjunct = tokens
    .slice(conjunct.lastToken.index + 1, head.index)
    .some(
      token =>
        token.tag === 'VERB' ||
        token.pause === 'sentence' ||
        (token.previous.word === 'to' && hasForm(token, 'base')),
    );
  const isVerbLike = isUnambiguousVerb(head) || (isPast && head.tag === 'VERB');
  if (!isVerbLike || !FINITE_FORMS.some(form => hasForm(head, form))) {
    return null;
  }
  if (
    !head.verb.isOverregularized &&
    (sharesAuxiliary || (hasForm(head, 'base') && hasNonFiniteConjunct))
  ) {
    return null;
  }
  const subject = conjunct.subject && {
    ...conjunct.subject,
    isNumberCertain: false,
  };
  const isUncertain =
    !head.verb.isOverregularized &&
    (head.pause === 'comma' ||
      conjunct.isUncertain ||
      getLemma(conjunct.verbs[0]) === 'be');
  return createGroup([head], subject, {conjunct, isUncertain});
}

function readGroup(head, previousGroup, tokens) {
  if (head.verb === null && !MODALS.has(head.word)) {
    return null;
  }
  const candidate = findSubject(head);
  const isSubjectFree =
    candidate &&
    candidate.head.index > (previousGroup?.verbs.at(-1).index ?? -1);
  const subject = isSubjectFree ? candidate : null;
  if (isAuxiliary(head)) {
    return readAuxiliaryGroup(head, subject, previousGroup);
  }
  if (head.isCapitalized && head.pause !== 'sentence' && !subject?.isPronoun) {
    return null;
  }
  if (subject?.isPronoun) {
    return readAfterPronoun(head, subject);
  }
  const conjunct = findConjunct(head, previousGroup);
  if (conjunct) {
    return readCoordinatedVerb(head, conjunct, tokens);
  }
  return subject && readAfterNoun(head, subject);
}

/**
 * Returns the finite verb groups of tokens in order. A group with isUncertain
 * has a second reading in which it is no verb group, so it is never marked wrong.
 */
export function findVerbGroups(tokens) {
  const groups = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const group = readGroup(tokens[index], groups.at(-1), tokens);
    if (group) {
      groups.push(group);
      index = group.lastToken.index;
    }
  }
  return groups;
}
