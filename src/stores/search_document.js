// A search document holds the entries of one client, each `{type, id, foldedText}`, by column. The
// texts are the lines of one string, which one call searches. Folded text has no line breaks, so a
// match never spans two entries.
export const EMPTY_DOCUMENT = {types: [], ids: [], foldedTexts: ''};

/** Returns a copy of a search document that ends with `entries`. */
export function appendEntries({types, ids, foldedTexts}, entries) {
  return {
    types: types.concat(entries.map(entry => entry.type)),
    ids: ids.concat(entries.map(entry => entry.id)),
    // Hermes would keep spare capacity behind a long string built with `+`.
    foldedTexts: [foldedTexts, ...entries.map(entry => entry.foldedText)].join(
      '\n',
    ),
  };
}

export function listEntries({types, ids, foldedTexts}) {
  return foldedTexts
    .split('\n')
    .slice(1)
    .map((foldedText, index) => ({
      type: types[index],
      id: ids[index],
      foldedText,
    }));
}
