import {countBy} from 'es-toolkit/array/countBy';
import {range} from 'es-toolkit/math/range';
import {
  calculateGrids,
  getNumberElement,
  rateGridNumber,
} from '../../src/name_analysis/grids';

it.each([
  ['沢田 恵美', [7, 5], [10, 9], [12, 15, 19, 16, 31]],
  ['林 誠', [8], [13], [9, 21, 14, 2, 21]],
  ['佐々木 誠', [7, 7, 4], [13], [18, 17, 14, 15, 31]],
  ['a total of 81', [20, 20], [20, 21], [40, 40, 41, 41, 81]],
  ['a total of 82', [20, 20], [21, 21], [40, 41, 42, 41, 2]],
  [
    'sums that wrap more than once',
    [64, 64, 33],
    [64, 64],
    [81, 17, 48, 32, 49],
  ],
])(
  'calculates the grids of %s',
  (
    title,
    familyStrokes,
    givenStrokes,
    [heaven, person, earth, outer, total],
  ) => {
    expect(calculateGrids(familyStrokes, givenStrokes)).toEqual({
      heaven,
      person,
      earth,
      outer,
      total,
    });
  },
);

it('rejects an empty name', () => {
  expect(() => calculateGrids([], [5])).toThrow(
    'familyStrokes and givenStrokes must not be empty',
  );
});

it('rates 36 numbers as fortunate and 9 as mixed', () => {
  expect(countBy(range(1, 82), rateGridNumber)).toEqual({
    fortunate: 36,
    mixed: 9,
    caution: 36,
  });
});

it('takes the element of a number from its last digit', () => {
  expect(range(11, 21).map(getNumberElement).join(' ')).toBe(
    'wood wood fire fire earth earth metal metal water water',
  );
});
