import {ERROR_CODES} from '../protocol/errorCodes.js';
import {MAX_BODY_BYTES} from '../protocol/limits.js';
import {CoachError} from './CoachError.js';

function convertError(error) {
  if (error instanceof CoachError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new CoachError(
      ERROR_CODES.bodyTooLarge,
      `The request body exceeds ${MAX_BODY_BYTES} bytes.`,
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new CoachError(ERROR_CODES.invalidRequest, error.message);
  }
  return new CoachError(ERROR_CODES.internalError, 'Internal server error.');
}

/** Logs a server-side failure and returns the error that the client gets. */
export function reportError(error, log) {
  const coachError = convertError(error);
  const isClientDisconnect = error.name === 'AbortError';
  if (coachError.statusCode >= 500 && !isClientDisconnect) {
    log.error({err: error}, coachError.code);
  }
  return coachError;
}

export function sendError(error, request, reply) {
  const {statusCode, code, message, details} = reportError(error, request.log);
  reply.code(statusCode).send({code, message, ...details});
}
