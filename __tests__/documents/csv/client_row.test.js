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
