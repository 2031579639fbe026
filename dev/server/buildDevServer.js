import cors from '@fastify/cors';
import {buildServer} from '../../server/buildServer.js';
import {createDatabase} from '../../server/database/createDatabase.js';
import {devRoutes} from './devRoutes.js';
import {FakePurchaseVerifier} from './FakePurchaseVerifier.js';
import {FaultSimulator} from './FaultSimulator.js';
import {ScriptedCoachModel} from './ScriptedCoachModel.js';
import {ScriptedSpeechModel} from './ScriptedSpeechModel.js';

// Any token is accepted here, so other sites must not reach a developer's model keys.
const PREVIEW_ORIGIN_PATTERN =
  /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

// Browser tests share one address and send turns faster than a person.
const RATE_LIMITS = {
  perAddress: 10_000,
  perSubscriber: 600,
  reportsPerSubscriber: 5,
};

/** `models` replaces the scripted `{coachModel, speechModel}`. */
export function buildDevServer({databaseUrl, models, logOptions}) {
  const database = createDatabase(databaseUrl);
  const faultSimulator = new FaultSimulator();
  const app = buildServer({
    database,
    coachModel: new ScriptedCoachModel({
      isEvaluationFailing: sessionId =>
        faultSimulator.isEvaluationFailing(sessionId),
    }),
    speechModel: new ScriptedSpeechModel(),
    purchaseVerifier: new FakePurchaseVerifier(),
    rateLimits: RATE_LIMITS,
    logOptions,
    ...models,
  });

  app.register(cors, {origin: PREVIEW_ORIGIN_PATTERN});
  app.register(devRoutes, {
    prefix: '/dev/subscribers/:subscriberId',
    database,
    faultSimulator,
  });
  faultSimulator.addHooks(app);
  app.addHook('onClose', database.close);
  return app;
}
