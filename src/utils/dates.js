// A `date` is 'YYYY-MM-DD' and a `time` is 'HH:mm'. An `instantUtc` is milliseconds since
// the epoch. A `wallTime` is a clock reading, encoded as the instant that reads so in UTC.
// Nothing in this file depends on the device's time zone.

export const MS_PER_MINUTE = 60000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MONTHS_PER_YEAR = 12;
export const JST_OFFSET_MS = 9 * MS_PER_HOUR;

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2100-12-31';

const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

export function toWallTime(date, time = '00:00') {
  return Date.parse(`${date}T${time}:00Z`);
}

export function toDateString(wallTime) {
  return new Date(wallTime).toISOString().slice(0, 10);
}

export function toTimeString(wallTime) {
  return new Date(wallTime).toISOString().slice(11, 16);
}

/** Returns the number of days from 1970-01-01 to the date of `wallTime`. */
export function toEpochDay(wallTime) {
  return Math.floor(wallTime / MS_PER_DAY);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function parseEpochDay(date) {
  return toEpochDay(toWallTime(date));
}

/** Returns the UTC+9 clock reading at `instantUtc`. */
export function toJstWallTime(instantUtc) {
  return instantUtc + JST_OFFSET_MS;
}

/** Returns whether `text` is 'YYYY-MM-DD' and exists in the Gregorian calendar. */
export function isCalendarDate(text) {
  // Engines either reject 30 February or roll it over into March.
  return (
    DATE_PATTERN.test(text) &&
    new Date(toWallTime(text)).getUTCDate() === Number(text.slice(8))
  );
}

export function isSupportedDate(date) {
  return date >= MIN_DATE && date <= MAX_DATE;
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}

/** Returns the completed years from `birthDate` to `today`, or null for a future birth. */
export function calculateAge(birthDate, today) {
  if (birthDate > today) {
    return null;
  }
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return getYear(today) - getYear(birthDate) - (isBeforeBirthday ? 1 : 0);
}
