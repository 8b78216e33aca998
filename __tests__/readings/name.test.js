import {range} from 'es-toolkit/math/range';
import {createSeededRandom} from '../../dev/samples/random';
import i18n from '../../src/locales/i18n';
import {analyzeName} from '../../src/name_analysis/analysis';
import {describeNameResults} from '../../src/readings/name';
import {pickInteger} from '../../src/utils/sampling';
import {buildClient} from '../support/builders';
import {buildChart, buildSeededCharts} from '../support/charts';
import {READING_CASES, listUnresolvedTexts} from '../support/reading_text';

it.each([
  ['ja', 'title'],
  ['ja', 'meaning'],
  ['en', 'title'],
  ['en', 'meaning'],
])('has a distinct %s %s for each of the 81 numbers', (language, field) => {
  const numbers = i18n.getResource(language, 'translation', 'name.numbers');

  expect(new Set(range(1, 82).map(number => numbers[number][field])).size).toBe(
    81,
  );
});

it.each(READING_CASES)(
  'resolves in %s for 1,000 births and stroke counts, hasBirthTime %s',
  (language, hasBirthTime) => {
    const t = i18n.getFixedT(language);
    const random = createSeededRandom(1);
    const pickOverrides = () =>
      Array.from('沢田恵美', char => ({
        char,
        form: 'new',
        strokes: 1 + pickInteger(random, 64),
      }));

    const descriptions = buildSeededCharts(1000, {hasBirthTime}).map(chart =>
      describeNameResults(
        t,
        analyzeName(buildClient(), chart, pickOverrides()).results,
      ),
    );

    expect(descriptions.flatMap(listUnresolvedTexts)).toEqual([]);
  },
);

it('refers to the earlier grid when a number recurs', () => {
  const {results} = analyzeName(
    {familyName: '林', givenName: '誠'},
    buildChart(),
  );

  const {grids} = describeNameResults(i18n.getFixedT('en'), results);

  expect(grids[4].meaning).toMatch(/^The Person grid has the same number/);
});
