import {loadStore} from '../../../test/loadStore.js';

const buildSample = (id, day) => ({
  id,
  wordId: 'finance-a1-1.budget',
  legibility: 1,
  method: 'pencil',
  at: new Date(2027, 2, day, 9).toISOString(),
});

async function mergePeriods(handwritingByPeriod) {
  jest.useFakeTimers({now: new Date(2027, 2, 3, 9)});
  const store = await loadStore();
  store.setState({handwritingByPeriod});
  store.getState().mergePastHandwriting();
  return store.getState().handwritingByPeriod;
}

const [firstSample, secondSample, todaySample] = [1, 2, 3].map(day =>
  buildSample(`sample-${day}`, day),
);

test('past dates move into their month, and today stays apart', async () => {
  const periods = await mergePeriods({
    '2027-03': [firstSample],
    '2027-03-02': [secondSample],
    '2027-03-03': [todaySample],
  });

  expect(periods).toEqual({
    '2027-03': [firstSample, secondSample],
    '2027-03-03': [todaySample],
  });
});

test('an interrupted merge leaves no sample twice', async () => {
  const periods = await mergePeriods({
    '2027-03': [firstSample],
    '2027-03-01': [firstSample],
  });

  expect(periods).toEqual({'2027-03': [firstSample]});
});
