import {sessionResultSchema} from '../../../protocol/conversationSchemas.js';
import {
  callResponseSchema,
  chatResponseSchema,
  usageResponseSchema,
} from '../../../protocol/httpSchemas.js';
import {connectCallSocket} from './connectCallSocket.js';
import {getRequestTurns} from './getRequestTurns.js';
import {requestJson} from './requestJson.js';

const getReference = ({id, caseId}) => ({sessionId: id, caseId});

/**
 * One function per remote operation. session is a CoachSession, and options is
 * {proof, signal}. Each rejects with a CoachRequestError.
 */
export function createCoachClient({baseUrl}) {
  const requestReply = (session, body, options) =>
    requestJson(baseUrl, '/coach/chat', {
      ...options,
      body: {...getReference(session), retryCount: session.retryCount, ...body},
      schema: chatResponseSchema.required({reply: true}),
    });

  return {
    fetchUsage: options =>
      requestJson(baseUrl, '/coach/usage', {
        ...options,
        schema: usageResponseSchema,
      }),

    /** Resolves to {reply}, the character's first message. */
    startChat: (session, options) =>
      requestReply(session, {turns: []}, options),

    /** Sends the session's last turn. result is null unless the server scored the chat. */
    async sendChatTurn(session, options) {
      const response = await requestReply(
        session,
        {
          turns: getRequestTurns(session.turns.slice(0, -1)),
          text: session.turns.at(-1).text,
        },
        options,
      );
      const result = sessionResultSchema.safeParse(response).data ?? null;
      return {reply: response.reply, result};
    },

    /** Ends a chat, or scores a call's transcript. */
    requestResult: (session, options) =>
      requestJson(baseUrl, '/coach/chat', {
        ...options,
        body: {
          ...getReference(session),
          turns: getRequestTurns(session.turns),
          isFinalRequest: true,
        },
        schema: sessionResultSchema,
      }),

    reportMessage: (session, text, options) =>
      requestJson(baseUrl, '/coach/report', {
        ...options,
        body: {...getReference(session), text},
      }),

    /** Resolves to the connection; see connectCallSocket for the other options. */
    async openCall(session, {proof, signal, onMessage, onClose}) {
      const {socketPath} = await requestJson(baseUrl, '/coach/call', {
        proof,
        signal,
        body: getReference(session),
        schema: callResponseSchema,
      });
      const socketUrl = baseUrl.replace(/^http/, 'ws') + socketPath;
      return connectCallSocket(socketUrl, {signal, onMessage, onClose});
    },
  };
}
