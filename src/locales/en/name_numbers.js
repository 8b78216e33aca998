export default {
  1: {
    title: 'The first step',
    meaning:
      'This is the number from which all the others begin. People and openings gather when you are the one who starts.',
  },
  2: {
    title: 'Of two minds',
    meaning:
      'You see both sides so well that choosing can be hard. Making small decisions on your own builds the confidence for larger ones.',
  },
  3: {
    title: 'A bright wit',
    meaning:
      'You learn quickly and lift the mood of a room. Recognition follows when you put your ideas into words or form.',
  },
  4: {
    title: 'Finding a footing',
    meaning:
      'Effort can be slow to show under this number. Life settles when you take on less and put the everyday basics in order first.',
  },
  5: {
    title: 'The steady centre',
    meaning:
      'Yin and yang meet in this number and keep it stable. Among people who differ, you are the one trusted to bring them together.',
  },
  6: {
    title: 'Inherited blessings',
    meaning:
      'Help tends to reach you from family and those who went before. Passing that kindness on keeps the good run going.',
  },
  7: {
    title: 'An independent will',
    meaning:
      'You cut your own path by your own judgement. Gentle words added to that firmness win you allies.',
  },
  8: {
    title: 'Dogged progress',
    meaning:
      'You get past obstacles by simply keeping at them. A goal measured in years makes the most of your stamina.',
  },
  9: {
    title: 'A keen sensibility',
    meaning:
      'Your mind runs fast and can run in circles when left alone. Someone to think aloud with turns that sharpness into talent.',
  },
  10: {
    title: 'A clean slate',
    meaning:
      'This number closes one round and clears the ground for another. Taking stock at each ending makes the next start easier.',
  },
  11: {
    title: 'Spring shoots',
    meaning:
      'You grow stage by stage, like a plant after rain. You also have a gift for reviving what has stalled.',
  },
  12: {
    title: 'Reach and grasp',
    meaning:
      "High hopes can lead you to promise more than you can carry. Saying early what you can manage keeps people's trust.",
  },
  13: {
    title: 'Winning talent',
    meaning:
      'You have a way with words and a feel for the arts. The more often you step before an audience, the wider your field becomes.',
  },
  14: {
    title: 'Asking for your due',
    meaning:
      'You give a good deal, and it is not always noticed. It helps to say what you hope for and to keep favours clear.',
  },
  15: {
    title: 'Well liked',
    meaning:
      'Your warmth endears you to seniors and juniors alike. Looking after those ties is itself your way forward.',
  },
  16: {
    title: 'Growing through trust',
    meaning:
      'You look after others and turn their problems into openings. Accepting the lead brings out more than you knew you had.',
  },
  17: {
    title: 'Seeing it through',
    meaning:
      'Once decided, you break through whatever is in the way. Hearing others out first makes your results last.',
  },
  18: {
    title: 'Getting things done',
    meaning:
      'You turn plans into fact with nerve and good sense. Hard tasks rouse you, and each one finished adds to your name.',
  },
  19: {
    title: 'Brilliance in waves',
    meaning:
      'Your inspiration is real, though it comes and goes. Holding something back in the good spells lets you use it for longer.',
  },
  20: {
    title: 'Quiet preparation',
    meaning:
      'Hurry tends to spin the wheels under this number. Time spent preparing out of sight leaves you with strength that holds.',
  },
  21: {
    title: 'Rising to lead',
    meaning:
      'Like the moon clearing the clouds, you emerge after years of groundwork. You suit a role that carries your own name.',
  },
  22: {
    title: 'A delicate eye',
    meaning:
      'Your taste is fine, and your confidence can waver halfway. Small goals, each one finished, make you sturdier.',
  },
  23: {
    title: 'The rising sun',
    meaning:
      'This number climbs fast. Aim high and share the credit, and the climb continues.',
  },
  24: {
    title: 'Building plenty',
    meaning:
      'With ingenuity and thrift you make much out of little. Daily care comes back to you as comfort.',
  },
  25: {
    title: 'Skill with character',
    meaning:
      'You have a sharp mind and a style of your own. Master one craft, soften your delivery, and you go far.',
  },
  26: {
    title: 'A gallant heart',
    meaning:
      'You cannot pass someone in trouble, and so your road is eventful. A home base and a routine turn adventures into assets.',
  },
  27: {
    title: "A critic's pride",
    meaning:
      'Your judgement is sound, and criticism can be the first thing out. Lead with what is good and your ability is readily accepted.',
  },
  28: {
    title: 'Tempered by change',
    meaning:
      'Shifting circumstances and crossed wires can pull you about. Explaining yourself early protects the ties that matter.',
  },
  29: {
    title: 'Strategy and ambition',
    meaning:
      'You read ahead and make your schemes real. Deciding what counts as enough lets you enjoy what you gain.',
  },
  30: {
    title: 'Steering through swells',
    meaning:
      'Big prospects stir you, and the results can swing widely. Sleeping on an offer helps you pick the right one.',
  },
  31: {
    title: 'Wisdom and virtue',
    meaning:
      'Good sense, kindness and courage come together here. You advance steadily and bring others up with you.',
  },
  32: {
    title: 'Happy chances',
    meaning:
      'Unexpected meetings and patrons favour this number. Keep your skills ready so that you can say yes.',
  },
  33: {
    title: 'Soaring force',
    meaning:
      'You are decisive and hard to overlook. Your largest achievements come when that force serves everyone.',
  },
  34: {
    title: 'Ready for surprises',
    meaning:
      'The unplanned tends to arrive in clusters. Slack in the diary and an early word with others see you through calmly.',
  },
  35: {
    title: 'The gentle scholar',
    meaning:
      'You dislike conflict and flower in learning or the arts. As an adviser or specialist you quietly earn trust.',
  },
  36: {
    title: 'Carrying for others',
    meaning:
      "Your sympathy leads you to shoulder other people's loads. Setting a limit to your help lets you keep giving it.",
  },
  37: {
    title: 'Capable and true',
    meaning:
      'You do the job properly, even with nobody watching. A name for keeping your word brings you weighty duties.',
  },
  38: {
    title: 'A life in craft',
    meaning:
      'You shine through skill and expression more than through rank. Going deep into what you love makes you a place of your own.',
  },
  39: {
    title: 'Above the clouds',
    meaning:
      'A hard climb opens on to a wide view. Modesty in the good times keeps both friends and rewards.',
  },
  40: {
    title: 'Knowing when to stop',
    meaning:
      'Clever and daring, you can go one step too far. Fixing your limit before you start protects what you win.',
  },
  41: {
    title: 'The fruitful tree',
    meaning:
      'Ability and good character go together here. Take the long view and many will come to rely on you.',
  },
  42: {
    title: 'From many skills to one',
    meaning:
      'You are handy at so much that your effort scatters. Choose a main line and your other skills fall in behind it.',
  },
  43: {
    title: 'Style and substance',
    meaning:
      'Time and money can drain into keeping up appearances. Put them into substance and your charm rings true.',
  },
  44: {
    title: 'The deep thinker',
    meaning:
      'Your ideas are original and your worries run just as deep. A small trial and a second opinion show the way out.',
  },
  45: {
    title: 'A following wind',
    meaning:
      'You plan well and sense the current of the times. When the moment feels ripe, a bold move opens the way.',
  },
  46: {
    title: 'The long way round',
    meaning:
      'Changes of course are common under this number. What and whom you meet on the detours support you later.',
  },
  47: {
    title: 'Coming into flower',
    meaning:
      'Your efforts bear fruit that all can see. The pleasure grows when you work alongside friends or family.',
  },
  48: {
    title: 'The wise counsellor',
    meaning:
      'You guide others with insight and dignity. Advising from one step back earns you deep respect.',
  },
  49: {
    title: 'At the crossroads',
    meaning:
      'Your fortunes take their colour from your surroundings. The key is to choose your company and your setting with care.',
  },
  50: {
    title: 'After the harvest',
    meaning:
      'Keeping a success takes more thought than winning it. Sowing the next crop while things go well steadies you.',
  },
  51: {
    title: 'Sun and cloud',
    meaning:
      'Good runs and slow spells take turns. Keeping the same habits through both carries you forward.',
  },
  52: {
    title: 'Foresight',
    meaning:
      'You notice change before others do. Acting on an idea you have long nursed can open a new field.',
  },
  53: {
    title: 'Behind a brave face',
    meaning:
      'You look untroubled even when you are carrying a lot. Somewhere to speak frankly gives you room to breathe.',
  },
  54: {
    title: 'One knot at a time',
    meaning:
      'Problems can tangle until nothing seems to move. Put them in order, borrow a hand, and they loosen.',
  },
  55: {
    title: 'The turn of the tide',
    meaning:
      'Reaching a peak tends to call for a new direction. Letting an old method go brings the next high water.',
  },
  56: {
    title: 'One more step',
    meaning:
      'Caution can make you watch a good chance go by. Set a date, start small, and confidence catches up.',
  },
  57: {
    title: 'The pine after snow',
    meaning:
      'You come out of a trial stronger than you went in. What you learn in a hard season underpins later success.',
  },
  58: {
    title: 'A late bloom',
    meaning:
      'The work comes first and the reward afterwards. Contentment arrives if you carry on at your own pace.',
  },
  59: {
    title: 'Learning to persist',
    meaning:
      'Doubt can stop you partway through. With companions to cheer you on, you reach the end.',
  },
  60: {
    title: 'Looking for a light',
    meaning:
      'Without a clear aim, unease takes over. Finding someone to model yourself on shows you the direction.',
  },
  61: {
    title: 'Honour with humility',
    meaning:
      'Your talents bring both standing and reward. Thanking those closest to you keeps the peace at home and outside it.',
  },
  62: {
    title: 'Trust, brick by brick',
    meaning:
      'Home and the outside world can fall out of step. Small promises, each one kept, lay a firm foundation.',
  },
  63: {
    title: 'Timely rain',
    meaning:
      'Help arrives when it is needed, and you grow without strain. Sharing your surplus sets a good cycle turning.',
  },
  64: {
    title: 'Loosening your grip',
    meaning:
      'You can press on alone down a road you fixed on long ago. Reviewing the plan at each milestone saves a long walk back.',
  },
  65: {
    title: 'Generous prosperity',
    meaning:
      'Your open hand draws people, and home and work thrive together. You are at your best as a host.',
  },
  66: {
    title: 'Caught in between',
    meaning:
      'Duty and your own wishes can pin you between them. Naming what matters most makes the next move clear.',
  },
  67: {
    title: 'An open road',
    meaning:
      'Those above you lend a hand, and matters run smoothly. Tact and self-reliance together make the success secure.',
  },
  68: {
    title: 'The inventor',
    meaning:
      'You think carefully and devise new ways of doing things. Fixing an everyday nuisance can bring wide recognition.',
  },
  69: {
    title: 'Seeking stillness',
    meaning:
      'Events sway your mood and make it hard to settle. A regular daily rhythm steadies your judgement.',
  },
  70: {
    title: 'Solitude and company',
    meaning:
      'You turn inwards and can feel the lack of company. Enjoy your own time, but keep in touch.',
  },
  71: {
    title: 'A chance in waiting',
    meaning:
      'The ground is good, and the yield depends on your doing. Once your mind is made up, begin that same day.',
  },
  72: {
    title: 'Sweet and sharp',
    meaning:
      'Gains and cares arrive side by side. Ranking your wishes, rather than chasing them all, deepens your satisfaction.',
  },
  73: {
    title: 'Happiness within reach',
    meaning:
      'Your aims are high and your pace is gentle. Meeting nearby goals one by one brings a quiet fulfilment.',
  },
  74: {
    title: 'Waking a talent',
    meaning:
      'It can be hard to see what your abilities are for. Saying yes to a request now and then reveals what you do well.',
  },
  75: {
    title: 'Safe in keeping',
    meaning:
      'You do better tending than conquering. Look into things before you move, and what you have built grows surely.',
  },
  76: {
    title: 'Building again',
    meaning:
      'Things that were nearly settled often need putting together anew. Close ties give you the strength to restart.',
  },
  77: {
    title: 'Helped, then tested',
    meaning:
      'Some seasons bring support and others leave you to yourself. Build your skills while the help is there.',
  },
  78: {
    title: 'Keeping the harvest',
    meaning:
      'You show your strength early, and the task then is to sustain it. Learning to hand work on makes your results endure.',
  },
  79: {
    title: 'Biding your time',
    meaning:
      'Your eagerness and the right moment do not always coincide. Store up goodwill, and help is there when it is time to move.',
  },
  80: {
    title: 'The inner life',
    meaning:
      'Competing out in the world tends to tire you. Peace comes from centring life on study, pastimes and whatever feeds the mind.',
  },
  81: {
    title: 'Full circle',
    meaning:
      'The numbers complete their round and return to the beginning. There is great joy in bringing all your experience to something new.',
  },
};
