import {tokenizeWords} from '../text/tokenizeWords.js';
import {checkSynonym, checkWord} from '../wordCheck.js';
import {splitByKeyword} from './splitByKeyword.js';

const QUESTION_MODES = ['audio', 'definition', 'gap'];

function getSentenceForms(word) {
  return splitByKeyword(word.exampleSentence, word.text)
    .filter(segment => segment.isKeyword)
    .map(segment => segment.text);
}

/** One gap cannot stand for a separated phrasal verb, such as "pay you back". */
function canFillGap(word) {
  const forms = getSentenceForms(word);
  const tokenCount = tokenizeWords(word.text).length;
  return (
    forms.length > 0 &&
    forms.every(form => tokenizeWords(form).length === tokenCount)
  );
}

/** Rotates the modes within a round, and from one review of a word to the next. */
export function getQuestionMode(word, questionIndex, reviewCount) {
  const mode =
    QUESTION_MODES[(questionIndex + reviewCount) % QUESTION_MODES.length];
  return mode === 'gap' && !canFillGap(word) ? 'definition' : mode;
}

/** Returns "correct", "synonym" (the right meaning in another word) or "wrong". */
export function gradeRecall({word, mode}, inputText) {
  const acceptedTexts =
    mode === 'gap' ? [word.text, ...getSentenceForms(word)] : [word.text];
  if (acceptedTexts.some(text => checkWord(text, inputText))) {
    return 'correct';
  }
  return checkSynonym(word.acceptedSynonyms, inputText) ? 'synonym' : 'wrong';
}
