export default {
  title: 'Money',
  headline: {
    low: {
      strong: 'Money needs a purpose to stay',
      weak: 'Security through travelling light',
    },
    medium: {
      strong: 'A fair return on effort',
      weak: 'Little and often',
    },
    high: {
      strong: 'Able to handle a large flow',
      weak: 'Keep more by choosing less',
    },
  },
  management: {
    low: {
      strong:
        'Your energy goes into what you want to do, and money is an afterthought. Give your savings a name and a date, and the same drive will start filling the pot.',
      weak: 'To you, being well off means having little to worry about. Keep your fixed outgoings light and you will have room both to breathe and to choose.',
    },
    medium: {
      strong:
        'You are well able to manage what comes in and what goes out. Just beware the thought that you can always earn it back, and sleep on any large purchase.',
      weak: 'Your sense of money is sound, though tiredness or company can loosen your grip. Have a set amount put aside before you see it, and saving will need no willpower.',
    },
    high: {
      strong:
        'You are often near where money moves, and you have the strength to handle it. Detail gets lost as the sums grow, so keep household money apart from the money for your projects.',
      weak: 'Plenty of chances to earn and to spend come your way, more than one person can attend to. Take up only a few, go over the figures with someone you trust, and more will stay with you.',
    },
  },
  earning: {
    low: 'When it comes to earning, you tend to put too modest a price on your own work. Writing down what you have done, and raising the subject of payment, can change what you receive.',
    medium:
      'New income is most likely to grow from something you already do well. If people keep asking you for the same favour, take it as a sign that the skill has a price.',
    high: 'You are never short of ideas that could pay. Equipment and preparation can swallow the proceeds, though, so see one through before you begin the next.',
  },
};
