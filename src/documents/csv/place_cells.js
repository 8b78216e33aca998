import {matchPrefecture} from './place_index';
import {isUnknownCell} from './value_cells';

const COUNTRY_AND_POSTCODE_PATTERN =
  /^(日本国?([\s,、]+|$))?(〒?\s*[\d０-９]{3}[-－ー]?[\d０-９]{4}\s*)?/;
const PARENTHESIS_PATTERN = /^([^(（]+)[(（]([^)）]+)[)）]$/;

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

/** Returns `cell` without country and postcode, prefecture first. An unknown place is empty. */
export function normalizePlaceCell(cell) {
  return isUnknownCell(cell)
    ? ''
    : unwrapParenthesis(
        toJapaneseOrder(cell.replace(COUNTRY_AND_POSTCODE_PATTERN, '')),
      );
}
