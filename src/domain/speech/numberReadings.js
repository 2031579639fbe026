import {getDigitStringReadings} from './digitStringReadings.js';
import {isNumeral} from './numberWords.js';
import {
  hasText,
  parseCardinals,
  parseFractions,
  parseOrdinals,
  parseSimpleNumber,
  skipOptional,
} from './parseNumbers.js';
import {createKey, createReading} from './readings.js';

/** Reads "2.50" as "two fifty". */
export function getPairReadings(tokens, index) {
  const [, whole, hundredths] =
    tokens[index]?.text.match(/^(\d+)\.(?!00)(\d\d)$/) ?? [];
  return whole
    ? [createReading(index + 1, createKey('pair', whole, hundredths))]
    : [];
}

/** Reads a number that can take a unit: a cardinal, a digit string or a pair. */
export function getAmountReadings(tokens, index) {
  return [
    ...parseCardinals(tokens, index).map(({value, endIndex}) =>
      createReading(endIndex, createKey('number', value)),
    ),
    ...getDigitStringReadings(tokens, index),
    ...getPairReadings(tokens, index),
  ];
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
    ...parseOrdinals(tokens, index).map(({value, endIndex}) =>
      createReading(endIndex, createKey('ordinal', value)),
    ),
  ];
}

/** Returns the index of the upper bound if a range continues at tokens[index]. */
export function findRangeEndIndex(tokens, index) {
  const boundIndex = skipOptional(tokens, index, 'to', 'and', 'or');
  return boundIndex > index || tokens[index]?.separator.includes('-')
    ? boundIndex
    : undefined;
}
