import {normalizeTypedText} from './text/normalizeText.js';

export function checkWord(expectedText, inputText) {
  return normalizeTypedText(inputText) === normalizeTypedText(expectedText);
}

export function checkSynonym(acceptedSynonyms, inputText) {
  return acceptedSynonyms.some(synonym => checkWord(synonym, inputText));
}
