export default {
  title: 'Career change',
  headline: {
    independent: 'Move towards more freedom',
    institutional: 'Take your standing with you',
  },
  direction: {
    independent:
      'If you change course, ask whether the move leaves more of the decisions to you. Working for yourself is one answer; a sideline, or your own patch in a small firm, may serve just as well.',
    institutional:
      'If you change course, the best move is one where your record and qualifications still count. Should you set up alone, do it with an established partner or professional body behind you.',
  },
  preparation: {
    strong:
      'You have the stamina for the hard first months of anything new. The risk is deciding entirely on your own, so before you commit, talk to someone who is not afraid to disagree with you.',
    weak: 'Your surest route is to try the new thing on a small scale before you leave the old. With somewhere to land and someone to consult, you will show what you can really do.',
  },
  trigger: {
    clash:
      'The branch that stands for your working life is clashed, so reshuffles and changes of plan are often what set you moving. Keep one portable skill in good repair and those upheavals will work in your favour.',
    branchCombination:
      'The branch that stands for your working life is combined, so good offers tend to arrive through people you know. Loyalty may make leaving awkward, but part on good terms and those ties will follow you.',
    none: 'The branch that stands for your working life is neither clashed nor combined, which leaves the timing largely to you. Name the milestone at which you will move on, since a push from outside may never come.',
  },
};
