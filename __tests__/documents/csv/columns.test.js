import {
  findMappingErrors,
  matchHeaders,
} from '../../../src/documents/csv/columns';

it.each([
  [
    ['LAST_NAME', 'First Name', 'D.O.B.'],
    ['familyName', 'givenName', 'birthDate'],
  ],
  [
    ['氏　名', '生年月日（西暦）', '※性別'],
    ['fullName', 'birthDate', 'sex'],
  ],
  [
    ['名字', '名前'],
    ['familyName', 'givenName'],
  ],
  [
    ['氏名（カナ）', '氏名（漢字）'],
    ['fullNameKana', 'fullName'],
  ],
  [
    ['住所', '鑑定日'],
    [null, null],
  ],
  [
    ['予約日', '時間'],
    [null, null],
  ],
  [
    ['生年月日', '時間'],
    ['birthDate', 'birthTime'],
  ],
  [
    ['鑑定日', '出生時間'],
    [null, 'birthTime'],
  ],
  [
    ['郵便番号', '都道府県', '市区町村'],
    [null, null, null],
  ],
  [
    ['都道府県', '市区町村', '出生地'],
    [null, null, 'prefecture'],
  ],
  [
    ['氏名（カタカナ）', '姓（ひらがな）', '名（カナ）'],
    ['fullNameKana', 'familyNameKana', null],
  ],
  [
    ['ご氏名', '性別※必須', '生年月日 西暦', '備考2'],
    ['fullName', 'sex', 'birthDate', 'note'],
  ],
])('maps the headers %j to %j', (headers, expected) => {
  expect(matchHeaders(headers)).toEqual(expected);
});

it.each([
  [['familyName', 'sex', 'birthDate'], {code: 'missing', field: 'givenName'}],
  [
    ['fullName', 'sex', 'birthDate', 'birthDate'],
    {code: 'repeated', field: 'birthDate'},
  ],
])('reports the mapping %j as %j', (mapping, expected) => {
  expect(findMappingErrors(mapping)).toEqual([expected]);
});
