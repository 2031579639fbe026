import {ORDINAL_VALUES, isNumeral} from './numberWords.js';
import {parseCardinals} from './parseCardinals.js';
import {skipOptional} from './tokens.js';

const ORDINAL_NUMERAL_PATTERN = /^([\d,]+)(st|nd|rd|th)$/;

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
      // In "four thousand six hundredth" only the six is multiplied.
      const multiplier = cardinal.value % 1000;
      return [{value: cardinal.value + multiplier * (lastValue - 1), endIndex}];
    }
    const isContinued =
      cardinal.value >= 20 &&
      cardinal.value % (lastValue < 10 ? 10 : 100) === 0;
    return lastValue > 0 && isContinued
      ? [{value: cardinal.value + lastValue, endIndex}]
      : [];
  });
}
