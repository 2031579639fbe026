import {parseWordList} from '../text/wordLists.js';
import {getAmountReadings} from './numberReadings.js';
import {isNumeral} from './numberWords.js';
import {parseSimpleNumber} from './parseNumberParts.js';
import {parseOrdinals} from './parseOrdinals.js';
import {createKey, createReading} from './readings.js';
import {hasText, skipOptional} from './tokens.js';

const MONTHS = parseWordList(`
  january february march april may june july august september october november december
`);
const MONTH_NUMBERS = new Map([
  ...MONTHS.flatMap((month, index) => [
    [month, index + 1],
    [month.slice(0, 3), index + 1],
  ]),
  ['sept', 9],
]);
const WEEKDAY_PATTERN =
  /^(mon|tues?|wed|wednes|thu|thurs?|fri|sat|satur|sun)(day)?$/;
const NAMED_MINUTES = new Map([
  ['half', 30],
  ['quarter', 15],
]);

export function isCalendarName(token) {
  return MONTH_NUMBERS.has(token.text) || WEEKDAY_PATTERN.test(token.text);
}

function parseDays(tokens, index) {
  const dayIndex = skipOptional(tokens, index, 'the');
  return [
    ...parseOrdinals(tokens, dayIndex),
    ...parseSimpleNumber(tokens, dayIndex),
  ].filter(({value}) => value <= 31);
}

const createDateReading = (endIndex, month, day) =>
  createReading(endIndex, createKey('date', month, day));

/** Reads "March 3", "March the third", "3 March" and "the third of March". */
function getNamedDateReadings(tokens, index) {
  const month = MONTH_NUMBERS.get(tokens[index].text);
  if (month) {
    return parseDays(tokens, index + 1).map(day =>
      createDateReading(day.endIndex, month, day.value),
    );
  }
  return parseDays(tokens, index).flatMap(day => {
    const monthIndex = skipOptional(tokens, day.endIndex, 'of');
    const nextMonth = MONTH_NUMBERS.get(tokens[monthIndex]?.text);
    return nextMonth
      ? [createDateReading(monthIndex + 1, nextMonth, day.value)]
      : [];
  });
}

/** Reads "2025-03-15", and "3/15" with the month first unless it cannot be. */
function getNumericDateReadings(tokens, index) {
  const text = tokens
    .slice(index, index + 3)
    .map(token => token.separator + token.text)
    .join('');
  const isoDate = text.match(/\b\d{4}-(\d\d)-(\d\d)$/);
  if (isoDate) {
    const dateKey = createKey('date', Number(isoDate[1]), Number(isoDate[2]));
    return getAmountReadings(tokens, index)
      .filter(year => year.endIndex === index + 1)
      .map(year => createReading(index + 3, dateKey, ...year.keys));
  }
  const [first, second] =
    text
      .match(/\b(\d\d?)\/(\d\d?)$/)
      ?.slice(1)
      .map(Number) ?? [];
  if (first === undefined) {
    return [];
  }
  const endIndex = skipOptional(tokens, index + 3, '/');
  return [
    first > 12
      ? createDateReading(endIndex, second, first)
      : createDateReading(endIndex, first, second),
  ];
}

function getClockReadings(tokens, index) {
  const [hourText, minuteText] = tokens[index].text.split(':');
  if (minuteText === undefined) {
    return [];
  }
  const hour = Number(hourText);
  const keyLists =
    minuteText === '00'
      ? [
          [createKey('number', hour)],
          [createKey('number', hour), 'oclock'],
          ...(hour > 12 ? [[createKey('number', hour * 100)]] : []),
        ]
      : [
          [createKey('time', hour, Number(minuteText))],
          [createKey('pair', hour, minuteText)],
          [createKey('digits', hour + minuteText)],
          [createKey('digits', hourText + minuteText)],
        ];
  return keyLists.map(keys => createReading(index + 1, ...keys));
}

function parseMinutes(tokens, index) {
  const nameIndex = skipOptional(tokens, index, 'a');
  const value = NAMED_MINUTES.get(tokens[nameIndex]?.text);
  return value
    ? [{value, endIndex: nameIndex + 1}]
    : parseSimpleNumber(tokens, index);
}

/** Reads "half past nine" and "a quarter to ten", which recognisers write as 9:30 and 9:45. */
function getRelativeTimeReadings(tokens, index) {
  return parseMinutes(tokens, index).flatMap(minutes => {
    const prepositionIndex = skipOptional(tokens, minutes.endIndex, 'minutes');
    const preposition = tokens[prepositionIndex];
    if (!hasText(preposition, 'past', 'after', 'to')) {
      return [];
    }
    return parseSimpleNumber(tokens, prepositionIndex + 1).map(
      ({value: hour, endIndex}) =>
        createReading(
          endIndex,
          preposition.text === 'to'
            ? createKey('time', hour - 1 || 12, 60 - minutes.value)
            : createKey('time', hour, minutes.value),
        ),
    );
  });
}

export function getDateTimeReadings(tokens, index) {
  return [
    ...getNamedDateReadings(tokens, index),
    ...getRelativeTimeReadings(tokens, index),
    ...(isNumeral(tokens[index])
      ? [
          ...getNumericDateReadings(tokens, index),
          ...getClockReadings(tokens, index),
        ]
      : []),
  ];
}
