// Describes how a chart was calculated. `t` is the i18next translator.
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {
  BOUNDARY_MARGIN_MINUTES,
  findBoundaryNotices,
} from '../bazi/boundary_notices';
import {
  CALCULATION_METHOD_OPTIONS,
  DEFAULT_CALCULATION_METHOD,
} from '../bazi/calculation_method';
import {
  formatJstInstant,
  formatPlaceName,
  formatSignedMinutes,
  joinParts,
} from '../locales/formatters';
import {toDateString, toJstWallTime, toTimeString} from '../utils/dates';

export function isDefaultMethod(calculationMethod) {
  return isEqual(calculationMethod, DEFAULT_CALCULATION_METHOD);
}

/** Says in a word whether any setting of `calculationMethod` differs from its default. */
export function describeMethodStatus(t, calculationMethod) {
  return t(
    isDefaultMethod(calculationMethod)
      ? 'method.status.default'
      : 'method.status.custom',
  );
}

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

/** Names the time that describeSolarTime returns: true solar, local mean or standard time. */
export function describeSolarTimeLabel(t, {calculationMethod}) {
  return t('board.solarTime.label', {
    context: calculationMethod.timeCorrection,
  });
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
export function describeTimeCorrection(t, chart, client) {
  const {solarTime, longitude} = chart;
  const {timeCorrection} = chart.calculationMethod;
  if (timeCorrection === 'none') {
    return t('board.solarTime.uncorrected');
  }
  return joinParts(t, [
    t('board.solarTime.longitude', {
      place: formatPlaceName(
        t,
        client.municipalityCode ?? client.prefectureCode,
      ),
      longitude: longitude.toFixed(2),
      minutes: formatSignedMinutes(t, solarTime.longitudeMinutes, 1),
    }),
    timeCorrection === 'trueSolar' &&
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
