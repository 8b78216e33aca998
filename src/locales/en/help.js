export default {
  title: 'Calculation method',
  introduction:
    'The tables here are traditional. The strength weights, period scores and bond-year points are this app’s own, and results may differ from those of other schools.',
  methodInUse: 'Method in use',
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
        name: 'Next day’s hour stem',
        description:
          'The day changes at midnight. A birth from 23:00 keeps its day pillar and takes the hour stem of the next day’s 子 hour.',
      },
      sameDayStem: {
        name: 'Same day’s hour stem',
        description:
          'The day changes at midnight. A birth from 23:00 keeps its day pillar and takes the hour stem of that same day’s 子 hour.',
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
          'Abe Taizan’s table (月律分野蔵干). The active stem is chosen by the birth date minus the term-entry date; a birth on the entry date also counts as day 1.',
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
  columns: {
    year: 'Year',
    start: 'Began',
    end: 'Ended',
    element: 'Its element',
    samePolarity: 'Same polarity',
    oppositePolarity: 'Opposite polarity',
    pillar: 'Pillar',
    direction: 'Direction',
    relation: 'Relation',
    pairs: 'Pairs',
    points: 'Points',
  },
  time: {
    title: 'Birth time',
    summary: 'From the clock to the birthplace',
    longitude:
      'Each degree east of {{meridian}}°E adds {{minutes}} minutes, and each degree west takes off as much. The longitude is the municipality’s, or the prefecture’s when none is chosen. The whole correction is rounded once, to the minute.',
    unknown:
      'With no birth time, there is no hour pillar and no correction. The day is the date entered, and the year, month and luck start are found for {{time}} Japan Standard Time.',
  },
  daylightSaving: {
    title: 'Daylight saving',
    summary: 'The post-war summers',
    rule: 'In these periods Japan’s clocks ran {{minutes}} minutes ahead. Enter the time as it was recorded; the app takes those minutes off and shows them on the board.',
    changeover:
      'The hour after midnight was skipped on the first date and repeated on the last. A birth in it is read as standard time, with a notice.',
  },
  boundaries: {
    title: 'Where pillars change',
    summary: 'Term entries, midnight and the 子 hour',
    yearAndMonth:
      'The year changes at Start of Spring and the month at each of the twelve month-opening terms. Entries are taken to the nearest minute, and a birth in that minute belongs to the new month. A time correction moves the birth and the entry alike, so it never changes the year or month.',
    dayAndHour:
      'The day and hour pillars come from the time that the board shows. The hour branch changes every two hours, beginning with 子 from 23:00 to 00:59.',
    notice:
      'The board names the other possible pillars when a birth is within {{minutes}} minutes of a boundary, or falls on a term-entry date at an unknown time.',
  },
  hiddenStems: {
    title: 'Hidden stems',
    summary: 'The table, by days from the term entry',
    dayRange: '{{firstDay}}–{{lastDay}}',
    openDayRange: '{{firstDay}} on',
    usage:
      'Days are counted in Japan Standard Time, and the one count serves all four branches. A natal branch takes the ten god of its active stem. The branch of a luck period, year, month or day is read by its main stem.',
  },
  tenGods: {
    title: 'Ten gods and void branches',
    summary: 'Both are found from the day pillar',
    rule: 'Compare a stem with the day master, first by element and then by polarity.',
    groups: {
      companion: 'Same as the day master',
      output: 'Generated by the day master',
      wealth: 'Controlled by the day master',
      officer: 'Controls the day master',
      resource: 'Generates the day master',
    },
    voidBranches:
      'The void branches are the two that the day pillar’s ten-day cycle does not reach.',
  },
  strength: {
    title: 'Strength and balance',
    summary: 'Weights of this app’s own',
    weights:
      'Every character carries points, the day master included. A branch divides its points among its hidden stems by their days out of {{dayCount}}. Each element’s share of the total is the element balance. An unknown hour is left out.',
    thresholds:
      'Strength is the share of the day master’s element plus the one that generates it, rounded to a whole percentage. {{strongPercent}}% or more is strong, and {{minPercent}}% to {{maxPercent}}% is also marked “close to balanced”.',
    favorable:
      'The favourable elements are Companion and Resource for a weak chart, and Output, Wealth and Officer for a strong one.',
    levels:
      'Readings call a ten-god group low when its element is under {{minPercent}}%, high when it is over {{maxPercent}}%, and otherwise medium.',
  },
  lifeStages: {
    title: 'Life stages',
    summary: 'Where each day master begins',
    rule: 'From the branch of Birth, the stages move one branch at a time in this order: {{stages}}. The Earth stems share the stages of the Fire stems.',
    directions: {yang: 'Forward', yin: 'Backward'},
  },
  relations: {
    title: 'Relations',
    summary: 'Combinations, clashes and the rest',
    rule: 'Pillars need not be neighbours, and one pair can hold several relations. A combination does not transform an element or cancel a clash. Between two charts, every pillar is tested against every pillar; half trines, punishments and harms appear when you switch them on.',
  },
  luck: {
    title: 'Luck periods',
    summary: 'Direction and start age',
    direction:
      'Luck runs forward for a man with a yang year stem or a woman with a yin one, and otherwise backward. The first period is one step from the month pillar.',
    startAge:
      'The start age comes from the exact time to the next term entry (forward) or since the last (backward), at {{dayCount}} days to a year. Years and months are shown too, since schools round differently.',
    periods:
      'Periods change on the birthday every {{yearCount}} years, and {{periodCount}} are listed. Before the first, the month pillar applies. Ages are completed years. The annual flow changes at Start of Spring and is labelled with the age reached in that calendar year.',
  },
  scores: {
    title: 'Period scores',
    summary: 'A scale of this app’s own',
    rule: 'Days, months and years are scored alike, by setting their pillar against the chart. Each axis starts at {{baseScore}}, gains or loses the points below, and is kept between {{minScore}} and {{maxScore}}.',
    notes:
      'A star in both stem and branch counts once. The best month is the one with the highest score; a tie goes to the higher overall score, then to the earlier month.',
  },
  bondYears: {
    title: 'Bond years',
    summary: 'Points of this app’s own',
    rule: 'Each of the {{yearCount}} years starting with this one earns the points below. A year with {{minPoints}} or more is a bond year.',
    notes:
      'The spouse star is Wealth for a man and Officer for a woman. A clash earns points because it, too, sets a bond moving. Void years are marked but lose nothing.',
  },
  // The conditions of SCORE_RULES and BOND_POINTS.
  conditions: {
    favorable: 'Stem and branch both favourable',
    unfavorable: 'Neither stem nor branch favourable',
    void: 'Void branch',
    stemCombination: 'Combination with the day master',
    dayBranchCombination: 'Combination with the day branch',
    dayHalfTrine: 'Half trine with the day branch',
    dayClash: 'Clash with the day branch',
    monthBranchCombination: 'Combination with the month branch',
    monthClash: 'Clash with the month branch',
    officer: 'Officer in the stem or branch',
    wealth: 'Wealth in the stem or branch',
    spouseStar: 'Spouse star in the stem or branch',
    eatingGodStem: 'Eating God stem',
    hurtingOfficerStem: 'Hurting Officer stem',
    robWealthStem: 'Rob Wealth stem',
    robWealthStemForMan: 'Rob Wealth stem, for a man',
    hurtingOfficerStemForWoman: 'Hurting Officer stem, for a woman',
    spouseStarStem: 'Spouse star in the stem',
    spouseStarBranch: 'Spouse star in the branch',
    branchCombination: '$t(help.conditions.dayBranchCombination)',
    halfTrine: '$t(help.conditions.dayHalfTrine)',
    clash: '$t(help.conditions.dayClash)',
  },
  nameStrokes: {
    title: 'Name strokes',
    summary: 'The dictionary and its corrections',
    counting:
      'Stroke counts come from KANJIDIC. A character is counted as written, in the old or new form that you choose, and radicals are not restored to their full forms. You can correct any count by hand.',
    grids:
      'The five grids follow the Kumazaki method. A one-character family or given name gains one stroke, except in the total. Above {{maxNumber}}, a number has 80 taken off.',
    unlisted:
      'A character that the dictionary lacks shows “?” until it has a count. For kana, 髙 and 𠮷, the customary count is offered. 々 takes the count of the character before it.',
    corrections:
      'These old forms differ from KANJIDIC. Its first count disagrees with Unicode’s Unihan database, so the app counts them as follows.',
    correction: '{{character}}: {{strokeCount}} strokes',
  },
  schools: {
    title: 'Where schools differ',
    summary: 'When a chart disagrees with yours',
    introduction:
      'If a chart differs from your teacher’s or a book’s, the cause is usually one of these choices.',
    inUse: 'In use',
    omissions:
      'Schools also judge strength in different ways. The app does not assign structures (格局), allow for climate (調候) or use symbolic stars (神殺), so bring your own judgement to a very one-sided chart.',
  },
};
