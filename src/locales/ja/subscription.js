export default {
  productName: 'よはしら Pro',
  upgrade: 'アップグレード',
  lockedTab: '{{name}}、ロック中',
  checking: '購入状況を確認しています…',
  checkFailed: '購入状況を確認できません',
  restoring: '復元しています…',
  paywall: {
    tagline: '鑑定の仕事に必要なすべてを',
    clientLimitReached: '顧客をさらに登録するにはProが必要です',
    loadingPrice: '料金を読み込み中',
    storeUnavailable:
      'ストアに接続できませんでした。通信状況と、ストアへのサインインを確かめてください。',
    prices: {
      day: '{{price}} / {{count}}日',
      week: '{{price}} / {{count}}週間',
      month: '{{price}} / {{count}}か月',
      year: '{{price}} / {{count}}年',
    },
    renewal:
      '自動で更新されます。いつでも解約できます。\n購入しなくても、無料プランは使えます。',
    subscribe: 'Proに登録する',
    purchasing: '購入手続き中…',
    restore: '購入を復元',
    terms: '利用規約',
    privacy: 'プライバシー',
    success: 'よはしら Proが有効になりました',
  },
  outcomes: {
    pending:
      '承認またはお支払いを待っています。ストアで確定しだい、Proを使えるようになります。',
    cancelled: 'キャンセルしました。\n料金はかかりません。',
    restored: '購入を復元しました。',
    nothingToRestore:
      '復元できる購入がありません。購入したときのアカウントでストアにサインインしているか確かめてください。',
    failed:
      'ストアでの手続きを完了できませんでした。記録はそのままです。もう一度試すか、お支払い済みなら購入を復元してください。',
  },
  settings: {
    title: 'サブスクリプション',
    upgrade: 'Proにアップグレード',
    restore: '購入を復元',
    manage: 'サブスクリプションを管理',
    manageFailed:
      'ストアを開けませんでした。ストアのアプリからお試しください。',
  },
  statuses: {
    free: {
      title: '無料プラン',
      description:
        '顧客は{{limit}}名まで登録できます。保存済みの記録は、すべて閲覧・編集できます。',
    },
    pro: {
      title: 'よはしら Pro',
      description: '有効です。すべての機能を使えます。',
    },
    unverified: {
      title: 'Proは一時停止中です',
      description:
        'インターネットに接続して、購入状況を確認してください。記録はすべて閲覧・編集できます。',
    },
  },
  groups: {
    clients: {
      title: '顧客を無制限に',
      description: '無料プランは{{limit}}名まで',
    },
    readings: {
      title: 'すべての鑑定',
      description: '12のテーマ・月運・結婚・姓名判断',
    },
    comparison: {
      title: '二人の命式と時期',
      description: '相性・命式の比較・年運の年表',
    },
    reports: {
      title: '屋号入りの鑑定書',
      description: 'ロゴ入りのA4 PDF、またはテキスト',
    },
    data: {
      title: 'バックアップとCSV',
      description: '機種変更でも記録をまるごと移行',
    },
  },
  features: {
    unlimitedClients: {
      title: '顧客を何人でも',
      description:
        '無料プランで登録できる顧客は{{limit}}名までです。Proなら上限はありません。',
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
