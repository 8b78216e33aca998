import {last} from 'es-toolkit/array/last';
import {range} from 'es-toolkit/math/range';
import {sumBy} from 'es-toolkit/math/sumBy';
import {getMainStem} from '../bazi/hidden_stems';
import {getYearPillar} from '../bazi/pillars';
import {getRelationTypes} from '../bazi/relations';
import {getYear} from '../utils/dates';
import {formatCaption} from './basis';
import {
  getSpouseStarLevelFact,
  getSpouseStarPositionFact,
  getTenGodFact,
  isSpouseStar,
} from './chart_facts';
import {buildReading} from './reading';
import {getFirstReadingYear} from './timing_facts';

/** The points that a year earns. The last four are its relations with the day pillar. */
export const BOND_POINTS = {
  spouseStarStem: 2,
  spouseStarBranch: 1,
  stemCombination: 2,
  branchCombination: 2,
  halfTrine: 1,
  clash: 1,
};
export const MIN_BOND_POINTS = 3;
export const BOND_SEARCH_YEARS = 30;

function findBondReasons(chart, {stem, branch}) {
  const {day} = chart.pillars;
  const findRelations = (...characters) =>
    getRelationTypes(...characters).map(type => ({type, characters}));

  const matches = [];
  if (isSpouseStar(chart, stem)) {
    matches.push({type: 'spouseStarStem', characters: [stem]});
  }
  if (isSpouseStar(chart, getMainStem(branch))) {
    matches.push({type: 'spouseStarBranch', characters: [branch]});
  }
  matches.push(
    ...findRelations(stem, day.stem),
    ...findRelations(branch, day.branch),
  );
  return matches
    .filter(({type}) => type in BOND_POINTS)
    .map(match => ({...match, points: BOND_POINTS[match.type]}));
}

/**
 * Returns the 30 years that start with `firstYear`, each `{year, stem, branch, age, reasons,
 * points, isBondYear, isVoid}`, where `age` is reached in that calendar year. A reason is
 * `{type, characters, points}`, and its type is a key of BOND_POINTS.
 */
function scoreYears(chart, firstYear) {
  return range(firstYear, firstYear + BOND_SEARCH_YEARS).map(year => {
    const pillar = getYearPillar(year);
    const reasons = findBondReasons(chart, pillar);
    const points = sumBy(reasons, reason => reason.points);
    const age = year - getYear(chart.birthDate);
    return {
      year,
      ...pillar,
      age: age < 0 ? null : age,
      reasons,
      points,
      isBondYear: points >= MIN_BOND_POINTS,
      isVoid: chart.voidBranches.includes(pillar.branch),
    };
  });
}

/** Returns the bond years of `chart` among the 30 that start with `firstYear`. */
export function findBondYears(chart, firstYear) {
  return scoreYears(chart, firstYear).filter(year => year.isBondYear);
}

/**
 * Returns the marriage reading of `chart` on `today` ('YYYY-MM-DD'): the spouse `profile` for
 * describeReading, all 30 scored `years`, and the `bondYears` among them.
 */
export function readMarriage(chart, today) {
  const firstYear = getFirstReadingYear(chart, today);
  return {
    profile: buildReading('marriage.profile', {
      partner: [getTenGodFact(chart, 'day', 'activeHiddenStem')],
      partnership: [getSpouseStarLevelFact(chart)],
      setting: [getSpouseStarPositionFact(chart)],
    }),
    years: scoreYears(chart, firstYear),
    bondYears: findBondYears(chart, firstYear),
  };
}

/** Returns the text of a bond year's reason in the language of the translator `t`. */
export function describeBondReason(t, {type, characters}) {
  // In a relation, the last character is the day pillar's.
  const character = last(characters);
  return t(`marriage.reasons.${type}`, {
    character,
    caption: formatCaption(t, [character]),
  });
}
