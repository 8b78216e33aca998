import {once} from 'es-toolkit/function/once';
import {newForms, oldForms} from '../data/kanji_forms.json';
import {charactersByStrokes} from '../data/kanji_strokes.json';

// Metro's inline requires defer a named import, but not a default import, until its first use.
// The stroke table therefore loads on the first call of this function.
const getStrokeIndex = once(() => {
  const strokeIndex = new Map();
  for (const [strokes, characters] of Object.entries(charactersByStrokes)) {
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
  const conversions = form === 'old' ? oldForms : newForms;
  return conversions[char] ?? char;
}

export function isOldForm(char) {
  return Object.hasOwn(newForms, char);
}
