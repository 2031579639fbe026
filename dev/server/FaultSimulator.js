import {setTimeout as delay} from 'node:timers/promises';
import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../../server/CoachError.js';

const SIMULATED_ROUTES = ['/coach/chat', '/coach/call'];
const DEFAULT_SIMULATION = {
  delayMs: 0,
  isDropping: false,
  isRefusing: false,
  isEvaluationFailing: false,
};

/** Applies each fake subscriber's simulated faults to its requests and sockets. */
export class FaultSimulator {
  #simulations = new Map();
  #sessionSubscriberIds = new Map();
  #socketPathSubscriberIds = new Map();
  #socketSubscriberIds = new Map();
  #shutdownController = new AbortController();

  getSimulation(subscriberId) {
    return this.#simulations.get(subscriberId) ?? DEFAULT_SIMULATION;
  }

  updateSimulation(subscriberId, changes) {
    const simulation = {...this.getSimulation(subscriberId), ...changes};
    this.#simulations.set(subscriberId, simulation);
    for (const [socket, socketSubscriberId] of this.#socketSubscriberIds) {
      if (simulation.isDropping && socketSubscriberId === subscriberId) {
        socket.terminate();
      }
    }
    return simulation;
  }

  isEvaluationFailing(sessionId) {
    const subscriberId = this.#sessionSubscriberIds.get(sessionId);
    return this.getSimulation(subscriberId).isEvaluationFailing;
  }

  addHooks(app) {
    app.addHook('preHandler', async (request, reply) => {
      if (SIMULATED_ROUTES.includes(request.routeOptions.url)) {
        await this.#applyFaults(request, reply);
      }
    });
    app.addHook('preSerialization', async (request, reply, payload) => {
      if (payload.socketPath) {
        this.#socketPathSubscriberIds.set(
          payload.socketPath,
          request.subscriber.key,
        );
      }
      return payload;
    });
    app.addHook('onReady', async () => {
      app.websocketServer.on('connection', (socket, {url}) =>
        this.#trackSocket(socket, url),
      );
    });
    app.addHook('preClose', async () => this.#shutdownController.abort());
  }

  #trackSocket(socket, socketPath) {
    const subscriberId = this.#socketPathSubscriberIds.get(socketPath);
    this.#socketPathSubscriberIds.delete(socketPath);
    this.#socketSubscriberIds.set(socket, subscriberId);
    socket.on('close', () => this.#socketSubscriberIds.delete(socket));
  }

  async #applyFaults(request, reply) {
    const subscriberId = request.subscriber.key;
    const {delayMs, isDropping, isRefusing} = this.getSimulation(subscriberId);
    this.#sessionSubscriberIds.set(request.body?.sessionId, subscriberId);

    if (delayMs > 0) {
      await delay(delayMs, null, {signal: this.#shutdownController.signal});
    }
    if (isDropping) {
      reply.hijack();
      request.socket.destroy();
    } else if (isRefusing) {
      throw new CoachError(ERROR_CODES.modelUnavailable, 'Simulated refusal.');
    }
  }
}
