import {difference} from 'es-toolkit/array/difference';
import {uniq} from 'es-toolkit/array/uniq';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {flattenObject} from 'es-toolkit/object/flattenObject';
import en from '../../src/locales/en';
import i18n from '../../src/locales/i18n';
import ja from '../../src/locales/ja';
import {describeFact, formatBasisItem} from '../../src/readings/basis';
import {describeBondReason, readMarriage} from '../../src/readings/marriage';
import {readTopics} from '../../src/readings/topics';
import {buildSeededCharts} from '../support/charts';

const TODAY = '2027-01-08';
// A text key, a placeholder or a missing value.
const UNRESOLVED_PATTERN = /[a-z]\.[a-z]|\{\{|\$t|undefined|null|NaN|^$/;
const NUMBER_PATTERN = /\d[\d.]*/g;

/** Items that differ only in their numbers use the same text, so one of each is enough. */
function listDistinctItems(records, field) {
  return uniqBy(
    records.flatMap(record => record[field]),
    item => JSON.stringify(item).replace(NUMBER_PATTERN, ''),
  );
}

function readCharts(charts) {
  const marriages = charts.map(chart => readMarriage(chart, TODAY));
  const readings = [
    ...charts.flatMap(chart => readTopics(chart, TODAY)),
    ...marriages.map(({profile}) => profile),
  ];
  return {
    headingKeys: uniq(
      readings.flatMap(({titleKey, headlineKey}) => [titleKey, headlineKey]),
    ),
    passages: listDistinctItems(readings, 'passages'),
    facts: listDistinctItems(readings, 'basis'),
    reasons: listDistinctItems(
      marriages.flatMap(({bondYears}) => bondYears),
      'reasons',
    ),
  };
}

const withTime = readCharts(buildSeededCharts(1000));
const withoutTime = readCharts(buildSeededCharts(1000, {hasBirthTime: false}));

describe.each([
  {language: 'ja', locale: ja, hourPattern: /時柱/, sentenceEnd: /。/g},
  {language: 'en', locale: en, hourPattern: /hour/i, sentenceEnd: /\./g},
])(
  'over 1,000 births in $language',
  ({language, locale, hourPattern, sentenceEnd}) => {
    const t = i18n.getFixedT(language);
    const formatPassage = ({key, parameters}) => t(key, parameters);
    const formatFact = fact => formatBasisItem(t, describeFact(t, fact));

    it.each([
      ['with', withTime],
      ['without', withoutTime],
    ])(
      'resolves every reading %s a birth time',
      (_, {headingKeys, passages, facts, reasons}) => {
        const texts = [
          ...headingKeys.map(key => t(key)),
          ...passages.map(formatPassage),
          ...facts.map(formatFact),
          ...reasons.map(reason => describeBondReason(t, reason)),
        ];

        expect(texts.filter(text => UNRESOLVED_PATTERN.test(text))).toEqual([]);
      },
    );

    it('names no unknown hour in a basis', () => {
      const texts = withoutTime.facts.map(formatFact);

      expect(texts.filter(text => hourPattern.test(text))).toEqual([]);
    });

    it('has two or three sentences in every passage', () => {
      const sentenceCounts = [
        ...withTime.passages,
        ...withoutTime.passages,
      ].map(passage => formatPassage(passage).match(sentenceEnd).length);

      expect(difference(sentenceCounts, [2, 3])).toEqual([]);
    });

    it('uses no headline or passage twice', () => {
      const texts = Object.values(
        flattenObject({
          topics: locale.topics,
          profile: locale.marriage.profile,
        }),
      );

      expect(uniq(texts)).toEqual(texts);
    });
  },
);

it('highlights no unknown hour', () => {
  const positions = withoutTime.facts
    .flatMap(({cells}) => cells)
    .map(({position}) => position);

  expect(uniq(positions).sort()).toEqual(['day', 'month', 'year']);
});
