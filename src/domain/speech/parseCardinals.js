// Each parser returns every number that starts at tokens[index], as
// [{value, endIndex}]. Shorter parses are included, because "one hundred and two
// hundred" is two numbers.
import {
  SCALES,
  SCALE_VALUES,
  isNumber,
  isNumeral,
  isScale,
} from './numberWords.js';
import {
  parseDigitGroup,
  parseFractions,
  parseSimpleNumber,
} from './parseNumberParts.js';
import {hasText, skipOptional} from './tokens.js';

const MAX_DECIMAL_PLACES = 8;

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

/** Parses the rest of "10 000". */
function parseSpacedThousands(tokens, {value, endIndex}) {
  const group = tokens[endIndex];
  if (
    group?.separator !== ' ' ||
    !isNumeral(tokens[endIndex - 1]) ||
    !/^\d{3}$/.test(group.text)
  ) {
    return [];
  }
  const number = {
    value: value * 1000 + Number(group.text),
    endIndex: endIndex + 1,
  };
  return [number, ...parseSpacedThousands(tokens, number)];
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
        endIndex:
          SCALE_VALUES.has(tokens[scaleIndex]?.text) ||
          hasText(tokens[scaleIndex], 'percent')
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
      ...parseSpacedThousands(tokens, whole),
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
  const scales = numbers.some(({endIndex}) => isScale(tokens[endIndex]))
    ? SCALES
    : [];
  for (const scale of scales) {
    if (scale.value < limit) {
      numbers.push(
        ...numbers.flatMap(number => parseScaledNumbers(tokens, number, scale)),
      );
    }
  }
  return numbers.filter(
    ({value, endIndex}) => value < limit && endIndex > index,
  );
}
