export default {
  title: 'ドリル',
  card: {
    description: '命式の読み方を、解説つきの四択で練習します。',
    start: 'まずは1問',
    streak: '連続{{dayCount}}日',
    accuracy: '正答率 {{percent}}%',
    loadFailed: '成績を読み込めませんでした',
  },
  stats: {
    accuracy: '正答率',
    streak: '連続日数',
    today: '今日',
    noAnswers: 'まだ解答がありません',
    todayLabel: '{{asked}}問中{{correct}}問正解',
  },
  topicSelector: '出題範囲',
  topics: {basics: '基礎', tenGods: '通変星', all: '総合'},
  correct: '正解です。',
  incorrect: '不正解です。',
  correctChoice: '正解',
  incorrectChoice: '選んだ答え（不正解）',
  next: '次の問題',
  elementPolarity: {
    prompt: 'この干の陰陽と五行は？',
    explanation:
      '{{stem}}は{{polarityAndElement}}です。$t(trace.steps.stem.body)',
  },
  elementCycle: {
    prompt: {
      output: '{{element}}から生まれる五行は？',
      wealth: '{{element}}が抑える五行は？',
      officer: '{{element}}を抑える五行は？',
      resource: '{{element}}を生み出す五行は？',
    },
    explanation: '「{{link}}」という関係です。{{rule}}',
  },
  tenGod: {
    prompt: 'この干の通変星は？',
    explanation: {
      same: '五行は「{{link}}」で、{{group}}にあたります。陰陽が同じなので、{{dayMaster}}からみた{{stem}}は{{tenGod}}です。',
      opposite:
        '五行は「{{link}}」で、{{group}}にあたります。陰陽が異なるので、{{dayMaster}}からみた{{stem}}は{{tenGod}}です。',
    },
  },
  hiddenStem: {
    prompt: '節入り後{{dayCount}}日目の蔵干は？',
    explanation: {
      multiple:
        '{{branch}}の蔵干は、{{ranges}}です。{{dayCount}}日目は{{stem}}を用います。',
      single:
        'いまの蔵干表では、{{branch}}の蔵干は日数にかかわらず{{stem}}です。',
    },
  },
  voidBranches: {
    prompt: 'この日柱の空亡は？',
    explanation:
      '{{dayPillar}}は、{{firstPillar}}から{{lastPillar}}までの十日（旬）に入ります。十干と組めずに残る{{firstBranch}}と{{secondBranch}}が空亡です。',
  },
  relationPartner: {
    prompt: {
      stemCombination: 'この干と干合するのは？',
      branchCombination: 'この支と支合するのは？',
      clash: 'この支と冲になるのは？',
    },
    explanation: '{{character}}の相手は{{partner}}です。{{rule}}',
  },
  relationType: {
    prompt: 'この二支にある関係は？',
    explanationWithOther:
      '{{rule}}この二支は、{{otherRelation}}の関係でもあります。',
  },
  relationRule: {
    stemCombination: '干合は五つ先の干との組で、{{pairs}}の五組です。',
    branchCombination: '支合は、{{pairs}}の六組です。',
    halfTrine:
      '半会は子・卯・午・酉と四つ離れた支との組で、{{pairs}}の八組です。',
    clash: '冲は十二支の円で向かい合う組で、{{pairs}}の六組です。',
    punishment: '刑になる組は、{{pairs}}です。',
    harm: '害は支合の相手を冲する支との組で、{{pairs}}の六組です。',
  },
};
