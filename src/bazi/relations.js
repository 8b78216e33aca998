import {buildLookupTable} from '../utils/lookup_table';
import {BRANCHES, STEMS} from './cycle';

// prettier-ignore
export const RELATION_PAIRS = {
  stemCombination: ['甲己', '乙庚', '丙辛', '丁壬', '戊癸'],
  branchCombination: ['子丑', '寅亥', '卯戌', '辰酉', '巳申', '午未'],
  halfTrine: ['申子', '子辰', '亥卯', '卯未', '寅午', '午戌', '巳酉', '酉丑'],
  clash: ['子午', '丑未', '寅申', '卯酉', '辰戌', '巳亥'],
  punishment: ['寅巳', '巳申', '申寅', '丑戌', '戌未', '未丑', '子卯', '辰辰', '午午', '酉酉', '亥亥'],
  harm: ['子未', '丑午', '寅巳', '卯辰', '申亥', '酉戌'],
};

export const RELATION_TYPES = Object.keys(RELATION_PAIRS);

function findRelationTypes(first, second) {
  return RELATION_TYPES.filter(
    type =>
      RELATION_PAIRS[type].includes(first + second) ||
      RELATION_PAIRS[type].includes(second + first),
  );
}

const RELATION_TABLE = {
  ...buildLookupTable(STEMS, STEMS, findRelationTypes),
  ...buildLookupTable(BRANCHES, BRANCHES, findRelationTypes),
};

/** Returns the relation types between `first` and `second`: two stems or two branches. */
export function getRelationTypes(first, second) {
  return RELATION_TABLE[first][second];
}

/** `part` is 'stem' or 'branch'. */
function appendRelations(relations, types, first, second, part) {
  const positions = [first.position, second.position];
  const characters = [first[part], second[part]];
  for (let index = 0; index < types.length; index++) {
    relations.push({type: types[index], positions, characters});
  }
}

function appendPillarRelations(relations, first, second) {
  const stemTypes = getRelationTypes(first.stem, second.stem);
  if (stemTypes.length > 0) {
    appendRelations(relations, stemTypes, first, second, 'stem');
  }
  const branchTypes = getRelationTypes(first.branch, second.branch);
  if (branchTypes.length > 0) {
    appendRelations(relations, branchTypes, first, second, 'branch');
  }
}

/**
 * Returns the relations among `pillars`, an array of `{position, stem, branch}`. Each relation is
 * `{type, positions, characters}`, with both pairs in the order of `pillars`.
 */
export function findRelationsWithin(pillars) {
  const relations = [];
  for (let firstIndex = 0; firstIndex < pillars.length; firstIndex++) {
    for (
      let secondIndex = firstIndex + 1;
      secondIndex < pillars.length;
      secondIndex++
    ) {
      appendPillarRelations(
        relations,
        pillars[firstIndex],
        pillars[secondIndex],
      );
    }
  }
  return relations;
}

/** Returns the relations of each of `firstPillars` to each of `secondPillars`. */
export function findRelationsBetween(firstPillars, secondPillars) {
  const relations = [];
  for (const first of firstPillars) {
    for (const second of secondPillars) {
      appendPillarRelations(relations, first, second);
    }
  }
  return relations;
}
