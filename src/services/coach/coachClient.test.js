import {chatRequestSchema} from '../../../protocol/httpSchemas.js';
import {clientMessageSchema} from '../../../protocol/socketSchemas.js';
import {createCoachClient} from './coachClient.js';

const BASE_URL = 'https://coach.example.com';
const proof = {store: 'apple', token: 'signed-transaction'};
const session = {
  id: '6f1c2a34-9a53-4c1e-8d0b-2f6f5e0c7a11',
  caseId: 'finance-a1-1.coach',
  retryCount: 1,
  turns: [
    {role: 'ai', text: 'Is the budget okay?', at: '2027-03-01T09:00:00.000Z'},
    {role: 'user', text: 'No.', at: '2027-03-01T09:00:05.000Z'},
  ],
};
const RESULT = {score: 82, corrections: [], goalReached: true};
const client = createCoachClient({baseUrl: BASE_URL});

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

function mockResponse(body, status = 200) {
  fetch.mockResolvedValue({
    status,
    ok: status < 300,
    json: async () => (typeof body === 'string' ? JSON.parse(body) : body),
  });
}

function mockPendingResponse() {
  fetch.mockImplementation(
    (url, {signal}) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  );
}

const getRequestBody = () => JSON.parse(fetch.mock.calls[0][1].body);

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  global.fetch = jest.fn();
  global.WebSocket = MockWebSocket;
});

describe('HTTP', () => {
  test('a request carries the purchase proof', async () => {
    mockResponse({reply: 'Hi!'});

    await client.startChat(session, {proof});

    const [url, {headers}] = fetch.mock.calls[0];
    expect(url).toBe(`${BASE_URL}/coach/chat`);
    expect(headers.Authorization).toBe('Bearer apple:signed-transaction');
  });

  test('sendChatTurn sends the last turn as text, and no timestamps', async () => {
    mockResponse({reply: 'Why?'});

    const response = await client.sendChatTurn(session, {proof});

    expect(getRequestBody()).toEqual({
      sessionId: session.id,
      caseId: session.caseId,
      retryCount: 1,
      turns: [{role: 'ai', text: 'Is the budget okay?'}],
      text: 'No.',
    });
    expect(response).toEqual({reply: 'Why?', result: null});
  });

  test('sendChatTurn returns the result that comes with the last reply', async () => {
    mockResponse({reply: 'Bye.', ...RESULT});

    expect(await client.sendChatTurn(session, {proof})).toEqual({
      reply: 'Bye.',
      result: RESULT,
    });
  });

  test('requestResult sends a final request with every turn', async () => {
    mockResponse(RESULT);

    await client.requestResult(session, {proof});

    expect(chatRequestSchema.parse(getRequestBody())).toMatchObject({
      isFinalRequest: true,
      turns: [{role: 'ai'}, {role: 'user'}],
    });
  });

  test('reportMessage accepts a response without a body', async () => {
    mockResponse('', 204);

    await client.reportMessage(session, 'Rude text', {proof});

    expect(getRequestBody().text).toBe('Rude text');
  });

  test('a refusal keeps its code and renewal date', async () => {
    const details = {
      code: 'cycle_limit_reached',
      nextCycleStart: '2027-03-20T00:00:00.000Z',
    };
    mockResponse({...details, message: 'No chats remain.'}, 429);

    await expect(client.startChat(session, {proof})).rejects.toMatchObject(
      details,
    );
  });

  test.each([
    ['a proxy’s 429 page', '<html>', 429],
    ['a captive portal’s page', '<html>', 200],
    ['a score of 101', {...RESULT, score: 101}, 200],
  ])('%s counts as unreachable', async (_, body, status) => {
    mockResponse(body, status);

    await expect(client.requestResult(session, {proof})).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  test('a request times out after two minutes', async () => {
    mockPendingResponse();
    const outcome = client.fetchUsage({proof}).catch(error => error);

    await jest.advanceTimersByTimeAsync(120 * 1000);

    expect((await outcome).code).toBe('unreachable');
  });

  test('aborting the signal aborts the request', async () => {
    mockPendingResponse();
    const controller = new AbortController();
    const request = client.fetchUsage({proof, signal: controller.signal});

    controller.abort();

    await expect(request).rejects.toThrow('Aborted');
  });

  test.each([
    ['unreachable', null, proof],
    ['purchase_invalid', BASE_URL, null],
  ])(
    '%s needs no request for baseUrl %s and proof %j',
    async (code, baseUrl, requestProof) => {
      const request = createCoachClient({baseUrl}).fetchUsage({
        proof: requestProof,
      });

      await expect(request).rejects.toMatchObject({code});
      expect(fetch).not.toHaveBeenCalled();
    },
  );
});

describe('call socket', () => {
  async function requestCall() {
    mockResponse({
      socketPath: '/coach/call/socket?ticket=a',
      secondsRemaining: 60,
    });
    const controller = new AbortController();
    const listeners = {onMessage: jest.fn(), onClose: jest.fn()};
    const opening = client.openCall(session, {
      proof,
      signal: controller.signal,
      ...listeners,
    });
    await jest.advanceTimersByTimeAsync(0);
    return {...listeners, controller, opening, socket: sockets[0]};
  }

  async function openCall() {
    const call = await requestCall();
    call.socket.emitOpen();
    return {...call, connection: await call.opening};
  }

  test('connects to the ticket’s path over wss', async () => {
    const {socket} = await openCall();

    expect(socket.url).toBe(
      'wss://coach.example.com/coach/call/socket?ticket=a',
    );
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

    for (const data of [
      '{',
      '{"type":"newType"}',
      '{"type":"replyComplete"}',
    ]) {
      socket.onmessage({data});
    }

    expect(onMessage.mock.calls).toEqual([[{type: 'replyComplete'}]]);
  });

  test('a socket that closes before it opens rejects', async () => {
    const {socket, opening} = await requestCall();

    socket.emitClose();

    await expect(opening).rejects.toMatchObject({code: 'unreachable'});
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
});
