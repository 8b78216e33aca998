import {parseClientRow} from '../../src/documents/csv/client_row';
import {matchHeaders} from '../../src/documents/csv/columns';
import {parseTable} from '../../src/documents/csv/table';

/** Parses `content`, bytes or text to encode as UTF-8, with the automatic column mapping. */
export function parseClientRows(content, defaultPrefectureCode = null) {
  const {columns, rows} = parseTable(Buffer.from(content));
  const mapping = matchHeaders(columns.map(({header}) => header));
  return rows.map(row =>
    parseClientRow(row, {columns, mapping, defaultPrefectureCode}),
  );
}

/** Parses one valid row in which `cellsByHeader` replace or add cells. */
export function parseSingleRow(cellsByHeader, defaultPrefectureCode) {
  const row = {
    氏名: '沢田 恵美',
    性別: '女',
    生年月日: '1988/5/17',
    出生地: '福岡県',
    ...cellsByHeader,
  };
  const quotedCells = Object.values(row).map(cell => `"${cell}"`);
  return parseClientRows(
    `${Object.keys(row).join(',')}\n${quotedCells.join(',')}`,
    defaultPrefectureCode,
  )[0];
}
