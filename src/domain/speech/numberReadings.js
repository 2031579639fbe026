import {getDigitStringReadings} from './digitStringReadings.js';
import {SCALE_VALUES, isNumeral} from './numberWords.js';
import {parseCardinals} from './parseCardinals.js';
import {
  parseCounts,
  parseFractions,
  parseSimpleNumber,
} from './parseNumberParts.js';
import {parseOrdinals} from './parseOrdinals.js';
import {createKey, createReading} from './readings.js';
import {hasText, skipOptional} from './tokens.js';

/** Reads "2.50" as "two fifty". */
export function getPairReadings(tokens, index) {
  const [, whole, hundredths] =
    tokens[index]?.text.match(/^(\d+)\.(?!00)(\d\d)$/) ?? [];
  return whole
    ? [createReading(index + 1, createKey('pair', whole, hundredths))]
    : [];
}

/** Returns the index of the upper bound if a range continues at tokens[index]. */
export function findRangeEndIndex(tokens, index) {
  const boundIndex = skipOptional(tokens, index, 'to', 'and', 'or');
  return boundIndex > index || tokens[index]?.separator.includes('-')
    ? boundIndex
    : undefined;
}

/** Parses the "twenty" of "twenty to thirty thousand" as 20,000. */
function parseLowerBounds(tokens, {value, endIndex}) {
  const upperIndex = findRangeEndIndex(tokens, endIndex);
  if (upperIndex === undefined) {
    return [];
  }
  return parseCardinals(tokens, upperIndex)
    .filter(
      upper =>
        upper.value > value && SCALE_VALUES.has(tokens[upper.endIndex]?.text),
    )
    .map(upper => ({
      value: value * SCALE_VALUES.get(tokens[upper.endIndex].text),
      endIndex,
    }));
}

/** Reads a number that can take a unit: a cardinal, a digit string or a pair. */
export function getAmountReadings(tokens, index) {
  return [
    ...parseCardinals(tokens, index)
      .flatMap(number => [number, ...parseLowerBounds(tokens, number)])
      .map(({value, endIndex}) =>
        createReading(endIndex, createKey('number', value)),
      ),
    ...getDigitStringReadings(tokens, index),
    ...getPairReadings(tokens, index),
  ];
}

/** Reads "an hour and a half" as "1.5 hours", and "a million and a half" as 1,500,000. */
function getTrailingHalfReadings(tokens, index) {
  return parseCounts(tokens, index).flatMap(({value, endIndex}) => {
    if (
      !['and', 'a', 'half'].every((text, offset) =>
        hasText(tokens[endIndex + 1 + offset], text),
      )
    ) {
      return [];
    }
    const unit = tokens[endIndex].text;
    const keys = SCALE_VALUES.has(unit)
      ? [createKey('number', (value + 0.5) * SCALE_VALUES.get(unit))]
      : [createKey('number', value + 0.5), unit.replace(/s?$/, 's')];
    return [createReading(endIndex + 4, ...keys)];
  });
}

function getFractionReadings(tokens, index) {
  return parseFractions(tokens, index).map(
    ({numerator, denominator, endIndex}) =>
      createReading(endIndex, createKey('fraction', numerator, denominator)),
  );
}

/** Reads "2 1/3" as "two and a third". */
function getMixedNumberReadings(tokens, index) {
  return parseSimpleNumber(tokens, index)
    .filter(
      ({endIndex}) =>
        isNumeral(tokens[endIndex]) && hasText(tokens[endIndex + 1], '/'),
    )
    .map(({value, endIndex}) =>
      createReading(endIndex, createKey('number', value), 'and'),
    );
}

export function getNumberReadings(tokens, index) {
  return [
    ...getAmountReadings(tokens, index),
    ...getFractionReadings(tokens, index),
    ...getMixedNumberReadings(tokens, index),
    ...getTrailingHalfReadings(tokens, index),
    ...parseOrdinals(tokens, index).map(({value, endIndex}) =>
      createReading(endIndex, createKey('ordinal', value)),
    ),
  ];
}
