export default {
  menu: 'Menu',
  shortBirthDate: '{{monthDay}} {{year}}',
  tabs: {
    today: 'Today',
    week: 'This week',
    board: 'Chart board',
    topics: 'Topics',
    monthly: 'Monthly',
    marriage: 'Marriage',
    compatibility: 'Compatibility',
    name: 'Name',
    luck: 'Luck',
    trace: 'Trace',
    notes: 'Notes',
  },
};
