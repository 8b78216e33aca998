import {isForeignPlace} from './foreign_places';
import {normalizePlaceCell} from './place_cells';
import {matchMunicipalities, matchPrefecture} from './place_index';

const COUNTY_PATTERN = /^(.{1,5}?郡|[a-z]+-gun)[\s,]*/i;
const MUNICIPALITY_PATTERN = /[市区町村]|-(shi|ku|cho|machi|mura|son)\b/i;
const CITY_NAME_PATTERN = /[市区]$/;
const CITY_WORD_PATTERN = /^(city|shi)(\s|,|$)/i;
// A misspelled or former prefecture, such as 大阪県 or 東京府.
const PREFECTURE_PATTERN = /^[^郡市区町村]{2,3}[県府](?![郡市町村])/;

/** Returns the city or ward among `places`, which share a name, when it is the only one. */
function findSoleCity(places) {
  const cities = places.filter(({name}) => CITY_NAME_PATTERN.test(name));
  // 横浜 means 横浜市 rather than 横浜町, but a ward has no such precedence over a town.
  const isCertain =
    cities.length === 1 &&
    (places.length === 1 || cities[0].name.endsWith('市'));
  return isCertain ? cities[0] : null;
}

/** Returns whether `text`, which names no prefecture, can be a current or abolished municipality. */
function canBeMunicipality(text) {
  return (
    MUNICIPALITY_PATTERN.test(text) &&
    !PREFECTURE_PATTERN.test(text) &&
    !isForeignPlace(text)
  );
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

function resolveWithoutPrefecture(texts, defaultPrefectureCode) {
  const text = texts.join(' ');
  const {places} = matchMunicipalities(text, null);
  // Only a city implies its prefecture: many abolished towns have a namesake elsewhere.
  const city = findSoleCity(places);
  if (city) {
    const hasLocalNamesake = places.some(
      place => place !== city && place.prefectureCode === defaultPrefectureCode,
    );
    return hasLocalNamesake
      ? {errorKey: 'csv.cellErrors.ambiguousMunicipality'}
      : resolveMunicipality(city.prefectureCode, text);
  }
  const isUnlisted = text !== '' && places.length === 0;
  if (isUnlisted && !canBeMunicipality(texts[0])) {
    return {errorKey: 'csv.cellErrors.unknownPrefecture'};
  }
  return {
    lacksPrefecture: true,
    ...resolveInDefaultPrefecture(defaultPrefectureCode, text),
  };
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
  const texts = [prefectureCell, municipalityCell]
    .map(normalizePlaceCell)
    .filter(Boolean);
  const text = texts.join(' ');
  const {places, remainder} = matchPrefecture(text);
  if (places.length === 0) {
    return resolveWithoutPrefecture(texts, defaultPrefectureCode);
  }
  // "Fukuoka City" names the capital of the prefecture Fukuoka.
  const localText = CITY_WORD_PATTERN.test(remainder) ? text : remainder;
  return resolveInStatedPrefecture(places[0].code, localText);
}
