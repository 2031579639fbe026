import dayjs from 'dayjs';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the YYYY-MM-DD date of time in the device's time zone. */
export function getLocalDate(time) {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Returns the YYYY-MM month of a YYYY-MM-DD date. */
export function getMonthKey(date) {
  return date.slice(0, 7);
}

/** Numbers calendar dates consecutively, independent of time zone and daylight saving. */
export function getDayNumber(date) {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}
