/** Returns an array or object of pillars as text, such as '戊辰 丁巳'. Null pillars are omitted. */
export function formatPillars(pillars) {
  return Object.values(pillars)
    .filter(Boolean)
    .map(({stem, branch}) => stem + branch)
    .join(' ');
}
