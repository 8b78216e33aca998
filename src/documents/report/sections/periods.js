import {calculateLuck} from '../../../bazi/luck';
import {formatJstInstant} from '../../../locales/formatters';
import {buildLuckReadings} from '../../../readings/luck_periods';
import {
  BEST_MONTH_AXES,
  buildMonthlyReadings,
  findBestMonth,
} from '../../../readings/monthly';
import {
  BASE_SCORE,
  MAX_SCORE,
  MIN_SCORE,
  SCORE_AXES,
} from '../../../readings/period_scores';
import {
  describeAgeRange,
  describeLuckStart,
  describeMonthStart,
  describePassages,
} from '../../../readings/period_text';
import {buildEntry, buildPillarTiles} from '../blocks';

function buildLuckEntry(t, reading) {
  const {number, pillar, isCurrent, headlineKey} = reading;
  const terms =
    number === 0
      ? [t('luck.beforeStart.label')]
      : [
          t(`terms.tenGod.${pillar.stemTenGod}`),
          t('luck.lifeStageLabel', {
            lifeStage: t(`terms.lifeStage.${pillar.lifeStage}`),
          }),
        ];
  return buildEntry({
    label: describeAgeRange(t, reading),
    tiles: buildPillarTiles(t, pillar),
    headline: t(headlineKey),
    badge: isCurrent ? t('luck.current') : null,
    tags: [...terms, pillar.isVoid && t('terms.void')],
    text: describePassages(t, reading),
  });
}

export function buildLuckBlocks({t, today, chart}) {
  const readings = buildLuckReadings(chart, today);
  const overview = {
    type: 'luckOverview',
    periods: readings
      .filter(({number}) => number > 0)
      .map(({startAge, pillar, isCurrent}) => ({
        label: t('report.startAge', {age: startAge}),
        tiles: buildPillarTiles(t, pillar),
        tenGod: t(`terms.tenGod.${pillar.stemTenGod}`),
        isCurrent,
      })),
    start: describeLuckStart(t, calculateLuck(chart)),
    note: t('luck.changeNote'),
  };
  return [overview, ...readings.map(reading => buildLuckEntry(t, reading))];
}

function buildMonth(t, {termEntry, pillar, scores, adviceKey}) {
  return {
    type: 'month',
    year: formatJstInstant(t, termEntry.instantUtc, 'year'),
    start: describeMonthStart(t, termEntry),
    term: t(`terms.solarTerm.${termEntry.index}`),
    tiles: buildPillarTiles(t, pillar),
    tenGod: t(`terms.tenGod.${pillar.stemTenGod}`),
    voidLabel: pillar.isVoid ? t('terms.void') : null,
    scores: SCORE_AXES.map(axis => ({
      label: t(`scores.axes.${axis}`),
      score: scores[axis].score,
      maxScore: MAX_SCORE,
    })),
    advice: t(adviceKey),
  };
}

function buildBestMonth(t, months, axis) {
  const {termEntry} = findBestMonth(months, axis);
  return {
    label: t(`monthly.best.${axis}`),
    value: t('monthly.start', {
      date: formatJstInstant(t, termEntry.instantUtc, 'date'),
    }),
  };
}

export function buildMonthlyBlocks({t, termEntry, chart}) {
  const months = buildMonthlyReadings(chart, termEntry);
  const bestMonths = {
    type: 'bestMonths',
    facts: BEST_MONTH_AXES.map(axis => buildBestMonth(t, months, axis)),
    note: t('report.monthlyNote', {
      baseScore: BASE_SCORE,
      minScore: MIN_SCORE,
      maxScore: MAX_SCORE,
    }),
  };
  return [bestMonths, ...months.map(month => buildMonth(t, month))];
}
