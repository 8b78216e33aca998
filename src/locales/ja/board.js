export default {
  rows: {
    tenGod: '通変星',
    stem: '天干',
    branch: '地支',
    hiddenStems: '蔵干',
    lifeStage: '十二運',
  },
  tapHint: '柱をタップで詳細、用語をタップで解説',
  pillarHint: '蔵干と五行の図を開閉します',
  unknownHour: '時柱なし（出生時刻が不明）',
  hiddenStemsLabel: '蔵干 {{stems}}。用いるのは{{activeStem}}',
  detail: {
    stemDescription: '{{polarity}}の{{element}}',
    branchDescription: '{{polarity}}の{{element}}',
    title: '{{pillar}} {{characters}} の蔵干',
    dayCount: '節入りから{{dayCount}}日目',
    dayRange: '{{role}} {{firstDay}}–{{lastDay}}日',
    openDayRange: '{{role}} {{firstDay}}日–',
    active: 'この命式で用いる蔵干',
  },
  diagram: {
    label: '五行の相生・相剋の図',
    dayMaster: '日主',
    generates: '生じる（相生）',
    controls: '抑える（相剋）',
    summary:
      '{{stem}}（{{element}}）は{{generator}}に生じられ、{{generated}}を生じます。\n{{controller}}に抑えられ、{{controlled}}を抑えます。',
  },
  favorableElements: '助けになる五行',
  nearBalanced: '中和に近い',
  voidBranches: '空亡',
  termEntry: '節入り',
  termDay: '{{dayCount}}日目',
  solarTime: {
    label: '真太陽時',
    label_longitude: '地方平均時',
    label_none: '日本標準時',
    uncorrected: '経度と均時差の補正はしていません',
    notApplied: '補正なし',
    unknownTime: '出生時刻が不明のため、三柱でみています',
    previousDay: '前日 {{time}}',
    nextDay: '翌日 {{time}}',
    longitude: '{{place}} 東経{{longitude}}° {{minutes}}',
    equationOfTime: '均時差 {{minutes}}',
  },
  daylightSaving: {
    label: '夏時間',
    detail: '当時の時計の{{clockTime}}は、日本標準時の{{standardTime}}です',
  },
  relations: '命式内の関係',
  noRelations: 'なし',
  notices: {
    unknownTimeOnTermDate:
      '節入り（{{term}} {{time}}）の当日の生まれです。時刻が不明のため正午でみていますが、生まれた時刻によっては {{pillars}} になります。',
    nearTermEntry:
      '節入り（{{term}} {{time}}）の前後{{marginMinutes}}分以内の生まれです。時刻がわずかに違うと {{pillars}} になります。',
    nearDayChange:
      '日の変わり目の前後{{marginMinutes}}分以内の生まれです。時刻がわずかに違うと {{pillars}} になります。',
    nearHourChange:
      '時柱の変わり目の前後{{marginMinutes}}分以内の生まれです。時刻がわずかに違うと {{pillars}} になります。',
    skippedHour:
      '夏時間の開始により、存在しなかった時刻です。日本標準時として計算しています。',
    repeatedHour:
      '夏時間の終了により、同じ時刻が2回あった時間帯です。日本標準時（二度目）として計算しています。一度目なら60分早くなります。',
  },
};
