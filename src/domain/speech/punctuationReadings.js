import {isCalendarName} from './dateTimeReadings.js';
import {isCurrencySymbol} from './moneyReadings.js';
import {findRangeEndIndex} from './numberReadings.js';
import {isNumber, isNumeral} from './numberWords.js';

/** Returns the words that may be said for the punctuation before tokens[index]. */
export function getSeparatorWords(tokens, index) {
  const token = tokens[index];
  if (index === 0 || token.separator === ' ') {
    return [];
  }
  const separator = token.separator.replace(/[ .,]*-[ -]*/, '-');
  if (separator === '-') {
    const isRange =
      isNumeral(token) ||
      isCurrencySymbol(token) ||
      isCalendarName(token) ||
      // "Q1-Q3"
      (isNumeral(tokens[index - 1]) && tokens[index + 1]?.separator === '');
    return isRange ? ['to', 'through', 'and', 'dash'] : [];
  }
  if (separator === ':' && isNumeral(token)) {
    return ['to', 'on', 'by'];
  }
  if (separator === ' ~') {
    return ['about', 'around', 'approximately'];
  }
  if (separator === '.') {
    return ['dot', 'point'];
  }
  return separator === '_' ? ['underscore'] : [];
}

/** Returns whether tokens[index] is a symbol that need not be said. */
export function isSilentSymbol(tokens, index) {
  const [previousToken, {text}, nextToken] = [
    tokens[index - 1],
    tokens[index],
    tokens[index + 1],
  ];
  if (text === '/') {
    // "24/7" and "and/or", but "3/4" is not "three four".
    return (
      !isNumeral(nextToken) ||
      previousToken?.text.length > 1 ||
      nextToken.text.length > 1
    );
  }
  if (text === '%') {
    // "10%-15%" is "ten to fifteen percent".
    const rangeEndIndex = findRangeEndIndex(tokens, index + 1);
    return (
      isNumber(tokens[rangeEndIndex]) && tokens[rangeEndIndex + 1]?.text === '%'
    );
  }
  // "US$40" is "forty dollars".
  if (text === 'us') {
    return nextToken?.text === '$' && nextToken.separator === '';
  }
  return text === '#' && nextToken !== undefined;
}
