const MAX_SHOWN_LENGTH = 40;

/** Returns the start of `cell` on one line. */
export function shortenCell(cell) {
  const characters = Array.from(cell.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_SHOWN_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SHOWN_LENGTH).join('') + ellipsis;
}
