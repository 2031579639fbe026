import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20_000;

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Still false after ${TIMEOUT_MS} ms: ${getValue}`);
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => {
    Object.assign(deferred, {resolve, reject});
  });
  return deferred;
}

/** Rejects with the signal's reason when it aborts, as a pending fetch does. */
export function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}
