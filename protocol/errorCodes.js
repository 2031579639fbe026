export const ERROR_CODES = {
  invalidRequest: 'invalid_request',
  turnTooLong: 'turn_too_long',
  bodyTooLarge: 'body_too_large',
  unknownCase: 'unknown_case',
  routeNotFound: 'route_not_found',

  purchaseInvalid: 'purchase_invalid',
  purchaseExpired: 'purchase_expired',
  tierInsufficient: 'tier_insufficient',
  storeNotConfigured: 'store_not_configured',

  cycleLimitReached: 'cycle_limit_reached',
  rateLimited: 'rate_limited',
  turnLimitReached: 'turn_limit_reached',
  sessionLimitReached: 'session_limit_reached',
  callInProgress: 'call_in_progress',

  modelUnavailable: 'model_unavailable',
  evaluationFailed: 'evaluation_failed',
  storeUnavailable: 'store_unavailable',
  serviceUnavailable: 'service_unavailable',
  internalError: 'internal_error',

  ticketInvalid: 'ticket_invalid',
  noSpeech: 'no_speech',
  utteranceTooLong: 'utterance_too_long',
};
