import {mapValues} from 'es-toolkit/object/mapValues';
import {toEpochDay, toJstWallTime} from '../utils/dates';
import {getElement} from './elements';

export const DAYS_PER_TERM_MONTH = 30;

// 月律分野蔵干 after 阿部泰山. Each role is [stem, first day].
const THREE_PART_ROWS = {
  子: {residual: ['壬', 1], main: ['癸', 11]},
  丑: {residual: ['癸', 1], middle: ['辛', 10], main: ['己', 13]},
  寅: {residual: ['戊', 1], middle: ['丙', 8], main: ['甲', 15]},
  卯: {residual: ['甲', 1], main: ['乙', 11]},
  辰: {residual: ['乙', 1], middle: ['癸', 10], main: ['戊', 13]},
  巳: {residual: ['戊', 1], middle: ['庚', 8], main: ['丙', 15]},
  午: {residual: ['丙', 1], middle: ['己', 11], main: ['丁', 21]},
  未: {residual: ['丁', 1], middle: ['乙', 10], main: ['己', 13]},
  申: {residual: ['戊', 1], middle: ['壬', 8], main: ['庚', 15]},
  酉: {residual: ['庚', 1], main: ['辛', 11]},
  戌: {residual: ['辛', 1], middle: ['丁', 10], main: ['戊', 13]},
  亥: {residual: ['戊', 1], middle: ['甲', 8], main: ['壬', 15]},
};

// 二十八元.
const TWENTY_EIGHT_ROWS = {
  ...THREE_PART_ROWS,
  子: {main: ['癸', 1]},
  卯: {main: ['乙', 1]},
  巳: {residual: ['戊', 1], middle: ['庚', 6], main: ['丙', 15]},
  午: {middle: ['己', 1], main: ['丁', 20]},
  申: {residual: ['戊', 1], middle: ['壬', 11], main: ['庚', 14]},
  酉: {main: ['辛', 1]},
  亥: {middle: ['甲', 1], main: ['壬', 13]},
};

const MAIN_ONLY_ROWS = mapValues(THREE_PART_ROWS, ({main: [stem]}) => ({
  main: [stem, 1],
}));

function expandRow(row) {
  const parts = Object.entries(row).map(([role, [stem, firstDay]]) => ({
    role,
    stem,
    element: getElement(stem),
    firstDay,
  }));
  return parts.map((part, index) => {
    const lastDay =
      part.role === 'main'
        ? DAYS_PER_TERM_MONTH
        : parts[index + 1].firstDay - 1;
    return {...part, lastDay, dayCount: lastDay - part.firstDay + 1};
  });
}

const HIDDEN_STEM_TABLES = {
  threePart: mapValues(THREE_PART_ROWS, expandRow),
  twentyEight: mapValues(TWENTY_EIGHT_ROWS, expandRow),
  mainOnly: mapValues(MAIN_ONLY_ROWS, expandRow),
};

/**
 * Returns the hidden stems of `branch` in `hiddenStemTable`, in day order, each as
 * `{role, stem, element, firstDay, lastDay, dayCount}`.
 */
export function getHiddenStems(branch, hiddenStemTable) {
  return HIDDEN_STEM_TABLES[hiddenStemTable][branch];
}

/** Returns the main stem (本気) of `branch`, which is the same in every table. */
export function getMainStem(branch) {
  return THREE_PART_ROWS[branch].main[0];
}

/** Returns the day count that selects the active hidden stems, from the two UTC+9 dates. */
export function countTermDays(birthInstantUtc, termEntry, hiddenStemTable) {
  const elapsedDays =
    toEpochDay(toJstWallTime(birthInstantUtc)) -
    toEpochDay(toJstWallTime(termEntry.instantUtc));
  return hiddenStemTable === 'twentyEight'
    ? elapsedDays + 1
    : Math.max(elapsedDays, 1);
}

/** Returns the stem of `hiddenStems` that governs day `termDayCount`. The main stem has no end. */
export function selectActiveHiddenStem(hiddenStems, termDayCount) {
  let index = hiddenStems.length - 1;
  while (termDayCount < hiddenStems[index].firstDay) {
    index--;
  }
  return hiddenStems[index].stem;
}
