// Each function takes `t`, the i18next translator of the language to format in.
import {UTCDateMini} from '@date-fns/utc/date/mini';
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {ja} from 'date-fns/locale/ja';
import {calculateAge, getYear, toJstWallTime, toWallTime} from '../utils/dates';
import {formatEraYear} from '../utils/eras';
import {getPlace} from '../utils/places';

const DATE_LOCALES = {ja, en: enGB};

function getLanguage(t) {
  return t('format.language');
}

function formatWallTime(t, wallTime, patternName) {
  return format(
    new UTCDateMini(wallTime),
    t(`format.patterns.${patternName}`),
    {locale: DATE_LOCALES[getLanguage(t)]},
  );
}

/** Formats `date` ('YYYY-MM-DD'). `patternName` is a key of `format.patterns`. */
export function formatDate(t, date, patternName = 'date') {
  return formatWallTime(t, toWallTime(date), patternName);
}

/** Formats `instantUtc` in UTC+9. `patternName` is a key of `format.patterns`. */
export function formatJstInstant(t, instantUtc, patternName) {
  return formatWallTime(t, toJstWallTime(instantUtc), patternName);
}

/** Formats `date` as briefly as its distance from `today` allows. */
export function formatRecentDate(t, date, today) {
  if (date === today) {
    return t('common.today');
  }
  return formatDate(
    t,
    date,
    getYear(date) === getYear(today) ? 'monthDay' : 'shortDate',
  );
}

/** Formats `date` with the era beside the year in Japanese. */
export function formatBirthDate(t, date) {
  return t('format.birthDate', {
    year: getYear(date),
    eraYear: formatEraYear(date),
    monthDay: formatDate(t, date, 'monthDay'),
  });
}

export function formatBirthDateTime(t, {birthDate, birthTime}) {
  const date = formatBirthDate(t, birthDate);
  return birthTime ? t('format.dateTime', {date, time: birthTime}) : date;
}

/** Returns null for a birth after `today`. */
export function formatAge(t, birthDate, today) {
  const age = calculateAge(birthDate, today);
  return age === null ? null : t('format.age', {age});
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(t, parts) {
  return parts.filter(Boolean).join(t('format.separator'));
}

export function formatFullName({familyName, givenName}) {
  return `${familyName} ${givenName}`;
}

export function formatPlaceName(t, code) {
  const place = getPlace(code);
  return getLanguage(t) === 'ja' ? place.name : place.romanizedName;
}

/** Formats `value` with its sign, such as +2, −1 or ±0. */
export function formatSignedNumber(value, fractionDigits = 0) {
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 ? '−' : '+';
  return `${Number(magnitude) === 0 ? '±' : sign}${magnitude}`;
}

/** Formats `minutes` with its sign, such as −15分 or +3.6 min. */
export function formatSignedMinutes(t, minutes, fractionDigits = 0) {
  return t('format.minutes', {
    minutes: formatSignedNumber(minutes, fractionDigits),
  });
}

/** Formats the day master's strength, such as 身弱 26%. */
export function formatStrength(t, {isStrong, strengthPercent}) {
  return `${t(isStrong ? 'terms.strong' : 'terms.weak')} ${strengthPercent}%`;
}

/** Formats `count` with digit grouping, which is the same in both languages. */
export function formatInteger(count) {
  return count.toLocaleString('en');
}

/** Translates the plural `key`, whose text shows `count` as `{{number}}`. */
export function formatCount(t, key, count) {
  return t(key, {count, number: formatInteger(count)});
}

export function formatPercent(percent) {
  return `${percent.toFixed(1)}%`;
}
