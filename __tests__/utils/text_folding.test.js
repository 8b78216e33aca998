import {foldText} from '../../src/utils/text_folding';

it.each([
  ['spaces', '沢田\u3000恵 美\n', '沢田恵美'],
  ['letter case', 'ZOOM', 'zoom'],
  ['full-width letters', 'Ｚｏｏｍ１９', 'zoom19'],
  ['katakana', 'サワダ', 'さわだ'],
  ['half-width katakana', 'ｻﾜﾀﾞ', 'さわだ'],
  ['a separate voicing mark', 'さわた\u3099', 'さわだ'],
  ['an old form', '渡邊', '渡辺'],
  ['variants outside the old-form pairs', '淸舘渕峯凜', '清館淵峰凛'],
  ['a variant', '髙橋', '高橋'],
  ['the forms of 斉', '斎齋齊', '斉斉斉'],
  ['a supplementary variant', '𠮷田', '吉田'],
  ['a compatibility ideograph', '\uFA19田', '神田'],
  ['a variation selector', '辻\u{E0100}本', '辻本'],
])('folds %s', (_, text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('keeps other supplementary characters', () => {
  expect(foldText('𩸽')).toBe('𩸽');
});

it('folds a note of the maximum length', () => {
  expect(foldText('ア'.repeat(50000))).toBe('あ'.repeat(50000));
});
