import {clientMessageSchema} from '../../../protocol/socketSchemas.js';
import {
  client,
  mockResponse,
  proof,
  session,
} from '../../../test/setUpCoachClient.js';

let sockets;

class MockWebSocket {
  static OPEN = 1;
  readyState = 0;
  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  emitOpen() {
    this.readyState = MockWebSocket.OPEN;
    this.onopen?.();
  }

  emitClose() {
    this.readyState = 3;
    this.onclose?.({code: 1006});
  }
}

beforeEach(() => {
  sockets = [];
  global.WebSocket = MockWebSocket;
});

async function requestCall() {
  mockResponse({
    socketPath: '/coach/call/socket?ticket=a',
    secondsRemaining: 60,
  });
  const controller = new AbortController();
  const listeners = {onMessage: jest.fn(), onClose: jest.fn()};
  const connectionPromise = client.openCall(session, {
    proof,
    signal: controller.signal,
    ...listeners,
  });
  await jest.advanceTimersByTimeAsync(0);
  return {...listeners, controller, connectionPromise, socket: sockets[0]};
}

async function openCall() {
  const call = await requestCall();
  call.socket.emitOpen();
  return {...call, connection: await call.connectionPromise};
}

test('connects to the ticket’s path over wss', async () => {
  const {socket} = await openCall();

  expect(socket.url).toBe('wss://coach.example.com/coach/call/socket?ticket=a');
});

test('every upstream message is exactly what the protocol defines', async () => {
  const {connection, socket} = await openCall();

  connection.startSession({
    turns: session.turns,
    sampleRate: 16000,
    turnMode: 'pushToTalk',
  });
  connection.endTurn();
  connection.interruptReply();
  connection.setTurnMode('autoTurn');
  connection.endSession();

  const messages = socket.send.mock.calls.map(([frame]) => JSON.parse(frame));
  expect(messages).toHaveLength(5);
  expect(messages.map(message => clientMessageSchema.parse(message))).toEqual(
    messages,
  );
});

test('delivers valid messages and skips the rest', async () => {
  const {socket, onMessage} = await openCall();

  for (const data of ['{', '{"type":"newType"}', '{"type":"replyComplete"}']) {
    socket.onmessage({data});
  }

  expect(onMessage.mock.calls).toEqual([[{type: 'replyComplete'}]]);
});

test('a socket that closes before it opens rejects', async () => {
  const {socket, connectionPromise} = await requestCall();

  socket.emitClose();

  await expect(connectionPromise).rejects.toMatchObject({code: 'unreachable'});
});

test('a dropped socket calls onClose and takes no more audio', async () => {
  const {connection, socket, onClose} = await openCall();

  socket.emitClose();
  connection.sendAudio(Int16Array.of(1));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(socket.send).not.toHaveBeenCalled();
});

test('aborting closes the socket without calling onClose', async () => {
  const {controller, socket, onClose} = await openCall();

  controller.abort();
  socket.emitClose();

  expect(socket.close).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
