import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';

const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;
const CLOSED_CONNECTION_CODES = ['UND_ERR_SOCKET', 'ECONNRESET', 'EPIPE'];

export function createModelError(path, reason) {
  return new CoachError(
    ERROR_CODES.modelUnavailable,
    `POST ${path} ${reason}.`,
  );
}

function createRequestInit({apiKey}, {body, sessionId}) {
  const headers = {
    authorization: `Bearer ${apiKey}`,
    'x-session-id': sessionId,
  };
  return body instanceof FormData
    ? {headers, body}
    : {
        headers: {...headers, 'content-type': 'application/json'},
        body: JSON.stringify(body),
      };
}

// A provider can close an idle keep-alive connection just as a request reuses it.
async function fetchWithReconnect(url, requestInit) {
  try {
    return await fetch(url, requestInit);
  } catch (error) {
    if (!CLOSED_CONNECTION_CODES.includes(error.cause?.code)) {
      throw error;
    }
    return fetch(url, requestInit);
  }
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
    const response = await fetchWithReconnect(`${endpoint.baseUrl}${path}`, {
      ...createRequestInit(endpoint, request),
      method: 'POST',
      // With these two, fetch does not copy the request body for a redirect.
      redirect: 'error',
      window: null,
      signal: controller.signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw createModelError(path, `returned status ${response.status}`);
    }
    let byteCount = 0;
    for await (const bytes of response.body) {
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
      : createModelError(path, `failed (${error.cause?.code ?? error.name})`);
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
