export default {
  title: 'Well-being',
  headline: {
    wood: 'Loosen what is stretched tight',
    fire: 'Make time to cool down',
    earth: 'Keep things moving',
    metal: 'Allow an untidy day',
    water: 'Get thoughts out of your head',
  },
  excess: {
    wood: 'With plenty of Wood, your mind leans towards the next thing and you tense up without noticing. Leave gaps between appointments, and use them to stand and stretch.',
    fire: 'With plenty of Fire, you forget to rest while you are absorbed and only feel it afterwards. Dim the lights in the evening and put screens away, so that the day can cool before it ends.',
    earth:
      'With plenty of Earth, you hold on to things, worries as much as belongings. Clearing one drawer or walking once round the block is often enough to shift your mood.',
    metal:
      'With plenty of Metal, you ask a lot of yourself and relax only when everything is done. Book some time in which nothing has to be achieved, and let your breath out slowly.',
    water:
      'With plenty of Water, your thoughts keep flowing even when you sit still. Put them on paper and leave the rest for tomorrow, and your mind can settle.',
  },
  supplement: {
    wood: 'Your scarcest element is Wood, the source of fresh starts. A morning walk among trees, or a plant on the windowsill, helps your appetite for new things return.',
    fire: 'Fire, which lifts the spirits, is in shorter supply. Daylight and a proper laugh with someone are the simplest kindling.',
    earth:
      'There is little steadying Earth in your chart, so your routine may drift. Simply getting up and eating at regular times gives the day something to stand on.',
    metal:
      'You have less of Metal, the element of endings, so a closing ritual is useful. Wiping the desk or changing your clothes tells you that the effort is over.',
    water:
      'Water, which brings stillness, is what you have least of. A long bath or an idle half-hour beside a river puts some back.',
    even: 'That said, the other four elements are just as well supplied, and none is lacking. Letting your routine follow the seasons is all the adjustment you need.',
  },
};
