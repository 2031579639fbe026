import {
  BACKGROUND_VERBS,
  COMMENT_VERBS,
  PERFORMATIVE_VERBS,
  STATIVE_VERBS,
} from '../lexicon/verbClasses.js';
import {DETERMINERS} from '../lexicon/wordClasses.js';
import {allowsSubjunctive, getClauseStart} from '../parser/clauses.js';
import {getLemma, hasForm} from '../parser/tokens.js';
import {checkAgreement} from './agreement.js';
import {changeTense} from './conjugation.js';

/** "I remember", "I apologise" and "I do agree" speak of now in any story. */
function isSpeakerComment(group, lemma) {
  const [head] = group.verbs;
  const isEmphatic =
    head.word === 'do' && hasForm(head.next, 'base') && !checkAgreement(group);
  return (
    isEmphatic ||
    (group.subject?.head.word === 'i' &&
      (COMMENT_VERBS.has(lemma) || PERFORMATIVE_VERBS.has(lemma)))
  );
}

/** "You" and bare plurals state general truths: "clients pay late". */
function hasGenericSubject({subject}) {
  if (subject === null || subject.head.word === 'you') {
    return true;
  }
  const isBarePlural =
    !subject.isPronoun &&
    subject.number === 'plural' &&
    !DETERMINERS.has(subject.start.word);
  return isBarePlural && subject.head.previous.word !== 'of';
}

/** Other clauses often hold a general truth: "because we sell software". */
function isStoryClause(group) {
  const {clauseType, previousGroup, nextGroup} = group;
  if (clauseType === 'time') {
    return [previousGroup, nextGroup].some(neighbour =>
      neighbour?.tense.startsWith('past'),
    );
  }
  const opener = getClauseStart(group).previous.word;
  const isReason =
    previousGroup && (opener === 'because' || opener === 'since');
  return clauseType === 'main' && !isReason;
}

function isBackground({lastToken: {next}}, lemma) {
  const isEvent =
    next.word === 'to' || (lemma === 'speak' && next.word === 'with');
  return BACKGROUND_VERBS.has(lemma) && !isEvent;
}

function isStoryEvent(group, lemma) {
  const [head] = group.verbs;
  const isBase = hasForm(head, 'base');
  if (
    group.frame === 'present' ||
    group.frame === 'future' ||
    group.isInverted
  ) {
    return false;
  }
  // "She send" is wrong in either tense, and the story makes past the likely aim.
  if (isBase && checkAgreement(group)) {
    return group.clauseType !== 'condition';
  }
  if (
    !isStoryClause(group) ||
    hasGenericSubject(group) ||
    group.isIntroduction
  ) {
    return false;
  }
  const followsThen = group.times.get('sequence') === 'leading';
  if (STATIVE_VERBS.has(lemma) || getLemma(head) === 'be') {
    return lemma === 'have' && followsThen;
  }
  const continuesPastVerb = group.conjunct?.tense === 'pastSimple';
  return (
    followsThen ||
    (isBase && (continuesPastVerb || !isBackground(group, lemma)))
  );
}

function hasFinishedTime(group, lemma) {
  const position = group.times.get('past');
  // The time may belong to the object: "I like the talk last week".
  const isOpinion =
    STATIVE_VERBS.has(lemma) && lemma !== 'be' && lemma !== 'have';
  return (
    group.clauseType === 'main' &&
    (position === 'leading' || (position === 'trailing' && !isOpinion))
  );
}

function needsPast(group, lemma) {
  switch (group.tense) {
    case 'presentSimple':
      return hasFinishedTime(group, lemma) || isStoryEvent(group, lemma);
    case 'presentPerfect':
      return hasFinishedTime(group, lemma);
    default:
      return hasForm(group.verbs[0], 'gerund') && isStoryEvent(group, lemma);
  }
}

/** Finds a present verb for a finished event: "yesterday I call the client". */
export function checkPastSimple(group) {
  const {verbs} = group;
  const lemma = getLemma(verbs.at(-1));
  if (
    isSpeakerComment(group, lemma) ||
    allowsSubjunctive(group) ||
    !needsPast(group, lemma)
  ) {
    return null;
  }
  // Spoken "see" plus -ed is transcribed as the verb "seed".
  const isSeed = lemma === 'seed' && verbs.length === 1;
  return {
    note: 'This is finished, so use the past simple.',
    edits: isSeed ? [[verbs[0], 'saw']] : changeTense(group, 'pastSimple'),
  };
}
