import {alignTokens} from './text/alignTokens.js';
import {tokenizeWords} from './text/tokenizeWords.js';

export const GUIDE_OPACITIES = [1, 0.6, 0.3, 0];

// A decimal point stays, because it changes the number.
const getTokens = text =>
  tokenizeWords(text).map(token => token.replace(/[',:]/g, ''));

// "a.m." is also typed "am", and "follow-up" is also typed "followup".
const joinPunctuatedWords = text =>
  text.replace(/([a-z])[-.](?=[a-z])/gi, '$1');

/** Compares a copied sentence with targetText, ignoring case and punctuation. */
export function checkCopy(targetText, inputText) {
  const inputTokens = getTokens(inputText);
  const passed = [targetText, joinPunctuatedWords(targetText)].some(
    variant => getTokens(variant).join(' ') === inputTokens.join(' '),
  );
  const targetTokens = getTokens(targetText);
  const tokenMatches = alignTokens(targetTokens, inputTokens);
  const matchCount = tokenMatches.filter(Boolean).length;
  const words = targetText.split(' ').map(text => {
    const wordMatches = tokenMatches.splice(0, getTokens(text).length);
    return {text, matched: passed || wordMatches.every(Boolean)};
  });
  const tokenCount = Math.max(targetTokens.length, inputTokens.length);
  return {passed, accuracy: passed ? 1 : matchCount / tokenCount, words};
}
