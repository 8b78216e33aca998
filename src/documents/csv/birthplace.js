import {matchMunicipalities, matchPrefecture} from './place_index';
import {isUnknownCell} from './value_cells';

const COUNTY_PATTERN = /^(.{1,5}?郡|[a-z]+-gun)[\s,]*/i;
const MUNICIPALITY_PATTERN = /[市区町村]|-(shi|ku|cho|machi|mura|son)\b/i;
const CITY_NAME_PATTERN = /[市区]$/;

/** Reorders "Yokohama, Kanagawa" so that the prefecture comes first. */
function toJapaneseOrder(text) {
  if (!text.includes(',')) {
    return text;
  }
  const parts = text.replace(/,\s*japan$/i, '').split(/,\s*/);
  const {places, remainder} = matchPrefecture(parts[parts.length - 1]);
  return places.length > 0 && remainder === ''
    ? parts.reverse().join(' ')
    : text;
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
  const match = matchMunicipalities(text, prefectureCode);
  return match.places.length > 0 ? match : null;
}

function resolveMunicipality(prefectureCode, localText) {
  // The whole text comes first, because the 郡 of 大和郡山市 does not end a county.
  const match =
    findMunicipalities(localText, prefectureCode) ??
    findMunicipalities(localText.replace(COUNTY_PATTERN, ''), prefectureCode);
  if (match?.places.length > 1) {
    return {errorKey: 'csv.cellErrors.ambiguousMunicipality'};
  }
  return {
    prefectureCode,
    municipalityCode: match?.places[0].code ?? null,
    remainder: match?.remainder ?? localText,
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
  const text = [toJapaneseOrder(prefectureCell), municipalityCell]
    .filter(cell => !isUnknownCell(cell))
    .join(' ');
  const {prefectureCode, localText} = splitPrefecture(text);
  if (prefectureCode) {
    return resolveMunicipality(prefectureCode, localText);
  }
  if (
    !isUnknownCell(prefectureCell) &&
    !MUNICIPALITY_PATTERN.test(prefectureCell)
  ) {
    return {errorKey: 'csv.cellErrors.unknownPrefecture'};
  }
  return {
    lacksPrefecture: true,
    ...(defaultPrefectureCode
      ? resolveMunicipality(defaultPrefectureCode, localText)
      : {errorKey: 'csv.cellErrors.missingPrefecture'}),
  };
}
