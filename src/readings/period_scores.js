import {clamp} from 'es-toolkit/math/clamp';
import {sumBy} from 'es-toolkit/math/sumBy';
import {mapValues} from 'es-toolkit/object/mapValues';
import {getElement} from '../bazi/elements';
import {getRelationTypes} from '../bazi/relations';
import {SPOUSE_STAR_GROUPS, getElementGroup, getTenGod} from '../bazi/ten_gods';

export const BASE_SCORE = 3;
export const MIN_SCORE = 1;
export const MAX_SCORE = 5;

/** The points that each condition adds to each axis. */
export const SCORE_RULES = {
  overall: {
    favorable: 1,
    dayBranchCombination: 1,
    dayHalfTrine: 1,
    unfavorable: -1,
    dayClash: -1,
    void: -1,
  },
  work: {
    favorable: 1,
    officer: 1,
    monthBranchCombination: 1,
    unfavorable: -1,
    monthClash: -1,
    hurtingOfficerStem: -1,
  },
  money: {
    favorable: 1,
    wealth: 1,
    eatingGodStem: 1,
    unfavorable: -1,
    robWealthStem: -1,
    void: -1,
  },
  love: {
    spouseStar: 1,
    stemCombination: 1,
    dayBranchCombination: 1,
    dayClash: -1,
    robWealthStemForMan: -1,
    hurtingOfficerStemForWoman: -1,
    void: -1,
  },
};

export const SCORE_AXES = Object.keys(SCORE_RULES);

// Indexed by the number of characters in a pillar whose element is favourable.
const BALANCES = ['unfavorable', 'mixed', 'favorable'];

/** Returns whether the elements of a pillar are 'favorable', 'mixed' or 'unfavorable' to `chart`. */
export function classifyBalance({favorableElements}, {stem, branch}) {
  const favorableCharacters = [stem, branch].filter(character =>
    favorableElements.includes(getElement(character)),
  );
  return BALANCES[favorableCharacters.length];
}

function evaluateConditions(chart, {stem, branch}) {
  const {dayMaster, pillars, sex} = chart;
  const balance = classifyBalance(chart, {stem, branch});
  const stemTenGod = getTenGod(dayMaster, stem);
  const groups = [stem, branch].map(character =>
    getElementGroup(dayMaster, getElement(character)),
  );
  const stemRelations = getRelationTypes(stem, dayMaster);
  const dayRelations = getRelationTypes(branch, pillars.day.branch);
  const monthRelations = getRelationTypes(branch, pillars.month.branch);
  return {
    favorable: balance === 'favorable',
    unfavorable: balance === 'unfavorable',
    void: chart.voidBranches.includes(branch),
    stemCombination: stemRelations.includes('stemCombination'),
    dayBranchCombination: dayRelations.includes('branchCombination'),
    dayHalfTrine: dayRelations.includes('halfTrine'),
    dayClash: dayRelations.includes('clash'),
    monthBranchCombination: monthRelations.includes('branchCombination'),
    monthClash: monthRelations.includes('clash'),
    officer: groups.includes('officer'),
    wealth: groups.includes('wealth'),
    spouseStar: groups.includes(SPOUSE_STAR_GROUPS[sex]),
    eatingGodStem: stemTenGod === 'eatingGod',
    hurtingOfficerStem: stemTenGod === 'hurtingOfficer',
    robWealthStem: stemTenGod === 'robWealth',
    robWealthStemForMan: sex === 'male' && stemTenGod === 'robWealth',
    hurtingOfficerStemForWoman:
      sex === 'female' && stemTenGod === 'hurtingOfficer',
  };
}

/**
 * Scores a day, month or year `pillar` (`{stem, branch}`) for `chart`. Returns `{overall, work,
 * money, love}`, each `{score, reasons}`. A reason is `{condition, points, textKey}`.
 */
export function scorePeriod(chart, pillar) {
  const conditions = evaluateConditions(chart, pillar);
  return mapValues(SCORE_RULES, (rules, axis) => {
    const reasons = Object.keys(rules)
      .filter(condition => conditions[condition])
      .map(condition => ({
        condition,
        points: rules[condition],
        textKey: `scores.reasons.${axis}.${condition}`,
      }));
    const total = BASE_SCORE + sumBy(reasons, reason => reason.points);
    return {score: clamp(total, MIN_SCORE, MAX_SCORE), reasons};
  });
}
