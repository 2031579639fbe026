import {createWordSet} from '../lexicon/wordClasses.js';
import {getLemma} from '../parser/tokens.js';
import {changeTense} from './conjugation.js';

/** After "would", these are polite and suit a real condition. */
const POLITE_VERBS = createWordSet(
  'like love prefer appreciate recommend suggest say advise be ask',
);
const UNREAL_HEADS = createWordSet('were had could');

/** About other people, mixed tenses are often meant: "if she had it, she will know". */
function isAboutSpeaker({subject}) {
  return subject?.head.word === 'i' || subject?.head.word === 'we';
}

function checkCondition(group) {
  const result = group.resultGroup;
  const isMixed =
    group.tense === 'presentSimple' &&
    isAboutSpeaker(group) &&
    result?.tense === 'conditional' &&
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
    condition?.clauseType === 'condition' &&
    condition.resultGroup === group &&
    UNREAL_HEADS.has(condition.verbs[0].word) &&
    isAboutSpeaker(condition);
  return isMixed
    ? {
        note: 'After “if” with the past, use “would”.',
        edits: [[group.verbs[0], 'would']],
      }
    : null;
}

/** Finds "if I have time, I would" and "if I had time, I will". */
export function checkConditional(group) {
  return group.clauseType === 'condition'
    ? checkCondition(group)
    : checkResult(group);
}
