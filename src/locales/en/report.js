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
  startAge: 'From {{age}}',
  monthlyNote:
    'Each month begins at its solar term. Scores run from {{minScore}} to {{maxScore}}, and {{baseScore}} is an ordinary month.',
  twinBoardsLabel: 'The two charts, with a line for each relation between them',
  nameForms: {
    new: 'The numbers are the stroke counts of the new character forms.',
    old: 'The numbers are the stroke counts of the old character forms.',
  },
  editedStrokes: 'Some counts were set by the practitioner.',
  disclaimer:
    'This report is material for interpretation and guarantees no outcome. It is no substitute for medical, legal or investment advice.',
};
