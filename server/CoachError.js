import {ERROR_CODES} from '../protocol/errorCodes.js';

const STATUS_CODES = {
  [ERROR_CODES.invalidRequest]: 400,
  [ERROR_CODES.turnTooLong]: 400,
  [ERROR_CODES.purchaseInvalid]: 401,
  [ERROR_CODES.ticketInvalid]: 401,
  [ERROR_CODES.purchaseExpired]: 403,
  [ERROR_CODES.tierInsufficient]: 403,
  [ERROR_CODES.storeNotConfigured]: 403,
  [ERROR_CODES.unknownCase]: 404,
  [ERROR_CODES.routeNotFound]: 404,
  [ERROR_CODES.turnLimitReached]: 409,
  [ERROR_CODES.sessionLimitReached]: 409,
  [ERROR_CODES.callInProgress]: 409,
  [ERROR_CODES.bodyTooLarge]: 413,
  [ERROR_CODES.cycleLimitReached]: 429,
  [ERROR_CODES.rateLimited]: 429,
  [ERROR_CODES.internalError]: 500,
  [ERROR_CODES.modelUnavailable]: 503,
  [ERROR_CODES.evaluationFailed]: 503,
  [ERROR_CODES.storeUnavailable]: 503,
  [ERROR_CODES.serviceUnavailable]: 503,
};

/**
 * `message` is both logged and sent to the client, so it must not contain
 * learner text, a purchase proof, a key or an upstream response body.
 */
export class CoachError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CoachError';
    this.code = code;
    this.statusCode = STATUS_CODES[code];
    this.details = details;
  }
}
