import {toByteArray} from 'base64-js';
import {maxBy} from 'es-toolkit/array/maxBy';
import Papa from 'papaparse';
import {matchHeaders} from './columns';
import CsvFileError from './CsvFileError';
import {decodeText} from './decoding';
import {findRowEnds} from './row_ends';
import {parseDateCell} from './value_cells';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 20000;

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_TITLE_ROW_COUNT = 30;
const DELIMITERS = [',', '\t', ';', '|'];
const WORKBOOK_NAME_PATTERN = /\.(xlsx|xlsm|numbers|ods)$/i;

/** Throws a CsvFileError for a file that its `name` or `size` rules out. Either may be null. */
export function assertImportableFile({name, size}) {
  if (WORKBOOK_NAME_PATTERN.test(name ?? '')) {
    throw new CsvFileError('workbook');
  }
  if (size > MAX_FILE_BYTES) {
    throw new CsvFileError('tooLarge');
  }
  if (size === 0) {
    throw new CsvFileError('noRows');
  }
}

/** Returns the first `maxCount` rows that are not blank, numbered as a spreadsheet shows them. */
function parseRows(text, delimiter, maxCount) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first step.
    fastMode: false,
    step({data, errors}, parser) {
      rowNumber++;
      const cells = data.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        rows.push({rowNumber, cells, hasQuoteError: errors.length > 0});
      }
      if (rows.length === maxCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

function countKnownHeaders({cells}) {
  return new Set(matchHeaders(cells).filter(Boolean)).size;
}

function hasDate({cells}) {
  return cells.some(cell => parseDateCell(cell).date);
}

/**
 * Returns the `delimiter` and the `headerIndex` of the row with the most known headers. Without
 * one, the header is the row before the first date, and -1 when that date is in the first row.
 */
function findHeaderRow(text) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    parseRows(text, delimiter, MAX_TITLE_ROW_COUNT + 1)
      .map((row, index) => ({...row, delimiter, index}))
      .filter(row => row.cells.length > 1),
  );
  const headerRow = maxBy(candidates, countKnownHeaders);
  if (headerRow && countKnownHeaders(headerRow) > 1) {
    return {delimiter: headerRow.delimiter, headerIndex: headerRow.index};
  }
  const firstDataRow = candidates.find(hasDate);
  if (!firstDataRow) {
    throw new CsvFileError('noRows');
  }
  return {
    delimiter: firstDataRow.delimiter,
    headerIndex: firstDataRow.index - 1,
  };
}

/**
 * Rejects with a CsvFileError when the file whose content is `base64` has too many rows. Decoding
 * a long file blocks for seconds, so this decodes only the rows that can be the header.
 */
export async function assertImportableRowCount(base64) {
  const rowEnds = await findRowEnds(
    base64,
    MAX_TITLE_ROW_COUNT + MAX_ROW_COUNT + 2,
  );
  if (rowEnds.length <= MAX_ROW_COUNT) {
    return;
  }
  const byteCount = rowEnds[MAX_TITLE_ROW_COUNT];
  const bytes = toByteArray(base64.slice(0, 4 * Math.ceil(byteCount / 3)));
  const {headerIndex} = findHeaderRow(decodeText(bytes.subarray(0, byteCount)));
  if (rowEnds.length - (headerIndex + 1) > MAX_ROW_COUNT) {
    throw new CsvFileError('tooManyRows');
  }
}

/**
 * Parses the `bytes` of a CSV file, or throws a CsvFileError. Returns `columns`, each
 * `{header, sample}`, and the `rows` below the header, each `{rowNumber, cells}`.
 */
export function parseTable(bytes) {
  const text = decodeText(bytes);
  const {delimiter, headerIndex} = findHeaderRow(text);
  const firstRowIndex = headerIndex + 1;
  const allRows = parseRows(text, delimiter, firstRowIndex + MAX_ROW_COUNT + 1);
  const rows = allRows.slice(firstRowIndex);

  // An unbalanced quote merges the rows that follow it into one cell.
  const malformedRow = allRows.find(row => row.hasQuoteError);
  if (malformedRow) {
    throw new CsvFileError('unbalancedQuote', malformedRow.rowNumber);
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new CsvFileError('tooManyRows');
  }
  if (rows.length === 0) {
    throw new CsvFileError('noRows');
  }

  const headers = allRows[headerIndex]?.cells ?? rows[0].cells.map(() => '');
  const columns = headers.map((header, index) => ({
    header,
    sample: rows.find(row => row.cells[index])?.cells[index] ?? '',
  }));
  return {columns, rows};
}
