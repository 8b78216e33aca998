import {calculateChart} from '../../src/bazi/chart';
import {findBondYears, readMarriage} from '../../src/readings/marriage';
import {buildChart} from '../support/charts';

const TODAY = '2027-01-08';
const chart = buildChart();

describe('findBondYears', () => {
  it('finds the years with 3 points or more among 30', () => {
    expect(findBondYears(chart, 2027).map(({year}) => year)).toEqual([
      2027, 2037, 2039, 2048, 2049,
    ]);
  });

  it('keeps every matching rule as a reason', () => {
    expect(findBondYears(chart, 2027)[0].reasons).toEqual([
      {type: 'spouseStarBranch', characters: ['未'], points: 1},
      {type: 'stemCombination', characters: ['丁', '壬'], points: 2},
    ]);
  });

  it.each([
    [2019, 2048],
    [2020, 2049],
  ])(
    'from %i includes the thirtieth year, %i, and no later one',
    (firstYear, expected) => {
      expect(findBondYears(chart, firstYear).at(-1).year).toBe(expected);
    },
  );

  it('gives the age reached in each year', () => {
    expect(findBondYears(chart, 2027).map(({age}) => age)).toEqual([
      39, 49, 51, 60, 61,
    ]);
  });

  it('marks a void year', () => {
    expect(findBondYears(chart, 2018)[0]).toMatchObject({
      year: 2018,
      branch: '戌',
      isVoid: true,
    });
  });
});

describe('readMarriage', () => {
  it.each([
    ['female', ['friend', 'high', 'year']],
    ['male', ['friend', 'high', 'month']],
  ])('reads the spouse star of a %s client', (sex, expected) => {
    const {profile} = readMarriage(buildChart({sex}), TODAY);

    expect(profile.basis.map(fact => fact.value)).toEqual(expected);
  });

  it.each([
    ['1977-01-07', '00:30', ['medium', 'hidden']],
    ['2096-05-28', '09:36', ['low', 'none']],
  ])(
    'matches a star that is not shown to its share, for a birth on %s',
    (birthDate, birthTime, expected) => {
      const birth = {birthDate, birthTime, sex: 'male', longitude: 135};

      const {profile} = readMarriage(calculateChart(birth), TODAY);

      expect(profile.basis.slice(1).map(fact => fact.value)).toEqual(expected);
    },
  );

  it('starts at the year of a future birth', () => {
    const futureChart = buildChart({birthDate: '2100-12-31'});

    expect(readMarriage(futureChart, TODAY).years[0]).toMatchObject({
      year: 2100,
      age: 0,
    });
  });
});
