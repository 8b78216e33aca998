export default {
  axes: {overall: '総合', work: '仕事', money: '金運', love: '恋愛'},
  label: '{{axis}} {{maxScore}}点中{{score}}点',
  method:
    '{{baseScore}}点を基準に加減し、{{minScore}}〜{{maxScore}}点で表します。',
  noReasons: '加点も減点もなく、ふだんどおりです',
  reasons: {
    overall: {
      favorable: '干支がともに助けになる五行で、無理なく力を出せます',
      dayBranchCombination: '日支と支合し、身近な人の協力を得やすくなります',
      dayHalfTrine: '日支と半会し、周りと足並みがそろいます',
      unfavorable: '干支に助けになる五行がなく、命式の偏りが出やすくなります',
      dayClash: '日支と冲になり、身の回りが動きやすくなります',
      void: '空亡にあたり、手応えが遅れて届きます',
    },
    work: {
      favorable: '五行の後押しがあり、仕事がはかどります',
      officer: '官星が巡り、役目や評価を得やすくなります',
      monthBranchCombination: '月支と支合し、職場の話がまとまりやすくなります',
      unfavorable: '五行の後押しがなく、同じ仕事にも手間がかかります',
      monthClash: '月支と冲になり、担当や段取りが変わりやすくなります',
      hurtingOfficerStem: '天干が傷官で、目上の人への言葉が鋭くなりがちです',
    },
    money: {
      favorable: '五行が整い、落ち着いてやりくりできます',
      wealth: '財星が巡り、働きが収入に結びつきやすくなります',
      eatingGodStem: '天干が財を生む食神で、得意なことが実りにつながります',
      unfavorable: '五行が偏り、お金の使い方にむらが出やすくなります',
      robWealthStem: '天干が劫財で、付き合いの出費がかさみがちです',
      void: '空亡にあたり、収支の見込みがずれやすくなります',
    },
    love: {
      spouseStar: '配偶者の星が巡り、ご縁を意識する場面が増えます',
      stemCombination: '日主と干合し、人と惹かれ合いやすくなります',
      dayBranchCombination: '配偶者の座である日支と支合し、距離が縮まります',
      dayClash: '配偶者の座である日支と冲になり、気持ちが揺れやすくなります',
      robWealthStemForMan:
        '劫財が配偶者の星を抑え、相手への気配りが後回しになりがちです',
      hurtingOfficerStemForWoman:
        '傷官が配偶者の星を抑え、相手を見る目が厳しくなりがちです',
      void: '空亡にあたり、気持ちを確かめるのに時間がかかります',
    },
  },
};
