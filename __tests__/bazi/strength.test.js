import {buildSeededBirths} from '../../dev/samples/births';
import {calculateChart} from '../../src/bazi/chart';
import {isNearBalanced} from '../../src/bazi/strength';

const births = buildSeededBirths(500);

it.each([
  ['four', {}, 300],
  ['three', {birthTime: null}, 240],
])(
  'gives every chart of %s pillars the same total weight',
  (_, overrides, expected) => {
    const totals = births.map(
      birth => calculateChart({...birth, ...overrides}).totalWeight,
    );

    expect(new Set(totals)).toEqual(new Set([expected]));
  },
);

it.each([
  [49, false],
  [50, true],
])('at %i percent sets isStrong to %s', (strengthPercent, expected) => {
  const chart = births
    .map(birth => calculateChart(birth))
    .find(candidate => candidate.strengthPercent === strengthPercent);

  expect(chart.isStrong).toBe(expected);
});

it.each([
  [44, false],
  [45, true],
  [54, true],
  [55, false],
])('at %i percent isNearBalanced is %s', (strengthPercent, expected) => {
  expect(isNearBalanced({strengthPercent})).toBe(expected);
});
