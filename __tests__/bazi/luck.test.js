import {calculateChart} from '../../src/bazi/chart';
import {calculateLuck, findLuckPeriod} from '../../src/bazi/luck';
import {buildChart, formatPillars} from '../support/charts';
import {WORKED_EXAMPLES} from '../support/worked_examples';

const chart = buildChart();

it.each(WORKED_EXAMPLES)(
  'gives the direction and start age for $title',
  ({birth, expected}) => {
    expect(calculateLuck(calculateChart(birth))).toMatchObject(expected.luck);
  },
);

it('gives the start in years and months', () => {
  expect(calculateLuck(chart).exactStart).toEqual({years: 3, months: 11});
});

it('lists ten periods, starting one step from the month pillar', () => {
  expect(formatPillars(calculateLuck(chart).periods)).toBe(
    '丙辰 乙卯 甲寅 癸丑 壬子 辛亥 庚戌 己酉 戊申 丁未',
  );
});

it.each([
  [2, {number: 0, stem: '丁', branch: '巳', startAge: 0, endAge: 2}],
  [3, {number: 1, stem: '丙', branch: '辰', startAge: 3, endAge: 12}],
  [42, {number: 4, stem: '癸', branch: '丑', startAge: 33, endAge: 42}],
  [103, {number: 11, stem: '丙', branch: '午', startAge: 103, endAge: 112}],
])('finds the period in force at age %i', (age, expected) => {
  expect(findLuckPeriod(chart, age)).toEqual(expected);
});
