import {calculateAge} from '../../src/utils/dates';

it.each([
  ['1988-05-17', '2027-05-16', 38],
  ['1988-05-17', '2027-05-17', 39],
  ['2000-02-29', '2027-02-28', 26],
  ['2000-02-29', '2027-03-01', 27],
  ['2027-01-08', '2027-01-08', 0],
  ['2027-01-09', '2027-01-08', null],
])('gives a birth on %s, on %s, the age %s', (birthDate, today, expected) => {
  expect(calculateAge(birthDate, today)).toBe(expected);
});
