import {distance} from 'fastest-levenshtein';

const SPELLING_VARIANTS = new Map([['ok', 'okay'], ['mr', 'mister'], ['dr', 'doctor']]);

function splitTranscript(transcript) {
  return transcript.replace(/\./g, '').split(/[ -]/).filter(Boolean).map(word => SPELLING_VARIANTS.get(word) ?? word);
}

/** The edit distance, in words, between the spoken words and a transcript. */
export function countWordErrors(expectedWords, transcript) {
  const actualWords = splitTranscript(transcript);
  const vocabulary = [...new Set([...expectedWords, ...actualWords])];
  const encodeWords = words => String.fromCharCode(...words.map(word => vocabulary.indexOf(word)));
  return distance(encodeWords(expectedWords), encodeWords(actualWords));
}
