import {COMMENT_VERBS} from '../lexicon/verbClasses.js';
import {DETERMINERS, NOMINATIVE_PRONOUNS} from '../lexicon/wordClasses.js';
import {getLemma} from '../parser/tokens.js';
import {changeTense} from './conjugation.js';

/** "Sales are up since May" and "it is our best month since May" are idiomatic. */
function allowsPresentWithSince({verbs, subject, lastToken}) {
  const lemma = getLemma(verbs.at(-1));
  if (lemma === 'be') {
    return (
      !NOMINATIVE_PRONOUNS.has(subject?.head.word) ||
      (DETERMINERS.has(lastToken.next.word) &&
        !/^an?$/.test(lastToken.next.word))
    );
  }
  return lemma !== 'know' && COMMENT_VERBS.has(lemma);
}

/** Finds "I work here since 2020" and "I have sent it yesterday". */
export function checkPresentPerfect(group) {
  const {tense, times, verbs} = group;
  if (group.clauseType !== 'main' || group.isInverted) {
    return null;
  }
  if (
    tense === 'presentPerfect' &&
    times.has('past') &&
    verbs[1].word !== 'got'
  ) {
    return {
      note: 'With a finished time like “yesterday”, use the past simple.',
      edits: changeTense(group, 'pastSimple'),
    };
  }
  const isPresent = tense === 'presentSimple' || tense === 'presentContinuous';
  if (isPresent && times.has('since') && !allowsPresentWithSince(group)) {
    return {
      note: 'With “since”, use the present perfect.',
      edits: changeTense(group, 'presentPerfect'),
    };
  }
  return null;
}
