import {getDefaultTag} from '../lexicon/languageModel.js';
import {createWordSet, MASS_NOUNS, PARTICLES} from '../lexicon/wordClasses.js';
import {
  getLemma,
  hasForm,
  hasObject,
  hasOnlyForm,
  isNoun,
  skipAdverbs,
} from './tokens.js';
import {isOnlyVerb, isUnambiguousVerb, isUsuallyVerb} from './verbEvidence.js';

/** Can follow a modal whose verb is left out: "I will, depending on cost". */
const POST_MODAL_WORDS = createWordSet(`thanks based given compared considering
  depending including according regarding`);

/** Adverbs that also stand between "have" and its object. */
const FOCUS_ADVERBS = createWordSet(
  'only just even still almost both all first long daily weekly monthly early',
);

/** As nouns these need an article, so after "have" they are verbs. */
const COUNTABLE_ACTIONS = createWordSet(`change talk call visit move start check
  result increase decrease drop return use answer reply attempt offer end stay`);

/** Nouns that a recogniser writes as two words. */
const PHRASAL_NOUNS = new Set([
  'back up',
  'buy in',
  'catch up',
  'check in',
  'follow up',
  'kick off',
  'sign off',
  'stand up',
]);

/** Follow the verb "work" but rarely the noun. */
const WORK_COMPLEMENTS = createWordSet(
  'here there with as since together hard',
);

/** After "my job is", an -ing form is a noun and not a continuous tense. */
const ACTIVITY_NOUNS = createWordSet(
  `job hobby task role goal part thing step challenge responsibility priority
  advice answer plan idea rule message`,
);

/** Nouns and verbs that learners put after "be": "I am work here". */
const BARE_ACTIVITY_VERBS = createWordSet('go work study');

function continuesModal(token) {
  return !POST_MODAL_WORDS.has(token.word);
}

function continuesDo(token, {isOperator}) {
  if (hasForm(token, 'gerund') || token.verb.lemma === 'be') {
    return false;
  }
  if (isOperator) {
    return true;
  }
  return hasForm(token, 'base')
    ? isOnlyVerb(token) || hasObject(token)
    : hasForm(token, 'past') &&
        (hasOnlyForm(token, 'past') || hasObject(token));
}

/** Tells "have finish the report" from "have work to do". */
function isBareVerbAfterHave(token, {auxiliary, isOperator}) {
  const {word, previous, next} = token;
  const isAdjective = getDefaultTag(word) === 'ADJ';
  const followsAdverb =
    skipAdverbs(token, 'previous') !== previous &&
    !FOCUS_ADVERBS.has(previous.word) &&
    !isAdjective;
  if (auxiliary.isClitic || followsAdverb || hasObject(token)) {
    return true;
  }
  if (PHRASAL_NOUNS.has(`${word} ${next.word}`)) {
    return hasObject(next);
  }
  if (MASS_NOUNS.has(word)) {
    return word === 'work' && WORK_COMPLEMENTS.has(next.word);
  }
  if (isNoun(next) || isAdjective || auxiliary.word === 'had') {
    return isOnlyVerb(token);
  }
  return (
    isOperator ||
    isUsuallyVerb(token) ||
    COUNTABLE_ACTIONS.has(word) ||
    PARTICLES.has(next.word) ||
    isUnambiguousVerb(token) ||
    // Before an infinitive it is a noun: "have code to review".
    (next.word === 'to' && !hasForm(next.next, 'base'))
  );
}

function continuesHave(token, context) {
  if (hasForm(token, 'participle') || hasForm(token, 'past')) {
    const isAttributive = token.tag === 'ADJ' && isNoun(token.next);
    const canBeNoun = hasForm(token, 'base') && MASS_NOUNS.has(token.word);
    return !isAttributive && (!canBeNoun || hasObject(token));
  }
  if (!hasForm(token, 'base')) {
    return false;
  }
  // Below the head, "have" is more often the main verb: "will have support".
  return context.isHead
    ? isBareVerbAfterHave(token, context)
    : isOnlyVerb(token);
}

/** Finds "the report was send to her", but not "my advice is call them". */
function isBareVerbAfterNoun(token, subject) {
  const {next} = token;
  return (
    isNoun(subject.head) &&
    !ACTIVITY_NOUNS.has(subject.head.word) &&
    isOnlyVerb(token) &&
    (next.tag === 'ADP' || next.tag === 'PUNCT' || next.word === 'to')
  );
}

/** Finds "I am agree" and "he is work here", but not "it is work". */
function isBareVerbAfterPronoun(token, subject) {
  const isActivity = BARE_ACTIVITY_VERBS.has(token.word) && !isNoun(token.next);
  const isActionOfPerson =
    subject.head.word !== 'it' &&
    getDefaultTag(token.word) !== 'ADJ' &&
    (hasObject(token) || isActivity);
  return isOnlyVerb(token) || isActionOfPerson;
}

function continuesBe(token, {subject}) {
  if (hasForm(token, 'gerund')) {
    return token.tag !== 'ADJ' && !ACTIVITY_NOUNS.has(subject?.head.word);
  }
  if (hasForm(token, 'participle')) {
    return token.tag !== 'ADJ';
  }
  const isBare =
    (hasForm(token, 'base') || hasOnlyForm(token, 'past')) &&
    token.word !== 'be' &&
    token.word !== 'like';
  if (!isBare || !subject?.startsClause) {
    return false;
  }
  return subject.isPronoun
    ? isBareVerbAfterPronoun(token, subject)
    : isBareVerbAfterNoun(token, subject);
}

const CONTINUATION_TESTS = new Map([
  ['do', continuesDo],
  ['have', continuesHave],
  ['be', continuesBe],
]);

/**
 * Whether the verb token depends on context.auxiliary, in whatever form. The
 * context also holds subject, isHead and isOperator (negated or inverted).
 */
export function isComplement(token, context) {
  const continuesChain =
    CONTINUATION_TESTS.get(getLemma(context.auxiliary)) ?? continuesModal;
  return continuesChain(token, context);
}
