import {NIL, v5 as hashToUuid} from 'uuid';
import {listPillars} from '../bazi/chart';
import {calculateLuck} from '../bazi/luck';

function hashValues(values) {
  return hashToUuid(JSON.stringify(values), NIL);
}

/** Returns a hash of everything that a cached chart depends on. */
export function hashChartInputs(birthInput, calculationMethod, appVersion) {
  return hashValues([birthInput, calculationMethod, appVersion]);
}

/**
 * Returns a hash of the results in `chart` that the topics are read from. A change of birth data
 * or calculation method that leaves those results alone keeps the hash.
 */
export function hashChart(chart) {
  const pillars = listPillars(chart).map(
    ({stem, branch, activeHiddenStem}) => stem + branch + activeHiddenStem,
  );
  const {startAge} = calculateLuck(chart);
  return hashValues([pillars, chart.elementWeights, chart.sex, startAge]);
}
