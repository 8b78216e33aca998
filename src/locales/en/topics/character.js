export default {
  title: 'Basic character',
  headline: {
    甲: 'Upright, and always growing',
    乙: 'Quick to bend, hard to break',
    丙: 'The one who lights up the room',
    丁: 'A quiet flame that stays lit',
    戊: 'Steady enough to lean on',
    己: 'Good ground for others to grow in',
    庚: 'Sharper with every test',
    辛: 'A fine eye and a fine finish',
    壬: 'Free-flowing and deep',
    癸: 'Gentle, and quietly persistent',
  },
  nature: {
    甲: 'Like a tall tree, you grow towards something and have little time for crooked dealing. Once you have chosen a direction you hold to it, so turning back takes you longer than it takes most people.',
    乙: 'You have the resilience of a climbing plant: soft to the touch and very hard to uproot. Faced with a wall, you find a way round it and still arrive where you meant to.',
    丙: 'There is something of the sun about you, and a room feels warmer when you walk in. Your face gives away whatever you feel, which makes you poor at secrets and easy to like.',
    丁: 'Like a lamp after dark, you look calm and burn hotter than anyone suspects. Small changes catch your attention, and what touches you stays with you for years.',
    戊: "You have a mountain's composure, and it takes a good deal to shake you. Fashions pass over you like weather, and what you take on you do not put down halfway.",
    己: 'Like well-kept farmland, you take in whatever comes and turn it to use. People find you easy to approach, and seldom guess how much you are turning over underneath.',
    庚: 'You are made like forged steel, with a clean edge and a dislike of half measures. Easy times show less of you than a hard problem does.',
    辛: 'Like a cut gem, you are finely made and have standards of your own. A careless remark can leave a scratch, yet you have a way of turning even that into polish.',
    壬: 'You take the wide view, and like a great river you change shape to suit the country you pass through. Being hemmed in makes you restless; an open horizon brings you to life.',
    癸: 'You work the way soft rain does, without fuss and all the way to the roots. Imagination and patience go together in you, and a little each day adds up to more than anyone expected.',
  },
  values: {
    friend:
      'At heart you need your choices to be your own. Even good advice only takes hold once you have decided on it for yourself.',
    robWealth:
      'Privately you aim high and hate to lose. For someone you count as your own, you will act first and never mind the cost.',
    eatingGod:
      'Your test of most things is whether you can enjoy them. A good meal and easy conversation mean more to you than coming first.',
    hurtingOfficer:
      'You carry a picture of how things ought to be, and “good enough” rarely matches it. Since flaws are what you see first, make a point of counting what went right as well.',
    indirectWealth:
      'Nothing pleases you like having pleased someone else. Your interest points outwards, to wherever people and news are changing hands.',
    directWealth:
      'You set most store by what can be relied on. Small promises matter to you, and you feel safest standing on something you built piece by piece.',
    sevenKillings:
      'Underneath runs a strong sense of honour that will not let you walk past trouble. You trust deeds over words, and when it counts you volunteer for the job nobody wants.',
    directOfficer:
      'You judge a course by whether you could defend it with a clear conscience. Courtesy and fair process matter to you, even when no one is watching.',
    indirectResource:
      'A standard answer satisfies you less than one you have tested yourself. The unfamiliar draws you, and you often stop at what everyone else walks past.',
    directResource:
      'You need to understand why before you feel at ease. You respect what earlier generations worked out, and you remember who taught you what.',
  },
  energy: {
    strong:
      'Your chart supplies its own fuel, so your drive comes from within. Left unused it can set into stubbornness; keep one thing in your life that asks a lot of you.',
    weak: 'Your chart draws its strength from good company and the right surroundings. When you have given more than you meant to, time somewhere you feel safe will restore you.',
  },
};
