import {memoize} from 'es-toolkit/function/memoize';
import {once} from 'es-toolkit/function/once';
import {
  listAllMunicipalities,
  listMunicipalities,
  listPrefectures,
} from '../../utils/places';
import {foldText} from '../../utils/text_folding';

const MAX_PLACE_NAME_LENGTH = 40;
const PREFECTURE_SUFFIXES = new Set('都道府県');
const MUNICIPALITY_SUFFIXES = new Set('市区町村');
const SEPARATORS = new Set(' \u3000\n,、，/／・(（');
const LEADING_SEPARATOR_PATTERN = /^[\s,、，/／・]+/;
// Hyphens, and the macrons and circumflexes of long vowels.
const IGNORED_MARK_PATTERN = /[-\u0302\u0304]/g;
const ROMANIZED_SUFFIX_PATTERN = /-[a-z]+$/;

function foldPlaceName(name) {
  return foldText(name).normalize('NFD').replace(IGNORED_MARK_PATTERN, '');
}

function listPrefectureSpellings({name, kana, romanizedName}) {
  return {
    names: [name, kana],
    abbreviations: [
      name.replace(/[都府県]$/, ''),
      kana.replace(/(と|ふ|けん)$/, ''),
      ...['', 'to', 'fu', 'ken', 'prefecture', 'pref.'].map(
        suffix => romanizedName + suffix,
      ),
    ],
  };
}

function listMunicipalitySpellings({name, kana, romanizedName}) {
  // A ward is also written without its city, and a homophone without its kanji.
  const shortName = name.replace(/^.+市(?=.+区$)/, '');
  const shortRomanizedName = romanizedName
    .replace(/ \(.*/, '')
    .split(' ')
    .pop();
  return {
    names: [name, kana, romanizedName, shortName],
    abbreviations: [
      shortName.slice(0, -1),
      shortRomanizedName,
      shortRomanizedName.replace(ROMANIZED_SUFFIX_PATTERN, ''),
      shortRomanizedName.replace(/-(shi|ku)$/, 'city'),
    ],
  };
}

function buildIndex(places, listSpellings) {
  const index = {names: new Map(), abbreviations: new Map()};
  places.forEach(place => {
    Object.entries(listSpellings(place)).forEach(([kind, spellings]) => {
      new Set(spellings.map(foldPlaceName)).forEach(key => {
        index[kind].set(key, (index[kind].get(key) ?? []).concat(place));
      });
    });
  });
  return index;
}

const getPrefectureIndex = once(() =>
  buildIndex(listPrefectures(), listPrefectureSpellings),
);

const getMunicipalityIndex = memoize(prefectureCode =>
  buildIndex(
    prefectureCode
      ? listMunicipalities(prefectureCode)
      : listAllMunicipalities(),
    listMunicipalitySpellings,
  ),
);

/**
 * A name ends with a word or with one of `suffixes`. An abbreviation must be a whole word, so that
 * 京都市 does not start with the prefecture 京都.
 */
function matchLongestPrefix({names, abbreviations}, suffixes, text) {
  for (let end = Math.min(text.length, MAX_PLACE_NAME_LENGTH); end > 0; end--) {
    const isWordEnd = end === text.length || SEPARATORS.has(text[end]);
    if (isWordEnd || suffixes.has(text[end - 1])) {
      const key = foldPlaceName(text.slice(0, end));
      const places = names.get(key) ?? (isWordEnd && abbreviations.get(key));
      if (places) {
        return {
          places,
          remainder: text.slice(end).replace(LEADING_SEPARATOR_PATTERN, ''),
        };
      }
    }
  }
  return {places: [], remainder: text};
}

function isWardOf(place, city) {
  return place.name !== city.name && place.name.startsWith(city.name);
}

/** Returns `{places, remainder}`: the prefecture that `text` starts with, if any, and the rest. */
export function matchPrefecture(text) {
  return matchLongestPrefix(getPrefectureIndex(), PREFECTURE_SUFFIXES, text);
}

/**
 * Returns `{places, remainder}`: each municipality that the start of `text` can mean, and the rest.
 * With a null `prefectureCode`, it searches all of Japan.
 */
export function matchMunicipalities(text, prefectureCode) {
  const {places, remainder} = matchLongestPrefix(
    getMunicipalityIndex(prefectureCode),
    MUNICIPALITY_SUFFIXES,
    text,
  );
  // 川崎 names both 川崎市 and its ward 川崎区, and the city is true of either.
  return {
    places: places.filter(place => !places.some(city => isWardOf(place, city))),
    remainder,
  };
}
