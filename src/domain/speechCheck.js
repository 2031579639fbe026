import {alignLattices} from './speech/alignLattices.js';
import {buildLattice} from './speech/buildLattice.js';

const MIN_PASSING_ACCURACY = 0.8;
// No spelling takes this many words for each character of the target, so a longer
// transcript scores 0 whatever its remaining words are.
const MAX_SPOKEN_WORDS_PER_CHARACTER = 3;

const splitWords = text => text.match(/\S+/g) ?? [];

/**
 * Scores transcript as 1 − word edit distance ÷ word count of targetText, where
 * two spellings of the same speech are equal. words has one entry for each
 * whitespace-separated word of targetText.
 */
export function checkSpeech(targetText, transcript) {
  const targetWords = splitWords(targetText);
  const targetNodes = buildLattice(targetWords);
  const spokenNodes = buildLattice(
    splitWords(transcript),
    targetText.length * MAX_SPOKEN_WORDS_PER_CHARACTER,
  );
  const {distance, matchedNodes} = alignLattices(targetNodes, spokenNodes);
  const wordCount = targetNodes.length - 1;
  const accuracy = distance < wordCount ? 1 - distance / wordCount : 0;
  const missedIndexes = targetNodes
    .filter(node => !matchedNodes.includes(node))
    .map(node => node.rawIndex);
  return {
    accuracy,
    passed: accuracy >= MIN_PASSING_ACCURACY,
    words: targetWords.map((text, index) => ({
      text,
      matched: !missedIndexes.includes(index),
    })),
  };
}
