import {findKeywordRanges} from './keywordMatch.js';
import {tokenizeWords} from './text/tokenizeWords.js';

const NEGATION_PATTERN =
  /^(no|not|never|cannot|nothing|nobody|nowhere|none|neither|nor|without)$|n't$/;

const isNegation = text =>
  tokenizeWords(text).some(token => NEGATION_PATTERN.test(token));

/** Returns the first missed word that is a negation or part of the lesson's word. */
export function findMissedKeyWord(checkedWords, lessonWordText) {
  const sentence = checkedWords.map(word => word.text).join(' ');
  const getWordIndex = offset =>
    sentence.slice(0, offset).split(' ').length - 1;
  const lessonWords = findKeywordRanges(sentence, lessonWordText).flatMap(
    ({startOffset, endOffset}) =>
      checkedWords.slice(
        getWordIndex(startOffset),
        getWordIndex(endOffset) + 1,
      ),
  );
  return checkedWords.find(
    word =>
      !word.matched && (isNegation(word.text) || lessonWords.includes(word)),
  );
}
