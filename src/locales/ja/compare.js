export default {
  title: '比較',
  swap: '左右を入れ替える',
  sides: {
    0: {label: '一人目', choose: '一人目を選ぶ'},
    1: {label: '二人目', choose: '二人目を選ぶ'},
  },
  tooFewClients: {
    title: '比較には二人の登録が必要です',
    message: '顧客を二人以上登録すると、\n命式を並べて見比べられます。',
  },
  unselected: {
    title: '比べる二人を選んでください',
    message: '二つの命式を並べ、\n干合・支合・冲を線で結びます。',
  },
  boardsLabel: '{{first}}さんと{{second}}さんの命式を結ぶ線、{{count}}本',
  relationsTitle: '二人の命式の関係',
  showAllTypes: '半会・刑・害も表示',
  noPrimaryRelations: '二つの命式の間に、干合・支合・冲はありません。',
  noRelations: '二つの命式の間に、合・冲・刑・害はありません。',
  relationHint: '図の中の線を強調します',
  relation: '{{type}}：{{first}}と{{second}}',
  relationEnd: '{{name}}さんの{{pillar}} {{character}}',
  namedCharacter: '{{character}}',
  numberedName: '{{name}}（{{number}}）',
  unknownHour:
    '{{name}}さんは出生時刻が不明のため、時柱を除く三柱でみています。',
};
