import {calculateChart} from '../../src/bazi/chart';
import {calculateLuck} from '../../src/bazi/luck';
import {buildBirthInput} from '../support/builders';
import {
  buildChart,
  formatActiveHiddenStems,
  formatPillars,
} from '../support/charts';

// At 130.4°E on this date, the longitude gives −18.4 minutes and the equation of time +3.6.
it.each([
  ['trueSolar', '15:10', '戊辰 丁巳 壬申 丁未'],
  ['trueSolar', '15:16', '戊辰 丁巳 壬申 戊申'],
  ['longitude', '15:16', '戊辰 丁巳 壬申 丁未'],
  ['none', '15:10', '戊辰 丁巳 壬申 戊申'],
])(
  'with timeCorrection %s, reads %s as %s',
  (timeCorrection, birthTime, expected) => {
    const chart = buildChart(
      {birthTime},
      {
        timeCorrection,
      },
    );

    expect(formatPillars(chart.pillars)).toBe(expected);
  },
);

it('removes daylight saving time when timeCorrection is none', () => {
  const birth = buildBirthInput({birthDate: '1950-07-15', birthTime: '13:30'});

  expect(
    calculateChart(birth, {timeCorrection: 'none'}).pillars.hour.branch,
  ).toBe('午');
});

it.each([
  ['nextDayStem', '戊辰 己未 己丑 丙子'],
  ['sameDayStem', '戊辰 己未 己丑 甲子'],
  ['nextDay', '戊辰 己未 庚寅 丙子'],
])('with lateRatHour %s, reads 23:30 as %s', (lateRatHour, expected) => {
  const birth = buildBirthInput({
    birthDate: '1988-08-02',
    birthTime: '23:30',
    longitude: 135,
  });

  expect(formatPillars(calculateChart(birth, {lateRatHour}).pillars)).toBe(
    expected,
  );
});

// 戊辰 丁巳 丙寅 乙未, six days after the term entry.
it.each([
  ['threePart', '乙戊戊丁'],
  ['twentyEight', '乙庚戊丁'],
  ['mainOnly', '戊丙甲己'],
])(
  'with hiddenStemTable %s, selects the hidden stems %s',
  (hiddenStemTable, expected) => {
    const chart = buildChart(
      {birthDate: '1988-05-11'},
      {
        hiddenStemTable,
      },
    );

    expect(formatActiveHiddenStems(chart)).toBe(expected);
  },
);

// The births are 0.9, 9.9 and 11.9 days after the term entry.
it.each([
  ['down', [0, 3, 3]],
  ['nearest', [1, 3, 4]],
  ['up', [1, 4, 4]],
])(
  'with luckRounding %s, starts luck at the ages %j',
  (luckRounding, expected) => {
    const charts = ['1988-05-06', '1988-05-15', '1988-05-17'].map(birthDate =>
      buildChart({birthDate}, {luckRounding}),
    );

    expect(charts.map(chart => calculateLuck(chart).startAge)).toEqual(
      expected,
    );
  },
);
