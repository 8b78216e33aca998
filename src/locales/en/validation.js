export default {
  checkFields: 'Check the marked fields',
  required: 'Fill in this field',
  selectionRequired: 'Choose one',
  tooLong: 'Use {{maxLength}} characters or fewer',
  dateRequired: 'Choose a date',
  impossibleDate: 'This date does not exist',
  dateOutOfRange: 'Choose a date from 1900 to 2100',
  futureDate: 'Choose today or an earlier date',
  impossibleTime: 'Choose a time from 00:00 to 23:59',
  municipalityMismatch: 'Choose a municipality in this prefecture',
};
