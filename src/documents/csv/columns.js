import {foldText} from '../../utils/text_folding';

// 住所 and Address are absent on purpose: they name where a client lives, not the birthplace.
// prettier-ignore
const HEADERS_BY_FIELD = {
  fullName: ['氏名', '名前', 'お名前', '姓名', '顧客名', '顧客氏名', 'お客様名', 'お客様氏名', 'ご氏名', '相談者', '相談者名', 'フルネーム', 'name', 'full name', 'client', 'client name', 'customer name'],
  familyName: ['姓', '氏', '名字', '苗字', '氏名（姓）', '名前（姓）', 'お名前（姓）', 'family name', 'last name', 'surname'],
  givenName: ['名', '下の名前', '氏名（名）', '名前（名）', 'お名前（名）', 'given name', 'first name', 'forename'],
  fullNameKana: ['ふりがな', 'よみがな', 'よみ', '読み', '読み方', '読み仮名', 'かな', '氏名かな', '氏名ふりがな', '氏名のよみ', '名前かな', '名前ふりがな', 'お名前かな', 'お名前ふりがな', 'kana', 'furigana', 'name kana', 'full name in kana'],
  familyNameKana: ['姓のよみ', '姓よみ', '姓かな', '姓ふりがな', 'ふりがな（姓）', 'かな（姓）', 'せい', 'family name in kana', 'family name kana', 'last name kana', 'phonetic last name'],
  sex: ['性別', '男女', '性', 'sex', 'gender'],
  birthDate: ['生年月日', '誕生日', 'お誕生日', '出生日', '出生年月日', '出生日時', '生年月日時', 'birth date', 'date of birth', 'birthday', 'dob', 'born'],
  birthTime: ['出生時刻', '出生時間', '生まれた時間', '生まれた時刻', '誕生時刻', '誕生時間', '出生時', '生時', '時刻', '時間', 'birth time', 'time of birth', 'time'],
  prefecture: ['都道府県', '都道府県名', '県', '出生地', '出生場所', '生まれた場所', '出身', '出身地', '出身県', '出身都道府県', '出生県', '出生都道府県', '出生地（都道府県）', 'prefecture', 'birth prefecture', 'birthplace', 'place of birth'],
  municipality: ['市区町村', '市区町村名', '市町村', '区市町村', '出生市区町村', '出生地（市区町村）', '出生地（市町村）', 'municipality', 'city', 'birth city'],
  addressDetail: ['町名・番地', '町名', '番地', '住所詳細', '出生地詳細', 'town, street', 'address detail'],
  note: ['メモ', '備考', '備考欄', 'ノート', 'コメント', '相談内容', '鑑定メモ', '特記事項', 'note', 'notes', 'memo', 'comment', 'comments', 'remarks'],
};

/** What a column can be imported as. */
export const IMPORT_FIELDS = Object.keys(HEADERS_BY_FIELD);

const PUNCTUATION_PATTERN = /[()[\]【】_\-.,:*※・/]/g;
// As in 生年月日（西暦）, 性別※必須 and 備考2.
const REMARK_PATTERN = /([(（【[※].*|[\d０-９]|西暦|和暦)$/s;
// These match the result of foldHeader.
const KANA_PATTERN = /かな|がな|よみ|読み|kana/;
const DATE_PATTERN = /(日|日付|date)$/;
const POSTCODE_PATTERN = /^(郵便番号|〒|zip|post(al)?code)/;
const BIRTH_PATTERN = /生|出身|birth/;

const KANA_FIELDS = {fullName: 'fullNameKana', familyName: 'familyNameKana'};
const PLACE_FIELDS = ['prefecture', 'municipality', 'addressDetail'];

function foldHeader(header) {
  return foldText(header).replace(PUNCTUATION_PATTERN, '');
}

const fieldsByHeader = new Map(
  IMPORT_FIELDS.flatMap(field =>
    HEADERS_BY_FIELD[field].map(header => [foldHeader(header), field]),
  ),
);

function matchHeader(header) {
  const key = foldHeader(header);
  if (fieldsByHeader.has(key)) {
    return fieldsByHeader.get(key);
  }
  const field = fieldsByHeader.get(
    foldHeader(header.replace(REMARK_PATTERN, '')),
  );
  return (KANA_PATTERN.test(key) ? KANA_FIELDS[field] : field) ?? null;
}

export function hasSeveralColumns(mapping, field) {
  return mapping.indexOf(field) !== mapping.lastIndexOf(field);
}

/**
 * Unmaps the columns that only resemble birth data: a 時間 after 鑑定日 is an appointment, and a
 * 都道府県 beside 郵便番号 or 出生地 is where the client lives.
 */
function omitUnrelatedColumns(mapping, headers) {
  const keys = headers.map(foldHeader);
  const hasHomeAddress =
    keys.some(key => POSTCODE_PATTERN.test(key)) ||
    hasSeveralColumns(mapping, 'prefecture');
  const isAfterOtherDate = index =>
    mapping[index - 1] === null &&
    DATE_PATTERN.test(keys[index - 1]) &&
    !BIRTH_PATTERN.test(keys[index - 1]);

  return mapping.map((field, index) => {
    const isUnrelated =
      (field === 'birthTime' && isAfterOtherDate(index)) ||
      (PLACE_FIELDS.includes(field) && hasHomeAddress);
    return isUnrelated && !BIRTH_PATTERN.test(keys[index]) ? null : field;
  });
}

/** Returns the column mapping for `headers`: one of IMPORT_FIELDS, or null, for each. */
export function matchHeaders(headers) {
  const mapping = omitUnrelatedColumns(headers.map(matchHeader), headers);
  // Beside 名字, the header 名前 means the given name.
  const lacksGivenName =
    mapping.includes('familyName') && !mapping.includes('givenName');
  return mapping.map(field =>
    lacksGivenName && field === 'fullName' ? 'givenName' : field,
  );
}

/** Returns a `{code, field}` for each required field without a column and each with several. */
export function findMappingErrors(mapping) {
  const hasNamePart =
    mapping.includes('familyName') || mapping.includes('givenName');
  const nameFields = hasNamePart ? ['familyName', 'givenName'] : ['fullName'];
  return [
    ...[...nameFields, 'sex', 'birthDate']
      .filter(field => !mapping.includes(field))
      .map(field => ({code: 'missing', field})),
    ...IMPORT_FIELDS.filter(
      field => field !== 'note' && hasSeveralColumns(mapping, field),
    ).map(field => ({code: 'repeated', field})),
  ];
}
