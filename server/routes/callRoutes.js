import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {callRequestSchema} from '../../protocol/httpSchemas.js';
import {CoachError} from '../CoachError.js';
import {parseInput} from '../parseInput.js';
import {issueCallTicket} from '../usage/callTickets.js';

const SOCKET_PATH = '/coach/call/socket';

export function addCallRoutes(app, dependencies, guards) {
  const {database, caseCatalog, clock, callRegistry} = dependencies;

  app.post('/coach/call', {onRequest: guards.subscriber}, async request => {
    const {subscriber} = request;
    const {sessionId, caseId} = parseInput(callRequestSchema, request.body);
    if (caseCatalog.getCase(caseId).mode !== 'call') {
      throw new CoachError(
        ERROR_CODES.invalidRequest,
        'caseId names a chat case; use POST /coach/chat.',
      );
    }
    const {ticket, secondsRemaining} = await issueCallTicket(database, {
      subscriber,
      session: {subscriberKey: subscriber.key, sessionId, caseId},
      currentTime: clock.getTime(),
    });
    return {socketPath: `${SOCKET_PATH}?ticket=${ticket}`, secondsRemaining};
  });

  // The ticket is checked after the upgrade, because a WebSocket client cannot
  // read the status or body of a refused handshake.
  app.get(
    SOCKET_PATH,
    {websocket: true, onRequest: guards.anonymous},
    (socket, request) =>
      callRegistry.runCall({
        socket,
        ticket: String(request.query.ticket),
        log: request.log,
      }),
  );
}
