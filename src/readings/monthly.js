import {orderBy} from 'es-toolkit/array/orderBy';
import {range} from 'es-toolkit/math/range';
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

/**
 * Returns the readings of `chart` for the 12 term months that start with `firstTermEntry`, each
 * `{termEntry, pillar, scores, adviceKey}`.
 */
export function buildMonthlyReadings(chart, firstTermEntry) {
  return range(MONTH_COUNT).map(monthOffset => {
    const termEntry = getTermEntry(firstTermEntry.monthNumber + monthOffset);
    const pillar = buildPeriodPillar(chart, getTermPillars(termEntry).month);
    const scores = scorePeriod(chart, pillar);
    const level = classifyScore(scores.overall.score);
    return {
      termEntry,
      pillar,
      scores,
      adviceKey: `monthly.advice.${pillar.stemTenGod}.${level}`,
    };
  });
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
