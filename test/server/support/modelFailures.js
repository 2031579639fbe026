import {createModelError} from '../../../server/models/modelRequests.js';

export function createProviderError() {
  return createModelError('/mock', 'returned status 500');
}

/** Makes a model's method fail as it does during a provider outage. Returns its mock. */
export function failModelMethod(context, model, methodName) {
  return context.mock.method(model, methodName, async () => {
    throw createProviderError();
  }).mock;
}
