import {parseWordList} from '../text/wordLists.js';
import {isNumeral} from './numberWords.js';
import {parseDigitGroup} from './parseNumberParts.js';
import {createKey, createReading} from './readings.js';
import {hasText} from './tokens.js';

const MIN_CODE_LENGTH = 5;
const MIN_PHONE_NUMBER_LENGTH = 7;
const MAX_DIGIT_STRING_LENGTH = 19;

const REPEAT_COUNTS = new Map([
  ['double', 2],
  ['triple', 3],
  ['treble', 3],
]);

// After these, "one two" is 12.
const LABEL_WORDS = new Set(
  parseWordList(`
    room gate flight extension ext code number line platform floor desk seat version
    ticket order route channel pin id
  `),
);

// The groups of a room number, year or time: "2 0 4", "19 99", "20 0 5", "0 9 30".
const SHORT_GROUPS_PATTERN =
  /^(\d( \d){2,3}|(0 \d|\d\d?) \d\d|\d\d 0 \d|0 \d)$/;
// The groups of a price or a time: "2 50", "9 0 5".
const PAIR_PATTERN = /^([1-9]\d?) (\d\d|0 \d)$/;

function parseGroups(tokens, index) {
  const repeatCount = REPEAT_COUNTS.get(tokens[index]?.text);
  const group = parseDigitGroup(tokens, repeatCount ? index + 1 : index);
  return (
    group && {
      groups: Array(repeatCount ?? 1).fill(group.digits),
      endIndex: group.endIndex,
    }
  );
}

function isLabel(token) {
  return (
    token !== undefined &&
    (LABEL_WORDS.has(token.text) || /^[b-hj-z]$/.test(token.text))
  );
}

function isDigitString(groups, minLength, isLabelled) {
  const {length} = groups.join('');
  if (length >= MIN_CODE_LENGTH || minLength > 0) {
    return length >= minLength;
  }
  return (
    SHORT_GROUPS_PATTERN.test(groups.join(' ')) ||
    (isLabelled && length === groups.length)
  );
}

/** Reads groups of digits said in turn: "two oh four", "nineteen ninety", "555-0142". */
export function getDigitStringReadings(tokens, index) {
  const readings = [];
  const groups = [];
  let minLength = 0;
  let next = parseGroups(tokens, index);
  while (next && groups.join('').length < MAX_DIGIT_STRING_LENGTH) {
    let {endIndex} = next;
    groups.push(...next.groups);
    if (hasText(tokens[endIndex], 'hundred')) {
      // "one eight hundred…" starts a phone number; "one hundred five" is not 1005.
      groups.push('00');
      minLength = MIN_PHONE_NUMBER_LENGTH;
      endIndex += 1;
    }
    if (
      groups.length === 1
        ? isNumeral(tokens[index])
        : isDigitString(groups, minLength, isLabel(tokens[index - 1]))
    ) {
      readings.push(
        createReading(endIndex, createKey('digits', groups.join(''))),
      );
    }
    const pair = minLength === 0 && groups.join(' ').match(PAIR_PATTERN);
    if (pair) {
      readings.push(
        createReading(
          endIndex,
          createKey('pair', pair[1], pair[2].replace(' ', '')),
        ),
      );
    }
    // Punctuation between numerals makes a range or a list: "10-15" is not 1015.
    if (isNumeral(tokens[endIndex]) && tokens[endIndex].separator !== ' ') {
      minLength = MIN_PHONE_NUMBER_LENGTH;
    }
    next = parseGroups(tokens, endIndex);
  }
  return readings;
}
