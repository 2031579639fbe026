import {
  chatRequestSchema,
  reportRequestSchema,
} from '../../protocol/httpSchemas.js';
import {answerChatRequest} from '../conversation/answerChatRequest.js';
import {parseInput} from '../parseInput.js';

function createDisconnectSignal({raw: response}) {
  if (response.destroyed) {
    return AbortSignal.abort();
  }
  const controller = new AbortController();
  response.on('close', () => {
    if (!response.writableFinished) {
      controller.abort();
    }
  });
  return controller.signal;
}

export function addChatRoutes(app, dependencies, guards) {
  const {caseCatalog} = dependencies;

  app.post(
    '/coach/chat',
    {onRequest: guards.subscriber},
    async (request, reply) => {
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
        signal: createDisconnectSignal(reply),
        log,
      });
    },
  );

  app.post('/coach/report', {onRequest: guards.report}, (request, reply) => {
    const report = parseInput(reportRequestSchema, request.body);
    const {mode} = caseCatalog.getCase(report.caseId);
    request.log.warn({report: {...report, mode}}, 'AI message reported');
    reply.code(204).send();
  });
}
