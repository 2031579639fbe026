import {
  createWordSet,
  MODALS,
  NOMINATIVE_PRONOUNS,
} from '../lexicon/wordClasses.js';
import {isComplement} from './complements.js';
import {getLemma, hasForm, isFillerLike, skipAdverbs} from './tokens.js';

const MAX_CHAIN_LENGTH = 4;
const PRIMARY_VERBS = createWordSet('be have do');

export function isAuxiliary(token) {
  return MODALS.has(token.word) || PRIMARY_VERBS.has(getLemma(token));
}

/** Whether "to" is the mistake of "I will to go", unlike in "all I can to help". */
function isStrayTo(token, {auxiliary, subject}) {
  const opener = subject?.start.previous;
  return (
    token.word === 'to' &&
    MODALS.has(auxiliary.word) &&
    NOMINATIVE_PRONOUNS.has(subject?.head.word) &&
    (auxiliary.word === 'will' ||
      opener.tag === 'PUNCT' ||
      opener.tag === 'CCONJ')
  );
}

function findNextVerb(position, context) {
  const {auxiliary} = context;
  const candidate = skipAdverbs(position, 'next');
  const isSkipped =
    candidate.word === 'please' ||
    isFillerLike(candidate) ||
    isStrayTo(candidate, context);
  const token = isSkipped ? candidate.next : candidate;
  if (MODALS.has(auxiliary.word) && token.word === 'can') {
    return hasForm(token.next, 'base') ? token : null;
  }

  return token.verb !== null && isComplement(token, context) ? token : null;
}

/**
 * Returns head and the verbs that depend on it, as in "has been sent". If
 * isInverted, subject stands between head and the second verb.
 */
export function readVerbChain(head, subject, isInverted) {
  const verbs = [head];
  let verb = findNextVerb(isInverted ? subject.head : head, {
    auxiliary: head,
    subject,
    isHead: true,
    isOperator: isInverted || head.next.word === 'not',
  });
  while (verb !== null && verbs.length < MAX_CHAIN_LENGTH) {
    verbs.push(verb);
    const lemma = getLemma(verb);
    const isNonFiniteAuxiliary =
      lemma === 'be' || (lemma === 'have' && MODALS.has(verbs.at(-2).word));
    verb = isNonFiniteAuxiliary
      ? findNextVerb(verb, {auxiliary: verb, subject, isHead: false})
      : null;
  }
  return verbs;
}
