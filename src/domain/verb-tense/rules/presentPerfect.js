import {COMMENT_VERBS} from '../lexicon/verbClasses.js';
import {getLemma} from '../parser/tokens.js';
import {changeTense} from './conjugation.js';

/** Finds "I work here since 2020" and "I have sent it yesterday". */
export function checkPresentPerfect(group) {
  if (group.clauseType !== 'main' || group.isInverted) {
    return null;
  }
  if (
    group.tense === 'presentPerfect' &&
    group.times.has('past') &&
    group.verbs.at(-1).word !== 'got'
  ) {
    return {
      note: 'With a finished time like “yesterday”, use the past simple.',
      edits: changeTense(group, 'pastSimple'),
    };
  }
  const lemma = getLemma(group.verbs.at(-1));
  const isPresent =
    group.tense === 'presentSimple' || group.tense === 'presentContinuous';
  // "It is two years since May" and "sales are up since May" are idiomatic.
  const isIdiomatic =
    lemma === 'be' && !/^(i|we|he|she|they)$/.test(group.subject?.head.word);
  const isSuperlative =
    /^(the|my|our)$/.test(group.lastToken.next.word) && lemma === 'be';
  if (
    isPresent &&
    group.times.get('since') === 'trailing' &&
    !isIdiomatic &&
    !isSuperlative &&
    (lemma === 'know' || !COMMENT_VERBS.has(lemma))
  ) {
    return {
      note: 'With “since”, use the present perfect.',
      edits: changeTense(group, 'presentPerfect'),
    };
  }
  return null;
}
