import {findTermEntry} from '../../src/bazi/solar_terms';
import {
  buildAnnualDetail,
  buildAnnualFlow,
  listTimelinePeriods,
} from '../../src/readings/annual_flow';
import {buildDayReading, buildWeekReadings} from '../../src/readings/daily';
import {buildLuckReadings} from '../../src/readings/luck_periods';
import {buildMonthlyReadings, findBestMonth} from '../../src/readings/monthly';
import {buildChart, formatPillars} from '../support/charts';

const chart = buildChart();

describe('day readings', () => {
  it('composes the ten god, the relations to the day pillar and void', () => {
    expect(buildDayReading(chart, '2027-01-08').passageKeys).toEqual([
      'today.tenGod.directWealth.passage',
      'today.stemCombination.directWealth',
      'today.branchRelations.harm',
      'today.void',
    ]);
  });

  it('has one passage for a branch that both combines and punishes', () => {
    expect(buildDayReading(chart, '2027-01-14').passageKeys).toEqual([
      'today.tenGod.robWealth.passage',
      'today.branchRelations.branchCombination_punishment',
    ]);
  });

  it('lists seven days across the end of a year', () => {
    expect(
      buildWeekReadings(chart, '2026-12-29').map(({date}) => date.slice(5)),
    ).toEqual(['12-29', '12-30', '12-31', '01-01', '01-02', '01-03', '01-04']);
  });
});

describe('monthly readings', () => {
  const months = buildMonthlyReadings(
    chart,
    findTermEntry(Date.UTC(2027, 0, 8)),
  );

  it('lists twelve term months from the one in force', () => {
    expect(formatPillars(months.map(month => month.pillar))).toBe(
      '辛丑 壬寅 癸卯 甲辰 乙巳 丙午 丁未 戊申 己酉 庚戌 辛亥 壬子',
    );
  });

  it.each([
    ['work', '戊申'],
    ['money', '壬子'],
    ['love', '丁未'],
  ])('finds the best month for %s', (axis, expected) => {
    expect(formatPillars([findBestMonth(months, axis).pillar])).toBe(expected);
  });

  it.each([
    ['the higher overall score', [2, 4], 1],
    ['the earlier month', [3, 3], 0],
  ])('breaks a tie by %s', (_, overallScores, expectedIndex) => {
    const tiedMonths = overallScores.map((score, monthNumber) => ({
      termEntry: {monthNumber},
      scores: {overall: {score}, work: {score: 4}},
    }));

    expect(findBestMonth(tiedMonths, 'work')).toBe(tiedMonths[expectedIndex]);
  });
});

describe('luck readings', () => {
  it('starts with the month pillar before the start age', () => {
    expect(buildLuckReadings(chart, '2027-01-08')[0]).toMatchObject({
      stem: '丁',
      branch: '巳',
      startAge: 0,
      endAge: 2,
    });
  });

  it('lists only the ten periods when the start age is 0', () => {
    const earlyStartChart = buildChart({
      birthDate: '1997-07-07',
      birthTime: '10:00',
    });

    expect(buildLuckReadings(earlyStartChart, '2027-01-08')).toHaveLength(10);
  });

  it.each([
    ['1988-05-16', []],
    ['1988-05-17', [0]],
    ['2031-05-16', [33]],
    ['2031-05-17', [43]],
  ])(
    'on %s marks the periods that start at %j as current',
    (today, expected) => {
      const currentPeriods = buildLuckReadings(chart, today).filter(
        period => period.isCurrent,
      );

      expect(currentPeriods.map(period => period.startAge)).toEqual(expected);
    },
  );

  it.each([
    [3, 'luck.tenGod.indirectWealth.child'],
    [33, 'luck.tenGod.robWealth.adult'],
    [73, 'luck.tenGod.directOfficer.senior'],
  ])(
    'words the period from age %i for that time of life',
    (startAge, expected) => {
      const reading = buildLuckReadings(chart, '2027-01-08').find(
        period => period.startAge === startAge,
      );

      expect(reading.passageKeys[0]).toBe(expected);
    },
  );
});

describe('annual flow', () => {
  it('divides the 101 years among the luck periods', () => {
    expect(
      listTimelinePeriods(chart).map(period => period.ages.length),
    ).toEqual([3, 10, 10, 10, 10, 10, 10, 10, 10, 10, 8]);
  });

  it('starts with the calendar year of a birth before 立春', () => {
    expect(
      buildAnnualFlow(buildChart({birthDate: '2025-01-30'}), 0),
    ).toMatchObject({year: 2025, pillar: {stem: '乙', branch: '巳'}});
  });

  it('relates the year to the luck period and the natal pillars', () => {
    const {relations} = buildAnnualDetail(chart, 39);

    expect(relations.map(({type, positions}) => [...positions, type])).toEqual([
      ['annual', 'luck', 'clash'],
      ['annual', 'luck', 'punishment'],
      ['annual', 'day', 'stemCombination'],
      ['luck', 'year', 'stemCombination'],
      ['luck', 'hour', 'clash'],
      ['luck', 'hour', 'punishment'],
    ]);
  });
});
