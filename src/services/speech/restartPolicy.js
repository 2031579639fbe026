const RETRY_DELAYS_MS = [250, 750];
// A run that ends sooner than this without a word did not really listen.
const MIN_RUN_DURATION_MS = 1000;

/**
 * Returns a function that decides what follows a native run that ended by itself:
 * {delayMs, isOnDevice} to start another, or {status} to end the session.
 */
export function createRestartPolicy({isContinuous, isOnline}) {
  let failureCount = 0;

  function handleFailure(errorStatus, isOnDevice) {
    const isTransient =
      errorStatus === 'failed' ||
      (errorStatus === 'offline' && !isOnDevice && isOnline());
    if (isTransient && failureCount < RETRY_DELAYS_MS.length) {
      failureCount += 1;
      return {delayMs: RETRY_DELAYS_MS[failureCount - 1], isOnDevice};
    }
    if (!isOnline()) {
      return {status: 'offline'};
    }
    if (isOnDevice) {
      failureCount = 0;
      return {delayMs: 0, isOnDevice: false};
    }
    return {status: errorStatus};
  }

  return function getNextStep(run, {hasHeardSpeech}) {
    const {transcript, isComplete, errorStatus, durationMs, isOnDevice} = run;
    const hasFailed = errorStatus !== null && errorStatus !== 'silent';
    if (errorStatus === 'denied' || errorStatus === 'interrupted') {
      return {status: errorStatus};
    }
    // Offline, a network recogniser can report its failure as silence.
    if (!hasHeardSpeech && !isOnDevice && !isOnline()) {
      return {status: 'offline'};
    }
    if (transcript !== '' && !isContinuous) {
      // Half of a sentence must not be graded as the learner's attempt.
      return {status: hasFailed && !isComplete ? 'interrupted' : 'heard'};
    }
    if (transcript === '') {
      if (hasFailed) {
        return handleFailure(errorStatus, isOnDevice);
      }
      if (durationMs < MIN_RUN_DURATION_MS) {
        return handleFailure('failed', isOnDevice);
      }
      if (!isContinuous) {
        return {status: 'silent'};
      }
    }
    failureCount = 0;
    return {delayMs: 0, isOnDevice};
  };
}
