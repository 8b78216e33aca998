/** Precomputes `calculate(row, column)` for every pair, to be read as `table[row][column]`. */
export function buildLookupTable(rows, columns, calculate) {
  const buildRow = row =>
    Object.fromEntries(columns.map(column => [column, calculate(row, column)]));
  return Object.fromEntries(rows.map(row => [row, buildRow(row)]));
}
