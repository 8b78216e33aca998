export default {
  profile: {
    title: 'Spouse profile',
    headline: {
      friend: 'An equal to walk beside',
      robWealth: 'A partner in every venture',
      eatingGod: 'Someone you can unwind with',
      hurtingOfficer: 'Someone who sees what you see',
      indirectWealth: 'Someone who widens your world',
      directWealth: 'Someone who is there every day',
      sevenKillings: 'Someone who answers with action',
      directOfficer: 'Someone you can respect',
      indirectResource: 'Someone you never finish discovering',
      directResource: 'Someone who understands',
    },
    partner: {
      friend:
        'Your chart points to a partner with a mind and a life of their own. Sweet talk may be scarce, but being able to argue as equals is what you will come to trust.',
      robWealth:
        'You are matched with someone ambitious and fiercely loyal. Your disagreements may be spirited, yet in a difficulty there is no one you would sooner have beside you.',
      eatingGod:
        'An easy-going person who finds fun in ordinary days suits you well. Their unhurried ways may try you now and then, and rescue you when you are going too fast.',
      hurtingOfficer:
        'You are drawn to someone perceptive, with a real skill or a distinctive eye. Such people bruise easily, and taking an interest in what they care about is the surest way to show love.',
      indirectWealth:
        'The partner indicated is sociable and generous, always with somewhere new to take you. You will share them with many friends, who in time become yours as well.',
      directWealth:
        'The picture is of someone steady and unshowy who takes everyday life seriously. Their love comes as small, regular attentions, so let them know when you notice one.',
      sevenKillings:
        'Your chart favours a decisive partner who will go to real trouble for you. They find it hard to admit to being tired, and will treasure being able to drop their guard with you.',
      directOfficer:
        'A courteous person who keeps their word makes a good companion for you. They may seem a little formal, but their constancy is something you value more each year.',
      indirectResource:
        'You are suited to an original, someone whose interests and opinions keep surprising you. Enjoy the parts of them you cannot explain, and you will get along very well.',
      directResource:
        'The right partner for you is thoughtful and listens to the end. Because they are so easy to lean on, take your turn as the listener from time to time.',
    },
    partnership: {
      low: 'The spouse star has a small share of your chart, which leaves you free to decide what form a partnership takes, and when. Make your own agreements, one at a time, and let convention look after itself.',
      medium:
        'The spouse star has a moderate share, so a partnership can sit comfortably among your other commitments. A habit of talking over each big choice will keep the two of you in step.',
      high: 'The spouse star has a large share, so a partner has a strong influence on the course you take. Look after your own friendships and interests as faithfully as you look after the relationship.',
    },
    setting: {
      year: 'The star first appears in the year pillar, the place of origins. Old acquaintances, home towns and introductions by elders tend to bring you together, and visiting where each of you grew up draws you closer.',
      month:
        'The star first appears in the month pillar, where you meet the world. Work and study are the likeliest common ground, and you see the best in each other when you have a task to share.',
      day: "The star sits in the day pillar, the spouse's own seat. The bond is found close to home, and it grows in uneventful hours spent with only each other.",
      hour: 'The star appears in the hour pillar, which looks to the future. This is a bond that ripens with time, helped along by shared pastimes and talk of what is still to come.',
      hidden:
        'The star is stored within the branches, out of plain sight. You tend to discover how much someone matters as you get to know them, and the years that bring the star round help the bond take shape.',
      none: 'The star does not show on the surface of your chart; that is true of about one person in five, and does not mean going without. No one setting is marked out, so the years that bring the star round are your openings to form or deepen a bond.',
      noneInThreePillars:
        'The star does not show on the surface of the three known pillars, which does not mean going without. A birth time might yet reveal it, and the years that bring it round are openings to form or deepen a bond.',
    },
  },
  bondYears: {
    title: 'Bond years',
    range: '{{firstYear}}–{{lastYear}}',
    introduction:
      'These are years when bonds tend to move: a new one may form, or one you already have may deepen or change shape.',
    none: 'No year stands out among these {{yearCount}}. Bonds can grow at your own pace, with no particular date to wait for.',
    year: '{{year}}',
    points: '{{points}} points',
    footnote:
      'Years with {{minPoints}} points or more are listed. A year begins at the Start of Spring, and the age is the one reached in that year.',
    voidNote:
      'In a void year, give important decisions a little longer than usual.',
  },
  timeline: {
    label: 'Timeline of points by year. Bond years: {{years}}',
    bondYear: 'Bond year',
    otherYear: 'Other year',
  },
  reasons: {
    spouseStarStem: 'Spouse star in the stem {{character}} ({{caption}})',
    spouseStarBranch: 'Spouse star in the branch {{character}} ({{caption}})',
    stemCombination: 'Combines with day master {{character}} ({{caption}})',
    branchCombination: 'Combines with day branch {{character}} ({{caption}})',
    halfTrine: 'Half trine with day branch {{character}} ({{caption}})',
    clash: 'Clashes with day branch {{character}} ({{caption}})',
  },
};
