import {getYear, isCalendarDate, isSupportedDate} from './dates';
import {ERAS, findEra} from './eras';
import {replaceKanjiNumerals} from './kanji_numerals';

// Longer than any date, and short enough to bound the backtracking of the patterns below.
const MAX_TEXT_LENGTH = 64;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const ERAS_BY_LABEL = new Map(
  ERAS.flatMap(era =>
    [era.name, era.name[0], era.initial, era.romanizedName].map(label => [
      label.toLowerCase(),
      era,
    ]),
  ),
);

// Japanese keyboards type ー for a hyphen, ・ for a slash and 。 for a full stop.
const SEPARATOR_PATTERN = /[\s/.,・、。ー−‐-―-]+/g;
// Zero-width spaces and direction marks, which come with pasted text.
const INVISIBLE_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E]/g;
const ENGLISH_WEEKDAY =
  '(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?)(?:day)?';
const WEEKDAY = `(?:[日月火水木金土](?:曜日?)?|${ENGLISH_WEEKDAY})`;
const MIDNIGHT = '(?:0?0:00(?::00(?: 0+)?)?(?:z|\\+09:00)?|12:00(?::00)? ?am)';
const PREFIX_PATTERN = new RegExp(`^(?: |西暦|${ENGLISH_WEEKDAY} )+`);
const SUFFIX_PATTERN = new RegExp(
  `(?:[ t]${MIDNIGHT}|\\( ?${WEEKDAY}(?: ?祝)? ?\\)|${WEEKDAY}|生(?:ま?れ)?| )+$`,
);

// These match the result of normalizeText, in which every separator is one space.
const YEAR_END = '(?: ?年 ?| )';
const MONTH_AND_DAY = '(\\d{1,2})(?: ?月 ?| )(\\d{1,2})';
const ERA_LABEL = '([a-z]+|[^\\w ()]{1,2}?) ?';
const MONTH_NAME = `((?:${MONTH_NAMES.map(name => name.slice(0, 3)).join('|')})[a-z]*)`;
const ORDINAL_DAY = '(\\d{1,2})(?:st|nd|rd|th)?';

function resolveDate(year, month, day) {
  if (String(year).length < 4) {
    return {error: 'ambiguousYear'};
  }
  const date = `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isCalendarDate(date)) {
    return {error: 'impossibleDate'};
  }
  return isSupportedDate(date) ? {date} : {error: 'dateOutOfRange'};
}

function resolveEraDate(eraLabel, eraYear, month, day) {
  const era = ERAS_BY_LABEL.get(eraLabel);
  if (!era) {
    return {error: 'unreadableDate'};
  }
  const yearOffset = eraYear === '元' ? 0 : Number(eraYear) - 1;
  const result = resolveDate(getYear(era.firstDate) + yearOffset, month, day);
  return result.date && findEra(result.date) !== era
    ? {error: 'dateOutsideEra'}
    : result;
}

function resolveDualYearDate(year, eraLabel, eraYear, month, day) {
  const result = resolveEraDate(eraLabel, eraYear, month, day);
  return result.date && getYear(result.date) !== Number(year)
    ? {error: 'yearMismatch'}
    : result;
}

function resolveNamedMonthDate(year, monthName, day) {
  const monthIndex = MONTH_NAMES.findIndex(name => name.startsWith(monthName));
  return monthIndex === -1
    ? {error: 'unreadableDate'}
    : resolveDate(year, monthIndex + 1, day);
}

/** Either of `first` and `second` may be the month, so only one order may give a date. */
function resolveYearLastDate(first, second, year) {
  const monthFirst = resolveDate(year, first, second);
  const dayFirst = resolveDate(year, second, first);
  if (monthFirst.date && dayFirst.date && monthFirst.date !== dayFirst.date) {
    return {error: 'ambiguousDate'};
  }
  return monthFirst.error === 'impossibleDate' ? dayFirst : monthFirst;
}

/** Each notation has a pattern, and a function that receives the pattern's groups. */
const NOTATIONS = [
  // 1983/8/21, 1983年8月21日
  [`(\\d{4}|\\d{1,2})${YEAR_END}${MONTH_AND_DAY}`, resolveDate],
  // 19830821
  ['(\\d{4})(\\d\\d)(\\d\\d)', resolveDate],
  // Aug 21, 1983
  [
    `${MONTH_NAME} ?${ORDINAL_DAY} (\\d{4}|\\d\\d)`,
    (monthName, day, year) => resolveNamedMonthDate(year, monthName, day),
  ],
  // 昭和58年8月21日, S58.8.21
  [`${ERA_LABEL}(\\d{1,3}|元)${YEAR_END}${MONTH_AND_DAY}`, resolveEraDate],
  // S580821
  [`${ERA_LABEL}(\\d\\d)(\\d\\d)(\\d\\d)`, resolveEraDate],
  // 1983年（昭和58年）8月21日
  [
    `(\\d{4})年? ?\\(${ERA_LABEL}(\\d{1,2}|元)年?\\)年? ?${MONTH_AND_DAY}`,
    resolveDualYearDate,
  ],
  // 昭和58年（1983年）8月21日
  [
    `${ERA_LABEL}(\\d{1,2}|元)年? ?\\((\\d{4})年?\\)年? ?${MONTH_AND_DAY}`,
    (eraLabel, eraYear, year, month, day) =>
      resolveDualYearDate(year, eraLabel, eraYear, month, day),
  ],
  // 21 August 1983
  [
    `${ORDINAL_DAY} ?${MONTH_NAME} ?(\\d{4}|\\d\\d)`,
    (day, monthName, year) => resolveNamedMonthDate(year, monthName, day),
  ],
  // 8/21/1983, 21/8/1983
  ['(\\d{1,2}) (\\d{1,2}) (\\d{4})', resolveYearLastDate],
].map(([source, resolve]) => ({pattern: new RegExp(`^${source}$`), resolve}));

/** Unifies widths, letter case, numerals and separators, and drops what surrounds the date. */
function normalizeText(text) {
  return replaceKanjiNumerals(text.normalize('NFKC').toLowerCase())
    .replace(INVISIBLE_PATTERN, '')
    .replace('ō', 'o')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(PREFIX_PATTERN, '')
    .replace(SUFFIX_PATTERN, '');
}

/**
 * Reads `text` as a date from 1900 to 2100, in a Western or Japanese-era notation. Returns
 * `{date}` ('YYYY-MM-DD'), or `{error}` with a key under `validation` in the locales.
 */
export function analyzeBirthDate(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return {error: 'required'};
  }
  if (trimmedText.length > MAX_TEXT_LENGTH) {
    return {error: 'unreadableDate'};
  }
  const normalizedText = normalizeText(trimmedText);
  for (const {pattern, resolve} of NOTATIONS) {
    const match = pattern.exec(normalizedText);
    if (match) {
      return resolve(...match.slice(1));
    }
  }
  return {error: 'unreadableDate'};
}

/** Returns the date in `text` as 'YYYY-MM-DD', or null when analyzeBirthDate refuses it. */
export function parseBirthDate(text) {
  return analyzeBirthDate(text).date ?? null;
}

/** Returns `date` ('YYYY-MM-DD') as the text of a date input, such as 1983/08/21. */
export function formatDateInput(date) {
  return date.replaceAll('-', '/');
}
