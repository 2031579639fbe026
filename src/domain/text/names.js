import {parseWordList} from './wordLists.js';

// "Will" is left out, because it is also a name.
const SENTENCE_WORDS = new Set(
  parseWordList(`
    i we you he she it they me us my our your this that there is are was were be
    am have has had do does did would can could should must need want to for with
    if because but not please about when what why how the a an
  `),
);

/** Returns whether a lowercase word shows its text to be a sentence and not a name. */
export function isSentenceWord(word) {
  return SENTENCE_WORDS.has(word.replace(/'.*/, ''));
}

/** Returns whether no word of text, apart from a connective, starts in lowercase. */
export function isCapitalized(text) {
  return !/(^|\s)(?!(and|of|at|de|van) )[a-z]/.test(text);
}
