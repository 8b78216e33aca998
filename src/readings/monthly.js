import {orderBy} from 'es-toolkit/array/orderBy';
import {buildPeriodPillar} from '../bazi/period_pillar';
import {getTermPillars} from '../bazi/pillars';
import {getTermEntry} from '../bazi/solar_terms';
import {BASE_SCORE, scorePeriod} from './period_scores';

export const BEST_MONTH_AXES = ['work', 'money', 'love'];

const MONTH_COUNT = 12;

function classifyScore(score) {
  if (score === BASE_SCORE) {
    return 'medium';
  }
  return score > BASE_SCORE ? 'high' : 'low';
}

function selectAdviceKey({stemTenGod, isVoid}, scores, earlierMonths) {
  if (isVoid) {
    return `monthly.voidAdvice.${stemTenGod}`;
  }
  const adviceKey = `monthly.advice.${stemTenGod}.${classifyScore(scores.overall.score)}`;
  // Stems repeat after ten months, so the last two months can match the first two.
  return earlierMonths.some(month => month.adviceKey === adviceKey)
    ? `monthly.alternativeAdvice.${stemTenGod}`
    : adviceKey;
}

/**
 * Returns the readings of `chart` for the 12 term months that start with `firstTermEntry`, each
 * `{termEntry, pillar, scores, adviceKey}`.
 */
export function buildMonthlyReadings(chart, firstTermEntry) {
  const months = [];
  for (let monthOffset = 0; monthOffset < MONTH_COUNT; monthOffset++) {
    const termEntry = getTermEntry(firstTermEntry.monthNumber + monthOffset);
    const pillar = buildPeriodPillar(chart, getTermPillars(termEntry).month);
    const scores = scorePeriod(chart, pillar);
    const adviceKey = selectAdviceKey(pillar, scores, months);
    months.push({termEntry, pillar, scores, adviceKey});
  }
  return months;
}

/** Returns the best of `months` for `axis`. Ties go to the higher overall score, then the earlier month. */
export function findBestMonth(months, axis) {
  return orderBy(
    months,
    [
      month => month.scores[axis].score,
      month => month.scores.overall.score,
      month => month.termEntry.monthNumber,
    ],
    ['desc', 'desc', 'asc'],
  )[0];
}
