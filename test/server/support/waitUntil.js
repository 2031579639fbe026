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
  throw new Error(
    `getValue returned no truthy value within ${TIMEOUT_MS} ms: ${getValue}`,
  );
}
