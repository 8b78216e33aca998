export default {
  title: 'Talents',
  headline: {
    companion: 'The nerve to go first',
    output: 'Giving ideas a shape',
    wealth: 'Matching people with what they need',
    officer: 'Bringing order to a muddle',
    resource: 'Turning study into wisdom',
  },
  gift: {
    companion:
      'Your chief gift is being able to start when there is no example to follow. You learn through your own hands, so every fresh attempt leaves you more capable.',
    output:
      'You can take what is in your head and put it into words or work that reaches people. Show it before it feels finished, because each response sharpens your skill.',
    wealth:
      'You see quickly what someone needs and can put together a practical way of providing it. The tighter the time or the budget, the more resourceful you become.',
    officer:
      'You can look over a tangle and tell what has to happen first. A clear goal and a deadline concentrate your mind, and you grow each time something is entrusted to you.',
    resource:
      'You absorb knowledge readily and keep going until you see how it fits together. Explaining it to someone else is what turns that store into something you can use.',
  },
  reputation: {
    friend:
      'Others see someone whose opinion does not change with the audience. When a group is wavering, a plain “here is what I think” from you can settle it.',
    robWealth:
      'In company, your knack is for getting people fired up. If a goal is too big for one, say it aloud and see who joins you.',
    eatingGod:
      'You also put people at ease, which is rarer than you may think. At a first meeting or in a tense discussion, a word from you lets everyone breathe.',
    hurtingOfficer:
      'People value you for noticing what they missed. Offer a remedy along with each observation, and they will start bringing you their drafts.',
    indirectWealth:
      'Out in the world you are welcomed for being quick off the mark and never short of a subject. Openings come to you through small talk, so an invitation is usually worth accepting.',
    directWealth:
      'What others count on is that your work holds up. Habits you think nothing of, such as checking twice and keeping a record, are a large part of your good name.',
    sevenKillings:
      'You earn respect by how you handle the unexpected. When the plan collapses and everyone else freezes, that is your moment.',
    directOfficer:
      'You come across as fair and well-mannered, and senior people relax when you are involved. Your worth shows best when you speak for a group or stand between two sides.',
    indirectResource:
      'You are known for coming at things from an unexpected side. When a discussion stalls, voice the idea you were afraid was too odd.',
    directResource:
      'You tend to become the person everyone asks. Your willingness to look something up before answering is what keeps them coming back.',
  },
};
