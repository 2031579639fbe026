import {getWordSummaries} from '../../course/index.js';
import {selectUnlockedWord} from '../../store/slices/wordsSlice.js';

/** Returns the unlocked words that are in the course, as summaries and as stored records. */
export function getUnlockedWords(state) {
  const summaries = getWordSummaries().filter(word =>
    selectUnlockedWord(state, word),
  );
  return {
    summaries,
    records: summaries.map(word => selectUnlockedWord(state, word)),
  };
}
