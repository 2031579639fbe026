import {diffArrays} from 'diff';

// iOS 16 and 17 can start a new hypothesis after a pause without a final result.
// It is recognised by being far shorter, or no longer and late.
const RESET_LENGTH_RATIO = 0.25;
const RESET_PAUSE_MS = 1500;

const splitWords = text => text.toLowerCase().match(/[\p{L}\d']+/gu) ?? [];

/** Returns the words of earlierTexts that words repeats, minus those that it omits. */
function getRestatementScore(earlierTexts, words) {
  const earlierWords = earlierTexts.flatMap(splitWords);
  if (words.length * 2 <= earlierWords.length) {
    return 0;
  }
  const sharedCount = diffArrays(earlierWords, words)
    .filter(change => !change.added && !change.removed)
    .reduce((count, change) => count + change.count, 0);
  return Math.max(0, 2 * sharedCount - earlierWords.length);
}

/**
 * Joins the results of one native run. Android sends each segment once. With
 * canRestate (iOS), a result may also repeat the last segment or all of them.
 */
export function createTranscriptBuilder({canRestate}) {
  let segments = [];
  let isSegmentOpen = false;
  let lastResultTime = 0;

  function isUnannouncedReset(words) {
    const lengthRatio = words.length / splitWords(segments.at(-1)).length;
    const isAfterPause = Date.now() - lastResultTime >= RESET_PAUSE_MS;
    // Rewriting number words as digits also shortens a hypothesis.
    const hasDigits = words.some(word => /\d/.test(word));
    return lengthRatio <= (isAfterPause && !hasDigits ? 1 : RESET_LENGTH_RATIO);
  }

  /** Returns the index of the first segment that text replaces. */
  function getReplacedIndex(text, isFinal) {
    const lastIndex = segments.length - 1;
    if (canRestate && segments.length > 0) {
      const words = splitWords(text);
      const lastScore = getRestatementScore(segments.slice(lastIndex), words);
      if (lastIndex > 0 && getRestatementScore(segments, words) > lastScore) {
        return 0;
      }
      if (lastScore > 0) {
        return lastIndex;
      }
      if (!isFinal && isUnannouncedReset(words)) {
        return segments.length;
      }
    }
    return isSegmentOpen ? lastIndex : segments.length;
  }

  return {
    /** An empty final result closes the segment with its last interim text. */
    addResult(text, isFinal) {
      const trimmedText = text.trim();
      if (trimmedText !== '') {
        const keptCount = getReplacedIndex(trimmedText, isFinal);
        segments = [...segments.slice(0, keptCount), trimmedText];
        isSegmentOpen = true;
        lastResultTime = Date.now();
      }
      isSegmentOpen &&= !isFinal;
    },

    getTranscript: () => segments.join(' '),
    isComplete: () => segments.length > 0 && !isSegmentOpen,
  };
}
