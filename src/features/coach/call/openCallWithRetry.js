import {ERROR_CODES} from '../../../../protocol/errorCodes.js';

// The server releases a dropped call within about 10 s.
const MAX_ATTEMPT_COUNT = 7;
const RETRY_DELAY_MS = 2000;

/** Opens the call, and waits for the server to release the learner's previous one. */
export async function openCallWithRetry(
  {billing, coachClient},
  session,
  options,
) {
  const proof = await billing.getPurchaseProof();
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await coachClient.openCall(session, {...options, proof});
    } catch (error) {
      if (
        error.code !== ERROR_CODES.callInProgress ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }
    await new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));
  }
}
