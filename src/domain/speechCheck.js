import {checkCopy} from './copyCheck.js';

const MIN_PASSING_ACCURACY = 0.8;

export function checkSpeech(targetText, transcript) {
  const {accuracy, words} = checkCopy(targetText, transcript);
  return {accuracy, passed: accuracy >= MIN_PASSING_ACCURACY, words};
}
