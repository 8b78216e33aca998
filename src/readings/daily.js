import {range} from 'es-toolkit/math/range';
import {buildPeriodPillar} from '../bazi/period_pillar';
import {getDayPillar} from '../bazi/pillars';
import {findRelationsBetween, getRelationTypes} from '../bazi/relations';
import {
  MS_PER_DAY,
  parseEpochDay,
  toDateString,
  toWallTime,
} from '../utils/dates';
import {scorePeriod} from './period_scores';

const DAYS_PER_WEEK = 7;

/**
 * Returns the reading of `date` ('YYYY-MM-DD') for `chart`. The relations are to the natal day
 * pillar. Each kind of passage has its own subject, so that any of them can appear together.
 */
export function buildDayReading(chart, date) {
  const pillar = buildPeriodPillar(chart, getDayPillar(parseEpochDay(date)));
  const {stem, branch} = chart.pillars.day;
  const hasStemCombination = getRelationTypes(stem, pillar.stem).includes(
    'stemCombination',
  );
  const branchRelationTypes = getRelationTypes(branch, pillar.branch);
  return {
    date,
    pillar,
    hasStemCombination,
    relations: findRelationsBetween([chart.pillars.day], [pillar]),
    scores: scorePeriod(chart, pillar),
    headlineKey: `today.tenGod.${pillar.stemTenGod}.headline`,
    passageKeys: [
      `today.tenGod.${pillar.stemTenGod}.passage`,
      hasStemCombination && `today.stemCombination.${pillar.stemTenGod}`,
      // A pair of branches with two relations has one passage for both.
      branchRelationTypes.length > 0 &&
        `today.branchRelations.${branchRelationTypes.join('_')}`,
      pillar.isVoid && 'today.void',
    ].filter(Boolean),
  };
}

/** Returns the day readings of `chart` for the seven days that start with `firstDate`. */
export function buildWeekReadings(chart, firstDate) {
  return range(DAYS_PER_WEEK).map(dayOffset =>
    buildDayReading(
      chart,
      toDateString(toWallTime(firstDate) + dayOffset * MS_PER_DAY),
    ),
  );
}
