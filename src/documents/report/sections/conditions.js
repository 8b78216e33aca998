import {formatSignedMinutes} from '../../../locales/formatters';
import {
  describeBoundaryNotices,
  describeCalculationMethod,
  describeDaylightSaving,
  describeSolarTime,
  describeSolarTimeLabel,
  describeTermEntry,
  describeTimeCorrection,
} from '../../../readings/chart_conditions';
import {buildNotice} from '../blocks';

function hasTimeCorrection({solarTime, calculationMethod}) {
  return solarTime !== null && calculationMethod.timeCorrection !== 'none';
}

function buildSolarTimeFact(t, chart) {
  if (!chart.solarTime) {
    return {label: t('basis.label.birthTime'), value: t('report.unknownTime')};
  }
  const time = describeSolarTime(t, chart);
  const offset = formatSignedMinutes(t, chart.solarTime.offsetMinutes);
  return {
    label: describeSolarTimeLabel(t, chart),
    value: hasTimeCorrection(chart)
      ? t('report.valueWithDetail', {value: time, detail: offset})
      : time,
  };
}

/** Returns the term entry, any daylight saving and the corrected time, each `{label, value}`. */
export function listTimeFacts(t, chart) {
  return [
    {
      label: t('board.termEntry'),
      value: t('report.valueWithDetail', {
        value: describeTermEntry(t, chart),
        detail: t('board.termDay', {dayCount: chart.termDayCount}),
      }),
    },
    chart.clockState === 'daylightSaving' && {
      label: t('board.daylightSaving.label'),
      value: describeDaylightSaving(t, chart),
    },
    buildSolarTimeFact(t, chart),
  ].filter(Boolean);
}

/** Returns the other inputs and the settings of the calculation, each `{label, value}`. */
export function listMethodFacts(t, chart, client) {
  return [
    {label: t('report.sex'), value: t(`clients.sex.${chart.sex}`)},
    ...describeCalculationMethod(t, chart.calculationMethod),
    hasTimeCorrection(chart) && {
      label: t('report.correction'),
      value: describeTimeCorrection(t, chart, client),
    },
  ].filter(Boolean);
}

/** The chart section states the conditions itself, and notes depend on no calculation. */
export function buildConditionBlocks({t, sections, client, chart}) {
  if (sections.includes('chart') || sections.every(id => id === 'notes')) {
    return [];
  }
  const facts = [
    ...listTimeFacts(t, chart),
    ...listMethodFacts(t, chart, client),
  ];
  return [
    {type: 'facts', facts},
    ...describeBoundaryNotices(t, chart).map(buildNotice),
  ];
}
