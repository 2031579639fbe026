/** code is one of the protocol's ERROR_CODES, or UNREACHABLE_CODE. */
export class CoachRequestError extends Error {
  constructor({code, message, nextCycleStart}) {
    super(message);
    this.name = 'CoachRequestError';
    this.code = code;
    this.nextCycleStart = nextCycleStart;
  }
}
