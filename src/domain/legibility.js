import {distance} from 'fastest-levenshtein';
import {checkCopy} from './copyCheck.js';
import {normalizeTypedText} from './text/normalizeText.js';
import {tokenizeWords} from './text/tokenizeWords.js';

function compareWords(expectedWord, writtenWord) {
  const editCount = distance(expectedWord, writtenWord);
  return Math.max(0, 1 - editCount / expectedWord.length);
}

/** Returns 1 − edit distance ÷ the length of expectedText, and at least 0. */
export function getWordLegibility(expectedText, writtenText) {
  return compareWords(
    normalizeTypedText(expectedText),
    normalizeTypedText(writtenText),
  );
}

/** Returns the highest sum of word legibilities over all in-order pairings. */
function getAlignedSum(expectedWords, writtenWords) {
  // sums[count] is the best sum that uses only the first count written words.
  let sums = new Array(writtenWords.length + 1).fill(0);
  for (const expectedWord of expectedWords) {
    const nextSums = [0];
    for (const [index, writtenWord] of writtenWords.entries()) {
      const pairedSum = sums[index] + compareWords(expectedWord, writtenWord);
      nextSums.push(Math.max(pairedSum, sums[index + 1], nextSums[index]));
    }
    sums = nextSums;
  }
  return sums.at(-1);
}

/**
 * Returns the mean legibility of a sentence's words; a missing or extra word
 * counts as 0. Scoring only the lesson's word would ignore most of the writing,
 * and the sentence may hold that word in an inflected form.
 */
export function getSentenceLegibility(expectedText, writtenText) {
  if (checkCopy(expectedText, writtenText).passed) {
    return 1;
  }
  const expectedWords = tokenizeWords(expectedText);
  const writtenWords = tokenizeWords(writtenText);
  const wordCount = Math.max(expectedWords.length, writtenWords.length);
  return getAlignedSum(expectedWords, writtenWords) / wordCount;
}
