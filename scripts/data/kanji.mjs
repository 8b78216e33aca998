import shinjitaiDictionary from 'opencc-js/dict/JPShinjitaiCharacters';
import {readPackageJson} from './package_files.mjs';

export const kanjiEntries = readPackageJson('kanjidic2-json/KANJIS.json');
const entriesByCharacter = new Map(
  kanjiEntries.map(entry => [entry.literal, entry]),
);

// Old forms whose first KANJIDIC count disagrees with Unihan's stroke fields.
// prettier-ignore
const STROKE_CORRECTIONS = {
  圍: 12, 寬: 14, 徵: 15, 德: 15, 揭: 12, 涉: 10, 淚: 11, 渴: 12, 溫: 13,
  潛: 15, 瀨: 19, 狀: 8, 薰: 17, 邉: 17, 郞: 10, 鄕: 13, 龜: 16, 繡: 19,
  '\uF928': 13, '\uF9DC': 12, '\uFA16': 12, '\uFA26': 12,
  '\uFA41': 11, '\uFA44': 11, '\uFA48': 13, '\uFA64': 14,
};
// Each is also an old character in its own right, so it has no old form.
const UNCONVERTED_CHARACTERS = '弁芸余予台糸欠缶虫';
// The dictionary pairs these with mere variants.
const EXCLUDED_CHARACTERS = '凜晃萌桝';
const PREFERRED_OLD_FORMS = {斎: '齋', 斉: '齊', 辺: '邊'};
// prettier-ignore
const SURNAME_VARIANTS = {
  髙: '高', '\uFA11': '崎', 嵜: '崎', '𠮷': '吉', 邉: '辺', 濵: '浜', 栁: '柳',
  桒: '桑', 嶋: '島', 冨: '富', 斎: '斉', 齋: '斉', 齊: '斉',
  淸: '清', 靑: '青', 內: '内', 戶: '戸', 彥: '彦', 閒: '間', 舘: '館', 渕: '淵',
  峯: '峰', 藪: '薮', 凜: '凛', 嶌: '島', 埜: '野', 舩: '船', 桝: '枡', 篭: '籠',
  圡: '土', 薗: '園', 凉: '涼', 晄: '晃', 萠: '萌', 曻: '昇', 槇: '槙', 悅: '悦',
};

/** Returns `[newForm, oldForm]` pairs. A new form's preferred old form comes first. */
function listFormPairs() {
  const dictionaryPairs = shinjitaiDictionary.split('|').flatMap(line => {
    const [newForm, ...oldForms] = line.split(' ');
    return oldForms.map(oldForm => [newForm, oldForm]);
  });
  const compatibilityPairs = kanjiEntries
    .map(({literal}) => [literal.normalize('NFC'), literal])
    .filter(([newForm]) => entriesByCharacter.get(newForm)?.grade);
  return [
    ...Object.entries(PREFERRED_OLD_FORMS),
    ...dictionaryPairs,
    ...compatibilityPairs,
  ].filter(
    ([newForm, oldForm]) =>
      newForm !== oldForm &&
      entriesByCharacter.has(oldForm) &&
      !EXCLUDED_CHARACTERS.includes(newForm),
  );
}

/** Returns the characters of each stroke count, and the counts that differ from KANJIDIC. */
export function buildKanjiStrokes() {
  const charactersByStrokes = {};
  for (const {literal, strokeCounts} of kanjiEntries) {
    const strokes = STROKE_CORRECTIONS[literal] ?? strokeCounts[0];
    charactersByStrokes[strokes] =
      (charactersByStrokes[strokes] ?? '') + literal;
  }
  return {charactersByStrokes, corrections: STROKE_CORRECTIONS};
}

/** Returns the maps new to old, old to new, and surname variant to common form. */
export function buildKanjiForms() {
  const oldForms = {};
  const newForms = {};
  for (const [newForm, oldForm] of listFormPairs()) {
    newForms[oldForm] ??= newForm;
    if (!UNCONVERTED_CHARACTERS.includes(newForm)) {
      oldForms[newForm] ??= oldForm;
    }
  }
  return {oldForms, newForms, variants: SURNAME_VARIANTS};
}
