import {canBeNoun, getDefaultTag} from '../lexicon/languageModel.js';
import {
  CLAUSE_OPENERS,
  createWordSet,
  NOMINATIVE_PRONOUNS,
  PARTICLES,
} from '../lexicon/wordClasses.js';
import {BOUNDARY, canBeFinite, hasObject, isVerb} from './tokens.js';

const MAX_PREDICATE_DISTANCE = 8;

/** Before "to", these are verbs far more often than nouns. */
const INFINITIVE_VERBS = createWordSet(
  'use need want try start promise refuse',
);

/** The model allows these as nouns, but they hardly ever end a compound. */
const BASIC_VERBS = createWordSet(
  'come go say get see make take give find tell think know',
);

/** The model tags these as verbs, but at work they are as often not: "it is live". */
const AMBIGUOUS_WORDS = createWordSet(
  'live cool mature mean prompt lead download upload edit refresh',
);

export function isUsuallyVerb({word}) {
  const tag = getDefaultTag(word);
  return (tag === 'VERB' || tag === 'AUX') && !AMBIGUOUS_WORDS.has(word);
}

export function isOnlyVerb(token) {
  return (
    BASIC_VERBS.has(token.word) ||
    (isUsuallyVerb(token) && !canBeNoun(token.word))
  );
}

/** Whether another verb can be the predicate: "the test run for May failed". */
export function precedesPredicate(token) {
  let current = token.next;
  for (let count = 0; count < MAX_PREDICATE_DISTANCE; count += 1) {
    const endsClause =
      current === BOUNDARY ||
      CLAUSE_OPENERS.has(current.word) ||
      NOMINATIVE_PRONOUNS.has(current.word) ||
      current.word === 'it';
    if (endsClause) {
      return false;
    }
    const isFinite = current.verb === null || canBeFinite(current);
    if (isVerb(current) && isFinite && current.previous.word !== 'to') {
      return true;
    }
    current = current.next;
  }
  return false;
}

/** Whether token is a verb whatever precedes it, unlike "plan" in "the team plan". */
export function isUnambiguousVerb(token) {
  const {next} = token;
  if (token.word === 'like') {
    return false;
  }
  if (token.verb.isOverregularized || hasObject(token)) {
    return true;
  }
  if (next.word === 'to' && INFINITIVE_VERBS.has(token.word)) {
    return true;
  }
  return (
    isOnlyVerb(token) ||
    (isUsuallyVerb(token) && (next.word === 'to' || PARTICLES.has(next.word)))
  );
}
