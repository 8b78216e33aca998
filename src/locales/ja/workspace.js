export default {
  menu: 'メニュー',
  shortBirthDate: '{{year}}({{eraYear}}){{monthDay}}',
  tabs: {
    today: '今日',
    week: '今週',
    board: '命式',
    topics: 'テーマ',
    monthly: '月運',
    marriage: '結婚',
    compatibility: '相性',
    name: '姓名',
    luck: '大運',
    trace: '導出',
    notes: 'メモ',
  },
};
