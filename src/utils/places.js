import places from '../data/places.json';

const placesByCode = new Map(places.map(place => [place.code, place]));

/** Returns the prefecture (two digits) or municipality (five digits) with the JIS `code`. */
export function getPlace(code) {
  return placesByCode.get(code);
}

export function isPrefectureCode(code) {
  return placesByCode.has(code) && getPlace(code).prefectureCode === code;
}

export function isMunicipalityOf(municipalityCode, prefectureCode) {
  return (
    municipalityCode !== prefectureCode &&
    getPlace(municipalityCode)?.prefectureCode === prefectureCode
  );
}

export function listPrefectures() {
  return places.filter(place => isPrefectureCode(place.code));
}

export function listMunicipalities(prefectureCode) {
  return places.filter(place => isMunicipalityOf(place.code, prefectureCode));
}

export function listAllMunicipalities() {
  return places.filter(place => !isPrefectureCode(place.code));
}

/** Returns the municipality's longitude when one is chosen, otherwise the prefecture's. */
export function getLongitude({prefectureCode, municipalityCode}) {
  return getPlace(municipalityCode ?? prefectureCode).longitude;
}
