import {changeTense} from './conjugation.js';

/** Finds a past verb in a routine: "every day I checked my email". */
export function checkPresentSimple(group) {
  const isRoutine =
    group.tense === 'pastSimple' &&
    group.clauseType === 'main' &&
    group.times.get('habit') === 'leading' &&
    group.previousFrame !== 'past' &&
    !group.possibleTimes.has('past') &&
    !group.possibleTimes.has('earlier') &&
    !group.nextGroup?.tense.startsWith('past');
  return isRoutine
    ? {
        note: 'For a routine, use the present simple.',
        edits: changeTense(group, 'presentSimple'),
      }
    : null;
}
