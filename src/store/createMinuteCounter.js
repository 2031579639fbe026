import {getActiveMinutes} from '../domain/minutes.js';

const SAVE_INTERVAL_MS = 10 * 1000;

/** Adds the active time between start() and stop() to the store. */
export function createMinuteCounter(store, lessonId) {
  let timer = null;
  let lastSaveTime;
  let lastInputTime;

  function saveMinutes() {
    const {addActiveMinutes, addLessonMinutes} = store.getState();
    const endTime = Date.now();
    const intervals = getActiveMinutes({
      startTime: lastSaveTime,
      endTime,
      lastInputTime,
    });
    lastSaveTime = endTime;
    // A clock that was set back must not postpone the idle timeout.
    lastInputTime = Math.min(lastInputTime, endTime);
    for (const interval of intervals) {
      addActiveMinutes(interval);
      if (lessonId) {
        addLessonMinutes(lessonId, interval.minutes);
      }
    }
  }

  return {
    start() {
      if (timer === null) {
        lastSaveTime = Date.now();
        lastInputTime = lastSaveTime;
        timer = setInterval(saveMinutes, SAVE_INTERVAL_MS);
      }
    },

    stop() {
      if (timer !== null) {
        clearInterval(timer);
        timer = null;
        saveMinutes();
      }
    },

    reportInput() {
      // Saving first keeps the idle part of a pause out of the count.
      if (timer !== null && Date.now() - lastInputTime > SAVE_INTERVAL_MS) {
        saveMinutes();
      }
      lastInputTime = Date.now();
    },
  };
}
