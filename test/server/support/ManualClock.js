export class ManualClock {
  #time;
  #timers = new Set();

  constructor(time = Date.UTC(2026, 2, 10, 12)) {
    this.#time = time;
  }

  getTime() {
    return this.#time;
  }

  startTimer(callback, delayMs) {
    const timer = {callback, dueTime: this.#time + delayMs};
    this.#timers.add(timer);
    return () => this.#timers.delete(timer);
  }

  /** Runs the timers that fall due, in order. */
  advanceTime(durationMs) {
    const endTime = this.#time + durationMs;
    let timer = this.#findDueTimer(endTime);
    while (timer) {
      this.#timers.delete(timer);
      this.#time = Math.max(this.#time, timer.dueTime);
      timer.callback();
      timer = this.#findDueTimer(endTime);
    }
    this.#time = endTime;
  }

  /** Moves the time without running timers. */
  setTime(time) {
    this.#time = time;
  }

  #findDueTimer(endTime) {
    return [...this.#timers]
      .filter(timer => timer.dueTime <= endTime)
      .sort((first, second) => first.dueTime - second.dueTime)[0];
  }
}
