import dayjs from 'dayjs';
import {getLocalDate} from '../../src/domain/localDate.js';
import {answerLesson} from './answerLesson.js';
import {seedFluencyHistory} from './seedFluencyHistory.js';
import {seedHandwritingHistory} from './seedHandwritingHistory.js';
import {seedWordsHistory} from './seedWordsHistory.js';

const STREAK_DAY_COUNT = 12;
const TODAY_MINUTES = 6;

function getMinutes(daysAgo) {
  if (daysAgo === 0) {
    return TODAY_MINUTES;
  }
  const minutesCycle = [12, 18, 11, 14, 10, 4, 0];
  return daysAgo <= STREAK_DAY_COUNT
    ? 12
    : minutesCycle[daysAgo % minutesCycle.length];
}

/** Adds dayCount days of practice up to today, with finishedLessonIds finished. */
export function seedHistory(store, {dayCount, finishedLessonIds}) {
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const minutes = getMinutes(daysAgo);
    if (minutes > 0) {
      const date = getLocalDate(dayjs().subtract(daysAgo, 'day'));
      store.getState().addActiveMinutes({date, minutes});
    }
  }
  finishedLessonIds.forEach(lessonId => answerLesson(store, lessonId));
  seedHandwritingHistory(store, {dayCount});
  seedFluencyHistory(store, {dayCount});
  seedWordsHistory(store, {dayCount});
}
