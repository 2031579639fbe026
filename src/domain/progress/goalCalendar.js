import dayjs from 'dayjs';

const DAYS_PER_WEEK = 7;

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (date.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

function getDayStatus(activity) {
  if (activity?.goalMet) {
    return 'met';
  }
  return activity?.minutes > 0 ? 'partial' : 'none';
}

/** Returns the YYYY-MM month that is monthCount months after month. */
export function addMonths(month, monthCount) {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/**
 * Returns the weeks of month from Monday to Sunday. A cell is
 * {date, dayOfMonth, minutes, status}, or null outside the month.
 */
export function getCalendarWeeks(month, activitiesByDate = {}) {
  const firstDay = dayjs(`${month}-01`);
  const dayCount = firstDay.daysInMonth();
  const leadingCellCount = getWeekdayIndex(firstDay.toDate());

  function getCell(cellIndex) {
    const dayOfMonth = cellIndex - leadingCellCount + 1;
    if (dayOfMonth < 1 || dayOfMonth > dayCount) {
      return null;
    }
    const date = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
    const activity = activitiesByDate[date];
    const minutes = activity?.minutes ?? 0;
    return {date, dayOfMonth, minutes, status: getDayStatus(activity)};
  }

  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, weekdayIndex) =>
      getCell(weekIndex * DAYS_PER_WEEK + weekdayIndex),
    ),
  );
}
