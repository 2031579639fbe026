import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';
import {acquireCallLease} from '../usage/callLeases.js';
import {CallSession} from './CallSession.js';
import {CallSocket} from './CallSocket.js';

/** Runs this instance's calls and ends them on shutdown. */
export function createCallRegistry(dependencies) {
  const {database, clock, leaseTiming} = dependencies;
  const sessions = new Set();
  const pendingCalls = new Set();
  let isClosing = false;

  function createShutdownError() {
    return new CoachError(
      ERROR_CODES.serviceUnavailable,
      'The instance is shutting down.',
    );
  }

  async function runSession({socket, ticket, log}) {
    const callSocket = new CallSocket(socket, log);
    let session;
    try {
      const currentTime = clock.getTime();
      const lease = await acquireCallLease(database, {
        ticket,
        currentTime,
        expiryTime: currentTime + leaseTiming.durationMs,
      });
      session = new CallSession(dependencies, {callSocket, lease, log});
      sessions.add(session);
      const completion = session.run();
      if (isClosing) {
        session.fail(createShutdownError());
      }
      await completion;
    } catch (error) {
      callSocket.sendFailure(error);
    } finally {
      sessions.delete(session);
      callSocket.close();
    }
  }

  async function runCall(connection) {
    const pendingCall = runSession(connection);
    pendingCalls.add(pendingCall);
    await pendingCall;
    pendingCalls.delete(pendingCall);
  }

  /** Fails live calls, so that they resume on another instance. */
  async function failLiveCalls() {
    isClosing = true;
    sessions.forEach(session => session.fail(createShutdownError()));
  }

  /** Resolves when every call has saved its meter and finished scoring. */
  async function waitForCalls() {
    await Promise.all(pendingCalls);
  }

  return {runCall, failLiveCalls, waitForCalls};
}
