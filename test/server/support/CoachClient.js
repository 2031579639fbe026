import {randomUUID} from 'node:crypto';
import {formatAuthorization} from '../../../protocol/authorization.js';
import {
  callResponseSchema,
  chatResponseSchema,
  errorResponseSchema,
  usageResponseSchema,
} from '../../../protocol/httpSchemas.js';
import {CallClient} from './CallClient.js';

export const CHAT_CASE_ID = 'finance-a1-1.coach';
export const CALL_CASE_ID = 'project-management-c1-1.coach';

const RESPONSE_SCHEMAS = {
  '/coach/chat': chatResponseSchema,
  '/coach/call': callResponseSchema,
  '/coach/usage': usageResponseSchema,
};

/** Returns the opening line followed by `learnerTurnCount` exchanges. */
export function buildTurns(learnerTurnCount, text = 'We need save money.') {
  const exchange = [
    {role: 'user', text},
    {role: 'ai', text: 'I see.'},
  ];
  return [
    {role: 'ai', text: 'Is the budget okay?'},
    ...Array.from({length: learnerTurnCount}, () => exchange).flat(),
  ];
}

/** One subscriber's view of one instance. Checks responses against the protocol. */
export class CoachClient {
  constructor(
    url,
    {
      subscriberId = randomUUID(),
      proof = {store: 'apple', token: `fake:proAI:month:${subscriberId}`},
      sessionId = randomUUID(),
    } = {},
  ) {
    Object.assign(this, {url, subscriberId, proof, sessionId});
  }

  /** The same subscriber and session, on another instance. */
  withUrl(url) {
    return new CoachClient(url, this);
  }

  withNewSession() {
    return new CoachClient(this.url, {...this, sessionId: randomUUID()});
  }

  async sendRequest(path, {json, headers, ...init} = {}) {
    const body = json ? JSON.stringify(json) : init.body;
    const response = await fetch(`${this.url}${path}`, {
      ...init,
      method: body === undefined ? 'GET' : 'POST',
      headers: {
        authorization: formatAuthorization(this.proof),
        'content-type': 'application/json',
        ...headers,
      },
      body,
    });
    const responseBody = response.status === 204 ? null : await response.json();
    const schema = response.ok ? RESPONSE_SCHEMAS[path] : errorResponseSchema;
    schema?.parse(responseBody);
    return {
      status: response.status,
      body: responseBody,
      headers: response.headers,
    };
  }

  sendChat(properties, init) {
    return this.sendRequest('/coach/chat', {
      json: {sessionId: this.sessionId, caseId: CHAT_CASE_ID, ...properties},
      ...init,
    });
  }

  sendChatTurn(properties, init) {
    return this.sendChat(
      {turns: buildTurns(0), text: 'We need save money.', ...properties},
      init,
    );
  }

  endChat(properties, init) {
    return this.sendChat(
      {turns: buildTurns(1), isFinalRequest: true, ...properties},
      init,
    );
  }

  sendReport(text) {
    return this.sendRequest('/coach/report', {
      json: {sessionId: this.sessionId, caseId: CHAT_CASE_ID, text},
    });
  }

  async getUsage() {
    return (await this.sendRequest('/coach/usage')).body;
  }

  async getSecondsUsed() {
    return Math.round((await this.getUsage()).minutesUsed * 60);
  }

  requestCall(caseId = CALL_CASE_ID) {
    return this.sendRequest('/coach/call', {
      json: {sessionId: this.sessionId, caseId},
    });
  }

  async connectCall({caseId, socketOptions} = {}) {
    const {status, body} = await this.requestCall(caseId);
    if (status !== 200) {
      throw new Error(`POST /coach/call returned ${status} ${body.code}`);
    }
    return CallClient.connect(this.url, body.socketPath, socketOptions);
  }

  /** Starts a call that has no opening segments. */
  resumeCall() {
    return this.startCall({turns: buildTurns(0)});
  }

  /** Resolves when the character has answered and the meter runs. */
  async startCall({caseId, socketOptions, ...properties} = {}) {
    const call = await this.connectCall({caseId, socketOptions});
    call.startSession(properties);
    await call.receive('replyComplete');
    await call.receive('usage');
    return call;
  }
}
