import {createPurchaseVerifier} from '../../../server/purchases/createPurchaseVerifier.js';
import {CoachClient} from './CoachClient.js';
import {ManualClock} from './ManualClock.js';
import {startMockAppStore} from './mockAppStore.js';
import {startInstance} from './testInstances.js';

/** Starts an instance with the production verifier, which trusts `signer`. */
export async function startAppleInstance(context, databaseUrl, signer) {
  const {appleStore, state, close} = await startMockAppStore(signer);
  context.after(close);
  const clock = new ManualClock();
  const instance = await startInstance(context, databaseUrl, {
    clock,
    purchaseVerifier: createPurchaseVerifier({
      stores: {apple: appleStore},
      subscriberKeySecret: 'test-secret',
      clock,
    }),
  });
  const createClient = token =>
    new CoachClient(instance.url, {proof: {store: 'apple', token}});
  return {
    ...instance,
    state,
    createClient,
    client: createClient(await signer.signTransaction()),
  };
}
