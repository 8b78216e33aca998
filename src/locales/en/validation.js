export default {
  checkFields: 'Check the marked fields',
  required: 'Fill in this field',
  selectionRequired: 'Choose one',
  tooLong: 'Use {{maxLength}} characters or fewer',
  dateRequired: 'Choose a date',
  impossibleDate: 'This date does not exist',
  dateOutOfRange: 'Choose a date from 1900 to 2100',
  unreadableDate: 'Write the date like 1983/8/21 or S58.8.21',
  ambiguousYear: 'Write the year in four digits, or add its era',
  ambiguousDate:
    'The day and month could be either way round. Write the year first, like 1983/8/21',
  dateOutsideEra: 'This date is outside that era',
  yearMismatch: 'The Western year and the era year do not match',
  futureDate: 'Choose today or an earlier date',
  impossibleTime: 'Choose a time from 00:00 to 23:59',
  municipalityMismatch: 'Choose a municipality in this prefecture',
};
