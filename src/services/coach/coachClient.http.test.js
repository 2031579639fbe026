import {chatRequestSchema} from '../../../protocol/httpSchemas.js';
import {
  BASE_URL,
  client,
  mockResponse,
  proof,
  session,
} from '../../../test/setUpCoachClient.js';
import {createCoachClient} from './coachClient.js';

const RESULT = {score: 82, corrections: [], goalReached: true};

function mockPendingResponse() {
  fetch.mockImplementation(
    (url, {signal}) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted'))),
      ),
  );
}

const getRequestBody = () => JSON.parse(fetch.mock.calls[0][1].body);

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
  const errorPromise = client.fetchUsage({proof}).catch(error => error);

  await jest.advanceTimersByTimeAsync(120 * 1000);

  expect((await errorPromise).code).toBe('unreachable');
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
