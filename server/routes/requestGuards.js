import {parseAuthorization} from '../../protocol/authorization.js';
import {ERROR_CODES} from '../../protocol/errorCodes.js';
import {CoachError} from '../CoachError.js';
import {getBillingCycle} from '../usage/billingCycle.js';

function createThrottle(app, options) {
  const countRequest = app.createRateLimit({
    timeWindow: '1 minute',
    ...options,
  });

  return async function throttleRequest(request, reply) {
    const {isExceeded, ttlInSeconds} = await countRequest(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new CoachError(
        ERROR_CODES.rateLimited,
        `More than ${options.max} requests in a minute; retry in ${ttlInSeconds} s.`,
      );
    }
  };
}

function getSubscriberKey(request) {
  return request.subscriber.key;
}

/** Returns the `onRequest` hooks for each kind of route. */
export function createRequestGuards(
  app,
  {purchaseVerifier, clock, rateLimits},
) {
  // The verifier returns one object for as long as it caches a proof.
  const purchaseCycles = new WeakMap();

  function getCurrentCycle(purchase) {
    const currentTime = clock.getTime();
    let cycle = purchaseCycles.get(purchase);
    if (!cycle || currentTime >= cycle.end.getTime()) {
      cycle = getBillingCycle(purchase, currentTime);
      purchaseCycles.set(purchase, cycle);
    }
    return cycle;
  }

  async function authenticateRequest(request) {
    const proof = parseAuthorization(request.headers.authorization);
    if (!proof) {
      throw new CoachError(
        ERROR_CODES.purchaseInvalid,
        'The Authorization header must be "Bearer <apple|google>:<token>".',
      );
    }
    const purchase = await purchaseVerifier.verifyPurchase(proof);
    if (purchase.tier !== 'proAI') {
      throw new CoachError(
        ERROR_CODES.tierInsufficient,
        `The coach requires tier proAI; the purchase has tier ${purchase.tier}.`,
      );
    }
    request.subscriber = {
      key: purchase.subscriberKey,
      cycle: getCurrentCycle(purchase),
    };
  }

  // The address throttle runs first, to bound what invalid proofs can cost.
  const anonymous = [createThrottle(app, {max: rateLimits.perAddress})];
  const subscriber = [
    ...anonymous,
    authenticateRequest,
    createThrottle(app, {
      max: rateLimits.perSubscriber,
      keyGenerator: getSubscriberKey,
    }),
  ];
  const report = [
    ...subscriber,
    createThrottle(app, {
      max: rateLimits.reportsPerSubscriber,
      keyGenerator: getSubscriberKey,
    }),
  ];
  return {anonymous, subscriber, report};
}
