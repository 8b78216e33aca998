export default {
  title: 'Love',
  headline: {
    birth: 'Love that starts with trust',
    bath: 'A heart that needs a spark',
    youth: 'Proud to be seen together',
    prime: 'One kept promise at a time',
    peak: 'Wholehearted and protective',
    decline: 'The comfort of quiet company',
    sickness: 'A romantic who feels it all',
    death: 'All or nothing, and sincere',
    tomb: 'Love that keeps everything',
    extinction: 'Knowing at first sight',
    conception: 'Dreaming it up together',
    nurture: 'Caring and being cared for',
  },
  style: {
    birth:
      'You take the person you love at their word, and affection grows in you when you feel safe. Games do not suit you; simply saying when you are happy is your greatest charm.',
    bath: 'You want love to feel new, and you rather enjoy its ups and downs. When it grows familiar, go somewhere neither of you has been and you can fall for the same person again.',
    youth:
      'You fall for people you admire, and being in love makes you raise your own game. Real closeness begins on the day you let them see you at less than your best.',
    prime:
      'You take a good look before you commit, and then you mean it. Because you show love by doing things, remember now and then to say it as well.',
    peak: 'Once your mind is made up you take the lead and spare no effort. Before arranging everything for the best, stop and ask what the other person would like.',
    decline:
      'You would trade any grand passion for someone you can be silent with. As you are usually the listener, mention your own wishes as they come up so that they do not pile up unspoken.',
    sickness:
      'You are a romantic, able to read a mood from a single change of tone. When imagination runs ahead and starts to worry you, ask before you conclude.',
    death:
      'Appearances count for little with you beside a true meeting of minds. Being so much in earnest, you may want an answer early; allow the other person time to catch up.',
    tomb: 'You are slow to fall and slower still to stop. You treasure anniversaries and things once said, and the only keepsakes worth throwing out are old quarrels.',
    extinction:
      'When someone is right, you know it in an instant. You swing between devotion and needing to be alone, and a partner who has been told so will find both easy to live with.',
    conception:
      'For you, love often begins as a long conversation between friends. Turn one “we should do that some day” into a date in the diary, and the bond becomes real.',
    nurture:
      'You are naturally affectionate and open up to someone who looks after you. Return each kindness in some small way and the warmth will last.',
  },
  encounters: {
    low: 'You are at your most attractive when absorbed in something other than romance. You can miss the signs that someone cares, so give a second thought to small attentions close at hand.',
    medium:
      'The stars of attraction are present in good measure, so chances for closeness come up in the normal run of life. You need no grand staging, since being known on an ordinary day is what draws someone closer.',
    high: 'The stars of attraction are plentiful in your chart, and matters of the heart give your life much of its colour. Settle on two or three things you will not compromise on, and you can enjoy it all without losing your bearings.',
  },
};
