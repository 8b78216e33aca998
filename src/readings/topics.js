import {
  getBranchRelationFact,
  getDayMasterElementFact,
  getDayMasterFact,
  getGroupBalanceFact,
  getGroupLevelFact,
  getHeaviestElementFact,
  getHeaviestGroupFact,
  getLifeStageFact,
  getLightestElementFact,
  getSpouseStarLevelFact,
  getStrengthFact,
  getTenGodFact,
} from './chart_facts';
import {buildReading} from './reading';
import {
  getCurrentPeriodFact,
  getNextPeriodFact,
  getVoidYearsFact,
} from './timing_facts';

/** For each topic, its passages in order, with the facts that select each. */
const TOPIC_SELECTORS = {
  character: chart => ({
    nature: [getDayMasterFact(chart)],
    values: [getTenGodFact(chart, 'month', 'activeHiddenStem')],
    energy: [getStrengthFact(chart)],
  }),
  talents: chart => ({
    gift: [getHeaviestGroupFact(chart)],
    reputation: [getTenGodFact(chart, 'month', 'stem')],
  }),
  work: chart => ({
    field: [getTenGodFact(chart, 'month', 'activeHiddenStem')],
    responsibility: [getGroupLevelFact(chart, 'officer')],
  }),
  careerChange: chart => ({
    direction: [getGroupBalanceFact(chart)],
    preparation: [getStrengthFact(chart)],
    trigger: [getBranchRelationFact(chart, 'month')],
  }),
  money: chart => ({
    management: [getGroupLevelFact(chart, 'wealth'), getStrengthFact(chart)],
    earning: [getGroupLevelFact(chart, 'output')],
  }),
  love: chart => ({
    style: [getLifeStageFact(chart)],
    encounters: [getSpouseStarLevelFact(chart)],
  }),
  home: chart => ({
    household: [getTenGodFact(chart, 'day', 'activeHiddenStem')],
    stability: [getBranchRelationFact(chart, 'day')],
  }),
  relationships: chart => ({
    manner: [getDayMasterElementFact(chart)],
    peers: [getGroupLevelFact(chart, 'companion')],
  }),
  parents: chart => ({
    inheritance: [getTenGodFact(chart, 'year', 'stem')],
    support: [getGroupLevelFact(chart, 'resource')],
  }),
  juniors: chart => ({
    role: [getTenGodFact(chart, 'hour', 'stem')],
    involvement: [getGroupLevelFact(chart, 'output')],
  }),
  wellBeing: chart => ({
    excess: [getHeaviestElementFact(chart)],
    supplement: [getLightestElementFact(chart)],
  }),
  turningPoints: (chart, today) => ({
    currentPeriod: [getCurrentPeriodFact(chart, today)],
    nextPeriod: [getNextPeriodFact(chart, today)],
    voidYears: [getVoidYearsFact(chart, today)],
  }),
};

/** In reading order. The first is free. */
export const TOPIC_IDS = Object.keys(TOPIC_SELECTORS);

/**
 * Returns the twelve readings of `chart` on `today` ('YYYY-MM-DD'), each with its topic's `id`.
 * describeReading turns one into text.
 */
export function readTopics(chart, today) {
  return TOPIC_IDS.map(id => ({
    id,
    ...buildReading(`topics.${id}`, TOPIC_SELECTORS[id](chart, today)),
  }));
}
