import {calculateLuck} from '../../src/bazi/luck';
import {findTermEntry} from '../../src/bazi/solar_terms';
import i18n from '../../src/locales/i18n';
import {buildAnnualDetail} from '../../src/readings/annual_flow';
import {buildWeekReadings} from '../../src/readings/daily';
import {buildLuckReadings} from '../../src/readings/luck_periods';
import {buildMonthlyReadings} from '../../src/readings/monthly';
import {
  describeAgeRange,
  describeLuckStart,
} from '../../src/readings/period_text';
import {MS_PER_DAY, toDateString} from '../../src/utils/dates';
import {buildChart, buildSeededCharts} from '../support/charts';

const timedCharts = buildSeededCharts(1000);
const untimedCharts = buildSeededCharts(1000, {hasBirthTime: false});

function listReasonKeys({scores}) {
  return Object.values(scores).flatMap(({reasons}) =>
    reasons.map(reason => reason.textKey),
  );
}

/** Reads each chart on another date and at another age, selected by `chartIndex`. */
function listTextKeys(chart, chartIndex) {
  const now = Date.UTC(2027, 0, 8) + chartIndex * MS_PER_DAY;
  const days = buildWeekReadings(chart, toDateString(now));
  const periods = buildLuckReadings(chart, toDateString(now));
  const months = buildMonthlyReadings(chart, findTermEntry(now));
  const year = buildAnnualDetail(chart, chartIndex % 101);
  return [
    ...[...days, ...periods].flatMap(reading => [
      reading.headlineKey,
      ...reading.passageKeys,
    ]),
    ...months.map(month => month.adviceKey),
    ...[...days, ...months, year].flatMap(listReasonKeys),
  ];
}

const textKeys = [
  ...new Set([...timedCharts, ...untimedCharts].flatMap(listTextKeys)),
];

it.each(['ja', 'en'])(
  'has %s text for every reading of 1,000 births, with and without a time',
  language => {
    expect(textKeys.filter(key => !i18n.exists(key, {lng: language}))).toEqual(
      [],
    );
  },
);

it('gives twelve months twelve different lines of advice', () => {
  const termEntry = findTermEntry(Date.UTC(2027, 0, 8));
  const adviceCounts = timedCharts.map(
    chart =>
      new Set(
        buildMonthlyReadings(chart, termEntry).map(month => month.adviceKey),
      ).size,
  );

  expect(new Set(adviceCounts)).toEqual(new Set([12]));
});

it('relates no year to an unknown hour', () => {
  const positions = untimedCharts
    .flatMap(
      (chart, chartIndex) =>
        buildAnnualDetail(chart, chartIndex % 101).relations,
    )
    .flatMap(relation => relation.positions);

  expect(new Set(positions)).toEqual(
    new Set(['annual', 'luck', 'year', 'month', 'day']),
  );
});

it('describes the direction and start of the luck periods', () => {
  const luck = calculateLuck(buildChart());

  expect(describeLuckStart(i18n.getFixedT('ja'), luck)).toBe(
    '逆行・立運 3歳（3年11か月）',
  );
});

it('describes a range of one year as a single age', () => {
  expect(describeAgeRange(i18n.getFixedT('ja'), {startAge: 0, endAge: 0})).toBe(
    '0歳',
  );
});

it.each([
  ['ja', '空亡'],
  ['en', 'void month'],
])('cautions in the %s advice of void months only', (language, caution) => {
  const t = i18n.getFixedT(language);
  const termEntry = findTermEntry(Date.UTC(2027, 0, 8));
  const months = timedCharts
    .slice(0, 60)
    .flatMap(chart => buildMonthlyReadings(chart, termEntry));

  expect(months.map(month => t(month.adviceKey).includes(caution))).toEqual(
    months.map(month => month.pillar.isVoid),
  );
});
