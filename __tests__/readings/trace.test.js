import {buildSeededBirths} from '../../dev/samples/births';
import {CALCULATION_METHOD_OPTIONS} from '../../src/bazi/calculation_method';
import {calculateChart, listPillars} from '../../src/bazi/chart';
import i18n from '../../src/locales/i18n';
import {formatElementLink} from '../../src/readings/trace/phrases';
import {describeTraceStep} from '../../src/readings/trace/step_text';
import {buildTrace, listTraceableStems} from '../../src/readings/trace/steps';
import {buildChart, buildSeededCharts} from '../support/charts';

const t = i18n.getFixedT('en');

function listHeadlines(trace) {
  return trace.stepIds.map(
    stepId => describeTraceStep(t, trace, stepId).headline,
  );
}

function listAllTraces(chart) {
  return listPillars(chart).flatMap(pillar =>
    listTraceableStems(pillar).map(({role}) =>
      buildTrace(chart, pillar.position, role),
    ),
  );
}

it('derives the ten god of a visible stem in five steps', () => {
  const trace = buildTrace(buildChart(), 'month', 'stem');

  expect(listHeadlines(trace)).toEqual([
    'The day master is 壬',
    '丁 is Yin Fire',
    'Water controls Fire',
    'Their polarities differ',
    'To 壬, 丁 is Direct Wealth',
  ]);
});

it('traces all 100 stem pairs to the ten god on the board', () => {
  const chartsByPair = new Map(
    buildSeededCharts(1500).map(chart => [
      chart.dayMaster + chart.pillars.year.stem,
      chart,
    ]),
  );

  expect(chartsByPair.size).toBe(100);
  for (const chart of chartsByPair.values()) {
    const {stem, stemTenGod} = chart.pillars.year;
    expect(listHeadlines(buildTrace(chart, 'year', 'stem')).at(-1)).toBe(
      `To ${chart.dayMaster}, ${stem} is ${t(`terms.tenGod.${stemTenGod}`)}`,
    );
  }
});

it.each([
  ['companion', 'Both are Water'],
  ['output', 'Water generates Wood'],
  ['wealth', 'Water controls Fire'],
  ['officer', 'Earth controls Water'],
  ['resource', 'Metal generates Water'],
])('links 壬 to its %s group as "%s"', (tenGodGroup, expected) => {
  expect(formatElementLink(t, '壬', tenGodGroup)).toBe(expected);
});

it('gives the day master no ten god', () => {
  const trace = buildTrace(buildChart(), 'day', 'stem');

  expect(listHeadlines(trace).at(-1)).toBe('The day master has no ten god');
});

it('reads a hidden stem equal to the day master as Friend', () => {
  const trace = buildTrace(buildChart(), 'day', 'middle');

  expect(listHeadlines(trace).at(-1)).toBe('To 壬, 壬 is Friend');
});

it.each([
  ['threePart', 'middle', ['Day 12 of the term', 'Day 12 selects 庚']],
  ['threePart', 'main', ['Day 12 of the term', 'Day 12 selects 庚, not 丙']],
  ['twentyEight', 'middle', ['Day 13 of the term', 'Day 13 selects 庚']],
  ['mainOnly', 'main', ['Day 12 of the term', '巳 holds only 丙']],
])(
  'begins with the day count in the %s table for the %s stem',
  (hiddenStemTable, role, expected) => {
    const chart = buildChart({}, {hiddenStemTable});

    expect(listHeadlines(buildTrace(chart, 'month', role)).slice(0, 2)).toEqual(
      expected,
    );
  },
);

it('traces the visible stem when the table has no such role', () => {
  const chart = buildChart(
    {},
    {
      hiddenStemTable: 'mainOnly',
    },
  );

  expect(buildTrace(chart, 'month', 'middle').stem).toBe('丁');
});

describe.each(CALCULATION_METHOD_OPTIONS.hiddenStemTable)(
  'with the %s table',
  hiddenStemTable => {
    const traces = buildSeededBirths(20).flatMap(birth =>
      listAllTraces(calculateChart(birth, {hiddenStemTable})),
    );

    it('traces each active hidden stem to the ten god of its branch', () => {
      const activeTraces = traces.filter(
        trace => trace.isHidden && trace.stem === trace.pillar.activeHiddenStem,
      );

      expect(activeTraces).toHaveLength(80);
      expect(activeTraces.map(trace => trace.derivation.tenGod)).toEqual(
        activeTraces.map(trace => trace.pillar.branchTenGod),
      );
    });

    it.each(['ja', 'en'])(
      'leaves no text key or placeholder in %s',
      language => {
        const text = traces
          .flatMap(trace =>
            trace.stepIds.map(stepId =>
              describeTraceStep(i18n.getFixedT(language), trace, stepId),
            ),
          )
          .map(step => step.headline + step.body)
          .join('\n');

        expect(text).not.toMatch(/\{\{|\$t|(trace|terms|board)\.\w/);
      },
    );
  },
);
