function isNextToCondition({previousGroup, nextGroup}) {
  return [previousGroup, nextGroup].some(
    group => group?.clauseType === 'condition',
  );
}

/** Whether a well-formed group counts as a use of the practised tense. */
export function isPractisedTense(group, tense) {
  if (group.tense === tense) {
    return true;
  }
  if (tense !== 'conditional') {
    return false;
  }
  const isResult = group.tense === 'modal' || group.tense === 'futureWill';
  return (
    group.clauseType === 'condition' || (isResult && isNextToCondition(group))
  );
}
