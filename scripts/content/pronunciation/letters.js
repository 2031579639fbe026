import {lookUpDictionary} from './dictionary.js';
import {appendS} from './inflections.js';
import {keepLastPrimaryStress, SYLLABLE_BOUNDARY} from './phonemes.js';

// A longer acronym may be a word (GAAP), so it needs a lexicon entry.
const INITIALISM_PATTERN = /^([A-Z]{1,3})('?s)?$/;

function isArticleOrPronoun({text, endsClause, isHyphenated}, previousToken) {
  const isArticle = /^As?$/.test(text) && !previousToken && !endsClause && !isHyphenated;
  return isArticle || ['I', 'Is', 'Ms', 'Us'].includes(text);
}

/** Pronounces an initialism or a single capital letter by letter names, stressing the last. */
export function spellInitialism(tokens, index) {
  const token = tokens[index];
  const match = INITIALISM_PATTERN.exec(token.text);
  if (!match || isArticleOrPronoun(token, tokens[index - 1])) {
    return undefined;
  }
  const [, letters, suffix] = match;
  const phonemes = keepLastPrimaryStress(
    [...letters.toLowerCase()]
      .flatMap(letter => [SYLLABLE_BOUNDARY, ...(letter === 'a' ? ['EY1'] : lookUpDictionary(letter))])
      .slice(1),
  );
  return suffix ? appendS(phonemes) : phonemes;
}
