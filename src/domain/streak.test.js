import fc from 'fast-check';
import {getStreak} from './streak.js';

const buildMetDays = (...dates) =>
  dates.map(date => ({date, minutes: 10, goalMet: true}));
const getDate = dayOffset =>
  new Date(Date.UTC(2027, 0, 1 + dayOffset)).toISOString().slice(0, 10);

test.each([
  ['is 0 without activity', [], '2027-03-03', 0],
  [
    'includes today once it is met',
    ['2027-03-02', '2027-03-03'],
    '2027-03-03',
    2,
  ],
  ['survives an unmet today', ['2027-03-01', '2027-03-02'], '2027-03-03', 2],
  [
    'resets after an unmet yesterday',
    ['2027-03-01', '2027-03-02'],
    '2027-03-04',
    0,
  ],
  ['restarts at 1 after a gap', ['2027-03-01', '2027-03-03'], '2027-03-03', 1],
  [
    'crosses a daylight saving change',
    ['2027-03-13', '2027-03-14', '2027-03-15'],
    '2027-03-15',
    3,
  ],
  [
    'crosses a leap day',
    ['2028-02-28', '2028-02-29', '2028-03-01'],
    '2028-03-01',
    3,
  ],
  [
    'keeps a day met before westward travel',
    ['2027-03-02', '2027-03-03'],
    '2027-03-02',
    2,
  ],
])('the streak %s', (description, dates, todayDate, expectedStreak) => {
  expect(getStreak(buildMetDays(...dates), todayDate)).toBe(expectedStreak);
});

test('a day with minutes below the goal is a gap', () => {
  const activities = [
    ...buildMetDays('2027-03-01'),
    {date: '2027-03-02', minutes: 4, goalMet: false},
  ];

  expect(getStreak(activities, '2027-03-03')).toBe(0);
});

test('the streak is the length of the last run, in any record order', () => {
  const earlierOffsets = fc.uniqueArray(fc.integer({min: -400, max: -2}));
  fc.assert(
    fc.property(
      earlierOffsets,
      fc.integer({min: 1, max: 400}),
      (offsets, runLength) => {
        const runOffsets = Array.from(
          {length: runLength},
          (_, index) => index,
        ).reverse();
        const activities = buildMetDays(
          ...[...runOffsets, ...offsets].map(getDate),
        );
        expect(getStreak(activities, getDate(runLength - 1))).toBe(runLength);
      },
    ),
    {seed: 11},
  );
});
