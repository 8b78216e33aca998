export default {
  rows: {
    tenGod: 'Ten god',
    stem: 'Stem',
    branch: 'Branch',
    hiddenStems: 'Hidden',
    lifeStage: 'Stage',
  },
  tapHint: 'Tap a pillar to open it, or a term for its meaning',
  pillarHint: 'Shows or hides its hidden stems and the five-element diagram',
  unknownHour: 'No hour pillar: the birth time is unknown',
  hiddenStemsLabel: 'Hidden stems {{stems}}. The active one is {{activeStem}}',
  detail: {
    stemDescription: '{{polarity}} {{element}}',
    branchDescription: '{{name}}, {{polarity}}\u00A0{{element}}',
    title: 'Hidden stems of {{characters}}',
    dayCount: 'Day {{dayCount}} of the term',
    dayRange: '{{role}}\ndays {{firstDay}}–{{lastDay}}',
    openDayRange: '{{role}}\nfrom day {{firstDay}}',
    active: 'Active in this chart',
  },
  diagram: {
    label: 'Diagram of five-element generation and control',
    dayMaster: 'Self',
    generates: 'Generates',
    controls: 'Controls',
    summary:
      '{{stem}} ({{element}}) generates {{generated}} and controls {{controlled}}.\n{{generator}} generates it, and {{controller}} controls it.',
  },
  favorableElements: 'Favourable',
  nearBalanced: 'close to balanced',
  voidBranches: 'Void branches',
  termEntry: 'Solar term',
  termDay: 'Day {{dayCount}}',
  solarTime: {
    label: 'True solar time',
    label_longitude: 'Local mean time',
    label_none: 'Standard time',
    uncorrected: 'Japan Standard Time, with no correction',
    notApplied: 'not applied',
    unknownTime: 'The birth time is unknown, so three pillars are read',
    previousDay: '{{time}} the day before',
    nextDay: '{{time}} the next day',
    longitude: '{{place}} {{longitude}}°E {{minutes}}',
    equationOfTime: 'equation of time {{minutes}}',
  },
  daylightSaving: {
    label: 'Daylight saving',
    detail:
      '{{clockTime}} on the clock was {{standardTime}} Japan Standard Time',
  },
  relations: 'Relations',
  noRelations: 'None',
  notices: {
    unknownTimeOnTermDate:
      'Born on the day of a term entry ({{term}}, {{time}}). The time is unknown, so noon is used. A birth on the other side of the entry gives {{pillars}}.',
    nearTermEntry:
      'Born within {{marginMinutes}} minutes of a term entry ({{term}}, {{time}}). A slightly different time gives {{pillars}}.',
    nearDayChange:
      'Born within {{marginMinutes}} minutes of the change of day. A slightly different time gives {{pillars}}.',
    nearHourChange:
      'Born within {{marginMinutes}} minutes of a change of hour. A slightly different time gives {{pillars}}.',
    skippedHour:
      'Clocks skipped this hour when daylight saving began. It is read as Japan Standard Time.',
    repeatedHour:
      'Clocks ran through this hour twice when daylight saving ended. It is read as the second, in Japan Standard Time; the first was 60 minutes earlier.',
  },
};
