export default {
  title: '四柱推命 鑑定書',
  honorific: '様',
  birth: '{{dateTime}} 生',
  birthplace: '{{prefecture}}{{municipality}}',
  sections: {
    chart: '命式',
    balance: '五行のバランス',
    topics: 'テーマ別の鑑定',
    luck: '大運',
    monthly: '月ごとの運勢',
    marriage: '結婚の時期',
    compatibility: '相性',
    name: '姓名判断',
    notes: 'メモ',
    message: '結びのことば',
    conditions: '計算の条件',
  },
  valueWithDetail: '{{value}}（{{detail}}）',
  sex: '性別',
  unknownTime: '不明（三柱でみています）',
  correction: '補正の内訳',
  strengthExplanation: {
    strong:
      'ご本人を表す日主の五行と、それを生む五行は、合わせて{{percent}}%です。半分以上を「身強」と呼び、力を外に生かす五行が助け（喜神）になります。運の良し悪しや、体の強さのことではありません。',
    weak: 'ご本人を表す日主の五行と、それを生む五行は、合わせて{{percent}}%です。半分未満を「身弱」と呼び、力を補う五行が助け（喜神）になります。運の良し悪しや、体の弱さのことではありません。',
  },
  startAge: '{{age}}歳〜',
  monthlyNote:
    '月は節入りで切り替わります。運勢は{{baseScore}}点を基準に、{{minScore}}〜{{maxScore}}点で表します。',
  twinBoardsLabel: '二人の命式と、その間の関係の図',
  nameForms: {new: '新字体でみています。', old: '旧字体でみています。'},
  gridName: '{{grid}}',
  editedStrokes: '一部の画数は、鑑定者が定めたものです。',
  disclaimer:
    '本書は解釈のための資料であり、結果を保証するものではありません。医療・法律・投資の助言に代わるものでもありません。',
};
