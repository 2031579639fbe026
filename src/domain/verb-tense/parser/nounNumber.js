import {
  createWordSet,
  INDEFINITE_PRONOUNS,
  IRREGULAR_PLURALS,
  isTimeNoun,
  VARIABLE_NUMBER_NOUNS,
} from '../lexicon/wordClasses.js';
import {isNoun} from './tokens.js';

/** Not "a": it more often begins an object or a list item than a subject. */
const DEFINITE_DETERMINERS = createWordSet(
  'the my your his her its our their this these those each every another',
);

/** Endings that do not show the number: logistics, marketing, status, basis. */
const UNMARKED_NUMBER_PATTERN = /(ics|ing|[ui]s)$/;

export function getNounNumber({word}) {
  return IRREGULAR_PLURALS.has(word) || /[^sui]s$/.test(word)
    ? 'plural'
    : 'singular';
}

/** Whether the noun phrase from start to head allows only one verb form. */
export function hasUnambiguousNumber(head, start) {
  const {word} = head;
  if (INDEFINITE_PRONOUNS.has(word) || (word === 'people' && head === start)) {
    return true;
  }
  const isPluralName = head.isCapitalized && word.endsWith('s');
  const isMeasure = isTimeNoun(word) || head.previous.tag === 'NUM';
  return (
    isNoun(head) &&
    DEFINITE_DETERMINERS.has(start.word) &&
    !VARIABLE_NUMBER_NOUNS.has(word) &&
    !UNMARKED_NUMBER_PATTERN.test(word) &&
    !isPluralName &&
    !isMeasure
  );
}
