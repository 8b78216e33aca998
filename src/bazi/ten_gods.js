import {buildLookupTable} from '../utils/lookup_table';
import {STEMS} from './cycle';
import {
  advanceElement,
  countElementSteps,
  getElement,
  getPolarity,
} from './elements';

/** Indexed by the steps from the day master's element in the generating order. */
export const TEN_GOD_GROUPS = [
  'companion',
  'output',
  'wealth',
  'officer',
  'resource',
];

/** The first of each pair has the day master's polarity, and the second the opposite. */
export const TEN_GODS_BY_GROUP = {
  companion: ['friend', 'robWealth'],
  output: ['eatingGod', 'hurtingOfficer'],
  wealth: ['indirectWealth', 'directWealth'],
  officer: ['sevenKillings', 'directOfficer'],
  resource: ['indirectResource', 'directResource'],
};

export const TEN_GODS = Object.values(TEN_GODS_BY_GROUP).flat();

/** The group that stands for a spouse, by the sex of the chart's subject. */
export const SPOUSE_STAR_GROUPS = {male: 'wealth', female: 'officer'};

/** Returns the ten-god group that `element` is to the stem `dayMaster`. */
export function getElementGroup(dayMaster, element) {
  return TEN_GOD_GROUPS[countElementSteps(getElement(dayMaster), element)];
}

/** Returns the element that is `tenGodGroup` to the stem `dayMaster`. */
export function getGroupElement(dayMaster, tenGodGroup) {
  return advanceElement(
    getElement(dayMaster),
    TEN_GOD_GROUPS.indexOf(tenGodGroup),
  );
}

/** Returns the group that contains `tenGod`. */
export function getTenGodGroup(tenGod) {
  return TEN_GOD_GROUPS.find(group =>
    TEN_GODS_BY_GROUP[group].includes(tenGod),
  );
}

/** Returns the ten god of `stem` for `dayMaster`, with the two facts that decide it. */
export function deriveTenGod(dayMaster, stem) {
  const tenGodGroup = getElementGroup(dayMaster, getElement(stem));
  const isSamePolarity = getPolarity(dayMaster) === getPolarity(stem);
  const tenGod = TEN_GODS_BY_GROUP[tenGodGroup][isSamePolarity ? 0 : 1];
  return {tenGodGroup, isSamePolarity, tenGod};
}

const TEN_GOD_TABLE = buildLookupTable(
  STEMS,
  STEMS,
  (dayMaster, stem) => deriveTenGod(dayMaster, stem).tenGod,
);

/** Returns the ten god of `stem` for `dayMaster`. */
export function getTenGod(dayMaster, stem) {
  return TEN_GOD_TABLE[dayMaster][stem];
}
