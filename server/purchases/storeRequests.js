import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';
import {parseJson} from '../parseInput.js';

const STORE_TIMEOUT_MS = 8000;

/**
 * Returns the response parsed by `schema`, or null for a status in
 * `notFoundStatuses`. Errors name `apiName`, because `url` can hold a proof.
 */
export async function requestStore(
  url,
  {apiName, schema, notFoundStatuses = [], ...requestInit},
) {
  const createError = reason =>
    new CoachError(ERROR_CODES.storeUnavailable, `${apiName} ${reason}.`);

  let response;
  let responseText;
  try {
    response = await fetch(url, {
      ...requestInit,
      redirect: 'error',
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    responseText = await response.text();
  } catch (error) {
    throw createError(`request failed (${error.cause?.code ?? error.name})`);
  }

  if (notFoundStatuses.includes(response.status)) {
    return null;
  }
  if (!response.ok) {
    throw createError(`returned status ${response.status}`);
  }
  const {success, data} = schema.safeParse(parseJson(responseText));
  if (!success) {
    throw createError('returned an unexpected body');
  }
  return data;
}
