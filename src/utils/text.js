/** Returns the number of Unicode code points in `text`, so that 𠮷 counts once. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns whether `text` has at most `maxLength` code points. */
export function isWithinLength(text, maxLength) {
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

export function isBlank(text) {
  return text.trim() === '';
}

/** Orders strings by UTF-16 code unit, which is chronological for ISO dates. */
export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}
