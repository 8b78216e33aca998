import {
  formatBirthDate,
  formatRecentDate,
  formatSignedMinutes,
  formatSignedNumber,
} from '../../src/locales/formatters';
import i18n from '../../src/locales/i18n';

it.each([
  ['ja', '1988-05-17', '1988年（昭和63年）5月17日'],
  ['ja', '1989-01-07', '1989年（昭和64年）1月7日'],
  ['ja', '1989-01-08', '1989年（平成元年）1月8日'],
  ['ja', '1900-01-01', '1900年（明治33年）1月1日'],
  ['en', '1988-05-17', '17 May 1988'],
])('in %s formats the birth date %s as %s', (language, date, expected) => {
  expect(formatBirthDate(i18n.getFixedT(language), date)).toBe(expected);
});

it.each([
  ['2027-01-08', 'Today'],
  ['2027-01-06', '6 Jan'],
  ['2026-12-24', '24 Dec 2026'],
])('formats the recent date %s as %s', (date, expected) => {
  expect(formatRecentDate(i18n.getFixedT('en'), date, '2027-01-08')).toBe(
    expected,
  );
});

it.each([
  [2, '+2'],
  [-1, '−1'],
  [0, '±0'],
])('formats the signed number %d as %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

it.each([
  [-15, 0, '−15分'],
  [3.64, 1, '+3.6分'],
  [-0.04, 1, '±0.0分'],
])(
  'formats %d minutes to %i decimals as %s',
  (minutes, fractionDigits, expected) => {
    expect(
      formatSignedMinutes(i18n.getFixedT('ja'), minutes, fractionDigits),
    ).toBe(expected);
  },
);
