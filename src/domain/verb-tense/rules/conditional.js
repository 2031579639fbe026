import {createWordSet} from '../lexicon/wordClasses.js';
import {getClauseStart} from '../parser/clauses.js';
import {BOUNDARY, getLemma} from '../parser/tokens.js';
import {changeTense} from './conjugation.js';

/** After "would", these are polite and suit a real condition. */
const POLITE_VERBS = createWordSet(
  'like love prefer appreciate recommend suggest say advise be',
);
const UNREAL_HEADS = createWordSet('were had could');
const CLAUSE_LINKS = createWordSet('and but so because also then well');

/** Whether the clause comes before its result, so that it cannot mean "whether". */
function isFronted(group) {
  const {previous} = getClauseStart(group).previous;
  return previous === BOUNDARY || CLAUSE_LINKS.has(previous.word);
}

function getResultGroup(group) {
  const {nextGroup} = group;
  const isResult =
    nextGroup?.clauseType === 'main' &&
    !/^(and|but|so|because|or)$/.test(getClauseStart(nextGroup).previous.word);
  return group.clauseType === 'condition' && isResult && isFronted(group)
    ? nextGroup
    : null;
}

/** "If you will" and "if you would" are polite requests. */
function hasModalInClause(group, tense) {
  const governsResult =
    group.nextGroup?.tense === tense &&
    getClauseStart(group.nextGroup).previous.tag !== 'CCONJ';
  return (
    group.tense === tense &&
    group.verbs.length > 1 &&
    !group.conjunct &&
    group.subject !== null &&
    group.subject.head.word !== 'you' &&
    !/^(like|help|mind|prefer)$/.test(group.verbs[1].word) &&
    (isFronted(group) ||
      governsResult ||
      (group.clauseType === 'condition' &&
        group.previousGroup?.tense === tense))
  );
}

/** Finds "if I will have time" and "when I will finish". */
export function checkWillInSubordinateClause(group) {
  const isSubordinate =
    group.clauseType === 'condition' || group.clauseType === 'time';
  if (!isSubordinate || !hasModalInClause(group, 'futureWill')) {
    return null;
  }
  const opener = getClauseStart(group).previous.word;
  if (opener === 'while') {
    return null;
  }
  const isUnreal =
    group.nextGroup?.tense === 'conditional' &&
    group.clauseType === 'condition';
  return {
    note: `After “${opener === 'as' ? 'as soon as' : opener}”, do not use “will”.`,
    edits: changeTense(group, isUnreal ? 'pastSimple' : 'presentSimple'),
  };
}

function checkCondition(group) {
  if (hasModalInClause(group, 'conditional')) {
    const [head, second, third] = group.verbs;
    const isPerfect = third && second.word === 'have';
    return {
      note: 'After “if”, use the past, not “would”.',
      edits: isPerfect
        ? [
            [head, 'had'],
            [second, ''],
          ]
        : changeTense(group, 'pastSimple'),
    };
  }
  const result = getResultGroup(group);
  const isMixed =
    group.tense === 'presentSimple' &&
    result?.verbs[0].word === 'would' &&
    /^(i|we)$/.test(group.subject?.head.word) &&
    !POLITE_VERBS.has(getLemma(result.verbs.at(-1)));
  return isMixed
    ? {
        note: 'With “would”, use the past after “if”.',
        edits: changeTense(group, 'pastSimple'),
      }
    : null;
}

function checkResult(group) {
  const condition = group.previousGroup;
  const isMixed =
    group.tense === 'futureWill' &&
    condition &&
    getResultGroup(condition) === group &&
    UNREAL_HEADS.has(condition.verbs[0].word) &&
    /^(i|we)$/.test(condition.subject?.head.word);
  return isMixed
    ? {
        note: 'After “if” with the past, use “would”.',
        edits: [[group.verbs[0], 'would']],
      }
    : null;
}

/** Finds "if I would have time" and "if I had time, I will". */
export function checkConditional(group) {
  return (
    checkWillInSubordinateClause(group) ??
    (group.clauseType === 'condition'
      ? checkCondition(group)
      : checkResult(group))
  );
}
