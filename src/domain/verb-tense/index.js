import {createMark} from './createMark.js';
import {parseTranscript} from './parser/parseTranscript.js';
import {checkAgreement, hasDoubtfulAgreement} from './rules/agreement.js';
import {checkConditional} from './rules/conditional.js';
import {checkForms} from './rules/forms.js';
import {checkFutureWill} from './rules/futureWill.js';
import {checkPastSimple} from './rules/pastSimple.js';
import {isPractisedTense} from './rules/practisedTense.js';
import {checkPresentPerfect} from './rules/presentPerfect.js';
import {checkPresentSimple} from './rules/presentSimple.js';
import {checkSubordinateModal} from './rules/subordinateModal.js';

export {loadLanguageData} from './lexicon/languageModel.js';

const TENSE_RULES = new Map([
  ['presentSimple', checkPresentSimple],
  ['pastSimple', checkPastSimple],
  ['presentPerfect', checkPresentPerfect],
  ['futureWill', checkFutureWill],
  ['conditional', checkConditional],
]);

function markGroup(transcript, group, tense) {
  // In order of priority: the first problem supplies the note.
  const problems = [
    TENSE_RULES.get(tense),
    checkSubordinateModal,
    checkForms,
    checkAgreement,
  ]
    .map(checkGroup => checkGroup(group))
    .filter(Boolean);
  const isMarked =
    problems.length > 0
      ? !group.isUncertain
      : isPractisedTense(group, tense) && !hasDoubtfulAgreement(group);
  return isMarked ? [createMark(transcript, group, problems)] : [];
}

/**
 * Marks the finite verb groups of transcript as right or wrong for the
 * practised tense. Valid uses of other tenses are left out of the result.
 */
export function analyzeVerbTense(transcript, tense) {
  if (!TENSE_RULES.has(tense)) {
    throw new RangeError(
      `tense must be one of ${[...TENSE_RULES.keys()].join(', ')}; received ${tense}`,
    );
  }
  const verbs = parseTranscript(transcript, tense).flatMap(group =>
    markGroup(transcript, group, tense),
  );
  return {
    verbs,
    verbsTotal: verbs.length,
    verbsCorrect: verbs.filter(verb => verb.correct).length,
  };
}
