import {
  chatRequestSchema,
  reportRequestSchema,
} from '../../protocol/httpSchemas.js';
import {answerChatRequest} from '../conversation/answerChatRequest.js';
import {parseInput} from '../parseInput.js';

// One signal serves a whole keep-alive connection, since creating one is slow.
const disconnectSignals = new WeakMap();

function getDisconnectSignal(socket) {
  if (socket.destroyed) {
    return AbortSignal.abort();
  }
  if (!disconnectSignals.has(socket)) {
    const controller = new AbortController();
    socket.once('close', () => controller.abort());
    disconnectSignals.set(socket, controller.signal);
  }
  return disconnectSignals.get(socket);
}

export function addChatRoutes(app, dependencies, guards) {
  const {caseCatalog} = dependencies;

  app.post('/coach/chat', {onRequest: guards.subscriber}, async request => {
    const {subscriber, log} = request;
    const {sessionId, caseId, retryCount, turns, text, isFinalRequest} =
      parseInput(chatRequestSchema, request.body);
    return answerChatRequest(dependencies, {
      subscriber,
      session: {subscriberKey: subscriber.key, sessionId, caseId, retryCount},
      coachCase: caseCatalog.getCase(caseId),
      turns,
      text,
      isFinalRequest,
      signal: getDisconnectSignal(request.socket),
      log,
    });
  });

  app.post('/coach/report', {onRequest: guards.report}, (request, reply) => {
    const report = parseInput(reportRequestSchema, request.body);
    const {mode} = caseCatalog.getCase(report.caseId);
    request.log.warn({report: {...report, mode}}, 'AI message reported');
    reply.code(204).send();
  });
}
