import FormData from 'form-data';
import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';
import {sendPostRequest} from './sendPostRequest.js';

const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;

export function createModelError(path, reason) {
  return new CoachError(
    ERROR_CODES.modelUnavailable,
    `POST ${path} ${reason}.`,
  );
}

function encodeRequest({apiKey}, {body, sessionId}) {
  const headers = {
    authorization: `Bearer ${apiKey}`,
    'user-agent': 'deskspeak-coach',
    'x-session-id': sessionId,
  };
  return body instanceof FormData
    ? {headers: body.getHeaders(headers), body: body.getBuffer()}
    : {
        headers: {...headers, 'content-type': 'application/json'},
        body: JSON.stringify(body),
      };
}

/**
 * Posts `request.body` and yields the response's bytes. `request.timeoutMs`
 * covers the whole response. An error never quotes the response, because
 * providers echo the request in theirs.
 */
export async function* streamModelResponse(endpoint, request) {
  const {path, signal, timeoutMs} = request;
  signal.throwIfAborted();
  // AbortSignal.any() is avoided: on Node 20 it lets a timeout signal be collected.
  const controller = new AbortController();
  const abortRequest = () => controller.abort(signal.reason);
  signal.addEventListener('abort', abortRequest);
  const timer = setTimeout(() => {
    controller.abort(createModelError(path, `timed out after ${timeoutMs} ms`));
  }, timeoutMs);

  try {
    const response = await sendPostRequest(new URL(endpoint.baseUrl + path), {
      ...encodeRequest(endpoint, request),
      signal: controller.signal,
    });
    if (response.statusCode !== 200) {
      response.destroy();
      throw createModelError(path, `returned status ${response.statusCode}`);
    }
    let byteCount = 0;
    for await (const bytes of response) {
      byteCount += bytes.length;
      if (byteCount > MAX_RESPONSE_BYTES) {
        throw createModelError(path, `exceeded ${MAX_RESPONSE_BYTES} bytes`);
      }
      yield bytes;
    }
  } catch (error) {
    controller.signal.throwIfAborted();
    throw error instanceof CoachError
      ? error
      : createModelError(path, `failed (${error.code ?? error.name})`);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

export async function readModelResponse(endpoint, request) {
  const chunks = [];
  for await (const bytes of streamModelResponse(endpoint, request)) {
    chunks.push(bytes);
  }
  return Buffer.concat(chunks);
}
