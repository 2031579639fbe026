import {
  QUESTION_GOVERNORS,
  REPORTING_VERBS,
  SUBJUNCTIVE_TRIGGERS,
} from '../lexicon/verbClasses.js';
import {
  CONDITION_WORDS,
  createWordSet,
  INDEFINITE_PRONOUNS,
  isTimeNoun,
  OBJECT_PRONOUNS,
  QUESTION_WORDS,
  RELATIVE_PRONOUNS,
  MODALS,
  TIME_CONJUNCTIONS,
} from '../lexicon/wordClasses.js';
import {BOUNDARY, findPhraseStart, getLemma, isNoun, isVerb} from './tokens.js';

const CLAUSE_LINKS = createWordSet('and but so because or also then well');
const COMPLEMENTIZERS = createWordSet('that whether');

export function getClauseStart(group) {
  return group.isInverted || group.conjunct || !group.subject
    ? group.firstToken
    : group.subject.start;
}

/** Returns the word that a clause after token depends on: "told" in "told me that". */
function getGovernor(token) {
  const governor = COMPLEMENTIZERS.has(token.word) ? token.previous : token;
  return OBJECT_PRONOUNS.has(governor.word) || governor.word === 'you'
    ? governor.previous
    : governor;
}

function isReported(opener) {
  const governor = getGovernor(opener);
  return (
    REPORTING_VERBS.has(getLemma(governor)) ||
    (governor.word === 'out' && getLemma(governor.previous) === 'find')
  );
}

/** Whether the clause modifies the noun before it, as in "the tool we use is new". */
function isContactClause(group, opener) {
  if (
    INDEFINITE_PRONOUNS.has(opener.word) ||
    opener.word === 'all' ||
    opener.word === 'way'
  ) {
    return true;
  }
  if (!isNoun(opener) || isTimeNoun(opener.word)) {
    return false;
  }
  const start = findPhraseStart(opener);
  const isSubjectPhrase =
    !isVerb(start.previous) &&
    start.previous.tag !== 'ADP' &&
    start.word === 'the';
  const {next} = group.verbs.at(-1);
  return (
    isSubjectPhrase ||
    (start.word === 'the' && (next.tag === 'PUNCT' || next.tag === 'AUX'))
  );
}

/** Returns main, condition, time, reported or relative. */
export function getClauseType(group) {
  if (group.conjunct) {
    return group.conjunct.clauseType;
  }
  if (group.isInverted) {
    return 'main';
  }
  if (RELATIVE_PRONOUNS.has(group.subject?.head.word)) {
    return 'relative';
  }
  const opener = getClauseStart(group).previous;
  const isSoonAs = opener.word === 'as' && opener.previous.word === 'soon';
  const isQuestion = QUESTION_GOVERNORS.has(
    getLemma(getGovernor(opener.previous)),
  );
  if (CONDITION_WORDS.has(opener.word)) {
    return isQuestion ? 'reported' : 'condition';
  }
  if (TIME_CONJUNCTIONS.has(opener.word) || isSoonAs) {
    return isQuestion && opener.word === 'when' ? 'reported' : 'time';
  }
  const isAfterThat = opener.word === 'that' && opener.previous.tag === 'ADP';
  if (
    isReported(opener) ||
    (COMPLEMENTIZERS.has(opener.word) &&
      !isAfterThat &&
      opener.previous.word !== 'after')
  ) {
    return 'reported';
  }
  return QUESTION_WORDS.has(opener.word) || isContactClause(group, opener)
    ? 'relative'
    : 'main';
}

/** Whether the subordinate clause of group precedes its main clause. */
function isFronted(group) {
  const opener = getClauseStart(group).previous;
  if (opener.previous === BOUNDARY || CLAUSE_LINKS.has(opener.previous.word)) {
    return true;
  }
  // In run-on speech, it is fronted if the clause before cannot own it.
  const {previousGroup} = group;
  return (
    previousGroup !== undefined &&
    !isTimeNoun(opener.previous.word) &&
    !canBeIndirectQuestion(group) &&
    (previousGroup.previousGroup?.resultGroup === previousGroup ||
      !MODALS.has(previousGroup.verbs[0].word))
  );
}

/** Whether "if" or "when" may depend on a word such as "ask" or "idea". */
export function canBeIndirectQuestion(group) {
  const governors = [
    getClauseStart(group).previous.previous,
    group.previousGroup?.verbs.at(-1),
  ];
  return governors.some(
    token => token && QUESTION_GOVERNORS.has(getLemma(token)),
  );
}

/**
 * Returns the main clause that completes a fronted condition or time clause:
 * "we will wait" for "if it rains we will wait". Else returns null.
 */
export function findResultGroup(group) {
  const {clauseType, nextGroup} = group;
  const isAdverbial = clauseType === 'condition' || clauseType === 'time';
  if (!isAdverbial || !nextGroup || !isFronted(group)) {
    return null;
  }
  // In "if I knew I would tell you", the second clause only looks reported.
  const followsDirectly =
    getClauseStart(nextGroup).previous === group.lastToken &&
    nextGroup.subject?.head.word === 'i';
  if (nextGroup.clauseType !== 'main' && !followsDirectly) {
    return null;
  }
  const link = getClauseStart(nextGroup).previous.word;
  return CLAUSE_LINKS.has(link) && link !== 'then' ? null : nextGroup;
}

/** Whether a base form is right with any subject: "I suggest that he call". */
export function allowsSubjunctive(group) {
  const opener = getClauseStart(group).previous;
  const governor = getGovernor(opener);
  return (
    SUBJUNCTIVE_TRIGGERS.has(getLemma(governor)) ||
    (opener.word === 'that' &&
      SUBJUNCTIVE_TRIGGERS.has(getLemma(governor.previous)))
  );
}
