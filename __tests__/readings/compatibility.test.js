import {RELATION_TYPES} from '../../src/bazi/relations';
import i18n from '../../src/locales/i18n';
import {
  describePairRelation,
  formatPairNames,
  listPairRelations,
} from '../../src/readings/chart_pair';
import {
  describeCompatibility,
  readCompatibility,
} from '../../src/readings/compatibility';
import {buildClient, buildPartner} from '../support/builders';
import {buildClientChart, buildSeededCharts} from '../support/charts';
import {READING_CASES, listUnresolvedTexts} from '../support/reading_text';

const NAMES = ['沢田', '髙橋'];
const chart = buildClientChart(buildClient());
const partnerChart = buildClientChart(buildPartner());

function buildSeededPairs(hasBirthTime = true) {
  const charts = buildSeededCharts(1000, {hasBirthTime});
  return charts.map((firstChart, index) => [firstChart, charts.at(index - 1)]);
}

function listTextKeys({sections}) {
  return sections.flatMap(({passages}) => passages.map(({textKey}) => textKey));
}

function replaceDayBranch(branch) {
  return {
    ...chart,
    pillars: {...chart.pillars, day: {...chart.pillars.day, branch}},
  };
}

it('lists the combinations and clashes of two charts, hour pillar first', () => {
  expect(listPairRelations(chart, partnerChart).map(({id}) => id)).toEqual([
    'branchCombination-hour-hour-未-午',
    'stemCombination-day-day-壬-丁',
    'stemCombination-day-month-壬-丁',
    'clash-day-year-申-寅',
    'branchCombination-year-month-辰-酉',
  ]);
});

it.each([
  [{}, ['沢田', '髙橋']],
  [{familyName: '沢田'}, ['恵美', '直樹']],
  [{familyName: '沢田', givenName: '恵美'}, ['沢田 (1)', '沢田 (2)']],
])(
  'names a pair whose partner has %j as %j',
  (partnerFields, expectedNames) => {
    expect(
      formatPairNames(
        i18n.getFixedT('en'),
        buildClient(),
        buildPartner(partnerFields),
      ),
    ).toEqual(expectedNames);
  },
);

it('selects passages by day masters, day branches and heaviest elements', () => {
  expect(listTextKeys(readCompatibility(chart, partnerChart))).toEqual([
    'compatibility.dayMasters.stemCombination',
    'compatibility.dayMasters.directWealth',
    'compatibility.dayMasters.directOfficer',
    'compatibility.dayBranches.none',
    'compatibility.elements.shared.unfavorable',
  ]);
});

it('states the basis of a passage from the side of its subject', () => {
  const {sections} = describeCompatibility(
    i18n.getFixedT('ja'),
    readCompatibility(chart, partnerChart),
    NAMES,
  );

  expect(sections[0].passages[2].basis).toEqual([
    '髙橋さんの日主 丁から見て、沢田さんの日主 壬は正官',
  ]);
});

it.each([
  ['子丑', 'branchCombination'],
  ['申子', 'halfTrine'],
  ['子午', 'clash'],
  ['子卯', 'punishment'],
  ['子未', 'harm'],
  ['巳申', 'branchCombination_punishment'],
  ['丑未', 'clash_punishment'],
  ['寅巳', 'punishment_harm'],
  ['午午', 'selfPunishment'],
  ['子子', 'same'],
  ['子寅', 'none'],
])('reads the day branches %s as %s', (branches, expectedId) => {
  const reading = readCompatibility(...Array.from(branches, replaceDayBranch));

  expect(listTextKeys(reading)).toContain(
    `compatibility.dayBranches.${expectedId}`,
  );
});

it('reads a shared element that favours only one person as one passage', () => {
  const favoredChart = {...partnerChart, favorableElements: ['wood', 'fire']};

  const {sections} = describeCompatibility(
    i18n.getFixedT('ja'),
    readCompatibility(chart, favoredChart),
    NAMES,
  );

  expect(sections[2].passages.map(({text}) => text)).toEqual([
    expect.stringContaining(
      '髙橋さんには喜神ですが、沢田さんにはすでに十分です',
    ),
  ]);
});

it('states the basis of equal day masters once', () => {
  const {sections} = readCompatibility(chart, chart);

  expect(sections[0].passages.flatMap(({basis}) => basis)).toHaveLength(1);
});

it('never repeats a passage within a summary', () => {
  const keyLists = buildSeededPairs().map(pair =>
    listTextKeys(readCompatibility(...pair)),
  );

  expect(keyLists.filter(keys => new Set(keys).size !== keys.length)).toEqual(
    [],
  );
});

it('selects the same passages from either side', () => {
  for (const [first, second] of buildSeededPairs()) {
    expect(listTextKeys(readCompatibility(first, second)).sort()).toEqual(
      listTextKeys(readCompatibility(second, first)).sort(),
    );
  }
});

it('lists no relation of an unknown hour', () => {
  const positions = buildSeededCharts(1000, {hasBirthTime: false}).flatMap(
    threePillarChart =>
      listPairRelations(threePillarChart, chart, RELATION_TYPES).map(
        relation => relation.positions[0],
      ),
  );

  expect(new Set(positions)).toEqual(new Set(['year', 'month', 'day']));
});

it.each(READING_CASES)(
  'resolves in %s for 1,000 pairs, hasBirthTime %s',
  (language, hasBirthTime) => {
    const t = i18n.getFixedT(language);

    const descriptions = buildSeededPairs(hasBirthTime).map(pair => ({
      summary: describeCompatibility(t, readCompatibility(...pair), NAMES),
      relations: listPairRelations(...pair).map(relation =>
        describePairRelation(t, relation, NAMES),
      ),
    }));

    expect(descriptions.flatMap(listUnresolvedTexts)).toEqual([]);
  },
);
