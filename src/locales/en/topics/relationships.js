export default {
  title: 'Relationships',
  headline: {
    wood: 'The friend who cheers you on',
    fire: 'Warmth that people can feel',
    earth: 'The keeper of confidences',
    metal: 'Loyal, and honest with it',
    water: 'At ease with all sorts',
  },
  manner: {
    wood: 'You are quick to see what someone could become, and cannot help urging them on. Hold your advice until it is asked for and it will be heard as the kindness it is.',
    fire: "You feel a friend's triumphs and disappointments as if they were yours. When the same warmth does not come back, it helps to remember that some people just show it less.",
    earth:
      'People confide in you because you hear them out. Be clear about how much you can do, or you will end up carrying their load along with their secret.',
    metal:
      'You prefer candour to flattery and never leave a favour unreturned. Give a second chance to someone who made a poor first impression, and you may gain an unlikely ally.',
    water:
      'You can fall into step with people of any age or background. That can make you hard to read, so tell the ones who matter something about yourself.',
  },
  peers: {
    low: 'In a group you are more likely to give way than to compete. When a crowd wears you out, an hour with one good friend will set you right.',
    medium:
      'Among equals you know when to press a point and when to drop it. If opinion splits, you may well be the one both sides are willing to talk to.',
    high: 'Your ties with equals run strong, and the same person can be both best friend and rival. When you each want to steer, look for a shared destination before arguing over the wheel.',
  },
};
