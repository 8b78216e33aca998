// Parsers for the cells that hold a value rather than free text. An `errorKey` is a locale key.
import {analyzeBirthDate, parseBirthDate} from '../../utils/date_parser';
import {foldText} from '../../utils/text_folding';

// prettier-ignore
const SEX_WORDS = {
  female: ['女', '女性', '女子', 'おんな', 'じょせい', 'f', 'female', 'woman', '♀'],
  male: ['男', '男性', '男子', 'おとこ', 'だんせい', 'm', 'male', 'man', '♂'],
};
const UNKNOWN_PATTERN =
  /^((時刻|時間)?不明|不詳|未確認|未記入|未入力|なし|無し|(わ|分)か(らない|りません)|×|unknown|none|null|#?n\/?a|[-－ー―—–−?？:：]*)$/i;

// A spreadsheet stores a time as a moment of its day zero, and some formats print that day.
const DAY_ZERO_PATTERN = /^(1899[/-]12[/-]3[01]|1900[/-]0?1[/-]0?0)[ t]/;
const TIME_SUFFIX_PATTERN = /(頃|ごろ)?(生|生まれ)?$/;
// Only the hours that these words make certain: 夜1時 may belong to either of two dates.
const MORNING_PATTERN = /^早?朝の?(?=([3-9]|1[01])[時:])/;
const EVENING_PATTERN = /^(夕方の?(?=[3-7][時:])|夜の?(?=([6-9]|1[01])[時:]))/;
const MERIDIEM_PATTERN = /^(午前|午後|[ap]m)|(午前|午後|[ap]\.?m\.?)$/;
const CLOCK_PATTERNS = [
  /^(\d\d?):(\d\d)(?::[0-5]\d(?:\.\d+)?)?$/,
  /^(\d\d?)時(?:(\d\d?)(?:分(?:\d\d?秒)?)?)?$/,
  /^(\d\d?)(\d\d)$/,
];
const DATE_TIME_PATTERN =
  /^(.{6,30}?[\s日)）]|.{10}(?=T))T?\s*((?:午前|午後)?\s*[\d０-９]{1,2}[:：時].*)$/;
const ZERO_MINUTES_PATTERN = /[:時]00/;
const DATE_SERIAL_PATTERN = /^\d{5}(\.\d+)?$/;

/** Returns whether `cell` is empty or says that the value is not known. */
export function isUnknownCell(cell) {
  return UNKNOWN_PATTERN.test(cell);
}

/** Returns 'female', 'male' or null. Numeric codes differ between systems, so they give null. */
export function parseSexCell(cell) {
  const word = foldText(cell).replace(/[.。]$/, '');
  return (
    Object.keys(SEX_WORDS).find(sex => SEX_WORDS[sex].includes(word)) ?? null
  );
}

function buildTime(hour, minute) {
  const padNumber = number => String(number).padStart(2, '0');
  return hour > 23 || minute > 59
    ? {errorKey: 'validation.impossibleTime'}
    : {time: `${padNumber(hour)}:${padNumber(minute)}`};
}

function buildMeridiemTime(meridiem, hour, minute) {
  const isAfternoon = meridiem === '午後' || meridiem.startsWith('p');
  // Japanese usage reads both 午前12時 and 午後12時 as either noon or midnight.
  const isJapaneseTwelve = hour === 12 && meridiem.startsWith('午');
  if (isJapaneseTwelve || (hour > 12 && !isAfternoon)) {
    return {errorKey: 'csv.cellErrors.ambiguousTime'};
  }
  if (hour > 12) {
    return buildTime(hour, minute);
  }
  return buildTime((hour % 12) + (isAfternoon ? 12 : 0), minute);
}

/** Returns `{time}`, which is 'HH:mm' or null when unknown, or `{errorKey}`. Seconds are dropped. */
export function parseTimeCell(cell) {
  if (isUnknownCell(cell)) {
    return {time: null};
  }
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(DAY_ZERO_PATTERN, '')
    .replace(/\s/g, '')
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(/^(\d\d?)(?=[ap])/, '$1:00')
    .replace(MORNING_PATTERN, '午前')
    .replace(EVENING_PATTERN, '午後')
    .replace('正午', '12:00')
    .replace('時半', '時30分');
  const meridiem = text.match(MERIDIEM_PATTERN)?.[0];
  const clockText = text.replace(MERIDIEM_PATTERN, '');
  const pattern = CLOCK_PATTERNS.find(candidate => candidate.test(clockText));
  if (!pattern) {
    return {errorKey: 'csv.cellErrors.unreadableTime'};
  }
  const [, hour, minute = 0] = clockText.match(pattern);
  return meridiem
    ? buildMeridiemTime(meridiem, Number(hour), Number(minute))
    : buildTime(Number(hour), Number(minute));
}

/**
 * Returns `{date, time}` for a date that a time may follow, or `{errorKey}`. The 0:00 that a
 * spreadsheet prints after a plain date is not a time.
 */
export function parseDateCell(cell) {
  // A serial number counts from 1900 or from 1904, and the file does not say which.
  if (DATE_SERIAL_PATTERN.test(cell)) {
    return {errorKey: 'csv.cellErrors.dateSerial'};
  }
  const plainDate = parseBirthDate(cell);
  if (plainDate) {
    return {date: plainDate, time: null};
  }
  const [, dateText = cell, timeText] = cell.match(DATE_TIME_PATTERN) ?? [];
  const {date, error} = analyzeBirthDate(dateText);
  if (error) {
    return {errorKey: `validation.${error}`};
  }
  const {time, errorKey} = parseTimeCell(timeText);
  const isPrintedMidnight =
    time === '00:00' && ZERO_MINUTES_PATTERN.test(timeText);
  return errorKey ? {errorKey} : {date, time: isPrintedMidnight ? null : time};
}
