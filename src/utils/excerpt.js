import {foldText} from './text_folding';

const CHARACTERS_BEFORE_MATCH = 12;
const CHARACTERS_AFTER_MATCH = 80;

/** Returns the longest prefix length of `text` whose folded form has at most `foldedLength` units. */
function findSourceIndex(text, foldedLength) {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    // A prefix that would end inside a surrogate pair is measured with the whole pair.
    const end = text.codePointAt(middle - 1) > 0xffff ? middle + 1 : middle;
    if (foldText(text.slice(0, end)).length <= foldedLength) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ');
}

/**
 * Returns `{before, match, after}`: the first match of `foldedQuery` in `text` as it was typed,
 * with its context on one line. Returns null when nothing matches.
 */
export function findExcerpt(text, foldedQuery) {
  const foldedIndex = foldText(text).indexOf(foldedQuery);
  if (foldedIndex === -1) {
    return null;
  }
  const start = findSourceIndex(text, foldedIndex);
  const match = text
    .slice(start, findSourceIndex(text, foldedIndex + foldedQuery.length))
    .trimEnd();
  const before = Array.from(text.slice(0, start));
  const after = Array.from(text.slice(start + match.length));
  const ellipsis = before.length > CHARACTERS_BEFORE_MATCH ? '…' : '';
  return {
    before:
      ellipsis +
      collapseWhitespace(before.slice(-CHARACTERS_BEFORE_MATCH).join('')),
    match: collapseWhitespace(match),
    after: collapseWhitespace(after.slice(0, CHARACTERS_AFTER_MATCH).join('')),
  };
}
