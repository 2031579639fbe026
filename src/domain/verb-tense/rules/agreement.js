import {createWordSet} from '../lexicon/wordClasses.js';
import {allowsSubjunctive} from '../parser/clauses.js';
import {hasForm} from '../parser/tokens.js';
import {isAuxiliary} from '../parser/verbChain.js';
import {getFiniteForm} from './conjugation.js';

const UNREAL_OPENERS = createWordSet('though suppose imagine only rather');

function isUnrealWere({verbs: [head], subject, clauseType, isInverted}) {
  const opener = subject.start.previous.word;
  return (
    head.word === 'were' &&
    (clauseType !== 'main' || isInverted || UNREAL_OPENERS.has(opener))
  );
}

function getNote(subject, head, expectedWord) {
  if (isAuxiliary(head)) {
    const subjectText = subject.head.word === 'i' ? 'I' : subject.head.word;
    return `With “${subjectText}”, use “${expectedWord}”.`;
  }
  return subject.number === 'singular'
    ? 'With he, she, it or one thing, the verb ends in -s.'
    : 'With I, you, we, they or many things, the verb has no -s.';
}

function findDisagreement(group) {
  const {subject, verbs} = group;
  const [head] = verbs;
  if (head.verb === null) {
    return null;
  }
  const isPresent = ['base', 'present', 'thirdPerson'].some(form =>
    hasForm(head, form),
  );
  const isPast = hasForm(head, 'past');
  const showsAgreement = isPast ? head.verb.lemma === 'be' : isPresent;
  if (!showsAgreement || isUnrealWere(group)) {
    return null;
  }
  const expectedWord = getFiniteForm(
    head.verb.lemma,
    isPast ? 'pastSimple' : 'presentSimple',
    subject,
  );
  const isArentI =
    group.isInverted &&
    head.word === 'are' &&
    head.next.isClitic &&
    expectedWord === 'am';
  if (expectedWord === head.word || isArentI) {
    return null;
  }
  return {
    note: getNote(subject, head, expectedWord),
    edits: [[head, expectedWord]],
  };
}

/** Finds "she work", "they was" and "he don't". */
export function checkAgreement(group) {
  const isSubjunctive =
    hasForm(group.verbs[0], 'base') && allowsSubjunctive(group);
  return group.subject?.isNumberCertain && !isSubjunctive
    ? findDisagreement(group)
    : null;
}

/** Whether group is too doubtful to be called right, though not provably wrong. */
export function hasDoubtfulAgreement(group) {
  return Boolean(group.subject?.isNumberLikely && findDisagreement(group));
}
