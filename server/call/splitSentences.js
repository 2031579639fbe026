// The whitespace is required: "$2." may continue as "$2.5" in the next chunk.
const BOUNDARY_PATTERN = /[.!?…]+["'”’)]*\s|\n/g;
const ABBREVIATION_PATTERN =
  /(?:\b(?:Mr|Mrs|Ms|Dr|Prof|St|vs|approx|e\.g|i\.e)|\b[A-Z]\.[A-Z])\.\s$/;
const DIGIT_AND_POINT_PATTERN = /\d\.$/;
const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;

function findSentenceEnd(text) {
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const endIndex = match.index + match[0].length;
    const sentence = text.slice(0, endIndex);
    if (
      SPEAKABLE_PATTERN.test(sentence) &&
      !ABBREVIATION_PATTERN.test(sentence)
    ) {
      return endIndex;
    }
  }
  return null;
}

function isProbableSentence(text) {
  return (
    !DIGIT_AND_POINT_PATTERN.test(text) && findSentenceEnd(`${text} `) !== null
  );
}

/**
 * Yields each sentence of a text stream as soon as it is complete. Only the next
 * chunk confirms a sentence's end; `onProbableSentence` gets the text before that.
 */
export async function* splitSentences(chunks, onProbableSentence) {
  let pendingText = '';
  for await (const chunk of chunks) {
    pendingText += chunk;
    let endIndex = findSentenceEnd(pendingText);
    while (endIndex !== null) {
      yield pendingText.slice(0, endIndex).trim();
      pendingText = pendingText.slice(endIndex);
      endIndex = findSentenceEnd(pendingText);
    }
    if (isProbableSentence(pendingText)) {
      onProbableSentence?.(pendingText.trim());
    }
  }
  if (SPEAKABLE_PATTERN.test(pendingText)) {
    yield pendingText.trim();
  }
}
