import {parseSingleRow} from '../../support/csv';

it.each([
  ['京都', '26', null, null],
  ['京都市', '26', '26100', null],
  ['東京都府中市', '13', '13206', null],
  ['広島県府中市', '34', '34208', null],
  ['広島県安芸郡府中町', '34', '34302', null],
  ['福島県郡山市', '07', '07203', null],
  ['三重県四日市市', '24', '24202', null],
  ['福岡県福岡市博多区博多駅前1-2', '40', '40132', '博多駅前1-2'],
  ['福岡 博多区', '40', '40132', null],
  ['神奈川県 川崎', '14', '14130', null],
  ['神奈川県茅ケ崎市', '14', '14207', null],
  ['Yokohama, Kanagawa, Japan', '14', '14100', null],
  ['Fukuoka City', '40', '40130', null],
  ['〒812-0011 福岡県福岡市博多区', '40', '40132', null],
  ['日本 福岡県福岡市', '40', '40130', null],
  ['軽井沢町（長野県）', '20', '20321', null],
  ['福岡県（北九州市）', '40', '40100', null],
  ['旧浦和市（埼玉県）', '11', null, '旧浦和市'],
  ['TŌKYŌ', '13', null, null],
  ['埼玉県浦和市', '11', null, '浦和市'],
  ['静岡県清水市', '22', null, '清水市'],
  ['静岡県浜松市中区', '22', '22130', '中区'],
])(
  'reads the birthplace %s',
  (cell, prefectureCode, municipalityCode, addressDetail) => {
    expect(parseSingleRow({出生地: cell}).fields).toMatchObject({
      prefectureCode,
      municipalityCode,
      addressDetail,
    });
  },
);

it('finds the municipality within the default prefecture', () => {
  expect(parseSingleRow({出生地: '府中市'}, '34').fields.municipalityCode).toBe(
    '34208',
  );
});

it.each([
  ['大阪県堺市', 'unknownPrefecture'],
  ['中国 上海市', 'unknownPrefecture'],
  ['ソウル市', 'unknownPrefecture'],
  ['ロンドン', 'unknownPrefecture'],
  ['読谷村', 'outsideDefaultPrefecture'],
  ['北佐久郡軽井沢町', 'outsideDefaultPrefecture'],
  ['伊達市', 'outsideDefaultPrefecture'],
])('does not move %s into the default prefecture', (cell, errorCode) => {
  expect(parseSingleRow({出生地: cell}, '13').errors).toMatchObject([
    {messageKey: `csv.cellErrors.${errorCode}`},
  ]);
});

it('applies the default prefecture to an abolished municipality', () => {
  expect(parseSingleRow({出生地: '保谷市'}, '13').fields).toMatchObject({
    prefectureCode: '13',
    addressDetail: '保谷市',
  });
});

it('reads a municipality cell that repeats the prefecture', () => {
  expect(parseSingleRow({市区町村: '福岡県北九州市'}).fields).toMatchObject({
    municipalityCode: '40100',
    addressDetail: null,
  });
});

describe('a municipality cell without a prefecture', () => {
  function parseMunicipalityCell(cell, defaultPrefectureCode = '13') {
    return parseSingleRow({出生地: '', 市区町村: cell}, defaultPrefectureCode);
  }

  it.each([
    ['横浜', '14', '14100'],
    ['Yokohama', '14', '14100'],
    ['川崎', '14', '14130'],
    ['府中', '13', '13206'],
  ])(
    'reads %s in prefecture %s as %s',
    (cell, prefectureCode, municipalityCode) => {
      expect(parseMunicipalityCell(cell).fields).toMatchObject({
        prefectureCode,
        municipalityCode,
      });
    },
  );

  it.each([
    '台北市',
    '台北',
    '上海市浦東新区',
    '釜山広域市',
    '遼寧省鞍山市',
    '香港',
    'London',
  ])('refuses the foreign place %s', cell => {
    expect(parseMunicipalityCell(cell).errors).toMatchObject([
      {messageKey: 'csv.cellErrors.unknownPrefecture'},
    ]);
  });

  it('does not choose between 横浜市 and the 横浜町 of the default prefecture', () => {
    expect(parseMunicipalityCell('横浜', '02').errors).toMatchObject([
      {messageKey: 'csv.cellErrors.ambiguousMunicipality'},
    ]);
  });

  it('does not prefer the ward 美浜区 to the towns of that name', () => {
    expect(parseMunicipalityCell('美浜').errors).toMatchObject([
      {messageKey: 'csv.cellErrors.outsideDefaultPrefecture'},
    ]);
  });
});
