export default {
  appName: 'よはしら',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  edit: '編集',
  retry: '再試行',
  save: '保存',
  today: '今日',
  loading: '読み込み中',
  select: '選択',
  notSelected: '選択しない',
  clearSearch: '検索をクリア',
  noMatches: {
    title: '見つかりませんでした',
    message: '短い言葉や別の言葉でお試しください。',
    showAll: 'すべて表示',
  },
  exportDestination: {
    title: '書き出し先',
    share: '共有する',
    save: '端末に保存',
  },
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容は保存されません。',
    confirm: '破棄する',
    cancel: '編集を続ける',
  },
  saveFailed:
    '保存できませんでした。入力内容はこの画面に残っています。端末の空き容量を確かめて、もう一度お試しください。',
  deleteFailed: {
    title: '削除できませんでした',
    message: '記録はそのまま残っています。もう一度お試しください。',
  },
  unsavedChanges:
    '未保存の変更があります。アプリを閉じる前に、端末の空き容量を確かめて再試行してください。',
  loadFailed: {
    title: '記録を読み込めませんでした',
    message:
      '保存されている記録は変更していません。再試行しても直らないときは、端末を再起動してください。',
  },
  reloadFailed: {
    title: '復元した記録を開けません',
    message:
      '復元は完了し、記録はバックアップの内容に置き換わっています。再試行しても直らないときは、端末を再起動してください。',
  },
  unsupportedDate: {
    title: '端末の日付をご確認ください',
    message:
      '端末の日付が{{date}}になっています。よはしらの暦は1900年から2100年までです。端末の設定で日付を直してから、アプリに戻ってください。記録はそのまま残っています。',
  },
};
