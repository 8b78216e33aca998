import kanjiForms from '../data/kanji_forms.json';

const FIRST_KATAKANA = 'ァ'.charCodeAt(0);
const LAST_KATAKANA = 'ヶ'.charCodeAt(0);
const KATAKANA_OFFSET = FIRST_KATAKANA - 'ぁ'.charCodeAt(0);
// NFKC has already turned every other kind of space into U+0020.
const IGNORED_CHARACTERS = ' \t\n\r\u200B\uFEFF\uFE00\uFE01\uFE02\uFE0E\uFE0F';
const FIRST_VARIATION_SELECTOR = 0xe0100;
const LAST_VARIATION_SELECTOR = 0xe01ef;
const LAST_BMP_CODE_POINT = 0xffff;
// A noncharacter, used in the replacement tables for "drop this code point".
const DROPPED = 0xffff;
// Keeps String.fromCodePoint below the engines' argument limits.
const MAX_ARGUMENT_COUNT = 8192;

// Every character of every note is looked up, and on Hermes a typed array is several times
// faster than a Map or a regular expression. Zero means unchanged.
const bmpReplacements = new Uint16Array(LAST_BMP_CODE_POINT + 1);
const supplementaryReplacements = new Map();
// Shared by all calls, because writing to it is twice as fast as Array.prototype.push.
const outputBuffer = new Uint32Array(MAX_ARGUMENT_COUNT);

function readOutputBuffer(codePointCount) {
  return String.fromCodePoint.apply(
    null,
    outputBuffer.subarray(0, codePointCount),
  );
}

function setReplacement(codePoint, replacement) {
  if (codePoint > LAST_BMP_CODE_POINT) {
    supplementaryReplacements.set(codePoint, replacement);
  } else {
    bmpReplacements[codePoint] = replacement;
  }
}

for (const character of IGNORED_CHARACTERS) {
  setReplacement(character.codePointAt(0), DROPPED);
}
for (
  let codePoint = FIRST_VARIATION_SELECTOR;
  codePoint <= LAST_VARIATION_SELECTOR;
  codePoint++
) {
  setReplacement(codePoint, DROPPED);
}
for (let codePoint = FIRST_KATAKANA; codePoint <= LAST_KATAKANA; codePoint++) {
  setReplacement(codePoint, codePoint - KATAKANA_OFFSET);
}
for (const [form, commonForm] of Object.entries({
  ...kanjiForms.newForms,
  ...kanjiForms.variants,
  ヶ: 'け',
})) {
  setReplacement(form.codePointAt(0), commonForm.codePointAt(0));
}

/**
 * Returns the search key of `text`: without spaces, and with one spelling for each letter case,
 * character width, kana script and kanji form. Never store or display the result.
 */
export function foldText(text) {
  const normalized = text.normalize('NFKC').toLowerCase();
  const {length} = normalized;
  let folded = '';
  let bufferedCount = 0;
  for (let index = 0; index < length; index++) {
    const codePoint = normalized.codePointAt(index);
    let replacement = bmpReplacements[codePoint];
    if (codePoint > LAST_BMP_CODE_POINT) {
      replacement = supplementaryReplacements.get(codePoint);
      index++;
    }
    if (replacement !== DROPPED) {
      outputBuffer[bufferedCount++] = replacement || codePoint;
    }
    if (bufferedCount === MAX_ARGUMENT_COUNT) {
      folded += readOutputBuffer(bufferedCount);
      bufferedCount = 0;
    }
  }
  return folded + readOutputBuffer(bufferedCount);
}
