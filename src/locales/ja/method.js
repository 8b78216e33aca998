export default {
  title: '計算方法',
  open: '流派に合わせる',
  introduction:
    '次の四つは流派によって異なります。変更は、すべての顧客の命式と鑑定書にすぐ反映されます。',
  status: {default: '標準', custom: '変更あり'},
  defaultOption: '{{name}}（標準）',
  settingLine: '{{label}}：{{value}}',
  reset: '標準に戻す',
  resetDone: '計算方法を標準に戻しました',
  settings: {
    timeCorrection: {
      label: '時刻の補正',
      trueSolar: {
        name: '真太陽時',
        description:
          '出生地の経度による時差と均時差の両方を補正し、その土地の日時計が示す時刻に直します。',
      },
      longitude: {
        name: '経度のみ',
        description:
          '出生地の経度による時差だけを補正し、地方平均時に直します。均時差は加えません。',
      },
      none: {
        name: '補正なし',
        description: '出生地にかかわらず、日本標準時のままでみます。',
      },
    },
    lateRatHour: {
      label: '23時台の生まれ',
      nextDayStem: {
        name: '時干は翌日',
        description:
          '日は0時に変わります。23時台の生まれは、日柱を当日のままとし、時干に翌日の子の刻の干を用います。',
      },
      sameDayStem: {
        name: '時干も当日',
        description:
          '日は0時に変わります。23時台の生まれは、日柱を当日のままとし、時干にも当日の子の刻の干を用います。',
      },
      nextDay: {
        name: '23時で日を替える',
        description:
          '子の刻の始まりで日が変わります。23時台の生まれは、日柱も時柱も翌日のものを用います。',
      },
    },
    hiddenStemTable: {
      label: '蔵干の表',
      threePart: {
        name: '月律分野蔵干',
        description:
          '阿部泰山の月律分野蔵干表です。誕生日から節入り日を引いた日数で蔵干を選びます。節入り当日の生まれも1日目とします。',
      },
      twentyEight: {
        name: '二十八元',
        description:
          '子・卯・酉を一干とする、二十八元の表です。節入り当日を1日目、翌日を2日目と数えて蔵干を選びます。',
      },
      mainOnly: {
        name: '本気のみ',
        description: '節入りからの日数にかかわらず、どの地支も本気でみます。',
      },
    },
    luckRounding: {
      label: '立運の端数',
      down: {
        name: '切り捨て',
        description:
          '一年に満たない端数は切り捨てます。立運が0歳になることもあります。',
      },
      nearest: {
        name: '四捨五入',
        description:
          '一年に満たない端数は四捨五入します。立運は最も早くて1歳です。',
      },
      up: {
        name: '切り上げ',
        description:
          '一年に満たない端数は切り上げます。立運は最も早くて1歳です。',
      },
    },
  },
};
