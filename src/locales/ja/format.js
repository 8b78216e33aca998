export default {
  language: 'ja',
  patterns: {
    date: 'y年M月d日',
    shortDate: 'y/M/d',
    dateWithWeekday: 'y年M月d日（E）',
    year: 'y年',
    monthDay: 'M月d日',
    shortMonthDay: 'M/d',
    monthDayTime: 'M月d日 HH:mm',
    weekday: 'E',
  },
  birthDate: '{{year}}年（{{eraYear}}）{{monthDay}}',
  dateTime: '{{date}} {{time}}',
  age: '{{age}}歳',
  minutes: '{{minutes}}分',
  separator: '・',
};
