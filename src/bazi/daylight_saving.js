import {MS_PER_HOUR, toWallTime} from '../utils/dates';

export const DAYLIGHT_SAVING_MINUTES = 60;

/** Japan's clocks were at UTC+10 from 01:00 on `startDate` to 00:00 on `endDate`. */
export const DAYLIGHT_SAVING_PERIODS = [
  {startDate: '1948-05-02', endDate: '1948-09-12'},
  {startDate: '1949-04-03', endDate: '1949-09-11'},
  {startDate: '1950-05-07', endDate: '1950-09-10'},
  {startDate: '1951-05-06', endDate: '1951-09-09'},
];

// Each range includes the skipped hour at its start and the repeated hour at its end.
const CLOCK_RANGES = DAYLIGHT_SAVING_PERIODS.map(({startDate, endDate}) => ({
  start: toWallTime(startDate, '00:00'),
  end: toWallTime(endDate, '01:00'),
}));
const LAST_RANGE_END = CLOCK_RANGES[CLOCK_RANGES.length - 1].end;

/**
 * Classifies `clockTime`, a wall time read from a clock in Japan, as 'standard',
 * 'daylightSaving', 'skippedHour' or 'repeatedHour'. The last two count as UTC+9.
 */
export function classifyClockTime(clockTime) {
  const range =
    clockTime < LAST_RANGE_END &&
    CLOCK_RANGES.find(({start, end}) => clockTime >= start && clockTime < end);
  if (!range) {
    return 'standard';
  }
  if (clockTime < range.start + MS_PER_HOUR) {
    return 'skippedHour';
  }
  return clockTime < range.end - MS_PER_HOUR
    ? 'daylightSaving'
    : 'repeatedHour';
}
