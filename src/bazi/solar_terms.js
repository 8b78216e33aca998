import solarTerms from '../data/solar_terms.json';
import {MONTHS_PER_YEAR, MS_PER_MINUTE} from '../utils/dates';

const FIRST_YEAR = solarTerms[0].year;
const LAST_YEAR = FIRST_YEAR + solarTerms.length - 1;

/**
 * Returns the entry of the month-opening term (節) in the calendar month `monthNumber`, which is
 * year × 12 + the zero-based month. Its `index` counts all 24 terms from 小寒, so it is even.
 */
export function getTermEntry(monthNumber) {
  const year = Math.floor(monthNumber / MONTHS_PER_YEAR);
  if (!(year >= FIRST_YEAR && year <= LAST_YEAR)) {
    throw new RangeError(
      `monthNumber must be in the years ${FIRST_YEAR} to ${LAST_YEAR}`,
    );
  }
  const index = (monthNumber % MONTHS_PER_YEAR) * 2;
  const instantUtc =
    solarTerms[year - FIRST_YEAR].epochMinutes[index] * MS_PER_MINUTE;
  return {monthNumber, year, index, instantUtc};
}

/** Returns the entry that opened the term month in force at `instantUtc`. */
export function findTermEntry(instantUtc) {
  // Every calendar month holds exactly one month-opening term, between its 3rd and 9th day.
  const date = new Date(instantUtc);
  const entry = getTermEntry(
    date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth(),
  );
  return instantUtc >= entry.instantUtc
    ? entry
    : getTermEntry(entry.monthNumber - 1);
}

/** Returns the year, starting at 立春, that contains the term month opened by `termEntry`. */
export function getSolarYear(termEntry) {
  return termEntry.index === 0 ? termEntry.year - 1 : termEntry.year;
}
