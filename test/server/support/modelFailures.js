import {createModelError} from '../../../server/models/modelRequests.js';

/** Makes a model's method fail as it does during a provider outage. Returns its mock. */
export function failModelMethod(context, model, methodName) {
  return context.mock.method(model, methodName, async () => {
    throw createModelError('/mock', 'returned status 500');
  }).mock;
}
