import {parseClientRows, parseSingleRow} from '../../support/csv';

it.each([
  ['14:30', '14:30'],
  ['6:05:00', '06:05'],
  ['１４：３０', '14:30'],
  ['0:00', '00:00'],
  ['930', '09:30'],
  ['14時30分', '14:30'],
  ['14時', '14:00'],
  ['午後2時30分', '14:30'],
  ['午後2時半頃', '14:30'],
  ['午後0時5分', '12:05'],
  ['午前0時5分', '00:05'],
  ['2:30:00 PM', '14:30'],
  ['12:30 a.m.', '00:30'],
  ['12:30 PM', '12:30'],
  ['2pm', '14:00'],
  ['朝6時半', '06:30'],
  ['夕方5時', '17:00'],
  ['夜の11時頃', '23:00'],
  ['分かりません', null],
  ['正午', '12:00'],
  ['1899/12/30 14:30:00', '14:30'],
  ['不明', null],
  ['-', null],
  ['', null],
])('reads the time %j as %s', (cell, expected) => {
  expect(parseSingleRow({出生時刻: cell})).toMatchObject({
    errors: [],
    fields: {birthTime: expected},
  });
});

it.each([
  ['1988/5/17 0:00', null],
  ['1988年5月17日0:00', null],
  ['1988/5/17 午前0:00', null],
  ['1988年5月17日 0時00分', null],
  ['1988年5月17日 午前0時', '00:00'],
  ['1988/5/17(火)14:30', '14:30'],
  ['1988-05-17T14:30:00', '14:30'],
  ['昭和63年5月17日午後2時30分', '14:30'],
])('reads the date cell %s with the time %s', (cell, birthTime) => {
  expect(parseSingleRow({生年月日: cell}).fields).toMatchObject({
    birthDate: '1988-05-17',
    birthTime,
  });
});

it.each([
  ['男', 'male'],
  ['女性', 'female'],
  ['Ｍ', 'male'],
  ['f', 'female'],
  ['FEMALE', 'female'],
  ['M.', 'male'],
])('reads the sex %s as %s', (cell, expected) => {
  expect(parseSingleRow({性別: cell}).fields.sex).toBe(expected);
});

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

it('does not apply the default prefecture to a place abroad', () => {
  expect(parseSingleRow({出生地: 'ロンドン'}, '13').errors).toMatchObject([
    {messageKey: 'csv.cellErrors.unknownPrefecture'},
  ]);
});

it.each([
  ['大阪県堺市', 'unknownPrefecture'],
  ['中国 上海市', 'unknownPrefecture'],
  ['ソウル市', 'unknownPrefecture'],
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

it.each(['沢田 恵美様', '沢田　恵美　様', '沢田 恵美さん'])(
  'drops the honorific of %s',
  cell => {
    expect(parseSingleRow({氏名: cell}).fields.givenName).toBe('恵美');
  },
);

it('joins several note columns under their headers', () => {
  expect(parseSingleRow({相談内容: '転職', 備考: '紹介'}).noteBody).toBe(
    '相談内容\n転職\n\n備考\n紹介',
  );
});

it.each([
  ['fullName', 'csv.cellErrors.lostCharacters', {氏名: '?田 恵美'}],
  ['fullName', 'csv.cellErrors.unsplittableName', {氏名: '沢田恵美'}],
  ['fullName', 'csv.cellErrors.unsplittableName', {氏名: '沢 田 恵美'}],
  ['fullName', 'csv.cellErrors.unsplittableName', {氏名: '沢田恵美 様'}],
  [
    'fullName',
    'csv.cellErrors.nameWithRemark',
    {氏名: '沢田 恵美（旧姓：森）'},
  ],
  [
    'birthplace',
    'csv.cellErrors.conflictingPrefectures',
    {市区町村: '大阪府大阪市'},
  ],
  ['familyName', 'validation.tooLong', {氏名: `${'沢'.repeat(51)} 恵美`}],
  ['sex', 'csv.cellErrors.unreadableSex', {性別: '1'}],
  ['birthDate', 'validation.required', {生年月日: ''}],
  ['birthDate', 'validation.ambiguousDate', {生年月日: '3/4/1983'}],
  ['birthDate', 'validation.impossibleDate', {生年月日: '平成2年2月30日'}],
  ['birthDate', 'csv.cellErrors.dateSerial', {生年月日: '32280'}],
  [
    'birthDate',
    'csv.cellErrors.unreadableTime',
    {生年月日: '1988-05-16T15:00:00Z'},
  ],
  ['birthTime', 'validation.impossibleTime', {出生時刻: '24:30'}],
  ['birthTime', 'csv.cellErrors.ambiguousTime', {出生時刻: '午後12時30分'}],
  ['birthTime', 'csv.cellErrors.unreadableTime', {出生時刻: '14.3'}],
  ['birthTime', 'csv.cellErrors.unreadableTime', {出生時刻: '14'}],
  ['birthTime', 'csv.cellErrors.unreadableTime', {出生時刻: '夜1時'}],
  [
    'birthTime',
    'csv.cellErrors.conflictingTimes',
    {生年月日: '1988/5/17 9:00', 出生時刻: '14:30'},
  ],
  ['birthplace', 'csv.cellErrors.missingPrefecture', {出生地: '府中市'}],
  [
    'birthplace',
    'csv.cellErrors.ambiguousMunicipality',
    {出生地: '大阪府北区'},
  ],
  [
    'birthplace',
    'csv.cellErrors.ambiguousMunicipality',
    {出生地: 'Hokkaido Esashi-cho'},
  ],
  ['addressDetail', 'csv.cellErrors.convertedToDate', {番地: '2001/2/3'}],
  ['note', 'validation.tooLong', {メモ: 'あ'.repeat(50001)}],
])('reports %s with %s (case %#)', (field, messageKey, cellsByHeader) => {
  expect(parseSingleRow(cellsByHeader).errors).toMatchObject([
    {field, messageKey},
  ]);
});

it('reports a row with more cells than headers', () => {
  const [row] = parseClientRows(
    '氏名,性別,生年月日,メモ\n沢田 恵美,女,1988/5/17,転職,結婚',
    '40',
  );

  expect(row.errors).toMatchObject([{field: 'extraCell', value: '結婚'}]);
});
