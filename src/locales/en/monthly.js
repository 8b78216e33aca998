export default {
  start: 'From {{date}}',
  shortStart: '{{date}}',
  current: 'This month',
  termEntry: '{{term}}, from {{dateTime}} Japan time',
  best: {work: 'Best for work', money: 'Best for money', love: 'Best for love'},
  // By the ten god of the month's stem and the level of its overall score.
  advice: {
    friend: {
      high: 'Your own decisions carry weight this month. Take the plan you have been sitting on and set it moving yourself.',
      medium:
        'This is a month to check your bearings. List what you want to keep doing and what you are ready to drop.',
      low: 'You may try to carry everything alone this month. Ask for help early, even if it means doing things another way.',
    },
    robWealth: {
      high: 'You go further in a team this month. Agree who does what and who pays for what, then pull together.',
      medium:
        'Invitations and favours multiply this month. Decide how much time and money you can spare, and give that gladly.',
      low: 'Keeping up with others could overstretch you this month. Sleep on a request before you say yes.',
    },
    eatingGod: {
      high: 'Your enjoyment is catching this month. Find an occasion to show people what you do best.',
      medium:
        'This is a month to win back some breathing space. Put the treats in the diary first and plan around them.',
      low: 'It is easy to let things slide this month. Set small deadlines and save the rewards for afterwards.',
    },
    hurtingOfficer: {
      high: 'Your taste and skill are at their keenest this month. A finished piece will persuade people better than an argument.',
      medium:
        'You see room for improvement everywhere this month. Turn that eye on your own craft first.',
      low: 'Even fair criticism can wound this month. Read important messages through once more before you send them.',
    },
    indirectWealth: {
      high: 'One introduction leads to another this month. If there is someone you want to meet, make the first move.',
      medium:
        'People and news come and go quickly this month. Spend your time on the few leads that have a future.',
      low: 'Too many things look tempting this month. The better an offer sounds, the more closely you should read its terms.',
    },
    directWealth: {
      high: 'Patient effort starts to pay this month. Gather your results and open the conversation you have been putting off.',
      medium:
        'Consistency earns trust this month. Adjust your budget and routines until they are easy to keep.',
      low: 'Small chores can eat up your time this month. Settle for good enough, and put your promises to loved ones first.',
    },
    sevenKillings: {
      high: 'Boldness serves you well this month. Volunteer for the job that feels slightly beyond you.',
      medium:
        'A busy month makes you more capable. Rank your tasks, and book your days off as firmly as your meetings.',
      low: 'Demands tend to pile up this month. Negotiate the deadline or the workload instead of forcing your way through.',
    },
    directOfficer: {
      high: 'Your good record speaks for you this month. Go ahead with introductions, applications and other formal steps.',
      medium:
        'Doing things properly matters this month. Keep people informed and they will be happy to leave you in charge.',
      low: 'Duty can weigh heavily this month. Be clear about what is yours to do, and hand over the rest.',
    },
    indirectResource: {
      high: 'A hunch can open a door this month. Try the subject, or visit the place, that you keep wondering about.',
      medium:
        'Your interests wander this month. Sample them in small ways and see which one you return to.',
      low: 'Thoughts can run in circles this month. Write your ideas down and let them settle before you change course.',
    },
    directResource: {
      high: 'Good teachers are easy to find this month. Begin what you have wanted to learn, and ask freely.',
      medium:
        'This is a month for stocking up on knowledge. Finish the half-read books and sort your notes for the next step.',
      low: 'Research can take the place of action this month. Choose one adviser and start with whatever you can do now.',
    },
  },
  // For a month whose advice an earlier month already has. Each suits any score.
  alternativeAdvice: {
    friend:
      'This month asks what you really want. Think it over alone, then let the people around you know.',
    robWealth:
      "Other people's successes stir you this month. Pick one of their habits to borrow instead of keeping score.",
    eatingGod:
      'Comfort calls this month. Gather a few friends round a table and catch up.',
    hurtingOfficer:
      'You are more particular than usual this month. Choose the one point you will not give up, and be lenient about the rest.',
    indirectWealth:
      'Your circle shifts this month. Be prompt in thanking those who have helped you.',
    directWealth:
      'Practical matters come into focus this month. Go through your belongings and contracts, and keep what will last.',
    sevenKillings:
      'More decisions land on you this month. Before you act, settle how far you are prepared to go.',
    directOfficer:
      'Your role is on your mind this month. Ask people directly what they expect of you.',
    indirectResource:
      'Routine feels stale this month. Start with a small change, such as a new route or a new tool.',
    directResource:
      'This is a month to look back over what you have learnt. Explaining it to someone else will fix it in your mind.',
  },
  // For a void month, whatever its score.
  voidAdvice: {
    friend:
      'You will want to strike out on your own, but this is one of your void months. Refine the plan now and launch it later.',
    robWealth:
      'Others bring you proposals, but this is one of your void months. Enjoy the company, and let joint ventures and loans wait.',
    eatingGod:
      'This is one of your void months, and a good one for resting. Return to familiar pleasures before taking up costly new ones.',
    hurtingOfficer:
      'Your eye is sharp, but words are easily misread in a void month. Polish your work and hold the announcement for later.',
    indirectWealth:
      'Tempting offers come your way, but this is one of your void months. Gather the facts and put off any large outlay.',
    directWealth:
      'This is one of your void months, better for keeping than for gaining. Go through your accounts and let big purchases wait.',
    sevenKillings:
      'You may feel pressed to act, but this is one of your void months. Finish what is in hand before taking on a new challenge.',
    directOfficer:
      'A new role may be offered, but terms can shift in a void month. Keep up your present duties and take time over your answer.',
    indirectResource:
      'A change of direction appeals, but this is one of your void months. Explore freely, and commit only to what you can undo.',
    directResource:
      'This is one of your void months, and it suits quiet study. Go back to the basics and seek advice before any big decision.',
  },
};
