export default {
  title: 'Four Pillars Reading',
  honorific: '',
  birth: 'Born {{dateTime}}',
  birthplace: '{{municipality}}, {{prefecture}}',
  sections: {
    chart: 'Chart',
    balance: 'Five-element balance',
    topics: 'Topic readings',
    luck: 'Luck pillars',
    monthly: 'Monthly fortune',
    marriage: 'Marriage timing',
    compatibility: 'Compatibility',
    name: 'Name analysis',
    notes: 'Notes',
    message: 'A personal message',
    conditions: 'Calculation conditions',
  },
  valueWithDetail: '{{value}} ({{detail}})',
  sex: 'Sex',
  unknownTime: 'Unknown, so three pillars are read',
  correction: 'Correction applied',
  strengthExplanation: {
    strong:
      'The day master stands for you. Its element and the one that generates it make up {{percent}}% of the chart. Half or more is called “strong”, and the elements that put that energy to use are favourable. It is no verdict on your luck or health.',
    weak: 'The day master stands for you. Its element and the one that generates it make up {{percent}}% of the chart. Less than half is called “weak”, and the elements that add to that energy are favourable. It is no verdict on your luck or health.',
  },
  startAge: 'From {{age}}',
  monthlyNote:
    'Each month begins at its solar term. Scores run from {{minScore}} to {{maxScore}}, and {{baseScore}} is an ordinary month.',
  twinBoardsLabel: 'The two charts, with a line for each relation between them',
  nameForms: {
    new: 'The numbers are the stroke counts of the new character forms.',
    old: 'The numbers are the stroke counts of the old character forms.',
  },
  gridName: '{{grid}} grid',
  editedStrokes: 'Some counts were set by the practitioner.',
  disclaimer:
    'This reading is an interpretation, not a guarantee. It is no substitute for medical, legal or investment advice.',
};
