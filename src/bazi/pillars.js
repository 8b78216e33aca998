import {MS_PER_HOUR, toEpochDay} from '../utils/dates';
import {floorMod} from '../utils/math';
import {getCyclePillar} from './cycle';
import {getSolarYear} from './solar_terms';

// 1984 was a 甲子 year, and the term month that opened in December 1983 was a 甲子 month.
const REFERENCE_YEAR = 1984;
const REFERENCE_MONTH_NUMBER = 1983 * 12 + 11;
// 1970-01-01 was a 辛巳 day.
const EPOCH_DAY_CYCLE_INDEX = 17;
const LATE_RAT_HOUR = 23;

/** Returns the pillar of `solarYear`, which starts at 立春. */
export function getYearPillar(solarYear) {
  return getCyclePillar(solarYear - REFERENCE_YEAR);
}

/** Returns the `year` and `month` pillars of the term month that `termEntry` opens. */
export function getTermPillars(termEntry) {
  return {
    year: getYearPillar(getSolarYear(termEntry)),
    month: getCyclePillar(termEntry.monthNumber - REFERENCE_MONTH_NUMBER),
  };
}

/** Returns the pillar of the day `epochDay` days after 1970-01-01. */
export function getDayPillar(epochDay) {
  return getCyclePillar(EPOCH_DAY_CYCLE_INDEX + epochDay);
}

/** Returns the `day` and `hour` pillars at `wallTime`. `lateRatHour` decides 23:00 to 23:59. */
export function getTimePillars(wallTime, lateRatHour) {
  const epochDay = toEpochDay(wallTime);
  const hour = floorMod(Math.floor(wallTime / MS_PER_HOUR), 24);
  const isLate = hour === LATE_RAT_HOUR;
  const pillarDay =
    isLate && lateRatHour === 'nextDay' ? epochDay + 1 : epochDay;
  const hourStemDay =
    isLate && lateRatHour !== 'sameDayStem' ? epochDay + 1 : epochDay;
  const branchIndex = Math.ceil(hour / 2) % 12;
  return {
    day: getDayPillar(pillarDay),
    // Hour pillars advance twelve a day, starting with 甲子 on a 甲子 day.
    hour: getCyclePillar(
      (EPOCH_DAY_CYCLE_INDEX + hourStemDay) * 12 + branchIndex,
    ),
  };
}
