import {toAmericanSpelling} from './americanSpelling.js';
import {getLongForms} from './contractions.js';
import {locateWords} from './tokenizeWords.js';
import {parseWordList} from './wordLists.js';

// After these, a space separates two words: "a go" is not "ago", "so on" not "soon".
const NON_COMPOUNDING_WORDS = new Set(
  parseWordList(`
    a an are as at be do for he i in is it may me no not now of or over so the to us we
  `),
);

/**
 * Returns [{readings, startOffset, endOffset}]. A contraction yields two words
 * with the same offsets: "we'd" → [we], [would, had].
 */
export function parseWords(text) {
  const words = [];
  locateWords(text).forEach(
    ({token, startOffset, endOffset}, index, tokens) => {
      const longForms = getLongForms(token, tokens[index + 1]?.token);
      if (longForms.length > 0) {
        words.push(
          {readings: [longForms[0][0]], startOffset, endOffset},
          {
            readings: longForms.map(longForm => longForm[1]),
            startOffset,
            endOffset,
          },
        );
      } else {
        // Drops a possessive ending and the commas of "12,000".
        const reading = token.replace(/'s$|,/g, '');
        words.push({readings: [reading], startOffset, endOffset});
      }
    },
  );
  return words;
}

/** Returns whether two neighbouring words of text may be one compound. */
export function isCompound(text, leftWord, rightWord) {
  return (
    rightWord.startOffset === leftWord.endOffset + 1 &&
    (text[leftWord.endOffset] === ' '
      ? !NON_COMPOUNDING_WORDS.has(leftWord.readings[0])
      : '-‐‑–'.includes(text[leftWord.endOffset]))
  );
}

/**
 * Returns the words of text and a Map from each spelling to its spans
 * [{startIndex, endIndex}] in words. A split compound is a span of two words.
 */
export function indexWords(text) {
  const words = parseWords(text);
  const spansBySpelling = new Map();
  const addSpan = (spelling, span) => {
    if (spansBySpelling.has(spelling)) {
      spansBySpelling.get(spelling).push(span);
    } else {
      spansBySpelling.set(spelling, [span]);
    }
  };
  words.forEach((word, startIndex) => {
    for (const reading of word.readings) {
      addSpan(reading, {startIndex, endIndex: startIndex + 1});
    }
    const nextWord = words[startIndex + 1];
    if (nextWord && isCompound(text, word, nextWord)) {
      addSpan(word.readings[0] + nextWord.readings[0], {
        startIndex,
        endIndex: startIndex + 2,
      });
    }
  });
  for (const spelling of new Set(words.map(word => word.readings[0]))) {
    const americanSpelling = toAmericanSpelling(spelling);
    if (americanSpelling !== spelling) {
      spansBySpelling
        .get(spelling)
        .forEach(span => addSpan(americanSpelling, span));
    }
  }
  return {words, spansBySpelling};
}
