export default {
  title: 'バックアップと復元',
  sectionTitle: '記録の保管',
  lastBackup: '前回：{{date}}',
  neverBackedUp: 'バックアップ未作成',
  pleaseWait: '処理が終わるまでお待ちください',
  unchanged: 'この端末の記録は変更していません。',
  showClients: '顧客一覧を見る',
  states: {
    never: '記録はこの端末だけに保存されます。',
    changed: 'その後に変更した記録があります。',
    current: 'その後の変更はありません。',
  },
  reminder: {
    overdue:
      '前回のバックアップから{{dayCount}}日を過ぎ、その後に変更した記録があります。',
    never:
      '記録を始めて{{dayCount}}日を過ぎましたが、バックアップがまだありません。',
    action: '作成する',
  },
  export: {
    title: 'バックアップ',
    description:
      'すべての顧客・メモ・鑑定履歴を、設定やロゴと一緒に一つのファイルにまとめます。',
    action: 'バックアップを作成',
    privacy:
      'ファイルにパスワードはかかりません。この端末とは別の、他人が開けない場所に保管してください。',
    destination:
      'バックアップの日付は「端末に保存」を選んだときだけ更新されます。',
    progress: 'バックアップを作成しています',
    completed: 'バックアップを書き出しました。',
    unknown:
      'この端末では共有の結果を確認できないため、バックアップの日付は更新していません。共有先を確かめるか、「端末に保存」をお使いください。',
    omitted:
      '読み込めない記録{{count}}件は含まれていません。削除せず、この端末に残してあります。',
  },
  restore: {
    title: '復元',
    description:
      'この端末の記録を、バックアップの内容にすべて置き換えます。置き換える前に内容を確認できます。',
    action: 'ファイルを選ぶ',
    progress: 'バックアップを確認しています',
  },
  review: {
    title: 'この内容で復元しますか？',
    description:
      'この端末の記録はすべて置き換わります。今の記録との統合は行いません。',
    createdAt: 'バックアップの作成日時',
    columns: {current: '現在', backup: '復元後'},
    rows: {
      client: '顧客',
      note: 'メモ',
      historyEntry: '鑑定履歴',
      logo: 'ロゴ',
    },
    rowLabel: '{{label}}：現在 {{currentValue}}、復元後 {{backupValue}}',
    present: 'あり',
    absent: 'なし',
    fewer: '{{lostCount}}件減',
    changesLost:
      'バックアップしていない変更があります。残したいときは、キャンセルして先にバックアップを作成してください。',
    action: 'すべて置き換える',
  },
  confirmation: {
    title: 'すべて置き換えますか？',
    message:
      'この端末の記録を、{{createdAt}} のバックアップに置き換えます。元には戻せません。',
    confirm: '置き換える',
  },
  restoring: {
    title: '復元しています',
    message:
      'アプリを開いたままお待ちください。すべて書き込むまで、今の記録は残ります。',
    progress: '記録を書き込んでいます',
  },
  restored: {
    title: '復元しました',
    message: 'この端末の顧客は{{number}}名になりました。',
  },
  location: '{{type}}の{{number}}件目',
  recordTypes: {
    client: '顧客',
    note: 'メモ',
    historyEntry: '鑑定履歴',
    nameOverride: '画数の修正',
    nameForm: '字体の選択',
    reportMessage: 'メッセージ',
    topicEdit: 'テーマの編集',
    drillStat: 'ドリルの成績',
    settings: '設定',
  },
  errors: {
    notZip:
      'zipファイルではありません。名前が「Yohashira_backup」で始まるファイルを選んでください。',
    damagedZip:
      'zipファイルが途中で切れているか、壊れています。ダウンロードかコピーをやり直してください。',
    encrypted:
      'パスワード付きのzipファイルは開けません。書き出したままのバックアップを選んでください。',
    unsafePath:
      '安全でないファイルパスを含むため、開きませんでした。書き出したままのバックアップを選んでください。',
    missingDatabase:
      'このzipファイルに、よはしらのバックアップはありません。別のファイルを選んでください。',
    multipleBackups:
      'このzipファイルには複数のバックアップが入っています。一つだけのファイルを選んでください。',
    tooLarge:
      '内容が上限の{{limit}}MBを超えています。別のファイルを選んでください。',
    invalidJson:
      'バックアップのデータが壊れていて読み込めません。別のバックアップを選んでください。',
    otherVersion:
      '別のバージョンのよはしらで作成されたバックアップです。アプリを更新して、もう一度お試しください。',
    invalidRecord:
      '内容が正しくない記録があります（{{location}}）。別のバックアップを選んでください。',
    duplicateRecord:
      '重複した記録があります（{{location}}）。別のバックアップを選んでください。',
    orphanedRecord:
      '対応する顧客のない記録があります（{{location}}）。別のバックアップを選んでください。',
    unreadableFile:
      'ファイルを開けませんでした。クラウド上にあるときは、端末にダウンロードしてからお試しください。',
    diskFull:
      '端末に書き込めませんでした。空き容量を増やして、もう一度お試しください。',
    tooLargeToExport:
      '記録が上限の{{limit}}MBを超えるため、作成できませんでした。長いメモを鑑定書に書き出してから削除し、もう一度お試しください。',
    exportFailed:
      'バックアップを書き出せませんでした。空き容量を確かめてやり直すか、別の書き出し先を選んでください。',
  },
};
