import {MODALS} from '../lexicon/wordClasses.js';
import {getLemma, hasForm} from './tokens.js';

const MODAL_TENSES = new Map([
  ['will', 'futureWill'],
  ['shall', 'futureWill'],
  ['would', 'conditional'],
]);

function isPastForm({verbs: [head], subject}, practisedTense) {
  if (!hasForm(head, 'base')) {
    return hasForm(head, 'past');
  }
  // "I put" is either tense; "she put" is only past.
  return (
    hasForm(head, 'past') &&
    (subject?.number === 'singular' || practisedTense !== 'presentSimple')
  );
}

/** Returns the tense that the speaker attempted, even in a malformed group. */
export function getGroupTense(group, practisedTense) {
  const [head, second] = group.verbs;
  if (MODALS.has(head.word)) {
    return MODAL_TENSES.get(head.word) ?? 'modal';
  }
  const time = isPastForm(group, practisedTense) ? 'past' : 'present';
  if (second && getLemma(head) === 'have') {
    return `${time}Perfect`;
  }
  if (hasForm(second ?? head, 'gerund')) {
    return `${time}Continuous`;
  }
  const isBareParticiple =
    hasForm(head, 'participle') && head.verb.forms.size === 1;
  return isBareParticiple ? 'pastSimple' : `${time}Simple`;
}
