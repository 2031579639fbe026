import {getDayNumber} from '../../domain/localDate.js';

/** Returns "tomorrow" or "in 3 days" for a dueDate after todayDate. */
export function formatDueDate(dueDate, todayDate) {
  const dayCount = getDayNumber(dueDate) - getDayNumber(todayDate);
  return dayCount <= 1 ? 'tomorrow' : `in ${dayCount} days`;
}
