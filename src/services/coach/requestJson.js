import {formatAuthorization} from '../../../protocol/authorization.js';
import {ERROR_CODES} from '../../../protocol/errorCodes.js';
import {errorResponseSchema} from '../../../protocol/httpSchemas.js';
import {UNREACHABLE_CODE} from '../../domain/coachProblem.js';
import {CoachRequestError} from './CoachRequestError.js';

// The twelfth turn of a chat includes a reply and up to two evaluation attempts.
const REQUEST_TIMEOUT_MS = 120 * 1000;
const NO_CONTENT_STATUS = 204;

async function fetchBody(url, {body, proof, signal}) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  try {
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: {
        Authorization: formatAuthorization(proof),
        ...(body && {'Content-Type': 'application/json'}),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    const hasContent = response.status !== NO_CONTENT_STATUS;
    return {isOk: response.ok, json: hasContent ? await response.json() : null};
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/**
 * Sends a POST if body is given and otherwise a GET, and resolves to the response
 * parsed by schema. Rejects with a CoachRequestError only.
 */
export async function requestJson(baseUrl, path, {schema, ...options}) {
  if (!baseUrl) {
    throw new CoachRequestError({
      code: UNREACHABLE_CODE,
      message: `Cannot request ${path} without a baseUrl`,
    });
  }
  if (!options.proof) {
    throw new CoachRequestError({
      code: ERROR_CODES.purchaseInvalid,
      message: `Cannot request ${path} without a purchase proof`,
    });
  }

  let errorBody;
  try {
    const {isOk, json} = await fetchBody(baseUrl + path, options);
    if (isOk) {
      return schema ? schema.parse(json) : undefined;
    }
    errorBody = errorResponseSchema.parse(json);
  } catch (error) {
    // A body outside the protocol comes from a proxy or a captive portal.
    errorBody = {
      code: UNREACHABLE_CODE,
      message: `Request to ${path} failed: ${error.message}`,
    };
  }
  throw new CoachRequestError(errorBody);
}
