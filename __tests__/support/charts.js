import {buildSeededBirths} from '../../dev/samples/births';
import {calculateChart, getBirthInput, listPillars} from '../../src/bazi/chart';
import {buildBirthInput} from './builders';

/** Without `birthOverrides`, the pillars are 戊辰 丁巳 壬申 丁未. */
export function buildChart(birthOverrides, calculationMethod) {
  return calculateChart(buildBirthInput(birthOverrides), calculationMethod);
}

export function buildClientChart(client, calculationMethod) {
  return calculateChart(getBirthInput(client), calculationMethod);
}

/** Returns the charts of `count` seeded births, with or without their birth times. */
export function buildSeededCharts(count, {hasBirthTime = true} = {}) {
  return buildSeededBirths(count).map(birth =>
    calculateChart(hasBirthTime ? birth : {...birth, birthTime: null}),
  );
}

/** Returns an array or object of pillars as text, such as '戊辰 丁巳'. Null pillars are omitted. */
export function formatPillars(pillars) {
  return Object.values(pillars)
    .filter(Boolean)
    .map(({stem, branch}) => stem + branch)
    .join(' ');
}

/** Returns the active hidden stems of `chart` as text, year first. */
export function formatActiveHiddenStems(chart) {
  return listPillars(chart)
    .map(pillar => pillar.activeHiddenStem)
    .join('');
}
