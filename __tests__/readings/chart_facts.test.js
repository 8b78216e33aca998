import {
  getBranchRelationFact,
  getGroupBalanceFact,
  getGroupLevelFact,
  getHeaviestGroupFact,
  getLightestElementFact,
} from '../../src/readings/chart_facts';
import {buildChart} from '../support/charts';

const chart = buildChart();
const evenChart = {
  ...chart,
  elementWeights: {wood: 60, fire: 60, earth: 60, metal: 60, water: 60},
};

it.each([
  [29, 'low'],
  [30, 'medium'],
  [90, 'medium'],
  [91, 'high'],
])('rates a weight of %i in 300 as %s', (fire, expected) => {
  const weightedChart = {...chart, elementWeights: {fire}};

  expect(getGroupLevelFact(weightedChart, 'wealth').value).toBe(expected);
});

it('gives a tie between groups to Companion', () => {
  expect(getHeaviestGroupFact(evenChart).value).toBe('companion');
});

it('gives a tie in the career balance to Companion and Output', () => {
  expect(getGroupBalanceFact(evenChart).value).toBe('independent');
});

it('calls no element lacking when all five are equal', () => {
  expect(getLightestElementFact(evenChart).value).toBe('even');
});

it('marks the branches whose hidden stems count towards a share', () => {
  expect(getGroupLevelFact(chart, 'output').cells).toEqual([
    {position: 'year', part: 'branch'},
    {position: 'hour', part: 'branch'},
  ]);
});

it('reads a branch that is both combined and clashed as clashed', () => {
  // The day branch 申 combines with the month's 巳 and clashes with the hour's 寅.
  const clashedChart = buildChart({birthTime: '04:00'});

  expect(getBranchRelationFact(clashedChart, 'day').value).toBe('clash');
});
