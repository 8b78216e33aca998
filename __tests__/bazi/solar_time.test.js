import {resolveBirthInstant} from '../../src/bazi/solar_time';

it.each([
  ['1948-05-02', '00:59', '+09:00'],
  ['1948-05-02', '01:00', '+10:00'],
  ['1948-09-11', '23:59', '+10:00'],
  ['1948-09-12', '00:00', '+09:00'],
  ['1949-04-02', '12:00', '+09:00'],
  ['1949-04-03', '12:00', '+10:00'],
  ['1951-09-08', '12:00', '+10:00'],
  ['1952-07-01', '12:00', '+09:00'],
])(
  'reads the clock time %s %s as UTC%s',
  (birthDate, birthTime, expectedOffset) => {
    expect(resolveBirthInstant(birthDate, birthTime).instantUtc).toBe(
      Date.parse(`${birthDate}T${birthTime}${expectedOffset}`),
    );
  },
);

it('uses 12:00 UTC+9 for an unknown time during daylight saving', () => {
  expect(resolveBirthInstant('1950-07-15', null).instantUtc).toBe(
    Date.parse('1950-07-15T12:00+09:00'),
  );
});
