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
  IRREGULAR_PLURALS,
  isTimeNoun,
  MODALS,
  NOMINATIVE_PRONOUNS,
  SUBJECT_PRONOUNS,
  VARIABLE_NUMBER_NOUNS,
} from '../lexicon/wordClasses.js';
import {
  BOUNDARY,
  findPhraseStart,
  getLemma,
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
const OTHER_SUBJECTS = createWordSet(`that which who what there here this these
  those one some many both all each others mine ours yours`);
const PREPOSITION_LIKE_CONJUNCTIONS = createWordSet(
  'after before since until as like',
);

function isPreposition({tag, word}) {
  return (
    (tag === 'ADP' || word === 'to') && !PREPOSITION_LIKE_CONJUNCTIONS.has(word)
  );
}

function isClauseStart(start) {
  const {previous} = start;
  const lemma = getLemma(previous);
  return (
    previous === BOUNDARY ||
    CLAUSE_OPENERS.has(previous.word) ||
    COMMENT_VERBS.has(lemma) ||
    (REPORTING_VERBS.has(lemma) && !CAUSATIVE_VERBS.has(lemma)) ||
    (previous.tag === 'ADV' && !isVerb(previous.previous)) ||
    isTimeNoun(previous.word) ||
    previous.word === 'that'
  );
}

/** Whether start follows "X and", where X can be the first half of a subject. */
function followsConjunct({previous}) {
  const conjunct = previous.previous;
  return (
    /^(and|or|nor)$/.test(previous.word) &&
    (isNoun(conjunct) || conjunct.tag === 'PRON')
  );
}

function describePronoun(head) {
  const {word, previous} = head;
  const isCoordinated =
    followsConjunct(head) &&
    (word === 'i' || isClauseStart(findPhraseStart(previous.previous)));
  const isObject =
    !NOMINATIVE_PRONOUNS.has(word) &&
    (isPreposition(previous) ||
      CAUSATIVE_VERBS.has(getLemma(previous)) ||
      MODALS.has(previous.word));
  // "The way we use it is new": the verb's subject is further to the left.
  const canBeObject =
    !NOMINATIVE_PRONOUNS.has(word) &&
    !isClauseStart(head) &&
    previous.verb !== null;
  return {
    number: PRONOUN_NUMBERS[word],
    isNumberCertain: !isCoordinated && !isObject && !canBeObject,
    isPronoun: true,
    startsClause: !isObject,
  };
}

function getNounNumber({word}) {
  return IRREGULAR_PLURALS.has(word) || /[^sui]s$/.test(word)
    ? 'plural'
    : 'singular';
}

function hasCertainNumber(head, start) {
  const {word} = head;
  if (INDEFINITE_PRONOUNS.has(word)) {
    return true;
  }
  return (
    isNoun(head) &&
    (DETERMINERS.has(start.word) || word === 'people') &&
    !VARIABLE_NUMBER_NOUNS.has(word) &&
    !isTimeNoun(word) &&
    !/(ics|ing|[ui]s)$/.test(word) &&
    !(head.isCapitalized && word.endsWith('s')) &&
    head.previous.tag !== 'NUM' &&
    (getNounNumber(head) === 'plural' ||
      !/^(these|those|some|many|several)$/.test(start.word))
  );
}

function describeNounPhrase(head, start) {
  const startsClause = isClauseStart(start);
  // Without punctuation, a determiner after a noun begins the next sentence.
  const startsRunOnClause =
    DETERMINERS.has(start.word) && isNoun(start.previous);
  return {
    number: getNounNumber(head),
    isNumberCertain:
      startsClause &&
      start.pause !== 'comma' &&
      !followsConjunct(start) &&
      hasCertainNumber(head, start),
    isPronoun: false,
    startsClause: startsClause || startsRunOnClause,
  };
}

/**
 * Describes the subject whose last token is head, or returns null if head
 * cannot end one. number is firstSingular, singular or plural.
 */
export function describeSubject(head) {
  if (SUBJECT_PRONOUNS.has(head.word)) {
    return {head, start: head, ...describePronoun(head)};
  }
  if (INDEFINITE_PRONOUNS.has(head.word) || OTHER_SUBJECTS.has(head.word)) {
    return {head, start: head, ...describeNounPhrase(head, head)};
  }
  const followsDeterminer =
    DETERMINERS.has(head.previous.word) && head.tag !== 'ADJ';
  if (isNoun(head) || head.tag === 'NUM' || followsDeterminer) {
    const start = findPhraseStart(head);
    return {head, start, ...describeNounPhrase(head, start)};
  }
  return null;
}

export function findSubject(verbToken) {
  return describeSubject(skipAdverbs(verbToken, 'previous'));
}
