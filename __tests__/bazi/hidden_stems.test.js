import {
  getHiddenStems,
  selectActiveHiddenStem,
} from '../../src/bazi/hidden_stems';

it.each([
  ['子', 10, '壬'],
  ['子', 11, '癸'],
  ['丑', 9, '癸'],
  ['丑', 10, '辛'],
  ['丑', 12, '辛'],
  ['丑', 13, '己'],
  ['寅', 7, '戊'],
  ['寅', 8, '丙'],
  ['寅', 14, '丙'],
  ['寅', 15, '甲'],
  ['午', 20, '己'],
  ['午', 21, '丁'],
  ['午', 32, '丁'],
])('in %s on day %i selects %s', (branch, termDayCount, expected) => {
  expect(
    selectActiveHiddenStem(getHiddenStems(branch, 'threePart'), termDayCount),
  ).toBe(expected);
});
