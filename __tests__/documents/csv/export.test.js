import fc from 'fast-check';
import {
  formatClientLine,
  formatHeaderLine,
} from '../../../src/documents/csv/export';
import i18n from '../../../src/locales/i18n';
import {toDateString, toTimeString} from '../../../src/utils/dates';
import {listMunicipalities, listPrefectures} from '../../../src/utils/places';
import {buildClientFields} from '../../support/builders';
import {buildClientChart} from '../../support/charts';
import {parseClientRows} from '../../support/csv';

const BIRTHPLACES = listPrefectures().flatMap(({code: prefectureCode}) =>
  [null, ...listMunicipalities(prefectureCode).map(({code}) => code)].map(
    municipalityCode => ({prefectureCode, municipalityCode}),
  ),
);

function exportClients(language, clients) {
  const t = i18n.getFixedT(language);
  const lines = clients.map(client =>
    formatClientLine(t, client, buildClientChart(client)),
  );
  return formatHeaderLine(t) + lines.join('');
}

function importValidFields(text) {
  return parseClientRows(text)
    .filter(row => row.errors.length === 0)
    .map(row => row.fields);
}

it('writes a BOM, Japanese headers, place names and the four pillars', () => {
  expect(exportClients('ja', [buildClientFields()])).toBe(
    '\uFEFF姓,名,姓のよみ,性別,生年月日,出生時刻,都道府県,市区町村,町名・番地,年柱,月柱,日柱,時柱\r\n' +
      '沢田,恵美,さわだ,女性,1988-05-17,14:30,福岡県,福岡市,,戊辰,丁巳,壬申,丁未\r\n',
  );
});

it('leaves the time and the hour pillar empty when birthTime is null', () => {
  expect(exportClients('en', [buildClientFields({birthTime: null})])).toContain(
    'Female,1988-05-17,,Fukuoka,Fukuoka-shi,,戊辰,丁巳,壬申,\r\n',
  );
});

it.each([
  '=1+1',
  '+81',
  '-A1',
  '@SUM(A1)',
  '＝A1',
  '1-2-3',
  '１－２',
  '007',
  '1e5',
  'H2-3-4',
])('prefixes %s with an apostrophe, so that it stays text', addressDetail => {
  expect(exportClients('ja', [buildClientFields({addressDetail})])).toContain(
    `,'${addressDetail},`,
  );
});

describe.each(['ja', 'en'])('an export in %s', language => {
  it('imports to the same birthplace for every prefecture and municipality', () => {
    const clients = BIRTHPLACES.map(buildClientFields);

    expect(importValidFields(exportClients(language, clients))).toEqual(
      clients,
    );
  });

  it('imports to the same fields for any text', () => {
    const fragments = [
      ...'=+-@\'",;|\t\n 　?12/a沢𠮷\uFA19ｶ\uFFFD',
      '葛\u{E0100}',
      '2001/2/3',
      '1月2日',
      '不明',
      '姓',
      '福岡市',
    ];
    const text = fc
      .string({unit: fc.constantFrom(...fragments), maxLength: 5})
      .map(value => value.trim())
      .filter(Boolean);
    const wallTime = fc.integer({
      min: Date.UTC(1900, 0, 1),
      max: Date.UTC(2100, 11, 31),
    });
    const client = fc
      .tuple(
        fc.record({
          familyName: text,
          givenName: text,
          familyNameKana: fc.option(text),
          sex: fc.constantFrom('female', 'male'),
          birthDate: wallTime.map(toDateString),
          birthTime: fc.option(wallTime.map(toTimeString)),
          addressDetail: fc.option(text),
        }),
        fc.constantFrom(...BIRTHPLACES),
      )
      .map(([fields, birthplace]) => ({...fields, ...birthplace}));

    fc.assert(
      fc.property(fc.array(client, {minLength: 1}), clients => {
        expect(importValidFields(exportClients(language, clients))).toEqual(
          clients,
        );
      }),
      {seed: 6, numRuns: 200},
    );
  });
});
