export default {
  axes: {overall: 'Overall', work: 'Work', money: 'Money', love: 'Love'},
  label: '{{axis}} {{score}} out of {{maxScore}}',
  method:
    'Each score starts at {{baseScore}} and stays between {{minScore}} and {{maxScore}}.',
  noReasons: 'Nothing raises or lowers this score',
  reasons: {
    overall: {
      favorable:
        'Stem and branch both bring favourable elements, so effort comes easily',
      dayBranchCombination:
        'A combination with the day branch brings help from people close by',
      dayHalfTrine:
        'A half trine with the day branch puts you in step with others',
      unfavorable:
        "Neither stem nor branch brings a favourable element, so the chart's imbalance shows",
      dayClash: 'A clash with the day branch unsettles your routine',
      void: 'The branch is void, so results are slow to show',
    },
    work: {
      favorable: 'With the elements behind you, work moves along',
      officer: 'An Officer star brings responsibility and recognition',
      monthBranchCombination:
        'A combination with the month branch helps colleagues agree',
      unfavorable: 'Without help from the elements, the same work takes longer',
      monthClash:
        'A clash with the month branch can reshuffle roles and schedules',
      hurtingOfficerStem:
        'A Hurting Officer stem sharpens your tone with those in charge',
    },
    money: {
      favorable: 'Steadier elements make it easier to keep to a budget',
      wealth: 'A Wealth star helps turn work into income',
      eatingGodStem: 'An Eating God stem feeds Wealth, so your talents can pay',
      unfavorable: 'Lopsided elements make spending uneven',
      robWealthStem: 'A Rob Wealth stem can make socialising expensive',
      void: 'The branch is void, so estimates can miss the mark',
    },
    love: {
      spouseStar: 'The spouse star turns your thoughts to partnership',
      stemCombination:
        'The stem combines with the day master, which heightens attraction',
      dayBranchCombination:
        "A combination with the day branch, the partner's seat, draws you closer",
      dayClash:
        "A clash with the day branch, the partner's seat, makes feelings changeable",
      robWealthStemForMan:
        'Rob Wealth controls the spouse star, so a partner can feel overlooked',
      hurtingOfficerStemForWoman:
        "Hurting Officer controls the spouse star, so a partner's faults stand out",
      void: 'The branch is void, so feelings take time to become clear',
    },
  },
};
