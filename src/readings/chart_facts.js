// A fact is `{type, value, cells}` plus the fields that describe it. `value` selects a passage.
// `cells` are its sources on the board, each `{position, part}`, where `part` is 'stem', 'branch'
// or 'activeHiddenStem'. The cells of a fact with `isShare` contribute points to a percentage.
import {maxBy} from 'es-toolkit/array/maxBy';
import {sumBy} from 'es-toolkit/math/sumBy';
import {listPillars} from '../bazi/chart';
import {getElement} from '../bazi/elements';
import {
  findHeaviestElement,
  findLightestElement,
  getElementPercent,
} from '../bazi/strength';
import {
  SPOUSE_STAR_GROUPS,
  TEN_GOD_GROUPS,
  getGroupElement,
  getTenGod,
} from '../bazi/ten_gods';

/** A group's level is low under `min`, high over `max`, and otherwise medium. */
export const MEDIUM_LEVEL_PERCENTS = {min: 10, max: 30};

const INDEPENDENT_GROUPS = ['companion', 'output'];
const INSTITUTIONAL_GROUPS = ['officer', 'resource'];
const NO_RELATION = {type: 'none', positions: [], characters: []};

function getLevel(percent) {
  if (percent < MEDIUM_LEVEL_PERCENTS.min) {
    return 'low';
  }
  return percent > MEDIUM_LEVEL_PERCENTS.max ? 'high' : 'medium';
}

function getGroupWeight(chart, tenGodGroup) {
  return chart.elementWeights[getGroupElement(chart.dayMaster, tenGodGroup)];
}

function getElementShare(chart, element) {
  const cells = [];
  for (const {position, stem, hiddenStems} of listPillars(chart)) {
    if (getElement(stem) === element) {
      cells.push({position, part: 'stem'});
    }
    if (hiddenStems.some(hiddenStem => hiddenStem.element === element)) {
      cells.push({position, part: 'branch'});
    }
  }
  const percent = getElementPercent(chart, element);
  return {element, percent, cells, isShare: true};
}

function getGroupShare(chart, tenGodGroup) {
  const element = getGroupElement(chart.dayMaster, tenGodGroup);
  return {tenGodGroup, ...getElementShare(chart, element)};
}

export function getDayMasterFact({dayMaster}) {
  return {
    type: 'dayMaster',
    value: dayMaster,
    stem: dayMaster,
    cells: [{position: 'day', part: 'stem'}],
  };
}

export function getDayMasterElementFact(chart) {
  return {...getDayMasterFact(chart), value: getElement(chart.dayMaster)};
}

/** Returns the ten god of `part`, 'stem' or 'activeHiddenStem', of the pillar at `position`. */
export function getTenGodFact(chart, position, part) {
  const pillar = chart.pillars[position];
  if (pillar === null) {
    return {type: 'unknownTime', value: 'unknownTime', cells: []};
  }
  return {
    type: 'tenGod',
    value: getTenGod(chart.dayMaster, pillar[part]),
    stem: pillar[part],
    cells: [{position, part}],
  };
}

export function getLifeStageFact({pillars: {day}}) {
  return {
    type: 'lifeStage',
    value: day.lifeStage,
    branch: day.branch,
    cells: [{position: 'day', part: 'branch'}],
  };
}

export function getStrengthFact({isStrong, strengthPercent}) {
  const value = isStrong ? 'strong' : 'weak';
  return {type: 'strength', value, isStrong, strengthPercent, cells: []};
}

export function getGroupLevelFact(chart, tenGodGroup) {
  const share = getGroupShare(chart, tenGodGroup);
  return {type: 'groupLevel', value: getLevel(share.percent), ...share};
}

export function getSpouseStarLevelFact(chart) {
  const fact = getGroupLevelFact(chart, SPOUSE_STAR_GROUPS[chart.sex]);
  return {...fact, type: 'spouseStarLevel'};
}

/** A tie goes to the first in TEN_GOD_GROUPS. */
export function getHeaviestGroupFact(chart) {
  const value = maxBy(TEN_GOD_GROUPS, group => getGroupWeight(chart, group));
  return {type: 'heaviestGroup', value, ...getGroupShare(chart, value)};
}

export function getHeaviestElementFact(chart) {
  const value = findHeaviestElement(chart);
  return {type: 'heaviestElement', value, ...getElementShare(chart, value)};
}

/** The value is 'even' when all five elements have the same weight. */
export function getLightestElementFact(chart) {
  const element = findLightestElement(chart);
  const value = element === findHeaviestElement(chart) ? 'even' : element;
  return {type: 'lightestElement', value, ...getElementShare(chart, element)};
}

/** Weighs Companion and Output against Officer and Resource. A tie goes to the former. */
export function getGroupBalanceFact(chart) {
  const sumPercents = groups =>
    (100 * sumBy(groups, group => getGroupWeight(chart, group))) /
    chart.totalWeight;
  const independentPercent = sumPercents(INDEPENDENT_GROUPS);
  const institutionalPercent = sumPercents(INSTITUTIONAL_GROUPS);
  const isIndependent = independentPercent >= institutionalPercent;
  return {
    type: 'groupBalance',
    value: isIndependent ? 'independent' : 'institutional',
    independentPercent,
    institutionalPercent,
    cells: [],
  };
}

/** Returns whether the branch at `position` is clashed, combined or neither. A clash wins. */
export function getBranchRelationFact(chart, position) {
  const findRelation = type =>
    chart.relations.find(
      relation =>
        relation.type === type && relation.positions.includes(position),
    );
  const {type, positions, characters} =
    findRelation('clash') ?? findRelation('branchCombination') ?? NO_RELATION;
  return {
    type: 'branchRelation',
    value: type,
    position,
    branches: characters,
    cells: positions.map(related => ({position: related, part: 'branch'})),
  };
}

/** Returns whether `stem` belongs to the spouse-star group of `chart`. */
export function isSpouseStar({dayMaster, sex}, stem) {
  return (
    getElement(stem) === getGroupElement(dayMaster, SPOUSE_STAR_GROUPS[sex])
  );
}

/** Returns where the spouse star first appears: year to hour, stem before active hidden stem. */
export function getSpouseStarPositionFact(chart) {
  const type = 'spouseStarPosition';
  for (const pillar of listPillars(chart)) {
    const {position} = pillar;
    const part = ['stem', 'activeHiddenStem'].find(name =>
      isSpouseStar(chart, pillar[name]),
    );
    if (part) {
      const stem = pillar[part];
      const tenGod = getTenGod(chart.dayMaster, stem);
      return {type, value: position, stem, tenGod, cells: [{position, part}]};
    }
  }
  // Inactive hidden stems count towards the share, so a star that is not shown can still be ample.
  if (getSpouseStarLevelFact(chart).value !== 'low') {
    return {type, value: 'hidden', cells: []};
  }
  const value = chart.pillars.hour ? 'none' : 'noneInThreePillars';
  return {type, value, cells: []};
}
