import {findKeywordRanges} from '../keywordMatch.js';

/** Splits text into [{text, isKeyword}] at each inflection of keyword. */
export function splitByKeyword(text, keyword) {
  const segments = [];
  let offset = 0;
  for (const {startOffset, endOffset} of findKeywordRanges(text, keyword)) {
    segments.push(
      {text: text.slice(offset, startOffset), isKeyword: false},
      {text: text.slice(startOffset, endOffset), isKeyword: true},
    );
    offset = endOffset;
  }
  segments.push({text: text.slice(offset), isKeyword: false});
  return segments;
}
