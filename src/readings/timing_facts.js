// The facts that depend on the date. They have the shape described in chart_facts.js.
import {
  calculateLuck,
  findCurrentLuckPeriod,
  findLuckPeriod,
} from '../bazi/luck';
import {getYearPillar} from '../bazi/pillars';
import {deriveTenGod, getTenGod} from '../bazi/ten_gods';
import {getYear} from '../utils/dates';

const VOID_YEAR_COUNT = 2;

/** Returns the period in force on `today`, or the first one for a birth after `today`. */
function selectPeriod(chart, today) {
  const period = findCurrentLuckPeriod(chart, today);
  if (period === null) {
    return {period: calculateLuck(chart).periods[0], periodType: 'first'};
  }
  return {period, periodType: period.number === 0 ? 'beforeStart' : 'current'};
}

export function getCurrentPeriodFact(chart, today) {
  const {period, periodType} = selectPeriod(chart, today);
  return {
    type: 'currentPeriod',
    value: getTenGod(chart.dayMaster, period.stem),
    period,
    parameters: {periodType},
    cells:
      periodType === 'beforeStart' ? [{position: 'month', part: 'stem'}] : [],
  };
}

/** A group lasts for two periods, so the next period either changes the theme or continues it. */
export function getNextPeriodFact(chart, today) {
  const getGroup = ({stem}) => deriveTenGod(chart.dayMaster, stem).tenGodGroup;
  const currentPeriod = selectPeriod(chart, today).period;
  const period = findLuckPeriod(chart, currentPeriod.endAge + 1);
  const tenGodGroup = getGroup(period);
  const transition =
    tenGodGroup === getGroup(currentPeriod) ? 'continuing' : 'changing';
  return {
    type: 'nextPeriod',
    value: `${transition}.${tenGodGroup}`,
    tenGodGroup,
    period,
    parameters: {age: period.startAge},
    cells: [],
  };
}

/** Returns the calendar year of `today`, or the year of birth if that is later. */
export function getFirstReadingYear(chart, today) {
  return Math.max(getYear(today), getYear(chart.birthDate));
}

/** Returns the next two void years, counting the calendar year of `today`. */
export function getVoidYearsFact(chart, today) {
  const years = [];
  let year = getFirstReadingYear(chart, today);
  while (years.length < VOID_YEAR_COUNT) {
    if (chart.voidBranches.includes(getYearPillar(year).branch)) {
      years.push(year);
    }
    year++;
  }
  const [firstYear, secondYear] = years;
  return {
    type: 'voidYears',
    value: secondYear === firstYear + 1 ? 'consecutive' : 'separate',
    branches: chart.voidBranches,
    parameters: {firstYear, secondYear},
    cells: [
      {position: 'day', part: 'stem'},
      {position: 'day', part: 'branch'},
    ],
  };
}
