import {getCustomaryStrokes} from './customary_strokes';
import {convertForm, getDictionaryStrokes, isOldForm} from './kanji';

export const NAME_PARTS = ['familyName', 'givenName'];

const ITERATION_MARK = '々';
// Spaces, zero-width characters and both blocks of variation selectors.
const IGNORED_PATTERN =
  /\s|[\u200B-\u200D]|[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;
// A kana with a separate voicing mark (combining, spacing or half-width), or any one code point.
const CHARACTER_PATTERN = /[ぁ-ゖゝァ-ヺヽｦ-ﾝ][\u3099-\u309C\uFF9E\uFF9F]|./gu;

/** Returns the characters of `name` that are counted. */
export function splitName(name) {
  return name.replace(IGNORED_PATTERN, '').match(CHARACTER_PATTERN) ?? [];
}

/** Returns 'old' when the name was typed with any old form, and otherwise 'new'. */
export function detectNameForm({familyName, givenName}) {
  return splitName(familyName + givenName).some(isOldForm) ? 'old' : 'new';
}

export function findOverride(overrides, char, form) {
  return overrides.find(
    override => override.char === char && override.form === form,
  );
}

function resolveStrokes(char, override, previousCharacter) {
  const isRepetition =
    char === ITERATION_MARK && previousCharacter !== undefined;
  const defaultStrokes = isRepetition
    ? previousCharacter.strokes
    : getDictionaryStrokes(char);
  return {
    char,
    strokes: override?.strokes ?? defaultStrokes,
    defaultStrokes,
    offeredStrokes: defaultStrokes === null ? getCustomaryStrokes(char) : null,
    isOverridden: override !== undefined,
    isRepetition,
  };
}

/**
 * Returns the characters of the name of `client` in `form`, family name first. `strokes` is the
 * count in use, `defaultStrokes` the count without `overrides`, and `offeredStrokes` the customary
 * count of a character outside the dictionary. Each is null when there is none.
 */
export function listNameCharacters(client, overrides, form) {
  const characters = [];
  for (const part of NAME_PARTS) {
    for (const typedChar of splitName(client[part])) {
      const char = convertForm(typedChar, form);
      const override = findOverride(overrides, char, form);
      characters.push({
        part,
        ...resolveStrokes(char, override, characters[characters.length - 1]),
      });
    }
  }
  return characters;
}
