import {alignTokens} from './text/alignTokens.js';
import {tokenizeWords} from './text/tokenizeWords.js';

export const GUIDE_OPACITIES = [1, 0.6, 0.3, 0];

// Bounds the alignment time when a long text is pasted.
const MAX_ALIGNED_TOKEN_COUNT = 200;

// A decimal point stays, because it changes the number.
const getTokens = text =>
  tokenizeWords(text).map(token => token.replace(/[',:]/g, ''));

const splitWords = text => text.match(/\S+/g) ?? [];

function getEndOffsets(parts) {
  let offset = 0;
  return parts.map(part => (offset += part.length));
}

/** Returns whether otherText has a space or punctuation at each space of text. */
function hasSameWordBreaks(text, otherText) {
  const breakOffsets = new Set([0, ...getEndOffsets(getTokens(otherText))]);
  const words = splitWords(text).map(word => getTokens(word).join(''));
  return getEndOffsets(words).every(offset => breakOffsets.has(offset));
}

/** Compares a copied sentence with targetText, ignoring case and punctuation. */
export function checkCopy(targetText, inputText) {
  const targetTokens = getTokens(targetText);
  const inputTokens = getTokens(inputText);
  // "follow-up" may be typed "follow up" or "followup", but "a lot" not "alot".
  const passed =
    targetTokens.join('') === inputTokens.join('') &&
    hasSameWordBreaks(targetText, inputText) &&
    hasSameWordBreaks(inputText, targetText);
  const tokenMatches = alignTokens(
    targetTokens,
    inputTokens.slice(0, MAX_ALIGNED_TOKEN_COUNT),
  );
  const matchCount = tokenMatches.filter(Boolean).length;
  const words = splitWords(targetText).map(text => {
    const wordMatches = tokenMatches.splice(0, getTokens(text).length);
    return {text, matched: passed || wordMatches.every(Boolean)};
  });
  const tokenCount = Math.max(targetTokens.length, inputTokens.length);
  return {passed, accuracy: passed ? 1 : matchCount / tokenCount, words};
}
