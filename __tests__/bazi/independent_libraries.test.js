import {eqtime, julian, planetposition, solar} from 'astronomia';
import earthSeries from 'astronomia/data/vsop87Bearth';
import {Solar} from 'lunar-javascript';
import {calculateEquationOfTime} from '../../src/bazi/equation_of_time';
import {LIFE_STAGES} from '../../src/bazi/life_stages';
import {TEN_GODS} from '../../src/bazi/ten_gods';
import solarTerms from '../../src/data/solar_terms.json';
import {MS_PER_HOUR, MS_PER_MINUTE} from '../../src/utils/dates';
import {floorMod} from '../../src/utils/math';
import {buildSeededCharts, formatPillars} from '../support/charts';

const DEGREES_PER_RADIAN = 180 / Math.PI;
const earth = new planetposition.Planet(earthSeries);
const charts = buildSeededCharts(2000);

describe('astronomia', () => {
  const toEphemerisDay = instantUtc => julian.DateToJDE(new Date(instantUtc));

  it('puts the sun within a minute of every term entry', () => {
    const secondsPerDegree = (365.2422 * 86400) / 360;
    const errorSeconds = solarTerms.flatMap(({epochMinutes}) =>
      epochMinutes.map((minutes, index) => {
        const {lon} = solar.apparentVSOP87(
          earth,
          toEphemerisDay(minutes * MS_PER_MINUTE),
        );
        const errorDegrees =
          floorMod(lon * DEGREES_PER_RADIAN - (285 + 15 * index) + 180, 360) -
          180;
        return Math.abs(errorDegrees) * secondsPerDegree;
      }),
    );

    expect(Math.max(...errorSeconds)).toBeLessThan(60);
  });

  it('agrees with the equation of time within 3 seconds', () => {
    const errorSeconds = charts.map(({birthInstantUtc}) => {
      const expectedMinutes =
        eqtime.e(toEphemerisDay(birthInstantUtc), earth) *
        DEGREES_PER_RADIAN *
        4;
      return (
        Math.abs(calculateEquationOfTime(birthInstantUtc) - expectedMinutes) *
        60
      );
    });

    expect(Math.max(...errorSeconds)).toBeLessThan(3);
  });
});

describe('lunar-javascript, on 2,000 seeded births', () => {
  const TEN_GOD_NAMES =
    '比肩 劫财 食神 伤官 偏财 正财 七杀 正官 偏印 正印'.split(' ');
  const LIFE_STAGE_NAMES =
    '长生 沐浴 冠带 临官 帝旺 衰 病 死 墓 绝 胎 养'.split(' ');

  function calculatePeerChart(wallTime) {
    const numbers = new Date(wallTime).toISOString().split(/\D/, 6).map(Number);
    return Solar.fromYmdHms(...numbers)
      .getLunar()
      .getEightChar();
  }

  // Its term entries are in UTC+8, and it has no solar time.
  const cases = charts.map(chart => ({
    byInstant: calculatePeerChart(chart.birthInstantUtc + 8 * MS_PER_HOUR),
    bySolarTime: calculatePeerChart(chart.solarTime.wallTime),
  }));

  it('gives the same pillars', () => {
    expect(charts.map(chart => formatPillars(chart.pillars))).toEqual(
      cases.map(({byInstant, bySolarTime}) =>
        [
          byInstant.getYear(),
          byInstant.getMonth(),
          bySolarTime.getDay(),
          bySolarTime.getTime(),
        ].join(' '),
      ),
    );
  });

  it('gives the same void branches', () => {
    expect(charts.map(chart => chart.voidBranches.join(''))).toEqual(
      cases.map(({bySolarTime}) => bySolarTime.getDayXunKong()),
    );
  });

  it('gives the same ten god for the hour stem', () => {
    expect(
      charts.map(
        chart => TEN_GOD_NAMES[TEN_GODS.indexOf(chart.pillars.hour.stemTenGod)],
      ),
    ).toEqual(cases.map(({bySolarTime}) => bySolarTime.getTimeShiShenGan()));
  });

  it('gives the same life stage for the hour branch', () => {
    expect(
      charts.map(
        chart =>
          LIFE_STAGE_NAMES[LIFE_STAGES.indexOf(chart.pillars.hour.lifeStage)],
      ),
    ).toEqual(cases.map(({bySolarTime}) => bySolarTime.getTimeDiShi()));
  });
});
