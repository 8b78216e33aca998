export default {
  title: '顧客',
  add: '顧客を追加',
  edit: '顧客を編集',
  delete: '顧客を削除',
  count: '{{count}}名',
  neverRead: '未鑑定',
  lastReading: '最終鑑定 {{date}}',
  search: '名前・生年月日・メモを検索',
  searchBuilding:
    'メモと履歴の検索を準備しています。結果はこのあと増えることがあります。',
  searchFailed:
    'メモと履歴を読み込めなかったため、検索結果に漏れがあります。記録は変更していません。',
  unreadable:
    '読み込めない記録が{{count}}件あります。削除せず、この端末に残してあります。',
  sort: '並べ替え',
  sortOrder: {
    lastReading: '最終鑑定日が新しい順',
    name: '名前順',
    created: '登録日が新しい順',
  },
  empty: {
    title: 'まだ顧客がいません',
    message:
      '生年月日と出生地から命式を出します。\nまずはご自身の命式からどうぞ。',
    privacy: '記録はこの端末の中だけに保存されます',
  },
  deletion: {
    title: '{{name}}さんを削除しますか？',
    message: 'この方のメモと鑑定履歴もすべて削除されます。元には戻せません。',
    done: '顧客を削除しました',
  },
  picker: {search: '名前・よみを検索'},
  sections: {name: 'お名前', birth: '生年月日・時刻', birthplace: '出生地'},
  fields: {
    familyName: '姓',
    givenName: '名',
    familyNameKana: '姓のよみ（任意）',
    sex: '性別',
    birthDate: '生年月日',
    birthDateText: '直接入力',
    birthTime: '出生時刻',
    isBirthTimeUnknown: '時刻がわからない',
    prefectureCode: '都道府県',
    municipalityCode: '市区町村（任意）',
    addressDetail: '町名・番地（任意）',
  },
  placeholders: {
    familyName: '例：山田',
    givenName: '例：花子',
    familyNameKana: '例：やまだ',
    birthDateText: '例：S58.8.21、19830821',
    addressDetail: '例：本町1-2',
  },
  sex: {female: '女性', male: '男性'},
  optionalTime: '選択（任意）',
  unknownTime: '不明',
  prefectureFirst: '先に都道府県を選択',
  preview: {
    title: 'この内容の命式',
    incomplete: '生年月日と都道府県を入れると、ここに命式が出ます。',
  },
};
