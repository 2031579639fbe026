import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {clientMessageSchema} from '../../protocol/socketSchemas.js';
import {startInterval} from '../clock.js';
import {CoachError} from '../CoachError.js';
import {reportError} from '../errorHandling.js';
import {parseInput, parseJson} from '../parseInput.js';
import {BYTES_PER_SAMPLE} from '../wav.js';

const PING_INTERVAL_MS = 3000;
const MAX_UNANSWERED_PING_COUNT = 3;
const NORMAL_CLOSURE = 1000;

function parseFrame(data, isBinary) {
  if (!isBinary) {
    return parseInput(clientMessageSchema, parseJson(data.toString()));
  }
  if (data.length % BYTES_PER_SAMPLE !== 0) {
    throw new CoachError(
      ERROR_CODES.invalidRequest,
      `A PCM frame of ${data.length} bytes does not hold whole 16-bit samples.`,
    );
  }
  return {type: 'audio', pcm: data};
}

/** The call protocol's framing and keepalive over a `ws` socket. */
export class CallSocket {
  #socket;
  #log;
  #disconnectController = new AbortController();
  #stopPinging;

  constructor(socket, log) {
    this.#socket = socket;
    this.#log = log;
    // Messages stay unread until `listen`, so none is lost while the lease is acquired.
    socket.pause();
    socket.on('close', () => this.#disconnectController.abort());
  }

  /** Aborts when the socket closes. */
  get disconnectSignal() {
    return this.#disconnectController.signal;
  }

  /** `onError` receives malformed frames and whatever `onMessage` throws. */
  listen({clock, onMessage, onError}) {
    let unansweredPingCount = 0;
    this.#socket.on('pong', () => {
      unansweredPingCount = 0;
    });
    this.#socket.on('message', (data, isBinary) => {
      unansweredPingCount = 0;
      try {
        onMessage(parseFrame(data, isBinary));
      } catch (error) {
        onError(error);
      }
    });
    // A phone that loses its network sends no close frame.
    this.#stopPinging = startInterval(
      clock,
      () => {
        unansweredPingCount += 1;
        if (unansweredPingCount > MAX_UNANSWERED_PING_COUNT) {
          this.#socket.terminate();
        } else {
          this.#socket.ping();
        }
      },
      PING_INTERVAL_MS,
    );
    this.#socket.resume();
  }

  send(type, properties = {}) {
    this.#socket.send(JSON.stringify({type, ...properties}));
  }

  // JSON.stringify would spend milliseconds scanning base64, which needs no escaping.
  sendSegment({text, mimeType, audio}) {
    const header = JSON.stringify({type: 'replySegment', text, mimeType});
    this.#socket.send(
      `${header.slice(0, -1)},"audioBase64":"${audio.toString('base64')}"}`,
    );
  }

  sendFailure(error) {
    const {code, message} = reportError(error, this.#log);
    this.send('error', {code, message});
  }

  close() {
    this.#stopPinging?.();
    // The closing handshake needs to read the client's close frame.
    this.#socket.resume();
    this.#socket.close(NORMAL_CLOSURE);
  }
}
