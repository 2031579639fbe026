export const systemClock = {
  getTime: () => Date.now(),

  /** Returns a function that cancels the timer. */
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Calls `callback` every `intervalMs` without drift. Returns a stop function. */
export function startInterval(clock, callback, intervalMs) {
  let dueTime = clock.getTime();
  let cancelTimer;

  function scheduleTick() {
    const currentTime = clock.getTime();
    dueTime = Math.max(dueTime + intervalMs, currentTime);
    cancelTimer = clock.startTimer(() => {
      scheduleTick();
      callback();
    }, dueTime - currentTime);
  }

  scheduleTick();
  return () => cancelTimer();
}
