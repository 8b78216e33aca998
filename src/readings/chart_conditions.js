// Describes how a chart was calculated. `t` is the i18next translator.
import {
  BOUNDARY_MARGIN_MINUTES,
  findBoundaryNotices,
} from '../bazi/boundary_notices';
import {CALCULATION_METHOD_OPTIONS} from '../bazi/calculation_method';
import {
  formatJstInstant,
  formatPlaceName,
  formatSignedMinutes,
  joinParts,
} from '../locales/formatters';
import {toDateString, toJstWallTime, toTimeString} from '../utils/dates';

/** Returns `{label, value}` for each setting of `calculationMethod`. */
export function describeCalculationMethod(t, calculationMethod) {
  return Object.keys(CALCULATION_METHOD_OPTIONS).map(setting => ({
    label: t(`method.settings.${setting}.label`),
    value: t(`method.settings.${setting}.${calculationMethod[setting]}.name`),
  }));
}

/** Returns the term entry in force at birth, such as 立夏 5月5日 16:02. */
export function describeTermEntry(t, {termEntry}) {
  return `${t(`terms.solarTerm.${termEntry.index}`)} ${formatJstInstant(t, termEntry.instantUtc, 'monthDayTime')}`;
}

/** Returns the corrected time, and says so when it falls on another date than the birth date. */
export function describeSolarTime(t, {solarTime, birthDate}) {
  const date = toDateString(solarTime.wallTime);
  const time = toTimeString(solarTime.wallTime);
  if (date === birthDate) {
    return time;
  }
  return t(
    date < birthDate
      ? 'board.solarTime.previousDay'
      : 'board.solarTime.nextDay',
    {time},
  );
}

/** Returns the parts of the time correction for the birthplace of `client`. */
export function describeTimeCorrection(t, {solarTime, longitude}, client) {
  return joinParts(t, [
    t('board.solarTime.longitude', {
      place: formatPlaceName(
        t,
        client.municipalityCode ?? client.prefectureCode,
      ),
      longitude: longitude.toFixed(2),
      minutes: formatSignedMinutes(t, solarTime.longitudeMinutes, 1),
    }),
    t('board.solarTime.equationOfTime', {
      minutes: formatSignedMinutes(t, solarTime.equationOfTimeMinutes, 1),
    }),
  ]);
}

export function describeDaylightSaving(t, {birthTime, birthInstantUtc}) {
  return t('board.daylightSaving.detail', {
    clockTime: birthTime,
    standardTime: toTimeString(toJstWallTime(birthInstantUtc)),
  });
}

/** Returns one message for each boundary notice of `chart`. */
export function describeBoundaryNotices(t, chart) {
  return findBoundaryNotices(chart).map(({type, termEntry, otherPillars}) =>
    t(`board.notices.${type}`, {
      marginMinutes: BOUNDARY_MARGIN_MINUTES,
      term: termEntry && t(`terms.solarTerm.${termEntry.index}`),
      time: termEntry && toTimeString(toJstWallTime(termEntry.instantUtc)),
      pillars: joinParts(
        t,
        Object.entries(otherPillars).map(
          ([position, {stem, branch}]) =>
            `${t(`terms.position.${position}`)} ${stem}${branch}`,
        ),
      ),
    }),
  );
}
