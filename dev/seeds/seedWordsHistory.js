import dayjs from 'dayjs';
import {getWordSummaries} from '../../src/course/index.js';
import {getLocalDate} from '../../src/domain/localDate.js';
import {scheduleReview} from '../../src/domain/practice/scheduleReview.js';
import {selectUnlockedWord} from '../../src/store/slices/wordsSlice.js';

const NEW_WORD_COUNT = 5;
const MISS_INTERVAL = 7;

/** Reviews a word on each of its due dates from firstDate up to yesterday. */
function simulateReviews(firstDate, wordIndex) {
  const todayDate = getLocalDate(Date.now());
  let card = null;
  for (let date = firstDate; date < todayDate; date = card.dueDate) {
    const isCorrect =
      (wordIndex + (card?.reviewCount ?? 0)) % MISS_INTERVAL > 0;
    card = scheduleReview(card, {isCorrect, isAssisted: false}, date);
  }
  return card;
}

/** Spreads reviews of the unlocked words over dayCount days; the last few words stay new. */
export function seedWordsHistory(store, {dayCount}) {
  const words = getWordSummaries()
    .filter(word => selectUnlockedWord(store.getState(), word))
    .slice(0, -NEW_WORD_COUNT);
  words.forEach((word, index) => {
    const daysAgo = Math.ceil(dayCount * (1 - index / words.length));
    const firstDate = getLocalDate(dayjs().subtract(daysAgo, 'day'));
    store.getState().saveReview(word, simulateReviews(firstDate, index));
  });
}
