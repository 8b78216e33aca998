import {range} from 'es-toolkit/math/range';
import {MONTHS_PER_YEAR, MS_PER_DAY, calculateAge} from '../utils/dates';
import {getCycleIndex, getCyclePillar} from './cycle';
import {getPolarity} from './elements';

export const LUCK_PERIOD_YEARS = 10;
export const LISTED_PERIOD_COUNT = 10;
export const DAYS_PER_LUCK_YEAR = 3;

const LISTED_PERIOD_NUMBERS = range(1, LISTED_PERIOD_COUNT + 1);
const MS_PER_LUCK_MONTH = (DAYS_PER_LUCK_YEAR * MS_PER_DAY) / MONTHS_PER_YEAR;
const CYCLE_STEPS = {forward: 1, backward: -1};
const START_AGE_ROUNDERS = {
  down: Math.floor,
  nearest: years => Math.max(Math.round(years), 1),
  up: years => Math.max(Math.ceil(years), 1),
};

function buildPeriod(monthCycleIndex, direction, startAge, number) {
  const {stem, branch} = getCyclePillar(
    monthCycleIndex + CYCLE_STEPS[direction] * number,
  );
  const nextStartAge = startAge + number * LUCK_PERIOD_YEARS;
  return {
    number,
    stem,
    branch,
    startAge: number === 0 ? 0 : nextStartAge - LUCK_PERIOD_YEARS,
    endAge: nextStartAge - 1,
  };
}

/**
 * Returns the luck periods (大運) of `chart`: `{direction, startAge, exactStart, periods}`.
 * `exactStart` is `{years, months}`. Each period is `{number, stem, branch, startAge, endAge}`,
 * numbered from 1.
 */
export function calculateLuck(chart) {
  const {birthInstantUtc, termEntry, nextTermEntry, pillars} = chart;
  const isForward =
    (getPolarity(pillars.year.stem) === 'yang') === (chart.sex === 'male');
  const direction = isForward ? 'forward' : 'backward';
  const elapsedMs = isForward
    ? nextTermEntry.instantUtc - birthInstantUtc
    : birthInstantUtc - termEntry.instantUtc;
  const months = elapsedMs / MS_PER_LUCK_MONTH;
  const startAge = START_AGE_ROUNDERS[chart.calculationMethod.luckRounding](
    months / MONTHS_PER_YEAR,
  );

  const monthCycleIndex = getCycleIndex(pillars.month);
  const periods = LISTED_PERIOD_NUMBERS.map(number =>
    buildPeriod(monthCycleIndex, direction, startAge, number),
  );
  return {
    direction,
    startAge,
    exactStart: {
      years: Math.floor(months / MONTHS_PER_YEAR),
      months: Math.floor(months % MONTHS_PER_YEAR),
    },
    periods,
  };
}

/**
 * Returns the period of `chart` in force at `age`, also past the listed ten. Before the start
 * age that is the month pillar, with the number 0.
 */
export function findLuckPeriod(chart, age) {
  const {direction, startAge} = calculateLuck(chart);
  const number =
    age < startAge ? 0 : Math.floor((age - startAge) / LUCK_PERIOD_YEARS) + 1;
  return buildPeriod(
    getCycleIndex(chart.pillars.month),
    direction,
    startAge,
    number,
  );
}

/** Returns the period of `chart` in force on the date `today`, or null for a future birth. */
export function findCurrentLuckPeriod(chart, today) {
  const age = calculateAge(chart.birthDate, today);
  return age === null ? null : findLuckPeriod(chart, age);
}
