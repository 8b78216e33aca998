import {
  MS_PER_HOUR,
  MS_PER_MINUTE,
  toEpochDay,
  toJstWallTime,
} from '../utils/dates';
import {getTermPillars, getTimePillars} from './pillars';
import {getTermEntry} from './solar_terms';

export const BOUNDARY_MARGIN_MINUTES = 2;
const BOUNDARY_MARGIN_MS = BOUNDARY_MARGIN_MINUTES * MS_PER_MINUTE;

function findTermNotice({
  birthInstantUtc,
  solarTime,
  termEntry,
  nextTermEntry,
}) {
  const isAfterEntry =
    birthInstantUtc - termEntry.instantUtc <
    nextTermEntry.instantUtc - birthInstantUtc;
  const nearestEntry = isAfterEntry ? termEntry : nextTermEntry;
  const isUncertain = solarTime
    ? Math.abs(nearestEntry.instantUtc - birthInstantUtc) <= BOUNDARY_MARGIN_MS
    : toEpochDay(toJstWallTime(nearestEntry.instantUtc)) ===
      toEpochDay(toJstWallTime(birthInstantUtc));
  if (!isUncertain) {
    return null;
  }
  const otherEntry = isAfterEntry
    ? getTermEntry(termEntry.monthNumber - 1)
    : nextTermEntry;
  return {
    type: solarTime ? 'nearTermEntry' : 'unknownTimeOnTermDate',
    termEntry: nearestEntry,
    otherPillars: getTermPillars(otherEntry),
  };
}

function findTimeNotice({solarTime, pillars, calculationMethod}) {
  if (!solarTime) {
    return null;
  }
  const {wallTime} = solarTime;
  const nearestHour = Math.round(wallTime / MS_PER_HOUR) * MS_PER_HOUR;
  if (Math.abs(wallTime - nearestHour) > BOUNDARY_MARGIN_MS) {
    return null;
  }
  const otherWallTime =
    wallTime < nearestHour ? nearestHour : nearestHour - MS_PER_MINUTE;
  const otherPillars = getTimePillars(
    otherWallTime,
    calculationMethod.lateRatHour,
  );
  if (otherPillars.day.branch !== pillars.day.branch) {
    return {type: 'nearDayChange', otherPillars};
  }
  if (otherPillars.hour.branch !== pillars.hour.branch) {
    return {type: 'nearHourChange', otherPillars: {hour: otherPillars.hour}};
  }
  return null;
}

function findClockNotice({clockState}) {
  const isAmbiguous =
    clockState === 'skippedHour' || clockState === 'repeatedHour';
  return isAmbiguous ? {type: clockState, otherPillars: {}} : null;
}

/**
 * Returns a notice for each boundary that a small error in the birth time of `chart` could
 * cross. Each is `{type, otherPillars}`, plus `termEntry` for a term boundary.
 */
export function findBoundaryNotices(chart) {
  return [
    findTermNotice(chart),
    findTimeNotice(chart),
    findClockNotice(chart),
  ].filter(Boolean);
}
