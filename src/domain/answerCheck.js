import {findKeywords, getWordsOutsideKeywords} from './keywordMatch.js';
import {parseWords} from './text/indexWords.js';
import {tokenizeWords} from './text/tokenizeWords.js';

const MIN_ANSWER_WORD_COUNT = 3;
const LIST_CONJUNCTIONS = ['and', 'or'];

// Expands contractions, so that "whats" repeats "What is".
const joinWords = text =>
  parseWords(text)
    .map(word => word.readings[0])
    .join(' ');

function isPromptRepeated(prompt, answerText) {
  const promptSentences = prompt.split(/[.?!]/);
  return [prompt, ...promptSentences]
    .map(joinWords)
    .includes(joinWords(answerText));
}

function isKeywordList(keywords, answerText) {
  return getWordsOutsideKeywords(answerText, keywords).every(word =>
    LIST_CONJUNCTIONS.includes(word),
  );
}

/** Checks the answer to a conversation question; reason is null on a pass. */
export function checkAnswer(question, answerText) {
  const {prompt, sentenceStarter = '', keywordGroups} = question;
  const missingKeywords = keywordGroups.find(
    keywords => findKeywords(answerText, keywords).length === 0,
  );
  if (
    tokenizeWords(answerText).length < MIN_ANSWER_WORD_COUNT ||
    joinWords(answerText) === joinWords(sentenceStarter)
  ) {
    return {passed: false, reason: 'tooShort'};
  }
  if (isPromptRepeated(prompt, answerText)) {
    return {passed: false, reason: 'promptRepeated'};
  }
  if (missingKeywords) {
    return {passed: false, reason: 'missingKeyword', missingKeywords};
  }
  if (isKeywordList(keywordGroups.flat(), answerText)) {
    return {passed: false, reason: 'keywordList'};
  }
  return {passed: true, reason: null};
}
