import {toAmericanSpelling} from './text/americanSpelling.js';
import {indexWords, isCompound, parseWords} from './text/indexWords.js';
import {getInflections} from './text/inflections.js';

/** Returns keyword as word arrays: as written, and with each compound joined. */
function getKeywordVariants(keyword) {
  const words = parseWords(keyword);
  const parts = words.map(word => word.readings[0]);
  const joinedVariants = words.flatMap((word, index) =>
    index > 0 && isCompound(keyword, words[index - 1], word)
      ? [
          [
            ...parts.slice(0, index - 1),
            parts[index - 1] + parts[index],
            ...parts.slice(index + 1),
          ],
        ]
      : [],
  );
  return parts.length > 0 ? [parts, ...joinedVariants] : [];
}

function findWordSpans({spansBySpelling}, word) {
  return [...new Set([word, toAmericanSpelling(word)])]
    .flatMap(spelling => [...getInflections(spelling)])
    .flatMap(form => spansBySpelling.get(form) ?? []);
}

function findPhraseSpans(wordIndex, [firstWord, ...otherWords]) {
  const spans = findWordSpans(wordIndex, firstWord);
  if (spans.length === 0 || otherWords.length === 0) {
    return spans;
  }
  const endIndexesByStartIndex = new Map(
    findPhraseSpans(wordIndex, otherWords).map(span => [
      span.startIndex,
      span.endIndex,
    ]),
  );
  return spans
    .filter(span => endIndexesByStartIndex.has(span.endIndex))
    .map(({startIndex, endIndex}) => ({
      startIndex,
      endIndex: endIndexesByStartIndex.get(endIndex),
    }));
}

function findKeywordSpans(wordIndex, keyword) {
  return getKeywordVariants(keyword).flatMap(variant =>
    findPhraseSpans(wordIndex, variant),
  );
}

/** Returns the keywords that text contains in any inflection or spelling. */
export function findKeywords(text, keywords) {
  const wordIndex = indexWords(text);
  return keywords.filter(
    keyword => findKeywordSpans(wordIndex, keyword).length > 0,
  );
}

export function containsKeyword(text, keyword) {
  return findKeywords(text, [keyword]).length > 0;
}

/** Returns [{startOffset, endOffset}] of keyword in text, in order and disjoint. */
export function findKeywordRanges(text, keyword) {
  const wordIndex = indexWords(text);
  const spans = findKeywordSpans(wordIndex, keyword).sort(
    (left, right) =>
      left.startIndex - right.startIndex || right.endIndex - left.endIndex,
  );
  const ranges = [];
  for (const {startIndex, endIndex} of spans) {
    const {startOffset} = wordIndex.words[startIndex];
    if (startOffset >= (ranges.at(-1)?.endOffset ?? 0)) {
      ranges.push({
        startOffset,
        endOffset: wordIndex.words[endIndex - 1].endOffset,
      });
    }
  }
  return ranges;
}

/** Returns the words of text that are no part of any keyword. */
export function getWordsOutsideKeywords(text, keywords) {
  const wordIndex = indexWords(text);
  const isKeywordPart = wordIndex.words.map(() => false);
  keywords
    .flatMap(keyword => findKeywordSpans(wordIndex, keyword))
    .forEach(span => isKeywordPart.fill(true, span.startIndex, span.endIndex));
  return wordIndex.words
    .filter((_, index) => !isKeywordPart[index])
    .map(word => word.readings[0]);
}
