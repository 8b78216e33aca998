import {maxBy} from 'es-toolkit/array/maxBy';
import {minBy} from 'es-toolkit/array/minBy';
import {listKnownPositions} from './cycle';
import {ELEMENTS, getElement} from './elements';
import {DAYS_PER_TERM_MONTH} from './hidden_stems';
import {getGroupElement} from './ten_gods';

export const STEM_POINTS = 10;
export const BRANCH_POINTS = {year: 10, month: 30, day: 10, hour: 10};
export const MIN_STRONG_PERCENT = 50;
export const NEAR_BALANCED_PERCENTS = {min: 45, max: 54};

// Weights count thirds of a point, so that every share of a branch is an integer.
const WEIGHT_PER_POINT = 3;
const SUPPORTING_GROUPS = ['resource', 'companion'];
const DRAINING_GROUPS = ['output', 'wealth', 'officer'];

function sumElementWeights(pillars) {
  const weights = {wood: 0, fire: 0, earth: 0, metal: 0, water: 0};
  for (const position of listKnownPositions(pillars)) {
    const pillar = pillars[position];
    const weightPerDay =
      (BRANCH_POINTS[position] * WEIGHT_PER_POINT) / DAYS_PER_TERM_MONTH;
    weights[getElement(pillar.stem)] += STEM_POINTS * WEIGHT_PER_POINT;
    for (const {stem, dayCount} of pillar.hiddenStems) {
      weights[getElement(stem)] += dayCount * weightPerDay;
    }
  }
  return weights;
}

/** Returns the element weights of the natal `pillars` and the day master's strength. */
export function calculateStrength(pillars) {
  const dayMaster = pillars.day.stem;
  const elementWeights = sumElementWeights(pillars);
  const {wood, fire, earth, metal, water} = elementWeights;
  const totalWeight = wood + fire + earth + metal + water;
  const supportWeight =
    elementWeights[getElement(dayMaster)] +
    elementWeights[getGroupElement(dayMaster, 'resource')];
  const strengthPercent = Math.round((100 * supportWeight) / totalWeight);
  const isStrong = strengthPercent >= MIN_STRONG_PERCENT;
  const favorableGroups = isStrong ? DRAINING_GROUPS : SUPPORTING_GROUPS;
  return {
    elementWeights,
    totalWeight,
    strengthPercent,
    isStrong,
    favorableElements: favorableGroups.map(group =>
      getGroupElement(dayMaster, group),
    ),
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
