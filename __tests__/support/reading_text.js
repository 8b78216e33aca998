import {flattenObject} from 'es-toolkit/object/flattenObject';

// A missing key is returned as the key itself, and a missing value leaves its placeholder.
const UNRESOLVED_PATTERN =
  /^$|\b(name|compare|compatibility|terms)\.\w|\{\{|undefined|NaN/;

/** Returns the strings anywhere in `description` that did not resolve to text. */
export function listUnresolvedTexts(description) {
  return Object.values(flattenObject(description)).filter(
    value => typeof value === 'string' && UNRESOLVED_PATTERN.test(value),
  );
}

/** Each `[language, hasBirthTime]`. */
export const READING_CASES = [
  ['ja', true],
  ['ja', false],
  ['en', true],
  ['en', false],
];
