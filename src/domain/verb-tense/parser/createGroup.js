import {COORDINATORS} from '../lexicon/wordClasses.js';
import {skipAdverbs} from './tokens.js';
import {isAuxiliary} from './verbChain.js';

const MAX_COORDINATION_DISTANCE = 12;

/**
 * Returns a verb group:
 * - verbs: its auxiliaries and main verb; the first is called the head;
 * - firstToken, lastToken: the ends of the text to mark;
 * - subject: the result of describeSubject, or null;
 * - conjunct: the earlier group that supplies the subject, or null;
 * - isInverted: whether the subject follows the head, as in a question;
 * - isUncertain: whether its words have a second reading, which rules out
 *   marking it wrong.
 */
export function createGroup(verbs, subject, properties) {
  const [head] = verbs;
  const endsWithNegation =
    verbs.length === 1 && isAuxiliary(head) && head.next.word === 'not';
  return {
    verbs,
    subject,
    firstToken: head,
    lastToken: endsWithNegation ? head.next : verbs.at(-1),
    conjunct: null,
    isInverted: false,
    isUncertain: false,
    ...properties,
  };
}

/** Returns previousGroup if head continues it, as in "I called and asked". */
export function findConjunct(head, previousGroup) {
  const isLinked =
    COORDINATORS.has(skipAdverbs(head, 'previous').word) ||
    head.pause === 'comma' ||
    head.previous.word === 'then';
  const isNear =
    head.index - previousGroup?.lastToken.index <= MAX_COORDINATION_DISTANCE;
  return isLinked && isNear ? previousGroup : null;
}
