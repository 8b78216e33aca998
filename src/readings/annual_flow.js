import {range} from 'es-toolkit/math/range';
import {listPillars} from '../bazi/chart';
import {findLuckPeriod} from '../bazi/luck';
import {buildPeriodPillar} from '../bazi/period_pillar';
import {getYearPillar} from '../bazi/pillars';
import {findRelationsBetween} from '../bazi/relations';
import {getYear} from '../utils/dates';
import {scorePeriod} from './period_scores';

export const MAX_TIMELINE_AGE = 100;

/** Returns `{age, year, pillar, scores}` for the calendar year in which `chart` reaches `age`. */
export function buildAnnualFlow(chart, age) {
  const year = getYear(chart.birthDate) + age;
  const pillar = buildPeriodPillar(chart, getYearPillar(year));
  return {age, year, pillar, scores: scorePeriod(chart, pillar)};
}

/** Returns the luck periods that cover the timeline of `chart`, each with its `ages` up to 100. */
export function listTimelinePeriods(chart) {
  const periods = [];
  let age = 0;
  while (age <= MAX_TIMELINE_AGE) {
    const period = findLuckPeriod(chart, age);
    const nextAge = Math.min(period.endAge, MAX_TIMELINE_AGE) + 1;
    periods.push({...period, ages: range(age, nextAge)});
    age = nextAge;
  }
  return periods;
}

/**
 * Returns the annual flow of `chart` at `age` with its `luckPeriod`, the natal, `luck` and `annual`
 * `pillars`, and the `relations` in which the last two take part.
 */
export function buildAnnualDetail(chart, age) {
  const annualFlow = buildAnnualFlow(chart, age);
  const luckPeriod = findLuckPeriod(chart, age);
  const annual = {...annualFlow.pillar, position: 'annual'};
  const luck = {...buildPeriodPillar(chart, luckPeriod), position: 'luck'};
  const natalPillars = listPillars(chart);
  return {
    ...annualFlow,
    luckPeriod,
    pillars: {...chart.pillars, luck, annual},
    relations: [
      ...findRelationsBetween([annual], [luck, ...natalPillars]),
      ...findRelationsBetween([luck], natalPillars),
    ],
  };
}
