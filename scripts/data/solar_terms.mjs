import {range} from 'es-toolkit/math/range';
import {SolarTerm} from 'tyme4ts';

// A birth in January 1900 or December 2100 needs a term of the adjacent year.
const FIRST_YEAR = 1899;
const LAST_YEAR = 2101;
const TERMS_PER_YEAR = 24;
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
const MINUTES_PER_DAY = 1440;
// tyme4ts returns Julian days in UTC+8.
const SOURCE_OFFSET_MINUTES = 480;

/** `index` runs from 0 (小寒) to 23 (冬至); tyme4ts starts at the previous 冬至. */
function calculateEpochMinutes(year, index) {
  const julianDay = SolarTerm.fromIndex(year, index + 1)
    .getJulianDay()
    .getDay();
  return Math.round(
    (julianDay - UNIX_EPOCH_JULIAN_DAY) * MINUTES_PER_DAY -
      SOURCE_OFFSET_MINUTES,
  );
}

/** Returns one row per year: its 24 term entries in minutes since 1970-01-01 UTC. */
export function buildSolarTerms() {
  return range(FIRST_YEAR, LAST_YEAR + 1).map(year => ({
    year,
    epochMinutes: range(TERMS_PER_YEAR).map(index =>
      calculateEpochMinutes(year, index),
    ),
  }));
}
