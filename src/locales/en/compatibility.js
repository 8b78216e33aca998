export default {
  partner: 'Partner',
  choosePartner: 'Choose a partner',
  noOtherClient: {
    title: 'Add another client first',
    message:
      "Compatibility reads two charts together. Add the other person's birth details to begin.",
  },
  unselected: {
    title: 'Compatibility with whom?',
    message: 'Choose a partner, relative or colleague from your clients.',
  },
  summaryTitle: 'Summary',
  headlines: {
    stemCombination: 'Naturally drawn together',
    same: 'Walking side by side',
    generating: 'One nurtures, the other grows',
    controlling: 'Sharpened by their differences',
  },
  sections: {
    dayMasters: 'How each sees the other',
    dayBranches: 'Sharing everyday life',
    elements: 'What each brings',
  },
  basis: {
    label: 'Basis',
    tenGod:
      "{{other}}'s day master {{otherCharacter}} is {{result}} to {{subject}}'s {{subjectCharacter}}",
    dayStems:
      'Day masters {{subjectCharacter}} and {{otherCharacter}}: {{result}}',
    dayBranches:
      'Day branches {{subjectCharacter}} and {{otherCharacter}}: {{result}}',
    noRelation: 'no relation',
    element:
      "{{other}}'s heaviest element is {{element}} ({{percent}}%); favourable to {{subject}}: {{favorableElements}}",
  },
  dayMasters: {
    stemCombination:
      'The two day masters combine. Different as they are, these two tend to feel close before they can say why. Because they draw together so readily, keeping friends and time of their own helps the bond last.',
    friend:
      'These two take things in much the same way and need few explanations. They also dig in over the same points, so they do best when each has an area to run without comment from the other.',
    robWealth:
      'These two want similar things and go after them in opposite ways. A shared goal makes them firm allies, but rivalry is never far off, so it pays to agree early how costs and credit are split.',
    eatingGod:
      '{{subject}} relaxes around {{other}} and finds it easy to have fun. Looking after {{other}} is a pleasure in itself, though it is worth leaving room for the favour to be returned.',
    hurtingOfficer:
      "In {{other}}'s company, {{subject}} is full of words and ideas. Well-meant suggestions can grow too detailed, and they land better with some appreciation attached.",
    indirectWealth:
      '{{other}} stirs {{subject}} into action. It is usually {{subject}} who suggests the outing and makes the arrangements, and asking before going ahead keeps it enjoyable for both.',
    directWealth:
      '{{subject}} takes {{other}} seriously and wants to keep this bond safe. Trust grows through small promises kept, as long as concern does not harden into supervision.',
    sevenKillings:
      '{{other}} keeps {{subject}} alert and supplies the push to attempt harder things. When that feels like being hurried, {{subject}} does better to say so than to put up with it.',
    directOfficer:
      '{{subject}} stands a little straighter around {{other}} and wants to be thought reliable. Respect is the footing here, and letting a weakness show now and then adds warmth to it.',
    indirectResource:
      '{{other}} shows {{subject}} unexpected ways of looking at things. The help is not always quite the kind that was hoped for, so {{subject}} should be specific about what is needed.',
    directResource:
      '{{subject}} feels noticed by {{other}}, and comes away reassured and a little wiser. Saying thank you, and not leaning out of mere habit, keeps the support flowing both ways.',
  },
  dayBranches: {
    branchCombination:
      'The day branches, which stand for private life, combine. Daily rhythms fall into step, and even idle hours together are pleasant. Important matters still need saying aloud, however well understood they seem.',
    halfTrine:
      'The day branches, which stand for private life, form a half trine. Given a common purpose, these two pull together without trying. Joint projects, such as planning a trip or a home, strengthen the tie.',
    clash:
      'The day branches, which stand for private life, clash. These two have opposite routines and ways of resting, which is both refreshing and a source of friction. Allowing time apart works better than one giving way entirely.',
    punishment:
      'The day branches, which stand for private life, form a punishment. As these two grow familiar, they can forget to be polite. Keeping up the greetings and the thanks makes closeness comfortable.',
    harm: 'The day branches, which stand for private life, form a harm. Small misunderstandings pile up more readily than open quarrels. It helps to raise a niggle within the week, without waiting for the other to guess.',
    branchCombination_punishment:
      'The day branches, which stand for private life, hold both a combination and a punishment. The attachment is strong, yet small differences grate at close range. An agreed way of making up lets the attachment win.',
    clash_punishment:
      'The day branches, which stand for private life, hold both a clash and a punishment. Each has a settled way of living and finds it hard to yield. Things calm down when they stop debating who is right and divide up who decides what.',
    punishment_harm:
      'The day branches, which stand for private life, hold both a punishment and a harm. A kindness is easily taken in a way that was not meant. Simply asking before helping lets the good intention through.',
    selfPunishment:
      'The two share a day branch, and it is one that punishes itself. They understand each other so well that they can end up brooding over the same thing. Getting out and hearing a third voice breaks the loop.',
    same: 'The two share a day branch, which stands for private life. They unwind in similar ways and soon feel at home together. They probably dislike the same chores too, so a rota is worth having.',
    none: 'The day branches, which stand for private life, neither attract nor oppose each other. Each can keep to a natural pace, and the relationship is theirs to shape. Closeness grows from small rituals that they invent together.',
  },
  elements: {
    wood: {
      favorable:
        "{{other}}'s abundant Wood gives {{subject}} the urge to grow. This is the person to tell first about a new venture.",
      unfavorable:
        "{{other}}'s Wood is always reaching for the next thing, which {{subject}} can find tiring. Taking new plans one at a time keeps them in step.",
    },
    fire: {
      favorable:
        "{{other}}'s abundant Fire warms and brightens {{subject}}. When thoughts turn heavy, meeting face to face does real good.",
      unfavorable:
        "The heat of {{other}}'s Fire can leave {{subject}} wound up as well. Serious talks go more gently after a pause for breath.",
    },
    earth: {
      favorable:
        "{{other}}'s abundant Earth gives {{subject}} solid ground to stand on. Anything meant to last is steadier for being planned together.",
      unfavorable:
        "{{other}}'s Earth is slow to shift, and {{subject}} can feel its weight. Setting a date to revisit each decision stops things going stale.",
    },
    metal: {
      favorable:
        "{{other}}'s abundant Metal cuts through {{subject}}'s hesitation. This is the person to turn to when the options need narrowing.",
      unfavorable:
        "{{other}}'s Metal is clear-cut in a way that can sound severe to {{subject}}. Hearing feelings before conclusions turns that frankness into a strength.",
    },
    water: {
      favorable:
        "{{other}}'s abundant Water refreshes {{subject}} and loosens fixed ideas. Their best thinking comes from talk that is in no hurry to conclude.",
      unfavorable:
        "{{other}}'s Water changes course freely, and {{subject}} can find it hard to pin down. Putting plans and promises in writing sets both at ease.",
    },
    shared: {
      mixed:
        '{{element}} is the heaviest element in both charts, and while more of it helps {{subject}}, {{other}} already has enough. The same day together can leave one refreshed and the other tired, so let {{other}} say when it is time for a break.',
      favorable:
        '{{element}} is the heaviest element in both charts, and it is favourable to both. Each helps the other just by being themselves, and they achieve most where their strengths overlap.',
      unfavorable:
        '{{element}} is the heaviest element in both charts, and neither needs more of it. They understand each other easily but reinforce the same leaning. Friends and pursuits of a different stamp restore the balance.',
    },
  },
};
