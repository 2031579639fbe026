import {getWeeklyLegibility} from './weeklyLegibility.js';

function buildSample(localTime, legibility, method = 'pencil') {
  return {at: new Date(localTime).toISOString(), legibility, method};
}

test('no samples give no weeks', () => {
  expect(getWeeklyLegibility({}, 6).weeks).toEqual([]);
});

test('a week runs from the local Monday to Sunday', () => {
  const samples = [
    buildSample('2027-03-08T00:00', 1),
    buildSample('2027-03-14T23:59', 0.5),
    buildSample('2027-03-15T00:00', 0.2),
  ];

  expect(getWeeklyLegibility({'2027-03': samples}, 6).weeks).toEqual([
    {startDate: '2027-03-08', legibility: 0.75},
    {startDate: '2027-03-15', legibility: 0.2},
  ]);
});

test('the oldest week shown includes its samples of the previous month', () => {
  const handwritingByPeriod = {
    '2027-04': [buildSample('2027-04-01T12:00', 1)],
    '2027-03': [
      buildSample('2027-03-02T12:00', 0.1),
      buildSample('2027-03-30T12:00', 0.5),
    ],
  };

  expect(getWeeklyLegibility(handwritingByPeriod, 1).weeks).toEqual([
    {startDate: '2027-03-29', legibility: 0.75},
  ]);
});

test('typed samples are ignored once there is a pencil sample', () => {
  const handwritingByPeriod = {
    '2027-02': [buildSample('2027-02-01T12:00', 0.5)],
    '2027-03': [buildSample('2027-03-01T12:00', 1, 'typed')],
  };

  expect(getWeeklyLegibility(handwritingByPeriod, 6)).toEqual({
    method: 'pencil',
    weeks: [{startDate: '2027-02-01', legibility: 0.5}],
  });
});

test('typed samples are charted when there is no pencil sample', () => {
  const samples = [buildSample('2027-03-01T12:00', 0.8, 'typed')];

  expect(getWeeklyLegibility({'2027-03': samples}, 6)).toEqual({
    method: 'typed',
    weeks: [{startDate: '2027-03-01', legibility: 0.8}],
  });
});
