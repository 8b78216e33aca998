import numbers from './name_numbers';

export default {
  formLabel: 'Character forms',
  forms: {new: 'New forms', old: 'Old forms'},
  strokes_one: '{{count}} stroke',
  strokes_other: '{{count}} strokes',
  shortStrokes: '{{strokes}}',
  unknownStrokes: 'No stroke count',
  overridden: 'Edited',
  editHint: 'Changes the stroke count',
  method:
    'The grids follow the Kumasaki method. Strokes are based on KANJIDIC and counted as written. A one-character family or given name gains one stroke, except in the total.',
  editor: {
    title: 'Edit stroke count',
    label: 'Strokes',
    decrease: 'One stroke fewer',
    increase: 'One stroke more',
    dictionary: 'The dictionary count is {{count}}.',
    customary: 'Not in the dictionary. The customary count is {{count}}.',
    repetition: 'Unless you change it, this counts as the character before it.',
    unlisted: 'Not in the dictionary. Enter its stroke count.',
    scope: {
      new: 'Applies only to this client, in new forms.',
      old: 'Applies only to this client, in old forms.',
    },
    invalid: 'Enter a whole number from {{min}} to {{max}}',
    reset: 'Reset',
  },
  missing: {
    title: 'Stroke counts are missing',
    message:
      'Characters marked "?" are not in the dictionary. The results appear once every character has a count.',
    acceptOffers: 'Use customary counts',
    enterStrokes: 'Enter strokes for {{char}}',
  },
  uncountable: {
    title: 'The name is incomplete',
    message:
      'The family name and the given name each need at least one character.',
  },
  gridsTitle: 'Five grids',
  grids: {
    heaven: {label: 'Heaven', scope: 'What the family hands down'},
    person: {label: 'Person', scope: 'Character and midlife'},
    earth: {label: 'Earth', scope: 'Aptitude and early years'},
    outer: {label: 'Outer', scope: 'Dealings with others'},
    total: {label: 'Total', scope: 'Whole life and later years'},
  },
  ratings: {
    fortunate: 'Fortunate',
    mixed: 'Mixed',
    caution: 'Take care',
    unrated: 'Not rated',
  },
  repeatedMeanings: {
    earth:
      'The {{grid}} grid has the same number, and its traits show clearly from an early age.',
    outer:
      'The {{grid}} grid has the same number, and its traits carry over into how you deal with people.',
    total:
      'The {{grid}} grid has the same number, so its traits outlast any one stage and become a lifelong theme.',
  },
  heavenTitle: 'The family number',
  heavenMeaning:
    'Everyone with this family name shares the number, so it is not rated on its own. The three talents read how it bears on the person grid.',
  numbers,
  threeTalents: {
    title: 'Three talents',
    note: "A grid's last digit gives its element",
    linkTypes: {
      generating: 'Generating',
      same: 'Same',
      controlling: 'Controlling',
    },
    heavenPerson: {
      title: 'Heaven and person: elders and society',
      same: 'The heaven and person grids share an element. You fit easily into the outlook of your family or workplace and talk to seniors as an equal. An outside opinion now and then widens the view.',
      generating: {
        down: 'The heaven grid feeds the person grid, so parents and managers are inclined to back you. Things move faster when you simply accept the help on offer.',
        up: 'The person grid feeds the heaven grid, so you earn your standing by serving a family or an organisation. The more you propose, the more you are entrusted with.',
      },
      controlling: {
        down: 'The heaven grid restrains the person grid, so rules and the hopes of elders can weigh on you. Say which you can meet and which you cannot, and the pressure becomes good training.',
        up: 'The person grid restrains the heaven grid, so you question established ways and want to change them. Your proposals go further when you first acknowledge the work of those before you.',
      },
    },
    personEarth: {
      title: 'Person and earth: home and foundations',
      same: 'The person and earth grids share an element. What you feel and how you act seldom differ, and you can be yourself with those close to you. Familiar surroundings restore you.',
      generating: {
        down: 'The person grid feeds the earth grid, so caring for family and juniors firms the ground beneath you. The trouble you take comes back as a comfortable home.',
        up: 'The earth grid feeds the person grid, so you draw on early lessons and on the people nearest you. When in doubt, go back to where you started.',
      },
      controlling: {
        down: 'The person grid restrains the earth grid, so you tend to expect those closest to do things your way. Home grows steadier when you hand something over and wait.',
        up: 'The earth grid restrains the person grid, so chores and old habits can tie your hands. Sharing out duties and guarding some time of your own brings relief.',
      },
    },
  },
  yinYang: {
    title: 'Yin and yang',
    patterns: {balanced: 'Balanced', fair: 'Fair', oneSided: 'One-sided'},
    texts: {
      balanced:
        'Yin and yang change over where the family name meets the given name. You move naturally between pressing on and giving way.',
      fair: 'The name holds both yin and yang, but they do not change over where the family name meets the given name. Flexible as a rule, you fall back on habit when it matters, so keep a second approach ready.',
      yang: 'Every character is yang, with an odd count. You have plenty of forward drive, and making a point of resting and listening evens it out.',
      yin: 'Every character is yin, with an even count. You are deeply receptive, and making the first move now and then evens it out.',
    },
  },
  crossCheck: {
    title: 'Cross-check with the chart',
    note: "This weighs each grid's element, whatever the rating of its number.",
    basis: '{{strength}}; favourable elements: {{elements}}',
    outcomes: {favorable: 'Favourable', unfavorable: 'Not favourable'},
    headlines: {
      0: 'None of the three grids adds a favourable element',
      1: 'One of the three grids helps the chart',
      2: 'Two of the three grids help the chart',
      3: 'All three grids help the chart',
    },
    person: {
      weak: {
        favorable:
          "The person grid's element, {{element}}, gives a weak day master backbone. It helps you hold to your own view when it counts.",
        unfavorable:
          "The person grid's element, {{element}}, asks a lot of a weak day master. Gather allies before you wear yourself out meeting expectations.",
      },
      strong: {
        favorable:
          "The person grid's element, {{element}}, gives a strong day master something to work on. Your willpower comes out in ways that are useful to others.",
        unfavorable:
          "The person grid's element, {{element}}, adds to a day master that is already strong. Consult one person before deciding, and your force comes across as dependability.",
      },
    },
    earth: {
      weak: {
        favorable:
          "The earth grid's element, {{element}}, nourishes the day master at the root. Early studies and early friends remain a lasting comfort.",
        unfavorable:
          "The earth grid's element, {{element}}, turns your attention outwards from an early age. Allow yourself the time to learn the basics well.",
      },
      strong: {
        favorable:
          "The earth grid's element, {{element}}, leads spare energy outwards. The many things you try when young grow into your specialities.",
        unfavorable:
          "The earth grid's element, {{element}}, encourages an inborn liking for your own way. Making something as part of a team broadens your gifts.",
      },
    },
    total: {
      weak: {
        favorable:
          "The total grid's element, {{element}}, supplies, over a lifetime, what the chart is short of. Support and confidence build with the years.",
        unfavorable:
          "The total grid's element, {{element}}, suggests duties that multiply with the years. Review them now and then, and keep some room for yourself.",
      },
      strong: {
        favorable:
          "The total grid's element, {{element}}, keeps the chart flowing over a lifetime. The more of your strength you give back, the fuller life feels.",
        unfavorable:
          "The total grid's element, {{element}}, suggests convictions that grow firmer with the years. New pastimes and younger company let in fresh air.",
      },
    },
  },
};
