import {ERROR_CODES} from '../protocol/errorCodes.js';
import {CoachError} from './CoachError.js';

/** Returns `input` parsed by `schema`, or throws naming the first bad property. */
export function parseInput(schema, input) {
  const {success, data, error} = schema.safeParse(input);
  if (success) {
    return data;
  }
  const [{code, path, message}] = error.issues;
  const isTurnTooLong = code === 'too_big' && path.at(-1) === 'text';
  throw new CoachError(
    isTurnTooLong ? ERROR_CODES.turnTooLong : ERROR_CODES.invalidRequest,
    `${path.join('.') || 'body'}: ${message}`,
  );
}

/** Returns undefined for invalid JSON, because a SyntaxError quotes its input. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
