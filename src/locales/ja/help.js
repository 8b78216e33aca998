export default {
  title: '計算方法の解説',
  introduction:
    '蔵干や十二運などの表は伝統的なものです。身強・身弱の配点、運勢の点数、縁が動く年の点数はこのアプリ独自のもので、結果はほかの流派と異なることがあります。',
  methodInUse: '現在の計算方法',
  columns: {
    year: '年',
    start: '開始',
    end: '終了',
    element: '相手の五行',
    samePolarity: '陰陽が同じ',
    oppositePolarity: '陰陽が違う',
    pillar: '柱',
    direction: '進む向き',
    relation: '関係',
    pairs: '組み合わせ',
    points: '点数',
  },
  time: {
    title: '出生時刻',
    summary: '時計の時刻から出生地の時刻へ',
    longitude:
      '東経{{meridian}}度を基準に、1度につき{{minutes}}分を、東なら足し、西なら引きます。経度は市区町村の代表値で、未選択なら都道府県の値です。補正は合計してから、分単位に四捨五入します。',
    unknown:
      '出生時刻が不明のときは時柱を立てず、補正もしません。日柱は入力した日付のまま、年柱・月柱・立運は日本標準時の{{time}}で求めます。',
  },
  daylightSaving: {
    title: '夏時間',
    summary: '戦後のサマータイムの扱い',
    rule: '次の期間、日本の時計は{{minutes}}分進められていました。時刻は記録のとおりに入力してください。アプリが差し引き、命式にその旨を表示します。',
    changeover:
      '0時台は、開始日には飛ばされ、終了日には二度ありました。この時間帯の生まれは標準時として計算し、注意を表示します。',
  },
  boundaries: {
    title: '柱の変わり目',
    summary: '節入り・日付・子の刻',
    yearAndMonth:
      '年柱は立春で、月柱は十二の節の節入りで変わります。節入り時刻は分単位に四捨五入し、ちょうどその分の生まれは新しい月とします。時刻を補正しても、出生と節入りが同じだけ動くため、年柱と月柱は変わりません。',
    dayAndHour:
      '日柱と時柱は、命式に表示している時刻から求めます。時支は、23:00〜0:59の子の刻から二時間ごとに進みます。',
    notice:
      '変わり目の前後{{minutes}}分以内の生まれや、節入り当日で時刻が不明の場合は、もう一方の候補の干支を命式に表示します。',
  },
  hiddenStems: {
    title: '蔵干',
    summary: '地支に含まれる干の表',
    dayRange: '{{firstDay}}–{{lastDay}}日',
    openDayRange: '{{firstDay}}日–',
    mainOnlyUsage:
      '命式でも、大運・年運・月運・日運でも、地支の通変星は本気から出します。',
    usage:
      '日数は日本標準時の日付で数え、四つの地支すべてに同じ日数を使います。命式の地支の通変星は、選ばれた蔵干から出します。大運・年運・月運・日運の地支は本気でみます。',
  },
  tenGods: {
    title: '通変星と空亡',
    summary: 'どちらも日柱から求めます',
    rule: '相手の干を日主と比べ、五行の関係と陰陽の異同で通変星を決めます。',
    groups: {
      companion: '日主と同じ',
      output: '日主が生じる',
      wealth: '日主が抑える',
      officer: '日主を抑える',
      resource: '日主を生じる',
    },
    voidBranches: '空亡は、日柱が属する旬に含まれない二支です。',
  },
  strength: {
    title: '身強・身弱と五行の割合',
    summary: 'このアプリ独自の配点',
    weights:
      '日主を含むすべての干支に点を配ります。地支の点は、{{dayCount}}日のうち各蔵干が受け持つ日数に応じて分けます。合計に占める五行ごとの点が、五行の割合です。時刻が不明なら時柱は数えません。',
    thresholds:
      '日主と同じ五行と、日主を生じる五行の割合を足し、四捨五入したものが日主の強さです。{{strongPercent}}%以上を身強とし、{{minPercent}}〜{{maxPercent}}%には「中和に近い」と添えます。',
    favorable:
      '助けになる五行は、身弱なら比劫と印星、身強なら食傷・財星・官星です。',
    levels:
      '鑑定文では、比劫や財星などの割合が{{minPercent}}%未満なら少ない、{{maxPercent}}%を超えれば多いとみます。',
  },
  lifeStages: {
    title: '十二運',
    summary: '日主ごとの長生の位置',
    rule: '長生の支から一支ずつ、{{stages}}の順に進みます。土の干は、火の干と同じ配置です。',
    directions: {yang: '順行', yin: '逆行'},
  },
  relations: {
    title: '干支の関係',
    summary: '合・冲・刑・害の組み合わせ',
    rule: '隣り合わない柱どうしもみます。一組に複数の関係が成り立つこともあります。合による五行の変化や、冲の解消はとりません。二人の命式ではすべての柱どうしを調べ、半会・刑・害は表示を切り替えると加わります。',
  },
  luck: {
    title: '大運',
    summary: '順行・逆行と立運',
    direction:
      '年干が陽の男性と陰の女性は順行、それ以外は逆行です。最初の大運は、月柱の一つ隣の干支です。',
    startAge:
      '立運は、順行なら次の節入りまで、逆行なら前の節入りからの正確な時間を、{{dayCount}}日を一年として換算します。端数の扱いは流派で異なるため、何年何か月かも併記します。',
    periods:
      '大運は{{yearCount}}年ごとに誕生日で切り替わり、一覧には{{periodCount}}運を示します。立運前は月柱でみます。年齢は満年齢です。年運は立春で切り替わり、その暦年に迎える年齢を添えます。',
  },
  scores: {
    title: '運勢の点数',
    summary: 'このアプリ独自の採点',
    rule: '日運・月運・年運は、巡る干支を命式と照らし、同じ規則で採点します。各項目とも{{baseScore}}点から次のとおり加減し、{{minScore}}〜{{maxScore}}点に収めます。',
    notes:
      '同じ星が干と支の両方にあっても、加点は一度です。好機の月は最も点の高い月で、同点なら総合の高い月、それも同じなら早い月を選びます。',
  },
  bondYears: {
    title: '縁が動く年',
    summary: 'このアプリ独自の点数',
    rule: '今年から{{yearCount}}年分の干支に次の点をつけ、{{minPoints}}点以上の年を「縁が動く年」とします。',
    notes:
      '配偶者の星は、男性は財星、女性は官星です。冲も縁を動かすきっかけとして加点します。空亡の年には印をつけますが、減点はしません。',
  },
  // The conditions of SCORE_RULES and BOND_POINTS.
  conditions: {
    favorable: '干支がともに助けになる五行',
    unfavorable: '干支に助けになる五行がない',
    void: '地支が空亡',
    stemCombination: '日主と干合',
    dayBranchCombination: '日支と支合',
    dayHalfTrine: '日支と半会',
    dayClash: '日支と冲',
    monthBranchCombination: '月支と支合',
    monthClash: '月支と冲',
    officer: '干か支が官星',
    wealth: '干か支が財星',
    spouseStar: '干か支が配偶者の星',
    eatingGodStem: '天干が食神',
    hurtingOfficerStem: '天干が傷官',
    robWealthStem: '天干が劫財',
    robWealthStemForMan: '天干が劫財（男性）',
    hurtingOfficerStemForWoman: '天干が傷官（女性）',
    spouseStarStem: '天干が配偶者の星',
    spouseStarBranch: '地支が配偶者の星',
    branchCombination: '$t(help.conditions.dayBranchCombination)',
    halfTrine: '$t(help.conditions.dayHalfTrine)',
    clash: '$t(help.conditions.dayClash)',
  },
  nameStrokes: {
    title: '姓名の画数',
    summary: 'もとにする辞書と、その訂正',
    counting:
      '画数は漢字辞書KANJIDICによります。選んだ字体（新字体・旧字体）の形のまま数え、部首をもとの字には戻しません。どの字も、画数を手で直せます。',
    grids:
      '五格は熊崎式です。一字の姓や名には霊数1を補いますが、総格には含めません。{{maxNumber}}を超える数は{{wrapStep}}を引きます。',
    unlisted:
      '辞書にない字は、画数が決まるまで「?」と表示します。かなや「髙」「𠮷」には、慣用の画数を候補として示します。「々」は直前の字と同じ画数です。',
    corrections:
      '次の旧字体は、KANJIDICとは異なる画数を用います。辞書の筆頭の画数がUnicodeの漢字データベース（Unihan）と食い違うため、訂正しています。',
    correction: '{{character}} {{strokeCount}}画',
  },
  schools: {
    title: '流派による違い',
    summary: 'お手もとの命式と合わないとき',
    introduction:
      '先生や本の命式と合わないときは、多くの場合、次のどれかが原因です。',
    inUse: '使用中',
    omissions:
      '身強・身弱の決め方も流派によってさまざまです。このアプリは格局・調候・神殺を扱いません。五行が極端に偏った命式では、ご自身の見立てを加えてください。',
  },
};
