import {sum} from 'es-toolkit/math/sum';

const DIGITS = {
  〇: 0,
  一: 1,
  二: 2,
  三: 3,
  四: 4,
  五: 5,
  六: 6,
  七: 7,
  八: 8,
  九: 9,
};
// Family registers write 壱, 弐, 参 and 拾.
const COMMON_FORMS = {
  壱: '一',
  弐: '二',
  参: '三',
  拾: '十',
  廿: '二十',
  卅: '三十',
};
const UNIT_VALUES = [1000, 100, 10, 1];

const VARIANT_PATTERN = /[壱弐参拾廿卅]/g;
const NUMERAL_PATTERN = /[〇一二三四五六七八九十百千]+/g;
const DIGIT_PATTERN = /\d/;
const UNIT_PATTERN = /[十百千]/;
const UNIT_NOTATION_PATTERN = /^([1-9]?千)?([1-9]?百)?([1-9]?十)?([1-9])?$/;

function convertNumeral(numeral) {
  const text = Array.from(
    numeral,
    character => DIGITS[character] ?? character,
  ).join('');
  const match = UNIT_PATTERN.test(text) && UNIT_NOTATION_PATTERN.exec(text);
  if (!match) {
    return text;
  }
  // A unit with no digit before it counts once.
  const counts = match
    .slice(1)
    .map(term => (term ? parseInt(term, 10) || 1 : 0));
  return sum(counts.map((count, index) => count * UNIT_VALUES[index]));
}

/**
 * Replaces the kanji numerals in `text`, such as 五十八 and 一九八三, with Arabic digits. A malformed
 * one (十十) keeps its units, and one that adjoins an Arabic digit (1十) is left as it is.
 */
export function replaceKanjiNumerals(text) {
  return text
    .replace(VARIANT_PATTERN, variant => COMMON_FORMS[variant])
    .replace(NUMERAL_PATTERN, (numeral, index, source) => {
      const adjacentText =
        source.charAt(index - 1) + source.charAt(index + numeral.length);
      return DIGIT_PATTERN.test(adjacentText)
        ? numeral
        : convertNumeral(numeral);
    });
}
