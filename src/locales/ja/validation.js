export default {
  checkFields: '入力内容を確認してください',
  required: '入力してください',
  selectionRequired: '選択してください',
  tooLong: '{{maxLength}}文字以内で入力してください',
  dateRequired: '日付を選択してください',
  impossibleDate: 'この日付は暦にありません',
  dateOutOfRange: '1900年から2100年までの日付にしてください',
  futureDate: '今日までの日付にしてください',
  impossibleTime: '0:00から23:59までの時刻にしてください',
  municipalityMismatch: '選んだ都道府県の市区町村を選択してください',
};
