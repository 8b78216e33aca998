import {maxBy} from 'es-toolkit/array/maxBy';
import {minBy} from 'es-toolkit/array/minBy';
import {sumBy} from 'es-toolkit/math/sumBy';
import {STEMS} from './cycle';
import {ELEMENTS, getElement} from './elements';
import {DAYS_PER_TERM_MONTH} from './hidden_stems';
import {getGroupElement} from './ten_gods';

export const STEM_POINTS = 10;
export const BRANCH_POINTS = {year: 10, month: 30, day: 10, hour: 10};
export const MIN_STRONG_PERCENT = 50;
export const NEAR_BALANCED_PERCENTS = {min: 45, max: 54};

// Weights count thirds of a point, so that every share of a branch is an integer.
const WEIGHT_PER_POINT = 3;

function tabulateGroupElements(tenGodGroups) {
  return Object.fromEntries(
    STEMS.map(dayMaster => [
      dayMaster,
      tenGodGroups.map(group => getGroupElement(dayMaster, group)),
    ]),
  );
}

// Both are keyed by day master.
const SUPPORTING_ELEMENTS = tabulateGroupElements(['resource', 'companion']);
const DRAINING_ELEMENTS = tabulateGroupElements([
  'output',
  'wealth',
  'officer',
]);

function sumElementWeights(pillars) {
  const weights = {wood: 0, fire: 0, earth: 0, metal: 0, water: 0};
  pillars.forEach(({position, stem, hiddenStems}) => {
    const weightPerDay =
      (BRANCH_POINTS[position] * WEIGHT_PER_POINT) / DAYS_PER_TERM_MONTH;
    weights[getElement(stem)] += STEM_POINTS * WEIGHT_PER_POINT;
    for (let index = 0; index < hiddenStems.length; index++) {
      const {element, dayCount} = hiddenStems[index];
      weights[element] += dayCount * weightPerDay;
    }
  });
  return weights;
}

/** Returns the element weights of the array of natal `pillars`, and the strength of `dayMaster`. */
export function calculateStrength(dayMaster, pillars) {
  const elementWeights = sumElementWeights(pillars);
  const {wood, fire, earth, metal, water} = elementWeights;
  const totalWeight = wood + fire + earth + metal + water;
  const supportWeight = sumBy(
    SUPPORTING_ELEMENTS[dayMaster],
    element => elementWeights[element],
  );
  const strengthPercent = Math.round((100 * supportWeight) / totalWeight);
  const isStrong = strengthPercent >= MIN_STRONG_PERCENT;
  return {
    elementWeights,
    totalWeight,
    strengthPercent,
    isStrong,
    favorableElements: isStrong
      ? DRAINING_ELEMENTS[dayMaster]
      : SUPPORTING_ELEMENTS[dayMaster],
  };
}

/** Returns the share of `element` in `chart`, as an unrounded percentage. */
export function getElementPercent(chart, element) {
  return (100 * chart.elementWeights[element]) / chart.totalWeight;
}

export function isNearBalanced({strengthPercent}) {
  return (
    strengthPercent >= NEAR_BALANCED_PERCENTS.min &&
    strengthPercent <= NEAR_BALANCED_PERCENTS.max
  );
}

/** Returns the element with the most points in `chart`. A tie goes to the first in ELEMENTS. */
export function findHeaviestElement({elementWeights}) {
  return maxBy(ELEMENTS, element => elementWeights[element]);
}

/** Returns the element with the fewest points in `chart`. A tie goes to the first in ELEMENTS. */
export function findLightestElement({elementWeights}) {
  return minBy(ELEMENTS, element => elementWeights[element]);
}
