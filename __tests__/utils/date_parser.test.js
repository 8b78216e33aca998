import fc from 'fast-check';
import {formatBirthDate, formatDate} from '../../src/locales/formatters';
import i18n from '../../src/locales/i18n';
import {analyzeBirthDate, parseBirthDate} from '../../src/utils/date_parser';
import {
  MAX_DATE,
  MIN_DATE,
  isCalendarDate,
  toDateString,
  toWallTime,
} from '../../src/utils/dates';
import {formatEraYear} from '../../src/utils/eras';

const PROPERTY_OPTIONS = {seed: 1983, numRuns: 300};

it.each([
  '1983-08-21',
  '1983/8/21',
  '1983.8.21',
  '1983 8 21',
  ' 1983年 8月 21日 ',
  '西暦1983年8月21日',
  '19830821',
  '１９８３／８／２１',
  '１９８３ー８ー２１',
  '１９８３・８・２１',
  '昭和58年8月21日',
  '昭和 58 年 8 月 21 日',
  '昭58.8.21',
  '㍼58年8月21日',
  'S58.8.21',
  's58/08/21',
  'S.58.8.21',
  'Ｓ５８．８．２１',
  'S580821',
  'Showa 58/8/21',
  '昭和五十八年八月二十一日',
  '昭和五八年八月廿一日',
  '昭和五拾八年八月弐拾壱日',
  '一九八三年八月二一日',
  '千九百八十三年八月二十一日',
  '1983年（昭和58年）8月21日',
  '1983(S58)年8月21日',
  '昭和58年(1983年)8月21日',
  '1983年8月21日（日）',
  '1983/8/21(日)',
  '1983年8月21日日曜日',
  '1983/8/21 ㈰',
  '昭和58年8月21日生',
  '昭和58年8月21日（日）生まれ',
  '1983/8/21 0:00',
  '1983-08-21 00:00:00',
  '1983-08-21T00:00:00.000Z',
  '8/21/1983 12:00:00 AM',
  '21 Aug 1983',
  '21-Aug-1983',
  '21st August 1983',
  'Aug. 21, 1983',
  'Sunday, August 21, 1983',
  '21/8/1983',
])('reads %s as 1983-08-21', text => {
  expect(parseBirthDate(text)).toBe('1983-08-21');
});

it.each([
  ['明治33年1月1日', '1900-01-01'],
  ['M45.7.29', '1912-07-29'],
  ['大正元年7月30日', '1912-07-30'],
  ['T15.12.24', '1926-12-24'],
  ['昭元.12.25', '1926-12-25'],
  ['昭和64年1月7日', '1989-01-07'],
  ['平成元年1月8日', '1989-01-08'],
  ['H31.4.30', '2019-04-30'],
  ['R1.5.1', '2019-05-01'],
  ['令和82年12月31日', '2100-12-31'],
])('reads %s, at the boundary of its era, as %s', (text, expected) => {
  expect(parseBirthDate(text)).toBe(expected);
});

it.each([
  [' ', 'required'],
  ['平成2年2月30日', 'impossibleDate'],
  ['1900/2/29', 'impossibleDate'],
  ['1983/13/1', 'impossibleDate'],
  ['19830800', 'impossibleDate'],
  ['昭和64年1月8日', 'dateOutsideEra'],
  ['平成元年1月7日', 'dateOutsideEra'],
  ['H31.5.1', 'dateOutsideEra'],
  ['S0.8.21', 'dateOutsideEra'],
  ['明治32年12月31日', 'dateOutOfRange'],
  ['2101-01-01', 'dateOutOfRange'],
  ['58/8/21', 'ambiguousYear'],
  ['830821', 'unreadableDate'],
  ['21-Aug-83', 'ambiguousYear'],
  ['3/4/1983', 'ambiguousDate'],
  ['1984年（昭和58年）8月21日', 'yearMismatch'],
  ['1983年8月', 'unreadableDate'],
  ['1983821', 'unreadableDate'],
  ['30549', 'unreadableDate'],
  ['1983/8/21 14:30', 'unreadableDate'],
  ['1983/8/21 10:00', 'unreadableDate'],
  ['X58.8.21', 'unreadableDate'],
  ['21 Augment 1983', 'unreadableDate'],
  ['昭和十十年八月一日', 'unreadableDate'],
  ['令和1十年8月1日', 'unreadableDate'],
  ['1983/8/21頃', 'unreadableDate'],
])('refuses "%s" with %s', (text, error) => {
  expect(analyzeBirthDate(text)).toEqual({error});
});

it('returns null for a refused date', () => {
  expect(parseBirthDate('3/4/1983')).toBeNull();
});

it('reads any supported date back from each of its notations', () => {
  const ja = i18n.getFixedT('ja');
  const en = i18n.getFixedT('en');
  const dates = fc
    .integer({min: toWallTime(MIN_DATE), max: toWallTime(MAX_DATE)})
    .map(toDateString);

  fc.assert(
    fc.property(dates, date => {
      const texts = [
        date,
        date.replaceAll('-', ''),
        formatEraYear(date) + formatDate(ja, date, 'monthDay'),
        formatBirthDate(ja, date),
        formatBirthDate(en, date),
        formatDate(ja, date, 'dateWithWeekday'),
        formatDate(en, date, 'dateWithWeekday'),
      ];

      expect(texts.map(parseBirthDate)).toEqual(texts.map(() => date));
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns a calendar date or a translated error for any text', () => {
  const tokens = fc.constantFrom(
    'S',
    '平成',
    '元',
    '年',
    '月',
    '日',
    '/',
    ' ',
    '十',
    '二',
    '0',
    '8',
    '31',
    '1983',
    'may',
    '(',
    '𠮷',
  );

  fc.assert(
    fc.property(fc.string({unit: tokens}), text => {
      const {date, error} = analyzeBirthDate(text);

      expect(
        date ? isCalendarDate(date) : i18n.exists(`validation.${error}`),
      ).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  '1983/8/21 (Sun.)',
  '1983年8月21日（日・祝）',
  'Shōwa 58.8.21',
  '\u200E1983/\u200E8/\u200E21',
])('reads the pasted text %j', text => {
  expect(parseBirthDate(text)).toBe('1983-08-21');
});
