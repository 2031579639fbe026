const RETRY_DELAY_MS = 3000;

async function writeBatch(storage, batch) {
  const savedEntries = batch.filter(([, record]) => record !== null);
  const removedEntries = batch.filter(([, record]) => record === null);
  if (savedEntries.length > 0) {
    await storage.multiSet(
      savedEntries.map(([key, record]) => [key, JSON.stringify(record)]),
    );
  }
  if (removedEntries.length > 0) {
    await storage.multiRemove(removedEntries.map(([key]) => key));
  }
}

/**
 * Writes one batch at a time, with only the latest record of each key. A record
 * stays queued until its write succeeds; onWriteSettled(hasFailed) follows each batch.
 */
export function createWriteQueue(storage, onWriteSettled) {
  const pendingRecords = new Map();
  let lastWrite = Promise.resolve(true);
  let retryTimer;

  async function writePendingRecords() {
    if (pendingRecords.size === 0) {
      return true;
    }
    clearTimeout(retryTimer);
    const batch = [...pendingRecords];
    try {
      await writeBatch(storage, batch);
    } catch {
      retryTimer = setTimeout(flush, RETRY_DELAY_MS);
      onWriteSettled(true);
      return false;
    }
    batch
      .filter(([key, record]) => pendingRecords.get(key) === record)
      .forEach(([key]) => pendingRecords.delete(key));
    onWriteSettled(false);
    return true;
  }

  /** Resolves to whether everything queued so far is stored. */
  function flush() {
    lastWrite = lastWrite.then(writePendingRecords);
    return lastWrite;
  }

  function enqueue(entries) {
    if (entries.length > 0) {
      entries.forEach(([key, record]) => pendingRecords.set(key, record));
      flush();
    }
  }

  return {enqueue, flush};
}
