import {once} from 'es-toolkit/function/once';
import kanjiForms from '../data/kanji_forms.json';
import kanjiStrokes from '../data/kanji_strokes.json';

// Metro's inline requires load kanjiStrokes at its first use, so only this function may read it.
const getStrokeIndex = once(() => {
  const strokeIndex = new Map();
  for (const [strokes, characters] of Object.entries(
    kanjiStrokes.charactersByStrokes,
  )) {
    for (const char of characters) {
      strokeIndex.set(char, Number(strokes));
    }
  }
  return strokeIndex;
});

/** Returns the KANJIDIC stroke count of `char`, or null when the dictionary lacks it. */
export function getDictionaryStrokes(char) {
  return getStrokeIndex().get(char) ?? null;
}

/** Returns `char` in `form` ('new' or 'old'). A character without that form stays as it is. */
export function convertForm(char, form) {
  const conversions =
    form === 'old' ? kanjiForms.oldForms : kanjiForms.newForms;
  return conversions[char] ?? char;
}

export function isOldForm(char) {
  return Object.hasOwn(kanjiForms.newForms, char);
}
