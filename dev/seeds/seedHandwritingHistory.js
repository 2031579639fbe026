import dayjs from 'dayjs';
import {getWordSummaries} from '../../src/course/index.js';

const FIRST_LEGIBILITY = 0.55;
const LAST_LEGIBILITY = 0.95;
// The cycle is not a week long, so the weekly means do not form a straight line.
const DAILY_OFFSETS = [0.1, 0.12, 0.04, 0.08, -0.02, -0.1, -0.12, -0.06, -0.04];

/** Adds a pencil sample for each of the dayCount days before today, on a rising trend. */
export function seedHandwritingHistory(store, {dayCount}) {
  const words = getWordSummaries();
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const trend =
      FIRST_LEGIBILITY +
      ((LAST_LEGIBILITY - FIRST_LEGIBILITY) * dayIndex) / dayCount;
    const offset = DAILY_OFFSETS[dayIndex % DAILY_OFFSETS.length];
    store.getState().addHandwritingSample({
      wordId: words[dayIndex % words.length].id,
      legibility: Math.min(1, trend + offset),
      method: 'pencil',
      at: dayjs()
        .subtract(dayCount - dayIndex, 'day')
        .toISOString(),
    });
  }
  store.getState().mergePastHandwriting();
}
