import {REPORTING_VERBS, SUBJUNCTIVE_TRIGGERS} from '../lexicon/verbClasses.js';
import {
  CONDITION_WORDS,
  createWordSet,
  INDEFINITE_PRONOUNS,
  isTimeNoun,
  OBJECT_PRONOUNS,
  QUESTION_WORDS,
  TIME_CONJUNCTIONS,
} from '../lexicon/wordClasses.js';
import {findPhraseStart, getLemma, isNoun, isVerb} from './tokens.js';

const RELATIVE_PRONOUNS = createWordSet('that which who what');
const COMPLEMENTIZERS = createWordSet('that whether');

export function getClauseStart(group) {
  return group.isInverted || group.conjunct || !group.subject
    ? group.verbs[0]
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
  if (CONDITION_WORDS.has(opener.word)) {
    return isReported(opener.previous) ? 'reported' : 'condition';
  }
  if (TIME_CONJUNCTIONS.has(opener.word) || isSoonAs) {
    return isReported(opener.previous) ? 'reported' : 'time';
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

/** Whether a base form is right with any subject: "I suggest that he call". */
export function allowsSubjunctive(group) {
  const governor = getGovernor(getClauseStart(group).previous);
  return (
    SUBJUNCTIVE_TRIGGERS.has(getLemma(governor)) || governor.word === 'rather'
  );
}
