import {getCycleUsage} from '../usage/cycleCounters.js';

export function addStatusRoutes(app, {database, coachModel}, guards) {
  app.get('/coach/usage', {onRequest: guards.subscriber}, async request => {
    const {start, end, allowance} = request.subscriber.cycle;
    const usage = await getCycleUsage(database, request.subscriber);
    return {
      // The grace period of a cut call can exceed the allowance.
      minutesUsed: Math.min(usage.callSeconds, allowance.callSeconds) / 60,
      minutesAllowance: allowance.callSeconds / 60,
      chatsUsed: usage.chatCount,
      chatsAllowance: allowance.chatCount,
      cycleStart: start.toISOString(),
      nextCycleStart: end.toISOString(),
      providerName: coachModel.providerName,
    };
  });

  app.get(
    '/health',
    {onRequest: guards.anonymous, logLevel: 'warn'},
    async () => {
      await database.query('SELECT 1');
      return {status: 'ok'};
    },
  );
}
