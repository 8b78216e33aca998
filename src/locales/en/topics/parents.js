export default {
  title: 'Parents and family',
  headline: {
    friend: 'An inheritance of independence',
    robWealth: 'A lesson in sharing',
    eatingGod: 'A taste for life, handed down',
    hurtingOfficer: 'The one who does it differently',
    indirectWealth: 'A doorway to the wider world',
    directWealth: 'Practical wisdom, handed down',
    sevenKillings: 'Roots that made you hardy',
    directOfficer: 'A good name to carry',
    indirectResource: 'Clearer from a distance',
    directResource: 'Lessons that stay with you',
  },
  inheritance: {
    friend:
      'Your chart suggests that you and your family are cut from the same cloth. The likeness can make you both dig in, yet as equals you understand each other unusually well.',
    robWealth:
      'Family is where you learn about give and take. Talk early and plainly about who does what for whom, and you will stay close.',
    eatingGod:
      'Small pleasures, such as a family recipe or an old game, are what tie you to your origins. A shared meal or a retold story honours that bond better than any formal gesture.',
    hurtingOfficer:
      'Yours is the part of asking why the family has always done things a certain way. Choosing another road need not be a rejection; it adds a chapter to the story.',
    indirectWealth:
      'Through family and their acquaintances you pick up how the world works. However far you range, a message or a small gift now and then keeps the line open.',
    directWealth:
      'What you take from home is a respect for things looked after and a living honestly made. Practical help, with paperwork or a cupboard that needs clearing, is your natural way of giving back.',
    sevenKillings:
      'Family life tends to teach you early how to stand firm. That strength is yours to keep, but you need not be the capable one at every gathering.',
    directOfficer:
      "You take your family's principles and hopes seriously. Sort what you want to carry on from what can end with you, and you keep the pride without the weight.",
    indirectResource:
      'A grandparent, a teacher or some other elder may shape you as much as your parents do. You see the good in your family most clearly from a little way off.',
    directResource:
      'The sayings and example of your elders lie at the base of how you think. When you are unsure of your way, family stories and old photographs often hold a clue.',
  },
  support: {
    low: 'Accepting help does not come naturally, and you tend to manage alone. Bear in mind that, to a relative, being asked a small favour can be welcome news.',
    medium:
      'Help from your elders tends to come when it is needed, without crowding you. As the years change who looks after whom, you should take the change in your stride.',
    high: 'Older people take a close interest in you, at times closer than you would like. Thank them for it, and keep the final say for yourself.',
  },
};
