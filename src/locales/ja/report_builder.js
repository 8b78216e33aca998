export default {
  title: '鑑定書を作成',
  fileName: '鑑定書',
  sectionsTitle: '{{name}}さんの鑑定書に載せる項目',
  partner: 'お相手：{{name}}さん',
  changePartner: 'お相手を変更',
  notesArePrivate: 'メモは非公開です。選んだときだけ載ります。',
  noSections: '項目を1つ以上選んでください。',
  unavailable: {
    allTopicsOmitted: {
      message: 'すべてのテーマを外しています。',
      action: 'テーマを選ぶ',
    },
    noOtherClient: {
      message: 'もう一人の登録が必要です。',
      action: 'お相手を登録',
    },
    noPartner: {
      message: 'お相手がまだ選ばれていません。',
      action: 'お相手を選ぶ',
    },
    missingStrokes: {
      message: '画数のわからない文字があります。',
      action: '画数を入力',
    },
    noNotes: {message: 'メモはまだありません。', action: 'メモを書く'},
  },
  wordingTitle: 'ご自身の言葉で仕上げる',
  wordingFooter:
    'メッセージとテーマの編集はこの方の記録に保存され、バックアップにも含まれます。',
  message: {
    title: 'お客様へのメッセージ',
    editorTitle: 'メッセージ',
    empty: 'ひとこと添えられます',
    included: 'この鑑定書に載ります',
    placeholder: '例：本日はお越しいただき、ありがとうございました。',
    hint: 'この方の鑑定書だけに載ります。空欄で保存すると、メッセージは載りません。',
  },
  topics: {
    title: 'テーマの編集',
    unedited: '書き換えたり、外したりできます',
    summary: '書き換え {{rewrittenCount}}件・載せない {{omittedCount}}件',
    instructions:
      'テーマをタップすると書き換えられ、チェックを外すと載りません。変わるのはこの方の鑑定書だけです。',
    include: '{{title}}を載せる',
    rewritten: '書き換え済み',
    omitted: '載せない',
  },
  topicEditor: {
    title: '書き換え',
    headline: '見出し',
    body: '本文',
    original: '現在の命式での元の文章',
    omitted: 'このテーマは外しています。一覧でチェックを入れると載ります。',
    reset: {
      action: '元の文章に戻す',
      title: '書き換えた文章を削除しますか？',
      message: 'このテーマは元の文章に戻ります。この操作は取り消せません。',
      done: '元の文章に戻しました',
    },
  },
  review: {
    message:
      '{{topicCount}}件のテーマを編集したあとで、命式が変わりました。内容が合っているかお確かめください。',
    action: '見直す',
    topic: '要見直し',
    keep: 'このままにする',
    editor:
      '書き換えたあとで命式が変わりました。下の元の文章と見比べてから、保存してください。',
  },
  preview: {
    title: 'プレビュー',
    loading: 'ページを作成しています…',
    page: '{{pageNumber}} / {{pageCount}}ページ',
    failed: 'プレビューを表示できません',
  },
  export: {pdf: 'PDFで出力', text: 'テキストで出力'},
  saved: '鑑定書を保存しました',
  openBranding: 'ロゴの設定',
  errors: {
    failed:
      '鑑定書を出力できませんでした。内容は残っています。端末の空き容量を確かめて、もう一度お試しください。',
    timedOut:
      'PDFの作成が時間内に終わりませんでした。内容は残っています。もう一度試すか、項目を減らしてください。',
    logoUnreadable:
      'ロゴを読み込めませんでした。選び直すか削除してから、もう一度お試しください。',
    viewFailed:
      'この画面にページを表示できませんでした。鑑定書の出力はそのまま行えます。',
  },
};
