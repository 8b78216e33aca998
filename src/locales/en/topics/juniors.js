export default {
  title: 'Children and juniors',
  headline: {
    friend: 'Treating the young as equals',
    robWealth: 'Coaching from inside the game',
    eatingGod: 'Letting them grow at play',
    hurtingOfficer: 'An eye for hidden talent',
    indirectWealth: 'Showing them the world',
    directWealth: 'Passing on good habits',
    sevenKillings: 'Daring them to try',
    directOfficer: 'Leading by example',
    indirectResource: 'Showing there is another way',
    directResource: 'Time for every question',
    unknownTime: 'Guiding others, read from three pillars',
  },
  role: {
    friend:
      'You treat a child or a junior as a person in their own right. Letting them choose, then talking over how it went, is how you build their confidence.',
    robWealth:
      'You reach younger people by joining in, more teammate than instructor. If you catch yourself competing in earnest, leave the winning shot to them.',
    eatingGod:
      'You get the young to learn by making it fun. Fix just a few rules that really matter, and play will do the rest.',
    hurtingOfficer:
      'You can spot an ability before its owner knows it is there. Correct one thing at a time, be exact in your praise, and watch it develop.',
    indirectWealth:
      'Your gift to the young is experience: places to see and people to meet. Once something has caught their interest, wait a while before offering the next thing.',
    directWealth:
      'You are patient in teaching the basics, from turning up on time to caring for tools. You will want to head off every mistake, but a small stumble teaches well too.',
    sevenKillings:
      "You bring out grit by setting a task slightly beyond someone's reach. Tell them first that you are on their side whatever happens, and they will take the challenge as a compliment.",
    directOfficer:
      'You do as you say, which makes you someone the young can model themselves on. Tell them about a failure of yours now and then, and they will find it easier to admit their own.',
    indirectResource:
      'You understand the child or newcomer who does not quite fit. Hearing you say that their way might work too can open a whole road to them.',
    directResource:
      'You will stay with a “why?” until it has been properly answered. Leave a pause before you explain, and you pass on the ability to find things out as well.',
    unknownTime:
      'Because the birth time is unknown, the pillar that speaks of children and juniors has not been read. What follows comes from the nurturing side of your year, month and day pillars.',
  },
  involvement: {
    low: 'Stepping in at the moments that matter suits you better than constant attendance. A short spell of your undivided attention is enough to show how much you care.',
    medium:
      'You can look after someone without losing your own life in theirs. Let your part change as they grow, and the bond will outlast their need of you.',
    high: 'You have so much to give the young that your own needs can slip to the back. Share the role with other adults and you will bring more ease to it.',
  },
};
