import {serverMessageSchema} from '../../../protocol/socketSchemas.js';
import {UNREACHABLE_CODE} from '../../domain/coachProblem.js';
import {CoachRequestError} from './CoachRequestError.js';
import {getRequestTurns} from './getRequestTurns.js';

function parseMessage(data) {
  try {
    return serverMessageSchema.parse(JSON.parse(data));
  } catch {
    // A newer server may send types that this version does not know.
    return null;
  }
}

function createConnection(socket) {
  const sendFrame = frame =>
    socket.readyState === WebSocket.OPEN && socket.send(frame);
  const sendMessage = (type, properties) =>
    sendFrame(JSON.stringify({type, ...properties}));

  return {
    startSession: ({turns, sampleRate, turnMode}) =>
      sendMessage('startSession', {
        turns: getRequestTurns(turns),
        sampleRate,
        turnMode,
      }),
    sendAudio: sendFrame,
    endTurn: () => sendMessage('endTurn'),
    interruptReply: () => sendMessage('interruptReply'),
    setTurnMode: turnMode => sendMessage('setTurnMode', {turnMode}),
    endSession: () => sendMessage('endSession'),
  };
}

/**
 * Resolves to the call's upstream operations once the socket is open. Aborting
 * signal closes the socket, and neither onMessage nor onClose is called afterwards.
 */
export function connectCallSocket(url, {signal, onMessage, onClose}) {
  return new Promise((resolve, reject) => {
    const rejectConnection = () =>
      reject(
        new CoachRequestError({
          code: UNREACHABLE_CODE,
          message: 'The call socket closed before it opened',
        }),
      );
    if (signal.aborted) {
      rejectConnection();
      return;
    }

    const socket = new WebSocket(url);
    socket.onclose = rejectConnection;
    socket.onopen = () => {
      socket.onclose = () => onClose();
      resolve(createConnection(socket));
    };
    socket.onmessage = ({data}) => {
      const message = parseMessage(data);
      if (message) {
        onMessage(message);
      }
    };
    signal.addEventListener('abort', () => {
      Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
      socket.close();
      rejectConnection();
    });
  });
}
