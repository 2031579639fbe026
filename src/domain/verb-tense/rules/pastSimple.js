import {
  COMMENT_VERBS,
  OCCUPATION_VERBS,
  PERFORMATIVE_VERBS,
  STATIVE_VERBS,
} from '../lexicon/verbClasses.js';
import {DETERMINERS} from '../lexicon/wordClasses.js';
import {allowsSubjunctive} from '../parser/clauses.js';
import {getLemma, hasForm} from '../parser/tokens.js';
import {checkAgreement} from './agreement.js';
import {changeTense} from './conjugation.js';

function isSpeakerComment(lemma, {subject}) {
  return (
    subject?.head.word === 'i' &&
    (COMMENT_VERBS.has(lemma) || PERFORMATIVE_VERBS.has(lemma))
  );
}

/** "You" and bare plurals state general truths: "clients pay late". */
function hasGenericSubject({subject}) {
  return (
    subject === null ||
    subject.head.word === 'you' ||
    (!subject.isPronoun &&
      subject.number === 'plural' &&
      !DETERMINERS.has(subject.start.word))
  );
}

function isStoryClause({clauseType, previousGroup, nextGroup}) {
  return (
    clauseType === 'main' ||
    (clauseType === 'time' &&
      [previousGroup, nextGroup].some(group => group?.tense.startsWith('past')))
  );
}

function isStoryEvent(group, lemma) {
  const [head] = group.verbs;
  if (
    group.frame === 'present' ||
    group.frame === 'future' ||
    group.isInverted
  ) {
    return false;
  }
  // "She send" is wrong in either tense, and the story makes past the likely aim.
  if (hasForm(head, 'base') && checkAgreement(group)) {
    return group.clauseType !== 'condition';
  }
  if (
    !isStoryClause(group) ||
    hasGenericSubject(group) ||
    group.isIntroduction
  ) {
    return false;
  }
  const isNextEvent =
    group.times.get('sequence') === 'leading' ||
    group.conjunct?.tense === 'pastSimple';
  if (STATIVE_VERBS.has(lemma) || getLemma(head) === 'be') {
    return lemma === 'have' && group.times.get('sequence') === 'leading';
  }
  return (
    isNextEvent ||
    (hasForm(head, 'base') &&
      (!OCCUPATION_VERBS.has(lemma) || group.frame === 'past'))
  );
}

function hasFinishedTime(group, lemma) {
  const position = group.times.get('past');
  const isOpinion =
    STATIVE_VERBS.has(lemma) && lemma !== 'be' && lemma !== 'have';
  return (
    group.clauseType === 'main' &&
    (position === 'leading' || (position === 'trailing' && !isOpinion))
  );
}

/** Finds a present verb for a finished event: "yesterday I call the client". */
export function checkPastSimple(group) {
  const lemma = getLemma(group.verbs.at(-1));
  if (isSpeakerComment(lemma, group) || allowsSubjunctive(group)) {
    return null;
  }
  const isPresent = group.tense === 'presentSimple';
  const isBareGerund = hasForm(group.verbs[0], 'gerund');
  const needsPast =
    ((isPresent || group.tense === 'presentPerfect') &&
      hasFinishedTime(group, lemma)) ||
    ((isPresent || isBareGerund) && isStoryEvent(group, lemma));
  if (!needsPast) {
    return null;
  }
  return {
    note: 'This is finished, so use the past simple.',
    // Spoken "see" + "-ed" is transcribed as the verb "seed".
    edits:
      lemma === 'seed' && group.verbs.length === 1
        ? [[group.verbs[0], 'saw']]
        : changeTense(group, 'pastSimple'),
  };
}
