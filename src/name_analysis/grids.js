import {sum} from 'es-toolkit/math/sum';
import {ELEMENTS} from '../bazi/elements';

export const GRID_IDS = ['heaven', 'person', 'earth', 'outer', 'total'];
export const MAX_GRID_NUMBER = 81;
export const WRAP_STEP = 80;

// prettier-ignore
const FORTUNATE_NUMBERS = [
  1, 3, 5, 6, 7, 8, 11, 13, 15, 16, 17, 18, 21, 23, 24, 25, 29, 31,
  32, 33, 35, 37, 38, 39, 41, 45, 47, 48, 52, 57, 61, 63, 65, 67, 68, 81,
];
const MIXED_NUMBERS = [51, 55, 58, 71, 72, 73, 75, 77, 78];

function wrapGridNumber(number) {
  return number > MAX_GRID_NUMBER ? wrapGridNumber(number - WRAP_STEP) : number;
}

/** A name of one character gains one stroke (霊数). */
function sumPaddedStrokes(strokes) {
  return sum(strokes) + (strokes.length === 1 ? 1 : 0);
}

/**
 * Returns the five grids of the Kumasaki method (熊崎式), each wrapped to at most 81.
 *
 * @param {number[]} familyStrokes The stroke count of each character of the family name.
 * @param {number[]} givenStrokes The stroke count of each character of the given name.
 */
export function calculateGrids(familyStrokes, givenStrokes) {
  if (familyStrokes.length === 0 || givenStrokes.length === 0) {
    throw new RangeError('familyStrokes and givenStrokes must not be empty');
  }
  const heaven = sumPaddedStrokes(familyStrokes);
  const earth = sumPaddedStrokes(givenStrokes);
  const person = familyStrokes[familyStrokes.length - 1] + givenStrokes[0];
  return {
    heaven: wrapGridNumber(heaven),
    person: wrapGridNumber(person),
    earth: wrapGridNumber(earth),
    outer: wrapGridNumber(heaven + earth - person),
    total: wrapGridNumber(sum(familyStrokes) + sum(givenStrokes)),
  };
}

/** Returns 'fortunate', 'mixed' or 'caution' for `number`, from 1 to 81. */
export function rateGridNumber(number) {
  if (FORTUNATE_NUMBERS.includes(number)) {
    return 'fortunate';
  }
  return MIXED_NUMBERS.includes(number) ? 'mixed' : 'caution';
}

/** Returns the element of the last digit of `number`: 1 and 2 are wood, and 9 and 0 are water. */
export function getNumberElement(number) {
  return ELEMENTS[Math.floor(((number - 1) % 10) / 2)];
}
