import {getMainStem} from './hidden_stems';
import {getLifeStage} from './life_stages';
import {getTenGod} from './ten_gods';

/** Returns what a luck, year, month or day pillar is to `chart`. Its branch is read by the main stem. */
export function buildPeriodPillar({dayMaster, voidBranches}, {stem, branch}) {
  return {
    stem,
    branch,
    stemTenGod: getTenGod(dayMaster, stem),
    branchTenGod: getTenGod(dayMaster, getMainStem(branch)),
    lifeStage: getLifeStage(dayMaster, branch),
    isVoid: voidBranches.includes(branch),
  };
}
