import {
  PERFORMATIVE_VERBS,
  STATIVE_VERBS,
  TIMETABLE_VERBS,
} from '../lexicon/verbClasses.js';
import {getLemma} from '../parser/tokens.js';
import {changeTense} from './conjugation.js';
import {checkWillInSubordinateClause} from './conditional.js';

function isUnscheduledAction(group) {
  const lemma = getLemma(group.verbs.at(-1));
  return (
    group.subject?.isPronoun &&
    group.subject.head.word !== 'it' &&
    getLemma(group.verbs[0]) !== 'be' &&
    lemma !== 'work' &&
    ![STATIVE_VERBS, TIMETABLE_VERBS, PERFORMATIVE_VERBS].some(verbs =>
      verbs.has(lemma),
    )
  );
}

/** Finds "tomorrow I send it" and "when I will finish". */
export function checkFutureWill(group) {
  const position = group.times.get('future');
  const needsWill =
    group.clauseType === 'main' &&
    !group.isInverted &&
    ((group.tense === 'presentSimple' &&
      position &&
      isUnscheduledAction(group)) ||
      (group.tense === 'pastSimple' &&
        position === 'leading' &&
        !STATIVE_VERBS.has(getLemma(group.verbs[0])) &&
        group.subject?.isPronoun));
  return needsWill
    ? {
        note: 'This is in the future, so use “will”.',
        edits: changeTense(group, 'futureWill'),
      }
    : checkWillInSubordinateClause(group);
}
