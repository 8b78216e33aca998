// The counts that name analysis customarily gives to everyday characters outside KANJIDIC.
// A small kana counts as its full-size form.
// prettier-ignore
const CUSTOMARY_STROKES = [
  {strokes: 1, characters: 'くしつっのへノフヘレーゝ'},
  {strokes: 2, characters: 'いぃうぅこてとひめりろん'},
  {strokes: 2, characters: 'アァイィカヵクコスセソトナニヌハヒマムメヤャユュラリルワヮン'},
  {strokes: 3, characters: 'あぁえぇかゕけゖさすせそちにみもやゃゆゅよょらるれわゎゐ'},
  {strokes: 3, characters: 'ウゥエェオォキケヶサシタチツッテミモヨョロヱヲ'},
  {strokes: 4, characters: 'おぉきたぬねはふまむをネホヰ'},
  {strokes: 5, characters: 'なほゑ'},
  {strokes: 6, characters: '𠮷'},
  {strokes: 11, characters: '髙'},
];
// The combining forms of ゛ and ゜.
const VOICING_MARK_STROKES = {'\u3099': 2, '\u309A': 1};
const KANA_PATTERN = /^[ぁ-ゖゝゞァ-ヺｦ-ﾝ]/;

/** Returns `[base, voicingMark]`. Kanji are never normalised, since that changes old forms. */
function splitVoicingMark(char) {
  // NFKD widens half-width kana, and turns a spacing ゛ into a space and the combining mark.
  return KANA_PATTERN.test(char)
    ? Array.from(char.normalize('NFKD').replace(' ', ''))
    : [char];
}

/** Returns the customary stroke count of `char`, or null when there is none. */
export function getCustomaryStrokes(char) {
  const [base, voicingMark] = splitVoicingMark(char);
  const row = CUSTOMARY_STROKES.find(({characters}) =>
    Array.from(characters).includes(base),
  );
  return row ? row.strokes + (VOICING_MARK_STROKES[voicingMark] ?? 0) : null;
}
