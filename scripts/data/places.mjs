import {findLongitude} from './place_longitudes.mjs';
import {listMunicipalityNames, listPrefectureNames} from './place_names.mjs';

// Every other prefecture's capital has its lowest municipality code.
const CAPITAL_CODES = {13: '13104', 35: '35203', 40: '40130'};

function buildPlace({code, name, kana, romanizedName}, longitude) {
  return {
    code,
    prefectureCode: code.slice(0, 2),
    name,
    kana,
    romanizedName,
    longitude,
  };
}

/** 江差町 and 枝幸町 are both Esashi-cho, and ten minutes of solar time apart. */
function disambiguateRomanizedName(place, index, places) {
  const hasHomophone = places.some(
    other => other !== place && other.romanizedName === place.romanizedName,
  );
  return hasHomophone
    ? {...place, romanizedName: `${place.romanizedName} (${place.name})`}
    : place;
}

function buildPrefecturePlaces(prefecture, municipalities) {
  const places = municipalities
    .filter(({code}) => code.startsWith(prefecture.code))
    .flatMap(municipality => {
      const longitude = findLongitude(prefecture, municipality);
      return [municipality, ...(municipality.wards ?? [])].map(names =>
        buildPlace(names, longitude),
      );
    })
    .map(disambiguateRomanizedName)
    .sort((first, second) => first.code - second.code);
  const capital =
    places.find(({code}) => code === CAPITAL_CODES[prefecture.code]) ??
    places[0];
  return [buildPlace(prefecture, capital.longitude), ...places];
}

/** Returns every prefecture, each followed by its municipalities and wards in JIS code order. */
export function buildPlaces() {
  const municipalities = listMunicipalityNames();
  return listPrefectureNames().flatMap(prefecture =>
    buildPrefecturePlaces(prefecture, municipalities),
  );
}
