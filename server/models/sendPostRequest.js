import http from 'node:http';
import https from 'node:https';

// Longer than a learner's turn, so that a reply waits for no TLS handshake.
const IDLE_CONNECTION_TIMEOUT_MS = 60_000;
const AGENT_OPTIONS = {keepAlive: true, timeout: IDLE_CONNECTION_TIMEOUT_MS};
const CLOSED_CONNECTION_CODES = ['ECONNRESET', 'EPIPE'];

// fetch is avoided: its web streams took a third of the server's CPU time in a call.
const TRANSPORTS = {
  'http:': {request: http.request, agent: new http.Agent(AGENT_OPTIONS)},
  'https:': {request: https.request, agent: new https.Agent(AGENT_OPTIONS)},
};

function sendOnce(url, {headers, body, signal}) {
  const {request, agent} = TRANSPORTS[url.protocol];
  return new Promise((resolve, reject) => {
    request(url, {method: 'POST', agent, headers, signal}, resolve)
      .on('error', reject)
      .end(body);
  });
}

/** Resolves with the response stream once its headers arrive. Follows no redirect. */
export async function sendPostRequest(url, options) {
  try {
    return await sendOnce(url, options);
  } catch (error) {
    // A server can close an idle keep-alive connection just as a request reuses it.
    if (!CLOSED_CONNECTION_CODES.includes(error.code)) {
      throw error;
    }
    return sendOnce(url, options);
  }
}
