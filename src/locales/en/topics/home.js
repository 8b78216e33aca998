export default {
  title: 'Home life',
  headline: {
    friend: 'A home with room for each person',
    robWealth: 'A household that pulls together',
    eatingGod: 'Laughter round the table',
    hurtingOfficer: 'A home made with care',
    indirectWealth: 'An open door',
    directWealth: 'The pleasure of a well-run house',
    sevenKillings: 'A home that holds in a storm',
    directOfficer: 'Courtesy begins at home',
    indirectResource: 'A household by your own rules',
    directResource: 'A place to be restored',
  },
  household: {
    friend:
      'Even at home you need your own pace and your own corner. Divide the chores outright, and let each person do theirs in their own way.',
    robWealth:
      "You think of a household as a team and take its fortunes personally. Agree what is shared and what is each person's own, so that generosity never turns into a grievance.",
    eatingGod:
      'Home is where you put your feet up and eat well. Dull decisions are easily postponed there, so get them out of the way over a pot of tea.',
    hurtingOfficer:
      'You have definite views on how a home should look and run. You are frankest with those closest to you, so let a word of thanks go ahead of each request.',
    indirectWealth:
      'You like a lively house, with visitors arriving and outings planned. Reserve some days for your own people before the diary fills with everyone else.',
    directWealth:
      'Regular meals and customs that come round each year are what make you feel at home. Laugh off the days that go against the plan, and the place will be more comfortable still.',
    sevenKillings:
      'You stay on watch even at home, and are first on your feet when something goes wrong. Sometimes those you live with want a listener more than a solution, so try sitting down first.',
    directOfficer:
      'You keep your word and your manners with family as you would with anyone. When the list of “shoulds” grows long, it is time to go over the house rules together.',
    indirectResource:
      "You would sooner devise a way of living than copy the neighbours'. You also need hours alone with your own interests; say so before you disappear and no one will take it amiss.",
    directResource:
      'What you want from home is peace and the feeling of being understood. Ask for what you need instead of hoping it will be guessed, and care will flow both ways.',
  },
  stability: {
    clash:
      'The branch that stands for home is clashed, so where and how you live may change at each stage of life. Get ahead of it by rearranging rooms and swapping roles, and change will freshen the household.',
    branchCombination:
      'The branch that stands for home combines with another pillar, tying your household closely to the people around it. Help is easy to come by, but settle the big questions under your own roof first.',
    none: 'The branch that stands for home is neither clashed nor combined, so outside events seldom unsettle it. Calm is easily taken for granted, which is a good reason to mark the anniversaries.',
  },
};
