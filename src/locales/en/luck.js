export default {
  title: 'Luck periods',
  direction: {forward: 'Forward', backward: 'Backward'},
  start: 'from age {{startAge}} ({{years}} yr {{months}} mo)',
  current: 'Now',
  lifeStageLabel: 'Stage: {{lifeStage}}',
  changeNote: 'Ages are completed years. Periods change on the birthday.',
  lifeStageNote:
    'Life stages such as Sickness and Death name levels of energy. They say nothing of health or lifespan.',
  unknownTimeNote:
    'With no birth time, the start age is an estimate for a birth at noon.',
  timeline: {
    title: 'Annual timeline',
    note: 'Years begin at Start of Spring',
    legend: 'Bars show the overall score. Tap a year for details.',
    year: '{{year}}',
    luckChange:
      'The luck period changes to {{characters}} on the birthday in {{year}}.',
    relations: 'Relations of the year and luck period',
    natalRelations: 'Relations within the chart',
    positionPair: '{{first}} and {{second}}',
    noRelations: 'No combination, clash, punishment or harm.',
    scores: 'Scores for the year',
  },
  beforeStart: {
    label: 'Month pillar',
    headline: 'The formative years',
    passage:
      'Until the first luck period begins, the month pillar stands in for it. Home and the adults nearby count for most in these years, and inborn temperament shows plainly.',
  },
  // Subject: the theme of the decade, by the time of life in which it falls.
  tenGod: {
    friend: {
      headline: 'A decade of independence',
      child:
        'These are the years of “let me do it myself”. Being trusted with a task, and finishing it, builds lasting confidence.',
      adult:
        'You want to live by your own standards. Build something that carries your name, and keep a few people whose advice you trust.',
      senior:
        'Titles matter less, and you can arrange life to suit yourself. Friends who meet you as an equal are your mainstay.',
    },
    robWealth: {
      headline: 'A decade of allies and rivals',
      child:
        'Friends and siblings are the great influence of these years. Winning, losing and learning to share all leave their mark.',
      adult:
        'Partners and competitors raise your ambitions. When you join forces, settle the roles and the money at the outset.',
      senior:
        'Friends and relatives often turn to you. Set aside what you need for yourself, then help as far as you comfortably can.',
    },
    eatingGod: {
      headline: 'A decade for what you love',
      child:
        'Talents come to light through play. Time spent happily absorbed matters more than being good at something.',
      adult:
        'Food, home and self-expression give you more pleasure than ever. Share what you do for love, and it can lead to work and friendship.',
      senior:
        'There is time to savour meals, pastimes and the turning seasons. They are all the richer in company.',
    },
    hurtingOfficer: {
      headline: 'A decade to hone your craft',
      child:
        "Feelings run deep in these years, and grown-ups' answers get questioned. Drawing, music or writing gives all that an outlet.",
      adult:
        'Your standards rise, and you want to master your field. Turn what frustrates you into a proposal or a piece of work.',
      senior:
        'The judgement of many years comes into its own. Be exacting about what you make and easy-going with people.',
    },
    indirectWealth: {
      headline: 'A decade of connections',
      child:
        'The world beyond home beckons in these years. Meeting all sorts of people teaches tact and quick thinking.',
      adult:
        'More people and more money pass through your life, and openings come by introduction. Take stock now and then of what comes in and what goes out.',
      senior:
        'Neighbours and pastimes bring you friends of every age. Enjoy playing host, on a scale that suits you.',
    },
    directWealth: {
      headline: 'A decade of firm foundations',
      child:
        'Everyday habits take root in these years. Looking after belongings and keeping small promises is where dependability begins.',
      adult:
        'Steady work leaves something to show for it, in reputation and in savings. Give your time to what you mean to keep, such as family and home.',
      senior:
        'This is a time to look after what you have built. Well-ordered belongings and accounts leave the mind free.',
    },
    sevenKillings: {
      headline: 'A decade that builds strength',
      child:
        'Hard practice or unfamiliar surroundings are the teachers of these years. With a safe place to come back to, real tenacity grows.',
      adult:
        'Difficult jobs come your way, and with them nerve and ability. Choose your challenges instead of shouldering them all.',
      senior:
        'People call on your experience when it matters. Decide when to step in and when to leave it to someone younger.',
    },
    directOfficer: {
      headline: 'A decade of earning trust',
      child:
        'Rules and expectations are taken to heart in these years. Small duties at home and school foster a sense of responsibility.',
      adult:
        'Your integrity is recognised and your position becomes clearer. Do the role justice, and keep some hours in which you have no role at all.',
      senior:
        'The way you have lived comes back to you as respect. People value you as an adviser and a fair voice.',
    },
    indirectResource: {
      headline: 'A decade off the beaten track',
      child:
        'Unusual things hold the most fascination in these years. An interest that looks odd now can be the seed of real originality.',
      adult:
        'Your attention strays beyond your usual field. Bring what you find there back to your main work, and it becomes a strength that is yours alone.',
      senior:
        'You can follow your curiosity without asking what it is for. A subject you always put off may prove a delight.',
    },
    directResource: {
      headline: 'A decade of learning',
      child:
        'Family and teachers keep watch, and a great deal is absorbed. Books and conversation lay the roots of clear thinking.',
      adult:
        'Mentors and supporters appear, and your knowledge deepens. Put each lesson to use, in however small a way.',
      senior:
        'This is a time to pass on what you know. Telling your story, or writing it down, is a pleasure in itself.',
    },
  },
  // Subject: the inner manner in which the theme is lived. No passage names its stage, because
  // 病, 死 and 墓 would sound like predictions when read aloud.
  lifeStage: {
    birth: 'An open mind is what brings growth in these years.',
    bath: 'Moods may shift, and the right fit is found by trial and error.',
    youth: 'Spirits are high, and confidence grows from being seen.',
    prime: 'An inner steadiness adds staying power.',
    peak: 'The will is strong, so knowing when to yield is the key.',
    decline: 'Calm judgement serves better than speed.',
    sickness: 'Imagination grows richer, and with it sympathy for others.',
    death: 'A quieter mind makes it easier to think one thing through.',
    tomb: 'Nothing seen or heard is wasted; it is all stored up for later.',
    extinction: 'The mind is quick to reset, and sees familiar things afresh.',
    conception: 'Privately, new hopes are slowly taking shape.',
    nurture: "There is strength, too, in accepting other people's kindness.",
  },
  // Subject: how much effort it takes. Keyed by ten god, which differs in each of the ten periods.
  balance: {
    favorable: {
      friend:
        'Stem and branch both bring favourable elements, so choices freely made tend to turn out well.',
      robWealth:
        'The elements are on your side, and the efforts of others spur you on.',
      eatingGod:
        'These are elements that the chart needs, so much of this should come naturally.',
      hurtingOfficer:
        'With the elements in better balance, a sharp eye is more readily seen as a gift.',
      indirectWealth:
        'The elements lend their support, and getting out and about tends to be rewarded.',
      directWealth:
        'Stem and branch both complement the chart, so persistence tends to pay.',
      sevenKillings:
        'With the backing of the elements, even an ambitious goal is within reach.',
      directOfficer:
        'The elements work in your favour, and everyday good conduct gets noticed.',
      indirectResource:
        'These elements suit the chart, so a passing idea has a good chance of bearing fruit.',
      directResource:
        'The elements are kind, and help tends to arrive when it is needed.',
    },
    unfavorable: {
      friend:
        "The elements add to the chart's existing imbalance, so take care not to dig in your heels.",
      robWealth:
        'The elements lean heavily one way, so it pays to keep something in reserve.',
      eatingGod:
        'These elements draw energy outward, so follow enjoyment with rest.',
      hurtingOfficer:
        'These elements can keep the nerves taut, so let good enough be enough.',
      indirectWealth:
        'The elements tend to scatter your energy, so leave some days unplanned.',
      directWealth:
        'The elements give only modest help, so break large aims into small steps.',
      sevenKillings:
        'These elements make the load feel heavier, so ask for help early.',
      directOfficer:
        'Under these elements expectations can weigh on you, so keep to your own pace.',
      indirectResource:
        'These elements turn thought inward, so talk your ideas over with someone.',
      directResource:
        'The chart already has ample support, so take the first step instead of waiting.',
    },
  },
  // Keyed by the polarity of the branch, which differs between the two void periods.
  void: {
    yang: 'As the branch is void, give results time to appear, and put substance before show.',
    yin: 'This is a void decade, better suited to deepening what you have than to branching out.',
  },
};
