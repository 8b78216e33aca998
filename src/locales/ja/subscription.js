export default {
  productName: 'よはしら Pro',
  upgrade: 'アップグレード',
  lockedTab: '{{name}}、ロック中',
  checking: '購入状況を確認しています…',
  checkFailed: '購入状況を確認できませんでした',
  features: {
    unlimitedClients: {
      title: '顧客を何人でも',
      description:
        '無料プランで登録できる顧客は{{limit}}人までです。Proなら上限はありません。',
    },
    topics: {
      title: '12のテーマを読む',
      description:
        '基本性格に加えて11のテーマを、命式上の根拠とともに読めます。',
    },
    monthly: {
      title: '動く月を見きわめる',
      description:
        'これから12か月の仕事・金運・恋愛を、点数の理由とともに見られます。',
    },
    marriage: {
      title: '縁が動く年を知る',
      description:
        '配偶者像と、これから30年のうち縁が動きやすい年がわかります。',
    },
    name: {
      title: '姓名からも読む',
      description: '五格と数の意味、三才配置を求め、命式と照らし合わせます。',
    },
    compatibility: {
      title: '二人の相性を読む',
      description:
        '二人の命式の間にある合や冲を、まとめの文章とともに見られます。',
    },
    compare: {
      title: '二つの命式を並べる',
      description: '二つの命式の関係を、線と一覧で見比べられます。',
    },
    annualTimeline: {
      title: '年ごとの流れを追う',
      description: '毎年の干支と通変星を、年齢に沿ってたどれます。',
    },
    report: {
      title: '屋号入りの鑑定書',
      description:
        '載せる項目を選び、ロゴ入りのA4 PDFやテキストに書き出せます。',
    },
    backup: {
      title: '記録の控えを残す',
      description: '顧客・メモ・鑑定履歴を、一つのバックアップに書き出せます。',
    },
    restore: {
      title: '新しい端末へ移す',
      description: '顧客・メモ・鑑定履歴を、バックアップから復元できます。',
    },
    csvExport: {
      title: '顧客一覧を表計算で',
      description: '顧客一覧をCSVファイルに書き出せます。',
    },
    csvImport: {
      title: '顧客名簿を取り込む',
      description: 'CSVファイルから、顧客をまとめて登録できます。',
    },
  },
};
