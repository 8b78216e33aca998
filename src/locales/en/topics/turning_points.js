const PERIOD = '$t(topics.turningPoints.periodName.{{periodType}})';

export default {
  title: 'Turning points',
  headline: {
    friend: 'A time to stand on your own',
    robWealth: 'A time to join forces',
    eatingGod: 'A time to enjoy and explore',
    hurtingOfficer: 'A time to hone your craft',
    indirectWealth: 'A time of comings and goings',
    directWealth: 'A time to consolidate',
    sevenKillings: 'A time to rise to the challenge',
    directOfficer: 'A time to be recognised',
    indirectResource: 'A time to look elsewhere',
    directResource: 'A time to learn and take stock',
  },
  periodName: {
    current: 'Your present luck period',
    first: 'Your first luck period',
    beforeStart: 'The time before your first luck period',
  },
  currentPeriod: {
    friend: `${PERIOD} brings what you want into sharper focus. Take over one thing that others have been doing for you, and it will become a foundation for later.`,
    robWealth: `${PERIOD} brings allies and rivals who enlarge your ambitions. They will also draw on your time and means, so know your limit before you join in.`,
    eatingGod: `${PERIOD} gives you breathing space, and pleasures have room to grow. Something taken up for no useful reason may bear fruit later on.`,
    hurtingOfficer: `${PERIOD} sharpens your eye and makes you harder to satisfy. Put that restlessness into making or practising something, and you will improve quickly.`,
    indirectWealth: `${PERIOD} widens your circle and keeps you on the move. Among the many people and chances passing through, look out for the few you will want to keep.`,
    directWealth: `${PERIOD} rewards whatever you keep at. Good daily habits and an orderly base will take you further now than any short cut.`,
    sevenKillings: `${PERIOD} sets you one stretching task after another. Each leaves you stronger, so take them singly and plan your rest as seriously as your effort.`,
    directOfficer: `${PERIOD} is one in which good conduct gets noticed and trust is extended. Doing things properly is, for once, also the quickest way forward.`,
    indirectResource: `${PERIOD} turns your attention beyond the familiar. What looks like a detour may change your whole view, so there is no need to hurry to a conclusion.`,
    directResource: `${PERIOD} favours good teachers and chances to learn. Results may be slow to show, but what you take in here will support you for a long time.`,
  },
  nextPeriod: {
    changing: {
      companion:
        'The next threshold comes at {{age}}, opening a decade that turns on independence and the company of equals. Between now and then, think about what you would like to put your own name to.',
      output:
        'From the age of {{age}}, the theme for a decade is expression. Keep hold of whatever moves you in the meantime, as it will be your material.',
      wealth:
        'The period that begins at {{age}} centres on dealings with people and on tangible results. Ties made before then are likely to bring in the harvest.',
      officer:
        'At {{age}} you enter ten years shaped by the roles others entrust to you. It is worth working out beforehand which ones you would be glad to accept.',
      resource:
        'The decade from {{age}} is for deepening what you know and tending your inner life. A subject you have always meant to explore may be the way in.',
    },
    continuing: {
      companion:
        'Independence and the company of equals remain the theme for another decade from {{age}}. Use the turn to reconsider what you do alone and what you do with others.',
      output:
        'Your luck period changes at {{age}}, but expression stays at its centre. Take what you have developed by then and try it in another form, or before another audience.',
      wealth:
        'People and tangible results are still the theme in the period that begins at {{age}}. Choose afresh what to expand and what to tend, and the two decades will build on each other.',
      officer:
        'Others go on entrusting you with roles in the decade from {{age}}. What they ask of you will change, so decide at that point which duties to keep and which to hand on.',
      resource:
        'The season of learning runs on for ten more years from {{age}}. A different teacher or a different method can join up all that you have gathered by then.',
    },
  },
  voidYears: {
    consecutive:
      '{{firstYear}} and {{secondYear}} are your void years, a pair that comes round once in twelve. They are nothing to fear: spend them on review and repair, and you will travel lighter afterwards.',
    separate:
      '{{firstYear}} closes a pair of void years, and the next does not come until {{secondYear}}. Use it to tie up loose ends, so that the following year starts clear.',
  },
};
