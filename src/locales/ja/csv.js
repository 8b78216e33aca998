export default {
  section: '表計算ソフトとの連携',
  title: 'CSVから取り込む',
  description: 'Excelなどの名簿から顧客を追加',
  rowCount: '{{number}}行',
  export: {
    title: 'CSVを書き出す',
    description: '顧客と四柱の一覧（メモを除く）',
    failed:
      'CSVを書き出せませんでした。記録は変更していません。端末の空き容量を確かめて、もう一度お試しください。',
  },
  activities: {
    exporting: 'CSVを作成しています',
    reading: 'ファイルを読み込んでいます',
    checking: '内容を確認しています',
    writing: '顧客を追加しています',
  },
  fields: {
    fullName: '氏名',
    familyName: '姓',
    givenName: '名',
    fullNameKana: '氏名のよみ',
    familyNameKana: '姓のよみ',
    sex: '性別',
    birthDate: '生年月日',
    birthTime: '出生時刻',
    birthplace: '出生地',
    prefecture: '都道府県',
    municipality: '市区町村',
    addressDetail: '町名・番地',
    note: 'メモ',
    extraCell: '余分なセル',
  },
  file: {
    title: 'お手元の名簿をそのまま',
    message:
      'CSVで保存した名簿を選んでください。\n内容を確認してから追加できます。',
    choose: 'CSVファイルを選ぶ',
    chooseAnother: '別のファイルを選ぶ',
    change: '変更',
    unnamed: 'CSVファイル',
    hints: {
      required: {
        title: '必要な列',
        description: '氏名・性別・生年月日（順不同、和暦も可）',
      },
      optional: {
        title: 'あれば取り込む列',
        description: 'よみ・出生時刻・出生地・メモ',
      },
      file: {
        title: 'Excel・Numbersなどに対応',
        description:
          '{{rowCount}}行、{{megabytes}}MBまで。Excelでは「CSV UTF-8」で保存すると、異体字も残ります。',
      },
    },
  },
  fileErrors: {
    workbook: {
      title: 'CSVファイルではありません',
      message:
        'Excelでは「名前を付けて保存」で「CSV UTF-8」を選んでください。NumbersやGoogleスプレッドシートでは、CSV形式で書き出してください。',
    },
    tooLarge: {
      title: 'ファイルが大きすぎます',
      message:
        '取り込めるのは{{megabytes}}MBまでです。ファイルを分けて、順に取り込んでください。',
    },
    tooManyRows: {
      title: '行数が多すぎます',
      message:
        '一度に取り込めるのは{{rowCount}}行までです。ファイルを分けて、順に取り込んでください。',
    },
    noRows: {
      title: '顧客の行が見つかりません',
      message:
        '氏名・性別・生年月日などの見出しの下に、1行に1名ずつ並んだCSVファイルを選んでください。',
    },
    unbalancedQuote: {
      title: '引用符が対になっていません',
      message:
        '{{rowNumber}}行目から先の区切りがわかりません。その行の「"」を直して、CSV形式で保存し直してください。',
    },
    unreadable: {
      title: 'ファイルを開けませんでした',
      message:
        'クラウド上のファイルは、先に端末へダウンロードしてください。空き容量も確かめて、もう一度お試しください。',
    },
  },
  groups: {
    new: {
      title: '新規',
      description: '読み取った内容',
      explanation: '1行が顧客1名になります。氏名は、姓・名の順に読み取ります。',
    },
    duplicate: {
      title: '重複',
      description: '氏名と生年月日が同じ',
      explanation:
        '登録済みの顧客、またはファイル内の前の行と、氏名・生年月日が同じです。これらの行は取り込まず、登録済みの内容も変更しません。',
    },
    invalid: {
      title: '要修正',
      description: '直すまで取り込みません',
      explanation:
        '要修正の行は取り込みません。名簿を直して、もう一度取り込んでください。同じ方が二重に登録されることはありません。',
    },
    unknownMunicipality: {
      title: '旧市町村など',
      explanation:
        '合併でなくなったか、表記が異なる市区町村です。名前は「町名・番地」に残し、都道府県の経度で計算します。現在の市区町村は「顧客を編集」で選べます。',
    },
  },
  prefecture: {
    title: '都道府県のない行が{{number}}行あります',
    label: '使う都道府県',
    footer:
      '出生地は出生時刻の補正に使います。あとから顧客ごとに変更できます。',
  },
  columns: {
    title: '列の割り当て',
    footer:
      '何も選んでいない列は取り込みません。メモの列が複数あるときは、1件のメモにまとめます。',
    unnamed: '{{number}}列目',
    sample: '例：{{sample}}',
    empty: '値がありません',
    options: {prefecture: '出生地・都道府県'},
  },
  mappingErrors: {
    missing:
      '「{{field}}」の列がありません。「列の割り当て」で選ぶか、ファイルに列を足してください。',
    repeated: '「{{field}}」の列が複数あります。1つだけにしてください。',
  },
  cellErrors: {
    lostCharacters:
      '保存のときに文字が失われています。入力し直して「CSV UTF-8」で保存してください',
    convertedToDate:
      '番地が日付に変わっています。セルの書式を「文字列」にして入力し直してください',
    unsplittableName: '姓と名の間の1か所にだけ、空白を入れてください',
    nameWithRemark: '氏名だけにして、旧姓などはメモの列に移してください',
    unreadableSex: '「女」「男」または「F」「M」と入力してください',
    dateSerial:
      '日付が通し番号になっています。列の書式を「日付」にして保存し直してください',
    unreadableTime: '「14:30」のように入力してください。不明なら空欄にします',
    ambiguousTime:
      '昼か夜かを決められません。「0:30」「12:30」のように24時間制で入力してください',
    conflictingTimes:
      '生年月日の欄に別の時刻があります。どちらか一方にしてください',
    unknownPrefecture: '47都道府県のいずれかを入力してください',
    missingPrefecture: '確認画面で都道府県を選ぶか、ファイルに入力してください',
    conflictingPrefectures:
      '都道府県が2つあります。出生地のほうだけにしてください',
    outsideDefaultPrefecture:
      '選んだ都道府県にはない地名です。ファイルに都道府県も入力してください',
    ambiguousMunicipality:
      '同じ名前の市区町村が複数あります。「大阪市北区」のように略さず入力してください',
    extraCell: '見出しの行よりセルが多く、列がずれているおそれがあります',
  },
  row: {
    number: '{{rowNumber}}行目',
    cell: '{{field}}：{{value}}',
    emptyCell: '（空欄）',
    noName: '（氏名なし）',
    // Word joiners (U+2060) keep this text on one line.
    unknownTime: '時\u2060刻\u2060不\u2060明',
  },
  preview: {
    confirm: '{{number}}名を追加',
    nothingToAdd: '追加できる顧客がいません',
    showRows: '表示',
    unknownMunicipality:
      '現在の市区町村にない地名が{{number}}行あります。地名は「町名・番地」に残し、都道府県の経度で計算します。',
    failed:
      '保存できなかったため、顧客は追加していません。端末の空き容量を確かめて、もう一度お試しください。',
    partlyFailed:
      '{{number}}名を追加したところで保存が止まりました。端末の空き容量を確かめて、残りを追加してください。',
  },
  result: {
    title: '{{number}}名を追加しました',
    message: '顧客一覧から、すぐに命式を開けます。',
  },
};
