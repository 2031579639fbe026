import {createFakeStorage} from '../../../test/fakes/FakeStorage.js';
import {loadStore} from '../../../test/loadStore.js';
import {NO_SUBSCRIPTION} from '../../domain/entitlement.js';

const PRO_AI_RESULT = {
  ...NO_SUBSCRIPTION,
  tier: 'proAI',
  period: 'month',
  proof: {store: 'apple', token: 'secret-token'},
};
const USAGE = {
  minutesUsed: 12.5,
  minutesAllowance: 60,
  chatsUsed: 3,
  chatsAllowance: 40,
  cycleStart: '2027-03-01T00:00:00.000Z',
  nextCycleStart: '2027-04-01T00:00:00.000Z',
  providerName: 'Example AI',
};

let storage;
let getState;

/** Starts a check; the returned function resolves it and awaits its end. */
function startCheck() {
  let resolveQuery;
  const check = getState().checkEntitlement({
    getEntitlement: () => new Promise(resolve => (resolveQuery = resolve)),
  });
  return storeResult => {
    resolveQuery(storeResult);
    return check;
  };
}

beforeEach(async () => {
  storage = createFakeStorage();
  ({getState} = await loadStore(storage));
});

test('a late result does not overwrite that of a newer check', async () => {
  const resolveOlderCheck = startCheck();
  await startCheck()(PRO_AI_RESULT);

  await resolveOlderCheck(NO_SUBSCRIPTION);

  expect(getState().entitlement.tier).toBe('proAI');
});

test('a check in flight does not overwrite a purchase', async () => {
  const resolveCheck = startCheck();
  getState().applyStoreResult(PRO_AI_RESULT);

  await resolveCheck(NO_SUBSCRIPTION);

  expect(getState().entitlement.tier).toBe('proAI');
});

describe('with a cached plan', () => {
  beforeEach(() => getState().applyStoreResult(PRO_AI_RESULT));

  test('the proof is not stored', async () => {
    await getState().flushWrites();

    expect([...storage.values.values()].join()).not.toContain('secret-token');
  });

  test('coach usage survives a re-check and a restart', async () => {
    getState().applyCoachUsage(USAGE);
    await startCheck()(PRO_AI_RESULT);
    await getState().flushWrites();

    const restartedStore = await loadStore(storage);

    expect(restartedStore.getState().entitlement).toMatchObject(USAGE);
  });

  test('a usage update changes only its valid usage keys', () => {
    getState().applyCoachUsage(USAGE);
    const previousEntitlement = getState().entitlement;

    getState().applyCoachUsage({
      chatsUsed: 4,
      minutesUsed: -1,
      providerName: undefined,
      checkedAt: '2030-01-01T00:00:00.000Z',
    });

    expect(getState().entitlement).toEqual({
      ...previousEntitlement,
      chatsUsed: 4,
    });
  });
});
