const LOST_CHARACTER_PATTERN = /[?\uFFFD]/;

// A spreadsheet keeps a cell as text when it starts with an apostrophe. Each pattern skips the
// apostrophes that the text already starts with, so that removing one restores any text.
const ESCAPED_TEXT_PATTERNS = [
  // A formula. Japanese Excel also evaluates the full-width signs.
  /^'*[=+\-@＝＋－＠\t\r]/,
  // A number, date or time: Excel turns the address 1-2-3 into 2001/2/3.
  /^'*[MTSHR(¥$.]?[\d０-９][\d０-９\s\-－/／:：.,%)E年月日時分]*$/i,
  // A question mark that the user typed, as opposed to one that replaced a character.
  LOST_CHARACTER_PATTERN,
];

const CONVERTED_DATE_PATTERNS = [
  /^\d{4}\/\d\d?\/\d\d?$/,
  /^\d\d?\/\d\d?\/\d{4}$/,
  /^\d\d?月\d\d?日$/,
  /^\d\d?-[A-Z][a-z]{2}$/,
  /^[A-Z][a-z]{2}-\d\d$/,
];

function requiresEscape(text) {
  return ESCAPED_TEXT_PATTERNS.some(pattern => pattern.test(text));
}

export function escapeTextCell(text) {
  return requiresEscape(text) ? `'${text}` : text;
}

function isEscapedCell(cell) {
  return cell.startsWith("'") && requiresEscape(cell);
}

export function unescapeTextCell(cell) {
  return isEscapedCell(cell) ? cell.slice(1) : cell;
}

/** Excel saves a character that CP932 lacks, such as 𠮷, as a question mark. */
export function hasLostCharacters(cell) {
  return LOST_CHARACTER_PATTERN.test(cell) && !isEscapedCell(cell);
}

/** Excel saves the address 1-2-3 as 2001/2/3, and 1-2 as 1月2日 or 2-Jan. */
export function isConvertedToDate(cell) {
  return CONVERTED_DATE_PATTERNS.some(pattern => pattern.test(cell));
}
