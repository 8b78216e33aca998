export default {
  title: 'Compare',
  swap: 'Swap sides',
  sides: {
    0: {label: 'First client', choose: 'Choose the first client'},
    1: {label: 'Second client', choose: 'Choose the second client'},
  },
  tooFewClients: {
    title: 'Comparing takes two clients',
    message:
      'Once you have two records, you can set their charts side by side.',
  },
  unselected: {
    title: 'Choose two clients',
    message:
      'Their charts appear side by side, with a line for each combination and clash.',
  },
  boardsLabel_one:
    '{{count}} line between the charts of {{first}} and {{second}}',
  boardsLabel_other:
    '{{count}} lines between the charts of {{first}} and {{second}}',
  relationsTitle: 'Relations between the charts',
  showAllTypes: 'Show half trines, punishments and harms',
  noPrimaryRelations:
    'These charts have no stem combination, branch combination or clash.',
  noRelations: 'These charts have no relation of any of the six types.',
  relationHint: 'Highlights its line in the diagram',
  relation: '{{type}}: {{first}} and {{second}}',
  relationEnd: '{{name}}, {{pillar}} {{character}}',
  namedCharacter: '{{character}} ({{name}})',
  numberedName: '{{name}} ({{number}})',
  unknownHour:
    "{{name}}'s birth time is unknown, so that chart has three pillars.",
};
