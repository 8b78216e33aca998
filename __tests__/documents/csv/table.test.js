import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import {
  assertImportableRowCount,
  parseTable,
} from '../../../src/documents/csv/table';
import {parseClientRows} from '../../support/csv';

const TABLE = [
  ['氏名', 'ﾌﾘｶﾞﾅ', '性別', '生年月日', '出生時刻', '出生地', '備考'],
  [
    '髙橋　直樹',
    'ﾀｶﾊｼ ﾅｵｷ',
    '男',
    'S61.9.20',
    '12:10',
    '東京都新宿区',
    '転職, "保留";\n次回①',
  ],
  ['山﨑 恵美', '', '女', '1988/5/17', '不明', '福岡', ''],
];
const EXPECTED_ROWS = [
  {
    errors: [],
    noteBody: '転職, "保留";\n次回①',
    fields: {
      familyName: '髙橋',
      givenName: '直樹',
      familyNameKana: 'ﾀｶﾊｼ',
      sex: 'male',
      birthDate: '1986-09-20',
      birthTime: '12:10',
      prefectureCode: '13',
      municipalityCode: '13104',
      addressDetail: null,
    },
  },
  {
    errors: [],
    noteBody: null,
    fields: {
      familyName: '山﨑',
      givenName: '恵美',
      familyNameKana: null,
      sex: 'female',
      birthDate: '1988-05-17',
      birthTime: null,
      prefectureCode: '40',
      municipalityCode: null,
      addressDetail: null,
    },
  },
];
const ENCODERS = {
  'UTF-8': text => Buffer.from(text),
  'UTF-8 with a BOM': text => Buffer.from(`\uFEFF${text}`),
  'UTF-16LE': text => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'UTF-16BE': text => Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
  CP932: text =>
    Encoding.convert(text, {from: 'UNICODE', to: 'SJIS', type: 'array'}),
};
const LAYOUTS = {
  commas: Papa.unparse(TABLE),
  tabs: Papa.unparse(TABLE, {delimiter: '\t'}),
  'quoted cells': Papa.unparse(TABLE, {quotes: true}),
  'CR line endings': Papa.unparse(TABLE, {newline: '\r'}),
  'CRLF within cells': Papa.unparse(TABLE).replace(/\r?\n/g, '\r\n'),
  'semicolons under title rows': `sep=;\n顧客名簿, 2026/12/1\n\n${Papa.unparse(TABLE, {delimiter: ';'})}`,
  'empty rows': Papa.unparse(TABLE.flatMap(row => [row.map(() => ''), row])),
  'reversed columns': Papa.unparse(TABLE.map(row => [...row].reverse())),
};

describe.each(Object.entries(ENCODERS))(
  'a file in %s',
  (encoding, encodeText) => {
    it.each(Object.entries(LAYOUTS))(
      'gives the same records with %s',
      (layout, text) => {
        expect(parseClientRows(encodeText(text))).toMatchObject(EXPECTED_ROWS);
      },
    );
  },
);

describe.each(Object.entries(ENCODERS))(
  'the row count of an undecoded file in %s',
  (encoding, encodeText) => {
    // In UTF-16, 上 contains the byte of a line feed and 夢 that of a quote.
    function buildBase64(rowCount) {
      const rows = '上田 夢,5"x,"一""\n二"\r\n,,\r\n'.repeat(rowCount);
      return Buffer.from(
        encodeText(`名簿\r\n氏名,性別,メモ\r\n${rows}`),
      ).toString('base64');
    }

    beforeEach(() => {
      jest.useRealTimers();
    });

    it('is accepted at 20,000', async () => {
      await expect(
        assertImportableRowCount(buildBase64(20000)),
      ).resolves.toBeUndefined();
    });

    it('is refused at 20,001', async () => {
      await expect(
        assertImportableRowCount(buildBase64(20001)),
      ).rejects.toThrow('tooManyRows');
    });
  },
);

it('decodes the IBM extension bytes that Excel writes for 髙 and 﨑', () => {
  const bytes = Buffer.from('name,sex\n\xFB\xFC\xFA\xB1,F', 'latin1');

  expect(parseTable(bytes).rows[0].cells[0]).toBe('髙﨑');
});

it('numbers rows as a spreadsheet does', () => {
  const {rows} = parseTable(Buffer.from('名簿\n\n氏名,メモ\na,"b\nc"\n,\nd,e'));

  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

it('keeps the first row of a file that has no headers', () => {
  const {rows} = parseTable(Buffer.from('沢田 恵美,女,1988/5/17'));

  expect(rows).toHaveLength(1);
});

it('takes the row before the first date as the header when no header is known', () => {
  const {columns} = parseTable(Buffer.from('Wer;Wann\n沢田 恵美;1988/5/17'));

  expect(columns.map(column => column.header)).toEqual(['Wer', 'Wann']);
});

it('accepts 20,000 rows', () => {
  expect(
    parseTable(Buffer.from(`姓,名\n${'a,b\n'.repeat(20000)}`)).rows,
  ).toHaveLength(20000);
});

it.each([
  ['20,001 rows', `姓,名\n${'a,b\n'.repeat(20001)}`, {code: 'tooManyRows'}],
  ['a zip archive', 'PK\x03\x04', {code: 'workbook'}],
  ['an image', [0x89, 0x50, 0x4e, 0x47, 0xff, 0xff], {code: 'noRows'}],
  ['headers alone', '姓,名\n', {code: 'noRows'}],
  [
    'an unclosed quote',
    '姓,名\na,b\n"c,d\ne,f',
    {code: 'unbalancedQuote', rowNumber: 3},
  ],
])('refuses %s', (description, content, expected) => {
  expect(() => parseTable(Buffer.from(content))).toThrow(
    expect.objectContaining(expected),
  );
});
