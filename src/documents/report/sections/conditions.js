import {formatSignedMinutes} from '../../../locales/formatters';
import {
  describeBoundaryNotices,
  describeCalculationMethod,
  describeDaylightSaving,
  describeSolarTime,
  describeTermEntry,
  describeTimeCorrection,
} from '../../../readings/chart_conditions';
import {buildNotice} from '../blocks';

function buildSolarTimeFact(t, chart) {
  if (!chart.solarTime) {
    return {label: t('basis.label.birthTime'), value: t('report.unknownTime')};
  }
  return {
    label: t('board.solarTime.label'),
    value: t('report.valueWithDetail', {
      value: describeSolarTime(t, chart),
      detail: formatSignedMinutes(t, chart.solarTime.offsetMinutes),
    }),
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

export function buildConditionBlocks({t, sections, client, chart}) {
  const hasCalculatedSection = sections.some(id => id !== 'notes');
  if (!hasCalculatedSection) {
    return [];
  }
  const facts = [
    {label: t('report.sex'), value: t(`clients.sex.${chart.sex}`)},
    ...listTimeFacts(t, chart),
    chart.solarTime && {
      label: t('report.correction'),
      value: describeTimeCorrection(t, chart, client),
    },
    ...describeCalculationMethod(t, chart.calculationMethod),
  ].filter(Boolean);
  // The chart section prints the notices beside the pillars that they concern.
  const notices = sections.includes('chart')
    ? []
    : describeBoundaryNotices(t, chart);
  return [{type: 'facts', facts}, ...notices.map(buildNotice)];
}
