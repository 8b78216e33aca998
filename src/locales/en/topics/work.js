export default {
  title: 'Work',
  headline: {
    friend: 'Work you can call your own',
    robWealth: 'Chasing a big goal with a team',
    eatingGod: 'Making life more enjoyable',
    hurtingOfficer: 'Where craft and judgement count',
    indirectWealth: 'Connecting people and openings',
    directWealth: 'Trust built on accuracy',
    sevenKillings: 'Making the call on the spot',
    directOfficer: 'Keeping the system sound',
    indirectResource: 'A niche of your own making',
    directResource: 'Knowing a subject and passing it on',
  },
  field: {
    friend:
      'You do best when a piece of work is yours from start to finish. A specialist practice, a skilled trade or your own list of accounts keeps you keen, because the result has your name on it.',
    robWealth:
      'You thrive with teammates beside you and a rival in sight. New ventures, team sales, sport and live events all offer that kind of charge.',
    eatingGod:
      'The right work lets you see people enjoying what you made. Food, travel, childcare and entertainment are fields where a light touch is worth money, and where you can last.',
    hurtingOfficer:
      'You stand out where a small difference decides the quality of the whole. Look to design, engineering, editing or analysis, where being particular is part of the job.',
    indirectWealth:
      'A day of meeting people suits you better than a day at one desk. Sales, trade, publicity and broking give you the changing cast you work best with.',
    directWealth:
      'You are suited to work in which each careful day adds to the last. In accounts, administration, quality control or running a shop, you soon become hard to replace.',
    sevenKillings:
      'You come into your own when conditions keep changing and someone has to decide. Site management, security, emergency response and turning round a failing project all have the bite you need.',
    directOfficer:
      'You work well where standards are clear and the purpose is public. Government, law, personnel and essential services reward the consistency you bring.',
    indirectResource:
      'Inventing a method interests you far more than following one. Consider planning, investigation, technology or work across borders, especially the corners that are not yet crowded.',
    directResource:
      'You belong in work where continuing to learn is part of the duty. Teaching, research, publishing and advisory roles all get richer with the years.',
  },
  responsibility: {
    low: 'Rank alone is unlikely to get you out of bed. Measure your progress by what you can now do, and you will be more content than any title could make you.',
    medium:
      'You carry responsibility comfortably and can either lead or support. Agree where your part begins and ends before you say yes, and the rest tends to go smoothly.',
    high: 'Duty tends to find you whether or not you go looking for it. When it does, ask for the authority and the extra hands that ought to come with it.',
  },
};
