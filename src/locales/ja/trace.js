export default {
  pillarSelector: '柱',
  stemSelector: '導出する干',
  previous: '前の手順',
  next: '次の手順',
  autoplay: '自動再生',
  pause: '一時停止',
  replay: 'もう一度',
  progress: '手順 {{stepNumber}} / {{stepCount}}',
  birth: '出生',
  dayCountLabel: '{{term}}の節入りは{{termDate}}、出生は{{birthDate}}',
  standardTime: '日付は日本標準時',
  missingHour: {
    title: '時柱がありません',
    message:
      '時柱を立てるには出生時刻が必要です。時刻がわかれば入力するか、ほかの三柱から選んでください。',
    action: '出生時刻を入力',
  },
  source: {
    stem: {year: '年干', month: '月干', day: '日主', hour: '時干'},
    branch: {year: '年支', month: '月支', day: '日支', hour: '時支'},
    hiddenStem: {
      year: '年支の蔵干',
      month: '月支の蔵干',
      day: '日支の蔵干',
      hour: '時支の蔵干',
    },
  },
  concepts: {
    dayMaster: '日主',
    stem: '天干',
    element: '五行',
    polarity: '陰陽',
    generates: '相生',
    controls: '相剋',
    hiddenStems: '蔵干',
    tenGod: '通変星',
    termEntry: '節入り',
    voidBranches: '空亡',
  },
  polarityAndElement: '{{polarity}}の{{element}}',
  dayRange: '{{firstDay}}〜{{lastDay}}日目が{{stem}}',
  openDayRange: '{{firstDay}}日目からが{{stem}}',
  everyDay: '全期間',
  listSeparator: '、',
  link: {
    same: '同じ',
    opposite: '異なる',
    generates: '生じる',
    controls: '抑える',
  },
  elementLink: {
    same: 'どちらも{{source}}',
    generates: '{{source}}は{{target}}を生じる',
    controls: '{{source}}は{{target}}を抑える',
  },
  cycle: {
    generates: '相生は木→火→土→金→水→木の順です。',
    controls: '相剋は木→土→水→火→金→木の順です。',
  },
  steps: {
    dayCount: {
      title: '節入りからの日数を数える',
      body: {
        threePart:
          '地支の中には干が隠れていて、ひと月の間に交代します。節入りの翌日を1日目として数えます（当日の生まれも1日目とします）。',
        twentyEight:
          '地支の中には干が隠れていて、多くはひと月の間に交代します。まず節入りからの日数を数えます。二十八元では、節入りの日を1日目として数え始めます。',
        mainOnly:
          'ほかの蔵干表では、この日数で地支に隠れた干を選びます。いまの設定は本気だけをみるため、日数で結果は変わりません。',
      },
    },
    hiddenStem: {
      title: '用いる蔵干を選ぶ',
      headline: {
        active: '{{dayCount}}日目の蔵干は{{stem}}',
        inactive: '{{dayCount}}日目は{{stem}}ではなく{{activeStem}}',
        single: '{{branch}}の蔵干は{{stem}}のみ',
      },
      body: {
        active:
          '{{branch}}の蔵干は、{{ranges}}です。命式には{{stem}}の通変星を記します。',
        inactive:
          '{{branch}}の蔵干は、{{ranges}}です。命式に記すのは{{activeStem}}の通変星ですが、{{stem}}も同じ手順で求められます。',
        single:
          'いまの蔵干表では、{{branch}}は日数にかかわらず{{stem}}で通変星をみます。',
      },
    },
    dayMaster: {
      title: '日主を確かめる',
      headline: '日主は{{stem}}',
      body: '日柱の天干は本人を表し、ほかの干はすべてここを基準に読みます。{{stem}}は{{polarityAndElement}}です。',
    },
    stem: {
      title: '相手の干を確かめる',
      headline: '{{stem}}は{{polarityAndElement}}',
      body: '十干は陽・陰の順に二つずつ並び、甲乙が木、丙丁が火、戊己が土、庚辛が金、壬癸が水です。',
    },
    elements: {
      title: '五行の関係をみる',
      body: {
        companion: '日主と同じ五行は「比劫」です。',
        output: '日主が生じる五行は「食傷」です。\n$t(trace.cycle.generates)',
        wealth: '日主が抑える五行は「財星」です。\n$t(trace.cycle.controls)',
        officer: '日主を抑える五行は「官星」です。\n$t(trace.cycle.controls)',
        resource: '日主を生じる五行は「印星」です。\n$t(trace.cycle.generates)',
      },
    },
    polarity: {
      title: '陰陽を比べる',
      headline: {same: 'どちらも{{polarity}}', opposite: '陰陽が異なる'},
      body: '{{group}}には二つの星があり、陰陽が同じなら「{{sameTenGod}}」、異なれば「{{oppositeTenGod}}」になります。',
    },
    tenGod: {
      title: '通変星が決まる',
      headline: '{{dayMaster}}からみた{{stem}}は「{{tenGod}}」',
      body: {
        friend:
          '比肩は自立と仲間の星です。自分の歩調を守り、人と対等に付き合う姿勢を表します。',
        robWealth:
          '劫財は向上心と競争の星です。人を巻き込み、大きな目標に挑む力を表します。',
        eatingGod:
          '食神はゆとりと楽しみの星です。自然体の表現力と、暮らしを味わう心を表します。',
        hurtingOfficer:
          '傷官は感性と技の星です。細部を見抜く目と、それを言葉や形にする力を表します。',
        indirectWealth:
          '偏財は人とお金がめぐる星です。気前のよさ、顔の広さ、商いの才を表します。',
        directWealth:
          '正財は堅実な蓄えの星です。誠実に働き、時間をかけて信用を築く姿勢を表します。',
        sevenKillings:
          '偏官は行動と挑戦の星です。難しい場面で踏み出す勇気と決断力を表します。',
        directOfficer:
          '正官は責任と信望の星です。筋を通し、任された役目を果たす姿勢を表します。',
        indirectResource:
          '偏印は好奇心とひらめきの星です。型にはまらない学びと発想を表します。',
        directResource:
          '印綬は学びと支えの星です。受け継ぐ知識と、見守ってくれる人との縁を表します。',
      },
    },
    groups: {
      title: '日主から五行をみる',
      headline: '五行に五つの役割がつく',
      body: '日主からみると、五行はそれぞれ一つの役割をもちます。それを陰陽で二つに分けたものが、十の通変星です。',
    },
    noTenGod: {
      title: '通変星がつかない理由',
      headline: '日主に通変星はつかない',
      body: '通変星は日主との関係を表すため、基準である日主自身にはつきません。ほかの場所に同じ{{stem}}があれば「比肩」になります。',
    },
  },
};
