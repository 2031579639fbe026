import {CARDINAL_VALUES, ORDINAL_VALUES, isNumeral} from './numberWords.js';
import {hasText} from './tokens.js';

// A numeral with more digits has no exact floating-point value.
const MAX_EXACT_DIGIT_COUNT = 15;

const NUMERAL_PATTERN = /^(0?\d|[1-9][\d,]*)(\.\d+)?$/;
const NAMED_DENOMINATORS = new Map([
  ['half', 2],
  ['halves', 2],
  ['quarter', 4],
  ['quarters', 4],
]);

/** Parses one numeral, or the words of a number below 100. */
export function parseSimpleNumber(tokens, index) {
  const text = tokens[index]?.text;
  if (isNumeral(tokens[index])) {
    return NUMERAL_PATTERN.test(text) &&
      text.replace(/\D/g, '').length <= MAX_EXACT_DIGIT_COUNT
      ? [{value: Number(text.replace(/,/g, '')), endIndex: index + 1}]
      : [];
  }
  if (!CARDINAL_VALUES.has(text)) {
    return [];
  }
  const value = CARDINAL_VALUES.get(text);
  const nextValue = CARDINAL_VALUES.get(tokens[index + 1]?.text);
  return value >= 20 &&
    nextValue > 0 &&
    nextValue < 10 &&
    !tokens[index + 1].separator.includes(',')
    ? [{value: value + nextValue, endIndex: index + 2}]
    : [{value, endIndex: index + 1}];
}

/** Parses a simple number, or "a" as 1. */
export function parseCounts(tokens, index) {
  return hasText(tokens[index], 'a', 'an')
    ? [{value: 1, endIndex: index + 1}]
    : parseSimpleNumber(tokens, index);
}

/** Parses one group of a digit string, as {digits, endIndex}: "oh", "042", "forty". */
export function parseDigitGroup(tokens, index) {
  if (hasText(tokens[index], 'oh', 'o')) {
    return {digits: '0', endIndex: index + 1};
  }
  if (isNumeral(tokens[index])) {
    const {text} = tokens[index];
    return /^\d+$/.test(text) ? {digits: text, endIndex: index + 1} : undefined;
  }
  const [number] = parseSimpleNumber(tokens, index);
  return number && {digits: String(number.value), endIndex: number.endIndex};
}

function parseDenominator(tokens, index) {
  if (hasText(tokens[index], '/')) {
    return parseSimpleNumber(tokens, index + 1);
  }
  const text = tokens[index]?.text ?? '';
  const value =
    NAMED_DENOMINATORS.get(text) ?? ORDINAL_VALUES.get(text.replace(/s$/, ''));
  // "One second" is not a fraction.
  return value > 2 || NAMED_DENOMINATORS.has(text)
    ? [{value, endIndex: index + 1}]
    : [];
}

/** Parses "2/3", "two thirds", "a quarter" or "half", as {numerator, denominator, endIndex}. */
export function parseFractions(tokens, index) {
  if (hasText(tokens[index], 'half')) {
    return [{numerator: 1, denominator: 2, endIndex: index + 1}];
  }
  return parseCounts(tokens, index).flatMap(numerator =>
    parseDenominator(tokens, numerator.endIndex).map(({value, endIndex}) => ({
      numerator: numerator.value,
      denominator: value,
      endIndex,
    })),
  );
}
