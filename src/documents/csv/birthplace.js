import {matchMunicipalities, matchPrefecture} from './place_index';
import {isUnknownCell} from './value_cells';

const COUNTY_PATTERN = /^(.{1,5}?郡|[a-z]+-gun)[\s,]*/i;
const MUNICIPALITY_PATTERN = /[市区町村]|-(shi|ku|cho|machi|mura|son)\b/i;
const CITY_NAME_PATTERN = /[市区]$/;
const COUNTRY_AND_POSTCODE_PATTERN =
  /^(日本国?([\s,、]+|$))?(〒?\s*[\d０-９]{3}[-－ー]?[\d０-９]{4}\s*)?/;
const PARENTHESIS_PATTERN = /^([^(（]+)[(（]([^)）]+)[)）]$/;
// A misspelled or former prefecture, such as 大阪県 or 東京府.
const PREFECTURE_PATTERN = /^[^郡市区町村]{2,3}[県府](?![郡市町村])/;
const FOREIGN_PLACE_PATTERN =
  /^(海外|中国|台湾|韓国|北?朝鮮|満[州洲]|米国|英国|[ァ-ヺ][ァ-ヺー])/;

function isPrefectureName(text) {
  const {places, remainder} = matchPrefecture(text);
  return places.length > 0 && remainder === '';
}

/** Rewrites both 軽井沢町（長野県） and 長野県（軽井沢町） as 長野県 軽井沢町. */
function unwrapParenthesis(text) {
  const match = text.match(PARENTHESIS_PATTERN);
  if (!match) {
    return text;
  }
  const [outer, inner] = match.slice(1).map(part => part.trim());
  if (isPrefectureName(outer)) {
    return `${outer} ${inner}`;
  }
  const lacksPrefecture = matchPrefecture(outer).places.length === 0;
  return lacksPrefecture && isPrefectureName(inner)
    ? `${inner} ${outer}`
    : text;
}

/** Reorders "Yokohama, Kanagawa" so that the prefecture comes first. */
function toJapaneseOrder(text) {
  if (!text.includes(',')) {
    return text;
  }
  const parts = text.replace(/,\s*japan$/i, '').split(/,\s*/);
  return isPrefectureName(parts[parts.length - 1])
    ? parts.reverse().join(' ')
    : text;
}

function normalizePlaceCell(cell) {
  return isUnknownCell(cell)
    ? ''
    : unwrapParenthesis(
        toJapaneseOrder(cell.replace(COUNTRY_AND_POSTCODE_PATTERN, '')),
      );
}

/** Returns the `prefectureCode` that `text` names or implies, or null, and the `localText` within it. */
function splitPrefecture(text) {
  const {places, remainder} = matchPrefecture(text);
  if (places.length > 0) {
    // "Fukuoka City" names the capital of the prefecture Fukuoka.
    const localText = /^(city|shi)(\s|,|$)/i.test(remainder) ? text : remainder;
    return {prefectureCode: places[0].code, localText};
  }
  // Only a city implies its prefecture: many abolished towns have a namesake elsewhere.
  const cities = matchMunicipalities(text, null).places;
  const isImplied =
    cities.length === 1 && CITY_NAME_PATTERN.test(cities[0].name);
  return {
    prefectureCode: isImplied ? cities[0].prefectureCode : null,
    localText: text,
  };
}

function findMunicipalities(text, prefectureCode) {
  // The whole text comes first, because the 郡 of 大和郡山市 does not end a county.
  for (const candidate of [text, text.replace(COUNTY_PATTERN, '')]) {
    const match = matchMunicipalities(candidate, prefectureCode);
    if (match.places.length > 0) {
      return match;
    }
  }
  return null;
}

function resolveMunicipality(prefectureCode, localText) {
  const match = findMunicipalities(localText, prefectureCode);
  if (match?.places.length > 1) {
    return {errorKey: 'csv.cellErrors.ambiguousMunicipality'};
  }
  return {
    prefectureCode,
    municipalityCode: match?.places[0].code ?? null,
    remainder: match?.remainder ?? localText,
  };
}

/** `localText` may name the prefecture again, as a municipality column with full addresses does. */
function resolveInStatedPrefecture(prefectureCode, localText) {
  const {places, remainder} = matchPrefecture(localText);
  // An abbreviation is not enough: the 福島 of 大阪府 is a ward.
  if (places.length === 0 || !localText.startsWith(places[0].name)) {
    return resolveMunicipality(prefectureCode, localText);
  }
  return places[0].code === prefectureCode
    ? resolveMunicipality(prefectureCode, remainder)
    : {errorKey: 'csv.cellErrors.conflictingPrefectures'};
}

function resolveInDefaultPrefecture(prefectureCode, localText) {
  if (!prefectureCode) {
    return {errorKey: 'csv.cellErrors.missingPrefecture'};
  }
  const birthplace = resolveMunicipality(prefectureCode, localText);
  return birthplace.municipalityCode === null &&
    findMunicipalities(localText, null)
    ? {errorKey: 'csv.cellErrors.outsideDefaultPrefecture'}
    : birthplace;
}

/**
 * Resolves a birthplace written across two cells. `defaultPrefectureCode`, which may be null,
 * applies when they name no prefecture, and the result then has `lacksPrefecture`.
 *
 * @returns `{prefectureCode, municipalityCode, remainder}`, where `remainder` is the text that
 *   names no current municipality, or `{errorKey}`.
 */
export function parseBirthplace(
  prefectureCell,
  municipalityCell,
  defaultPrefectureCode,
) {
  const prefectureText = normalizePlaceCell(prefectureCell);
  const text =
    `${prefectureText} ${normalizePlaceCell(municipalityCell)}`.trim();
  const {prefectureCode, localText} = splitPrefecture(text);
  if (prefectureCode) {
    return resolveInStatedPrefecture(prefectureCode, localText);
  }
  if (
    (prefectureText && !MUNICIPALITY_PATTERN.test(prefectureText)) ||
    PREFECTURE_PATTERN.test(text) ||
    FOREIGN_PLACE_PATTERN.test(text)
  ) {
    return {errorKey: 'csv.cellErrors.unknownPrefecture'};
  }
  return {
    lacksPrefecture: true,
    ...resolveInDefaultPrefecture(defaultPrefectureCode, localText),
  };
}
