import {findBoundaryNotices} from '../../src/bazi/boundary_notices';
import {buildChart, formatPillars} from '../support/charts';

function listNotices(birthDate, birthTime) {
  const chart = buildChart(
    {birthDate, birthTime},
    {
      timeCorrection: 'none',
    },
  );
  return findBoundaryNotices(chart).map(({type, otherPillars}) => [
    type,
    formatPillars(otherPillars),
  ]);
}

it.each([
  ['1983-02-03', []],
  ['1983-02-04', [['unknownTimeOnTermDate', '癸亥 甲寅']]],
  ['1984-02-05', [['unknownTimeOnTermDate', '癸亥 乙丑']]],
])('with an unknown time on %s gives %j', (birthDate, expected) => {
  expect(listNotices(birthDate, null)).toEqual(expected);
});

it.each([
  ['18:37', []],
  ['18:38', [['nearTermEntry', '癸亥 甲寅']]],
  ['18:40', [['nearTermEntry', '壬戌 癸丑']]],
  ['18:42', [['nearTermEntry', '壬戌 癸丑']]],
  ['18:43', []],
])('at %s around a term entry at 18:40 gives %j', (birthTime, expected) => {
  expect(listNotices('1983-02-04', birthTime)).toEqual(expected);
});

it.each([
  ['12:00', []],
  ['12:57', []],
  ['12:58', [['nearHourChange', '丁未']]],
  ['13:02', [['nearHourChange', '丙午']]],
  ['13:03', []],
  ['00:01', [['nearDayChange', '辛未 庚子']]],
  ['23:59', [['nearDayChange', '癸酉 壬子']]],
])('at %s on a 壬申 day gives %j', (birthTime, expected) => {
  expect(listNotices('1988-05-17', birthTime)).toEqual(expected);
});

it.each([
  ['1948-05-02', 'skippedHour'],
  ['1948-09-12', 'repeatedHour'],
])('at 00:30 on %s gives %s', (birthDate, expectedType) => {
  expect(listNotices(birthDate, '00:30')).toEqual([[expectedType, '']]);
});
