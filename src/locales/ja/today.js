export default {
  dayPillar: '今日の干支',
  combines: '干合',
  scoresTitle: '今日の運勢と理由',
  weekLegend: '目盛りは総合運です。日付を押すと詳しく見られます。',
  current: {luck: 'いまの大運', year: 'いまの年運', month: 'いまの月運'},
  beforeBirth: '誕生前',
  lastReading: '前回の鑑定',
  recordFirstReading: '最初の鑑定を記録',
  noReading: 'まだ鑑定の記録がありません。',
  // Subject: what the day suits. None urges a start or a decision, which `void` advises against.
  tenGod: {
    friend: {
      headline: '自分のペースを守る日',
      passage:
        '自分の考えがはっきりし、ひとりで進める作業に集中できます。人と比べず、納得のいくやり方を大切にしましょう。',
    },
    robWealth: {
      headline: '張り合いが力になる日',
      passage:
        '負けたくない気持ちが湧き、手ごわい用事にも粘れます。気前がよくなりやすいので、使う金額は先に決めておきましょう。',
    },
    eatingGod: {
      headline: '小さな楽しみを味わう日',
      passage:
        '食事や趣味など、好きなことから元気をもらえます。予定に余白を残しておくと、よい思いつきが浮かびます。',
    },
    hurtingOfficer: {
      headline: '感性が冴える日',
      passage:
        '細かな違いによく気づき、文章や作品の仕上げに向いています。気づいたことを人に伝えるときは、ねぎらいの一言を添えましょう。',
    },
    indirectWealth: {
      headline: '外の風にふれる日',
      passage:
        '出先での雑談や久しぶりの連絡から、役に立つ話が入ってきます。あれこれ手を広げすぎず、気になったことは書き留めておきましょう。',
    },
    directWealth: {
      headline: '足もとを整える日',
      passage:
        '約束やお金のことを、ひとつずつ確かめるのに向いています。家計の記録や片づけなど、地道な用事ほどはかどります。',
    },
    sevenKillings: {
      headline: '難題に向き合う日',
      passage:
        '急ぎの用が入りやすいぶん、集中力も高まります。気がかりだった課題をひとつに絞って取り組み、終えたらきちんと休みましょう。',
    },
    directOfficer: {
      headline: '誠実さが信用になる日',
      passage:
        '時間や手順を守る姿勢が、人の目に留まります。報告や書類の確認など、筋を通す用事をていねいに進めましょう。',
    },
    indirectResource: {
      headline: '見方を変えてみる日',
      passage:
        '好奇心が働き、いつもと違う角度から物ごとを眺められます。行き詰まっていることは、寄り道や畑違いの本に手がかりがありそうです。',
    },
    directResource: {
      headline: '学びが身につく日',
      passage:
        '読んだことや教わったことが、すっと頭に入ります。調べものや復習に時間を取り、わからない点は詳しい人に尋ねましょう。',
    },
  },
  // Subject: approaches from outside. Only these two ten gods combine with a day master.
  stemCombination: {
    directWealth:
      '天干が日主と干合するため、心惹かれる人や品との出会いもありそうです。',
    directOfficer:
      '天干が日主と干合するため、目上の人から声がかかることもありそうです。',
  },
  // Subject: home and the people closest.
  branchRelations: {
    branchCombination:
      '家族や親しい人とは息が合い、一緒に過ごす時間に心がほどけます。',
    halfTrine:
      '身近な人と同じ方向を向きやすく、頼みごとも快く聞いてもらえそうです。',
    clash: '家のことや私用は急に変わりやすいので、代わりの案があると安心です。',
    punishment:
      '親しい相手にはつい意地を張りやすいので、言い返す前にひと呼吸おいてください。',
    harm: '身近な人とは小さな行き違いが起きやすいので、「言わなくてもわかる」は禁物です。',
    branchCombination_punishment:
      '親しい人とは距離が縮まるぶん遠慮も薄れるので、口の出しすぎには気をつけてください。',
    clash_punishment:
      '家の予定が変わって言い合いになりやすいので、まず相手の事情を聞くと収まります。',
    punishment_harm:
      '身近な人の何気ない一言が引っかかりやすいので、思い込む前に真意を尋ねてみてください。',
  },
  void: 'なお、空亡にあたる日ですので、大きな決断は急がず、見直しを先にするのがおすすめです。',
};
