export default {
  pillarSelector: 'Pillar',
  stemSelector: 'Stem to trace',
  previous: 'Previous step',
  next: 'Next step',
  autoplay: 'Autoplay',
  pause: 'Pause',
  replay: 'Replay',
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  birth: 'Birth',
  dayCountLabel: '{{term}} began on {{termDate}}. Born on {{birthDate}}',
  standardTime: 'Dates in Japan Standard Time',
  missingHour: {
    title: 'No hour pillar',
    message:
      'The hour pillar needs a birth time. Add one if it is known, or choose one of the other three pillars.',
    action: 'Add birth time',
  },
  source: {
    stem: {
      year: 'Year stem',
      month: 'Month stem',
      day: 'Day master',
      hour: 'Hour stem',
    },
    branch: {
      year: 'Year branch',
      month: 'Month branch',
      day: 'Day branch',
      hour: 'Hour branch',
    },
    hiddenStem: {
      year: 'Year hidden stem',
      month: 'Month hidden stem',
      day: 'Day hidden stem',
      hour: 'Hour hidden stem',
    },
  },
  concepts: {
    dayMaster: 'Day master',
    stem: 'Stems',
    element: 'Five elements',
    polarity: 'Yin and yang',
    generates: 'Generating',
    controls: 'Controlling',
    hiddenStems: 'Hidden stems',
    tenGod: 'Ten gods',
    termEntry: 'Term entry',
    voidBranches: 'Void branches',
  },
  polarityAndElement: '{{polarity}} {{element}}',
  dayRange: '{{stem}} on days {{firstDay}}–{{lastDay}}',
  openDayRange: '{{stem}} from day {{firstDay}}',
  everyDay: 'Every day of the term',
  listSeparator: ', ',
  link: {
    same: 'Same',
    opposite: 'Opposite',
    generates: 'Generates',
    controls: 'Controls',
  },
  elementLink: {
    same: 'Both are {{source}}',
    generates: '{{source}} generates {{target}}',
    controls: '{{source}} controls {{target}}',
  },
  cycle: {
    generates:
      'Each element generates the next: Wood, Fire, Earth, Metal, Water, then Wood again.',
    controls:
      'Each element controls the next: Wood, Earth, Water, Fire, Metal, then Wood again.',
  },
  steps: {
    dayCount: {
      title: 'Count the days into the term',
      body: {
        threePart:
          'A branch holds stems that take turns through the month, so first count the days that have passed since the solar term began. A birth on the entry date also counts as day 1.',
        twentyEight:
          'A branch can hold stems that take turns through the month, so first count the days of the solar term. This table starts with the entry date as day 1.',
        mainOnly:
          'Other tables use this count to choose among the stems that a branch holds. Your method reads the main stem alone, so the count changes nothing.',
      },
    },
    hiddenStem: {
      title: 'Find the active hidden stem',
      headline: {
        active: 'Day {{dayCount}} selects {{stem}}',
        inactive: 'Day {{dayCount}} selects {{activeStem}}, not {{stem}}',
        single: '{{branch}} holds only {{stem}}',
      },
      body: {
        active:
          '{{branch}} holds {{ranges}}. So {{stem}} gives this branch its ten god on the chart board.',
        inactive:
          '{{branch}} holds {{ranges}}. The chart board shows the ten god of {{activeStem}}; that of {{stem}} is worked out in the same way.',
        single:
          'In the chosen table, {{stem}} gives {{branch}} its ten god on every day of the term.',
      },
    },
    dayMaster: {
      title: 'Identify the day master',
      headline: 'The day master is {{stem}}',
      body: 'The stem of the day pillar stands for the person, and every other stem is read against it. {{stem}} is {{polarityAndElement}}.',
    },
    stem: {
      title: 'Identify the other stem',
      headline: '{{stem}} is {{polarityAndElement}}',
      body: 'The ten stems come in pairs, yang then yin: 甲乙\u00A0Wood, 丙丁\u00A0Fire, 戊己\u00A0Earth, 庚辛\u00A0Metal, 壬癸\u00A0Water.',
    },
    elements: {
      title: 'Relate the two elements',
      body: {
        companion:
          "A stem of the day master's own element belongs to the Companion group.",
        output:
          'The element that the day master generates is its Output. $t(trace.cycle.generates)',
        wealth:
          'The element that the day master controls is its Wealth. $t(trace.cycle.controls)',
        officer:
          'The element that controls the day master is its Officer. $t(trace.cycle.controls)',
        resource:
          'The element that generates the day master is its Resource. $t(trace.cycle.generates)',
      },
    },
    polarity: {
      title: 'Compare yin and yang',
      headline: {
        same: 'Both are {{polarity}}',
        opposite: 'Their polarities differ',
      },
      body: 'The {{group}} group has two ten gods: {{sameTenGod}} when the polarities match, and {{oppositeTenGod}} when they differ.',
    },
    tenGod: {
      title: 'Name the ten god',
      headline: 'To {{dayMaster}}, {{stem}} is {{tenGod}}',
      body: {
        friend:
          'Friend stands for independence and equals: the will to go at your own pace, beside people like yourself.',
        robWealth:
          'Rob Wealth stands for ambition and rivalry: the drive to gather allies and go after a larger prize.',
        eatingGod:
          'Eating God stands for ease and enjoyment: talent that comes out naturally, and a taste for good living.',
        hurtingOfficer:
          'Hurting Officer stands for sensitivity and skill: a sharp eye, and the nerve to say what it sees.',
        indirectWealth:
          'Indirect Wealth stands for money and people on the move: generosity, a wide circle and a head for trade.',
        directWealth:
          'Direct Wealth stands for what is earned steadily: care, honest dealing and trust built over time.',
        sevenKillings:
          'Seven Killings stands for action under pressure: courage, quick decisions and a liking for a challenge.',
        directOfficer:
          'Direct Officer stands for duty and good standing: respect for rules, and readiness to take responsibility.',
        indirectResource:
          'Indirect Resource stands for curiosity and invention: learning that comes by unusual routes.',
        directResource:
          'Direct Resource stands for study and support: knowledge handed down, and the people who look after you.',
      },
    },
    groups: {
      title: 'Give each element its role',
      headline: 'Five elements, five groups',
      body: 'Seen from the day master, each element takes one role. Yin and yang split each role in two, which makes the ten gods.',
    },
    noTenGod: {
      title: 'See why it has no ten god',
      headline: 'The day master has no ten god',
      body: 'A ten god is a relationship to the day master, so the day master itself takes none. Another {{stem}} elsewhere in the chart is a Friend.',
    },
  },
};
