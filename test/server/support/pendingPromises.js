export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => {
    Object.assign(deferred, {resolve, reject});
  });
  return deferred;
}

/** Rejects with the signal's reason when it aborts, as a pending model request does. */
export function rejectOnAbort(signal) {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}
