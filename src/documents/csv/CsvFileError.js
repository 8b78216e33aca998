/** A file that cannot be imported at all. `code` is a key under `csv.fileErrors` in the locales. */
export default class CsvFileError extends Error {
  constructor(code, rowNumber = null) {
    super(`CSV file rejected with code ${code}`);
    this.name = 'CsvFileError';
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
