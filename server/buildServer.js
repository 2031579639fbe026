import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import {ERROR_CODES} from '../protocol/errorCodes.js';
import {MAX_BODY_BYTES, MAX_SOCKET_MESSAGE_BYTES} from '../protocol/limits.js';
import {createCallRegistry} from './call/createCallRegistry.js';
import {createCaseCatalog} from './caseCatalog.js';
import {startInterval, systemClock} from './clock.js';
import {CoachError} from './CoachError.js';
import {reportError, sendError} from './errorHandling.js';
import {AccessLogController, LOG_SERIALIZERS} from './logging.js';
import {addCallRoutes} from './routes/callRoutes.js';
import {addChatRoutes} from './routes/chatRoutes.js';
import {createRequestGuards} from './routes/requestGuards.js';
import {addStatusRoutes} from './routes/statusRoutes.js';
import {deleteOldCycles} from './usage/cycleCounters.js';

const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;
const SOCKET_CLOSE_TIMEOUT_MS = 10_000;
const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

// Requests a minute on one instance. Many phones can share a carrier's address.
const DEFAULT_RATE_LIMITS = {
  perAddress: 1200,
  perSubscriber: 60,
  reportsPerSubscriber: 5,
};

const DEFAULT_LEASE_TIMING = {renewalIntervalMs: 3000, durationMs: 8000};

function scheduleCleanup(app, {database, clock}) {
  let stopInterval;
  const runCleanup = () =>
    deleteOldCycles(database, clock.getTime()).catch(error =>
      reportError(error, app.log),
    );

  app.addHook('onReady', async () => {
    stopInterval = startInterval(clock, runCleanup, CLEANUP_INTERVAL_MS);
    await runCleanup();
  });
  app.addHook('onClose', async () => stopInterval?.());
}

/** Returns a Fastify instance that is not yet listening. The caller closes `database`. */
export function buildServer({
  database,
  coachModel,
  speechModel,
  purchaseVerifier,
  clock = systemClock,
  rateLimits = DEFAULT_RATE_LIMITS,
  leaseTiming = DEFAULT_LEASE_TIMING,
  trustedProxies = false,
  logOptions = {},
}) {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    trustProxy: trustedProxies,
    logger: {...logOptions, serializers: LOG_SERIALIZERS},
    logController: new AccessLogController(),
    frameworkErrors: sendError,
    // Fastify's own 503 is not in the protocol's error format.
    return503OnClosing: false,
  });
  const caseCatalog = createCaseCatalog();
  const dependencies = {database, coachModel, caseCatalog, clock};
  const callRegistry = createCallRegistry({
    ...dependencies,
    speechModel,
    leaseTiming,
  });

  app.decorateRequest('subscriber', null);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new CoachError(
      ERROR_CODES.routeNotFound,
      'No route matches the URL.',
    );
  });
  app.register(rateLimit, {global: false});
  app.register(websocket, {
    options: {
      maxPayload: MAX_SOCKET_MESSAGE_BYTES,
      closeTimeout: SOCKET_CLOSE_TIMEOUT_MS,
    },
    // ws closes the socket itself, with the status code for the error.
    errorHandler: (error, socket, request) =>
      request.log.warn({err: error}, 'socket error'),
    preClose: callRegistry.failLiveCalls,
  });
  app.register(async routes => {
    const guards = createRequestGuards(routes, {
      purchaseVerifier,
      clock,
      rateLimits,
    });
    addChatRoutes(routes, dependencies, guards);
    addCallRoutes(routes, {...dependencies, callRegistry}, guards);
    addStatusRoutes(routes, dependencies, guards);
    // A plugin's onClose runs before the root's, where the caller closes the database.
    routes.addHook('onClose', callRegistry.waitForCalls);
  });
  scheduleCleanup(app, dependencies);

  // A connection whose request finishes during shutdown must not stay idle and delay it.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  return app;
}
