export default {
  title: 'Drill',
  card: {
    description: 'Quick questions on real charts, each answer explained.',
    start: 'Try a question',
    streak: '{{dayCount}}-day streak',
    accuracy: '{{percent}}% correct',
    loadFailed: "Couldn't load your results",
  },
  stats: {
    accuracy: 'Accuracy',
    streak: 'Day streak',
    today: 'Today',
    noAnswers: 'no answers yet',
    todayLabel: '{{correct}} correct out of {{asked}}',
  },
  topicSelector: 'Questions to ask',
  topics: {basics: 'Basics', tenGods: 'Ten gods', all: 'Mixed'},
  correct: 'Correct.',
  incorrect: 'Not quite.',
  correctChoice: 'Correct answer',
  incorrectChoice: 'Your answer, incorrect',
  next: 'Next question',
  elementPolarity: {
    prompt: 'What are its element and polarity?',
    explanation:
      '{{stem}} is {{polarityAndElement}}. $t(trace.steps.stem.body)',
  },
  elementCycle: {
    prompt: {
      output: 'Which element does {{element}} generate?',
      wealth: 'Which element does {{element}} control?',
      officer: 'Which element controls {{element}}?',
      resource: 'Which element generates {{element}}?',
    },
    explanation: '{{link}}. {{rule}}',
  },
  tenGod: {
    prompt: 'Which ten god is this?',
    explanation: {
      same: '{{link}}, which gives the {{group}} group. Their polarities match, so {{stem}} is the {{tenGod}} of {{dayMaster}}.',
      opposite:
        '{{link}}, which gives the {{group}} group. Their polarities differ, so {{stem}} is the {{tenGod}} of {{dayMaster}}.',
    },
  },
  hiddenStem: {
    prompt: 'Which hidden stem is active on term day {{dayCount}}?',
    explanation: {
      multiple:
        '{{branch}} holds {{ranges}}. So day {{dayCount}} selects {{stem}}.',
      single:
        'In the chosen table, {{branch}} holds only {{stem}}, whatever the day.',
    },
  },
  voidBranches: {
    prompt: 'Which branches are void?',
    explanation:
      '{{dayPillar}} is one of the ten days from {{firstPillar}} to {{lastPillar}}. Ten stems cover only ten of the twelve branches, which leaves {{firstBranch}} and {{secondBranch}} void.',
  },
  relationPartner: {
    prompt: {
      stemCombination: 'Which stem combines with it?',
      branchCombination: 'Which is its partner in a branch combination?',
      clash: 'Which branch clashes with it?',
    },
    explanation: '{{character}} pairs with {{partner}}. {{rule}}',
  },
  relationType: {
    prompt: 'Which relation do they form?',
    explanationWithOther:
      '{{rule}} This pair has a second relation: {{otherRelation}}.',
  },
  relationRule: {
    stemCombination: 'Stems five apart in the sequence combine: {{pairs}}.',
    branchCombination: 'There are six branch combinations: {{pairs}}.',
    halfTrine:
      'A half trine joins 子, 卯, 午 or 酉 to a branch four steps away: {{pairs}}.',
    clash:
      'Branches opposite each other on the circle of twelve clash: {{pairs}}.',
    punishment: 'These pairs form a punishment: {{pairs}}.',
    harm: 'A branch is harmed by the one that clashes with its combination partner: {{pairs}}.',
  },
};
