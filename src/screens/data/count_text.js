/** Formats `count` with digit grouping, which is the same in both languages. */
export function formatInteger(count) {
  return count.toLocaleString('en');
}

/** Translates the plural `key`, whose text shows `count` as `{{number}}`. */
export function formatCount(t, key, count) {
  return t(key, {count, number: formatInteger(count)});
}
