import {floorMod} from '../utils/math';

// prettier-ignore
export const STEMS = ['甲', '乙', '丙', '丁', '戊', '己', '庚', '辛', '壬', '癸'];
// prettier-ignore
export const BRANCHES = ['子', '丑', '寅', '卯', '辰', '巳', '午', '未', '申', '酉', '戌', '亥'];

export const POSITIONS = ['year', 'month', 'day', 'hour'];
/** Left to right, as on a Japanese paper chart. */
export const DISPLAY_POSITIONS = ['hour', 'day', 'month', 'year'];

const CHARACTER_INDEXES = Object.fromEntries(
  [STEMS, BRANCHES].flatMap(characters =>
    characters.map((character, index) => [character, index]),
  ),
);

const CYCLE_PILLARS = Array.from({length: 60}, (_, index) => ({
  stem: STEMS[index % 10],
  branch: BRANCHES[index % 12],
}));

/** Returns the index of `character` in STEMS or in BRANCHES. */
export function getCharacterIndex(character) {
  return CHARACTER_INDEXES[character];
}

/** Returns the pillar at `cycleIndex` of the sexagenary cycle, where 0 is 甲子. Any integer wraps. */
export function getCyclePillar(cycleIndex) {
  return CYCLE_PILLARS[floorMod(cycleIndex, 60)];
}

/** Returns the index of a pillar in the sexagenary cycle, from 0 (甲子) to 59 (癸亥). */
export function getCycleIndex({stem, branch}) {
  // The one index that is the stem's modulo 10 and the branch's modulo 12.
  return floorMod(
    6 * getCharacterIndex(stem) - 5 * getCharacterIndex(branch),
    60,
  );
}

/** Returns the two branches that the ten-day cycle (旬) of `dayPillar` does not reach. */
export function getVoidBranches(dayPillar) {
  const cycleIndex = getCycleIndex(dayPillar);
  const branchIndex = (cycleIndex - (cycleIndex % 10) + 10) % 12;
  return [BRANCHES[branchIndex], BRANCHES[branchIndex + 1]];
}
