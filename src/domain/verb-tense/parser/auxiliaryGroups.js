import {CLAUSE_OPENERS, createWordSet, MODALS} from '../lexicon/wordClasses.js';
import {createGroup, findConjunct} from './createGroup.js';
import {readQuestion} from './questions.js';
import {BOUNDARY, canBeFinite, hasForm, isVerb, skipAdverbs} from './tokens.js';
import {readVerbChain} from './verbChain.js';

/** After these, "will", "may" and "can" are nouns. */
const NOUN_CUES = createWordSet(
  'the a my your his her our their last next free good in of since until by',
);

/** Whether head is "Will" in "and Will sent it", or "should" in "should prices rise". */
function canBeOutsideGroup(head, subject) {
  const previous = skipAdverbs(head, 'previous');
  const opensClause =
    previous === BOUNDARY ||
    CLAUSE_OPENERS.has(previous.word) ||
    isVerb(previous) ||
    previous.word === 'as';
  const canBeName = head.word === 'will' && previous.word === 'colleague';
  return head.next.word !== 'not' && (canBeName || (opensClause && !subject));
}

function readModalGroup(head, subject, conjunct) {
  const isName =
    head.isCapitalized && head.pause !== 'sentence' && !subject?.isPronoun;
  if (isName || NOUN_CUES.has(head.previous.word)) {
    return null;
  }
  const verbs = readVerbChain(head, subject, false);
  if (verbs.length === 1 && !subject?.isPronoun) {
    return null;
  }
  return createGroup(verbs, subject, {
    conjunct,
    isUncertain: canBeOutsideGroup(head, subject),
  });
}

/** Reads the group that starts with a modal, be, have or do, or returns null. */
export function readAuxiliaryGroup(head, subject, previousGroup) {
  const isModal = MODALS.has(head.word);
  if (!isModal && (!canBeFinite(head) || head.word === 'be')) {
    return null;
  }
  const isBase = hasForm(head, 'base');
  if (head.previous.word === 'to' && (isBase || head.word === 'had')) {
    return null;
  }
  const question = readQuestion(head, subject);
  if (question) {
    return question;
  }
  const conjunct = subject ? null : findConjunct(head, previousGroup);
  if (isModal) {
    return readModalGroup(head, subject, conjunct);
  }
  // "Have a look" and "let it do the work" are not finite.
  if (isBase && (!subject || (subject.isPronoun && !subject.startsClause))) {
    return null;
  }
  const verbs = readVerbChain(head, subject, false);
  const isUncertain = isBase && verbs.length === 1 && !subject.startsClause;
  return createGroup(verbs, subject, {conjunct, isUncertain});
}
