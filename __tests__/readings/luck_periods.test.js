import i18n from '../../src/locales/i18n';
import {buildLuckReadings} from '../../src/readings/luck_periods';
import {buildSeededCharts} from '../support/charts';

const charts = buildSeededCharts(300);

function listRepeatedPassages(t, chart) {
  const passages = buildLuckReadings(chart, '2027-01-08')
    .flatMap(reading => reading.passageKeys)
    .map(key => t(key));
  return passages.filter((passage, index) => passages.indexOf(passage) < index);
}

it.each(['ja', 'en'])(
  'repeats no %s passage across the luck periods of a chart',
  language => {
    const t = i18n.getFixedT(language);

    expect(charts.flatMap(chart => listRepeatedPassages(t, chart))).toEqual([]);
  },
);
