export default {
  language: 'en',
  patterns: {
    date: 'd MMM y',
    shortDate: 'd MMM y',
    dateWithWeekday: 'EEEE d MMMM y',
    year: 'y',
    monthDay: 'd MMM',
    shortMonthDay: 'd MMM',
    monthDayTime: 'd\u00A0MMM\u00A0HH:mm',
    weekday: 'E',
  },
  birthDate: '{{monthDay}} {{year}}',
  dateTime: '{{date}}, {{time}}',
  age: 'Age {{age}}',
  minutes: '{{minutes}} min',
  separator: ' · ',
};
