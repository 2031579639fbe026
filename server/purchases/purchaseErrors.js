import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';

export function createInvalidPurchaseError(reason) {
  return new CoachError(
    ERROR_CODES.purchaseInvalid,
    `The purchase proof is invalid: ${reason}.`,
  );
}

export function createExpiredPurchaseError() {
  return new CoachError(
    ERROR_CODES.purchaseExpired,
    'The subscription is not active.',
  );
}
