import dayjs from 'dayjs';
import fc from 'fast-check';
import {groupByMonth} from '../../../test/groupByMonth.js';
import {getLocalDate} from '../../domain/localDate.js';
import {getStreak} from '../../domain/streak.js';
import {getStreakActivities} from './activitySlice.js';

const DAY_COUNT = 150;

const getDate = dayIndex =>
  getLocalDate(dayjs('2026-11-01').add(dayIndex, 'day'));

function buildActivities(unmetDayIndexes) {
  return Array.from({length: DAY_COUNT}, (_, dayIndex) => ({
    date: getDate(dayIndex),
    minutes: 1,
    goalMet: !unmetDayIndexes.includes(dayIndex),
  }));
}

test('the selected activities give the same streak as the whole history', () => {
  // The first days of the months are where the selection stops.
  const dayIndexes = fc.oneof(
    fc.nat(DAY_COUNT),
    fc.constantFrom(0, 30, 61, 92, 120),
  );
  fc.assert(
    fc.property(
      fc.array(dayIndexes, {maxLength: 4}),
      dayIndexes,
      (unmetDayIndexes, todayIndex) => {
        const activities = buildActivities(unmetDayIndexes);
        const todayDate = getDate(todayIndex);

        const selectedActivities = getStreakActivities(
          groupByMonth(activities),
          todayDate,
        );

        expect(getStreak(selectedActivities, todayDate)).toBe(
          getStreak(activities, todayDate),
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test('months before one that starts without a met goal are left out', () => {
  const activityByMonth = groupByMonth(buildActivities([61]));

  const [firstActivity] = getStreakActivities(activityByMonth, '2027-03-15');

  expect(firstActivity.date).toBe('2027-01-01');
});
