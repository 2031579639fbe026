import {ERROR_CODES} from '../../protocol/errorCodes.js';

/** The code of a request that received no answer from the coach server. */
export const UNREACHABLE_CODE = 'unreachable';

const KINDS_BY_CODE = new Map([
  [UNREACHABLE_CODE, 'unreachable'],
  [ERROR_CODES.cycleLimitReached, 'cycleLimit'],
  [ERROR_CODES.rateLimited, 'throttled'],
  [ERROR_CODES.callInProgress, 'callInProgress'],
  [ERROR_CODES.sessionLimitReached, 'sessionLimit'],
  [ERROR_CODES.turnLimitReached, 'sessionLimit'],
  [ERROR_CODES.purchaseInvalid, 'planInactive'],
  [ERROR_CODES.purchaseExpired, 'planInactive'],
  [ERROR_CODES.tierInsufficient, 'planInactive'],
]);

const FAILURE_KINDS = ['unreachable', 'refused', 'interrupted'];

/** Returns the {kind, nextCycleStart} that the screens show for an error. */
export function getProblem({code, nextCycleStart}) {
  return {kind: KINDS_BY_CODE.get(code) ?? 'refused', nextCycleStart};
}

/** Other problems leave the session resumable without using a retry. */
export function isSessionFailure(problem) {
  return FAILURE_KINDS.includes(problem.kind);
}
