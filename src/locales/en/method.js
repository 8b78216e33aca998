export default {
  title: 'Calculation method',
  open: 'Match your school',
  introduction:
    "Schools differ on these four points. A change applies at once to every client's chart, readings and report.",
  status: {default: 'Default', custom: 'Customised'},
  defaultOption: '{{name}} (default)',
  settingLine: '{{label}}: {{value}}',
  reset: 'Reset to defaults',
  resetDone: 'Calculation method reset',
  settings: {
    timeCorrection: {
      label: 'Time correction',
      trueSolar: {
        name: 'True solar time',
        description:
          'The birth time is corrected for the longitude of the birthplace and for the equation of time, giving the time that a sundial there would have shown.',
      },
      longitude: {
        name: 'Longitude only',
        description:
          'The birth time is corrected for the longitude of the birthplace, giving local mean time. The equation of time is left out.',
      },
      none: {
        name: 'No correction',
        description:
          'The birth time is read as Japan Standard Time, wherever the birthplace is.',
      },
    },
    lateRatHour: {
      label: 'Births from 23:00',
      nextDayStem: {
        name: "Next day's hour stem",
        description:
          "The day changes at midnight. A birth from 23:00 keeps its day pillar and takes the hour stem of the next day's 子 hour.",
      },
      sameDayStem: {
        name: "Same day's hour stem",
        description:
          "The day changes at midnight. A birth from 23:00 keeps its day pillar and takes the hour stem of that same day's 子 hour.",
      },
      nextDay: {
        name: 'Day changes at 23:00',
        description:
          'The day changes when the 子 hour begins. A birth from 23:00 takes both its day and hour pillars from the next day.',
      },
    },
    hiddenStemTable: {
      label: 'Hidden-stem table',
      threePart: {
        name: 'Three-part',
        description:
          "Abe Taizan's table (月律分野蔵干). The active stem is chosen by the birth date minus the term-entry date; a birth on the entry date also counts as day 1.",
      },
      twentyEight: {
        name: 'Twenty-eight',
        description:
          'The 二十八元 table, in which 子, 卯 and 酉 hold one stem each. The active stem is chosen by counting the term-entry date as day 1 and the next as day 2.',
      },
      mainOnly: {
        name: 'Main stem only',
        description:
          'Every branch is read by its main stem, however many days have passed since the term entry.',
      },
    },
    luckRounding: {
      label: 'Luck start age',
      down: {
        name: 'Rounded down',
        description:
          'Any part of a year is dropped, so luck can start at age 0.',
      },
      nearest: {
        name: 'Nearest year',
        description:
          'The start age is rounded to the nearest year, and is at least 1.',
      },
      up: {
        name: 'Rounded up',
        description:
          'Any part of a year counts as a whole one, and the start age is at least 1.',
      },
    },
  },
};
