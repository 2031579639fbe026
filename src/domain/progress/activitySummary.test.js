import dayjs from 'dayjs';
import fc from 'fast-check';
import {groupByMonth} from '../../../test/groupByMonth.js';
import {getLocalDate} from '../localDate.js';
import {getStreak} from '../streak.js';
import {summarizeActivity} from './activitySummary.js';

const buildActivity = (date, goalMet = true) => ({date, minutes: 25, goalMet});

test('no activity gives zeros', () => {
  expect(summarizeActivity({})).toEqual({longestStreak: 0, hourCount: 0});
});

test('a streak continues across a year boundary', () => {
  const activities = ['2027-01-01', '2026-12-31', '2026-12-30'].map(date =>
    buildActivity(date),
  );

  expect(summarizeActivity(groupByMonth(activities)).longestStreak).toBe(3);
});

test('hours are rounded down and include days with an unmet goal', () => {
  const activities = [
    '2027-01-01',
    '2027-02-01',
    '2027-03-01',
    '2027-03-02',
  ].map(date => buildActivity(date, false));

  expect(summarizeActivity(groupByMonth(activities)).hourCount).toBe(1);
});

test('the longest streak is the maximum of getStreak over all dates', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(6), {maxLength: 100, size: 'max'}), values => {
      const activities = values.map((value, index) =>
        buildActivity(
          getLocalDate(dayjs('2028-02-10').add(index, 'day')),
          value > 0,
        ),
      );
      const streaks = activities.map(({date}) => getStreak(activities, date));

      expect(summarizeActivity(groupByMonth(activities)).longestStreak).toBe(
        Math.max(0, ...streaks),
      );
    }),
    {seed: 6},
  );
});
