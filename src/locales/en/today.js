export default {
  dayPillar: "Today's pillar",
  combines: 'Combine',
  scoresTitle: "Today's scores and why",
  weekLegend: 'Bars show the overall score. Tap a day for its reading.',
  current: {luck: 'Luck period', year: 'Current year', month: 'Current month'},
  beforeBirth: 'Not yet born',
  lastReading: 'Last reading',
  recordFirstReading: 'Record the first reading',
  noReading: 'No reading has been recorded yet.',
  // Subject: what the day suits. None urges a start or a decision, which `void` advises against.
  tenGod: {
    friend: {
      headline: 'A day to set your own pace',
      passage:
        'You know your own mind, and work done alone goes well. Skip the comparisons and do things in the way that satisfies you.',
    },
    robWealth: {
      headline: 'A day when rivalry spurs you on',
      passage:
        'A competitive streak carries you through stubborn tasks. It also makes you generous, so settle on a budget before you go out.',
    },
    eatingGod: {
      headline: 'A day for small pleasures',
      passage:
        'A good meal or a favourite pastime does more for you than usual. Leave a gap in the diary, because that is where ideas turn up.',
    },
    hurtingOfficer: {
      headline: 'A day for a sharp eye',
      passage:
        'You notice what others miss, which suits editing and finishing touches. If you point out a flaw, mention what works as well.',
    },
    indirectWealth: {
      headline: 'A day to get out and about',
      passage:
        'Useful news comes through a passing chat or a message from an old contact. Note down what interests you instead of chasing all of it at once.',
    },
    directWealth: {
      headline: 'A day to put things in order',
      passage:
        'This is a good time to go through promises and payments one by one. The humbler the task, from receipts to tidying up, the better it goes.',
    },
    sevenKillings: {
      headline: 'A day to face the hard task',
      passage:
        'Urgent requests may arrive, and your concentration rises to meet them. Pick the one job that has been nagging at you, then rest properly afterwards.',
    },
    directOfficer: {
      headline: 'A day when reliability counts',
      passage:
        'People notice that you are punctual and thorough. Give reports, forms and other formalities your full attention.',
    },
    indirectResource: {
      headline: 'A day for a different angle',
      passage:
        'Curiosity shows you familiar things in a new light. If you are stuck, a detour or a book from another field may hold the clue.',
    },
    directResource: {
      headline: 'A day when learning sticks',
      passage:
        'What you read and hear sinks in easily. Make time to look things up, and take your questions to someone who knows the subject.',
    },
  },
  // Subject: approaches from outside. Only these two ten gods combine with a day master.
  stemCombination: {
    directWealth:
      'The stem combines with your day master, so someone or something may well catch your eye.',
    directOfficer:
      'The stem combines with your day master, so someone senior may seek you out.',
  },
  // Subject: home and the people closest.
  branchRelations: {
    branchCombination:
      'You are in tune with family and close friends, and time together feels easy.',
    halfTrine:
      'Those closest to you want the same things as you do, and should be glad to lend a hand.',
    clash:
      'Plans at home can change at short notice, so have an alternative ready.',
    punishment:
      'It is tempting to dig your heels in with those you love; take a breath before you answer back.',
    harm: 'At home, wires are easily crossed, so say even the things that seem obvious.',
    branchCombination_punishment:
      'You feel close to your nearest and dearest, close enough to interfere, so offer advice only when asked.',
    clash_punishment:
      'A change of plan at home could spark an argument; hearing the other side first will calm it.',
    punishment_harm:
      'An offhand remark from someone close may sting, so ask what they meant before you take it to heart.',
  },
  void: 'As this is one of your void days, review what is already under way and let big decisions wait.',
};
