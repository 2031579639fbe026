// Each parser returns every number that starts at tokens[index], as
// [{value, endIndex}]. Shorter parses are included, because "one hundred and two
// hundred" is two numbers.
import {
  CARDINAL_VALUES,
  ORDINAL_VALUES,
  SCALES,
  SCALE_VALUES,
  isNumber,
  isNumeral,
} from './numberWords.js';

// A numeral with more digits has no exact floating-point value.
const MAX_EXACT_DIGIT_COUNT = 15;
const MAX_DECIMAL_PLACES = 8;

const NUMERAL_PATTERN = /^(0?\d|[1-9][\d,]*)(\.\d+)?$/;
const ORDINAL_NUMERAL_PATTERN = /^([\d,]+)(st|nd|rd|th)$/;
const NAMED_DENOMINATORS = new Map([
  ['half', 2],
  ['halves', 2],
  ['quarter', 4],
  ['quarters', 4],
]);

export function hasText(token, ...texts) {
  return texts.includes(token?.text);
}

/** Returns the index after tokens[index] if it is one of texts, else index. */
export function skipOptional(tokens, index, ...texts) {
  return hasText(tokens[index], ...texts) ? index + 1 : index;
}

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

function parseDecimalPart(tokens, {value, endIndex}) {
  if (!hasText(tokens[endIndex], 'point', 'dot') || !Number.isInteger(value)) {
    return [];
  }
  const numbers = [];
  let digits = '';
  let group = parseDigitGroup(tokens, endIndex + 1);
  while (group && digits.length < MAX_DECIMAL_PLACES) {
    digits += group.digits;
    numbers.push({
      value: Number(`${value}.${digits}`),
      endIndex: group.endIndex,
    });
    group = parseDigitGroup(tokens, group.endIndex);
  }
  return numbers;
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
  const numerators = hasText(tokens[index], 'a', 'an')
    ? [{value: 1, endIndex: index + 1}]
    : parseSimpleNumber(tokens, index);
  return numerators.flatMap(numerator =>
    parseDenominator(tokens, numerator.endIndex).map(({value, endIndex}) => ({
      numerator: numerator.value,
      denominator: value,
      endIndex,
    })),
  );
}

// Recognisers write halves and quarters as decimals, and no other fraction.
function parseDecimalFractions(tokens, index) {
  return parseFractions(tokens, index)
    .filter(({numerator, denominator}) =>
      ['1/2', '1/4', '3/4'].includes(`${numerator}/${denominator}`),
    )
    .map(({numerator, denominator, endIndex}) => ({
      value: numerator / denominator,
      endIndex,
    }));
}

function parseFractionalPart(tokens, whole) {
  const fractionIndex = skipOptional(tokens, whole.endIndex, 'and');
  const isMixedNumber =
    fractionIndex > whole.endIndex || isNumeral(tokens[fractionIndex]);
  return [
    ...parseDecimalPart(tokens, whole),
    ...(isMixedNumber ? parseDecimalFractions(tokens, fractionIndex) : []).map(
      ({value, endIndex}) => ({value: whole.value + value, endIndex}),
    ),
  ];
}

/** Parses a number without its scale words. */
function parseCoefficients(tokens, index) {
  if (SCALE_VALUES.has(tokens[index]?.text)) {
    // "the first hundred days"
    return isNumber(tokens[index - 1]) ? [] : [{value: 1, endIndex: index}];
  }
  if (
    hasText(tokens[index], 'a') &&
    SCALE_VALUES.has(tokens[index + 1]?.text)
  ) {
    return [{value: 1, endIndex: index + 1}];
  }
  if (hasText(tokens[index], 'point', 'oh', 'o')) {
    const endIndex = skipOptional(tokens, index, 'oh', 'o');
    return isNumber(tokens[index - 1])
      ? []
      : parseDecimalPart(tokens, {value: 0, endIndex});
  }
  const fractions = parseDecimalFractions(tokens, index).map(
    ({value, endIndex}) => {
      // "half a million", "a quarter of a million"
      const scaleIndex = skipOptional(
        tokens,
        skipOptional(tokens, endIndex, 'of'),
        'a',
      );
      return {
        value,
        endIndex: SCALE_VALUES.has(tokens[scaleIndex]?.text)
          ? scaleIndex
          : endIndex,
      };
    },
  );
  return [
    ...fractions,
    ...parseSimpleNumber(tokens, index).flatMap(whole => [
      whole,
      ...parseFractionalPart(tokens, whole),
    ]),
  ];
}

function parseScaledNumbers(tokens, {value, endIndex}, scale) {
  const product = {value: value * scale.value, endIndex: endIndex + 1};
  if (scale.abbreviations.includes(tokens[endIndex]?.text)) {
    return [product];
  }
  if (!hasText(tokens[endIndex], scale.word)) {
    return [];
  }
  const remainderIndex = skipOptional(tokens, product.endIndex, 'and');
  const remainders = isNumber(tokens[remainderIndex])
    ? parseCardinals(tokens, remainderIndex, scale.value).filter(
        remainder => remainder.value >= 1,
      )
    : [];
  return [
    product,
    ...parseDecimalPart(tokens, product),
    ...remainders.map(remainder => ({
      ...remainder,
      value: product.value + remainder.value,
    })),
  ];
}

/** Parses cardinals below limit, in words, numerals or both: "2.5 million". */
export function parseCardinals(tokens, index, limit = Infinity) {
  const numbers = parseCoefficients(tokens, index);
  for (const scale of SCALES) {
    if (numbers.length > 0 && scale.value < limit) {
      numbers.push(
        ...numbers.flatMap(number => parseScaledNumbers(tokens, number, scale)),
      );
    }
  }
  return numbers.filter(
    ({value, endIndex}) => value < limit && endIndex > index,
  );
}

function getOrdinalValue(token) {
  const numeral = isNumeral(token) && token.text.match(ORDINAL_NUMERAL_PATTERN);
  return numeral
    ? Number(numeral[1].replace(/,/g, ''))
    : ORDINAL_VALUES.get(token?.text);
}

/** Parses "21st", "twenty-first" or "one hundred and first". */
export function parseOrdinals(tokens, index) {
  const value = getOrdinalValue(tokens[index]);
  if (value !== undefined) {
    return [{value, endIndex: index + 1}];
  }
  return parseCardinals(tokens, index).flatMap(cardinal => {
    const lastIndex =
      cardinal.value >= 100
        ? skipOptional(tokens, cardinal.endIndex, 'and')
        : cardinal.endIndex;
    const lastValue = ORDINAL_VALUES.get(tokens[lastIndex]?.text);
    const endIndex = lastIndex + 1;
    if (lastValue >= 100) {
      return [{value: cardinal.value * lastValue, endIndex}];
    }
    const isContinued =
      cardinal.value >= 20 &&
      cardinal.value % (lastValue < 10 ? 10 : 100) === 0;
    return lastValue > 0 && isContinued
      ? [{value: cardinal.value + lastValue, endIndex}]
      : [];
  });
}
