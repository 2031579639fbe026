import {containsKeyword} from './keywordMatch.js';
import {tokenizeWords} from './text/tokenizeWords.js';

const NEGATION_PATTERN =
  /^(no|not|never|cannot|nothing|nobody|none|neither|nor|without)$|n't$/;

const isNegation = text =>
  tokenizeWords(text).some(token => NEGATION_PATTERN.test(token));

/** Returns the first missed word that is a negation or part of the lesson's word. */
export function findMissedKeyWord(checkedWords, lessonWordText) {
  const lessonTokens = tokenizeWords(lessonWordText);
  return checkedWords.find(
    ({text, matched}) =>
      !matched &&
      (isNegation(text) ||
        lessonTokens.some(token => containsKeyword(text, token))),
  );
}
