export default {
  section: 'Spreadsheets',
  title: 'Import from CSV',
  description: 'Add clients from Excel, Numbers or Google Sheets',
  rowCount_one: '{{number}} row',
  rowCount_other: '{{number}} rows',
  export: {
    title: 'Export CSV',
    description: 'One row per client, with the four pillars. No notes.',
    failed:
      "Couldn't export the CSV file. Your records are unchanged. Check the free space on this phone and try again.",
  },
  activities: {
    exporting: 'Creating the CSV file',
    reading: 'Reading the file',
    checking: 'Checking the rows',
    writing: 'Adding clients',
  },
  fields: {
    fullName: 'Full name',
    familyName: 'Family name',
    givenName: 'Given name',
    fullNameKana: 'Full name in kana',
    familyNameKana: 'Family name in kana',
    sex: 'Sex',
    birthDate: 'Birth date',
    birthTime: 'Birth time',
    birthplace: 'Birthplace',
    prefecture: 'Prefecture',
    municipality: 'Municipality',
    addressDetail: 'Address detail',
    note: 'Note',
    extraCell: 'Extra cell',
  },
  file: {
    title: 'Bring your client list',
    message:
      'Save your spreadsheet as CSV and choose it here. Nothing is added until you confirm.',
    choose: 'Choose a CSV file',
    chooseAnother: 'Choose another file',
    change: 'Change',
    unnamed: 'CSV file',
    hints: {
      required: {
        title: 'Columns you need',
        description: 'Name, sex and birth date, in any order',
      },
      optional: {
        title: 'Columns you can add',
        description: 'Kana, birth time, birthplace and notes',
      },
      file: {
        title: 'Excel, Numbers or Google Sheets',
        description:
          'Up to {{rowCount}} rows and {{megabytes}} MB. In Excel, “CSV\u00A0UTF-\u20608” keeps every kanji.',
      },
    },
  },
  fileErrors: {
    workbook: {
      title: 'This is not a CSV file',
      message:
        'In Excel, choose Save As, then “CSV\u00A0UTF-\u20608”. In Numbers or Google Sheets, export or download the sheet as CSV.',
    },
    tooLarge: {
      title: 'This file is too large',
      message:
        'The limit is {{megabytes}} MB. Split it into smaller files and import each one.',
    },
    tooManyRows: {
      title: 'This file has too many rows',
      message:
        'The limit is {{rowCount}} rows. Split it into smaller files and import each one.',
    },
    noRows: {
      title: 'No clients found',
      message:
        'Choose a CSV file with a row of headers, such as Name, Sex and Birth date, and one client in each row below it.',
    },
    unbalancedQuote: {
      title: 'A quotation mark is unmatched',
      message:
        'The rows from row {{rowNumber}} on cannot be told apart. Correct the " in that row, and save the file as CSV again.',
    },
    unreadable: {
      title: "Couldn't open the file",
      message:
        'If it is in cloud storage, download it first. Check the free space on this phone and try again.',
    },
  },
  groups: {
    new: {
      title: 'New',
      description: 'See how each row was read',
      explanation:
        'Each of these rows makes one client. A full name is read with the family name first.',
    },
    duplicate: {
      title: 'Duplicates',
      description: 'Same name and birth date',
      explanation:
        'These rows have the name and birth date of an existing client or of an earlier row. They are skipped, and no client is changed.',
    },
    invalid: {
      title: 'Invalid',
      description: 'Skipped until corrected',
      explanation:
        'Invalid rows are skipped. Correct them in your spreadsheet and import it again: no client is added twice.',
    },
    unknownMunicipality: {
      title: 'Unlisted places',
      explanation:
        "These municipalities no longer exist or are spelled differently. The name is kept in the address detail, and the prefecture's longitude applies. You can choose the current municipality in Edit client.",
    },
  },
  prefecture: {
    title_one: '{{number}} row has no prefecture',
    title_other: '{{number}} rows have no prefecture',
    label: 'Prefecture to use',
    footer:
      'The birthplace is used to correct the birth time. You can change it for each client later.',
  },
  columns: {
    title: 'How columns are imported',
    footer:
      'A column with nothing selected is left out. Several note columns become one note.',
    unnamed: 'Column {{number}}',
    sample: 'e.g. {{sample}}',
    empty: 'No values',
    options: {prefecture: 'Birthplace or prefecture'},
  },
  mappingErrors: {
    missing:
      'No column is set to “{{field}}”. Select one in the list of columns, or add it to the file.',
    repeated: 'More than one column is set to “{{field}}”. Keep only one.',
  },
  cellErrors: {
    lostCharacters:
      'A character was lost when the file was saved. Type it again and save as “CSV\u00A0UTF-\u20608”',
    convertedToDate:
      'The spreadsheet turned this address into a date. Format the cell as text and type it again',
    unsplittableName:
      'Use one space, between the family name and the given name',
    nameWithRemark:
      'Keep only the name here, and move the remark to a notes column',
    unreadableSex: 'Write Female or Male, F or M, or 女 or 男',
    dateSerial:
      "This is a spreadsheet's day number. Format the column as dates and save again",
    unreadableTime: 'Write the time like 14:30, or leave it empty if unknown',
    ambiguousTime:
      'This could be day or night. Use the 24-hour clock, like 0:30 or 12:30',
    conflictingTimes:
      'The birth date cell gives a different time. Keep only one',
    unknownPrefecture: 'Write one of the 47 prefectures of Japan',
    missingPrefecture:
      'Choose a prefecture in the preview, or add one to the file',
    conflictingPrefectures:
      'Two prefectures are given. Keep only the one of birth',
    outsideDefaultPrefecture:
      'This place is not listed in the prefecture you chose. Add its prefecture to the file',
    ambiguousMunicipality:
      'Several municipalities have this name. Write it in full, like 大阪市北区',
    extraCell:
      'This row has more cells than the header row, so its values may be in the wrong columns',
  },
  row: {
    number: 'Row {{rowNumber}}',
    cell: '{{field}}: {{value}}',
    emptyCell: '(empty)',
    noName: '(no name)',
    unknownTime: 'Time unknown',
  },
  preview: {
    confirm_one: 'Add {{number}} client',
    confirm_other: 'Add {{number}} clients',
    nothingToAdd: 'No clients to add',
    showRows: 'Show',
    unknownMunicipality_one:
      "{{number}} row names no current municipality. The name goes into the address detail, and the prefecture's longitude applies.",
    unknownMunicipality_other:
      "{{number}} rows name no current municipality. The names go into the address detail, and the prefecture's longitude applies.",
    failed:
      "Couldn't save, so no client was added. Check the free space on this phone and try again.",
    partlyFailed_one:
      'Saving stopped after {{number}} client was added. Check the free space on this phone, then add the rest.',
    partlyFailed_other:
      'Saving stopped after {{number}} clients were added. Check the free space on this phone, then add the rest.',
  },
  result: {
    title_one: '{{number}} client added',
    title_other: '{{number}} clients added',
    message: 'Their charts are ready in your client list.',
  },
};
