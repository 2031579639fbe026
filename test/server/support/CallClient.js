import {EventEmitter, once} from 'node:events';
import WebSocket from 'ws';
import {serverMessageSchema} from '../../../protocol/socketSchemas.js';
import {buildSpeech, SAMPLE_RATE, splitFrames} from './audioBuilders.js';

const MESSAGE_TIMEOUT_MS = 20_000;
const UTTERANCE = buildSpeech(0.5);

/** The app's side of a call. Checks every message against the protocol. */
export class CallClient {
  #events = new EventEmitter();
  #unreadMessages = [];
  #isClosed = false;

  messages = [];

  static async connect(url, socketPath, options) {
    const client = new CallClient(
      new WebSocket(`${url.replace('http', 'ws')}${socketPath}`, options),
    );
    await once(client.socket, 'open');
    return client;
  }

  constructor(socket) {
    this.socket = socket;
    socket.on('message', data => {
      const message = serverMessageSchema.parse(JSON.parse(data));
      this.messages.push(message);
      this.#unreadMessages.push(message);
      this.#events.emit('change');
    });
    /** Resolves with the close status code. */
    this.closed = new Promise(resolve => {
      socket.on('close', statusCode => {
        this.#isClosed = true;
        this.#events.emit('change');
        resolve(statusCode);
      });
    });
  }

  send(type, properties) {
    this.socket.send(JSON.stringify({type, ...properties}));
  }

  startSession(properties) {
    this.send('startSession', {
      turns: [],
      sampleRate: SAMPLE_RATE,
      turnMode: 'pushToTalk',
      ...properties,
    });
  }

  sendAudio(pcm = UTTERANCE) {
    splitFrames(pcm).forEach(frame => this.socket.send(frame));
  }

  sendTurn() {
    this.sendAudio();
    this.send('endTurn');
  }

  async completeTurn() {
    this.sendTurn();
    await this.receive('replyComplete');
  }

  hangUp() {
    this.send('endSession');
    return this.receive('result');
  }

  /** Resolves once the server has read everything sent so far. */
  async flush() {
    this.socket.ping();
    await Promise.race([once(this.socket, 'pong'), this.closed]);
  }

  getMessages(type) {
    return this.messages.filter(message => message.type === type);
  }

  getSegmentTexts() {
    return this.getMessages('replySegment').map(segment => segment.text);
  }

  /** Removes and returns the oldest unread message of `type`, waiting for one if needed. */
  async receive(type) {
    const findIndex = () =>
      this.#unreadMessages.findIndex(message => message.type === type);
    while (findIndex() === -1) {
      if (this.#isClosed) {
        const errors = JSON.stringify(this.getMessages('error'));
        throw new Error(`The socket closed before ${type}; errors: ${errors}`);
      }
      await once(this.#events, 'change', {
        signal: AbortSignal.timeout(MESSAGE_TIMEOUT_MS),
      });
    }
    return this.#unreadMessages.splice(findIndex(), 1)[0];
  }
}
