import {addMonths, getCalendarWeeks} from './goalCalendar.js';

test('weeks start on Monday', () => {
  const [firstWeek] = getCalendarWeeks('2027-01');

  expect(firstWeek.map(day => day?.dayOfMonth ?? 0)).toEqual([
    0, 0, 0, 0, 1, 2, 3,
  ]);
});

test.each([
  ['2027-02', 4, 28],
  ['2028-02', 5, 29],
  ['2027-05', 6, 31],
])('%s has %i weeks and %i days', (month, weekCount, dayCount) => {
  const weeks = getCalendarWeeks(month);

  expect([weeks.length, weeks.flat().filter(Boolean).length]).toEqual([
    weekCount,
    dayCount,
  ]);
});

test('a day is met, partial or none', () => {
  const [firstWeek] = getCalendarWeeks('2027-03', {
    '2027-03-01': {minutes: 10, goalMet: true},
    '2027-03-02': {minutes: 3, goalMet: false},
  });

  expect(firstWeek.slice(0, 3).map(day => day.status)).toEqual([
    'met',
    'partial',
    'none',
  ]);
});

test('the month before January is December', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
