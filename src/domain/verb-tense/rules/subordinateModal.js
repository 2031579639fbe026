import {createWordSet} from '../lexicon/wordClasses.js';
import {canBeIndirectQuestion, getClauseStart} from '../parser/clauses.js';

import {changeTense} from './conjugation.js';

/** These never open an indirect question, in which "will" is right. */
const ADVERBIAL_OPENERS = createWordSet('before after until as unless');

/** "If it will help" and "if she would like" express willingness. */
const WILLINGNESS_VERBS = createWordSet('like help mind prefer');

function isAdverbialClause(group, opener) {
  const {previousGroup, tense} = group;
  const followsOwnResult =
    previousGroup?.tense === tense &&
    !canBeIndirectQuestion(group) &&
    opener.previous.tag !== 'CCONJ' &&
    !opener.pause;
  return (
    (ADVERBIAL_OPENERS.has(opener.word) && previousGroup?.tense === tense) ||
    followsOwnResult ||
    group.resultGroup !== null
  );
}

function getEdits(group) {
  const [head, second, third] = group.verbs;
  if (group.tense === 'conditional' && third && second.word === 'have') {
    return [
      [head, 'had'],
      [second, ''],
    ];
  }
  const isUnreal =
    group.tense === 'conditional' || group.resultGroup?.tense === 'conditional';
  return changeTense(group, isUnreal ? 'pastSimple' : 'presentSimple');
}

/** Finds "if I will have time", "when I will finish" and "if I would know". */
export function checkSubordinateModal(group) {
  const {verbs, subject, tense, clauseType} = group;
  const opener = getClauseStart(group).previous;
  const isCandidate =
    (tense === 'futureWill' && clauseType === 'time') ||
    (clauseType === 'condition' &&
      (tense === 'futureWill' || tense === 'conditional'));
  if (!isCandidate || verbs.length === 1 || !subject || group.conjunct) {
    return null;
  }
  // "If you will" and "if you would" are polite requests.
  const isValid =
    subject.head.word === 'you' ||
    opener.word === 'while' ||
    WILLINGNESS_VERBS.has(verbs[1].word);
  if (isValid || !isAdverbialClause(group, opener)) {
    return null;
  }
  const openerText = opener.word === 'as' ? 'as soon as' : opener.word;
  return {
    note: `After “${openerText}”, do not use “${verbs[0].word}”.`,
    edits: getEdits(group),
  };
}
