import {checkSpeech} from '../src/domain/speechCheck.js';

/** Parses one "left | right" pair from each line of table. */
export const parsePairs = table =>
  table
    .trim()
    .split('\n')
    .map(line => line.trim().split(' | '));

/** Returns the accuracy with each text as the target in turn. */
export const getAccuracies = (left, right) => [
  checkSpeech(left, right).accuracy,
  checkSpeech(right, left).accuracy,
];
