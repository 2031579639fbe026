import {z} from 'zod';
import {parseInput} from '../../server/parseInput.js';
import {getBillingCycle} from '../../server/usage/billingCycle.js';
import {upsertCycle} from '../../server/usage/cycleCounters.js';
import {createFakePurchase} from './FakePurchaseVerifier.js';

const MAX_DELAY_MS = 10 * 60 * 1000;

const simulationSchema = z
  .strictObject({
    delayMs: z.int().min(0).max(MAX_DELAY_MS),
    isDropping: z.boolean(),
    isRefusing: z.boolean(),
    isEvaluationFailing: z.boolean(),
  })
  .partial();

const usageSchema = z
  .strictObject({
    minutesUsed: z.number().min(0).max(1000),
    chatsUsed: z.int().min(0).max(1000),
  })
  .partial();

async function setUsage(database, subscriberId, {minutesUsed, chatsUsed}) {
  // The subscriber's plan is known only from its token, so both cycles are set.
  for (const period of ['week', 'month']) {
    const purchase = createFakePurchase({tier: 'proAI', period, subscriberId});
    const cycle = getBillingCycle(purchase, Date.now());
    await upsertCycle(database, {key: subscriberId, cycle});
    await database.query(
      `UPDATE cycles
       SET call_seconds = COALESCE(round($3::numeric * 60), call_seconds),
           chat_count = COALESCE($4, chat_count), chat_limit = NULL
       WHERE subscriber_key = $1 AND cycle_start = $2`,
      [subscriberId, cycle.start, minutesUsed, chatsUsed],
    );
  }
}

export async function devRoutes(app, {database, faultSimulator}) {
  app.get('/simulation', async request =>
    faultSimulator.getSimulation(request.params.subscriberId),
  );

  app.post('/simulation', async request =>
    faultSimulator.updateSimulation(
      request.params.subscriberId,
      parseInput(simulationSchema, request.body),
    ),
  );

  app.post('/usage', async (request, reply) => {
    const usage = parseInput(usageSchema, request.body);
    await setUsage(database, request.params.subscriberId, usage);
    return reply.code(204).send();
  });
}
