export default {
  title: 'Clients',
  add: 'Add client',
  edit: 'Edit client',
  delete: 'Delete client',
  count_one: '{{count}} client',
  count_other: '{{count}} clients',
  neverRead: 'No reading',
  lastReading: 'Last reading {{date}}',
  search: 'Search names, dates and notes',
  searchBuilding:
    'Still preparing notes and history for search. More results may follow.',
  searchFailed:
    "Couldn't read all notes and history, so results are incomplete. Nothing was changed.",
  unreadable_one:
    "{{count}} record couldn't be read. It is still kept on this phone.",
  unreadable_other:
    "{{count}} records couldn't be read. They are still kept on this phone.",
  sort: 'Sort',
  sortOrder: {
    lastReading: 'Latest reading first',
    name: 'By name',
    created: 'Newest first',
  },
  empty: {
    title: 'No clients yet',
    message:
      'Add a birth date and place to see a chart.\nYou can start with your own.',
    privacy: 'Records stay on this phone',
  },
  deletion: {
    title: 'Delete {{name}}?',
    message:
      'Their notes and reading history will be deleted too. This cannot be undone.',
    done: 'Client deleted',
  },
  picker: {search: 'Search names'},
  sections: {
    name: 'Name',
    birth: 'Date and time of birth',
    birthplace: 'Birthplace',
  },
  fields: {
    familyName: 'Family name',
    givenName: 'Given name',
    familyNameKana: 'Family name in kana (optional)',
    sex: 'Sex',
    birthDate: 'Birth date',
    birthDateText: 'Or type it',
    birthTime: 'Birth time',
    isBirthTimeUnknown: 'Time unknown',
    prefectureCode: 'Prefecture',
    municipalityCode: 'Municipality (optional)',
    addressDetail: 'Town, street (optional)',
  },
  placeholders: {
    familyName: 'e.g. 山田',
    givenName: 'e.g. 花子',
    familyNameKana: 'e.g. やまだ',
    birthDateText: 'e.g. 19830821, S58.8.21',
    addressDetail: 'e.g. 1-2 Honcho',
  },
  sex: {female: 'Female', male: 'Male'},
  optionalTime: 'Select (optional)',
  unknownTime: 'Unknown',
  prefectureFirst: 'Prefecture first',
  preview: {
    title: 'Chart preview',
    incomplete: 'Enter a birth date and a prefecture to see the pillars here.',
  },
};
