import fc from 'fast-check';
import {addMinutes, getActiveMinutes} from './minutes.js';

const getTime = (day, hour, minute, second = 0) =>
  new Date(2027, 2, day, hour, minute, second).getTime();

test('counting stops 60 seconds after the last input', () => {
  const startTime = getTime(1, 9, 0);

  const intervals = getActiveMinutes({
    startTime,
    endTime: getTime(1, 9, 30),
    lastInputTime: startTime,
  });

  expect(intervals).toEqual([{date: '2027-03-01', minutes: 1}]);
});

test('an interval splits at local midnight', () => {
  const intervals = getActiveMinutes({
    startTime: getTime(1, 23, 59, 30),
    endTime: getTime(2, 0, 0, 15),
    lastInputTime: getTime(2, 0, 0),
  });

  expect(intervals).toEqual([
    {date: '2027-03-01', minutes: 0.5},
    {date: '2027-03-02', minutes: 0.25},
  ]);
});

test('a clock that was set back adds no minutes', () => {
  const startTime = getTime(2, 9, 0);

  expect(
    getActiveMinutes({
      startTime,
      endTime: getTime(1, 9, 0),
      lastInputTime: startTime,
    }),
  ).toEqual([]);
});

test('the split intervals add up to the active time', () => {
  fc.assert(
    fc.property(
      fc.nat(400 * 86400000),
      fc.nat(3 * 86400000),
      (offsetMs, durationMs) => {
        const startTime = getTime(1, 0, 0) + offsetMs;
        const endTime = startTime + durationMs;
        const intervals = getActiveMinutes({
          startTime,
          endTime,
          lastInputTime: endTime,
        });
        expect(
          intervals.reduce((sum, {minutes}) => sum + minutes, 0),
        ).toBeCloseTo(durationMs / 60000);
      },
    ),
    {seed: 5},
  );
});

test('thirty intervals of ten seconds meet a five-minute goal', () => {
  const intervals = Array(30).fill({date: '2027-03-01', minutes: 1 / 6});

  const activity = intervals.reduce(
    (total, interval) => addMinutes(total, interval, 5),
    undefined,
  );

  expect(activity.goalMet).toBe(true);
});

test('a met goal stays met when the goal is raised', () => {
  const activity = {date: '2027-03-01', minutes: 6, goalMet: true};

  expect(
    addMinutes(activity, {date: '2027-03-01', minutes: 1}, 20).goalMet,
  ).toBe(true);
});
