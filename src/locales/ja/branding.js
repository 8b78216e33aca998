export default {
  title: '屋号とロゴ',
  sectionTitle: '鑑定書',
  purpose: '鑑定書の冒頭に入ります',
  businessName: '屋号',
  businessNamePlaceholder: '屋号または鑑定士名（任意）',
  preview: {
    title: '鑑定書での見え方',
    hint: '変更はすぐに保存され、すべての鑑定書に反映されます。',
    clientName: 'お名前 様',
  },
  logo: {
    title: 'ロゴ',
    pick: 'ロゴを選ぶ',
    replace: 'ロゴを変更',
    remove: 'ロゴを削除',
    hint: '背景が白か透明のPNG・JPEGがきれいに印刷されます。画像はアプリの中に保存されます。',
  },
  removal: {
    title: 'ロゴを削除しますか？',
    message: '端末にある元の写真は残ります。',
    done: 'ロゴを削除しました',
  },
  errors: {
    pickFailed:
      '画像を開けませんでした。設定は変わっていません。もう一度試すか、別の画像を選んでください。',
    unsupportedFormat:
      'この形式の画像は使えません。設定は変わっていません。PNGかJPEGを選んでください。',
    tooLarge:
      '画像が大きすぎます。設定は変わっていません。3MB以下の画像を選んでください。',
    writeFailed:
      'ロゴを保存できませんでした。設定は変わっていません。端末の空き容量を確かめて、もう一度お試しください。',
    unreadable:
      '保存されたロゴを読み込めませんでした。選び直すか、削除してください。',
  },
};
