import {range} from 'es-toolkit/math/range';
import kanjiForms from '../../src/data/kanji_forms.json';
import {analyzeName} from '../../src/name_analysis/analysis';
import {splitName} from '../../src/name_analysis/characters';
import {getCustomaryStrokes} from '../../src/name_analysis/customary_strokes';
import {getDictionaryStrokes} from '../../src/name_analysis/kanji';
import {buildChart} from '../support/charts';

const chart = buildChart();

function analyzeFullName(fullName, {overrides, form} = {}) {
  const [familyName, givenName] = fullName.split(' ');
  return analyzeName({familyName, givenName}, chart, overrides, form);
}

function formatCounts({characters}) {
  return characters.map(({char, strokes}) => char + (strokes ?? '?')).join(' ');
}

it.each([
  ['a supplementary kanji', '𠮷田', ['𠮷', '田']],
  ['variation selectors', '辻\u{E0100}神\uFE00', ['辻', '神']],
  ['spaces', ' 山\u3000田 ', ['山', '田']],
  ['a combining voicing mark', 'か\u3099く', ['か\u3099', 'く']],
  ['a spacing voicing mark', 'か゛く', ['か゛', 'く']],
  ['a half-width voicing mark', 'ｶﾞｸ', ['ｶﾞ', 'ｸ']],
  ['a compatibility ideograph', '\uFA19田', ['\uFA19', '田']],
])('splits a name with %s', (title, name, expectedCharacters) => {
  expect(splitName(name)).toEqual(expectedCharacters);
});

it.each([
  ['沢田 恵美', 'new', '沢7 田5 恵10 美9'],
  ['沢田 恵美', 'old', '澤16 田5 惠12 美9'],
  ['澤田 惠美', 'new', '沢7 田5 恵10 美9'],
  ['渡辺 斉', 'old', '渡12 邊19 齊14'],
  ['渡邉 一', 'new', '渡12 邉17 一1'],
  ['山\uFA11 一', 'old', '山3 \uFA1112 一1'],
  ['神田 一', 'old', '\uFA1910 田5 一1'],
  ['\uFA19田 一', 'new', '神9 田5 一1'],
  ['安芸 糸', 'old', '安6 芸7 糸6'],
  ['安藝 一', 'new', '安6 芸7 一1'],
  ['佐々木 奈々', 'new', '佐7 々7 木4 奈8 々8'],
  ['沢々 一', 'old', '澤16 々16 一1'],
  ['々木 一', 'new', '々? 木4 一1'],
  ['髙橋 Jo', 'new', '髙? 橋16 J? o?'],
])('counts %s in %s forms as %s', (fullName, form, expectedCounts) => {
  expect(formatCounts(analyzeFullName(fullName, {form}))).toBe(expectedCounts);
});

it.each([
  ['沢田 恵美', 'new'],
  ['沢田 惠美', 'old'],
  ['\uFA19田 一', 'old'],
  ['渡邉 一', 'new'],
])('starts %s in %s forms', (fullName, expectedForm) => {
  expect(analyzeFullName(fullName).form).toBe(expectedForm);
});

it('has a count for both forms of every pair', () => {
  const characters = Object.entries(kanjiForms.newForms).flat();

  expect(
    characters.filter(char => getDictionaryStrokes(char) === null),
  ).toEqual([]);
});

it.each([
  ['the character before it', '佐', '佐8 々8 木4 一1'],
  ['々 itself', '々', '佐7 々8 木4 一1'],
])('counts 々 with an override of %s', (title, char, expectedCounts) => {
  const overrides = [{char, form: 'new', strokes: 8}];

  expect(formatCounts(analyzeFullName('佐々木 一', {overrides}))).toBe(
    expectedCounts,
  );
});

it('ignores an override of the other form', () => {
  const overrides = [{char: '林', form: 'old', strokes: 9}];

  expect(formatCounts(analyzeFullName('林 誠', {overrides}))).toBe('林8 誠13');
});

it.each([
  ['髙', 11],
  ['𠮷', 6],
  ['ヶ', 3],
  ['ー', 1],
  ['ゝ', 1],
  ['ゞ', 3],
  ['な', 5],
  ['が', 5],
  ['か゛', 5],
  ['ぱ', 5],
  ['ょ', 3],
  ['ヴ', 5],
  ['ｶﾞ', 4],
  ['A', null],
  ['〆', null],
])('offers %s the customary count %s', (char, expectedStrokes) => {
  expect(getCustomaryStrokes(char)).toBe(expectedStrokes);
});

it('offers a count for every hiragana and katakana', () => {
  const kana = [...range(0x3041, 0x3097), ...range(0x30a1, 0x30fb)].map(
    codePoint => String.fromCodePoint(codePoint),
  );

  expect(kana.filter(char => getCustomaryStrokes(char) === null)).toEqual([]);
});

it('lists each character without a count once, and never a 々 that repeats it', () => {
  expect(analyzeFullName('髙々 ななA').missingCharacters).toMatchObject([
    {char: '髙', offeredStrokes: 11},
    {char: 'な', offeredStrokes: 5},
    {char: 'A', offeredStrokes: null},
  ]);
});

it.each([
  ['a character lacks a count', '髙橋 直樹'],
  ['the given name has no countable character', '林 \u200B'],
])('has no results when %s', (title, fullName) => {
  expect(analyzeFullName(fullName).results).toBeNull();
});

it('checks the person, earth and total grids against the favourable elements', () => {
  expect(analyzeFullName('沢田 恵美').results.crossCheck.checks).toEqual([
    {gridId: 'person', element: 'earth', isFavorable: false},
    {gridId: 'earth', element: 'water', isFavorable: true},
    {gridId: 'total', element: 'wood', isFavorable: false},
  ]);
});

it('analyses names of 50 characters each', () => {
  const {results} = analyzeFullName(`${'林'.repeat(50)} ${'誠'.repeat(50)}`);

  expect(results.grids).toEqual({
    heaven: 80,
    person: 21,
    earth: 10,
    outer: 69,
    total: 10,
  });
});
